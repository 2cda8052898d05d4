import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanSwitch } from '../../../data/api';
import { formatDate } from '../../../domain/dates';
import { useFeature } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../redux/hooks';
import { Notice } from '../common';
import { usePlanSwitch } from './usePlanSwitch';

const NON_BREAKING_DATE_FORMAT = 'D\u00a0MMM\u00a0YYYY';

export const PendingSwitchNotice: FC<{ planSwitch: PlanSwitch }> = ({ planSwitch }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const canCancel = useFeature('plan_switch');
  const cancel = useAction(usePlanSwitch().cancelSwitch);
  const action = {
    label: t('plans.pending.cancel'),
    disabled: isOffline || cancel.isRunning,
    onPress: cancel.run,
  };
  return (
    <Notice
      icon="calendar-clock"
      message={t('plans.pending.message', {
        plan: planSwitch.plan.name,
        date: formatDate(planSwitch.effectiveDate, NON_BREAKING_DATE_FORMAT),
      })}
      action={canCancel ? action : undefined}
    />
  );
};
