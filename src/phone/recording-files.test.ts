import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createTestLibraries } from '../../test/stand-ins/phone-libraries';
import { createRecordingFiles } from './recording-files';

/** Writes to the resolved path with POSIX calls, as the core does. */
async function createRecording(fileName = 'first.mp4') {
  const libraries = createTestLibraries('ios');
  const files = createRecordingFiles(libraries);
  const path = await files.resolvePath(fileName);
  writeFileSync(path, Uint8Array.of(1, 2, 3));
  utimesSync(path, 60, 60);
  return { ...libraries, files };
}

test('the first launch has no recordings', async () => {
  expect(await createRecordingFiles(createTestLibraries('ios')).listFiles()).toEqual([]);
});

test('a file at the resolved path is listed', async () => {
  const { files } = await createRecording();
  expect(await files.listFiles()).toEqual([{ fileName: 'first.mp4', sizeBytes: 3, modifiedAtMs: 60_000 }]);
});

test('a subdirectory is not listed', async () => {
  const { files } = await createRecording();
  mkdirSync(await files.resolvePath('clips'));
  expect(await files.listFiles()).toMatchObject([{ fileName: 'first.mp4' }]);
});

test('a deleted recording is not listed', async () => {
  const { files } = await createRecording();
  await files.deleteFile('first.mp4');
  expect(await files.listFiles()).toEqual([]);
});

test('a read stops at byteCount', async () => {
  const { files } = await createRecording();
  expect(await files.readFirstBytes('first.mp4', 2)).toEqual(Uint8Array.of(1, 2));
});

test.each([
  ['first.mp4', 'video/mp4'],
  ['first.ts', 'video/mp2t'],
])('%s is shared as a file URI of type %s', async (fileName, mimeType) => {
  const { files, sharing } = await createRecording(fileName);
  await files.shareFile(fileName);
  expect(sharing.shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(`^file:///.*/${fileName}$`),
    { mimeType },
  ]);
});
