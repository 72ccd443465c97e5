import { isEqual, remove } from 'es-toolkit';
import type { CameraFacing, CameraFormat } from 'stream-engine';
import type { ReadonlyStore } from '../../../src/lib/state/store';
import type { CameraRequest } from '../../../src/services/camera-service';
import { type Environment, getDisplayRotationDegrees } from '../../environment/environment';
import { createCanvasContext } from '../canvas';
import { postMediaEvent } from '../media-events';
import type { SourceImage } from '../paint-scene';
import { type CameraFrame, drawCameraFrame, type OpenCamera } from './camera-frame';
import { getLensMagnification } from './capabilities';
import { readQrCode } from './qr-code';

const STABILIZER_DELAY_MS = 1600;

type CameraChanges = Partial<Pick<OpenCamera, 'zoomFactor' | 'focusPoint' | 'isTorchOn'>>;

export interface Cameras {
  controls: {
    openCameras(request: CameraRequest): void;
    closeCameras(): void;
    updateCamera(facing: CameraFacing, changes: CameraChanges): void;
    /** Shows `frames` in place of the test scene, until they end. */
    readWebcamFrames(facing: CameraFacing, frames: ReadableStream<VideoFrame>): Promise<void>;
    readQrCode(): string | undefined;
  };
  /** Makes each open, working camera take one frame. Delivers the frames that are due, and returns them. */
  captureFrames(nowMs: number): CameraFrame[];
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
  environmentStore: ReadonlyStore<Environment>,
  sources: Map<string, SourceImage>,
): Cameras {
  const reportedFormats = new Map<CameraFacing, CameraFormat>();
  let openCameras: OpenCamera[] = [];
  let pendingFrames: CameraFrame[] = [];

  function deliverFrame(frame: CameraFrame): void {
    const { camera, environment, captureTimeMs } = frame;
    drawCameraFrame(frame);
    sources.set(camera.facing, camera.context.canvas);
    const format = getFormat(camera, environment);
    if (!isEqual(format, reportedFormats.get(camera.facing))) {
      reportedFormats.set(camera.facing, format);
      postMediaEvent('cameraFormat', camera.facing, format);
    }
    postMediaEvent('cameraFrame', camera.facing, captureTimeMs);
  }

  function captureFrames(nowMs: number): CameraFrame[] {
    const environment = environmentStore.getState();
    if (environment.permissions.camera !== 'granted') return [];
    for (const camera of openCameras.filter(({ facing }) => !environment.stalledCameras.includes(facing))) {
      pendingFrames.push({ camera: { ...camera }, environment, captureTimeMs: nowMs });
    }
    const dueTimeMs = nowMs - (environment.areCamerasDelayed ? STABILIZER_DELAY_MS : 0);
    const dueFrames = remove(pendingFrames, ({ captureTimeMs }) => captureTimeMs <= dueTimeMs);
    for (const frame of dueFrames) deliverFrame(frame);
    return dueFrames;
  }

  function closeCameras(): void {
    openCameras = [];
    pendingFrames = [];
    reportedFormats.clear();
  }

  function getCamera(facing: CameraFacing): OpenCamera {
    const camera = openCameras.find((candidate) => candidate.facing === facing);
    if (!camera) throw new Error(`The ${facing} camera is not open`);
    return camera;
  }

  async function readWebcamFrames(facing: CameraFacing, frames: ReadableStream<VideoFrame>): Promise<void> {
    const { webcam } = getCamera(facing);
    function replaceFrame(frame?: VideoFrame): void {
      webcam.latestFrame?.close();
      webcam.latestFrame = frame;
    }
    await frames.pipeTo(new WritableStream({ write: replaceFrame })).finally(replaceFrame);
  }

  return {
    captureFrames,
    controls: {
      openCameras: (request) => {
        closeCameras();
        openCameras = request.cameras.map(({ id, facing }) => ({
          facing,
          context: createCanvasContext(request, { alpha: false }),
          lensMagnification: getLensMagnification(id),
          zoomFactor: 1,
          isTorchOn: false,
          webcam: {},
        }));
      },
      closeCameras,
      updateCamera: (facing, changes) => void Object.assign(getCamera(facing), changes),
      readWebcamFrames,
      readQrCode: () => openCameras.map(({ context }) => readQrCode(context.canvas)).find(Boolean),
    },
  };
}
