import { useTranslation } from 'react-i18next';
import type { TierRule } from '../../../data/api';
import { formatShortMoney, PROGRAMME_CURRENCY } from '../../../domain/money';
import { useFeature } from '../../hooks/useAccount';

/** Returns the operator's benefits of `rule`, after its sponsorship cap where that applies. */
export const useBenefits = (rule: TierRule): string[] => {
  const { t } = useTranslation();
  const hasEventFunding = useFeature('sponsorship') && Number(rule.sponsorshipCap) > 0;
  const amount = formatShortMoney({ currency: PROGRAMME_CURRENCY, amount: rule.sponsorshipCap });
  return hasEventFunding ? [t('tiers.eventFunding', { amount }), ...rule.benefits] : rule.benefits;
};
