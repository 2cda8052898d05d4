import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Network } from '../../../data/api';
import { formatMoneyList } from '../../../domain/money';
import { formatCount } from '../../../domain/numbers';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { radius } from '../../theme';
import { Notice } from '../common';
import { SkeletonBlock } from '../skeletons';
import { COMMISSION_CARD_HEIGHT, CommissionCard } from './CommissionCard';
import { INVITE_CARD_HEIGHT, InviteCard } from './InviteCard';

export const NetworkSummary: FC<{ network: Network }> = ({ network }) => {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const { subPartnerCount, unattributedCommissions, invite } = network;
  return (
    <>
      <CommissionCard
        label={t('network.commission')}
        commissions={network.commissions}
        note={t('network.summaryNote', {
          count: subPartnerCount,
          formattedCount: formatCount(subPartnerCount),
          period: getPeriodLabel(network.period),
        })}
      />
      {unattributedCommissions.length > 0 && (
        <Notice
          tone="neutral"
          message={t('network.unattributed', {
            amounts: formatMoneyList(unattributedCommissions),
          })}
        />
      )}
      {invite ? (
        <InviteCard invite={invite} />
      ) : (
        <Notice tone="warning" icon="circle-pause" message={t('network.invite.paused')} />
      )}
    </>
  );
};

export const NetworkSummarySkeleton: FC = () => (
  <>
    <SkeletonBlock height={COMMISSION_CARD_HEIGHT} borderRadius={radius.gradientCard} />
    <SkeletonBlock height={INVITE_CARD_HEIGHT} borderRadius={radius.card} />
  </>
);
