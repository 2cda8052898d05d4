import type { AppDriver } from './support/AppDriver';
import {
  askQuestion,
  FUNNEL_QUESTION,
  getExchange,
  injectReplyFault,
  openAssistant,
  sendQuestion,
  waitForReply,
} from './support/assistant';
import { runSql } from './support/database';
import { expect, test } from './support/test';

const WHY_QUESTION = 'Where am I losing people in my funnel, and why?';
const PAYOUT_SQL = `
  INSERT INTO payout (external_id, partner_id, amount, currency, status, account_id_last4,
                      failure_reason)
  VALUES ('failed-' || :'partnerId', :'partnerId', 321.45, 'USD', 'failed', '4821',
          'The account is closed')`;

const openPerformance = async (app: AppDriver) => {
  await app.openTab('Performance');
  await expect(app.getButton('Ask why')).toBeVisible();
};

test('check 9: offline, Earnings shows cached data and the Assistant cannot send', async ({
  app,
}) => {
  await app.signInAs('acceptance');
  await app.openTab('Earnings');
  await expect(app.getByTestId('breakdown-amount').first()).toBeVisible();
  const amounts = await app.getByTestId('breakdown-amount').allInnerTexts();
  await openAssistant(app);
  await askQuestion(app, FUNNEL_QUESTION);
  await app.page.waitForFunction(
    question => Object.values(localStorage).some(value => value.includes(`"text":"${question}"`)),
    FUNNEL_QUESTION,
  );

  await app.setOffline(true);
  await app.launch();
  await app.openTab('Earnings');
  await expect(app.getText(/Figures as of \d\d:\d\d today/)).toBeVisible();
  await expect(app.getByTestId('breakdown-amount')).toHaveText(amounts);

  await openAssistant(app);
  await expect(getExchange(app, FUNNEL_QUESTION).getByTestId('reply')).toContainText('60');
  await app.getField('Your question').fill('And last month?');
  await expect(app.getButton('Send')).toBeDisabled();
  await expect(app.getText(/Questions can be sent when you’re back online/)).toBeVisible();
});

test('"Ask why" sends its question once, with the funnel’s period', async ({ app }) => {
  const { partnerId } = await app.signInAs('acceptance');
  await openPerformance(app);
  await app.getText('90d').click();
  await app.tap('Ask why');
  await waitForReply(app, WHY_QUESTION);
  await app.tap(/^Read: /);
  await app.tap('Back');

  await expect(app.getByTestId('question')).toHaveCount(1);
  const dayCounts = runSql(
    `SELECT (context #>> '{period,last_day}')::date - (context #>> '{period,first_day}')::date + 1
     FROM chat_message WHERE partner_id = :'partnerId' AND role = 'user'`,
    { partnerId },
  );
  expect(dayCounts).toBe('90');
});

test('"Ask why" while offline is sent when the connection returns', async ({ app }) => {
  await app.signInAs('acceptance');
  await openPerformance(app);
  await app.setOffline(true);
  // A restart discards the responses in flight, each of which would mark the app online again.
  await app.launch();
  await openPerformance(app);
  await app.tap('Ask why');
  await expect(app.getText('Sends when you’re back online.')).toBeVisible();
  await app.setOffline(false);
  await waitForReply(app, WHY_QUESTION);
});

test('"Ask why" during another reply is sent after it', async ({ app }) => {
  await app.signInAs('acceptance');
  await openPerformance(app);
  await openAssistant(app);
  await injectReplyFault(app, { kind: 'slow_stream', delayMs: 3000 });
  await sendQuestion(app, 'How do tiers work?');
  await app.tap('Back');
  await app.tap('Ask why');
  await expect(app.getText('Sends after the current answer.')).toBeVisible();
  await app.tap('Stop answering');
  await waitForReply(app, WHY_QUESTION);
});

test('"Ask about this payout" is answered about that payout', async ({ app }) => {
  await app.signInAs('acceptance', PAYOUT_SQL);
  await app.openTab('Earnings');
  await app.tap(/^\$321\.45/);
  await app.tap('Ask about this payout');
  await expect(app.getByTestId('data-card')).toContainText('$321.45');
  await expect(app.getByTestId('reply')).toContainText('The account is closed');
});

test('an action opens its screen with the reply’s filter', async ({ app }) => {
  await app.signInAs('acceptance');
  await openAssistant(app);
  await askQuestion(app, 'How much did I earn in the last 90 days?');
  await app.tap('Open Earnings');
  await expect(app.getButton('Period: Last 90 days')).toBeVisible();
  await expect(
    app.page.getByRole('tablist', { name: 'Main sections', includeHidden: true }),
  ).toHaveCount(1);
});
