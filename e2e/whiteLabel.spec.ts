import { runSql } from './support/database';
import { expect, test } from './support/test';
import {
  buildFeaturesOffSql,
  buildWhiteLabelRequestsSql,
  chooseLogo,
  createLogo,
  denyPhotoAccess,
  fillWhiteLabelForm,
  openToolkit,
  openWhiteLabelForm,
} from './support/toolkit';

const selectRequests = (columns: string, partnerId: string) =>
  runSql(`SELECT ${columns} FROM white_label_request WHERE partner_id = :'partnerId'`, {
    partnerId,
  });

test('check 10: with photo access denied, the request is sent without a logo', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await denyPhotoAccess(app);
  await openWhiteLabelForm(app);

  await app.tap('Choose from photos');
  await expect(app.getText(/^Photo access is off/)).toBeVisible();
  await fillWhiteLabelForm(app);
  await app.tap('Send request');

  await expect(app.getByTestId('request-status')).toContainText('Submitted');
  expect(selectRequests("app_name, logo = ''", partnerId)).toBe('Rivera Markets|t');
});

test('the preview follows the name and the logo, which the server then serves', async ({ app }) => {
  await app.signInAs('new');
  await openWhiteLabelForm(app);
  const logo = app.getByRole('img', 'Preview of Rivera Markets').locator('img').first();

  await fillWhiteLabelForm(app);
  await chooseLogo(app, createLogo());
  await expect(logo).toHaveAttribute('src', /^blob:/);
  await app.tap('Send request');

  await expect(logo).toHaveAttribute('src', /\/media\/toolkit\/\w+\.png$/);
  await expect(logo).toHaveJSProperty('naturalWidth', 64);
});

test('a markup typed as 2,5 is 2.50% in the example and in the request', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await openWhiteLabelForm(app);

  await fillWhiteLabelForm(app, { markup: '2,5' });
  await expect(app.getByTestId('markup-example')).toContainText(/\$100\.00.*\$2\.50.*\$102\.50/);
  await app.tap('Send request');

  await expect(app.getText('2.50%')).toBeVisible();
  expect(selectRequests('markup_pct', partnerId)).toBe('2.50');
});

test('a markup of 5.01 is refused and 5 is accepted', async ({ app }) => {
  await app.signInAs('new');
  await openWhiteLabelForm(app);

  await fillWhiteLabelForm(app, { markup: '5.01' });
  await app.tap('Send request');
  await expect(app.getByRole('alert')).toContainText('Enter a markup from 0 to 5%');
  await fillWhiteLabelForm(app, { markup: '5' });
  await app.tap('Send request');

  await expect(app.getText('5.00%')).toBeVisible();
});

test('an unreadable logo gets the server’s error and can be removed', async ({ app }) => {
  await app.signInAs('new');
  await openWhiteLabelForm(app);
  await fillWhiteLabelForm(app);
  await chooseLogo(app, Buffer.from('not an image'));

  await app.tap('Send request');
  await expect(app.getByRole('alert')).toContainText('Choose a JPEG, PNG or WebP image');
  await app.tap('Remove logo');
  await app.tap('Send request');

  await expect(app.getByTestId('request-status')).toContainText('Submitted');
});

test('a retry after a lost response creates one request', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await openWhiteLabelForm(app);
  await fillWhiteLabelForm(app);
  await app.injectFault({ kind: 'lose_response', path: '/whitelabel', method: 'POST' });
  await app.tap('Send request');
  await expect.poll(() => selectRequests('count(*)', partnerId)).toBe('1');
  await expect(app.getButton('Send request')).not.toHaveAttribute('aria-busy', 'true');
  await app.clearFaults();

  await app.tap('Send request');

  await expect(app.getByTestId('request-status')).toContainText('Submitted');
  expect(selectRequests('count(*)', partnerId)).toBe('1');
});

test('See all lists the requests that the overview leaves out', async ({ app }) => {
  await app.signInAs('new', buildWhiteLabelRequestsSql(4));
  await openToolkit(app, 'White-label');
  await expect(app.getButton(/^Rivera Markets/)).toHaveCount(3);

  await app.tap('See all');

  await expect(app.getButton(/^Rivera Markets/)).toHaveCount(4);
});

test('a filled form closes when its flag goes off', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await openWhiteLabelForm(app);
  await fillWhiteLabelForm(app);

  runSql(buildFeaturesOffSql('NU', ['white_label']), { partnerId });
  await app.tap('Send request');

  await expect(app.getByRole('tab', 'Content')).toBeVisible();
  await expect(app.getByRole('tab', 'White-label')).toHaveCount(0);
});
