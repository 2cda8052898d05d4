import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, PlanOverview } from '../../../data/api';
import { formatDate } from '../../../domain/dates';
import { useAction } from '../../hooks/useAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../redux/hooks';
import { ErrorNotice, OfflineNotice } from '../common';
import { ConfirmSheet, type SheetProps } from '../sheets';
import { PlanTransition } from './PlanTransition';
import { usePlanSwitch } from './usePlanSwitch';

interface Props extends Omit<SheetProps, 'title'> {
  plan: Plan;
  overview: PlanOverview;
}

/** Confirms a switch to `plan`. While another is pending, it first offers to cancel that one. */
export const PlanSwitchSheet: FC<Props> = ({ plan, overview, isOpen, onClose }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const { requestSwitch, cancelSwitch } = usePlanSwitch();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { currentPlan, pendingSwitch, nextEffectiveDate } = overview;
  const newSwitch = { plan, effectiveDate: nextEffectiveDate };
  const isScheduled = pendingSwitch?.plan.id === plan.id;
  const blockingSwitch = isScheduled ? null : pendingSwitch;

  const submit = useAction(async () => {
    setErrorMessage(undefined);
    const request = blockingSwitch ? cancelSwitch() : requestSwitch(newSwitch);
    await request.catch(error => setErrorMessage(getErrorMessage(error)));
  });

  // Following `overview` also closes the sheet when the request succeeded but its response was lost.
  useEffect(() => {
    if (isOpen && isScheduled) {
      onClose();
    }
  }, [isOpen, isScheduled, onClose]);

  const labels = blockingSwitch
    ? {
        title: t('plans.blocked.title'),
        message: t('plans.blocked.message', {
          pendingPlan: blockingSwitch.plan.name,
          plan: plan.name,
        }),
        confirm: t('plans.blocked.cancel', { pendingPlan: blockingSwitch.plan.name }),
        cancel: t('plans.blocked.keep'),
      }
    : {
        title: t('plans.confirm.title', { plan: plan.name }),
        message: t('plans.confirm.message'),
        confirm: t('plans.confirm.submit', { date: formatDate(nextEffectiveDate, 'D MMM') }),
        cancel: t('plans.confirm.keep', { plan: currentPlan.name }),
      };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={labels.title}
      message={labels.message}
      cancelLabel={labels.cancel}
      confirm={{
        label: labels.confirm,
        variant: blockingSwitch ? 'danger' : 'primary',
        disabled: isOffline,
        isLoading: submit.isRunning,
        onPress: submit.run,
      }}
    >
      <PlanTransition currentPlan={currentPlan} planSwitch={blockingSwitch ?? newSwitch} />
      {isOffline && <OfflineNotice message={t('plans.offlineHint')} />}
      {!isOffline && errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
    </ConfirmSheet>
  );
};
