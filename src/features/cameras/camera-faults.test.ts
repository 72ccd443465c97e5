import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { createTestDevice, DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';
import { listNoticeCodes, listNoticeTexts, startAudioLevels } from '../../../test/stand-ins/notices';

async function launchWithStalledCameras(stalledFacings, stallDurationMs = 10_000) {
  const app = await launchTestApp();
  await app.goLive();
  startAudioLevels(app.core);
  await vi.advanceTimersByTimeAsync(5000);
  const insetLayer = app.deviceState.scene.layers[1];
  app.deviceState.stalledFacings = stalledFacings;
  await vi.advanceTimersByTimeAsync(stallDurationMs);
  return { ...app, insetLayer };
}

test('the inset keeps its frame when the main camera stops', async () => {
  const { deviceState, insetLayer } = await launchWithStalledCameras(['back']);
  expect(deviceState.scene.layers).toEqual([insetLayer]);
});

test('PiP off does not make the inset replace a stopped main camera', async () => {
  const { runtime, device } = await launchWithStalledCameras(['back']);
  const setScene = vi.spyOn(device, 'setScene');
  runtime.cameraManager.setPipEnabled(false);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(setScene.mock.calls.map(([scene]) => scene.layers)).toEqual([[]]);
});

test('Swap makes the inset replace a stopped main camera', async () => {
  const { runtime } = await launchWithStalledCameras(['back']);
  runtime.buttons.swapCameras();
  expect(runtime.onAir.getState()).toMatchObject({ video: 'camera', inset: 'none' });
  expect(listNoticeCodes(runtime)).toEqual(['insetCameraStopped']);
});

test('a main camera that returns fills the frame again', async () => {
  const { runtime, deviceState } = await launchWithStalledCameras(['back']);
  deviceState.stalledFacings = [];
  await vi.advanceTimersByTimeAsync(10_000);
  expect(runtime.onAir.getState()).toMatchObject({ video: 'camera', inset: 'camera' });
});

test('the notice lasts until a main camera that resumed during the back-off is in the scene', async () => {
  const { runtime, deviceState } = await launchWithStalledCameras(['back'], 60_000);
  const videoStates = [];
  runtime.notices.events.on('ended', () => videoStates.push(runtime.onAir.getState().video));
  deviceState.stalledFacings = [];
  await vi.advanceTimersByTimeAsync(60_000);
  expect(videoStates).toEqual(['camera']);
});

test.each([
  [['back', 'front'], 2000, 'Viewers see a still frame.'],
  [['back'], 2000, 'Viewers see the inset on a still frame.'],
  [['back'], 10_000, 'Viewers see the inset on black.'],
])('%j stalled for %i ms: %s', async (stalledFacings, stallDurationMs, expected) => {
  const { runtime } = await launchWithStalledCameras(stalledFacings, stallDurationMs);
  expect(listNoticeTexts(runtime)).toEqual([`The camera stopped and is restarting. ${expected}`]);
});

test.each([
  ['PiP off', ({ runtime }) => runtime.cameraManager.setPipEnabled(false)],
  ['a call', ({ deviceState }) => deviceState.listener.onMicrophoneAccess({ isInCall: true })],
])('%s does not end the notice of a stopped camera', async (_name, applyChange) => {
  const app = await launchWithStalledCameras(['back']);
  const onEnded = vi.fn();
  app.runtime.notices.events.on('ended', onEnded);
  applyChange(app);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(onEnded).not.toHaveBeenCalled();
});

test('a stopped main camera gets no zoom or focus', async () => {
  const { runtime, cameras } = await launchWithStalledCameras(['back']);
  runtime.cameraControls.setZoom(2);
  runtime.cameraControls.focusAt({ x: 0.5, y: 0.5 });
  expect([...cameras.setZoom.mock.calls, ...cameras.focusAt.mock.calls]).toEqual([]);
});

test('the torch of a stopped camera is not offered', async () => {
  const { runtime } = await launchWithStalledCameras(['back']);
  expect(runtime.cameraControls.getState().hasTorch).toBe(false);
});

test.each([
  ['deliver no frame', ({ deviceState }) => deviceState.stalledFacings.push('back', 'front')],
  [
    'cannot be listed',
    ({ cameras }) => vi.spyOn(cameras, 'getCapabilities').mockRejectedValue(new Error('busy')),
  ],
])('cameras that %s from launch are not reported as a still frame', async (_name, injectFault) => {
  const testDevice = createTestDevice(DUAL_CAMERA_PHONE);
  injectFault(testDevice);
  const { runtime, goLive } = await launchTestApp({ testDevice });
  await goLive();
  await vi.advanceTimersByTimeAsync(4000);
  expect(listNoticeTexts(runtime)).toEqual(['The camera stopped and is restarting. Viewers see no camera.']);
});

test('a main camera that dies while the inset’s camera is reopening is noticed within 4 s', async () => {
  const { runtime, cameras, deviceState, goLive } = await launchTestApp();
  await goLive();
  deviceState.stalledFacings = ['front'];
  cameras.open.mockClear();
  while (cameras.open.mock.calls.length === 0) await vi.advanceTimersToNextTimerAsync();
  await vi.advanceTimersByTimeAsync(100);

  deviceState.stalledFacings = ['front', 'back'];
  await vi.advanceTimersByTimeAsync(4000);

  expect(runtime.onAir.getState().video).toBe('stillFrame');
});
