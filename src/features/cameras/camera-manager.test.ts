import { expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp } from '../../../test/stand-ins/app';
import { DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';

const SINGLE_CAMERA_PHONE = { ...DUAL_CAMERA_PHONE, concurrentPairs: [] };

test('swap changes the scene synchronously and reopens no camera', async () => {
  const { runtime, cameras, getLayerIds } = await launchTestApp();
  expect(getLayerIds()).toEqual(['back', 'front']);
  runtime.buttons.swapCameras();
  expect(getLayerIds()).toEqual(['front', 'back']);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(cameras.open).toHaveBeenCalledTimes(1);
});

test('PiP off closes the inset camera', async () => {
  const { runtime, deviceState, getLayerIds } = await launchTestApp();
  runtime.cameraManager.setPipEnabled(false);
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest.cameras).toMatchObject([{ id: 'wide' }]);
  expect(getLayerIds()).toEqual(['back']);
});

test('PiP off removes the inset before the cameras reopen', async () => {
  const { runtime, getLayerIds } = await launchTestApp();
  runtime.cameraManager.setPipEnabled(false);
  expect(getLayerIds()).toEqual(['back']);
});

test('a single-camera phone refuses PiP with a reason', async () => {
  const { runtime } = await launchTestApp({ capabilities: SINGLE_CAMERA_PHONE });
  expect(REFUSAL_MESSAGES[runtime.cameraManager.setPipEnabled(true)]).toMatch(/one camera at a time/);
});

test('swap flips the camera of a single-camera phone', async () => {
  const { runtime, getLayerIds } = await launchTestApp({ capabilities: SINGLE_CAMERA_PHONE });
  runtime.buttons.swapCameras();
  expect(getLayerIds()).toEqual(['back']);
  await vi.advanceTimersByTimeAsync(100);
  expect(getLayerIds()).toEqual(['front']);
});

test('no camera opens and the scene is empty until the microphone is granted too', async () => {
  const { cameras, getLayerIds } = await launchTestApp({ permissions: { microphone: 'denied' } });
  expect(cameras.open).not.toHaveBeenCalled();
  expect(getLayerIds()).toEqual([]);
});

test('a stored stabilization mode that the camera lacks is not requested', async () => {
  const { runtime, deviceState } = await launchTestApp();
  await runtime.cameraManager.config.update({ stabilizationModes: { wide: 'ois', selfie: 'eis' } });
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest.cameras.map((camera) => camera.stabilization)).toEqual(['ois', 'off']);
});

test('the camera frame rate does not rise above the running encoder’s', async () => {
  const { runtime, deviceState, goLive } = await launchTestApp();
  await runtime.settings.update({ fps: 60 });
  await goLive();
  runtime.cameraManager.setPipEnabled(false);
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest.fps).toBe(30);
});

test('the cameras close in the background when not streaming', async () => {
  const { deviceState, setVisible } = await launchTestApp();
  setVisible(false);
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest).toBeUndefined();
});

test('the cameras stay open in the background while streaming', async () => {
  const { deviceState, goLive, setVisible } = await launchTestApp();
  await goLive();
  setVisible(false);
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest).toBeDefined();
});

test('a call closes the cameras behind an unchanged scene, and they reopen after it', async () => {
  const { deviceState, getLayerIds } = await launchTestApp();
  deviceState.listener.onAudioInterruption(true);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(deviceState.cameraRequest).toBeUndefined();
  expect(getLayerIds()).toEqual(['back', 'front']);
  deviceState.listener.onAudioInterruption(false);
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest).toBeDefined();
});

// Reported against another product: https://github.com/eerimoq/moblin/pull/422
test('a camera that stops without an error is restarted until it delivers', async () => {
  const { runtime, cameras, deviceState } = await launchTestApp();
  deviceState.stalledFacings = ['back', 'front'];
  await vi.advanceTimersByTimeAsync(4000);
  expect(cameras.open).toHaveBeenCalledTimes(2);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(runtime.cameraManager.delivery.getState().stalledFacings).toEqual(['back', 'front']);
  deviceState.stalledFacings = [];
  await vi.advanceTimersByTimeAsync(5000);
  expect(runtime.cameraManager.delivery.getState().stalledFacings).toEqual([]);
});

test('when one of two cameras is lost, the other stays in the scene and restarts become rare', async () => {
  const { cameras, deviceState, getLayerIds } = await launchTestApp();
  deviceState.stalledFacings = ['back'];
  await vi.advanceTimersByTimeAsync(300_000);
  expect(getLayerIds()).toEqual(['front']);
  expect(cameras.open.mock.calls.length).toBeLessThan(16);
});

test('the first frame’s format is not missed while storage is slow', async () => {
  const storage = await createTestStorage();
  const { executeQuery } = storage.sql;
  storage.sql.executeQuery = (...parameters) =>
    vi.advanceTimersByTimeAsync(100).then(() => executeQuery(...parameters));
  const { getLayerIds } = await launchTestApp({ storage });
  expect(getLayerIds()).toEqual(['back', 'front']);
});

test.each([
  [false, 'eis'],
  [true, 'ois'],
])('with isEisUnreliable %s, the default stabilization is %s', async (isEisUnreliable, expectedMode) => {
  const cameras = DUAL_CAMERA_PHONE.cameras.map((camera) => ({ ...camera, isEisUnreliable }));
  const { deviceState } = await launchTestApp({ capabilities: { ...DUAL_CAMERA_PHONE, cameras } });
  expect(deviceState.cameraRequest.cameras[0].stabilization).toBe(expectedMode);
});
