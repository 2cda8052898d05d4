import type { FC } from 'react';
import type { LinkSummary } from '../../../data/api';
import { Text } from '../common';

/** The link's URL without its scheme, with the referral code in bold. */
export const LinkAddress: FC<{ link: LinkSummary; align?: 'center' }> = ({ link, align }) => {
  const [beforeCode, afterCode] = link.url.replace(/^https?:\/\//, '').split(link.code);
  return (
    <Text testID="link-address" color="textSecondary" align={align} selectable>
      {beforeCode}
      <Text weight="semiBold">{link.code}</Text>
      {afterCode}
    </Text>
  );
};
