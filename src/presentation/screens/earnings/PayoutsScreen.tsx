import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemId } from '../../../utils/getItemId';
import { EmptyState } from '../../components/common';
import { PayoutRow } from '../../components/earnings/PayoutRow';
import { Screen, ScreenList, StackHeader } from '../../components/layout';
import { RowsSkeleton } from '../../components/skeletons';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export const PayoutsScreen: FC = () => {
  const { t } = useTranslation();
  const query = usePagedQuery('listPayouts', {}, getItemId);
  return (
    <Screen header={<StackHeader title={t('earnings.payouts.title')} />}>
      <ScreenList
        query={query}
        items={query.items}
        getItemKey={getItemId}
        renderItem={payout => <PayoutRow payout={payout} />}
        layout="rows"
        skeleton={<RowsSkeleton count={8} />}
        empty={
          <EmptyState
            icon="banknote"
            title={t('earnings.payouts.emptyTitle')}
            message={t('earnings.payouts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
