import { useTranslation } from 'react-i18next';
import {
  api,
  useCancelPlanSwitchMutation,
  useRequestPlanSwitchMutation,
  type PlanSwitch,
} from '../../../data/api';
import { formatDate } from '../../../domain/dates';
import { useAppDispatch } from '../../redux/hooks';
import { showToast } from '../common';

interface PlanSwitchActions {
  requestSwitch(planSwitch: PlanSwitch): Promise<void>;
  cancelSwitch(): Promise<void>;
}

/** Each action shows the server's answer at once, on Plans and Profile, and throws on failure. */
export const usePlanSwitch = (): PlanSwitchActions => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestPlanSwitch] = useRequestPlanSwitchMutation();
  const [cancelPlanSwitch] = useCancelPlanSwitchMutation();

  const setPendingSwitch = (planSwitch: PlanSwitch | null) => {
    dispatch(
      api.util.updateQueryData('listPlans', undefined, overview => {
        overview.pendingSwitch = planSwitch;
      }),
    );
    dispatch(
      api.util.updateQueryData('getAccount', undefined, ({ partner }) => {
        if (partner) {
          partner.pendingPlanSwitch = planSwitch;
        }
      }),
    );
  };

  return {
    requestSwitch: async ({ plan, effectiveDate }) => {
      const newPlanSwitchRequest = { planId: plan.id, effectiveDate };
      setPendingSwitch(await requestPlanSwitch({ newPlanSwitchRequest }).unwrap());
      showToast(t('plans.confirm.done', { plan: plan.name, date: formatDate(effectiveDate) }));
    },
    cancelSwitch: async () => {
      await cancelPlanSwitch().unwrap();
      setPendingSwitch(null);
      showToast(t('plans.pending.cancelled'));
    },
  };
};
