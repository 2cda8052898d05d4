import { SponsorshipFormScreen } from '../../screens/toolkit/SponsorshipFormScreen';
import { SponsorshipRequestScreen } from '../../screens/toolkit/SponsorshipRequestScreen';
import {
  TOOLKIT_PARTS,
  ToolkitScreen,
  type ToolkitPart,
} from '../../screens/toolkit/ToolkitScreen';
import { WhiteLabelFormScreen } from '../../screens/toolkit/WhiteLabelFormScreen';
import { WhiteLabelRequestScreen } from '../../screens/toolkit/WhiteLabelRequestScreen';
import { WhiteLabelRequestsScreen } from '../../screens/toolkit/WhiteLabelRequestsScreen';
import type { StackRoute, TabRoute } from '../types';

export type ToolkitTabParams = {
  Toolkit: { part: ToolkitPart } | undefined;
};

export type ToolkitParams = {
  WhiteLabelForm: { templateId: string };
  WhiteLabelRequests: undefined;
  WhiteLabelRequest: { requestId: string };
  SponsorshipForm: undefined;
  SponsorshipRequest: { requestId: string };
};

export const toolkitTabs: TabRoute[] = [
  { name: 'Toolkit', component: ToolkitScreen, icon: 'layout-grid', features: [...TOOLKIT_PARTS] },
];

export const toolkitRoutes: StackRoute[] = [
  { name: 'WhiteLabelForm', component: WhiteLabelFormScreen, features: ['white_label'] },
  { name: 'WhiteLabelRequests', component: WhiteLabelRequestsScreen, features: ['white_label'] },
  { name: 'WhiteLabelRequest', component: WhiteLabelRequestScreen, features: ['white_label'] },
  { name: 'SponsorshipForm', component: SponsorshipFormScreen, features: ['sponsorship'] },
  { name: 'SponsorshipRequest', component: SponsorshipRequestScreen, features: ['sponsorship'] },
];
