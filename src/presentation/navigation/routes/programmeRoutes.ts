import type { PeriodSelection } from '../../components/periods';
import { NetworkScreen } from '../../screens/network/NetworkScreen';
import { SubPartnerScreen } from '../../screens/network/SubPartnerScreen';
import { PlansScreen } from '../../screens/plans/PlansScreen';
import { TiersScreen } from '../../screens/tiers/TiersScreen';
import type { StackRoute, TabRoute } from '../types';

export type ProgrammeParams = {
  Plans: undefined;
  Tiers: undefined;
  SubPartner: { subPartnerId: string; period: PeriodSelection };
};

export const networkTabs: TabRoute[] = [
  { name: 'Network', component: NetworkScreen, icon: 'network', features: ['network'] },
];

export const programmeRoutes: StackRoute[] = [
  { name: 'Plans', component: PlansScreen, features: ['plan_switch'] },
  { name: 'Tiers', component: TiersScreen },
  { name: 'SubPartner', component: SubPartnerScreen, features: ['network'] },
];
