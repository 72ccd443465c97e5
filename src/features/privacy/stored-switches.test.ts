import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp } from '../../../test/stand-ins/app';
import { createTestMarkerFiles } from '../../../test/stand-ins/marker-files';

const OPEN_OUTPUT = { layerIds: ['back', 'front'], isMuted: false };
const MUTED_OUTPUT = { ...OPEN_OUTPUT, isMuted: true };
const PRIVATE_OUTPUT = { layerIds: [], isMuted: true };

const getOutput = ({ getLayerIds, deviceState }) => ({
  layerIds: getLayerIds(),
  isMuted: deviceState.isMuted,
});

/** Copies the files synchronously, so nothing that the killed app does later reaches the new one. */
function restartApp({ storage }) {
  const markerFiles = createTestMarkerFiles(storage.markerFiles.listNames());
  return launchTestApp({ storage: { ...storage, markerFiles } });
}

function failMethod(target, methodName) {
  return vi.spyOn(target, methodName).mockImplementation(() => {
    throw new Error(`${methodName} failed`);
  });
}

test('a fresh install starts with Privacy and Mute off', async () => {
  expect(getOutput(await launchTestApp())).toEqual(OPEN_OUTPUT);
});

test('an upgrade from schema 1 starts with Privacy and Mute off', async () => {
  const storage = await createTestStorage();
  await storage.sql.executeScript(readFileSync('test/fixtures/schema-1.sql', 'utf8'));
  const { privacy } = (await launchTestApp({ storage })).runtime;
  expect(privacy.getState()).toEqual({ isEnabled: false, isCardShown: false, isMuted: false });
});

test.each([
  [{ isEnabled: true, isMuted: true }, PRIVATE_OUTPUT],
  [{ isEnabled: true, isMuted: false }, PRIVATE_OUTPUT],
  [{ isEnabled: false, isMuted: true }, MUTED_OUTPUT],
  [{ isEnabled: false, isMuted: false }, OPEN_OUTPUT],
])('%o survives a kill right after the change', async (switches, expectedOutput) => {
  const app = await launchTestApp();
  app.runtime.privacy.setEnabled(!switches.isEnabled);
  app.runtime.privacy.setMuted(!switches.isMuted);
  app.runtime.privacy.setEnabled(switches.isEnabled);
  app.runtime.privacy.setMuted(switches.isMuted);
  const restartedApp = await restartApp(app);
  await restartedApp.goLive();
  expect(restartedApp.runtime.privacy.getState()).toMatchObject(switches);
  expect(getOutput(restartedApp)).toEqual(expectedOutput);
});

test.each([
  ['setEnabled', PRIVATE_OUTPUT],
  ['setMuted', MUTED_OUTPUT],
])('%s(true) survives a kill with a full disk', async (methodName, expectedOutput) => {
  const app = await launchTestApp();
  const executeQuery = failMethod(app.storage.sql, 'executeQuery');
  failMethod(app.storage.markerFiles, 'createFile');
  app.runtime.privacy[methodName](true);
  await vi.advanceTimersByTimeAsync(1000);
  executeQuery.mockRestore();
  expect(getOutput(await restartApp(app))).toEqual(expectedOutput);
});

test('hiding applies at once when it cannot be stored', async () => {
  const app = await launchTestApp();
  failMethod(app.storage.markerFiles, 'deleteFile');
  app.runtime.privacy.setEnabled(true);
  expect(getOutput(app)).toEqual(PRIVATE_OUTPUT);
});

test('the output is hidden before the file system is called', async () => {
  const app = await launchTestApp();
  const deleteFile = vi.spyOn(app.storage.markerFiles, 'deleteFile').mockImplementation(() => getOutput(app));
  app.runtime.privacy.setEnabled(true);
  expect(deleteFile).toHaveReturnedWith(PRIVATE_OUTPUT);
});

test('a failed write is retried', async () => {
  const app = await launchTestApp();
  const deleteFile = failMethod(app.storage.markerFiles, 'deleteFile');
  app.runtime.privacy.setEnabled(true);
  await vi.advanceTimersByTimeAsync(100);
  deleteFile.mockRestore();
  await vi.advanceTimersByTimeAsync(5000);
  expect(getOutput(await restartApp(app))).toEqual(PRIVATE_OUTPUT);
});

test('an unreadable stored state turns Privacy and Mute on', async () => {
  const storage = await createTestStorage();
  failMethod(storage.markerFiles, 'listNames');
  const app = await launchTestApp({ storage });
  expect(app.runtime.privacy.getState()).toMatchObject({
    isEnabled: true,
    isMuted: true,
    cause: 'unreadable',
  });
  expect(getOutput(app)).toEqual(PRIVATE_OUTPUT);
});

test('hiding is stored while the files cannot be listed', async () => {
  const app = await launchTestApp();
  const listNames = failMethod(app.storage.markerFiles, 'listNames');
  app.runtime.privacy.setEnabled(true);
  listNames.mockRestore();
  expect(getOutput(await restartApp(app))).toEqual(PRIVATE_OUTPUT);
});

test.each([
  [['initialized'], { isEnabled: true, isMuted: true, cause: 'restored' }],
  [['initialized', 'mute-off'], { isEnabled: true, isMuted: false, cause: 'restored' }],
  [['initialized', 'privacy-off'], { isEnabled: false, isMuted: true, cause: undefined }],
])('the stored files %j are read as %o', async (names, expectedState) => {
  const storage = { ...(await createTestStorage()), markerFiles: createTestMarkerFiles(names) };
  expect((await launchTestApp({ storage })).runtime.privacy.getState()).toMatchObject(expectedState);
});
