import type { FC } from 'react';

export const TierCelebration: FC = () => null;
