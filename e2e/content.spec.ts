import { PNG } from 'pngjs';
import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { expect, test } from './support/test';
import {
  buildFeaturesOffSql,
  getContentCards,
  openToolkit,
  serveEmptyFeed,
} from './support/toolkit';

/** The first item for the `acceptance` persona, a community owner who loses clients at KYC. */
const FIRST_TITLE = 'Verification without the retries';
const SECOND_LINK_SQL = `
  INSERT INTO referral_link (partner_id, code, label, archived, is_default)
  VALUES (:'partnerId', upper(left(md5(:'partnerId'), 10)), 'Telegram', false, false);`;

const openFeed = async (app: AppDriver, setupSql?: string) => {
  const partner = await app.signInAs('acceptance', setupSql);
  await openToolkit(app);
  await expect(getContentCards(app).first()).toBeVisible();
  return partner;
};

test('the feed starts with the weakest funnel step and says so', async ({ app }) => {
  await openFeed(app);

  await expect(getContentCards(app).first()).toContainText(FIRST_TITLE);
  await expect(getContentCards(app).first()).toContainText('For your weakest step: verification');
});

test('scrolling loads the second page', async ({ app, page }) => {
  await openFeed(app);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getText('Reading an economic calendar')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-MX' });

  test('translations replace English items, and the rest stay in English', async ({ app }) => {
    await openFeed(app);

    await expect(app.getText('Verificación sin repetir')).toBeVisible();
    await expect(app.getText('What verification is for')).toBeVisible();
  });
});

test('a copied caption has the ad label, the chosen link and the warning', async ({ app }) => {
  const { partnerId } = await openFeed(app, SECOND_LINK_SQL);
  const code = runSql(
    "SELECT code FROM referral_link WHERE partner_id = :'partnerId' AND NOT is_default",
    { partnerId },
  );

  await app.tap(/^Link:/);
  await app.getByRole('radio', 'Telegram').click();
  await app.tap('Copy caption');

  await expect(app.getToast()).toContainText('Caption copied');
  expect(await app.readClipboard()).toMatch(
    new RegExp(`^Ad .*Use daylight.*\\?ref=${code}\\n\\n.*risk`, 's'),
  );
});

test('a shared image has the artwork above printed text, and the caption is copied', async ({
  app,
}) => {
  await openFeed(app);
  await app.tap('Share');
  const preview = app.getByRole('img', /^The image/);
  await expect(preview).toContainText(/Ad .*\?ref=\w{10}.*risk/);
  await expect(preview.locator('image')).toBeAttached();

  await app.tap('Share image');

  const image = PNG.sync.read(await app.readFile((await app.waitForDeviceEvent('shareFile')).uri));
  const artworkEnd = image.width * Math.ceil(image.width / 2 + 1) * 4;
  const isDark = (channel: number) => channel < 100;
  expect(image.data.subarray(0, image.width * 8).some(isDark)).toBe(true);
  expect(image.data.subarray(artworkEnd, -image.width * 8).filter(isDark).length).toBeGreaterThan(
    500,
  );
  expect(await app.readClipboard()).toBe(await app.getByTestId('content-message').textContent());
});

test('the link can be changed in the share sheet', async ({ app }) => {
  await openFeed(app, SECOND_LINK_SQL);
  await app.tap('Share');
  const sheet = app.getByRole('dialog', 'Share this post');
  const message = await app.getByTestId('content-message').innerText();

  await sheet.getByRole('button', { name: /^Link:/ }).click();
  await app.getByRole('radio', 'Telegram').click();

  await expect(sheet.getByRole('button', { name: 'Link: Telegram' })).toBeVisible();
  await expect(app.getByTestId('content-message')).not.toHaveText(message);
});

test('the text can be shared when the image cannot be downloaded', async ({ app }) => {
  await openFeed(app);
  await app.injectFault({ kind: '503', path: '/media' });

  await app.tap('Share');
  await expect(app.getText(/^The image couldn’t be loaded/)).toBeVisible();
  await app.tap('Share text');

  expect((await app.waitForDeviceEvent('shareText')).message).toMatch(/^Ad .*\?ref=.*risk/s);
});

test('a saved item is listed under Saved until it is removed', async ({ app }) => {
  await openFeed(app);

  await app.tap(`Save ${FIRST_TITLE}`);
  await app.getByRole('radio', 'Saved').click();
  await expect(getContentCards(app)).toHaveCount(1);
  await app.tap(`Remove ${FIRST_TITLE} from Saved`);

  await expect(app.getText('Nothing saved yet')).toBeVisible();
});

test('a failed save is reported and reverted', async ({ app }) => {
  await openFeed(app);
  await app.injectFault({ kind: '503', path: '/saved' });

  await app.tap(`Save ${FIRST_TITLE}`);

  await expect(app.getToast()).toBeVisible();
  await expect(app.getButton(`Save ${FIRST_TITLE}`)).toBeVisible();
});

test('an empty feed offers a retry', async ({ app, page }) => {
  await serveEmptyFeed(app);
  await app.signInAs('acceptance');
  await openToolkit(app);
  await expect(app.getText('No content yet')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.unrouteAll();
  await app.tap('Try again');

  await expect(app.getText(FIRST_TITLE)).toBeVisible();
});

test('offline, the feed opens from the cache and saving is disabled', async ({ app }) => {
  await openFeed(app);

  await app.setOffline(true);
  await app.launch();
  await openToolkit(app);

  await expect(app.getText(/as of .* Saving needs a connection/)).toBeVisible();
  await expect(app.getButton(`Save ${FIRST_TITLE}`)).toBeDisabled();
});

test('without link sharing, cards have no copy or share button', async ({ app }) => {
  await openFeed(app, buildFeaturesOffSql('TV', ['link_sharing']));

  await expect(app.getButton(`Save ${FIRST_TITLE}`)).toBeVisible();
  await expect(app.getButton(/^(Share|Copy caption)$/)).toHaveCount(0);
});

test('with one part left there is no segmented control', async ({ app }) => {
  await app.signInAs('acceptance', buildFeaturesOffSql('TK', ['content_feed', 'sponsorship']));

  await openToolkit(app);

  await expect(app.getText('Choose an app')).toBeVisible();
  await expect(app.getByRole('tablist', 'Toolkit sections')).toHaveCount(0);
});
