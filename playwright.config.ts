import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/server/chromium';
import { LOOPBACK_ONLY_ARGUMENT, VIEWPORT } from './test/e2e/support/harness';
import { EVENT_TIMEOUT_MS } from './test/e2e/support/timeouts';

export default defineConfig({
  globalSetup: './test/e2e/support/global-setup.ts',
  // Each test encodes and decodes video in real time, which takes more than a core.
  workers: 1,
  timeout: 5 * EVENT_TIMEOUT_MS,
  expect: { timeout: EVENT_TIMEOUT_MS, toPass: { timeout: EVENT_TIMEOUT_MS } },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  testDir: 'test/e2e',
  use: {
    launchOptions: getLaunchOptions([LOOPBACK_ONLY_ARGUMENT]),
    viewport: VIEWPORT,
    actionTimeout: EVENT_TIMEOUT_MS,
  },
});
