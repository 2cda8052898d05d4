import type { FC } from 'react';
import { formatChange } from '../../../domain/numbers';
import { Badge } from '../common';

export const ChangeBadge: FC<{ changePercent: number }> = ({ changePercent }) => {
  const label = formatChange(changePercent);
  if (changePercent === 0) {
    return <Badge tone="neutral" label={label} />;
  }
  return changePercent > 0 ? (
    <Badge tone="success" icon="trending-up" label={label} />
  ) : (
    <Badge tone="danger" icon="trending-down" label={label} />
  );
};
