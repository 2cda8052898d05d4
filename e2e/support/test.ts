import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Provides `app`, and fails a test during which the page threw an uncaught error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, provide) => {
    await context.addCookies([{ name: 'faultScope', value: randomUUID(), url: baseURL }]);
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
