import type { AppDriver, Persona, TestPartner } from '../support/AppDriver';

/** One screen in one state. `open` starts on Home, or on Welcome without a persona. */
export type Scenario = { name: string } & (
  | {
      persona: Persona;
      setupSql?: string;
      open(app: AppDriver, partner: TestPartner): Promise<void>;
    }
  | { persona?: undefined; open(app: AppDriver): Promise<void> }
);
