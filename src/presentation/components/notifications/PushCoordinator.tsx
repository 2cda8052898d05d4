import type { FC } from 'react';
import { usePushMessages } from './usePushMessages';
import { usePushRegistration } from './usePushRegistration';

/** Draws nothing. Mount it inside the navigator for as long as a partner is signed in. */
export const PushCoordinator: FC = () => {
  usePushRegistration();
  usePushMessages();
  return null;
};
