import type { FC } from 'react';
import { radius } from '../../theme';
import { Column } from '../common';
import { SkeletonBlock } from '../skeletons';

const REPLY_HEIGHTS = [96, 168];

export const ThreadSkeleton: FC = () =>
  REPLY_HEIGHTS.map(height => (
    <Column key={height}>
      <Column align="flex-end">
        <SkeletonBlock width="55%" height={42} borderRadius={radius.gradientCard} />
      </Column>
      <SkeletonBlock width="88%" height={height} borderRadius={radius.gradientCard} />
    </Column>
  ));
