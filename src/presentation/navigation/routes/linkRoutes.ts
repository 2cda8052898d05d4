import { LinkDetailScreen } from '../../screens/links/LinkDetailScreen';
import { LinkFormScreen } from '../../screens/links/LinkFormScreen';
import { LinksScreen } from '../../screens/links/LinksScreen';
import type { StackRoute, TabRoute } from '../types';

export type LinkParams = {
  LinkDetail: { linkId: string };
  /** Creates a link unless `linkId` is given. */
  LinkForm: { linkId: string } | undefined;
};

export const linkTabs: TabRoute[] = [
  { name: 'Links', component: LinksScreen, icon: 'link', features: ['link_sharing'] },
];

export const linkRoutes: StackRoute[] = [
  { name: 'LinkDetail', component: LinkDetailScreen, features: ['link_sharing'] },
  { name: 'LinkForm', component: LinkFormScreen, features: ['link_sharing'] },
];
