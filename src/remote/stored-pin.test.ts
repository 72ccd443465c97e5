import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { launchTestPanel, TEST_PIN } from '../../test/stand-ins/panel';

test('enabling the panel for the first time saves six random digits in the keychain', async () => {
  const { runtime, storage } = await launchTestApp();
  await runtime.remote.setEnabled(true);
  expect(runtime.remote.pin.getState()).toMatch(/^\d{6}$/);
  expect([...storage.secrets.entries.values()]).toEqual([runtime.remote.pin.getState()]);
});

test('the PIN survives a restart without being in the database', async () => {
  const { storage } = await launchTestPanel();
  const { runtime } = await launchTestApp({ storage });
  expect(runtime.remote.pin.getState()).toBe(TEST_PIN);
  expect(Buffer.from(storage.sql.exportBytes()).includes(TEST_PIN)).toBe(false);
});

test('a failed save keeps the previous PIN, also after a later save of the settings', async () => {
  const { runtime, storage } = await launchTestPanel();
  const executeQuery = vi.spyOn(storage.sql, 'executeQuery').mockRejectedValue(new Error('disk full'));
  await expect(runtime.remote.pin.savePin('1111')).rejects.toThrow();
  executeQuery.mockRestore();
  await runtime.settings.update({ stereo: true });

  expect(runtime.remote.pin.getState()).toBe(TEST_PIN);
  expect((await launchTestApp({ storage })).runtime.remote.pin.getState()).toBe(TEST_PIN);
});
