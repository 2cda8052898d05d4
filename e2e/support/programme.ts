import type { AppDriver } from './AppDriver';

/** SQL fragments that use the `:'partnerId'` variable. */
export const MAKE_MASTER_SQL = `UPDATE partner SET role = 'master' WHERE id = :'partnerId';`;

export const SCHEDULE_TURNOVER_SQL = `
  UPDATE partner
  SET pending_plan_id = 'turnover',
      pending_plan_from = date_trunc('month', now() AT TIME ZONE 'UTC') + interval '1 month'
  WHERE id = :'partnerId';`;

export const buildPointsSql = (points: number): string =>
  `UPDATE partner SET tier_points = ${points} WHERE id = :'partnerId';`;

/** Adds a sub-partner who brought `amounts`, keyed by currency, today. */
export const buildSubPartnerSql = (name: string, amounts: Record<string, string> = {}): string => `
  WITH sub_partner AS (
    INSERT INTO partner (master_id, display_name, country, audience, role, status, tier,
                         tier_points, plan_id, notify_payouts, notify_requests)
    VALUES (:'partnerId', $$${name}$$, 'NG', 'creator', 'partner', 'active', 'bronze',
            0, 'revshare', true, true)
    RETURNING id
  )
  INSERT INTO commission (external_id, partner_id, source_partner_id, type, platform, amount,
                          currency, period_date)
  SELECT gen_random_uuid(), :'partnerId', id, 'network', 'MT5', value::numeric,
         key, now() AT TIME ZONE 'UTC'
  FROM sub_partner, json_each_text('${JSON.stringify(amounts)}');`;

export const openPlans = async (app: AppDriver): Promise<void> => {
  await app.tap('Open your profile');
  await app.tap(/^Commission plan/);
};

export const openTiers = (app: AppDriver): Promise<void> =>
  app.tap(/points? to |points · top tier/);
