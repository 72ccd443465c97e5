import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Browser, chromium, type Locator, type Page } from '@playwright/test';
import { ENVIRONMENT_STORAGE_KEY, type Environment } from '../../../dev/environment/environment';
import { PHONE_FRAME_NAME } from '../../../dev/phone/phone-handle';
import { type Backend, type BackendOptions, startBackend } from '../../../dev/server/backend';
import { getLaunchOptions } from '../../../dev/server/chromium';
import { serveExportedBuild } from '../../../dev/server/exported-build';
import type { Settings } from '../../../src/stream/settings';
import prepareBuilds from './global-setup';
import { createPhoneDriver, type PhoneDriver } from './phone-driver';
import { decodeReceivedStream, type ReceivedStream } from './received-stream';

export const VIEWPORT = { width: 1440, height: 1040 };
/** Fails every request of the browser, to a name or an address, that would leave loopback. */
export const LOOPBACK_ONLY_ARGUMENT =
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.*, EXCLUDE localhost';

export interface LaunchOptions {
  initialEnvironment: Partial<Environment>;
  /** Saved right after the first launch. */
  initialSettings: Partial<Settings>;
  /** Shows the viewer and the controls too. The viewer decodes the stream a second time. */
  showsWholePage: boolean;
}

export const DEFAULT_LAUNCH_OPTIONS: LaunchOptions = {
  initialEnvironment: {},
  initialSettings: { resolution: '480p' },
  showsWholePage: false,
};

export interface LaunchedApp {
  /** The body of the phone's iframe. */
  app: Locator;
  phone: PhoneDriver;
  /** `update` resolves once the backend and the app have the changes. */
  environment: { update(changes: Partial<Environment>): Promise<void> };
}

/** A backend on free ports that reaches only loopback, and renders web layers in `browser`. */
export async function startTestBackend(
  browser: Browser,
  options?: Pick<BackendOptions, 'port' | 'receiverPassphrase'>,
): Promise<Backend> {
  const recordingsDirectory = await mkdtemp(path.join(tmpdir(), 'irl-recordings-'));
  const backend = await startBackend({
    frontend: serveExportedBuild(),
    getBrowser: async () => browser,
    allowsInternet: false,
    recordingsDirectory,
    ...options,
  });
  return {
    ...backend,
    close: async () => {
      await backend.close();
      await rm(recordingsDirectory, { recursive: true });
    },
  };
}

export async function launchApp(page: Page, backend: Backend, options: LaunchOptions): Promise<LaunchedApp> {
  const storedEnvironment = { cameraSource: 'testScenes', ...options.initialEnvironment };
  const initScript = await page.addInitScript(
    ({ origin, key, json }) => {
      if (location.origin === origin) localStorage[key] ??= json;
    },
    { origin: backend.url, key: ENVIRONMENT_STORAGE_KEY, json: JSON.stringify(storedEnvironment) },
  );
  const phone = createPhoneDriver(page, options.showsWholePage ? backend.url : `${backend.url}/?phone-only`);
  await phone.restart();
  await initScript.dispose();
  await phone.updateSettings(options.initialSettings);
  return {
    app: page.frameLocator(`iframe[name=${PHONE_FRAME_NAME}]`).locator('body'),
    phone,
    environment: {
      update: (changes) =>
        phone.getFrame().evaluate((argument) => window.phone.updateEnvironment(argument), changes),
    },
  };
}

/** Kills the app and deletes all that it has stored. */
export async function uninstallApp(page: Page, backend: Backend): Promise<void> {
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: backend.url, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

export interface Harness extends LaunchedApp {
  browser: Browser;
  page: Page;
  backend: Backend;
  received: ReceivedStream;
  close(): Promise<void>;
}

/** The test fixtures, for a benchmark or a script. Builds what is stale first. The app runs in `page`, if given. */
export async function launchHarness(
  options: Partial<LaunchOptions & { page: Page }> = {},
  browserArguments: string[] = [],
): Promise<Harness> {
  await prepareBuilds();
  const browser = await chromium.launch(getLaunchOptions([LOOPBACK_ONLY_ARGUMENT, ...browserArguments]));
  const backend = await startTestBackend(browser);
  const received = decodeReceivedStream(backend.receiver);
  const page = options.page ?? (await (await browser.newContext({ viewport: VIEWPORT })).newPage());
  return {
    ...(await launchApp(page, backend, { ...DEFAULT_LAUNCH_OPTIONS, ...options })),
    browser,
    page,
    backend,
    received,
    close: async () => {
      await browser.close();
      await Promise.all([received.close(), backend.close()]);
    },
  };
}
