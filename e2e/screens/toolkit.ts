import type { Scenario } from './scenario';

export const toolkitScenarios: Scenario[] = [];
