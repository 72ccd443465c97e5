import { attemptAsync, delay } from 'es-toolkit';
import type { CameraFacing, DeviceLayer } from 'stream-engine';
import { getBackoffDelayMs } from '../../lib/state/backoff';
import { createSerialQueue } from '../../lib/state/serial-queue';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { CameraRequest, CameraService } from '../../services/camera-service';
import { createFrameMonitor, type FrameDelivery } from './frame-monitor';

const FIRST_FRAME_POLL_MS = 25;
const FIRST_FRAME_TIMEOUT_MS = 3000;
const STALL_CHECK_INTERVAL_MS = 1500;
/** With no video at all, a restart interrupts nothing, so it is retried often. */
const MAX_TOTAL_STALL_RETRY_MS = 2000;

export interface CaptureState {
  /** The cameras whose frames the scene shows. Unchanged while closed or stalled, which holds the still frame. */
  facings: CameraFacing[];
  /** Increases each time the cameras are opened. */
  generation: number;
}

export interface CameraCapture extends ReadonlyStore<CaptureState> {
  delivery: ReadonlyStore<FrameDelivery>;
  /** Undefined closes the cameras. */
  setRequest(request: CameraRequest | undefined): void;
  /** Resolves once no camera that the scene shows, or is about to show, holds a frame captured before this call. */
  waitForNewFrames(): Promise<void>;
  /** Closes the cameras and gives `operation` sole use of the service. The requested cameras reopen after it. */
  runWithoutCapture(operation: () => Promise<void>): Promise<void>;
}

/** Keeps the requested cameras delivering. Platforms do not report every stall, so it counts frames. */
export function createCameraCapture(service: CameraService, device: DeviceLayer): CameraCapture {
  const store = createStore<CaptureState>(() => ({ facings: [], isStalled: false, generation: 0 }));
  const frameMonitor = createFrameMonitor(device, (facing) => store.getState().facings.includes(facing));
  const runSerially = createSerialQueue();
  let latestRequest: CameraRequest | undefined;
  let isSuspended = false;
  let currentRequest: CameraRequest | undefined;
  /** Cameras that are starting already capture frames, but are not yet in `facings`. */
  let pendingStartCount = 0;

  /** Returns a function that lists the cameras that have delivered a frame since this call. */
  function trackDelivery(facings: CameraFacing[]): () => CameraFacing[] {
    const frameCounts = facings.map((facing) => device.getCameraFrameCount(facing));
    return () => facings.filter((facing, index) => device.getCameraFrameCount(facing) !== frameCounts[index]);
  }

  async function openCameras(request: CameraRequest): Promise<void> {
    // A failed open delivers no frames, and is retried like a stall.
    await attemptAsync(() => runSerially(async () => request === currentRequest && service.open(request)));
  }

  /** Opens the cameras and returns when one stalls or the request is replaced. True if all delivered. */
  async function runCameras(request: CameraRequest): Promise<boolean> {
    const isCurrent = (): boolean => request === currentRequest;
    const facings = request.cameras.map(({ facing }) => facing);
    frameMonitor.recordOpening(facings);
    pendingStartCount++;
    await openCameras(request);

    let listDelivering = trackDelivery(facings);
    const isDelivering = (): boolean => listDelivering().length === facings.length;
    for (let waitedMs = 0; waitedMs < FIRST_FRAME_TIMEOUT_MS; waitedMs += FIRST_FRAME_POLL_MS) {
      if (!isCurrent() || isDelivering()) break;
      await delay(FIRST_FRAME_POLL_MS);
    }
    pendingStartCount--;
    if (!isCurrent() || listDelivering().length === 0) return false;
    store.setState(({ generation }) => ({ facings: listDelivering(), generation: generation + 1 }));
    frameMonitor.recordFirstFrames(store.getState().facings);
    if (!isDelivering()) return false;

    while (isCurrent() && isDelivering()) {
      listDelivering = trackDelivery(facings);
      await delay(STALL_CHECK_INTERVAL_MS);
    }
    return true;
  }

  async function superviseCameras(request: CameraRequest): Promise<void> {
    for (let retryCount = 0; request === currentRequest; retryCount++) {
      if (await runCameras(request)) retryCount = 0;
      if (request !== currentRequest) return;

      const listDelivering = trackDelivery(request.cameras.map(({ facing }) => facing));
      const retryDelayMs = getBackoffDelayMs(retryCount);
      await delay(Math.min(retryDelayMs, MAX_TOTAL_STALL_RETRY_MS));
      // A restart also interrupts the camera that still works, so it waits for the whole back-off.
      const isPartlyStalled = (): boolean =>
        listDelivering().length > 0 && listDelivering().length < request.cameras.length;
      for (
        let waitedMs = 0;
        waitedMs < retryDelayMs && isPartlyStalled();
        waitedMs += STALL_CHECK_INTERVAL_MS
      ) {
        await delay(STALL_CHECK_INTERVAL_MS);
      }
    }
  }

  function closeCameras(): void {
    frameMonitor.recordClosing();
    void attemptAsync(() => runSerially(() => service.close()));
  }

  function applyRequest(): void {
    // A copy gives each call an identity of its own, which ends the previous call's loop.
    currentRequest = latestRequest && !isSuspended ? { ...latestRequest } : undefined;
    if (currentRequest) void superviseCameras(currentRequest);
    else closeCameras();
  }

  function setSuspended(value: boolean): void {
    isSuspended = value;
    applyRequest();
  }

  return {
    ...store,
    delivery: frameMonitor,
    waitForNewFrames: async () => {
      // A stabilizer delivers frames over a second after it took them, so their arrival proves nothing.
      const startMs = device.getCaptureClockMs();
      const holdsOldFrame = (facing: CameraFacing): boolean =>
        device.getCameraCaptureTimeMs(facing) < startMs;
      while (pendingStartCount > 0 || store.getState().facings.some(holdsOldFrame)) {
        await delay(FIRST_FRAME_POLL_MS);
      }
    },
    setRequest: (request) => {
      latestRequest = request;
      applyRequest();
    },
    runWithoutCapture: (operation) => {
      setSuspended(true);
      return runSerially(operation).finally(() => setSuspended(false));
    },
  };
}
