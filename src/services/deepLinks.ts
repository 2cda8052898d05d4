import type { Subscribe } from './subscription';

/** URLs with the app's own scheme, such as `com.tributary.partners://oauth/callback?code=…`. */
export interface DeepLinks {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe: Subscribe<string>;
}
