import type { LinkResult } from '../../../data/api';
import { matchesSearch } from '../../../utils/text';
import { findMoney } from './kpiFigures';

export const COUNT_METRICS = [
  'clickCount',
  'signupCount',
  'depositorCount',
  'firstTradeCount',
] as const;
export const LINK_METRICS = [...COUNT_METRICS, 'earnings'] as const;
export const LINK_FILTERS = ['all', 'review', 'idle'] as const;
/** Fewer clicks say too little about a link; the funnel uses the same threshold. */
export const MIN_CLICKS_FOR_REVIEW = 10;

export type LinkMetric = (typeof LINK_METRICS)[number];
export type LinkFilterName = (typeof LINK_FILTERS)[number];
export type LinkFlag = 'noSignups' | 'noDeposits' | 'idle';

export interface LinkSort {
  metric: LinkMetric;
  direction: 'ascending' | 'descending';
}

const isIdle = (link: LinkResult): boolean =>
  link.earnings.length === 0 && COUNT_METRICS.every(metric => link[metric] === 0);

/** Says why a link may be worth archiving. An archived link has no flag. */
export const getLinkFlag = (link: LinkResult): LinkFlag | null => {
  if (link.archived) {
    return null;
  }
  if (isIdle(link)) {
    return 'idle';
  }
  const hasResults =
    link.depositorCount > 0 ||
    link.firstTradeCount > 0 ||
    link.earnings.some(money => Number(money.amount) > 0);
  if (hasResults || link.clickCount < MIN_CLICKS_FOR_REVIEW) {
    return null;
  }
  return link.signupCount === 0 ? 'noSignups' : 'noDeposits';
};

const PREDICATES: Record<LinkFilterName, (link: LinkResult) => boolean> = {
  all: link => !(link.archived && isIdle(link)),
  review: link => getLinkFlag(link) !== null && !isIdle(link),
  idle: link => getLinkFlag(link) === 'idle',
};

export const filterLinks = (links: LinkResult[], filter: LinkFilterName): LinkResult[] =>
  links.filter(PREDICATES[filter]);

export const searchLinks = (links: LinkResult[], search: string): LinkResult[] =>
  links.filter(link => matchesSearch(search, [link.label, link.campaign]));

export const getMetricValue = (link: LinkResult, metric: LinkMetric, currency: string): number =>
  metric === 'earnings' ? Number(findMoney(link.earnings, currency).amount) : link[metric];

/** Ties go to the link with more clicks, so an ascending sort starts with the most wasted ones. */
export const sortLinks = (links: LinkResult[], sort: LinkSort, currency: string): LinkResult[] => {
  const sign = sort.direction === 'ascending' ? 1 : -1;
  const getValue = (link: LinkResult) => getMetricValue(link, sort.metric, currency);
  return [...links].sort(
    (first, second) =>
      sign * (getValue(first) - getValue(second)) || second.clickCount - first.clickCount,
  );
};

/** A new metric sorts descending; the same metric reverses. */
export const toggleSort = (sort: LinkSort, metric: LinkMetric): LinkSort => ({
  metric,
  direction: sort.metric === metric && sort.direction === 'descending' ? 'ascending' : 'descending',
});
