import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/stream-engine/cpp');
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

export const TSAN_OPTIONS = `suppressions="${path.join(ROOT_DIRECTORY, 'dev/core/tsan-suppressions.txt')}"`;
export const CORE_EXECUTABLE_PATH = path.join(ROOT_DIRECTORY, 'build/release/stream_core_host');

export interface BuildConfig {
  /** The subdirectory of `build/`. */
  name: string;
  target: string;
  variables: Record<string, string>;
  /** The core's own by default. */
  sourceDirectory?: string;
}

export function isProgramInstalled(program: string): boolean {
  return spawnSync(program, ['--version']).error === undefined;
}

/** `LIBSRT_PREFIX` is the installation prefix of a libsrt to use instead of the system's. */
function getLibsrtArguments(): string[] {
  const prefix = process.env.LIBSRT_PREFIX ? path.resolve(process.env.LIBSRT_PREFIX) : '';
  if (prefix && !existsSync(path.join(prefix, 'include/srt/srt.h')))
    throw new Error(`LIBSRT_PREFIX is ${prefix}, which has no include/srt/srt.h`);
  // CMake would otherwise keep the library that an earlier build found.
  return ['-USRT_*', `-DCMAKE_PREFIX_PATH=${prefix}`];
}

/** Builds what is stale and returns the build directory. Concurrent calls wait for each other. */
export async function buildTarget({
  name,
  target,
  variables,
  sourceDirectory = SOURCE_DIRECTORY,
}: BuildConfig): Promise<string> {
  for (const [program, packageName] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!isProgramInstalled(program)) throw new Error(`Missing system package: ${packageName}`);
  }
  const buildDirectory = path.join(ROOT_DIRECTORY, 'build', name);
  const scriptArguments = toDefinitions({
    SOURCE_DIRECTORY: sourceDirectory,
    BUILD_DIRECTORY: buildDirectory,
    TARGET: target,
    // A compiler process takes up to a gigabyte for Boost.Beast.
    JOB_COUNT: String(Math.max(2, Math.floor(availableParallelism() / 2))),
    CONFIGURE_ARGUMENTS: [
      ...getLibsrtArguments(),
      ...toDefinitions({
        CMAKE_CXX_COMPILER_LAUNCHER: isProgramInstalled('ccache') ? 'ccache' : '',
        ...variables,
      }),
    ].join(';'),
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

/** Builds `target` unoptimized with the Clang, libc++ and Boost of the conda environment at `prefix`. */
export function buildWithClang(target: string, prefix: string): Promise<string> {
  return buildTarget({
    name: 'tests-clang',
    target,
    variables: {
      STREAM_CORE_BUILD_TESTS: 'ON',
      STREAM_CORE_GTEST_SOURCE_DIR: '/usr/src/googletest',
      CMAKE_CXX_COMPILER: path.join(prefix, 'bin/clang++'),
      // libsrt and OpenSSL are the system's, so its C library replaces conda's.
      CMAKE_CXX_FLAGS: '-O0 -stdlib=libc++ --sysroot=/ -D_LIBCPP_HARDENING_MODE=_LIBCPP_HARDENING_MODE_FAST',
      CMAKE_EXE_LINKER_FLAGS: `-L${prefix}/lib -Wl,-rpath,${prefix}/lib`,
      Boost_ROOT: prefix,
    },
  });
}

function toDefinitions(variables: Record<string, string>): string[] {
  return Object.entries(variables).map(([name, value]) => `-D${name}=${value}`);
}
