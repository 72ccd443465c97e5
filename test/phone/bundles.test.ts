import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDirectory, findFiles, runProgram } from './support';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const MAX_BYTECODE_BYTES = 6_200_000;
/** What one careless import brings in. */
const UNNEEDED_SOURCES = {
  'every icon': /lucide-react-native\/dist\/\w+\/(lucide-react-native|icons\/index)\./,
  'the panel’s icons': /node_modules\/lucide\//,
  'Material Symbols': /expo-symbols|material-symbols/,
  'a second react-hook-form': /react-hook-form\/dist\/index\.cjs/,
  'OBS’s MessagePack codec': /@msgpack\//,
  'the web renderer': /node_modules\/(react-dom|react-native-web)\//,
};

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

  test('is within its size limit', () => {
    expect(readOutput('hbc').length).toBeLessThan(MAX_BYTECODE_BYTES);
  });

  test.each(Object.entries(UNNEEDED_SOURCES))('leaves out %s', (_name, pattern) => {
    expect(readSourcePaths().filter((file) => pattern.test(file))).toEqual([]);
  });

  test('has only the two weights of the app’s font', () => {
    const { fileMetadata } = JSON.parse(readFileSync(`${outputDirectory}/metadata.json`, 'utf8'));
    expect(fileMetadata[platform].assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(2);
  });

  test('holds no stand-in and no test', () => {
    expect(readSourcePaths().filter((file) => /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(file))).toEqual([]);
  });
});
