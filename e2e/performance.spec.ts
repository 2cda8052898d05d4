import type { AppDriver } from './support/AppDriver';
import {
  applyCustomPeriod,
  insertCommission,
  insertEvents,
  insertLink,
  openLinkComparison,
  openTabWithRows,
  selectSegment,
} from './support/dashboards';
import { runSql } from './support/database';
import { expect, test } from './support/test';
import { buildFeaturesOffSql } from './support/toolkit';

const getStages = (app: AppDriver) => app.page.getByTestId(/^funnel-stage:/);
const getStage = (app: AppDriver, stage: string) => app.getByTestId(`funnel-stage:${stage}`);
const getStep = (app: AppDriver, toStage: string) => app.getByTestId(`funnel-step:${toStage}`);
const getTile = (app: AppDriver, label: string) => app.getByTestId(`stat:${label}`);

const openPerformance = (app: AppDriver, statements: string[]) =>
  openTabWithRows(app, 'Performance', statements);

test.describe('funnel', () => {
  test('check 4: conversions read 40%, 25%, 80%, 25% and the biggest drop-off is click to sign-up', async ({
    app,
  }) => {
    await app.signInAs('acceptance');
    await app.openTab('Performance');

    await expect(app.getByRole('tab', '30d')).toHaveAttribute('aria-selected', 'true');
    await expect(getStages(app)).toHaveText([
      'Clicks100',
      'Sign-ups40',
      'Verified (KYC)10',
      'Deposited8',
      'First trade2',
    ]);
    await expect(app.page.getByTestId(/^funnel-step:/)).toHaveText([
      /\b40% signed up.*Biggest drop-off$/,
      /\b25% verifiedLowest conversion$/,
      /\b80% deposited$/,
      /\b25% traded$/,
    ]);
    await expect(
      app.getByRole('img', /^Clicks: 100\. Sign-ups: 40, 40% signed up, Biggest drop-off\./),
    ).toBeVisible();
  });

  test('a step above 100% shows its true figure, is explained and stays inside the chart', async ({
    app,
  }) => {
    await openPerformance(app, [
      insertEvents({ stage: 'signup', clientCount: 2 }),
      insertEvents({ stage: 'kyc', clientCount: 5 }),
    ]);

    await expect(getStep(app, 'kyc')).toHaveText(
      /250% verifiedOver 100%: some signed up before this period\.$/,
    );
    const chartWidth = (await getStage(app, 'kyc').boundingBox())?.width;
    await expect(getStage(app, 'kyc').getByTestId('funnel-bar')).toHaveAttribute(
      'width',
      String(chartWidth),
    );
  });

  test('a step from an empty stage shows a dash, and a real zero shows 0%', async ({ app }) => {
    await openPerformance(app, [insertEvents({ stage: 'click', clientCount: 3 })]);

    await expect(getStep(app, 'signup')).toHaveText(/\b0% signed up$/);
    await expect(getStep(app, 'kyc')).toHaveText(/— verified$/);
  });

  test('repeat clicks count once in the funnel and in the link’s row', async ({ app }) => {
    await openPerformance(app, Array(4).fill(insertEvents({ stage: 'click' })));

    await expect(getStage(app, 'click')).toHaveText('Clicks1');
    await app.tap(/^Compare links/);
    await expect(app.getButton(/^Main link, Clicks 1,/)).toBeVisible();
  });

  test('repeat deposits count one client and add up', async ({ app }) => {
    await openPerformance(app, [
      insertEvents({ stage: 'deposit', amount: '100' }),
      insertEvents({ stage: 'deposit', amount: '50' }),
    ]);

    await expect(getStage(app, 'deposit')).toHaveText('Deposited1');
    await expect(getTile(app, 'Deposits')).toHaveText('Deposits$150');
  });

  test('rows loaded with plain SQL from a ref code appear on the next visit', async ({ app }) => {
    const { partnerId } = await openPerformance(app, []);
    await expect(app.getText('No clicks yet')).toBeVisible();
    await app.tap('Share your link');
    const { message } = await app.waitForDeviceEvent('shareText');
    await app.tap('Done');

    runSql(
      `INSERT INTO funnel_event (external_id, partner_id, link_id, client_ref, stage, at)
       SELECT :'partnerId' || stage, partner_id, id, 'client-1', stage, now()
       FROM referral_link, unnest(ARRAY['click', 'signup']) AS stage WHERE code = :'ref';
       INSERT INTO commission (external_id, partner_id, link_id, type, platform, amount, currency, period_date)
       SELECT :'partnerId', partner_id, id, 'cpa', 'MT5', 25, 'USD', (now() AT TIME ZONE 'UTC')::date
       FROM referral_link WHERE code = :'ref';`,
      { partnerId, ref: /ref=(\w+)/.exec(message)?.[1] ?? '' },
    );

    await app.openTab('Earnings');
    await expect(app.getByTestId('earnings-total')).toHaveText('$25.00');
    await app.openTab('Performance');
    await expect(getStep(app, 'signup')).toHaveText(/100% signed up$/);
  });

  test('“Ask why” sends the question with the funnel’s period', async ({ app, page }) => {
    await app.signInAs('acceptance');
    await app.openTab('Performance');
    await selectSegment(app, '90d');
    const request = page.waitForRequest(
      candidate => candidate.method() === 'POST' && candidate.url().endsWith('/assistant/messages'),
    );

    await app.tap('Ask why');

    expect((await request).postData()).toContain('last_90_days');
    await expect(app.getText('Where am I losing people in my funnel, and why?')).toBeVisible();
  });

  test('“Ask why” is hidden without the assistant', async ({ app }) => {
    await app.signInAs('acceptance', buildFeaturesOffSql('WF', ['assistant']));
    await app.openTab('Performance');

    await expect(app.getText('100 clicked, 40 signed up.')).toBeVisible();
    await expect(app.getButton('Ask why')).toBeHidden();
  });
});

test.describe('KPIs', () => {
  test('each currency is compared with itself and never summed', async ({ app }) => {
    await openPerformance(app, [
      insertEvents({ stage: 'deposit', amount: '1500', currency: 'JPY' }),
      insertEvents({ stage: 'deposit', amount: '10' }),
      insertEvents({ stage: 'deposit', amount: '1000', currency: 'JPY', daysAgo: 40 }),
    ]);

    await expect(getTile(app, 'Deposits')).toHaveText('Deposits¥1,500+50%and $10');
  });

  test('a tile opens the exact amount that it abbreviates', async ({ app }) => {
    await openPerformance(app, [insertEvents({ stage: 'trade', amount: '123456789.12' })]);
    await expect(getTile(app, 'Volume')).toHaveText('Volume$123M');

    await getTile(app, 'Volume').click();

    await expect(app.getByRole('dialog', 'Volume')).toContainText('$123,456,789.12');
  });
});

test.describe('filters', () => {
  const CLICKS_OVER_TIME = [
    insertEvents({ stage: 'click', clientCount: 3 }),
    insertEvents({ stage: 'click', clientCount: 12, daysAgo: 20 }),
  ];

  test('the old figures stay, dimmed, until the new period arrives', async ({ app, page }) => {
    await openPerformance(app, CLICKS_OVER_TIME);
    await expect(getStage(app, 'click')).toHaveText('Clicks12');
    let releaseResponse = () => {};
    const released = new Promise<void>(resolve => (releaseResponse = resolve));
    await page.route(/\/funnel\?.*last_7_days/, route => released.then(() => route.continue()));
    const dimmedFunnel = page.locator('[aria-busy=true]', { hasText: 'Funnel' });

    await selectSegment(app, '7d');

    await expect(dimmedFunnel).toContainText('Clicks12');
    await expect(dimmedFunnel).toHaveCSS('opacity', '0.45');
    releaseResponse();
    await expect(getStage(app, 'click')).toHaveText('Clicks3');
    await expect(dimmedFunnel).toBeHidden();
  });

  test('a custom period without events shows the share prompt', async ({ app }) => {
    await openPerformance(app, CLICKS_OVER_TIME);

    await selectSegment(app, 'Custom');
    await applyCustomPeriod(app, '2020-03-01', '2020-03-31');

    await expect(app.getText('No clicks in this period')).toBeVisible();
    await expect(getTile(app, 'Deposits')).toBeHidden();
  });

  test('the link filter finds a link by its label and narrows the funnel', async ({ app }) => {
    await openPerformance(app, [
      ...CLICKS_OVER_TIME,
      insertLink('Café flyer'),
      insertEvents({ stage: 'click', clientCount: 2, linkLabel: 'Café flyer' }),
    ]);

    await app.tap('Link: All links');
    await app.getField('Search by label or campaign').fill('cafe');
    await expect(app.getByRole('radio')).toHaveCount(1);
    await app.getByRole('radio').click();

    await expect(getStage(app, 'click')).toHaveText('Clicks2');
    await app.tap('Show all');
    await expect(getStage(app, 'click')).toHaveText('Clicks12');
  });

  test('without link sharing there is no link request, filter or share button', async ({
    app,
    page,
  }) => {
    const requestedUrls: string[] = [];
    page.on('request', request => requestedUrls.push(request.url()));

    await openPerformance(app, [buildFeaturesOffSql('PN', ['link_sharing'])]);

    await expect(app.getText('No clicks in this period')).toBeVisible();
    await expect(app.getButton(/^Link: |^Share your link$/)).toBeHidden();
    expect(requestedUrls.filter(url => url.endsWith('/api/links'))).toEqual([]);
  });
});

test.describe('compare links', () => {
  const THREE_LINKS = [
    insertLink('Earner'),
    insertEvents({ stage: 'click', clientCount: 12, linkLabel: 'Earner' }),
    insertCommission({ amount: '80', linkLabel: 'Earner' }),
    insertLink('Banner'),
    insertEvents({ stage: 'click', clientCount: 30, linkLabel: 'Banner' }),
  ].join('');

  test('a column sorts the links, and a second tap reverses it', async ({ app }) => {
    await app.signInAs('new', THREE_LINKS);
    await openLinkComparison(app);
    // The list recycles rows, so their order on screen is not their order in the document.
    const listLabels = () =>
      app
        .getByTestId('link-result')
        .evaluateAll(rows =>
          rows
            .sort(
              (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
            )
            .map(row => row.ariaLabel?.split(',')[0]),
        );

    await app.tap('Sort by Earnings');
    await expect.poll(listLabels).toEqual(['Earner', 'Banner', 'Main link']);
    await app.tap('Earnings, highest first');
    await expect.poll(listLabels).toEqual(['Banner', 'Main link', 'Earner']);
  });

  test('“To review” lists the links whose clicks brought nothing', async ({ app }) => {
    await app.signInAs('new', THREE_LINKS);
    await openLinkComparison(app);

    await selectSegment(app, 'To review 1');

    await expect(app.getByTestId('link-result')).toHaveText([/^BannerNo sign-ups/]);
  });

  test('a link’s row leads to its funnel', async ({ app }) => {
    await app.signInAs('new', THREE_LINKS);
    await openLinkComparison(app);

    await app.tap(/^Earner,/);
    await app.tap('See this link’s funnel');

    await expect(getStage(app, 'click')).toHaveText('Clicks12');
    await expect(app.getText('Earner')).toBeInViewport();
  });

  test('1,000 links mount only a screenful of rows', async ({ app }) => {
    const links = Array.from({ length: 999 }, (_, index) => insertLink(`Ad ${index}`));
    await app.signInAs(
      'new',
      `BEGIN; ${links.join('')} ${insertEvents({ stage: 'click' })} COMMIT;`,
    );
    await openLinkComparison(app);

    await expect(app.getByRole('tab', 'All 1,000')).toBeVisible();
    expect(await app.page.getByTestId('link-result').count()).toBeLessThan(40);
  });
});
