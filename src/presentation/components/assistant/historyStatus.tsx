import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, GUTTER, radius, useTheme } from '../../theme';
import { Row, Text, TextButton } from '../common';
import type { ChatHistory } from './useChatHistory';

/**
 * Floats over the thread. A list header would be replaced by a new, unmeasured row, and the list
 * would then hold that row in position instead of the ones being read.
 */
export const HistorySpinner: FC = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
};

export const HistoryError: FC<{ history: ChatHistory }> = ({ history: { query, paging } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNewestPageMissing = query.data === undefined && query.error !== undefined;
  return (
    (isNewestPageMissing || paging.status === 'failed') && (
      <Row justify="center" style={styles.error}>
        <Text variant="secondary" color="textSecondary">
          {t('assistant.thread.olderFailed')}
        </Text>
        <TextButton
          label={t('common.retry')}
          onPress={isNewestPageMissing ? query.refetch : paging.loadNextPage}
        />
      </Row>
    )
  );
};

const useStyles = createStyleHook(colors => ({
  spinner: {
    position: 'absolute',
    top: 4,
    alignSelf: 'center',
    padding: 7,
    pointerEvents: 'none',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  error: { paddingHorizontal: GUTTER },
}));
