import { Component, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '../../../data/api';
import { clearResponseCache } from '../../../data/cache/responseCacheThunks';
import { useAppDispatch } from '../../redux/hooks';
import { GUTTER } from '../../theme';
import { Column, EmptyState } from '../common';
import { Screen } from './Screen';

const CrashScreen: FC<{ onRestart(): void }> = ({ onRestart }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  // A damaged cached response would crash the same screen again.
  const restartApp = async () => {
    await dispatch(clearResponseCache());
    dispatch(api.util.resetApiState());
    onRestart();
  };

  return (
    <Screen>
      <Column fill justify="center" style={styles.content}>
        <EmptyState
          icon="life-buoy"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.restart'), onPress: restartApp }}
        />
      </Column>
    </Screen>
  );
};

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({ content: { padding: GUTTER } });
