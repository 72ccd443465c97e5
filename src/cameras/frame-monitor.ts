import { isEqual } from 'es-toolkit';
import type { CameraFacing, DeviceLayer } from 'stream-engine';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../state/store';

const POLL_INTERVAL_MS = 500;
const FRAME_TIMEOUT_MS = 1500;
/** Covers opening a camera, and a stabilizer that holds its first frames back. */
const FIRST_FRAME_TIMEOUT_MS = 4000;

export interface FrameDelivery {
  /** Includes a camera that is opening and within `FIRST_FRAME_TIMEOUT_MS`. */
  deliveringFacings: CameraFacing[];
  /** Only a frame ends a stall: neither reopening the camera nor closing all cameras does. */
  stalledFacings: CameraFacing[];
}

export interface FrameMonitor extends ReadonlyStore<FrameDelivery> {
  /** Call it each time the cameras are opened or closed. */
  setExpectedFacings(facings: CameraFacing[]): void;
}

/** Which cameras really deliver frames to the painter. */
export function createFrameMonitor(device: DeviceLayer): FrameMonitor {
  const store = createStore<FrameDelivery>(() => ({ deliveringFacings: [], stalledFacings: [] }));
  let timer: ReturnType<typeof setInterval> | undefined;

  function watchFacings(facings: CameraFacing[]): void {
    const cameras = facings.map((facing) => ({
      facing,
      frameCount: device.getCameraFrameCount(facing),
      remainingMs: store.getState().stalledFacings.includes(facing) ? 0 : FIRST_FRAME_TIMEOUT_MS,
    }));

    function publishDelivery(): void {
      const delivery = {
        deliveringFacings: cameras.filter(({ remainingMs }) => remainingMs > 0).map(({ facing }) => facing),
        stalledFacings: cameras.filter(({ remainingMs }) => remainingMs <= 0).map(({ facing }) => facing),
      };
      if (!isEqual(delivery, store.getState())) store.setState(delivery);
    }

    timer = setInterval(() => {
      for (const camera of cameras) {
        const frameCount = device.getCameraFrameCount(camera.facing);
        camera.remainingMs -= POLL_INTERVAL_MS;
        if (frameCount !== camera.frameCount)
          camera.remainingMs = Math.max(camera.remainingMs, FRAME_TIMEOUT_MS);
        camera.frameCount = frameCount;
      }
      publishDelivery();
    }, POLL_INTERVAL_MS);
    publishDelivery();
  }

  return {
    ...store,
    setExpectedFacings: (facings) => {
      clearInterval(timer);
      if (facings.length > 0) watchFacings(facings);
      else store.setState({ deliveringFacings: [] });
    },
  };
}
