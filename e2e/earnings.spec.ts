import type { AppDriver } from './support/AppDriver';
import {
  applyCustomPeriod,
  getChartPoint,
  getEarningsChart,
  insertCommission,
  insertLink,
  openTabWithRows,
  selectPeriod,
  selectSegment,
  tapChart,
} from './support/dashboards';
import { expect, test } from './support/test';

const getTotal = (app: AppDriver) => app.getByTestId('earnings-total');
const getRows = (app: AppDriver) => app.getByTestId('breakdown-row');
const getTooltip = (app: AppDriver) => app.getByTestId('chart-tooltip');

const openEarnings = (app: AppDriver, statements: string[]) =>
  openTabWithRows(app, 'Earnings', statements);

const selectDates = async (app: AppDriver, from: string, to: string) => {
  await selectPeriod(app, 'Custom');
  await applyCustomPeriod(app, from, to);
  await expect(app.getByRole('dialog')).toHaveCount(0);
};

test.describe('breakdown', () => {
  test('check 5: grouping by platform gives two rows whose sum equals the total', async ({
    app,
  }) => {
    await app.signInAs('acceptance');
    await app.openTab('Earnings');

    await selectSegment(app, 'Platform');

    await expect(getRows(app)).toHaveText([/^MT5.*\$120\.50$/, /^cTrader.*\$79\.25$/]);
    await expect(getTotal(app)).toHaveText('$199.75');
  });

  test('commissions without a link form their own row', async ({ app }) => {
    await app.signInAs('acceptance');
    await app.openTab('Earnings');

    await selectSegment(app, 'Link');

    await expect(getRows(app)).toHaveText([/^Main link.*\$120\.50$/, /^No link.*\$79\.25$/]);
  });

  test('a long breakdown shows six rows, and the rest on request', async ({ app }) => {
    await openEarnings(
      app,
      Array.from({ length: 10 }, (_, index) =>
        insertCommission({ amount: '1', platform: `P${index}` }),
      ),
    );
    await selectSegment(app, 'Platform');
    await expect(getRows(app)).toHaveCount(6);

    await app.tap('Show 4 more');

    await expect(getRows(app)).toHaveCount(10);
  });

  test('a commission that is loaded twice counts once', async ({ app }) => {
    await openEarnings(app, Array(2).fill(insertCommission({ amount: '25.00', reference: 'C1' })));

    await expect(getTotal(app)).toHaveText('$25.00');
  });

  test('yen and dollars are shown one at a time', async ({ app }) => {
    await openEarnings(app, [
      insertCommission({ amount: '1500', currency: 'JPY' }),
      insertCommission({ amount: '10' }),
    ]);

    await expect(getTotal(app)).toHaveText('¥1,500');
    await selectSegment(app, 'USD');
    await expect(getTotal(app)).toHaveText('$10.00');
  });

  test('crypto amounts keep every decimal', async ({ app }) => {
    await openEarnings(app, [
      insertCommission({ amount: '0.00012345', currency: 'BTC' }),
      insertCommission({ amount: '5.5', currency: 'USDT' }),
      insertCommission({ amount: '1' }),
    ]);

    await expect(getTotal(app)).toHaveText('5.50 USDT');
    await app.tap('Currency: USDT');
    await app.getByRole('radio', 'BTC').click();
    await expect(getTotal(app)).toHaveText('0.00012345 BTC');
  });

  test('a clawback makes the total negative and is drawn below the axis', async ({ app }) => {
    await openEarnings(app, [
      insertCommission({ amount: '100.00' }),
      insertCommission({ amount: '-130.00', type: 'cpa' }),
    ]);

    await expect(getTotal(app)).toHaveText('−$30.00');
    const segments = app.page.getByTestId('chart-bar').locator('rect');
    const baselineY = Number(await app.page.getByTestId('chart-baseline').getAttribute('y1'));
    expect(Number(await segments.first().getAttribute('y'))).toBeLessThan(baselineY);
    expect(Number(await segments.last().getAttribute('y'))).toBeGreaterThan(baselineY);
  });

  test('the Home card returns the tab to this month', async ({ app }) => {
    await openEarnings(app, [insertCommission({ amount: '40' })]);
    await selectPeriod(app, 'Last month');
    await expect(app.getText('No earnings in this period')).toBeVisible();

    await app.openTab('Home');
    await app.tap(/Earned in/);

    await expect(app.getButton('Period: This month')).toBeVisible();
    await expect(getTotal(app)).toHaveText('$40.00');
  });

  test('offline, a grouping that was never loaded leaves a way back', async ({ app }) => {
    await openEarnings(app, [insertCommission({ amount: '40' })]);
    await expect(getTotal(app)).toHaveText('$40.00');
    await app.setOffline(true);

    await selectSegment(app, 'Link');
    await expect(getTotal(app)).toBeHidden();
    await selectSegment(app, 'Type');

    await expect(getTotal(app)).toHaveText('$40.00');
  });
});

test.describe('chart', () => {
  test.beforeEach(async ({ app }) => {
    await openEarnings(app, [
      insertCommission({ amount: '10', date: '2026-03-01' }),
      insertCommission({ amount: '20', date: '2026-03-05' }),
      insertCommission({ amount: '5', date: '2026-03-05', type: 'cpa' }),
    ]);
    await selectDates(app, '2026-03-01', '2026-03-05');
    await expect(getTotal(app)).toHaveText('$35.00');
  });

  test('a tap shows a bar’s date and amounts, and a second tap hides them', async ({ app }) => {
    await tapChart(app, 0.95);
    await expect(getTooltip(app)).toHaveText('Thu 5 Mar 2026$25.00Revenue share$20.00CPA$5.00');

    await tapChart(app, 0.95);
    await expect(getTooltip(app)).toBeHidden();
  });

  test('a sideways drag moves the selection', async ({ app, page }) => {
    const [start, end] = [await getChartPoint(app, 0.95), await getChartPoint(app, 0.15)];

    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: 10 });

    await expect(getTooltip(app)).toContainText('Sun 1 Mar 2026$10.00');
  });

  test.describe('on a touch screen', () => {
    test.use({ hasTouch: true, viewport: { width: 360, height: 600 } });

    test('a vertical swipe scrolls the screen and selects nothing', async ({ app, page }) => {
      const { x, y } = await getChartPoint(app, 0.5);
      const session = await page.context().newCDPSession(page);

      for (const [index, type] of (
        ['touchStart', 'touchMove', 'touchMove', 'touchMove'] as const
      ).entries()) {
        await session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: [{ x, y: y - 40 * index }],
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

      await expect.poll(async () => (await getChartPoint(app, 0.5)).y).toBeLessThan(y);
      await expect(getTooltip(app)).toBeHidden();
    });
  });
});

test.describe('on a phone in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('three days across the end of daylight saving are three bars', async ({ app }) => {
    const dates = ['2026-10-24', '2026-10-25', '2026-10-26'];
    await openEarnings(
      app,
      dates.map(date => insertCommission({ amount: '10', date })),
    );

    await selectDates(app, '2026-10-24', '2026-10-26');

    await expect(getTotal(app)).toHaveText('$30.00');
    await expect(app.page.getByTestId('chart-bar')).toHaveCount(3);
  });
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a commission dated 1 November is labelled 1 Nov', async ({ app }) => {
    await openEarnings(app, [insertCommission({ amount: '10', date: '2026-11-01' })]);

    await selectDates(app, '2026-11-01', '2026-11-03');
    await selectSegment(app, 'Period');

    await expect(getRows(app)).toHaveText([/^Sun 1 Nov 2026/]);
    await expect(getEarningsChart(app).getByText('1 Nov', { exact: true })).toBeVisible();
  });
});

test.describe('statement', () => {
  const exportStatement = async (app: AppDriver): Promise<Buffer> => {
    await app.tap(/Export statement/);
    return app.readFile((await app.waitForDeviceEvent('shareFile')).uri);
  };

  test('each link label is one intact text cell', async ({ app }) => {
    await openEarnings(
      app,
      ['Café, "Q4"', '=1+1'].flatMap(linkLabel => [
        insertLink(linkLabel),
        insertCommission({ amount: '12.5', linkLabel }),
      ]),
    );

    const csv = (await exportStatement(app)).toString('utf8');

    expect(csv).toContain(',MT5,"Café, ""Q4""",,12.50,USD,');
    expect(csv).toContain(",MT5,'=1+1,,12.50,USD,");
  });

  test('the shared file starts with one UTF-8 byte order mark', async ({ app }) => {
    await openEarnings(app, [insertCommission({ amount: '1' })]);

    const file = await exportStatement(app);

    expect(file.subarray(0, 7)).toEqual(Buffer.from('\ufeffDate'));
  });

  test('a failed export says so and can be repeated', async ({ app }) => {
    await openEarnings(app, [insertCommission({ amount: '1' })]);
    await app.injectFault({ kind: '503', path: '/statement', remainingCount: 1 });

    await app.tap(/Export statement/);

    await expect(app.getToast()).toBeVisible();
    expect((await exportStatement(app)).toString('utf8')).toContain('1.00,USD');
  });

  test('exporting is disabled offline', async ({ app }) => {
    await openEarnings(app, [insertCommission({ amount: '1' })]);
    await expect(getTotal(app)).toBeVisible();

    await app.setOffline(true);

    await expect(app.getButton(/Exporting needs a connection/)).toBeDisabled();
  });
});
