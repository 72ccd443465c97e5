import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/server/chromium';
import { LOOPBACK_ONLY_ARGUMENT, VIEWPORT } from './test/e2e/support/harness';

export default defineConfig({
  globalSetup: './test/e2e/support/global-setup.ts',
  // Each test encodes and decodes video in real time, which takes about two cores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  testDir: 'test/e2e',
  use: {
    launchOptions: getLaunchOptions([LOOPBACK_ONLY_ARGUMENT]),
    viewport: VIEWPORT,
    actionTimeout: 20_000,
  },
});
