import type { Scenario } from './scenario';

export const dashboardScenarios: Scenario[] = [];
