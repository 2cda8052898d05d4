import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Feature, ReplyAction, Screen } from '../../../data/api';
import type { RootStackParamList, TabParamList } from '../../navigation/types';

export type ActionTarget = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** The server filters by the same flags, but a cached reply can outlive them. */
const REQUIRED_FEATURES: Partial<Record<Screen, Feature>> = {
  links: 'link_sharing',
  link: 'link_sharing',
  link_comparison: 'link_sharing',
  plans: 'plan_switch',
  network: 'network',
  content: 'content_feed',
  white_label: 'white_label',
  sponsorship: 'sponsorship',
};

const createTabTarget = (params: NavigatorScreenParams<TabParamList>): ActionTarget => ({
  name: 'Tabs',
  params,
});

const listTargets = (action: ReplyAction): Record<Screen, ActionTarget | undefined> => {
  const period = action.period ? { period: action.period } : (action.dates ?? undefined);
  const linkId = action.linkId ?? undefined;
  const groupBy = action.groupBy ?? undefined;
  const { payoutId } = action;
  return {
    home: createTabTarget({ screen: 'Home' }),
    links: createTabTarget({ screen: 'Links' }),
    link: linkId ? { name: 'LinkDetail', params: { linkId } } : undefined,
    performance: createTabTarget({ screen: 'Performance', params: { period, linkId } }),
    link_comparison: { name: 'CompareLinks', params: { period } },
    earnings: createTabTarget({ screen: 'Earnings', params: { period, groupBy } }),
    payouts: { name: 'Payouts', params: undefined },
    payout: payoutId ? { name: 'Payout', params: { payoutId } } : undefined,
    plans: { name: 'Plans', params: undefined },
    tiers: { name: 'Tiers', params: undefined },
    network: createTabTarget({ screen: 'Network' }),
    content: createTabTarget({ screen: 'Toolkit', params: { part: 'content_feed' } }),
    white_label: createTabTarget({ screen: 'Toolkit', params: { part: 'white_label' } }),
    sponsorship: createTabTarget({ screen: 'Toolkit', params: { part: 'sponsorship' } }),
    profile: { name: 'Profile', params: undefined },
    risk_disclosure: { name: 'RiskDisclosure', params: undefined },
  };
};

/** Returns undefined for an unavailable feature, or a screen that this version does not have. */
export const getActionTarget = (
  action: ReplyAction,
  enabledFeatures: Feature[],
): ActionTarget | undefined => {
  const feature = REQUIRED_FEATURES[action.screen];
  return feature && !enabledFeatures.includes(feature)
    ? undefined
    : listTargets(action)[action.screen];
};
