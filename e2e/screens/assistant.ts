import type { Scenario } from './scenario';

export const assistantScenarios: Scenario[] = [];
