import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { fillOnboarding, registerWithEmail } from './support/onboarding';
import { buildSubPartnerSql, MAKE_MASTER_SQL } from './support/programme';
import { expect, test } from './support/test';

const TWO_SUB_PARTNERS_SQL =
  buildSubPartnerSql('Tomás Rivera', { USD: '241.90' }) +
  buildSubPartnerSql('Chart School', { USD: '38.40' });

const getRows = (app: AppDriver) => app.getByTestId('sub-partner');

/** The list recycles its rows, so their order on screen can differ from the document's. */
const readRowsFromTop = (app: AppDriver): Promise<string[]> =>
  getRows(app).evaluateAll(rows =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(row => row.textContent ?? ''),
  );

const expectRows = (app: AppDriver, names: string[]): Promise<void> =>
  expect.poll(() => readRowsFromTop(app)).toEqual(names.map(name => expect.stringContaining(name)));

const openNetworkAsMaster = async (app: AppDriver, setupSql = '') => {
  const master = await app.signInAs('new', MAKE_MASTER_SQL + setupSql);
  await app.openTab('Network');
  return master;
};

const readInviteCode = (partnerId: string): string =>
  runSql(`SELECT invite_code FROM partner WHERE id = :'partnerId'`, { partnerId });

test('check 8: the Network tab appears with sub-partners once the role is master', async ({
  app,
}) => {
  const { partnerId } = await app.signInAs('new', TWO_SUB_PARTNERS_SQL);
  await expect(app.getTab('Network')).toBeHidden();

  runSql(MAKE_MASTER_SQL, { partnerId });
  await app.returnToForeground();
  await app.getTab('Network').waitFor();
  await app.openTab('Network');

  await expectRows(app, ['Tomás Rivera', 'Chart School']);
});

test('the Network tab closes when the master role is removed', async ({ app }) => {
  const { partnerId } = await openNetworkAsMaster(app, TWO_SUB_PARTNERS_SQL);
  await app.tap(/Chart School/);
  await expect(app.getText('Your commission from them')).toBeVisible();

  runSql(`UPDATE partner SET role = 'partner' WHERE id = :'partnerId'`, { partnerId });
  await app.returnToForeground();
  await app.getTab('Home').waitFor();

  await expect(app.getTab('Network')).toBeHidden();
});

test('the total lists each currency on its own', async ({ app }) => {
  await openNetworkAsMaster(app, buildSubPartnerSql('Pip Club', { JPY: '1500', USD: '10' }));

  await expect(app.getByTestId('network-commission')).toContainText('¥1,500and $10.00');
});

test('the period changes the commissions', async ({ app }) => {
  await openNetworkAsMaster(app, TWO_SUB_PARTNERS_SQL);
  await expect(app.getByTestId('network-commission')).toContainText('$280.30');

  await app.tap('Period: This month');
  await app.getByRole('radio', 'Last month').click();

  await expect(app.getByTestId('network-commission')).toContainText('$0.00');
});

test('search focuses its field and ignores case and accents', async ({ app, page }) => {
  await openNetworkAsMaster(app, TWO_SUB_PARTNERS_SQL);
  await app.tap('Search sub-partners');

  await page.keyboard.type('TOMAS ');

  await expectRows(app, ['Tomás Rivera']);
});

test('cancelling a search restores the summary and every row', async ({ app }) => {
  await openNetworkAsMaster(app, TWO_SUB_PARTNERS_SQL);
  await app.tap('Search sub-partners');
  await app.getField('Search sub-partners').fill('Nobody');
  await expect(app.getText('No sub-partner found')).toBeVisible();

  await app.tap('Cancel');

  await expect(app.getByTestId('network-commission')).toBeVisible();
  await expectRows(app, ['Tomás Rivera', 'Chart School']);
});

test('the list sorts by name', async ({ app }) => {
  await openNetworkAsMaster(app, TWO_SUB_PARTNERS_SQL);

  await app.tap('Sort by: Commission');
  await app.getByRole('radio', 'Name').click();

  await expectRows(app, ['Chart School', 'Tomás Rivera']);
});

test('the list sorts by commission in a chosen currency', async ({ app }) => {
  await openNetworkAsMaster(
    app,
    buildSubPartnerSql('Osaka Desk', { JPY: '1500' }) +
      buildSubPartnerSql('Pip Club', { USD: '20' }),
  );
  await expectRows(app, ['Osaka Desk', 'Pip Club']);

  await app.tap('Sort by: Commission');
  await app.getByRole('radio', 'Commission in USD').click();

  await expectRows(app, ['Pip Club', 'Osaka Desk']);
});

test('scrolling loads the next page', async ({ app, page }) => {
  const names = Array.from({ length: 35 }, (_, index) => `Partner ${index + 10}`);
  await openNetworkAsMaster(app, names.map(name => buildSubPartnerSql(name)).join(''));
  await getRows(app).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(app.getText('Partner 44')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the detail shows the funnel, its weakest step and the commission', async ({ app }) => {
  const { partnerId: subPartnerId } = await app.createPartner('acceptance');
  await openNetworkAsMaster(
    app,
    `UPDATE partner SET master_id = :'partnerId' WHERE id = '${subPartnerId}';
     INSERT INTO commission
       (external_id, partner_id, source_partner_id, type, platform, amount, currency, period_date)
     VALUES (gen_random_uuid(), :'partnerId', '${subPartnerId}', 'network', 'MT5', 39.95, 'USD',
             now() AT TIME ZONE 'UTC');`,
  );
  await app.tap('Period: This month');
  await app.getByRole('radio', 'Last 30 days').click();

  await app.tap(/Tomás Rivera/);

  await expect(app.getText('Weakest step: sign-up to verification.')).toBeVisible();
  await expect(app.getByTestId('funnel-stage:click')).toContainText('100');
  await expect(app.getByTestId('network-commission')).toContainText('$39.95');
});

test('offline, the network shows from the cache', async ({ app }) => {
  await openNetworkAsMaster(app, TWO_SUB_PARTNERS_SQL);
  await expect(getRows(app)).toHaveCount(2);

  await app.setOffline(true);

  await expect(app.getText(/as of/)).toBeVisible();
  await expect(getRows(app)).toHaveCount(2);
});

test('Copy puts the invite code on the clipboard', async ({ app }) => {
  const { partnerId } = await openNetworkAsMaster(app);

  await app.tap('Copy invite code');

  await expect(app.getToast()).toContainText('Invite code copied');
  expect(await app.readClipboard()).toBe(readInviteCode(partnerId));
});

test('the invite message carries the code, the ad label and the risk warning', async ({ app }) => {
  const { partnerId } = await openNetworkAsMaster(app);

  await app.tap('Invite');

  const { message } = await app.waitForDeviceEvent('shareText');
  expect(message).toMatch(/^Ad \(affiliate link\):/);
  expect(message).toContain(`Your invite code is ${readInviteCode(partnerId)}`);
  expect(message).toContain('Trading carries a high risk');
});

test('an unacknowledged disclosure opens in place of the invite message', async ({ app }) => {
  await openNetworkAsMaster(
    app,
    `DELETE FROM disclosure_acknowledgement WHERE partner_id = :'partnerId';`,
  );

  await app.tap('Invite');

  await expect(app.getByRole('heading', 'Risk disclosure')).toBeVisible();
});

test('a shared invite link leads through onboarding into the master’s network', async ({
  app,
  page,
}) => {
  const master = await openNetworkAsMaster(app);
  const inviteCode = readInviteCode(master.partnerId);
  await app.tap('Invite');
  const { message } = await app.waitForDeviceEvent('shareText');
  await page.evaluate(() => window.preview.signOut());

  await page.goto(message.split('\n')[1] ?? '');
  await expect(app.getText(inviteCode)).toBeVisible();
  await expect(app.getByRole('link', 'App Store')).toBeVisible();
  await expect(app.getByRole('link', 'Google Play')).toBeVisible();
  const launchUrl = await app.getByRole('link', 'Open in Tributary').getAttribute('href');

  await app.launch(new URLSearchParams({ launchUrl: launchUrl ?? '' }).toString());
  await registerWithEmail(app);
  await fillOnboarding(app);
  await expect(app.getField('Invite code (optional)')).toHaveValue(inviteCode);
  await app.tap('Create my link');
  await app.tap('Open your profile');
  await expect(app.getText(/Noor Haddad/)).toBeVisible();

  await page.evaluate(() => window.preview.signOut());
  await app.signIn(master);
  await app.openTab('Network');
  await expectRows(app, ['Ada Obi']);
});
