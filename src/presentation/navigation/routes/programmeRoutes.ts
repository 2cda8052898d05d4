import type { StackRoute, TabRoute } from '../types';

export type ProgrammeParams = {
  Plans: undefined;
  Tiers: undefined;
};

export const networkTabs: TabRoute[] = [];

export const programmeRoutes: StackRoute[] = [];
