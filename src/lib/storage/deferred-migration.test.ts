import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { MIGRATIONS, readSchemaVersion } from './migrations';

/** SQLite fails with SQLITE_FULL when the file would have to grow. */
async function launchUpdateOnFullDisk() {
  const storage = await createTestStorage();
  await storage.sql.executeScript(readFileSync('test/fixtures/schema-1.sql', 'utf8'));
  const secrets = JSON.parse(readFileSync('test/fixtures/schema-1.secrets.json', 'utf8'));
  for (const [key, value] of Object.entries(secrets)) storage.secrets.entries.set(key, value);
  await storage.sql.executeScript('PRAGMA max_page_count = 1');
  return launchTestApp({ storage });
}

test('the first launch succeeds although nothing can be written', async () => {
  const storage = await createTestStorage();
  storage.sql.setReadOnly(true);
  const { runtime } = await launchTestApp({ storage });
  expect(runtime.destinations.getState()).toEqual([]);
});

test('an updated app goes live on a full disk', async () => {
  const { core, runtime, storage } = await launchUpdateOnFullDisk();
  expect(await runtime.broadcast.startStream()).toBeUndefined();
  expect(core.getStartedOutputs('srt')).toHaveLength(1);
  expect(await readSchemaVersion(storage.sql)).toBe(1);
});

test('a save is refused while the file cannot be migrated', async () => {
  const { runtime } = await launchUpdateOnFullDisk();
  await expect(runtime.destinations.saveDestination({ ...TEST_DESTINATION, name: 'New' })).rejects.toThrow(
    'disk is full',
  );
});

test('the file is migrated and gets the pending changes once storage is freed', async () => {
  const { runtime, storage } = await launchUpdateOnFullDisk();
  await runtime.settings.update({ fps: 25 });
  await storage.sql.executeScript('PRAGMA max_page_count = 1000');
  await vi.advanceTimersByTimeAsync(5000);

  expect(await readSchemaVersion(storage.sql)).toBe(MIGRATIONS.length);
  expect((await launchTestApp({ storage })).runtime.settings.getState().fps).toBe(25);
});
