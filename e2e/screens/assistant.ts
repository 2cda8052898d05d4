import type { AppDriver, Persona } from '../support/AppDriver';
import {
  askQuestion,
  buildHistorySql,
  FUNNEL_QUESTION,
  injectReplyFault,
  openAssistant,
  sendQuestion,
} from '../support/assistant';
import type { Scenario } from './scenario';

const RULES_QUESTION = 'What am I allowed to say in a promotion?';

const createScenario = (
  name: string,
  prepare: (app: AppDriver) => Promise<unknown>,
  { persona = 'acceptance', setupSql }: { persona?: Persona; setupSql?: string } = {},
): Scenario => ({
  name: `assistant-${name}`,
  persona,
  setupSql,
  open: async app => {
    await openAssistant(app);
    await prepare(app);
  },
});

const LARGE_EARNINGS_SQL = `
  INSERT INTO commission (external_id, partner_id, type, platform, amount, currency, period_date)
  SELECT :'partnerId' || platform, :'partnerId', 'revshare', platform, amount, 'USD', current_date
  FROM (VALUES ('A trading platform with a very long name', 987654321.09), ('MT5', -123456789.01))
    AS rows (platform, amount)`;

const withHistory = { setupSql: buildHistorySql(40) };

export const assistantScenarios: Scenario[] = [
  createScenario('welcome', app => app.getButton(FUNNEL_QUESTION).waitFor()),
  createScenario('topic', app => app.tap('Campaigns')),
  createScenario('funnel', app => askQuestion(app, FUNNEL_QUESTION)),
  createScenario('earnings', app => askQuestion(app, 'How much did I earn last month?'), {
    persona: 'busy',
  }),
  createScenario('large-amounts', app => askQuestion(app, 'Split my earnings by platform'), {
    setupSql: LARGE_EARNINGS_SQL,
  }),
  createScenario('payout', app => askQuestion(app, 'Show my latest payout'), { persona: 'busy' }),
  createScenario('tier', app => askQuestion(app, 'How far am I from the next tier?')),
  createScenario('typing', async app => {
    await injectReplyFault(app, { kind: 'delay', delayMs: 60_000 });
    await sendQuestion(app, FUNNEL_QUESTION);
  }),
  createScenario('cut', async app => {
    await injectReplyFault(app, { kind: 'cut_stream', deltaCount: 4 });
    await sendQuestion(app, FUNNEL_QUESTION);
  }),
  createScenario('failed', async app => {
    await injectReplyFault(app, { kind: '503' });
    await sendQuestion(app, FUNNEL_QUESTION);
  }),
  createScenario('too-long', app =>
    app.getField('Your question').fill('A question that keeps going. '.repeat(70)),
  ),
  createScenario('history', app => app.getText('Question 40').waitFor(), withHistory),
  createScenario('offline', async app => {
    await askQuestion(app, RULES_QUESTION);
    await app.setOffline(true);
  }),
  createScenario('menu', app => app.tap('More actions'), withHistory),
  createScenario(
    'clear',
    async app => {
      await app.tap('More actions');
      await app.tap(/^Clear chat/);
    },
    withHistory,
  ),
  createScenario('article', async app => {
    await askQuestion(app, RULES_QUESTION);
    await app.tap(/^Read: /);
  }),
];
