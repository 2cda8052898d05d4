import { expect, type Locator } from '@playwright/test';
import type { PushMessage, PushPermission } from '../../src/services/push';
import type { AppDriver, TestPartner } from './AppDriver';
import { runSql } from './database';

const DEVICE_STORAGE_KEY = 'preview:pushDevice';

export const getBanner = (app: AppDriver): Locator => app.page.getByTestId('push-banner');

export const countPushTokens = ({ partnerId }: TestPartner): number =>
  Number(
    runSql(
      `SELECT count(*) FROM push_token
       JOIN accounts_authsession AS session ON session.id = session_id
       JOIN partner USING (user_id) WHERE partner.id = :'partnerId'`,
      { partnerId },
    ),
  );

/** Changes the permission as the phone's settings would, and returns to the app. */
export const setPermission = async (app: AppDriver, permission: PushPermission): Promise<void> => {
  await app.page.evaluate(
    ([key, value]) => {
      const device = JSON.parse(localStorage.getItem(key)!);
      localStorage.setItem(key, JSON.stringify({ ...device, permission: value }));
    },
    [DEVICE_STORAGE_KEY, permission] as const,
  );
  await app.returnToForeground();
};

export const listDeliveredTitles = async (app: AppDriver): Promise<string[]> => {
  const device = await app.page.evaluate(key => localStorage.getItem(key)!, DEVICE_STORAGE_KEY);
  const { token } = JSON.parse(device).pushToken;
  const { payloads } = await (await app.page.request.get(`/api/dev/push/devices/${token}`)).json();
  return payloads.map((payload: PushMessage) => payload.title);
};

/** Starts and ends on Home. */
export const enableNotifications = async (app: AppDriver, partner: TestPartner): Promise<void> => {
  await app.tap('Open your profile');
  await app.tap('Turn on');
  await app.tap('Allow');
  await expect.poll(() => countPushTokens(partner)).toBe(1);
  await app.tap('Back');
};

/** Returns the id of a new pending payout. */
export const insertPayout = ({ partnerId }: TestPartner, amount = '1250.50'): string =>
  runSql(
    `INSERT INTO payout (external_id, partner_id, amount, currency, status, account_id_last4)
     VALUES (gen_random_uuid(), :'partnerId', :'amount', 'USD', 'pending', '4821') RETURNING id`,
    { partnerId, amount },
  );

export const creditPayout = (payoutId: string): void => {
  runSql(`UPDATE payout SET status = 'credited', credited_at = now() WHERE id = :'payoutId'`, {
    payoutId,
  });
};
