import type { Scenario } from './scenario';

export const programmeScenarios: Scenario[] = [];
