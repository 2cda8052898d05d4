import type { Locator } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { insertCommission, insertPayout, openTabWithRows } from './support/dashboards';
import { expect, test } from './support/test';
import { buildFeaturesOffSql } from './support/toolkit';

const PENDING_PAYOUT = insertPayout({ reference: 'P1', amount: '70', status: 'pending' });

const openEarnings = (app: AppDriver, statements: string[]) =>
  openTabWithRows(app, 'Earnings', statements);

const openPayout = async (app: AppDriver, statements: string[]) => {
  const partner = await openEarnings(app, statements);
  await app.tap(/••4821/);
  return partner;
};

/** Scrolls the list that holds `row` to the end of its loaded items. */
const scrollToEnd = (row: Locator) =>
  row.evaluate(element => {
    let container = element.parentElement;
    while (container && getComputedStyle(container).overflowY !== 'auto') {
      container = container.parentElement;
    }
    container?.scrollBy(0, container.scrollHeight);
  });

test('a partner without payouts is told that they are automatic', async ({ app }) => {
  await openEarnings(app, []);

  await expect(app.getText('Commissions are credited automatically once earned')).toBeVisible();
});

test('the unpaid balance excludes pending payouts, but not failed ones', async ({ app }) => {
  await openEarnings(app, [
    insertCommission({ amount: '100' }),
    PENDING_PAYOUT,
    insertPayout({ reference: 'P2', amount: '20', status: 'failed' }),
  ]);

  await expect(app.getByTestId('unpaid-balance')).toContainText(
    'Earned, not yet in a payout$30.00Each month’s commissions are credited',
  );
});

test('a credited payout shows its timeline and the commissions that it covers', async ({ app }) => {
  await openPayout(app, [
    insertPayout({ reference: 'P1', amount: '70', status: 'credited' }),
    insertCommission({ amount: '100', payoutReference: 'P1' }),
    insertCommission({ amount: '-30', type: 'cpa', payoutReference: 'P1', note: 'Chargeback' }),
    insertCommission({ amount: '5' }),
  ]);

  await expect(app.getByRole('listitem')).toHaveText([/Created.+UTC$/, /Credited.+UTC$/]);
  await expect(app.getText('Covers 2 commissions')).toBeVisible();
  await expect(app.getText('$100.00')).toBeVisible();
  await expect(app.getText('−$30.00')).toBeVisible();
  await expect(app.getText(/Chargeback$/)).toBeVisible();
});

test('the reference can be copied', async ({ app }) => {
  const { partnerId } = await openPayout(app, [PENDING_PAYOUT]);

  await app.tap('Copy the reference');

  await expect(app.getToast()).toContainText('Reference copied');
  expect(await app.readClipboard()).toBe(`P1-${partnerId.slice(0, 8).toUpperCase()}`);
});

test('a failed payout gives the reason and leads to the trading account', async ({ app }) => {
  const failureReason = 'The account is closed.';
  await openPayout(app, [
    insertPayout({ reference: 'P1', amount: '70', status: 'failed', failureReason }),
  ]);

  await expect(app.getByRole('alert')).toContainText(failureReason);
  await app.tap('Check your trading account');
  await expect(app.getByRole('heading', 'Trading account')).toBeVisible();
});

test('“Ask about this payout” sends the question with the payout’s id', async ({ app, page }) => {
  await openPayout(app, [PENDING_PAYOUT]);
  const request = page.waitForRequest(
    candidate => candidate.method() === 'POST' && candidate.url().endsWith('/assistant/messages'),
  );

  await app.tap('Ask about this payout');

  expect((await request).postData()).toContain('"payoutId"');
  await expect(app.getText('When will this payout be credited?')).toBeVisible();
});

test('“Ask about this payout” is hidden without the assistant', async ({ app }) => {
  await openPayout(app, [PENDING_PAYOUT, buildFeaturesOffSql('NF', ['assistant'])]);

  await expect(app.getText('Waiting to be credited')).toBeVisible();
  await expect(app.getButton('Ask about this payout')).toBeHidden();
});

test('2,000 payouts scroll to the oldest with a bounded number of mounted rows', async ({
  app,
}) => {
  test.slow();
  await openEarnings(app, [
    `INSERT INTO payout (external_id, partner_id, amount, currency, status, account_id_last4, created_at)
     SELECT gen_random_uuid(), :'partnerId', number, 'USD', 'pending', '4821', now() - number * interval '1 hour'
     FROM generate_series(1, 2000) AS number;`,
  ]);
  await app.tap('See all');
  await expect(app.getByRole('heading', 'Payouts')).toBeVisible();
  const rows = app.getButton(/••4821/);
  let maxRowCount = 0;

  await expect(async () => {
    await scrollToEnd(rows.first());
    maxRowCount = Math.max(maxRowCount, await rows.count());
    expect(await app.getText('$2,000.00').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  expect(maxRowCount).toBeLessThan(50);
});
