import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import manifest from '../../modules/stream-engine/vcpkg.json';
import { createTemporaryDirectory, findFiles, MODULE_DIRECTORY, runProgram } from './support';

const temporaryDirectory = createTemporaryDirectory();

function configureWithLibsrt(version: string) {
  const prefix = path.join(temporaryDirectory, `libsrt-${version}`);
  mkdirSync(path.join(prefix, 'include/srt'), { recursive: true });
  writeFileSync(path.join(prefix, 'include/srt/version.h'), `#define SRT_VERSION_STRING "${version}"\n`);
  writeFileSync(
    path.join(prefix, 'CMakeLists.txt'),
    'cmake_minimum_required(VERSION 3.22)\nproject(app NONE)\n',
  );
  return runProgram('cmake', [
    ...['-G', 'Ninja', '-S', prefix, '-B', path.join(prefix, 'build')],
    `-DCMAKE_PREFIX_PATH=${prefix}`,
    `-DCMAKE_PROJECT_INCLUDE=${MODULE_DIRECTORY}/vcpkg/require-libsrt.cmake`,
  ]);
}

// A computer's Boost package holds every library, whereas vcpkg installs only the listed ones.
test('the manifest lists the Boost libraries that the core includes', () => {
  const includedPorts = findFiles(path.join(MODULE_DIRECTORY, 'cpp/src'), /\.(cpp|h)$/)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/#include <boost\/(\w+)/g)])
    .map(([, library]) => `boost-${library.replaceAll('_', '-')}`);
  expect(includedPorts).not.toEqual([]);
  expect(manifest.dependencies).toEqual(expect.arrayContaining(includedPorts));
});

test.each(['1.4.9', '1.5.6', 'unknown'])('a phone build refuses libsrt %s', async (version) => {
  await expect(configureWithLibsrt(version)).rejects.toThrow('Phone builds need libsrt 1.5.7 or later');
});

test.each(['1.5.7', '1.5.10', '1.6.0'])('a phone build accepts libsrt %s', async (version) => {
  await expect(configureWithLibsrt(version)).resolves.toContain('Configuring done');
});

test.each([
  ['Android', ['-S', 'android', '-DANDROID_ABI=arm64-v8a']],
  ['iOS', ['-S', 'cpp', `-DCMAKE_TOOLCHAIN_FILE=${MODULE_DIRECTORY}/vcpkg/toolchain.cmake`]],
])('without vcpkg, the %s build says how to get it', async (platform, args) => {
  const configuration = runProgram('cmake', [...args, '-B', path.join(temporaryDirectory, platform)], {
    cwd: MODULE_DIRECTORY,
    env: { VCPKG_ROOT: '' },
  });
  await expect(configuration).rejects.toThrow(/vcpkg was not found.*docs\/phone-builds\.md/s);
});
