import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/stream-engine');
export const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

/** Resolves to the standard output. A failure's message includes the standard error. */
export async function runProgram(program: string, args: string[], { cwd = ROOT_DIRECTORY, env = {} } = {}) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd,
    env: {
      ...process.env,
      PATH: [path.join(PACKAGES_DIRECTORY, '.bin'), process.env.PATH].join(path.delimiter),
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    maxBuffer: Number.POSITIVE_INFINITY,
  });
  return stdout;
}

/** Call outside a test. The directory is removed after the enclosing suite. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'irl-phone-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Copies `entries` to a temporary project, for tools that write beside their input. */
export function copyProject(sourceDirectory: string, entries: string[]) {
  const directory = createTemporaryDirectory();
  for (const entry of entries) {
    cpSync(path.join(sourceDirectory, entry), path.join(directory, entry), { recursive: true });
  }
  symlinkSync(PACKAGES_DIRECTORY, path.join(directory, 'node_modules'));
  return directory;
}

/** Returns absolute paths. Throws if nothing matches, so that a moved directory cannot empty a test. */
export function findFiles(directory: string, pattern: RegExp) {
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((file) =>
    pattern.test(file),
  );
  if (files.length === 0) throw new Error(`No file in ${directory} matches ${pattern}`);
  return files.sort().map((file) => path.join(directory, file));
}
