import type { FC } from 'react';
import type { ReplyCard } from '../../../../data/api';
import { PayoutRow } from '../../earnings/PayoutRow';
import { TierCard } from '../../home/TierCard';
import { CardFrame } from './CardFrame';
import { EarningsSummary } from './EarningsSummary';
import { FunnelSummary } from './FunnelSummary';

/** A card of a type that this version does not know is left out. */
export const DataCard: FC<{ card: ReplyCard }> = ({ card }) => {
  switch (card.type) {
    case 'funnel':
      return <FunnelSummary card={card} />;
    case 'earnings':
      return <EarningsSummary card={card} />;
    case 'payout':
      return (
        <CardFrame>
          <PayoutRow payout={card.payout} />
        </CardFrame>
      );
    case 'tier':
      return <TierCard progress={card.progress} />;
    default:
      return null;
  }
};
