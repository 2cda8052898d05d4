import type { PushPermission } from '../../src/services/push';
import type { AppDriver } from '../support/AppDriver';
import {
  creditPayout,
  enableNotifications,
  getBanner,
  insertPayout,
  setPermission,
} from '../support/push';
import type { Scenario } from './scenario';

const PERMISSIONS: PushPermission[] = ['undetermined', 'granted', 'denied', 'unavailable'];

const openSettings = async (app: AppDriver) => {
  await app.tap('Open your profile');
  await app.getByRole('heading', 'Notifications').evaluate(heading => heading.scrollIntoView());
};

export const notificationScenarios: Scenario[] = [
  ...PERMISSIONS.map<Scenario>(permission => ({
    name: `notifications-${permission}`,
    persona: 'new',
    setupSql: `UPDATE partner SET notify_requests = false WHERE id = :'partnerId'`,
    open: async app => {
      await setPermission(app, permission);
      await openSettings(app);
    },
  })),
  {
    name: 'notifications-offline',
    persona: 'new',
    open: async app => {
      await app.setOffline(true);
      await openSettings(app);
    },
  },
  {
    name: 'notifications-banner',
    persona: 'new',
    open: async (app, partner) => {
      await enableNotifications(app, partner);
      creditPayout(insertPayout(partner));
      await getBanner(app).waitFor();
    },
  },
];
