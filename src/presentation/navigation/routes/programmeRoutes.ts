import { PlansScreen } from '../../screens/plans/PlansScreen';
import { TiersScreen } from '../../screens/tiers/TiersScreen';
import type { StackRoute, TabRoute } from '../types';

export type ProgrammeParams = {
  Plans: undefined;
  Tiers: undefined;
};

export const networkTabs: TabRoute[] = [];

export const programmeRoutes: StackRoute[] = [
  { name: 'Plans', component: PlansScreen, features: ['plan_switch'] },
  { name: 'Tiers', component: TiersScreen },
];
