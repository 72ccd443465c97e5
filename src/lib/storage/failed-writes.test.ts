import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';

test('a write that fails with SQLITE_FULL is retried until it succeeds', async () => {
  const { runtime, storage } = await launchTestApp();
  const microphone = { id: 'usb', name: 'Longer than one page'.repeat(500) };
  await storage.sql.executeScript('PRAGMA max_page_count = 1');
  expect(await runtime.settings.update({ microphone })).toBe(false);
  await vi.advanceTimersByTimeAsync(600_000);

  await storage.sql.executeScript('PRAGMA max_page_count = 1000');
  await vi.advanceTimersByTimeAsync(30_000);
  expect((await launchTestApp({ storage })).runtime.settings.getState().microphone).toEqual(microphone);
});

test('repeated failures show one toast', async () => {
  const { runtime, storage, showToast } = await launchTestApp();
  storage.sql.setReadOnly(true);
  for (const fps of [24, 25, 60]) {
    await runtime.settings.update({ fps });
    await runtime.pipLayout.update({ border: fps === 25 });
    await vi.advanceTimersByTimeAsync(10_000);
  }
  expect(showToast).toHaveBeenCalledExactlyOnceWith('Could not save yet. Free some storage.');
});

test('isFailing stays true until every failed write has succeeded', async () => {
  const { runtime, storage } = await launchTestApp();
  storage.sql.setReadOnly(true);
  await runtime.settings.update({ fps: 24 });
  storage.sql.setReadOnly(false);
  await runtime.pipLayout.update({ border: false });
  expect(runtime.databaseWrites.isFailing.getState()).toBe(true);

  await vi.advanceTimersByTimeAsync(1000);
  expect(runtime.databaseWrites.isFailing.getState()).toBe(false);
});

test('a failed task is not retried after a later one with the same key', async () => {
  const { databaseWrites } = (await launchTestApp()).runtime;
  const earlierTask = vi.fn().mockRejectedValueOnce(new Error('database or disk is full'));
  await databaseWrites.runTask('row', earlierTask);
  await databaseWrites.runTask('row', async () => {});
  await vi.advanceTimersByTimeAsync(60_000);
  expect(earlierTask).toHaveBeenCalledOnce();
});
