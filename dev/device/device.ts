import type { DeviceLayer, DeviceListener } from 'stream-engine';
import { createSerialQueue } from '../../src/lib/state/serial-queue';
import type { CameraService } from '../../src/services/camera-service';
import type { CoreConnection } from '../core/core-connection';
import { environmentStore, watchEnvironment } from '../environment/environment-store';
import { createAudioPipeline } from './audio/audio-pipeline';
import { getMicrophoneAccess, listAudioOutputs, listMicrophones } from './audio/inputs';
import { createCameras } from './cameras/cameras';
import type { SourceImage } from './paint-scene';
import { getCaptureTimeUs } from './ticker';
import { createVideoPipeline } from './video-pipeline';
import { createWebLayerHost } from './web-layer-host';

export interface BrowserDevice {
  device: DeviceLayer;
  cameras: CameraService;
}

/** The phone's device layer, on a browser's canvas and codecs. */
export function createDevice(core: CoreConnection): BrowserDevice {
  let listener: DeviceListener | undefined;
  const sources = new Map<string, SourceImage>();
  const cameras = createCameras(sources, (facing, format) => listener?.onCameraFormat(facing, format));
  const video = createVideoPipeline(core, sources, cameras);
  const audio = createAudioPipeline(core);
  const runSerially = createSerialQueue();
  const reportEncoderError = (message: string): void => listener?.onEncoderError(message);

  const device: DeviceLayer = {
    ...audio.microphone,
    setListener: (nextListener) => {
      listener = nextListener;
      watchEnvironment(listMicrophones, nextListener.onMicrophones);
      watchEnvironment(({ heat }) => heat, nextListener.onHeat);
      watchEnvironment(listAudioOutputs, nextListener.onAudioOutputs);
      watchEnvironment(getMicrophoneAccess, nextListener.onMicrophoneAccess);
    },
    setScene: video.setScene,
    setDrawLimits: video.setPreviewFrameInterval,
    getCameraFrameCount: cameras.getFrameCount,
    getCaptureClockMs: () => getCaptureTimeUs() / 1000,
    getCameraCaptureTimeMs: cameras.getCaptureTimeMs,
    isHevcSupported: () => environmentStore.getState().supportsHevc,
    startEncoders: (config) =>
      runSerially(async () => {
        await video.startEncoder(config, reportEncoderError);
        await audio.startEncoder(config, reportEncoderError);
      }),
    stopEncoders: () =>
      void runSerially(async () => {
        video.stopEncoder();
        audio.stopEncoder();
      }),
    setVideoBitrate: video.setBitrate,
    ...createWebLayerHost(sources, () => listener),
  };

  return { device, cameras: cameras.service };
}
