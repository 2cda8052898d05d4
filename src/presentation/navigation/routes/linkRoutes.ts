import type { StackRoute, TabRoute } from '../types';

export type LinkParams = {
  LinkDetail: { linkId: string };
  /** Creates a link unless `linkId` is given. */
  LinkForm: { linkId: string } | undefined;
};

export const linkTabs: TabRoute[] = [];

export const linkRoutes: StackRoute[] = [];
