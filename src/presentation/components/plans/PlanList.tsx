import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, PlanOverview } from '../../../data/api';
import { useAccount } from '../../hooks/useAccount';
import { Notice } from '../common';
import { useSheet } from '../sheets';
import { PendingSwitchNotice } from './PendingSwitchNotice';
import { PlanCard } from './PlanCard';
import { PlanSwitchSheet } from './PlanSwitchSheet';

export const PlanList: FC<{ overview: PlanOverview }> = ({ overview }) => {
  const { t } = useTranslation();
  const { timeZone } = useAccount().programme;
  const sheet = useSheet();
  // A new `key` gives each opening of the sheet a fresh state.
  const [selection, setSelection] = useState<{ plan: Plan; key: number }>();
  const { currentPlan, pendingSwitch } = overview;
  const otherPlans = overview.results.filter(plan => plan.id !== currentPlan.id);

  const selectPlan = (plan: Plan) => {
    setSelection({ plan, key: (selection?.key ?? 0) + 1 });
    sheet.open();
  };

  return (
    <>
      {pendingSwitch && <PendingSwitchNotice planSwitch={pendingSwitch} />}
      <PlanCard plan={currentPlan} isCurrent />
      {otherPlans.map(plan =>
        plan.id === pendingSwitch?.plan.id ? (
          <PlanCard key={plan.id} plan={plan} effectiveDate={pendingSwitch.effectiveDate} />
        ) : (
          <PlanCard key={plan.id} plan={plan} onSelect={() => selectPlan(plan)} />
        ),
      )}
      <Notice
        tone="neutral"
        message={otherPlans.length > 0 ? t('plans.rule', { timeZone }) : t('plans.onlyPlan')}
      />
      {selection && (
        <PlanSwitchSheet
          key={selection.key}
          {...sheet.props}
          plan={selection.plan}
          overview={overview}
        />
      )}
    </>
  );
};
