import type { Push } from '../push';

/** The client of the platform's push service: APNs on iOS, FCM on Android. */
export interface PushGateway extends Pick<
  Push,
  'getToken' | 'subscribeToTokenChanges' | 'subscribeToMessages'
> {
  isConfigured: boolean;
}

/** Starts receiving messages. Implemented by `pushGateway.ios.ts` and `pushGateway.android.ts`. */
export function createPushGateway(): PushGateway;
