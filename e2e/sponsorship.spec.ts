import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { expect, test } from './support/test';
import {
  buildSponsorshipsSql,
  fillSponsorshipForm,
  openSponsorshipForm,
  openToolkit,
} from './support/toolkit';

const setSilverCap = (cap: number) =>
  runSql("UPDATE tier_rule SET sponsorship_cap = :'cap' WHERE tier = 'silver'", { cap });

const sendRequest = async (app: AppDriver, values?: Parameters<typeof fillSponsorshipForm>[1]) => {
  await openSponsorshipForm(app);
  await fillSponsorshipForm(app, values);
  await app.tap('Send request');
};

test.describe('the Silver cap', () => {
  test(
    'check 7: a Silver request of 2,500 USD is refused, citing a cap of 2,000',
    { tag: '@exclusive' },
    async ({ app }) => {
      await app.signInAs('acceptance');
      await openSponsorshipForm(app);
      await fillSponsorshipForm(app, { amount: '2,500' });

      setSilverCap(2000);
      try {
        await app.tap('Send request');

        await expect(app.getByRole('alert')).toContainText('Your Silver limit is $2,000.');
      } finally {
        setSilverCap(500);
      }
    },
  );

  test('check 7: by default Silver is told its 500 and the 2,000 of Gold', async ({ app }) => {
    await app.signInAs('acceptance');

    await sendRequest(app, { amount: '2,500' });

    await expect(app.getByRole('alert')).toContainText(
      'Your Silver limit is $500. Gold raises it to $2,000.',
    );
    await expect(app.getField('Amount (USD)')).toHaveValue('2,500');
  });

  test('Bronze sees the form locked, with the way to Silver', async ({ app }) => {
    await app.signInAs('new', "UPDATE partner SET tier_points = 240 WHERE id = :'partnerId'");

    await openToolkit(app, 'Sponsorship');

    await expect(app.getText(/^Reach Silver and ask for up to \$500/)).toBeVisible();
    await expect(app.getText('760 to go')).toBeVisible();
    await expect(app.getButton('Request sponsorship')).toBeDisabled();
  });
});

test('check 7: a Gold request of 2,500 USD is refused, citing the 2,000 cap', async ({ app }) => {
  await app.signInAs('new', "UPDATE partner SET tier = 'gold' WHERE id = :'partnerId'");

  await sendRequest(app, { amount: '2,500' });

  await expect(app.getByRole('alert')).toContainText('Your Gold limit is $2,000.');
});

test('an amount typed as 2,500 is sent as 2500.00 and listed', async ({ app }) => {
  await app.signInAs('new', "UPDATE partner SET tier = 'platinum' WHERE id = :'partnerId'");

  await sendRequest(app, { amount: '2,500' });
  await expect(app.getText('$2,500.00')).toBeVisible();
  await app.tap('Back');

  await expect(app.getButton(/^Lagos traders’ meetup/)).toContainText('Submitted');
  await expect(app.getText('1 of 3 requests open')).toBeVisible();
});

test('an ambiguous amount gets a message that names the cause', async ({ app }) => {
  await app.signInAs('acceptance');

  await sendRequest(app, { amount: '2.500' });

  await expect(app.getByRole('alert')).toContainText('could mean thousands or cents');
});

test('100,001 attendees are refused and 100,000 accepted', async ({ app }) => {
  await app.signInAs('acceptance');

  await sendRequest(app, { attendees: '100,001' });
  await expect(app.getByRole('alert')).toContainText('from 1 to 100,000');
  await app.getField('Expected attendees').fill('100,000');
  await app.tap('Send request');

  await expect(app.getByTestId('request-status')).toContainText('Submitted');
});

test('the date picker starts 14 days ahead', async ({ app }) => {
  await app.signInAs('acceptance');
  await openSponsorshipForm(app);

  await app.tap(/^Date:/);

  const earliestDate = runSql("SELECT (now() AT TIME ZONE 'UTC')::date + 14");
  await expect(app.getField('Date date picker')).toHaveAttribute('min', earliestDate);
});

test('three open requests disable a fourth and say why', async ({ app }) => {
  await app.signInAs('acceptance', buildSponsorshipsSql(3));

  await openToolkit(app, 'Sponsorship');

  await expect(app.getText(/^You can have 3 requests open/)).toBeVisible();
  await expect(app.getButton('Request sponsorship')).toBeDisabled();
});

test('the operator’s SQL updates appear in the timeline with the note', async ({ app }) => {
  await app.signInAs(
    'acceptance',
    `${buildSponsorshipsSql(1)}
     UPDATE sponsorship_request SET status = 'in_review' WHERE partner_id = :'partnerId';
     UPDATE sponsorship_request SET status = 'rejected', note = 'Send a <b>budget</b>.'
     WHERE partner_id = :'partnerId';`,
  );
  await openToolkit(app, 'Sponsorship');

  await app.tap(/^Meetup/);

  await expect(app.getByRole('listitem')).toHaveText([/Submitted/, /In review/, /Rejected/]);
  await expect(app.getText('Send a <b>budget</b>.')).toBeVisible();
});

test('going offline keeps the input and disables sending', async ({ app }) => {
  await app.signInAs('acceptance');
  await openSponsorshipForm(app);
  await fillSponsorshipForm(app);

  await app.setOffline(true);

  await expect(app.getButton('Send request')).toBeDisabled();
  await expect(app.getField('City')).toHaveValue('Lagos');
});
