import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from 'playwright-core';
import { buildCore } from '../core/build';
import { runMain } from '../run-main';
import { startBackend } from './backend';
import { getLaunchOptions } from './chromium';
import { ROOT_DIRECTORY } from './expo-cli';
import { startMetro } from './metro';
import { checkPrerequisites } from './prerequisites';

/** Fixed, because the browser keeps the app's database per origin. */
const DEFAULT_PORT = '8400';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function explainListenError(error: NodeJS.ErrnoException): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new Error(`${error.message}\nChoose another port: npm run dev -- --port 8401`);
}

runMain(async () => {
  const { values } = parseArgs({ options: { port: { type: 'string', default: DEFAULT_PORT } } });
  await checkPrerequisites();
  const [metro] = await Promise.all([startMetro(), buildCore()]);

  let browser: Promise<Browser> | undefined;
  const backend = await startBackend({
    port: Number(values.port),
    frontend: metro,
    recordingsDirectory: path.join(ROOT_DIRECTORY, 'build/recordings'),
    allowsInternet: true,
    getBrowser: () => {
      browser ??= chromium.launch({ ...getLaunchOptions(), handleSIGINT: false });
      return browser;
    },
  }).catch(explainListenError);
  console.log(`\nOpen ${backend.url} in Chrome or Chromium. Ctrl-C stops everything.\n`);

  await new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  });
  await Promise.all([backend.close(), metro.close(), (await browser)?.close()]);
  process.exit(0);
});
