import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDirectory, findFiles, runProgram } from './support';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const outputDirectory = createTemporaryDirectory();

beforeAll(async () => {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  await runProgram('expo', [
    'export',
    ...platforms,
    '--source-maps',
    '--max-workers',
    '2',
    '--output-dir',
    outputDirectory,
  ]);
});

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const readOutput = (extension: string) =>
    readFileSync(findFiles(outputDirectory, new RegExp(`/${platform}/.*\\.${extension}$`))[0]);
  const readSourcePaths = (): string[] => JSON.parse(readOutput('map').toString()).sources;

  test('is Hermes bytecode', () => {
    expect(readOutput('hbc').readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  test('uses the real libraries', () => {
    expect(readSourcePaths()).toContain('/src/phone/libraries/phone-libraries.ts');
  });

  test('holds no stand-in and no test', () => {
    expect(readSourcePaths().filter((file) => /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(file))).toEqual([]);
  });
});
