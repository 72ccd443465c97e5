import type { CameraFacing } from 'stream-engine';
import { createTestDevice, DUAL_CAMERA_PHONE } from '../stand-ins/device';
import { createCameraModel } from './camera-model';
import type { Environment } from './environment';
import { createPageModel } from './page-model';

export type TestDevice = ReturnType<typeof createTestDevice>;

export interface CameraFrame {
  facing: CameraFacing;
  captureTimeMs: number;
  fillsFrame: boolean;
  /** Whether the covering source is painted over it. */
  isCovered: boolean;
}

export interface VideoFrame {
  cameras: CameraFrame[];
  hasCard: boolean;
  hasCover: boolean;
}

/** One step of the stream. A track that is not encoded, or does not arrive, is absent. */
export interface Media {
  video?: VideoFrame;
  audio?: 'microphone' | 'silence';
}

/** Paints and encodes as the `Phone` spec describes, from the calls that the device stand-in receives. */
export function createDeviceModel(environment: Environment) {
  const testDevice = createTestDevice(DUAL_CAMERA_PHONE);
  const { device, deviceState } = testDevice;
  const cameras = createCameraModel(environment, testDevice);
  const pages = createPageModel(environment, testDevice);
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
    isMicrophoneStarted && !isInterrupted && environment.microphone === 'working';

  function reportInterruption() {
    if (!isMicrophoneStarted || isInterrupted === (environment.call === 'active')) return;
    isInterrupted = !isInterrupted;
    deviceState.listener.onAudioInterruption(isInterrupted);
  }

  function paintScene(): VideoFrame {
    const { layers, widthPx } = deviceState.scene;
    let video: VideoFrame = { cameras: [], hasCard: false, hasCover: false };
    for (const { sourceId, frame, opacity } of layers) {
      const fillsFrame = frame.width === widthPx;
      const isOpaque = fillsFrame && opacity === 1;
      if (sourceId === 'front' || sourceId === 'back') {
        const captureTimeMs = cameras.getCaptureTimeMs(sourceId);
        if (captureTimeMs === undefined) continue;
        video.cameras.push({ facing: sourceId, captureTimeMs, fillsFrame, isCovered: false });
      } else if (pages.getFrame(sourceId) === 'cover') {
        video.hasCover = true;
        for (const camera of video.cameras) camera.isCovered = isOpaque;
      } else if (pages.getFrame(sourceId) === 'card' && isOpaque) {
        video = { cameras: [], hasCard: true, hasCover: false };
      }
    }
    return video;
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
      const audio = isMicrophoneDelivering() && !deviceState.isMuted ? 'microphone' : 'silence';
      return {
        video: environment.videoEncoder === 'working' ? paintScene() : undefined,
        audio: environment.audioEncoder === 'working' ? audio : undefined,
      };
    },
  };
}
