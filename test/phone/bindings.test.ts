import { mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  copyProject,
  createTemporaryDirectory,
  findFiles,
  MODULE_DIRECTORY,
  PACKAGES_DIRECTORY,
  runProgram,
} from './support';

describe('the generated bindings', () => {
  const projectDirectory = copyProject(MODULE_DIRECTORY, ['nitro.json', 'package.json', 'src/specs']);

  function readBindings(directory: string) {
    const files = findFiles(path.join(directory, 'nitrogen/generated'), /\.\w+$/);
    return Object.fromEntries(
      files.map((file) => [path.relative(directory, file), readFileSync(file, 'utf8')]),
    );
  }

  test('equal the output of `npm run generate:bindings`', async () => {
    await runProgram('nitrogen', [], { cwd: projectDirectory });
    expect(readBindings(MODULE_DIRECTORY)).toEqual(readBindings(projectDirectory));
  });
});

describe('against the Nitro and React Native headers', () => {
  const nitroIncludeDirectory = createTemporaryDirectory();
  const includeOptions = [
    ...['-isystem', nitroIncludeDirectory],
    ...['-isystem', path.join(PACKAGES_DIRECTORY, 'react-native/ReactCommon/jsi')],
    ...['-isystem', 'nitrogen/generated/shared/c++'],
    ...['-Icpp/include', '-Icpp/binding'],
  ];

  // Both phone builds flatten Nitro's headers into one directory.
  beforeAll(() => {
    const flatDirectory = path.join(nitroIncludeDirectory, 'NitroModules');
    mkdirSync(flatDirectory);
    for (const header of findFiles(
      path.join(PACKAGES_DIRECTORY, 'react-native-nitro-modules/cpp'),
      /\.hpp$/,
    )) {
      symlinkSync(header, path.join(flatDirectory, path.basename(header)));
    }
  });

  test.each(['cpp/binding/HybridCore.cpp', 'ios/platform_options.cpp'])('%s compiles', async (file) => {
    const args = ['-std=c++20', '-fsyntax-only', '-Wall', '-Werror', ...includeOptions, file];
    await expect(runProgram('c++', args, { cwd: MODULE_DIRECTORY })).resolves.toBe('');
  });
});
