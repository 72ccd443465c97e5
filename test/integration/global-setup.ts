import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { buildCore, buildForTests } from '../../dev/core/build';

declare module 'vitest' {
  interface ProvidedContext {
    coreExecutablePath: string;
  }
}

/** The tests run a sanitized core, and `npm run send` runs the optimized one. */
export async function setup(project: TestProject) {
  process.env.TSAN_OPTIONS = `suppressions="${path.join(__dirname, 'support/tsan-suppressions.txt')}"`;
  await buildCore();
  const buildDirectory = await buildForTests('stream_core_host', process.env.CORE_SANITIZER);
  project.provide('coreExecutablePath', path.join(buildDirectory, 'stream_core_host'));
}
