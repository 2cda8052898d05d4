import type { Locator } from '@playwright/test';
import type { AppDriver, TestPartner } from './AppDriver';

// The SQL builders return statements that use `:'partnerId'`, for `signInAs` or `runSql`.

const TODAY = "(now() AT TIME ZONE 'UTC')::date";

const quote = (value: string | undefined): string =>
  value === undefined ? 'NULL' : `'${value.replaceAll("'", "''")}'`;

/** Selects the link with `label`, or the default link. */
const selectLinkId = (label: string | undefined): string =>
  `(SELECT id FROM referral_link WHERE partner_id = :'partnerId'
    AND ${label === undefined ? 'is_default' : `label = ${quote(label)}`})`;

export const insertLink = (label: string): string => `
  INSERT INTO referral_link (partner_id, code, label, archived, is_default)
  VALUES (:'partnerId', upper(left(md5(random()::text), 10)), ${quote(label)}, false, false);`;

interface Events {
  stage: 'click' | 'signup' | 'kyc' | 'deposit' | 'first_trade' | 'trade';
  /** One event for each of the clients `client-1` to `client-<clientCount>`. */
  clientCount?: number;
  daysAgo?: number;
  amount?: string;
  currency?: string;
  linkLabel?: string;
}

export const insertEvents = ({ clientCount = 1, daysAgo = 0, ...events }: Events): string => `
  INSERT INTO funnel_event (external_id, partner_id, link_id, client_ref, stage, at, amount, currency)
  SELECT gen_random_uuid(), :'partnerId', ${selectLinkId(events.linkLabel)}, 'client-' || number,
    '${events.stage}', now() - interval '${daysAgo} days', ${events.amount ?? 'NULL'},
    ${quote(events.amount && (events.currency ?? 'USD'))}
  FROM generate_series(1, ${clientCount}) AS number;`;

interface Commission {
  amount: string;
  currency?: string;
  type?: 'revshare' | 'turnover' | 'cpa' | 'network';
  platform?: string;
  /** Today by default. */
  date?: string;
  linkLabel?: string;
  /** Unique within the partner; a repeated one is ignored. */
  reference?: string;
  payoutReference?: string;
  note?: string;
}

/** References are unique across partners, so each gets the start of the partner's id. */
const scopeReference = (reference: string): string =>
  `${quote(reference)} || '-' || upper(left(:'partnerId', 8))`;

export const insertCommission = (commission: Commission): string => {
  const { amount, currency = 'USD', type = 'revshare', platform = 'MT5' } = commission;
  const { date, linkLabel, reference, payoutReference, note } = commission;
  const payoutId =
    payoutReference &&
    `(SELECT id FROM payout WHERE external_id = ${scopeReference(payoutReference)})`;
  return `
    INSERT INTO commission
      (external_id, partner_id, type, platform, amount, currency, period_date, link_id, payout_id, note)
    VALUES (${reference ? scopeReference(reference) : 'gen_random_uuid()'}, :'partnerId', '${type}',
      ${quote(platform)}, ${amount}, '${currency}', ${date ? quote(date) : TODAY},
      ${linkLabel ? selectLinkId(linkLabel) : 'NULL'}, ${payoutId ?? 'NULL'}, ${quote(note)})
    ON CONFLICT (external_id) DO NOTHING;`;
};

interface Payout {
  reference: string;
  amount: string;
  status: 'pending' | 'credited' | 'failed';
  failureReason?: string;
}

export const insertPayout = ({ reference, amount, status, failureReason }: Payout): string => `
  INSERT INTO payout
    (external_id, partner_id, amount, currency, status, account_id_last4, credited_at, failure_reason)
  VALUES (${scopeReference(reference)}, :'partnerId', ${amount}, 'USD', '${status}', '4821',
    ${status === 'credited' ? 'now()' : 'NULL'}, ${quote(failureReason)});`;

/** Signs in as a new partner for whom the operator has run `statements`, and opens `tabName`. */
export const openTabWithRows = async (
  app: AppDriver,
  tabName: string,
  statements: string[],
): Promise<TestPartner> => {
  const partner = await app.signInAs('new', statements.join(''));
  await app.openTab(tabName);
  return partner;
};

export const selectSegment = (app: AppDriver, name: string | RegExp): Promise<void> =>
  app.getByRole('tab', name).click();

export const selectPeriod = async (app: AppDriver, name: string): Promise<void> => {
  await app.tap(/^Period: /);
  await app.getByRole('radio', name).click();
};

/** Fills the open custom period sheet and applies it. */
export const applyCustomPeriod = async (app: AppDriver, from: string, to: string) => {
  for (const [label, date] of Object.entries({ From: from, To: to })) {
    await app.tap(new RegExp(`^${label}\\b`));
    await app.getField(`${label} date picker`).fill(date);
  }
  await app.tap('Show this period');
};

export const openLinkComparison = async (app: AppDriver): Promise<void> => {
  await app.openTab('Performance');
  await app.tap(/^Compare links/);
  await app.getByTestId('link-result').first().waitFor();
};

export const getEarningsChart = (app: AppDriver): Locator => app.getByRole('img', /^Earnings by/);

/** `fraction` is the horizontal position, from 0 at the chart's left edge to 1 at its right. */
export const getChartPoint = async (app: AppDriver, fraction: number) => {
  const box = await getEarningsChart(app).boundingBox();
  if (!box) {
    throw new Error('The earnings chart has no bounding box.');
  }
  return { x: box.x + (box.width - 1) * fraction, y: box.y + box.height / 2 };
};

export const tapChart = async (app: AppDriver, fraction: number): Promise<void> => {
  await app.page.getByTestId('chart-bar').last().waitFor();
  const { x, y } = await getChartPoint(app, fraction);
  await app.page.mouse.click(x, y);
};
