import type { Scenario } from './scenario';

export const linkScenarios: Scenario[] = [];
