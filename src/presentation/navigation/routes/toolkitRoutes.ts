import type { StackRoute, TabRoute } from '../types';

export type ToolkitTabParams = {
  Toolkit: { part: 'content_feed' | 'white_label' | 'sponsorship' } | undefined;
};

export type ToolkitParams = {
  WhiteLabelRequest: { requestId: string };
  SponsorshipRequest: { requestId: string };
};

export const toolkitTabs: TabRoute[] = [];

export const toolkitRoutes: StackRoute[] = [];
