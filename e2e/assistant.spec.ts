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

const RULES_QUESTION = 'What am I allowed to say in a promotion?';
const FUNNEL_SUMMARY = 'Clicks: 100, Sign-up: 40, KYC: 10, Deposit: 8, Trade: 2';

let partnerId: string;

const listStoredMessages = (): string[] =>
  runSql(
    `SELECT role || ' ' || status FROM chat_message WHERE partner_id = :'partnerId'
     ORDER BY created_at`,
    { partnerId },
  )
    .split('\n')
    .filter(Boolean);

test.beforeEach(async ({ app }) => {
  ({ partnerId } = await app.signInAs('acceptance'));
  await openAssistant(app);
});

test('the welcome state says how answers work and sends a suggestion', async ({ app }) => {
  await expect(app.getText(/Answers are automated\. This chat is stored/)).toBeVisible();
  await app.tap(FUNNEL_QUESTION);
  await expect(app.getByRole('img', FUNNEL_SUMMARY)).toBeVisible();
});

test('a topic chip offers its questions', async ({ app }) => {
  await app.tap('Campaigns');
  await app.getByRole('dialog', 'Campaigns').getByRole('button', { name: RULES_QUESTION }).click();
  await waitForReply(app, RULES_QUESTION);
});

test('a reply streams in and ends with its card', async ({ app }) => {
  await injectReplyFault(app, { kind: 'slow_stream', delayMs: 400 });
  await sendQuestion(app, FUNNEL_QUESTION);
  const firstText = await app.getByTestId('reply').innerText();
  await expect(app.getByRole('img', FUNNEL_SUMMARY)).toBeVisible({ timeout: 60_000 });
  const finalText = await app.getByTestId('reply').innerText();
  expect(finalText).toContain(firstText);
  expect(finalText.length).toBeGreaterThan(firstText.length);
  expect(finalText).not.toContain('**');
});

test('a slow reply shows the typing indicator', async ({ app }) => {
  await injectReplyFault(app, { kind: 'delay', delayMs: 10_000 });
  await sendQuestion(app, FUNNEL_QUESTION);
  await expect(app.getText('Thinking')).toBeVisible();
});

test('a cut stream keeps its text, and a retry adds no second question', async ({ app }) => {
  await injectReplyFault(app, { kind: 'cut_stream', deltaCount: 2 });
  await sendQuestion(app, FUNNEL_QUESTION);
  await expect(app.getText('This answer was cut short.')).toBeVisible();
  await expect(app.getByTestId('reply')).not.toBeEmpty();

  await app.tap('Try again');
  await waitForReply(app, FUNNEL_QUESTION);
  await expect(app.getByTestId('question')).toHaveCount(1);
  expect(listStoredMessages()).toEqual(['user complete', 'assistant complete']);
});

test('returning to the foreground picks up a reply that the server finished', async ({
  app,
  page,
}) => {
  await injectReplyFault(app, { kind: '503' });
  const requestSent = page.waitForRequest(request => request.method() === 'POST');
  await sendQuestion(app, FUNNEL_QUESTION);
  await expect(app.getButton('Try again')).toBeVisible();
  // Replaying the request outside the app stands for a response that the phone never received.
  await expect(await page.request.fetch(await requestSent)).toBeOK();
  await app.returnToForeground();
  await waitForReply(app, FUNNEL_QUESTION);
  await expect(app.getByTestId('question')).toHaveCount(1);
});

test('stop keeps the text so far, which can be retried after a restart', async ({ app }) => {
  await injectReplyFault(app, { kind: 'slow_stream', delayMs: 1500 });
  await sendQuestion(app, FUNNEL_QUESTION);
  await expect(app.getByTestId('reply')).toBeVisible();
  await app.tap('Stop answering');
  await expect(app.getText('You stopped this answer.')).toBeVisible();
  await expect(app.getByTestId('reply')).not.toBeEmpty();
  await expect.poll(listStoredMessages).toEqual(['user complete', 'assistant partial']);

  await app.launch();
  await openAssistant(app);
  await app.tap('Try again');
  await waitForReply(app, FUNNEL_QUESTION);
  expect(listStoredMessages()).toEqual(['user complete', 'assistant complete']);
});

test('a double tap on Send asks once and does not stop the reply', async ({ app }) => {
  await app.getField('Your question').fill(FUNNEL_QUESTION);
  await app.getButton('Send').dblclick();
  await waitForReply(app, FUNNEL_QUESTION);
  expect(listStoredMessages()).toEqual(['user complete', 'assistant complete']);
});

test('a 401 refreshes the session once and the reply arrives', async ({ app, page }) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await injectReplyFault(app, { kind: '401' });
  await askQuestion(app, FUNNEL_QUESTION);
  expect(requestUrls.filter(url => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a 422 returns the text to the field and says why', async ({ app }) => {
  await injectReplyFault(app, { kind: '422', field: 'text' });
  await sendQuestion(app, FUNNEL_QUESTION);
  await expect(app.getByRole('alert')).toContainText('told to answer 422');
  await expect(app.getField('Your question')).toHaveValue(FUNNEL_QUESTION);
});

test('a 429 returns the text to the field and says to wait', async ({ app, page }) => {
  const json = { field: null, code: 'throttled', message: 'Too many attempts.' };
  await page.route('**/assistant/messages', route =>
    route.request().method() === 'POST' ? route.fulfill({ status: 429, json }) : route.continue(),
  );
  await sendQuestion(app, FUNNEL_QUESTION);
  await expect(app.getByRole('alert')).toContainText('Wait a minute');
  await expect(app.getField('Your question')).toHaveValue(FUNNEL_QUESTION);
});

test('the counter appears near the limit, and Send is disabled beyond it', async ({ app }) => {
  await app.getField('Your question').fill('a'.repeat(1799));
  await expect(app.getText(/ \/ 2,000$/)).toBeHidden();
  await app.getField('Your question').fill('🙂'.repeat(2000));
  await expect(app.getText('2,000 / 2,000')).toBeVisible();
  await expect(app.getButton('Send')).toBeEnabled();
  await app.getField('Your question').fill('a'.repeat(2001));
  await expect(app.getText('Remove 1 character to send.')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});

test('a question is shown exactly as typed', async ({ app }) => {
  const text = '**Hi** <b>there</b>';
  await askQuestion(app, text);
  await expect(app.getByTestId('question')).toHaveText(text);
});

test('the draft survives leaving the screen', async ({ app }) => {
  await app.getField('Your question').fill('Half a question');
  await app.tap('Back');
  await openAssistant(app);
  await expect(app.getField('Your question')).toHaveValue('Half a question');
});

test('copy puts the reply on the clipboard without markers', async ({ app }) => {
  await askQuestion(app, FUNNEL_QUESTION);
  await app.tap('Copy answer');
  await expect(app.getToast()).toContainText('Answer copied');
  expect(await app.readClipboard()).toMatch(/^[^*]*\b60\b[^*]*$/);
});

test('clear deletes the chat after a confirmation', async ({ app }) => {
  await askQuestion(app, FUNNEL_QUESTION);
  await app.tap('More actions');
  await app.tap(/^Clear chat/);
  await app.tap('Delete all messages');
  await expect(app.getByRole('heading', 'How can I help?')).toBeVisible();
  expect(listStoredMessages()).toEqual([]);
});

test('a source opens its article', async ({ app }) => {
  await askQuestion(app, RULES_QUESTION);
  await app.tap('Read: Promotion rules');
  await expect(app.getByRole('heading', 'Promotion rules')).toBeVisible();
  await app.tap('Back');
  await expect(getExchange(app, RULES_QUESTION)).toBeVisible();
});
