import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Button } from '../components/common';
import { useFeature, usePartner } from './useAccount';
import { useSharing } from './useSharing';

/** Returns an empty state's share button, or undefined for a partner who cannot share. */
export const useShareLinkAction = (link?: {
  url: string;
}): ComponentProps<typeof Button> | undefined => {
  const { t } = useTranslation();
  const { shareMessage, getLinkContent } = useSharing();
  const canShare = useFeature('link_sharing');
  const { defaultLink } = usePartner();
  const sharedLink = link ?? defaultLink;
  return canShare && sharedLink
    ? {
        label: t('performance.empty.share'),
        icon: 'share-2',
        onPress: () => shareMessage(getLinkContent(sharedLink)),
      }
    : undefined;
};
