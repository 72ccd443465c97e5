import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { launchTestPanel, TEST_PIN } from '../../../test/stand-ins/panel';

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

async function launchWithLockedKeychain() {
  const { storage } = await launchTestPanel();
  storage.secrets.setLocked(true);
  return launchTestApp({ storage });
}

test('a keychain that was locked at launch is read again', async () => {
  const { runtime, storage } = await launchWithLockedKeychain();
  await vi.advanceTimersByTimeAsync(120_000);
  expect(runtime.keychainReads.isFailing.getState()).toBe(true);

  storage.secrets.setLocked(false);
  await vi.advanceTimersByTimeAsync(30_000);
  expect(runtime.remote.pin.getState()).toBe(TEST_PIN);
  expect(runtime.keychainReads.isFailing.getState()).toBe(false);
});

test('the keychain is read at once when the app becomes visible', async () => {
  const { runtime, storage, setVisible } = await launchWithLockedKeychain();
  setVisible(false);
  await vi.advanceTimersByTimeAsync(0);
  storage.secrets.setLocked(false);
  setVisible(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(runtime.remote.pin.getState()).toBe(TEST_PIN);
});

test('toggling the panel just after the keychain unlocks keeps the PIN', async () => {
  const { runtime, storage } = await launchWithLockedKeychain();
  storage.secrets.setLocked(false);
  await runtime.remote.setEnabled(false);
  await runtime.remote.setEnabled(true);
  expect(runtime.remote.pin.getState()).toBe(TEST_PIN);
});

test('toggling the panel keeps the PIN while the keychain accepts writes and refuses reads', async () => {
  const { storage } = await launchTestPanel();
  vi.spyOn(storage.secrets, 'getSecret').mockRejectedValue(new Error('Keystore operation failed'));
  const { runtime } = await launchTestApp({ storage });
  await runtime.remote.setEnabled(false);
  await runtime.remote.setEnabled(true);
  expect([...storage.secrets.entries.values()]).toEqual([TEST_PIN]);
});
