import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';

test('zoom is clamped to the main camera’s range', async () => {
  const { runtime, cameras } = await launchTestApp();
  runtime.cameraControls.setZoom(9);
  expect(cameras.setZoom).toHaveBeenLastCalledWith('back', 4);
});

test('zoom and torch are applied again after the cameras reopen', async () => {
  const { runtime, cameras } = await launchTestApp();
  runtime.cameraControls.setZoom(2);
  runtime.cameraControls.setTorch(true);
  vi.clearAllMocks();
  runtime.cameraManager.setPipEnabled(false);
  await vi.advanceTimersByTimeAsync(100);
  expect(cameras.setZoom).toHaveBeenCalledWith('back', 2);
  expect(cameras.setTorch).toHaveBeenCalledWith('back', true);
});

test('with PiP on, only lenses that can run in a pair are offered', async () => {
  const { runtime } = await launchTestApp();
  expect(runtime.cameraControls.getState().lenses).toMatchObject([{ id: 'wide' }]);
});

test('a chosen lens is opened', async () => {
  const { runtime, deviceState } = await launchTestApp();
  runtime.cameraManager.setPipEnabled(false);
  runtime.cameraControls.selectLens({ id: 'ultra', facing: 'back' });
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest.cameras).toMatchObject([{ id: 'ultra' }]);
});
