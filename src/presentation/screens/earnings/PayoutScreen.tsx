import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Commission } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { Button, Notice, SectionHeader } from '../../components/common';
import { CommissionRow } from '../../components/earnings/CommissionRow';
import { PayoutSkeleton, PayoutSummary } from '../../components/earnings/PayoutSummary';
import { Screen, ScreenList, StackHeader } from '../../components/layout';
import { RowsSkeleton } from '../../components/skeletons';
import { useFeature } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRouteParams } from '../../navigation/types';

const getCommissionKey = (commission: Commission) => commission.reference;

const PayoutView: FC<{ payoutId: string }> = ({ payoutId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAssistant = useFeature('assistant');
  const payoutQuery = useCachedQuery('getPayout', { payoutId });
  const commissionsQuery = usePagedQuery('listPayoutCommissions', { payoutId }, getCommissionKey);
  const payout = payoutQuery.data;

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

  const summary = payout && (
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
  );

  return (
    <Screen header={<StackHeader title={t('earnings.payout.title')} />} footer={askButton}>
      {/* Until the payout is known, the list shows the payout's loading and error states. */}
      <ScreenList
        query={payout ? commissionsQuery : payoutQuery}
        queries={payout ? [payoutQuery] : []}
        items={payout ? commissionsQuery.items : []}
        getItemKey={getCommissionKey}
        renderItem={commission => <CommissionRow commission={commission} />}
        layout="rows"
        header={summary}
        skeleton={payout ? <RowsSkeleton /> : <PayoutSkeleton />}
        empty={<Notice tone="neutral" message={t('earnings.payout.noCommissions')} />}
      />
    </Screen>
  );
};

/** A notification can replace `payoutId`; the key keeps the previous payout from showing. */
export const PayoutScreen: FC = () => {
  const { payoutId } = useRouteParams<'Payout'>();
  return <PayoutView key={payoutId} payoutId={payoutId} />;
};
