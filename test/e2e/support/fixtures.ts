import { expect } from '@playwright/test';
import type { Backend } from '../../../dev/server/backend';
import {
  DEFAULT_LAUNCH_OPTIONS,
  type LaunchedApp,
  type LaunchOptions,
  launchApp,
  startTestBackend,
  uninstallApp,
} from './harness';
import { decodeReceivedStream, type ReceivedStream } from './received-stream';
import { testWithSharedPage } from './shared-page';

export { expect };

interface Fixtures extends LaunchOptions, LaunchedApp {
  receiverPassphrase: string | undefined;
  backend: Backend;
  received: ReceivedStream;
  launchedApp: LaunchedApp;
}

export const test = testWithSharedPage.extend<Fixtures>({
  initialEnvironment: [DEFAULT_LAUNCH_OPTIONS.initialEnvironment, { option: true }],
  initialSettings: [DEFAULT_LAUNCH_OPTIONS.initialSettings, { option: true }],
  showsWholePage: [DEFAULT_LAUNCH_OPTIONS.showsWholePage, { option: true }],
  receiverPassphrase: [undefined, { option: true }],

  backend: async ({ browser, backendPort, receiverPassphrase }, use) => {
    const backend = await startTestBackend(browser, { port: backendPort, receiverPassphrase });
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
    const recordError = (error: Error) => uncaughtErrors.push(error);
    page.on('pageerror', recordError);
    try {
      await use(await launchApp(page, backend, { initialEnvironment, initialSettings, showsWholePage }));
    } finally {
      page.off('pageerror', recordError);
      expect
        .soft(
          uncaughtErrors.map((error) => error.stack || error.message),
          'uncaught errors in the page',
        )
        .toEqual([]);
      if (testInfo.errors.length > 0 && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath('failure.png') });
      if (!page.isClosed()) await uninstallApp(page, backend);
    }
  },
  app: ({ launchedApp }, use) => use(launchedApp.app),
  phone: ({ launchedApp }, use) => use(launchedApp.phone),
  environment: ({ launchedApp }, use) => use(launchedApp.environment),
});
