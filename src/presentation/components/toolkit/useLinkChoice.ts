import { useState } from 'react';
import type { LinkSummary } from '../../../data/api';
import { useFeature, usePartner } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export interface LinkChoice {
  /** The chosen link, else the default one. Null without `link_sharing`. */
  link: LinkSummary | null;
  activeLinks: LinkSummary[];
  chooseLink(linkId: string): void;
}

export const useLinkChoice = (): LinkChoice => {
  const { defaultLink } = usePartner();
  const { data } = useCachedQuery('listLinks', undefined, { skip: !useFeature('link_sharing') });
  const [linkId, chooseLink] = useState<string>();
  const activeLinks = data?.results.filter(link => !link.archived) ?? [];
  const link = defaultLink && (activeLinks.find(({ id }) => id === linkId) ?? defaultLink);
  return { link, activeLinks, chooseLink };
};
