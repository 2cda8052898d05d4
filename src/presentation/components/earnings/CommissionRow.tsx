import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Commission } from '../../../data/api';
import { formatShortDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { useAccount } from '../../hooks/useAccount';
import { ListRow, Text } from '../common';

export const CommissionRow: FC<{ commission: Commission }> = ({ commission }) => {
  const { t } = useTranslation();
  const { currentDate } = useAccount().programme;
  const origin = t('earnings.payout.commissionSubtitle', {
    date: formatShortDate(commission.periodDate, currentDate),
    platform: commission.platform,
  });
  return (
    <ListRow
      title={t(`earnings.commissionTypes.${commission.type}`)}
      subtitle={commission.note ? `${origin}\n${commission.note}` : origin}
      trailing={
        <Text weight="semiBold" color={Number(commission.amount) < 0 ? 'danger' : 'text'}>
          {formatMoney(commission)}
        </Text>
      }
    />
  );
};
