import { isEqual } from 'es-toolkit';
import type { CameraFacing, DeviceLayer } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../../lib/state/store';

const POLL_INTERVAL_MS = 500;
const FRAME_TIMEOUT_MS = 1500;
/** Covers opening a camera, and a stabilizer that holds its first frames back. */
const FIRST_FRAME_TIMEOUT_MS = 4000;

export interface FrameDelivery {
  /** Includes a camera that is opening and within `FIRST_FRAME_TIMEOUT_MS`. */
  deliveringFacings: CameraFacing[];
  /** Only a frame in the scene ends a stall: neither reopening the camera nor closing all cameras does. */
  stalledFacings: CameraFacing[];
}

export interface FrameMonitor extends ReadonlyStore<FrameDelivery> {
  recordOpening(facings: CameraFacing[]): void;
  recordFirstFrames(facings: CameraFacing[]): void;
  recordClosing(): void;
}

interface MonitoredCamera {
  facing: CameraFacing;
  frameCount: number;
  /** Until it counts as stalled. */
  remainingMs: number;
}

/** Which cameras really deliver frames to the painter. */
export function createFrameMonitor(
  device: DeviceLayer,
  isShown: (facing: CameraFacing) => boolean,
): FrameMonitor {
  const store = createStore<FrameDelivery>(() => ({ deliveringFacings: [], stalledFacings: [] }));
  const isStalled = (facing: CameraFacing): boolean => store.getState().stalledFacings.includes(facing);
  let cameras: MonitoredCamera[] = [];
  let timer: ReturnType<typeof setInterval> | undefined;

  function publishDelivery(): void {
    const delivery = {
      deliveringFacings: cameras.filter(({ remainingMs }) => remainingMs > 0).map(({ facing }) => facing),
      stalledFacings: cameras.filter(({ remainingMs }) => remainingMs <= 0).map(({ facing }) => facing),
    };
    if (!isEqual(delivery, store.getState())) store.setState(delivery);
  }

  function pollFrameCounts(): void {
    for (const camera of cameras) {
      const frameCount = device.getCameraFrameCount(camera.facing);
      const hasNewFrame =
        frameCount !== camera.frameCount && (isShown(camera.facing) || !isStalled(camera.facing));
      camera.remainingMs = Math.max(
        camera.remainingMs - POLL_INTERVAL_MS,
        hasNewFrame ? FRAME_TIMEOUT_MS : 0,
      );
      camera.frameCount = frameCount;
    }
    publishDelivery();
  }

  return {
    ...store,
    recordOpening: (facings) => {
      cameras = facings.map((facing) => ({
        facing,
        frameCount: device.getCameraFrameCount(facing),
        remainingMs: isStalled(facing) ? 0 : FIRST_FRAME_TIMEOUT_MS,
      }));
      clearInterval(timer);
      timer = setInterval(pollFrameCounts, POLL_INTERVAL_MS);
      publishDelivery();
    },
    recordFirstFrames: (facings) => {
      for (const camera of cameras.filter(({ facing }) => facings.includes(facing))) {
        // The frames are seconds old if the other camera never delivered, so they do not extend a running timeout.
        const isRunning = camera.remainingMs > 0;
        camera.remainingMs = isRunning ? Math.min(camera.remainingMs, FRAME_TIMEOUT_MS) : FRAME_TIMEOUT_MS;
      }
      publishDelivery();
    },
    recordClosing: () => {
      clearInterval(timer);
      store.setState({ deliveringFacings: [] });
    },
  };
}
