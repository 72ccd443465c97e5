import { expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';
import { launchTestPanel } from '../../../test/stand-ins/panel';

const source = { type: 'panel' };

test.each([
  { action: { type: 'setPrivacy', enabled: true }, expected: { isPrivate: true } },
  { action: { type: 'setMute', enabled: true }, expected: { isMuted: true } },
  { action: { type: 'setPip', enabled: false }, expected: { isPipActive: false } },
  { action: { type: 'setMainCamera', facing: 'front' }, expected: { mainCamera: 'front' } },
])('a repeated $action.type does not cancel out', async ({ action, expected }) => {
  const { commands } = (await launchTestApp()).runtime;
  await commands.runCommand({ ...action, source });
  await commands.runCommand({ ...action, source });
  expect(commands.controls.getState()).toMatchObject(expected);
});

test.each([
  { action: { type: 'setPrivacy', enabled: true }, layerId: 'back' },
  { action: { type: 'setPip', enabled: false }, layerId: 'front' },
])('$action.type removes the $layerId camera synchronously', async ({ action, layerId }) => {
  const { runtime, getLayerIds } = await launchTestApp();
  expect(getLayerIds()).toContain(layerId);
  void runtime.commands.runCommand({ ...action, source });
  expect(getLayerIds()).not.toContain(layerId);
});

test('setMute applies synchronously while startStream waits for the keychain', async () => {
  const { runtime, deviceState } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  const readServerConfig = vi
    .spyOn(runtime.destinations, 'readServerConfig')
    .mockReturnValue(new Promise(() => {}));
  void runtime.commands.runCommand({ type: 'startStream', source });
  void runtime.commands.runCommand({ type: 'setMute', enabled: true, source });
  expect(readServerConfig).toHaveBeenCalled();
  expect(deviceState.isMuted).toBe(true);
});

test.each([
  { action: { type: 'startStream' }, code: 'noDestination' },
  { action: { type: 'setPip', enabled: true }, code: 'pipUnsupported' },
  { action: { type: 'setOverlay', idOrName: 'Alerts', enabled: true }, code: 'overlayNotFound' },
])('$action.type is refused with the code $code', async ({ action, code }) => {
  const { runtime } = await launchTestApp({ capabilities: { ...DUAL_CAMERA_PHONE, concurrentPairs: [] } });
  expect(await runtime.commands.runCommand({ ...action, source })).toBe(code);
});

test('a button and the panel send the same command, each with its source', async () => {
  const { runtime, connectClient } = await launchTestPanel();
  const client = await connectClient();
  const finishedCommands = [];
  runtime.commands.events.on('finished', (command) => finishedCommands.push(command));
  await runtime.buttons.swapCameras();
  await client.sendRequest({ cmd: 'swap' });
  expect(finishedCommands).toEqual([
    { type: 'setMainCamera', facing: 'front', source: { type: 'phone' } },
    { type: 'setMainCamera', facing: 'back', source: { type: 'panel' } },
  ]);
});
