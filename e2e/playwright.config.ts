import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { testEnvironment } from '../dev/scripts/environment';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';
const previewUrl = `http://localhost:${testEnvironment.PREVIEW_PORT}`;

const PATH_DIRECTORIES = (process.env.PATH ?? '').split(delimiter);
/** The headless shell opens a page in half the time of the full browser. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** Without a match, Playwright falls back to the browser that it installs itself. */
const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ??
  CHROMIUM_NAMES.flatMap(name => PATH_DIRECTORIES.map(directory => join(directory, name))).find(
    existsSync,
  );

const serverOptions = {
  cwd: '..',
  env: testEnvironment,
  timeout: 240_000,
  reuseExistingServer: process.env.REUSE_SERVERS === 'true',
};

export default defineConfig({
  outputDir: '../.tmp/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', grepInvert: /@exclusive/, teardown: 'exclusive' },
    // These change programme-wide rows, so they run after the others have finished.
    { name: 'exclusive', testMatch: '*.spec.ts', grep: /@exclusive/, workers: 1 },
    { name: 'screens', testMatch: 'screens/capture.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'node dev/scripts/startTestServer.mjs',
      url: `http://127.0.0.1:${testEnvironment.API_PORT}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    },
    {
      ...serverOptions,
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      url: previewUrl,
    },
  ],
});
