import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { expect, test } from './support/test';
import { buildFeaturesOffSql } from './support/toolkit';

const expectTabs = (app: AppDriver, names: string[]) =>
  expect
    .poll(() =>
      app
        .getByRole('tablist', 'Main sections')
        .getByRole('tab')
        .evaluateAll(tabs => tabs.map(tab => tab.ariaLabel)),
    )
    .toEqual(names);

test('a restricted partner has no way to share a link', async ({ app }) => {
  await app.signInAs('restricted');

  await expectTabs(app, ['Home', 'Performance', 'Earnings', 'Toolkit']);
  await expect(app.getText('Your link')).toBeHidden();
});

test('with no Toolkit part left there is no Toolkit tab', async ({ app }) => {
  await app.signInAs(
    'new',
    buildFeaturesOffSql('AD', ['content_feed', 'white_label', 'sponsorship']),
  );

  await expectTabs(app, ['Home', 'Links', 'Performance', 'Earnings']);
});

test('without the assistant no header has its button', async ({ app }) => {
  await app.signInAs('new', buildFeaturesOffSql('LI', ['assistant']));

  await expect(app.getButton('Open the assistant')).toBeHidden();
});

test('a suspended partner sees the banner with the support contact, and no link', async ({
  app,
}) => {
  await app.signInAs('suspended');

  await expect(app.getText('Your account is suspended')).toBeVisible();
  await expect(app.getButton('partners@broker.example')).toBeVisible();
  await expectTabs(app, ['Home', 'Performance', 'Earnings', 'Toolkit']);
});

test('a partner under review sees the banner and can still share', async ({ app }) => {
  await app.signInAs('under_review');

  await expect(app.getText('Your account is under review')).toBeVisible();
  await expect(app.getButton('Share')).toBeVisible();
});

test('a flag switched off mid-form closes the screen with a notice', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await app.openTab('Links');
  await app.tap('New link');
  await app.getField('Label').fill('Podcast');
  runSql(buildFeaturesOffSql('SM', ['link_sharing']), { partnerId });

  await app.tap('Create link');

  await expect(app.getToast()).toContainText('Link sharing is no longer available');
  await expectTabs(app, ['Home', 'Performance', 'Earnings', 'Toolkit']);
});

test('flags are refreshed on return to the foreground', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  runSql(buildFeaturesOffSql('MC', ['link_sharing']), { partnerId });

  await app.returnToForeground();

  await expect(app.getTab('Links')).toBeHidden();
});

test('flags hold on an offline cold start', async ({ app }) => {
  await app.signInAs('restricted');
  await app.setOffline(true);

  await app.launch();

  await expectTabs(app, ['Home', 'Performance', 'Earnings', 'Toolkit']);
});
