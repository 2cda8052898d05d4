import type { Subscribe } from './subscription';

export interface Connectivity {
  /** Reports whether the server is reachable. An unknown state counts as reachable. */
  subscribe: Subscribe<boolean>;
}
