import type { AppDriver } from '../support/AppDriver';
import type { Scenario } from './scenario';

const LONG_TEXT_SQL = `UPDATE referral_link SET label = 'Wednesday webinar on managing downside Q', campaign = 'webinars-for-beginners-in-west-africa-27' WHERE partner_id = :'partnerId'`;
const UNACKNOWLEDGED_SQL = `DELETE FROM disclosure_acknowledgement WHERE partner_id = :'partnerId'`;

const openLinks = async (app: AppDriver, ...buttonNames: (string | RegExp)[]) => {
  await app.openTab('Links');
  await app.getByTestId('link-card').first().waitFor();
  for (const name of buttonNames) {
    await app.tap(name);
  }
};

export const linkScenarios: Scenario[] = [
  { name: 'links', persona: 'busy', open: app => openLinks(app) },
  { name: 'links-single', persona: 'new', setupSql: LONG_TEXT_SQL, open: app => openLinks(app) },
  { name: 'links-sort', persona: 'new', open: app => openLinks(app, /^Sort/) },
  {
    name: 'links-no-match',
    persona: 'new',
    open: async app => {
      await openLinks(app);
      await app.getField('Search by label or campaign').fill('tiktok');
    },
  },
  {
    name: 'links-offline',
    persona: 'acceptance',
    open: async app => {
      await openLinks(app);
      await app.setOffline(true);
    },
  },
  { name: 'link-detail', persona: 'busy', open: app => openLinks(app, /^YouTube/) },
  {
    name: 'link-detail-preview',
    persona: 'new',
    setupSql: LONG_TEXT_SQL,
    open: async app => {
      await app.tap('QR');
      await app.getText(/^The ad label/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'link-actions',
    persona: 'busy',
    open: app => openLinks(app, /^YouTube/, 'More actions'),
  },
  {
    name: 'link-archived',
    persona: 'busy',
    open: async app => {
      await openLinks(app);
      await app.getByRole('radio', 'Archived').click();
      await app.tap(/^Summer/);
    },
  },
  {
    name: 'link-qr-share',
    persona: 'acceptance',
    open: app => openLinks(app, /^Main link/, 'Share QR'),
  },
  { name: 'link-form', persona: 'busy', open: app => openLinks(app, 'New link', 'Create link') },
  {
    name: 'link-form-discard',
    persona: 'new',
    open: async app => {
      await openLinks(app, 'New link');
      await app.getField('Label').fill('Podcast');
      await app.tap('Back');
    },
  },
  {
    name: 'disclosure-update-home',
    persona: 'acceptance',
    setupSql: UNACKNOWLEDGED_SQL,
    open: app => app.getButton('Review').waitFor(),
  },
  {
    name: 'disclosure-update',
    persona: 'new',
    setupSql: UNACKNOWLEDGED_SQL,
    open: app => app.tap('Review'),
  },
];
