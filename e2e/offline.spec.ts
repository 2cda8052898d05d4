import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const AS_OF_TODAY = /You’re offline\. Figures as of \d\d:\d\d today\./;

const waitForCachedUrl = (page: Page, url: string) =>
  page.waitForFunction(suffix => Object.keys(localStorage).some(key => key.endsWith(suffix)), url);

const replaceCachedResponse = (page: Page, url: string, transform: 'truncate' | 'reshape') =>
  page.evaluate(
    ([suffix, mode]) => {
      const key = Object.keys(localStorage).find(item => item.endsWith(suffix!))!;
      const text = localStorage.getItem(key)!;
      localStorage.setItem(
        key,
        mode === 'truncate' ? text.slice(0, 40) : JSON.stringify({ ...JSON.parse(text), data: {} }),
      );
    },
    [url, transform],
  );

test.beforeEach(async ({ app, page }) => {
  await app.signInAs('acceptance');
  for (const url of [':/links', ':/balance', ':/funnel?period=last_30_days']) {
    await waitForCachedUrl(page, url);
  }
});

test('an offline cold start shows Home from the cache with its time', async ({ app }) => {
  await app.setOffline(true);

  await app.launch();

  await expect(app.getText('$199.75')).toBeVisible();
  await expect(app.getText(AS_OF_TODAY)).toBeVisible();
});

test('a cached Home does not wait for the network', async ({ app, page }) => {
  await page.route('**/api/**', () => {});

  await app.launch();

  await expect(app.getText('$199.75')).toBeVisible();
});

test('a tab that was never opened is available offline', async ({ app }) => {
  await app.setOffline(true);
  await app.launch();

  await app.openTab('Performance');

  await expect(app.getText('Biggest drop-off')).toBeVisible();
});

test('a preset period opens offline the next day and dates its figures', async ({ app, page }) => {
  await app.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await app.launch();

  await app.openTab('Earnings');

  await expect(app.getText(/You’re offline\. Figures as of \d\d:\d\d on \d+ \w+\./)).toBeVisible();
  await expect(app.getText('$199.75').first()).toBeVisible();
});

test('creating a link is disabled offline, with a notice', async ({ app }) => {
  await app.setOffline(true);

  await app.openTab('Links');

  await expect(app.getButton('New link')).toBeDisabled();
  await expect(app.getText(/Connect to create or edit links/)).toBeVisible();
});

test('the offline notice clears when the connection returns', async ({ app }) => {
  await app.setOffline(true);
  await app.getText(AS_OF_TODAY).waitFor();

  await app.setOffline(false);

  await expect(app.getText(AS_OF_TODAY)).toBeHidden();
});

test('a failing server leaves the cached figures with their time', async ({ app }) => {
  await app.injectFault({ kind: '503' });

  await app.launch();

  await expect(app.getText(/Couldn’t refresh\. Figures as of/)).toBeVisible();
  await expect(app.getText('$199.75')).toBeVisible();
});

test('the app starts on a truncated cache entry', async ({ app, page }) => {
  await replaceCachedResponse(page, ':/me', 'truncate');

  await app.launch();

  await expect(app.getText('$199.75')).toBeVisible();
});

test('the error boundary recovers from a cache entry of the wrong shape', async ({ app, page }) => {
  await replaceCachedResponse(page, ':/kpis?period=this_month', 'reshape');
  await app.launch();

  await app.tap('Reload Tributary');

  await expect(app.getText('First-time traders')).toBeVisible();
});
