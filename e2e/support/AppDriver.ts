import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceEvent } from '../../dev/preview/controls';
import { runSql } from './database';

/** The personas are described in dev/testLogins.json. */
export type Persona =
  | 'new'
  | 'acceptance'
  | 'busy'
  | 'master'
  | 'advertiser'
  | 'restricted'
  | 'under_review'
  | 'suspended';

export interface TestPartner {
  email: string;
  password: string;
  partnerId: string;
}

/** The fields of `Fault` in dev/server/faults.py. */
export interface Fault {
  kind: 'delay' | '401' | '422' | '503' | 'lose_response' | 'cut_stream' | 'slow_stream';
  path?: string;
  method?: string;
  remainingCount?: number;
  delayMs?: number;
  deltaCount?: number;
  field?: string;
}

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview as a partner would. Its locators match only what is on screen. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Loads the page; a second call is a cold start that keeps the device's storage. */
  async launch(query = ''): Promise<void> {
    await this.page.goto(`/?framed&${query}`);
    await this.page.waitForFunction(() => 'preview' in window);
  }

  /** Creates a fresh copy of `persona`, which the test may change freely. */
  async createPartner(persona: Persona): Promise<TestPartner> {
    const response = await this.page.request.post(`/api/dev/personas/${persona}`, {
      timeout: 60_000,
    });
    await expect(response).toBeOK();
    return response.json();
  }

  async signIn({ email, password }: TestPartner): Promise<void> {
    await this.launch();
    await this.page.evaluate(credentials => window.preview.signIn(credentials), {
      email,
      password,
    });
    await expect(this.getTab('Home')).toBeVisible();
  }

  /** `setupSql` runs before sign-in and can use `:'partnerId'`. */
  async signInAs(persona: Persona, setupSql?: string): Promise<TestPartner> {
    const partner = await this.createPartner(persona);
    if (setupSql) {
      runSql(setupSql, { partnerId: partner.partnerId });
    }
    await this.signIn(partner);
    return partner;
  }

  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getByRole('button', name);
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true });
  }

  getByTestId(testId: string): Locator {
    return this.page
      .getByTestId(testId)
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true });
  }

  getTab(name: string): Locator {
    return this.getByRole('tablist', 'Main sections').getByRole('tab', { name });
  }

  getToast(): Locator {
    return this.page.getByTestId('toast');
  }

  async tap(buttonName: string | RegExp): Promise<void> {
    await this.getButton(buttonName).first().click();
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.evaluate(value => window.preview.setOffline(value), isOffline);
  }

  /** Waits for `/me` first, because the app does not repeat a request that is still in flight. */
  async returnToForeground(): Promise<void> {
    await this.page.waitForFunction(() => !window.preview.isAccountLoading());
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** The fault applies to this test's requests only. */
  async injectFault(fault: Fault): Promise<void> {
    await expect(await this.page.request.post('/api/dev/faults', { data: fault })).toBeOK();
  }

  async clearFaults(): Promise<void> {
    await this.page.request.delete('/api/dev/faults');
  }

  readClipboard(): Promise<string | undefined> {
    // The system clipboard is shared between parallel tests, so this reads the page's last write.
    return this.page.evaluate(
      () => window.preview.deviceEvents.findLast(event => event.kind === 'clipboard')?.text,
    );
  }

  /** Returns the latest event of `kind`, waiting for the first one. */
  async waitForDeviceEvent<Kind extends DeviceEvent['kind']>(
    kind: Kind,
  ): Promise<DeviceEvent & { kind: Kind }> {
    const handle = await this.page.waitForFunction(
      expectedKind => window.preview.deviceEvents.findLast(event => event.kind === expectedKind),
      kind,
    );
    return handle.jsonValue() as Promise<DeviceEvent & { kind: Kind }>;
  }

  /** Reads a file that the app shared or saved. */
  async readFile(uri: string): Promise<Buffer> {
    const bytes = await this.page.evaluate(
      async url => [...new Uint8Array(await (await fetch(url)).arrayBuffer())],
      uri,
    );
    return Buffer.from(bytes);
  }
}
