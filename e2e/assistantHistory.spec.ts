import type { AppDriver } from './support/AppDriver';
import {
  askQuestion,
  buildHistorySql,
  FUNNEL_QUESTION,
  getExchange,
  injectReplyFault,
  openAssistant,
  sendQuestion,
} from './support/assistant';
import { expect, test } from './support/test';

const MAX_MOUNTED_ROWS = 40;
/** The browser has no keyboard, so a shorter window stands in for it. */
const VIEWPORT_WITH_KEYBOARD = { width: 390, height: 540 };
const OLDER_PAGE_URL = /\/assistant\/messages\?cursor=/;

const openHistory = async (app: AppDriver, exchangeCount: number) => {
  await app.signInAs('new', buildHistorySql(exchangeCount));
  await openAssistant(app);
  await expect(getExchange(app, `Question ${exchangeCount}`)).toBeInViewport();
};

const scrollUp = (app: AppDriver, distance: number) =>
  app.getByTestId('thread').evaluate(async (thread, pixels) => {
    thread.scrollTop -= pixels;
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, distance);

const scrollUpUntilVisible = async (app: AppDriver, text: string, onStep = async () => {}) => {
  while (!(await app.getText(text).isVisible())) {
    await scrollUp(app, 1000);
    await onStep();
  }
};

const getScrollHeight = (app: AppDriver) =>
  app.getByTestId('thread').evaluate(thread => thread.scrollHeight);

const expectQuestionAtTop = async (app: AppDriver, text: string) => {
  const thread = await app.getByTestId('thread').boundingBox();
  await expect
    .poll(async () => (await getExchange(app, text).boundingBox())?.y)
    .toBeCloseTo(thread?.y ?? NaN, -1);
};

test('1,000 messages scroll with a bounded number of mounted rows', async ({ app, page }) => {
  test.slow();
  await openHistory(app, 500);
  const rowCounts: number[] = [];
  await scrollUpUntilVisible(app, 'Question 1', async () => {
    rowCounts.push(await page.getByTestId('exchange').count());
  });
  test.info().annotations.push({ type: 'mounted rows', description: `${Math.max(...rowCounts)}` });
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);

  await app.tap('Go to the latest message');
  await expect(getExchange(app, 'Question 500')).toBeInViewport();
});

test('an older page loads without moving the messages on screen', async ({ app, page }) => {
  let releasePage = () => {};
  const pageReleased = new Promise<void>(resolve => (releasePage = resolve));
  await page.route(OLDER_PAGE_URL, route => pageReleased.then(() => route.continue()));
  await openHistory(app, 40);
  const oldestLoaded = getExchange(app, 'Question 26');
  await expect(async () => {
    await scrollUp(app, 10_000);
    await expect(app.getByRole('progressbar', 'Loading')).toBeInViewport({ timeout: 1000 });
    await expect(oldestLoaded).toBeInViewport({ timeout: 1000 });
  }).toPass();
  const positionBefore = await oldestLoaded.boundingBox();
  const heightBefore = await getScrollHeight(app);

  releasePage();
  await expect.poll(() => getScrollHeight(app)).toBeGreaterThan(heightBefore + 1000);
  await expect(app.getText('Question 25')).toBeVisible();
  expect((await oldestLoaded.boundingBox())?.y).toBeCloseTo(positionBefore?.y ?? NaN, 0);
});

test('an older page that fails can be retried', async ({ app, page }) => {
  await page.route(OLDER_PAGE_URL, route => route.fulfill({ status: 503 }));
  await openHistory(app, 20);
  await scrollUpUntilVisible(app, 'Couldn’t load earlier messages.');
  await page.unroute(OLDER_PAGE_URL);
  await app.tap('Try again');
  await expect(app.getText('Question 5')).toBeVisible();
});

test('a question asked from far up the thread moves to the top of the screen', async ({ app }) => {
  await openHistory(app, 40);
  await scrollUpUntilVisible(app, 'Question 1');
  await askQuestion(app, FUNNEL_QUESTION);
  await expectQuestionAtTop(app, FUNNEL_QUESTION);
});

test('the latest message stays in view when the keyboard opens', async ({ app, page }) => {
  await openHistory(app, 40);
  await page.setViewportSize(VIEWPORT_WITH_KEYBOARD);
  await expect(getExchange(app, 'Question 40')).toBeInViewport({ ratio: 0.9 });
});

test('a sent question stays at the top when the keyboard closes', async ({ app, page }) => {
  await openHistory(app, 40);
  await page.setViewportSize(VIEWPORT_WITH_KEYBOARD);
  await injectReplyFault(app, { kind: 'delay', delayMs: 10_000 });
  await sendQuestion(app, FUNNEL_QUESTION);
  await page.setViewportSize({ ...VIEWPORT_WITH_KEYBOARD, height: 844 });
  await expect(app.getText('Thinking')).toBeVisible();
  await expectQuestionAtTop(app, FUNNEL_QUESTION);
});
