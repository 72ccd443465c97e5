import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createTestFileSystem } from '../../test/stand-ins/expo-file-system';
import { createBackupFiles } from './backup-files';

function createFixture() {
  const fileSystem = createTestFileSystem();
  const shareAsync = vi.fn(async () => {});
  return { ...fileSystem, shareAsync, files: createBackupFiles({ fileSystem, sharing: { shareAsync } }) };
}

test('the shared file is still readable after the share sheet has closed', async () => {
  const { files, shareAsync } = createFixture();
  await files.shareFile('backup.json', '{}');
  expect(readFileSync(new URL(shareAsync.mock.lastCall[0]), 'utf8')).toBe('{}');
});

test('a second export with the same name replaces the first', async () => {
  const { files, shareAsync } = createFixture();
  await files.shareFile('backup.json', '[1, 2]');
  await files.shareFile('backup.json', '[]');
  expect(readFileSync(new URL(shareAsync.mock.lastCall[0]), 'utf8')).toBe('[]');
});

test('an export on a full disk rejects without opening the share sheet', async () => {
  const { files, shareAsync, state } = createFixture();
  state.isDiskFull = true;
  await expect(files.shareFile('backup.json', '{}')).rejects.toThrow('No space');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a picked file has its size and text', async () => {
  const { files, state, File, Paths } = createFixture();
  state.pickedFile = new File(Paths.cache, 'picked.json');
  state.pickedFile.write('[]');
  const file = await files.pickFile();
  expect([file.sizeBytes, await file.readText()]).toEqual([2, '[]']);
});

test('a cancelled picker yields no file', async () => {
  expect(await createFixture().files.pickFile()).toBeUndefined();
});
