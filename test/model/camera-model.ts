import type { CameraFacing } from 'stream-engine';
import type { TestDevice } from './device-model';
import { type Environment, FACINGS } from './environment';

/** The delay of a stabilizer. */
const LATE_DELIVERY_MS = 1600;
const FORMAT = { widthPx: 1920, heightPx: 1080, rotationDegrees: 0 };

interface Camera {
  /** Capture times of the frames that are not delivered yet. */
  queuedTimesMs: number[];
  frameCount: number;
  latestCaptureTimeMs?: number;
}

/** Open cameras capture one frame per step, and the painter keeps the latest one that was delivered. */
export function createCameraModel(
  environment: Environment,
  { device, deviceState, cameras: service }: TestDevice,
) {
  const cameras: Record<CameraFacing, Camera> = {
    front: { queuedTimesMs: [], frameCount: 0 },
    back: { queuedTimesMs: [], frameCount: 0 },
  };
  const openCameras = service.open.getMockImplementation();
  let openedAtMs = 0;

  function isCapturing(facing: CameraFacing) {
    const isOpen = deviceState.cameraRequest?.cameras.some((camera) => camera.facing === facing);
    const isSuspended = environment.platform === 'ios' && environment.screen === 'locked';
    return isOpen && !isSuspended && environment[`${facing}Camera`] !== 'dead';
  }

  function captureFrame(facing: CameraFacing) {
    const camera = cameras[facing];
    const delayMs = environment[`${facing}Camera`] === 'late' ? LATE_DELIVERY_MS : 0;
    camera.queuedTimesMs = isCapturing(facing) ? [...camera.queuedTimesMs, environment.nowMs] : [];
    while (camera.queuedTimesMs[0] <= environment.nowMs - delayMs) {
      camera.latestCaptureTimeMs = camera.queuedTimesMs.shift();
      if (camera.frameCount++ === 0) deviceState.listener.onCameraFormat(facing, FORMAT);
    }
  }

  service.open.mockImplementation((request) => {
    openedAtMs = environment.nowMs;
    return openCameras(request);
  });
  device.getCameraFrameCount = (facing) => cameras[facing].frameCount;
  device.getCameraCaptureTimeMs = (facing) => cameras[facing].latestCaptureTimeMs ?? 0;
  // A tap comes after the frame of its step was captured.
  device.getCaptureClockMs = () => environment.nowMs + 1;

  return {
    getOpenedAtMs: () => openedAtMs,
    captureFrames: () => FACINGS.forEach(captureFrame),
    getCaptureTimeMs: (facing: CameraFacing) => cameras[facing].latestCaptureTimeMs,
  };
}
