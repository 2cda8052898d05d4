import type { ListContentApiArg } from '../../../data/api';

/** The arguments of the "For you" feed, in the phone's language. */
export const getFeedArgs = (): ListContentApiArg => ({
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
});
