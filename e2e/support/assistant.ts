import { expect, type Locator } from '@playwright/test';
import type { AppDriver, Fault } from './AppDriver';

export const FUNNEL_QUESTION = 'Where am I losing people?';

export const openAssistant = async (app: AppDriver): Promise<void> => {
  await app.tap('Open the assistant');
  await expect(app.getField('Your question')).toBeVisible();
};

export const sendQuestion = async (app: AppDriver, text: string): Promise<void> => {
  await app.getField('Your question').fill(text);
  await app.tap('Send');
};

export const getExchange = (app: AppDriver, questionText: string): Locator =>
  app
    .getByTestId('exchange')
    .filter({ has: app.page.getByTestId('question').getByText(questionText, { exact: true }) });

export const waitForReply = (app: AppDriver, questionText: string): Promise<void> =>
  expect(getExchange(app, questionText).getByRole('button', { name: 'Copy answer' })).toBeVisible();

/** Sends `text` and waits for its complete reply. */
export const askQuestion = async (app: AppDriver, text: string): Promise<void> => {
  await sendQuestion(app, text);
  await waitForReply(app, text);
};

/** Applies to the next question only. */
export const injectReplyFault = (app: AppDriver, fault: Fault): Promise<void> =>
  app.injectFault({ path: '/assistant/messages', method: 'POST', remainingCount: 1, ...fault });

/** Inserts `Question 1` to `Question N`, an hour apart, with replies of varying height. */
export const buildHistorySql = (exchangeCount: number): string => `
  WITH question AS (
    INSERT INTO chat_message (partner_id, role, status, text, idempotency_key, created_at,
                              context, cards, actions, source_slugs, suggestions)
    SELECT :'partnerId', 'user', 'complete', 'Question ' || n, 'key-' || n,
           now() - (${exchangeCount} + 1 - n) * interval '1 hour', '{}', '[]', '[]', '[]', '[]'
    FROM generate_series(1, ${exchangeCount}) n
    RETURNING *
  )
  INSERT INTO chat_message (partner_id, role, status, text, question_id, created_at,
                            context, cards, actions, source_slugs, suggestions)
  SELECT partner_id, 'assistant', 'complete',
         '**Reply** to ' || text || repeat(E'\\n- A list item', substr(text, 10)::int % 5),
         id, created_at + interval '1 microsecond', '{}', '[]', '[]', '[]', '[]'
  FROM question`;
