import type { Fault } from '../support/AppDriver';
import { DATA_SCREEN_SQL, DATA_SCREENS } from '../support/dataScreens';
import type { Scenario } from './scenario';

const FAULTS: Record<string, Fault> = {
  skeleton: { kind: 'delay', delayMs: 14_000 },
  error: { kind: '503' },
};

/** Each fault starts before sign-in, so that Home cannot prefetch the screen. */
export const loadStateScenarios: Scenario[] = DATA_SCREENS.flatMap(screen =>
  Object.entries(FAULTS).map(([state, fault]): Scenario => ({
    name: `${state}-${screen.name}`,
    open: async app => {
      await app.injectFault({ ...fault, path: screen.path });
      await app.signInAs('acceptance', DATA_SCREEN_SQL);
      await screen.open(app);
    },
  })),
);
