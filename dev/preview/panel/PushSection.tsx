import type { FC } from 'react';

export const PushSection: FC = () => null;
