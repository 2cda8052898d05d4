import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Commission } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { Button, Notice, SectionHeader } from '../../components/common';
import { CommissionRow } from '../../components/earnings/CommissionRow';
import { PayoutSkeleton, PayoutSummary } from '../../components/earnings/PayoutSummary';
import { Screen, ScreenList, ScreenScrollView, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { RowsSkeleton } from '../../components/skeletons';
import { useFeature } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRouteParams } from '../../navigation/types';

const getCommissionKey = (commission: Commission) => commission.reference;

export const PayoutScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payoutId } = useRouteParams<'Payout'>();
  const hasAssistant = useFeature('assistant');
  const payoutQuery = useCachedQuery('getPayout', { payoutId });
  const commissionsQuery = usePagedQuery('listPayoutCommissions', { payoutId }, getCommissionKey);
  // A notification can replace `payoutId`; the previous payout must not stand in for the new one.
  const payout = payoutQuery.isPlaceholder ? undefined : payoutQuery.data;

  const askButton = payout && hasAssistant && (
    <Button
      variant="tinted"
      icon="sparkles"
      label={t('earnings.payout.ask')}
      onPress={() =>
        navigation.navigate('Assistant', {
          question: t(`earnings.payout.question.${payout.status}`),
          payoutId,
        })
      }
    />
  );

  return (
    <Screen header={<StackHeader title={t('earnings.payout.title')} />} footer={askButton}>
      {payout ? (
        <ScreenList
          query={commissionsQuery}
          queries={[payoutQuery]}
          items={commissionsQuery.items}
          getItemKey={getCommissionKey}
          renderItem={commission => <CommissionRow commission={commission} />}
          layout="rows"
          header={
            <>
              <PayoutSummary payout={payout} />
              {payout.commissionCount > 0 && (
                <SectionHeader
                  title={t('earnings.payout.commissions', {
                    count: payout.commissionCount,
                    commissionCount: formatCount(payout.commissionCount),
                  })}
                />
              )}
            </>
          }
          skeleton={<RowsSkeleton />}
          empty={<Notice tone="neutral" message={t('earnings.payout.noCommissions')} />}
        />
      ) : (
        <ScreenScrollView queries={[payoutQuery]}>
          <QueryView query={{ ...payoutQuery, data: undefined }} skeleton={<PayoutSkeleton />}>
            {() => null}
          </QueryView>
        </ScreenScrollView>
      )}
    </Screen>
  );
};
