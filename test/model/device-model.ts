import type { CameraFacing } from 'stream-engine';
import { createTestDevice, DUAL_CAMERA_PHONE } from '../stand-ins/device';
import { createCameraModel } from './camera-model';
import { createPageModel } from './page-model';
import type { World } from './world';

export type TestDevice = ReturnType<typeof createTestDevice>;

export interface CameraPicture {
  facing: CameraFacing;
  captureTimeMs: number;
  fillsFrame: boolean;
  /** Whether the covering source is painted over it. */
  isCovered: boolean;
}

export interface Picture {
  cameras: CameraPicture[];
  hasCard: boolean;
  hasCover: boolean;
}

/** One step of the stream. A track that is not encoded, or does not arrive, is absent. */
export interface Media {
  picture?: Picture;
  sound?: 'microphone' | 'silence';
}

/** Paints and encodes as the `Phone` spec describes, from the calls that the device stand-in receives. */
export function createDeviceModel(world: World) {
  const testDevice = createTestDevice(DUAL_CAMERA_PHONE);
  const { device, deviceState } = testDevice;
  const cameras = createCameraModel(world, testDevice);
  const pages = createPageModel(world, testDevice);
  let isEncoding = false;
  let isMicrophoneStarted = false;
  let isInterrupted = false;

  device.startEncoders.mockImplementation(async () => {
    isEncoding = true;
  });
  device.stopEncoders.mockImplementation(() => {
    isEncoding = false;
  });
  device.startMicrophone.mockImplementation(async () => {
    isMicrophoneStarted = true;
  });
  device.stopMicrophone.mockImplementation(() => {
    isMicrophoneStarted = false;
    // A stopped microphone reports no end to its interruption.
    isInterrupted = false;
  });

  const isMicrophoneDelivering = () =>
    isMicrophoneStarted && !isInterrupted && world.microphone === 'working';

  function reportInterruption() {
    if (!isMicrophoneStarted || isInterrupted === (world.call === 'active')) return;
    isInterrupted = !isInterrupted;
    deviceState.listener.onAudioInterruption(isInterrupted);
  }

  function paintScene(): Picture {
    const { layers, widthPx } = deviceState.scene;
    let picture: Picture = { cameras: [], hasCard: false, hasCover: false };
    for (const { sourceId, frame, opacity } of layers) {
      const fillsFrame = frame.width === widthPx;
      const isOpaque = fillsFrame && opacity === 1;
      if (sourceId === 'front' || sourceId === 'back') {
        const captureTimeMs = cameras.getCaptureTimeMs(sourceId);
        if (captureTimeMs === undefined) continue;
        picture.cameras.push({ facing: sourceId, captureTimeMs, fillsFrame, isCovered: false });
      } else if (pages.getPicture(sourceId) === 'cover') {
        picture.hasCover = true;
        for (const camera of picture.cameras) camera.isCovered = isOpaque;
      } else if (pages.getPicture(sourceId) === 'card' && isOpaque) {
        picture = { cameras: [], hasCard: true, hasCover: false };
      }
    }
    return picture;
  }

  return {
    testDevice,
    isMicrophoneDelivering,
    paintScene,
    getCamerasOpenedAtMs: cameras.getOpenedAtMs,
    updateSources: () => {
      reportInterruption();
      cameras.captureFrames();
      pages.renderPages();
    },
    encodeMedia: (): Media => {
      if (!isEncoding) return {};
      const sound = isMicrophoneDelivering() && !deviceState.isMuted ? 'microphone' : 'silence';
      return {
        picture: world.videoEncoder === 'working' ? paintScene() : undefined,
        sound: world.audioEncoder === 'working' ? sound : undefined,
      };
    },
  };
}
