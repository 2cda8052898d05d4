import type { Subscribe } from './subscription';

/** The payload keys that the server sends through both gateways. */
export interface PushMessage {
  notificationId: string;
  kind: 'payout' | 'white_label_request' | 'sponsorship_request';
  targetId: string;
  title: string;
  body: string;
}

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

/** `unavailable` means that this build has no push configuration. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Registers with the gateway; requires the `granted` permission. */
  getToken(): Promise<PushToken>;
  subscribeToTokenChanges: Subscribe<PushToken>;
  /** Messages that arrive in the foreground. The adapter also displays them. */
  subscribeToMessages: Subscribe<PushMessage>;
  /** Taps, once each. A tap that precedes the subscription is delivered on subscribing. */
  subscribeToPresses: Subscribe<PushMessage>;
}
