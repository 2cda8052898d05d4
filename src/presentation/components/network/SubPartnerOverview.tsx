import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubPartnerDetail } from '../../../data/api';
import { formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/numbers';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { radius } from '../../theme';
import { Avatar, Column, Notice, Row, StatTile, Text } from '../common';
import { FunnelSkeleton } from '../performance/FunnelCard';
import { SkeletonBlock, TilesSkeleton } from '../skeletons';
import { TierMedal } from '../tiers/TierMedal';
import { COMMISSION_CARD_HEIGHT, CommissionCard } from './CommissionCard';
import { SubPartnerFunnel } from './SubPartnerFunnel';

export const SubPartnerOverview: FC<{ subPartner: SubPartnerDetail }> = ({ subPartner }) => {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const { displayName, tier, funnel } = subPartner;
  const firstTrades = funnel.stages.find(({ stage }) => stage === 'first_trade');
  return (
    <>
      <Row>
        <Avatar name={displayName} variant="tinted" size={56} />
        <Column gap={2} fill>
          <Text role="heading" variant="metric">
            {displayName}
          </Text>
          <Row gap={6}>
            <TierMedal tier={tier} size={20} />
            <Text variant="secondary" color="textSecondary">
              {t('network.detail.joined', {
                tier: t(`common.tierNames.${tier}`),
                date: formatDate(subPartner.signUpDate),
              })}
            </Text>
          </Row>
        </Column>
      </Row>
      <CommissionCard
        label={t('network.detail.commission')}
        commissions={subPartner.commissions}
        note={getPeriodLabel(funnel.period)}
      />
      <Row>
        <StatTile
          label={t('common.kpis.activeClients')}
          value={formatCount(subPartner.activeClientCount)}
        />
        <StatTile
          label={t('common.kpis.firstTimeTraders')}
          value={formatCount(firstTrades?.clientCount ?? 0)}
        />
      </Row>
      <SubPartnerFunnel funnel={funnel} weakestStep={subPartner.weakestStep} />
      <Notice tone="neutral" icon="lock" message={t('network.detail.privacy')} />
    </>
  );
};

export const SubPartnerOverviewSkeleton: FC = () => (
  <>
    <Row>
      <SkeletonBlock width={56} height={56} borderRadius={radius.pill} />
      <SkeletonBlock width="50%" height={22} />
    </Row>
    <SkeletonBlock height={COMMISSION_CARD_HEIGHT} borderRadius={radius.gradientCard} />
    <TilesSkeleton />
    <FunnelSkeleton />
  </>
);
