import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';
import { DEV_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expo-cli';
import type { Frontend } from './routes';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const SOURCE_HASH_PATH = path.join(OUTPUT_DIRECTORY, '.source-hash');
const SOURCE_DIRECTORIES = ['src', 'dev', 'modules/stream-engine/src'];
/** Outlasts a run of the browser tests, which share one cache. */
const CACHE_LIFETIME_S = 3600;
const UNBUNDLED_PATHS = /^dev\/(dist|server|network|send|node_modules|\.expo)\/|\.test\.ts$/;

function hashSources(): string {
  const relativePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map(
      (name) => `${directory}/${name}`,
    ),
  );
  const hash = createHash('sha256');
  for (const relativePath of ['package-lock.json', ...relativePaths.sort()]) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (UNBUNDLED_PATHS.test(relativePath) || !statSync(filePath).isFile()) continue;
    hash.update(relativePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the dev page, unless the last export had the same sources. */
export async function exportDevBuild(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;
  // Unminified, so that a failing test has a readable stack trace.
  await runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

export function serveExportedBuild(): Frontend {
  return { handleRequest: sirv(OUTPUT_DIRECTORY, { single: true, maxAge: CACHE_LIFETIME_S }) };
}
