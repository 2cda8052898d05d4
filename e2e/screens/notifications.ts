import type { Scenario } from './scenario';

export const notificationScenarios: Scenario[] = [];
