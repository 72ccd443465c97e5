import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/stream-engine/cpp');
const REQUIRED_PROGRAMS = {
  cmake: 'cmake',
  ninja: 'ninja-build (Homebrew: ninja)',
  'c++': 'g++',
};
const SANITIZER_FLAGS: Record<string, string> = {
  address: '-Og -g1 -fsanitize=address,undefined -fno-sanitize-recover=all -D_GLIBCXX_ASSERTIONS',
  thread: '-O1 -g1 -fsanitize=thread -Wno-tsan',
  none: '-O2',
};

export const CORE_EXECUTABLE_PATH = path.join(ROOT_DIRECTORY, 'build/release/stream_core_host');

export interface BuildConfig {
  /** The subdirectory of `build/`. */
  name: string;
  target: string;
  variables: Record<string, string>;
}

export function isProgramInstalled(program: string): boolean {
  return spawnSync(program, ['--version']).error === undefined;
}

/** Builds what is stale and returns the build directory. Concurrent calls wait for each other. */
export async function buildTarget({ name, target, variables }: BuildConfig): Promise<string> {
  for (const [program, packageName] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!isProgramInstalled(program)) throw new Error(`Missing system package: ${packageName}`);
  }
  const buildDirectory = path.join(ROOT_DIRECTORY, 'build', name);
  const scriptArguments = toDefinitions({
    SOURCE_DIRECTORY,
    BUILD_DIRECTORY: buildDirectory,
    TARGET: target,
    // A compiler process takes up to a gigabyte for Boost.Beast.
    JOB_COUNT: String(Math.max(2, Math.floor(availableParallelism() / 2))),
    CONFIGURE_ARGUMENTS: toDefinitions({
      CMAKE_CXX_COMPILER_LAUNCHER: isProgramInstalled('ccache') ? 'ccache' : '',
      ...variables,
    }).join(';'),
  });
  const cmake = spawn('cmake', [...scriptArguments, '-P', path.join(__dirname, 'locked-build.cmake')], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [exitCode] = await once(cmake, 'exit');
  if (exitCode !== 0) throw new Error(`Building ${target} failed. The cause is printed above.`);
  return buildDirectory;
}

/** Builds the executable at `CORE_EXECUTABLE_PATH`. */
export async function buildCore(): Promise<void> {
  await buildTarget({ name: 'release', target: 'stream_core_host', variables: { CMAKE_CXX_FLAGS: '-O2' } });
}

/** Builds `target` with a sanitizer and returns the build directory. `address` includes undefined behavior. */
export function buildForTests(target: string, sanitizer = 'address'): Promise<string> {
  const compilerFlags = SANITIZER_FLAGS[sanitizer];
  if (!compilerFlags) throw new Error(`sanitizer must be one of ${Object.keys(SANITIZER_FLAGS).join(', ')}`);
  return buildTarget({
    name: `tests-${sanitizer}`,
    target,
    variables: { STREAM_CORE_BUILD_TESTS: 'ON', CMAKE_CXX_FLAGS: compilerFlags },
  });
}

function toDefinitions(variables: Record<string, string>): string[] {
  return Object.entries(variables).map(([name, value]) => `-D${name}=${value}`);
}
