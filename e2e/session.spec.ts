import { runSql } from './support/database';
import { expect, test } from './support/test';

const SESSIONS_SQL = `FROM accounts_authsession WHERE user_id = (SELECT user_id FROM partner WHERE id = :'partnerId')`;

test('a cold start keeps the partner signed in', async ({ app }) => {
  await app.signInAs('acceptance');

  await app.launch();

  await expect(app.getText('$199.75')).toBeVisible();
});

test('a lost refresh response signs nobody out', async ({ app, page }) => {
  await app.signInAs('acceptance');
  await app.getText('$199.75').waitFor();
  await app.injectFault({ kind: 'lose_response', path: '/auth/refresh', remainingCount: 1 });
  await app.injectFault({ kind: '401', path: '/me', remainingCount: 2 });
  const secondRefresh = page.waitForResponse(
    response => response.url().endsWith('/auth/refresh') && response.ok(),
  );

  await app.returnToForeground();
  await secondRefresh;

  await expect(app.getTab('Home')).toBeVisible();
});

test('a revoked session returns to Welcome and says so', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  runSql(`DELETE ${SESSIONS_SQL}`, { partnerId });

  await app.returnToForeground();

  await expect(app.getText('Your session has ended. Sign in again.')).toBeVisible();
});

test('signing out removes the tokens and cached responses from the phone', async ({
  app,
  page,
}) => {
  await app.signInAs('acceptance');
  await app.getText('$199.75').waitFor();

  await page.evaluate(() => window.preview.signOut());

  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter(key => /^(response|keychain):/.test(key))).toEqual([]);
});

test('a sign-out made offline revokes the session once the phone is back online', async ({
  app,
  page,
}) => {
  const { partnerId } = await app.signInAs('new');
  await app.setOffline(true);
  await page.evaluate(() => window.preview.signOut());

  await app.setOffline(false);

  await expect.poll(() => runSql(`SELECT count(*) ${SESSIONS_SQL}`, { partnerId })).toBe('0');
});
