import { matchesSearch } from '../utils/text';

interface ListedLink {
  code: string;
  label: string;
  campaign: string | null;
  archived: boolean;
  createdAt: string;
  clickCount: number;
  signupCount: number;
}

export const LINK_SORTS = ['clicks', 'signups', 'newest', 'label'] as const;
export type LinkSort = (typeof LINK_SORTS)[number];

export interface LinkFilter {
  search: string;
  archived: boolean;
  sort: LinkSort;
}

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

const COMPARATORS: Record<LinkSort, (first: ListedLink, second: ListedLink) => number> = {
  clicks: (first, second) => second.clickCount - first.clickCount,
  signups: (first, second) => second.signupCount - first.signupCount,
  newest: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  label: (first, second) => collator.compare(first.label, second.label),
};

export const selectLinks = <Link extends ListedLink>(links: Link[], filter: LinkFilter): Link[] =>
  links
    .filter(link => link.archived === filter.archived)
    .filter(link => matchesSearch(filter.search, [link.label, link.campaign, link.code]))
    .sort(COMPARATORS[filter.sort]);
