import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** No account, telemetry, Bonjour announcement or browser window. */
const UNATTENDED_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode would skip the check for web dependencies, with a warning.
  EXPO_NO_WEB_SETUP: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(
  projectDirectory: string,
  cliArguments: string[],
): ChildProcessByStdio<null, Readable, null> {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...UNATTENDED_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Runs a command to its end. Its output is shown only if it fails. */
export async function runExpo(projectDirectory: string, cliArguments: string[]): Promise<void> {
  const expo = spawnExpo(projectDirectory, cliArguments);
  const [output, [exitCode]] = await Promise.all([text(expo.stdout), once(expo, 'exit')]);
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(' ')} failed:\n${output}`);
}
