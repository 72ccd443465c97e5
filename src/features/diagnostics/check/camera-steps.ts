import type { DeviceLayer } from 'stream-engine';
import type { ReadonlyStore } from '../../../lib/state/store';
import type { CameraInfo, CameraService } from '../../../services/camera-service';
import { getFrameSize } from '../../../stream/frame-size';
import type { Settings } from '../../../stream/settings';
import type { CameraManager } from '../../cameras/camera-manager';
import { resolveFrameRate, resolveStabilization, selectCameras } from '../../cameras/camera-plan';
import type { CheckRun, StepResult } from './check-run';

const FIRST_FRAME_TIMEOUT_MS = 4000;
const MEASUREMENT_DURATION_MS = 1000;
/** Leaves room for a frame at each end of the measurement, and for a camera that is still settling. */
export const MIN_FRAME_RATE_RATIO = 0.75;
const NOTICEABLE_DELAY_MS = 1000;
/** The frame clock's limit, beyond which lip sync is lost. */
const MAX_DELAY_MS = 3000;

export interface CameraStepDependencies {
  cameraManager: CameraManager;
  cameras: CameraService;
  device: DeviceLayer;
  settings: ReadonlyStore<Settings>;
}

function evaluateFrames(fps: number, expectedFps: number, delaysMs: number[]): StepResult {
  const delayMs = Math.max(...delaysMs);
  const invalidDelayMs = delaysMs.find((value) => value < 0 || value > MAX_DELAY_MS);
  if (fps === 0) return { status: 'failed', detail: 'The picture stopped after its first frames.' };
  if (invalidDelayMs !== undefined)
    return { status: 'failed', detail: `Its timestamps are off by ${Math.round(invalidDelayMs)} ms.` };
  if (delayMs > NOTICEABLE_DELAY_MS) {
    const seconds = (delayMs / 1000).toFixed(1);
    return { status: 'warning', detail: `The picture arrives ${seconds} s late. Try another stabilization.` };
  }
  if (fps < expectedFps * MIN_FRAME_RATE_RATIO)
    return { status: 'warning', detail: `Only ${fps} of ${expectedFps} fps. Try again in more light.` };
  return { status: 'passed', detail: `${fps} fps, ${Math.round(delayMs)} ms behind.` };
}

async function measureCameras(
  { cameraManager, cameras: service, device, settings }: CameraStepDependencies,
  run: CheckRun,
  cameras: CameraInfo[],
): Promise<StepResult> {
  /** Returns a function that counts the frames of the slowest camera since this call. */
  function startFrameCounter(): () => number {
    const starts = cameras.map(({ facing }) => ({ facing, count: device.getCameraFrameCount(facing) }));
    return () => Math.min(...starts.map(({ facing, count }) => device.getCameraFrameCount(facing) - count));
  }

  const expectedFps = resolveFrameRate(cameras, settings.getState().fps);
  await run.waitForCall(
    service.open({
      ...getFrameSize({ resolution: settings.getState().resolution, orientation: 'landscape' }),
      fps: expectedFps,
      cameras: cameras.map((camera) => ({
        id: camera.id,
        facing: camera.facing,
        stabilization: resolveStabilization(camera, cameraManager.config.getState()),
      })),
    }),
  );
  const countFirstFrames = startFrameCounter();
  if (!(await run.waitUntil(() => countFirstFrames() > 0, FIRST_FRAME_TIMEOUT_MS)))
    return { status: 'failed', detail: 'Opened, but no picture arrived.' };

  const startMs = device.getCaptureClockMs();
  const countFrames = startFrameCounter();
  await run.waitForDuration(MEASUREMENT_DURATION_MS);
  const captureTimesMs = cameras.map(({ facing }) => device.getCameraCaptureTimeMs(facing));
  const nowMs = device.getCaptureClockMs();
  const fps = Math.round((countFrames() * 1000) / (nowMs - startMs));
  return evaluateFrames(
    fps,
    expectedFps,
    captureTimesMs.map((timeMs) => nowMs - timeMs),
  );
}

function getStepName({ facing, name }: CameraInfo, cameras: CameraInfo[]): string {
  const label = facing === 'back' ? 'Back camera' : 'Front camera';
  return cameras.filter((camera) => camera.facing === facing).length > 1 ? `${label} (${name})` : label;
}

/** Opens each camera, then a pair. The scene does not change, so a camera that is hidden stays out of it. */
export async function checkCameras(dependencies: CameraStepDependencies, run: CheckRun): Promise<void> {
  const { cameraManager, cameras: service } = dependencies;
  let capabilities = cameraManager.capabilities.getState();

  await run.runStep('Cameras', async () => {
    capabilities = await run.waitForCall(service.getCapabilities());
    const { cameras } = capabilities;
    if (cameras.length === 0) return { status: 'failed', detail: 'The phone lists none.' };
    return cameras.some(({ supportedModes }) => supportedModes.length > 1)
      ? { status: 'passed', detail: `${cameras.length} found.` }
      : { status: 'warning', detail: 'None has stabilization.' };
  });
  await cameraManager.capture.runWithoutCapture(async () => {
    for (const camera of capabilities.cameras) {
      await run.runStep(getStepName(camera, capabilities.cameras), () =>
        measureCameras(dependencies, run, [camera]),
      );
    }
    await run.runStep('Both cameras', () => {
      const pair = selectCameras(capabilities, cameraManager.config.getState(), {
        enabled: true,
        mainCamera: 'back',
      });
      if (pair.length > 1) return measureCameras(dependencies, run, pair);
      return { status: 'warning', detail: 'This phone runs one camera at a time, so it has no PiP.' };
    });
  });
}
