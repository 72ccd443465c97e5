import { transfer } from 'comlink';
import { delay, noop } from 'es-toolkit';
import type { Unsubscribe } from 'nanoevents';
import type { CameraRequest, CameraService } from '../../../src/services/camera-service';
import { environmentStore, watchEnvironment } from '../../environment/environment-store';
import { mediaWorker } from '../media-client';
import { getCapabilities } from './capabilities';
import { openWebcam } from './webcam';

const QR_SCAN_INTERVAL_MS = 500;

/** Hands the webcams' frames to the media worker while the environment selects them. */
function watchWebcams(request: CameraRequest): Unsubscribe {
  let controller = new AbortController();
  const unwatch = watchEnvironment(
    ({ cameraSource }) => cameraSource === 'computer',
    (usesWebcams) => {
      controller.abort();
      if (!usesWebcams) return;
      controller = new AbortController();
      for (const { facing } of request.cameras) {
        // A camera that is missing or denied keeps its test scene.
        openWebcam(facing, request, controller.signal).then(
          (frames) => mediaWorker.readWebcamFrames(facing, transfer(frames, [frames])),
          noop,
        );
      }
    },
  );
  return () => {
    unwatch();
    controller.abort();
  };
}

function watchQrCodes(listener: (text: string) => void): Unsubscribe {
  let isWatching = true;

  async function scanFrames(): Promise<void> {
    while (isWatching) {
      const text = await mediaWorker.readQrCode();
      if (text && isWatching) listener(text);
      await delay(QR_SCAN_INTERVAL_MS);
    }
  }

  void scanFrames();
  return () => {
    isWatching = false;
  };
}

/** Controls the media worker's cameras. Only a page can open a webcam. */
export function createCameraService(): CameraService {
  let closeWebcams = noop;
  return {
    getCapabilities: async () => getCapabilities(environmentStore.getState()),
    open: async (request) => {
      closeWebcams();
      await mediaWorker.openCameras(request);
      closeWebcams = watchWebcams(request);
    },
    close: async () => {
      closeWebcams();
      await mediaWorker.closeCameras();
    },
    setZoom: (facing, zoomFactor) => mediaWorker.updateCamera(facing, { zoomFactor }),
    focusAt: (facing, focusPoint) => mediaWorker.updateCamera(facing, { focusPoint }),
    setTorch: (facing, isTorchOn) => mediaWorker.updateCamera(facing, { isTorchOn }),
    watchQrCodes,
  };
}
