import type { PushMessage } from '../../push';

export const PAYOUT_MESSAGE: PushMessage = {
  notificationId: '41',
  kind: 'payout',
  targetId: '7',
  title: 'Payout credited',
  body: '$120.00 is in your account.',
};
