import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { downloadStatement } from '../../../data/statement';
import { formatDateRange, type DateRange } from '../../../domain/dates';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useIsOffline } from '../../redux/hooks';
import { useTheme } from '../../theme';
import { Icon, IconTile, ListRow, RowGroup } from '../common';

export const StatementRow: FC<{ period: DateRange; disabled: boolean }> = ({
  period,
  disabled,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { share } = useServices();
  const { currentDate } = useAccount().programme;
  const isOffline = useIsOffline();
  const exportStatement = useAction(async () =>
    share.shareFile(await dispatch(downloadStatement(period))),
  );
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="file-spreadsheet" />}
        title={t('earnings.statement.title')}
        subtitle={
          isOffline
            ? t('earnings.statement.offlineHint')
            : t('earnings.statement.subtitle', { range: formatDateRange(period, currentDate) })
        }
        trailing={
          exportStatement.isRunning ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : (
            <Icon name="share" size={18} color="textSecondary" />
          )
        }
        disabled={disabled || isOffline}
        onPress={exportStatement.run}
      />
    </RowGroup>
  );
};
