import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { buildCore, buildForTests, TSAN_OPTIONS } from '../../dev/core/build';
import { writeCertificates } from './support/certificates';

declare module 'vitest' {
  interface ProvidedContext {
    coreExecutablePath: string;
    certificateDirectory: string;
  }
}

/** The tests run a sanitized core, and `npm run send` runs the optimized one. */
export async function setup(project: TestProject) {
  process.env.TSAN_OPTIONS = TSAN_OPTIONS;
  await buildCore();
  const buildDirectory = await buildForTests('stream_core_host', process.env.CORE_SANITIZER);
  project.provide('coreExecutablePath', path.join(buildDirectory, 'stream_core_host'));

  const certificateDirectory = await mkdtemp(path.join(tmpdir(), 'irl-certificates-'));
  writeCertificates(certificateDirectory);
  project.provide('certificateDirectory', certificateDirectory);
  // OpenSSL in the core's process reads its roots from here.
  process.env.SSL_CERT_FILE = path.join(certificateDirectory, 'root.pem');
  return () => rm(certificateDirectory, { recursive: true });
}
