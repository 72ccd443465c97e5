import { isEqual, noop, remove } from 'es-toolkit';
import type { CameraFacing, CameraFormat, DeviceListener } from 'stream-engine';
import type { CameraService } from '../../../src/services/camera-service';
import { type Environment, getDisplayRotationDegrees } from '../../environment/environment';
import { environmentStore, watchEnvironment } from '../../environment/environment-store';
import { createCanvasContext } from '../canvas';
import type { SourceImage } from '../paint-scene';
import { getCaptureTimeUs, startTicker } from '../ticker';
import { type CameraFrame, drawCameraFrame, type OpenCamera } from './camera-frame';
import { getCapabilities, getLensMagnification } from './capabilities';
import { readQrCode } from './qr-code';
import { openWebcam } from './webcam';

const QR_SCAN_INTERVAL_MS = 500;
const STABILIZER_DELAY_MS = 1600;

export interface Cameras {
  service: CameraService;
  /** Makes each open, working camera take one frame, and delivers the frames that are due. */
  captureFrames(): void;
  getFrameCount(facing: CameraFacing): number;
  getCaptureTimeMs(facing: CameraFacing): number;
}

/** A computer's camera does not turn with the phone's frame, so its rotation cancels the display's. */
function getFormat({ facing, context }: OpenCamera, environment: Environment): CameraFormat {
  const displayDegrees = getDisplayRotationDegrees(environment);
  return {
    widthPx: context.canvas.width,
    heightPx: context.canvas.height,
    rotationDegrees: facing === 'back' ? displayDegrees : (360 - displayDegrees) % 360,
  };
}

/** Each camera puts its frame in `sources` under its facing. The frame stays after the camera closes. */
export function createCameras(
  sources: Map<string, SourceImage>,
  onFormat: DeviceListener['onCameraFormat'],
): Cameras {
  const frameCounts = { front: 0, back: 0 };
  const captureTimesMs = { front: 0, back: 0 };
  const reportedFormats = new Map<CameraFacing, CameraFormat>();
  let openCameras: OpenCamera[] = [];
  let pendingFrames: CameraFrame[] = [];
  let stopWatchingSource = noop;

  function deliverFrame(frame: CameraFrame): void {
    const { camera, environment, captureTimeMs } = frame;
    drawCameraFrame(frame);
    sources.set(camera.facing, camera.context.canvas);
    frameCounts[camera.facing]++;
    captureTimesMs[camera.facing] = captureTimeMs;
    const format = getFormat(camera, environment);
    if (isEqual(format, reportedFormats.get(camera.facing))) return;
    reportedFormats.set(camera.facing, format);
    onFormat(camera.facing, format);
  }

  function captureFrames(): void {
    const environment = environmentStore.getState();
    if (environment.permissions.camera !== 'granted') return;
    const nowMs = getCaptureTimeUs() / 1000;
    for (const camera of openCameras.filter(({ facing }) => !environment.stalledCameras.includes(facing))) {
      pendingFrames.push({ camera: { ...camera }, environment, captureTimeMs: nowMs });
    }
    const dueTimeMs = nowMs - (environment.areCamerasDelayed ? STABILIZER_DELAY_MS : 0);
    for (const frame of remove(pendingFrames, ({ captureTimeMs }) => captureTimeMs <= dueTimeMs)) {
      deliverFrame(frame);
    }
  }

  function closeCameras(): void {
    stopWatchingSource();
    for (const { webcam } of openCameras) webcam?.close();
    openCameras = [];
    pendingFrames = [];
    reportedFormats.clear();
  }

  async function updateCamera(facing: CameraFacing, changes: Partial<OpenCamera>): Promise<void> {
    const camera = openCameras.find((candidate) => candidate.facing === facing);
    if (!camera) throw new Error(`The ${facing} camera is not open`);
    Object.assign(camera, changes);
  }

  const service: CameraService = {
    getCapabilities: async () => getCapabilities(environmentStore.getState()),
    open: async (request) => {
      closeCameras();
      openCameras = request.cameras.map(({ id, facing }) => ({
        facing,
        context: createCanvasContext(request, { alpha: false }),
        lensMagnification: getLensMagnification(id),
        zoomFactor: 1,
        isTorchOn: false,
      }));
      stopWatchingSource = watchEnvironment(
        ({ cameraSource }) => cameraSource === 'computer',
        (usesWebcams) => {
          for (const camera of openCameras) {
            camera.webcam?.close();
            camera.webcam = usesWebcams ? openWebcam(camera.facing, request) : undefined;
          }
        },
      );
    },
    close: async () => closeCameras(),
    setZoom: (facing, zoomFactor) => updateCamera(facing, { zoomFactor }),
    focusAt: (facing, focusPoint) => updateCamera(facing, { focusPoint }),
    setTorch: (facing, isTorchOn) => updateCamera(facing, { isTorchOn }),
    watchQrCodes: (listener) =>
      startTicker(QR_SCAN_INTERVAL_MS, () => {
        const text = openCameras.map(({ context }) => readQrCode(context.canvas)).find(Boolean);
        if (text) listener(text);
      }),
  };

  return {
    service,
    getFrameCount: (facing) => frameCounts[facing],
    getCaptureTimeMs: (facing) => captureTimesMs[facing],
    captureFrames,
  };
}
