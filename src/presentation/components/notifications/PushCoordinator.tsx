import type { FC } from 'react';

export const PushCoordinator: FC = () => null;
