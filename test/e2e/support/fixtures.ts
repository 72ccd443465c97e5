import { test as base, expect } from '@playwright/test';
import type { Backend } from '../../../dev/server/backend';
import {
  DEFAULT_LAUNCH_OPTIONS,
  type LaunchedApp,
  type LaunchOptions,
  launchApp,
  startTestBackend,
} from './harness';
import { decodeReceivedStream, type ReceivedStream } from './received-stream';

export { expect };

interface Fixtures extends LaunchOptions, LaunchedApp {
  receiverPassphrase: string | undefined;
  backend: Backend;
  received: ReceivedStream;
  launchedApp: LaunchedApp;
}

export const test = base.extend<Fixtures>({
  initialEnvironment: [DEFAULT_LAUNCH_OPTIONS.initialEnvironment, { option: true }],
  initialSettings: [DEFAULT_LAUNCH_OPTIONS.initialSettings, { option: true }],
  showsWholePage: [DEFAULT_LAUNCH_OPTIONS.showsWholePage, { option: true }],
  receiverPassphrase: [undefined, { option: true }],

  backend: async ({ browser, receiverPassphrase }, use) => {
    const backend = await startTestBackend(browser, receiverPassphrase);
    await use(backend);
    await backend.close();
  },
  received: async ({ backend }, use) => {
    const received = decodeReceivedStream(backend.receiver);
    await use(received);
    await received.close();
  },
  launchedApp: async (
    { page, backend, initialEnvironment, initialSettings, showsWholePage },
    use,
    testInfo,
  ) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    try {
      await use(await launchApp(page, backend, { initialEnvironment, initialSettings, showsWholePage }));
    } finally {
      expect
        .soft(
          uncaughtErrors.map((error) => error.stack || error.message),
          'uncaught errors in the page',
        )
        .toEqual([]);
      if (testInfo.errors.length > 0 && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath('failure.png') });
      await page.close();
    }
  },
  app: ({ launchedApp }, use) => use(launchedApp.app),
  phone: ({ launchedApp }, use) => use(launchedApp.phone),
  environment: ({ launchedApp }, use) => use(launchedApp.environment),
});
