import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { expect, test } from './support/test';

const insertLinks = (count: number) => `
  INSERT INTO referral_link (partner_id, code, label, campaign, archived, is_default)
  SELECT :'partnerId', upper(substr(md5(random()::text), 1, 10)), 'Café ad ' || n, 'batch-' || n, false, false
  FROM generate_series(1, ${count}) AS n`;

const fillNewLink = async (app: AppDriver, label: string) => {
  await app.openTab('Links');
  await app.tap('New link');
  await app.getField('Label').fill(label);
};

const chooseLinkAction = async (app: AppDriver, action: RegExp) => {
  await app.openTab('Links');
  await app.tap(/^Café ad 1/);
  await app.tap('More actions');
  await app.tap(action);
};

test('a created link opens at once and is in the list', async ({ app }) => {
  await app.signInAs('new');
  await fillNewLink(app, '  Podcast 🎙  ');

  await app.tap('Create link');

  await expect(app.getByRole('heading', 'Podcast 🎙')).toBeVisible();
  await app.tap('Back');
  await expect(app.getByTestId('link-card')).toHaveText([/Main link/, /Podcast/]);
});

test('retrying after a lost response creates one link', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await fillNewLink(app, 'Podcast');
  await app.injectFault({
    kind: 'lose_response',
    path: '/links',
    method: 'POST',
    remainingCount: 1,
  });
  await app.tap('Create link');
  await app.getByRole('alert').waitFor();

  await app.tap('Create link');

  await app.getByRole('heading', 'Podcast').waitFor();
  const sql = `SELECT count(*) FROM referral_link WHERE partner_id = :'partnerId' AND label = 'Podcast'`;
  expect(runSql(sql, { partnerId })).toBe('1');
});

test('a 41-character label is refused with its length', async ({ app }) => {
  await app.signInAs('new');
  await fillNewLink(app, 'x'.repeat(41));

  await app.tap('Create link');

  await expect(app.getText('Use 40 characters or fewer. You have 41.')).toBeVisible();
});

test('a 422 appears under its field and keeps the input', async ({ app }) => {
  await app.signInAs('new');
  await fillNewLink(app, 'Podcast');
  await app.injectFault({ kind: '422', path: '/links', method: 'POST', field: 'label' });

  await app.tap('Create link');

  await expect(app.getByRole('alert')).toContainText('422');
  await expect(app.getField('Label')).toHaveValue('Podcast');
});

test('leaving a changed form asks first', async ({ app }) => {
  await app.signInAs('new');
  await fillNewLink(app, 'Podcast');

  await app.tap('Back');
  await app.tap('Discard');

  await expect(app.getByRole('heading', 'Links')).toBeVisible();
});

test('a link can be renamed and given another campaign', async ({ app }) => {
  await app.signInAs('new', insertLinks(1));
  await chooseLinkAction(app, /^Edit/);
  await app.getField('Label').fill('Radio spot');
  await app.getField('Campaign (optional)').fill('spring');

  await app.tap('Save');

  await expect(app.getByRole('heading', 'Radio spot')).toBeVisible();
  await expect(app.getText('spring')).toBeVisible();
});

test('an archived link moves to Archived and cannot be shared', async ({ app }) => {
  await app.signInAs('new', insertLinks(1));

  await chooseLinkAction(app, /^Archive/);

  await app.getText('This link is archived').waitFor();
  await expect(app.getButton('Share')).toBeHidden();
  await app.tap('Back');
  await app.getByRole('radio', 'Archived').click();
  await expect(app.getByTestId('link-card')).toHaveText([/Café ad 1/]);
});

test('a restored link can be shared again', async ({ app }) => {
  await app.signInAs('new', insertLinks(1));
  await chooseLinkAction(app, /^Archive/);

  await app.tap('Restore link');

  await expect(app.getButton('Share QR')).toBeVisible();
});

test('Home shows the link that was made default', async ({ app }) => {
  await app.signInAs('new', insertLinks(1));

  await chooseLinkAction(app, /^Make default/);

  await app.getText('Default, shown on Home').waitFor();
  const address = await app.getByTestId('link-address').innerText();
  await app.tap('Back');
  await app.openTab('Home');
  await expect(app.getByTestId('link-address')).toHaveText(address);
});

test('search matches label and campaign, ignoring case and accents', async ({ app }) => {
  await app.signInAs('new', insertLinks(3));
  await app.openTab('Links');

  await app.getField('Search by label or campaign').fill('CAFE batch-2');

  await expect(app.getByTestId('link-card')).toHaveText([/Café ad 2/]);
});

test('sorting by label reorders the list', async ({ app }) => {
  await app.signInAs('new', insertLinks(2));
  await app.openTab('Links');

  await app.tap(/^Sort/);
  await app.getByRole('radio', 'Label, A to Z').click();

  // Recycled rows keep their document order, so this compares their positions.
  const getTop = async (label: string) => (await app.getText(label).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop('Café ad 1')) - (await getTop('Main link')))
    .toBeLessThan(0);
});

test('1,000 links scroll with a bounded number of mounted rows', async ({ app, page }) => {
  await app.signInAs('new', insertLinks(999));
  await app.openTab('Links');
  await app.tap(/^Sort/);
  await app.getByRole('radio', 'Label, A to Z').click();
  await app.getByTestId('link-card').nth(2).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getText('Café ad 999')).toBeInViewport({ timeout: 300 });
  }).toPass();

  expect(await page.getByTestId('link-card').count()).toBeLessThan(60);
});
