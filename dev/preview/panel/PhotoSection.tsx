import type { FC } from 'react';

export const PhotoSection: FC = () => null;
