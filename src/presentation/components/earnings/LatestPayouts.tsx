import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payout } from '../../../data/api';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../common';
import { PayoutRow } from './PayoutRow';

export const LATEST_PAYOUT_COUNT = 3;

export const LatestPayouts: FC<{ payouts: Payout[] }> = ({ payouts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAll = { label: t('common.seeAll'), onPress: () => navigation.navigate('Payouts') };
  return (
    <>
      <SectionHeader
        title={t('earnings.payouts.latest')}
        action={payouts.length > 0 ? seeAll : undefined}
      />
      <RowGroup>
        {payouts.length === 0 && (
          <ListRow
            leading={<IconTile icon="banknote" tone="neutral" />}
            title={t('earnings.payouts.emptyTitle')}
            subtitle={t('earnings.payouts.emptyMessage')}
          />
        )}
        {payouts.slice(0, LATEST_PAYOUT_COUNT).map(payout => (
          <PayoutRow key={payout.id} payout={payout} />
        ))}
      </RowGroup>
    </>
  );
};
