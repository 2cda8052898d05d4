import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payout } from '../../../data/api';
import { formatShortDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { useAccount } from '../../hooks/useAccount';
import { Badge, IconTile, ListRow } from '../common';
import { PAYOUT_STATUS_STYLES } from './payoutStatus';

export const PayoutRow: FC<{ payout: Payout }> = ({ payout }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentDate } = useAccount().programme;
  const { tone, icon } = PAYOUT_STATUS_STYLES[payout.status];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={formatMoney(payout)}
      subtitle={t(`earnings.payoutSubtitle.${payout.status}`, {
        date: formatShortDate(payout.createdAt, currentDate),
        account: payout.accountIdLast4,
      })}
      trailing={<Badge tone={tone} label={t(`earnings.payoutStatus.${payout.status}`)} />}
      onPress={() => navigation.navigate('Payout', { payoutId: payout.id })}
    />
  );
};
