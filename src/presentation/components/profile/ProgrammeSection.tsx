import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/numbers';
import { useAccount, useFeature, usePartner } from '../../hooks/useAccount';
import { IconTile, ListRow, RowGroup } from '../common';
import { TierMedal } from '../tiers/TierMedal';

export const ProgrammeSection: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentDate } = useAccount().programme;
  const { creditAccountId, masterName, pendingPlanSwitch, plan, tier, tierPoints } = usePartner();
  const canSwitchPlan = useFeature('plan_switch');
  const planSummary = pendingPlanSwitch
    ? t('profile.programme.pendingSwitch', {
        plan: plan.name,
        nextPlan: pendingPlanSwitch.plan.name,
        date: formatShortDate(pendingPlanSwitch.effectiveDate, currentDate),
      })
    : plan.name;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="landmark" tone={creditAccountId ? 'primary' : 'warning'} />}
        title={t('profile.tradingAccount.title')}
        subtitle={creditAccountId ?? t('profile.tradingAccount.missing')}
        onPress={() => navigation.navigate('TradingAccount')}
      />
      <ListRow
        leading={<IconTile icon="percent" />}
        title={t('profile.programme.plan')}
        subtitle={planSummary}
        onPress={canSwitchPlan ? () => navigation.navigate('Plans') : undefined}
      />
      <ListRow
        leading={<TierMedal tier={tier} />}
        title={t('profile.programme.tier')}
        subtitle={t('profile.programme.tierSummary', {
          tier: t(`common.tierNames.${tier}`),
          count: tierPoints,
          points: formatCount(tierPoints),
        })}
        onPress={() => navigation.navigate('Tiers')}
      />
      {masterName !== null && (
        <ListRow
          leading={<IconTile icon="network" />}
          title={t('profile.programme.master')}
          subtitle={masterName}
        />
      )}
    </RowGroup>
  );
};
