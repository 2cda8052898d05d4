import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { buildPointsSql, openTiers } from './support/programme';
import { expect, test } from './support/test';

const raiseToSilver = async (app: AppDriver): Promise<void> => {
  const { partnerId } = await app.signInAs('new', buildPointsSql(999));
  await expect(app.getText('1 point to Silver')).toBeVisible();
  runSql(buildPointsSql(1000), { partnerId });
  await app.returnToForeground();
  await app.getByRole('dialog').waitFor();
};

test('Tiers lists five tiers with threshold, sponsorship cap and benefits', async ({ app }) => {
  await app.signInAs('new');

  await openTiers(app);

  await expect(app.page.getByTestId(/^tier:/)).toContainText([
    /Bronze0 pointsLinks and dashboards/,
    /Silver1,000 pointsEvents funded up to \$500Priority email support/,
    /Gold5,000 pointsEvents funded up to \$2,000Account manager/,
    /Platinum20,000 pointsEvents funded up to \$5,000/,
    /Platinum\+50,000 pointsEvents funded up to \$15,000/,
  ]);
});

test('Tiers shows the progress to the next tier', async ({ app }) => {
  await app.signInAs('new', buildPointsSql(3240));

  await openTiers(app);

  await expect(app.getText('1,760 to go')).toBeVisible();
  await expect(app.getByRole('progressbar', 'Progress to Gold')).toHaveAttribute(
    'aria-valuenow',
    '56',
  );
});

test('Tiers explains points in the operator’s words', async ({ app }) => {
  await app.signInAs('new');

  await openTiers(app);

  await expect(app.getText(runSql('SELECT tier_points_text FROM programme'))).toBeVisible();
});

test('the top tier has no next threshold', async ({ app }) => {
  await app.signInAs('new', buildPointsSql(50_000));

  await openTiers(app);

  await expect(app.getText('Top tier. You’ve unlocked every benefit.')).toBeVisible();
  await expect(app.getText(/to go$/)).toBeHidden();
});

test('sponsorship caps are hidden where sponsorship is unavailable', async ({ app }) => {
  await app.signInAs('new', `UPDATE partner SET country = 'FR' WHERE id = :'partnerId'`);

  await openTiers(app);

  await expect(app.getByTestId('tier:gold')).toContainText('Account manager');
  await expect(app.getByTestId('tier:gold')).not.toContainText('Events funded');
});

test('offline, tiers show from the cache', async ({ app }) => {
  await app.signInAs('new');
  await openTiers(app);
  await expect(app.getByTestId('tier:gold')).toBeVisible();
  await app.tap('Back');

  await app.setOffline(true);
  await openTiers(app);

  await expect(app.getByTestId('tier:gold')).toBeVisible();
  await expect(app.getText(/as of/)).toBeVisible();
});

test('a tier rise is celebrated with its benefits', async ({ app }) => {
  await raiseToSilver(app);

  await expect(app.getByRole('dialog', 'You’ve reached Silver')).toContainText(
    'Events funded up to $500',
  );
});

test('a tier rise is not celebrated again after a restart', async ({ app }) => {
  await raiseToSilver(app);
  await app.tap('Continue');

  await app.launch();
  await openTiers(app);

  await expect(app.getText('4,000 to go')).toBeVisible();
  await expect(app.getByRole('dialog')).toBeHidden();
});
