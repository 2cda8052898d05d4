import type { AppDriver, Fault } from './support/AppDriver';
import { DATA_SCREEN_SQL, DATA_SCREENS, type DataScreen } from './support/dataScreens';
import { expect, test } from './support/test';

const getContent = (app: AppDriver, screen: DataScreen) => app.getText(screen.contentText).first();

/** The fault starts before sign-in, so the screen has no cached response. */
const openWithFault = async (app: AppDriver, screen: DataScreen, fault?: Fault) => {
  if (fault) {
    await app.injectFault({ ...fault, path: screen.path });
  }
  await app.signInAs('acceptance', DATA_SCREEN_SQL);
  await screen.open(app);
};

for (const screen of DATA_SCREENS) {
  test.describe(screen.name, () => {
    test('shows a skeleton while its route is slow', async ({ app }) => {
      await openWithFault(app, screen, { kind: 'delay', delayMs: 14_000 });

      await expect(app.getByRole('progressbar', 'Loading').first()).toBeVisible();
    });

    test('loads after a 401', async ({ app }) => {
      await openWithFault(app, screen, { kind: '401', remainingCount: 1 });

      await expect(getContent(app, screen)).toBeVisible();
    });

    test('offers a retry after a 422', async ({ app }) => {
      await openWithFault(app, screen, { kind: '422' });
      await app
        .getText(/told to answer 422/)
        .first()
        .waitFor();
      await app.clearFaults();

      await app.tap('Try again');

      await expect(getContent(app, screen)).toBeVisible();
    });

    test('recovers from a 503 on its own', async ({ app }) => {
      await openWithFault(app, screen, { kind: '503' });
      await app
        .getText(/told to answer 503/)
        .first()
        .waitFor();

      await app.clearFaults();

      await expect(getContent(app, screen)).toBeVisible();
    });

    test('says that it is offline when nothing is cached', async ({ app, page }) => {
      await page.route(
        url => url.pathname.startsWith(`/api${screen.path}`),
        route => route.abort(),
      );

      await openWithFault(app, screen);

      await expect(app.getText(/hasn’t been saved to your phone/).first()).toBeVisible();
    });
  });
}
