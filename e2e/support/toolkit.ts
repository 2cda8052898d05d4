import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';
import type { AppDriver } from './AppDriver';

export const openToolkit = async (
  app: AppDriver,
  part?: 'White-label' | 'Sponsorship',
): Promise<void> => {
  await app.openTab('Toolkit');
  if (part) {
    await app.getByRole('tab', part).click();
  }
};

export const getContentCards = (app: AppDriver): Locator => app.getByTestId('content-card');

export const openWhiteLabelForm = async (app: AppDriver): Promise<void> => {
  await openToolkit(app, 'White-label');
  await app.tap('Make Pulse yours');
};

export const fillWhiteLabelForm = async (
  app: AppDriver,
  { name = 'Rivera Markets', markup = '1.5' } = {},
): Promise<void> => {
  await app.getField('App name').fill(name);
  await app.getField('Markup (0 to 5%)').fill(markup);
};

export const createLogo = (): Buffer => {
  const image = new PNG({ width: 64, height: 64 });
  image.data.fill(Buffer.from([242, 96, 61, 255]));
  return PNG.sync.write(image);
};

export const chooseLogo = async (app: AppDriver, buffer: Buffer): Promise<void> => {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose from photos');
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
};

export const denyPhotoAccess = (app: AppDriver): Promise<void> =>
  app.page.evaluate(() => localStorage.setItem('preview.isPhotoAccessDenied', 'true'));

export const openSponsorshipForm = async (app: AppDriver): Promise<void> => {
  await openToolkit(app, 'Sponsorship');
  await app.tap('Request sponsorship');
};

/** Keeps the date on which the picker opens, which is the earliest allowed. */
export const fillSponsorshipForm = async (
  app: AppDriver,
  { amount = '450', attendees = '120' } = {},
): Promise<void> => {
  await app.getField('Event name').fill('Lagos traders’ meetup');
  await app.tap(/^Date:/);
  await app.tap(/^Date:/);
  await app.getField('City').fill('Lagos');
  await app.getField('Expected attendees').fill(attendees);
  await app.getField('Amount (USD)').fill(amount);
  await app.getField('Description').fill('An evening workshop on risk management.');
};

export const buildSponsorshipsSql = (count: number, eventName = 'Meetup'): string => `
  INSERT INTO sponsorship_request (partner_id, event_name, event_date, attendees, city, amount, description)
  SELECT :'partnerId', '${eventName}', current_date + 20 * n, 80, 'Monterrey', 300, 'A class.'
  FROM generate_series(1, ${count}) AS n;`;

export const buildWhiteLabelRequestsSql = (count: number): string => `
  INSERT INTO white_label_request (partner_id, app_template_id, app_name, markup_pct)
  SELECT :'partnerId', (ARRAY['pulse', 'scout', 'compass'])[n % 3 + 1], 'Rivera Markets ' || n, 2.25
  FROM generate_series(1, ${count}) AS n;`;

/** Moves the partner to `country`, which no other test may use, and turns `features` off there. */
export const buildFeaturesOffSql = (country: string, features: string[]): string => `
  UPDATE partner SET country = '${country}' WHERE id = :'partnerId';
  INSERT INTO feature_rule (country, feature, enabled, note)
  SELECT '${country}', unnest('{${features.join()}}'::text[]), false, '' ON CONFLICT DO NOTHING;`;

/** Empties the feed for one page, since all tests share the published content. */
export const serveEmptyFeed = (app: AppDriver): Promise<unknown> =>
  app.page.route('**/api/content?*', route => route.fulfill({ json: { results: [], next: null } }));
