import { pick } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { listNoticeCodes } from '../../../test/stand-ins/notices';
import { INSET_COVER_ID } from '../../stream/scene';
import { ESCALATION_DELAY_MS, HEAT_STEPS, RESTORE_DELAY_MS } from './heat-steps';

async function launchLiveApp(settings = {}) {
  const app = await launchTestApp();
  const { runtime, deviceState } = app;
  await runtime.settings.update(settings);
  await app.goLive();
  const steps = [];
  runtime.heatStep.subscribe((step) => steps.push(step));

  async function holdReading(reading, durationMs = 0) {
    deviceState.listener.onHeat(reading);
    await vi.advanceTimersByTimeAsync(durationMs);
  }
  return {
    ...app,
    steps,
    holdReading,
    holdTemperature: (batteryTemperatureC, durationMs) => holdReading({ batteryTemperatureC }, durationMs),
    listOpenCameraIds: () => deviceState.cameraRequest.cameras.map(({ id }) => id),
  };
}

async function pauseInset(app) {
  await app.holdTemperature(46, ESCALATION_DELAY_MS);
  app.deviceState.listener.onWebLayerStatus(INSET_COVER_ID, 'loaded', 0);
  await vi.advanceTimersByTimeAsync(100);
  return app;
}

describe('steps', () => {
  test('amber heat dims the screen at once', async () => {
    const { holdTemperature, runtime, system } = await launchLiveApp();
    await holdTemperature(40);
    expect(system.setBrightnessLimit).toHaveBeenLastCalledWith(0.4);
    expect(listNoticeCodes(runtime)).toContain('heatScreenDimmed');
  });

  test('lasting amber heat slows the preview and goes no further', async () => {
    const { holdTemperature, device, steps } = await launchLiveApp();
    await holdTemperature(44, 3 * ESCALATION_DELAY_MS);
    expect(steps).toEqual([HEAT_STEPS.brightness, HEAT_STEPS.preview]);
    expect(device.setPreviewFrameInterval).toHaveBeenLastCalledWith(3);
  });

  test('red heat slows the web layers at once', async () => {
    const { holdTemperature, device, runtime } = await launchLiveApp();
    await holdTemperature(45);
    expect(runtime.maxWebLayerFps.getState()).toBe(5);
    expect(device.setPreviewFrameInterval).toHaveBeenLastCalledWith(3);
  });

  test('cooling undoes the steps in reverse order', async () => {
    const { holdTemperature, runtime, steps } = await pauseInset(await launchLiveApp());
    await holdTemperature(35, 4 * RESTORE_DELAY_MS);
    expect(steps).toEqual([3, 4, 3, 2, 1, 0]);
    expect(listNoticeCodes(runtime)).toContain('heatControlEnded');
  });

  test('a temperature that hovers at a threshold undoes nothing', async () => {
    const { holdTemperature, steps } = await launchLiveApp();
    for (const temperatureC of [40, 38.5, 40, 38.5])
      await holdTemperature(temperatureC, 2 * RESTORE_DELAY_MS);
    expect(steps).toEqual([HEAT_STEPS.brightness, HEAT_STEPS.preview]);
  });

  test('a step that was needed again lasts twice as long', async () => {
    const { holdReading, runtime } = await launchLiveApp();
    await holdReading({ thermalLevel: 'serious' });
    await holdReading({ thermalLevel: 'fair' }, RESTORE_DELAY_MS);
    await holdReading({ thermalLevel: 'serious' });
    await holdReading({ thermalLevel: 'fair' }, 2 * RESTORE_DELAY_MS - 1);
    expect(runtime.heatStep.getState()).toBe(HEAT_STEPS.brightness);
    await vi.advanceTimersByTimeAsync(1);
    expect(runtime.heatStep.getState()).toBe(HEAT_STEPS.none);
  });

  test('with heat control off, red heat changes nothing', async () => {
    const { holdTemperature, steps } = await launchLiveApp({ heatControlEnabled: false });
    await holdTemperature(50, ESCALATION_DELAY_MS);
    expect(steps).toEqual([]);
  });

  test('leaving pocket mode keeps the limit of a warm phone', async () => {
    const { holdTemperature, runtime, system } = await launchLiveApp();
    runtime.pocketMode.setEnabled(true);
    await holdTemperature(41);
    runtime.pocketMode.setEnabled(false);
    expect(system.setBrightnessLimit.mock.calls.flat()).toEqual([1, 0, 0.4]);
  });
});

describe("pausing the inset's camera", () => {
  test('covers exactly the area of the inset', async () => {
    const app = await launchLiveApp();
    const shape = pick(app.deviceState.scene.layers[1], ['frame', 'cornerRadiusPx', 'borderWidthPx']);
    await pauseInset(app);
    expect(app.deviceState.scene.layers[1]).toMatchObject({ sourceId: INSET_COVER_ID, opacity: 1, ...shape });
  });

  test('keeps the lens and frame rate of the pair, and the PiP setting', async () => {
    const app = await launchLiveApp({ fps: 60 });
    app.runtime.cameraControls.selectLens({ id: 'ultra', facing: 'back' });
    await pauseInset(app);
    expect(app.deviceState.cameraRequest).toMatchObject({ fps: 30, cameras: [{ id: 'wide' }] });
    expect(app.runtime.pipLayout.getState().enabled).toBe(true);
    expect(app.device.startEncoders).toHaveBeenCalledOnce();
  });

  test('is not reported as a camera fault', async () => {
    const { runtime } = await pauseInset(await launchLiveApp());
    await vi.advanceTimersByTimeAsync(5000);
    expect(listNoticeCodes(runtime).filter((code) => /inset/i.test(code))).toEqual(['heatInsetPaused']);
  });

  test('does not happen if the cover fails to load', async () => {
    const { holdTemperature, deviceState, getLayerIds, listOpenCameraIds } = await launchLiveApp();
    await holdTemperature(46, ESCALATION_DELAY_MS);
    deviceState.listener.onWebLayerStatus(INSET_COVER_ID, 'failed', 0);
    await vi.advanceTimersByTimeAsync(100);
    expect(listOpenCameraIds()).toEqual(['wide', 'selfie']);
    expect(getLayerIds()).toEqual(['back', 'front']);
  });

  test('does not reopen a camera that is zoomed in', async () => {
    const app = await launchLiveApp();
    app.runtime.cameraControls.setZoom(2);
    app.cameras.open.mockClear();
    await pauseInset(app);
    expect(app.cameras.open).not.toHaveBeenCalled();
  });

  test('draws no cover on the privacy card', async () => {
    const { runtime, getLayerIds } = await pauseInset(await launchLiveApp());
    runtime.privacy.setEnabled(true);
    expect(getLayerIds()).not.toContain(INSET_COVER_ID);
  });

  test('keeps the cover until the camera delivers again', async () => {
    const { holdTemperature, deviceState, getLayerIds } = await pauseInset(await launchLiveApp());
    deviceState.stalledFacings = ['front'];
    await holdTemperature(35, RESTORE_DELAY_MS + 10_000);
    expect(getLayerIds()).toEqual(['back', INSET_COVER_ID]);
    deviceState.stalledFacings = [];
    await vi.advanceTimersByTimeAsync(20_000);
    expect(getLayerIds()).toEqual(['back', 'front']);
  });

  test('does not restore an inset that the user has turned off meanwhile', async () => {
    const { holdTemperature, runtime, getLayerIds } = await pauseInset(await launchLiveApp());
    runtime.cameraManager.setPipEnabled(false);
    await holdTemperature(35, RESTORE_DELAY_MS + 1000);
    expect(getLayerIds()).toEqual(['back']);
  });

  test('restores no camera in front of the privacy card', async () => {
    const { holdTemperature, runtime, getLayerIds } = await pauseInset(await launchLiveApp());
    runtime.privacy.setEnabled(true);
    await holdTemperature(35, RESTORE_DELAY_MS + 1000);
    expect(getLayerIds()).not.toContain('front');
  });
});
