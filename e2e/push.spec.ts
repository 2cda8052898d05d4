import type { PushMessage } from '../src/services/push';
import type { AppDriver, TestPartner } from './support/AppDriver';
import { runSql } from './support/database';
import {
  countPushTokens,
  creditPayout,
  enableNotifications,
  getBanner,
  insertPayout,
  listDeliveredTitles,
  setPermission,
} from './support/push';
import { expect, test } from './support/test';

const INSERT_REQUEST_SQL = {
  sponsorship_request: `INSERT INTO sponsorship_request
    (partner_id, event_name, event_date, attendees, city, amount, description)
    VALUES (:'partnerId', 'Harbour', current_date + 30, 50, 'Lagos', 400, 'A workshop')`,
  white_label_request: `INSERT INTO white_label_request
    (partner_id, app_template_id, app_name, markup_pct)
    SELECT :'partnerId', min(id), 'Harbour', 1.5 FROM app_template`,
};
type RequestKind = keyof typeof INSERT_REQUEST_SQL;

const insertRequest = (kind: RequestKind, { partnerId }: TestPartner) =>
  runSql(`${INSERT_REQUEST_SQL[kind]} RETURNING id`, { partnerId });

const approveRequest = (kind: RequestKind, id: string) =>
  runSql(`UPDATE ${kind} SET status = 'approved', note = 'Good to go' WHERE id = :'id'`, { id });

const launchFromNotification = (app: AppDriver, kind: PushMessage['kind'], targetId: string) => {
  const message: PushMessage = { notificationId: 'launch', kind, targetId, title: '', body: '' };
  return app.launch(`pressedNotification=${encodeURIComponent(JSON.stringify(message))}`);
};

const signInWithNotifications = async (app: AppDriver) => {
  const partner = await app.signInAs('new');
  await enableNotifications(app, partner);
  return partner;
};

const getPayoutSwitch = (app: AppDriver) => app.getByRole('switch', 'Payouts');

const togglePayoutSwitch = async (app: AppDriver) => {
  const response = app.page.waitForResponse(each => each.request().method() === 'PUT');
  await getPayoutSwitch(app).click();
  await response;
};

test('check 11: a payout marked credited shows as credited and sends a push', async ({ app }) => {
  const partner = await signInWithNotifications(app);
  const payoutId = insertPayout(partner);
  await app.openTab('Earnings');
  const payoutRow = app.getButton(/\$1,250\.50/);
  await expect(payoutRow).toContainText('Pending');

  creditPayout(payoutId);

  await expect(getBanner(app)).toContainText('1,250.50 USD is now in your trading account.');
  await expect(payoutRow).toContainText('Credited');
});

test('a tap on an Android notification opens the failed payout', async ({ app }) => {
  await app.launch('platform=android');
  const payoutId = insertPayout(await signInWithNotifications(app));
  runSql(
    `UPDATE payout SET status = 'failed', failure_reason = 'Account closed' WHERE id = :'payoutId'`,
    { payoutId },
  );

  await getBanner(app).filter({ hasText: 'Payout failed' }).click();

  await expect(app.getText(/Account closed/)).toBeVisible();
});

for (const kind of ['sponsorship_request', 'white_label_request'] as const) {
  test(`a tap opens the approved ${kind}`, async ({ app }) => {
    approveRequest(kind, insertRequest(kind, await signInWithNotifications(app)));

    await getBanner(app).filter({ hasText: '“Harbour”' }).click();

    await expect(app.getText(/Good to go/)).toBeVisible();
  });
}

test('a tap that starts the app opens the payout above Home', async ({ app }) => {
  const payoutId = insertPayout(await app.signInAs('new'));

  await launchFromNotification(app, 'payout', payoutId);

  await expect(app.getText('$1,250.50').first()).toBeVisible();
  await app.tap('Back');
  await expect(app.getTab('Home')).toBeVisible();
});

test('a tap explains that its feature has since become unavailable', async ({ app }) => {
  const partner = await app.signInAs(
    'new',
    `UPDATE partner SET status = 'under_review' WHERE id = :'partnerId'`,
  );
  const requestId = insertRequest('sponsorship_request', partner);

  await launchFromNotification(app, 'sponsorship_request', requestId);

  await expect(app.getToast()).toContainText('Sponsorship is no longer available');
  await expect(app.getTab('Home')).toBeVisible();
});

test('a tap opens a feature that became available after the last sync', async ({ app }) => {
  const partner = await app.signInAs(
    'new',
    `UPDATE partner SET status = 'under_review' WHERE id = :'partnerId'`,
  );
  await enableNotifications(app, partner);
  runSql(`UPDATE partner SET status = 'active' WHERE id = :'id'`, { id: partner.partnerId });
  approveRequest('sponsorship_request', insertRequest('sponsorship_request', partner));

  await getBanner(app).click();

  await expect(app.getText(/Good to go/)).toBeVisible();
});

test('a switch that is off silences its notifications', async ({ app }) => {
  const partner = await signInWithNotifications(app);
  await app.tap('Open your profile');
  await togglePayoutSwitch(app);

  creditPayout(insertPayout(partner));
  approveRequest('sponsorship_request', insertRequest('sponsorship_request', partner));

  await expect(getBanner(app)).toContainText('Sponsorship approved');
  expect(await listDeliveredTitles(app)).toEqual(['Sponsorship approved']);
});

test('a switch that cannot be saved returns to its value and says why', async ({ app }) => {
  await app.signInAs('new');
  await app.tap('Open your profile');
  await app.injectFault({ kind: '503', path: '/me', method: 'PUT' });

  await togglePayoutSwitch(app);

  await expect(app.getToast()).toBeVisible();
  await expect(getPayoutSwitch(app)).toBeChecked();
});

test('turning a switch on asks for permission', async ({ app }) => {
  const partner = await app.signInAs(
    'new',
    `UPDATE partner SET notify_payouts = false, notify_requests = false WHERE id = :'partnerId'`,
  );
  await app.tap('Open your profile');

  await getPayoutSwitch(app).click();
  await app.tap('Allow');

  await expect(getPayoutSwitch(app)).toBeChecked();
  await expect.poll(() => countPushTokens(partner)).toBe(1);
});

test('an open request offers notifications until the partner decides', async ({ app }) => {
  const partner = await app.signInAs('new');
  const requestId = insertRequest('white_label_request', partner);
  await launchFromNotification(app, 'white_label_request', requestId);

  await app.tap('Notify me');
  await app.tap('Allow');

  await expect(app.getButton('Notify me')).toBeHidden();
  await expect.poll(() => countPushTokens(partner)).toBe(1);
});

test('a denied permission can be granted in the phone’s settings', async ({ app }) => {
  const partner = await app.signInAs('new');
  await app.tap('Open your profile');
  await app.tap('Turn on');
  await app.tap('Don’t Allow');
  await expect(app.getText(/blocked in your phone’s settings/)).toBeVisible();
  expect(countPushTokens(partner)).toBe(0);

  await app.tap('Settings');
  await app.tap('Allow');

  await expect.poll(() => countPushTokens(partner)).toBe(1);
  await expect(app.getText(/blocked in your phone’s settings/)).toBeHidden();
});

test('a withdrawn permission removes the token', async ({ app }) => {
  const partner = await signInWithNotifications(app);

  await setPermission(app, 'denied');

  await expect.poll(() => countPushTokens(partner)).toBe(0);
});

test('a permission granted offline registers the token after reconnecting', async ({ app }) => {
  const partner = await app.signInAs('new');
  await app.setOffline(true);
  await setPermission(app, 'granted');

  await app.setOffline(false);

  await expect.poll(() => countPushTokens(partner)).toBe(1);
});

test('signing out removes the token', async ({ app }) => {
  const partner = await signInWithNotifications(app);

  await app.page.evaluate(() => window.preview.signOut());

  await expect.poll(() => countPushTokens(partner)).toBe(0);
});

test('the token moves to the next account when the sign-out did not reach the server', async ({
  app,
}) => {
  const firstPartner = await signInWithNotifications(app);
  await app.injectFault({ kind: '503', path: '/auth/logout' });
  await app.page.evaluate(() => window.preview.signOut());

  const nextPartner = await app.signInAs('new');

  await expect.poll(() => [firstPartner, nextPartner].map(countPushTokens)).toEqual([0, 1]);
});
