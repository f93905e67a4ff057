import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

// All workers share one server process.
const MAX_WORKER_COUNT = 4;

const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
// A page lives for seconds, so V8's optimizing compilers cost more CPU time than they save.
const flowLaunchOptions = { ...launchOptions, args: ['--js-flags=--no-turbofan --no-maglev'] };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: Number(process.env.VIEWPORT_WIDTH ?? 390), height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Ljubljana',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions,
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'dev.apiUrl', value: API_URL }] }],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { launchOptions: flowLaunchOptions } },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1 },
  ],
  webServer: [
    {
      command: 'npm run --silent dev:server -- --reset',
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT), DATABASE_URL },
      reuseExistingServer: Boolean(process.env.TEST_API_URL),
      timeout: 180_000,
    },
    { command: `npx sirv dev/build --single --quiet --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
});
