import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { signOut } from '../../../data/session/sessionThunks';
import { Column, Gradient, Logo, TextButton } from '../../components/common';
import { Screen } from '../../components/layout';
import { QueryView } from '../../components/query';
import { CardsSkeleton, SkeletonBlock, TilesSkeleton } from '../../components/skeletons';
import { useAccountQuery } from '../../hooks/useAccount';
import { useAppDispatch } from '../../redux/hooks';
import { brandColors, GUTTER, radius, TOUCH_TARGET } from '../../theme';

/** Continues the native launch screen while the keychain is read. */
export const SplashScreen: FC = () => (
  <Column fill align="center" justify="center">
    <StatusBar barStyle="light-content" />
    <Gradient colors={brandColors.gradient} />
    <Column>
      <Logo size={96} color={brandColors.onGradient} />
    </Column>
  </Column>
);

/** Shown between signing in and the first `/me` response. */
export const AccountLoadingScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAccountQuery();
  const skeleton = (
    <>
      <SkeletonBlock width={160} height={TOUCH_TARGET} borderRadius={radius.pill} />
      <SkeletonBlock height={140} borderRadius={radius.gradientCard} />
      <TilesSkeleton />
      <CardsSkeleton count={2} />
    </>
  );
  return (
    <Screen>
      <Column fill justify={query.error ? 'center' : undefined} style={styles.content}>
        <QueryView query={query} skeleton={skeleton}>
          {() => null}
        </QueryView>
        {query.error && (
          <TextButton label={t('common.signOut')} onPress={() => dispatch(signOut())} />
        )}
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
