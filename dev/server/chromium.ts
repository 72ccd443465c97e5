import type { LaunchOptions } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Missing system package: chromium (Homebrew: google-chrome)');
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  // Without a GPU, Skia's software path is several times faster than emulating one.
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...extraArguments] };
}
