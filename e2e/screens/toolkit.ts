import type { AppDriver } from '../support/AppDriver';
import {
  buildSponsorshipsSql,
  buildWhiteLabelRequestsSql,
  chooseLogo,
  createLogo,
  denyPhotoAccess,
  fillSponsorshipForm,
  fillWhiteLabelForm,
  getContentCards,
  openSponsorshipForm,
  openToolkit,
  openWhiteLabelForm,
  serveEmptyFeed,
} from '../support/toolkit';
import type { Scenario } from './scenario';

const LONG_NAME = 'International conference of independent trading educators and their students';

const openFeed = async (app: AppDriver) => {
  await openToolkit(app);
  await getContentCards(app).first().waitFor();
};

const contentScenarios: Scenario[] = [
  { name: 'content', persona: 'busy', open: openFeed },
  { name: 'content-read-only', persona: 'suspended', open: openFeed },
  {
    name: 'content-share',
    persona: 'busy',
    open: async app => {
      await openFeed(app);
      await app.tap('Share');
    },
  },
  {
    name: 'content-exported-image',
    persona: 'new',
    open: async app => {
      await openFeed(app);
      await app.tap('Share');
      await app
        .getByRole('img', /^The image/)
        .locator('image')
        .waitFor();
      await app.tap('Share image');
    },
  },
  {
    name: 'content-links',
    persona: 'busy',
    open: async app => {
      await openFeed(app);
      await app.tap(/^Link:/);
    },
  },
  {
    name: 'content-offline',
    persona: 'new',
    open: async app => {
      await openFeed(app);
      await app.tap(/^Save /);
      await app.setOffline(true);
    },
  },
  {
    name: 'content-saved-empty',
    persona: 'new',
    open: async app => {
      await openFeed(app);
      await app.getByRole('radio', 'Saved').click();
    },
  },
  {
    name: 'content-empty',
    persona: 'new',
    open: async app => {
      await serveEmptyFeed(app);
      await openToolkit(app);
    },
  },
];

const whiteLabelScenarios: Scenario[] = [
  { name: 'white-label', persona: 'busy', open: app => openToolkit(app, 'White-label') },
  { name: 'white-label-catalogue', persona: 'new', open: app => openToolkit(app, 'White-label') },
  {
    name: 'white-label-form',
    persona: 'new',
    open: async app => {
      await openWhiteLabelForm(app);
      await fillWhiteLabelForm(app, { markup: '2,5' });
    },
  },
  {
    name: 'white-label-form-errors',
    persona: 'new',
    open: async app => {
      await denyPhotoAccess(app);
      await openToolkit(app, 'White-label');
      await app.tap('Make Scout yours');
      await app.tap('Choose from photos');
      await app.tap('Send request');
    },
  },
  {
    name: 'white-label-form-logo',
    persona: 'new',
    open: async app => {
      await openToolkit(app, 'White-label');
      await app.tap('Make Compass yours');
      await fillWhiteLabelForm(app, { name: 'Wonderful World Markets Mobile' });
      await chooseLogo(app, createLogo());
    },
  },
  {
    name: 'white-label-requests',
    persona: 'new',
    setupSql: buildWhiteLabelRequestsSql(5),
    open: async app => {
      await openToolkit(app, 'White-label');
      await app.tap('See all');
    },
  },
  {
    name: 'white-label-request',
    persona: 'busy',
    open: async app => {
      await openToolkit(app, 'White-label');
      await app.tap(/^Amara Trades/);
    },
  },
];

const sponsorshipScenarios: Scenario[] = [
  { name: 'sponsorship', persona: 'busy', open: app => openToolkit(app, 'Sponsorship') },
  {
    name: 'sponsorship-empty',
    persona: 'acceptance',
    open: app => openToolkit(app, 'Sponsorship'),
  },
  {
    name: 'sponsorship-locked',
    persona: 'new',
    setupSql: "UPDATE partner SET tier_points = 640 WHERE id = :'partnerId'",
    open: app => openToolkit(app, 'Sponsorship'),
  },
  {
    name: 'sponsorship-full',
    persona: 'new',
    setupSql: `UPDATE partner SET tier = 'platinum' WHERE id = :'partnerId'; ${buildSponsorshipsSql(3, LONG_NAME)}`,
    open: app => openToolkit(app, 'Sponsorship'),
  },
  {
    name: 'sponsorship-form-cap',
    persona: 'acceptance',
    open: async app => {
      await openSponsorshipForm(app);
      await fillSponsorshipForm(app, { amount: '2,500' });
      await app.tap('Send request');
    },
  },
  {
    name: 'sponsorship-form-errors',
    persona: 'acceptance',
    open: async app => {
      await openSponsorshipForm(app);
      await app.tap('Send request');
    },
  },
  {
    name: 'sponsorship-request',
    persona: 'busy',
    open: async app => {
      await openToolkit(app, 'Sponsorship');
      await app.tap(/^Lagos/);
    },
  },
  {
    name: 'sponsorship-rejected',
    persona: 'acceptance',
    setupSql: `${buildSponsorshipsSql(1, LONG_NAME)}
      UPDATE sponsorship_request SET status = 'rejected', note = 'Please send a budget and try again.'
      WHERE partner_id = :'partnerId';`,
    open: async app => {
      await openToolkit(app, 'Sponsorship');
      await app.tap(/^International/);
    },
  },
];

export const toolkitScenarios = [
  ...contentScenarios,
  ...whiteLabelScenarios,
  ...sponsorshipScenarios,
];
