import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { expect, test } from './support/test';

const COUNTRY_WARNING = '71% of retail accounts lose money with this broker.';
const GENERAL_WARNING = 'Trading carries a high risk of losing money';
const BLACK_BORDER = 100;

const moveToCountry = (country: string) =>
  `UPDATE partner SET country = '${country}' WHERE id = :'partnerId'`;

const readLinkUrl = async (app: AppDriver) =>
  `https://${await app.getByTestId('link-address').innerText()}`;

const readSharedImage = async (app: AppDriver): Promise<PNG> => {
  await app.tap('Share QR');
  return PNG.sync.read(await app.readFile((await app.waitForDeviceEvent('shareFile')).uri));
};

const decodeQr = ({ data, width, height }: PNG) => jsQR(new Uint8ClampedArray(data), width, height);

test('check 2: Copy puts the link URL on the clipboard and a toast confirms', async ({
  app,
  page,
}) => {
  await app.signInAs('new');

  await app.tap('Copy');

  await expect(app.getToast()).toContainText('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await readLinkUrl(app));
});

test('check 3: the QR image decodes to the link URL and Share opens the system sheet', async ({
  app,
}) => {
  await app.signInAs('new');
  await app.tap('QR');
  const url = await readLinkUrl(app);

  const shownImage = PNG.sync.read(await app.getByRole('img', /^QR code/).screenshot());
  const exportedImage = await readSharedImage(app);
  await app.tap('Done');
  await app.tap('Share');

  expect([shownImage, exportedImage].map(image => decodeQr(image)?.data)).toEqual([url, url]);
  await expect(app.getByRole('dialog', 'System share sheet')).toContainText(url);
});

test.describe('on the link screen', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInAs('new', moveToCountry('NG'));
    await app.tap('QR');
  });

  test('the exported QR image decodes when placed on black', async ({ app }) => {
    const url = await readLinkUrl(app);
    const image = await readSharedImage(app);
    const canvas = new PNG({
      width: image.width + 2 * BLACK_BORDER,
      height: image.height + 2 * BLACK_BORDER,
    });

    PNG.bitblt(image, canvas, 0, 0, image.width, image.height, BLACK_BORDER, BLACK_BORDER);

    expect(decodeQr(canvas)?.data).toBe(url);
  });

  test('the exported QR image has an opaque margin of at least 4 modules', async ({ app }) => {
    const image = await readSharedImage(app);

    const { location, version } = decodeQr(image)!;
    const moduleSize = (location.topRightCorner.x - location.topLeftCorner.x) / (17 + 4 * version);
    expect(Math.min(location.topLeftCorner.x, location.topLeftCorner.y)).toBeGreaterThanOrEqual(
      4 * moduleSize,
    );
    expect(image.data.every((value, index) => index % 4 !== 3 || value === 255)).toBe(true);
  });

  test('the QR image prints the ad label, the link and the warning', async ({ app, page }) => {
    const url = await readLinkUrl(app);

    const printedText = (
      await page.getByTestId('qr-export').locator('text').allTextContents()
    ).join(' ');

    expect(printedText).toContain(`Ad (affiliate link): ${url}`);
    expect(printedText).toContain(COUNTRY_WARNING);
  });

  test('sharing the QR image puts its caption on the clipboard', async ({ app }) => {
    const preview = await app.getByTestId('message-preview').textContent();

    await readSharedImage(app);

    expect(await app.readClipboard()).toBe(preview);
  });

  test('Save QR stores a PNG and confirms', async ({ app }) => {
    await app.tap('Save QR');

    expect((await app.waitForDeviceEvent('saveImage')).name).toMatch(/^tributary-qr-\w{10}\.png$/);
    await expect(app.getToast()).toContainText('QR code saved');
  });

  for (const [channel, prefix] of [
    ['WhatsApp', 'whatsapp://send?text='],
    ['Telegram', 'tg://msg?text='],
    ['Email', '&body='],
  ] as const) {
    test(`${channel} receives exactly the previewed message`, async ({ app }) => {
      const preview = await app.getByTestId('message-preview').textContent();

      await app.tap(channel);

      expect(
        decodeURIComponent((await app.waitForDeviceEvent('openUrl')).url.split(prefix)[1]!),
      ).toBe(preview);
    });
  }

  test('SMS receives the short warning', async ({ app }) => {
    await app.tap('SMS');

    const { url } = await app.waitForDeviceEvent('openUrl');
    expect(decodeURIComponent(url)).toMatch(
      /^sms:\?body=Ad \(affiliate link\): .* 71% of retail accounts lose money\.$/,
    );
  });
});

test('a warning past its review date gives way to the general one', async ({ app }) => {
  await app.signInAs('new', moveToCountry('GH'));

  await app.tap('Share');

  const { message } = await app.waitForDeviceEvent('shareText');
  expect(message).toContain(GENERAL_WARNING);
  expect(message).not.toContain('%');
});

test('a cached warning is dropped when its review date passes offline', async ({ app, page }) => {
  await app.signInAs('new', moveToCountry('ZA'));
  await app.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 12 * 24 * 60 * 60 * 1000);
  await app.launch();

  await app.tap('Share');

  expect((await app.waitForDeviceEvent('shareText')).message).toContain(GENERAL_WARNING);
});

test('an unacknowledged disclosure version is asked for before anything is shared', async ({
  app,
}) => {
  const { partnerId } = await app.signInAs(
    'new',
    `DELETE FROM disclosure_acknowledgement WHERE partner_id = :'partnerId'`,
  );

  await app.tap('Share');
  await app.getByRole('checkbox').click();
  await app.tap('Acknowledge');
  await app.tap('Share');

  await expect(app.getByRole('dialog', 'System share sheet')).toBeVisible();
  expect(
    runSql(`SELECT version FROM disclosure_acknowledgement WHERE partner_id = :'partnerId'`, {
      partnerId,
    }),
  ).toBe('1');
});
