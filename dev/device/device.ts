import type { DeviceLayer, DeviceListener } from 'stream-engine';
import { environmentStore, watchEnvironment } from '../environment/environment-store';
import { getMicrophoneAccess, listAudioOutputs, listMicrophones } from './audio/inputs';
import { createMicrophone } from './audio/microphone';
import { mediaEvents, mediaWorker, sendEnvironment } from './media-client';
import { createWebLayerHost } from './web-layer-host';

/** The phone's device layer. It passes the app's calls to the media worker. */
export async function createDevice(): Promise<DeviceLayer> {
  let listener: DeviceListener | undefined;
  const frameCounts = { front: 0, back: 0 };
  const captureTimesMs = { front: 0, back: 0 };
  mediaEvents.on('cameraFrame', (facing, captureTimeMs) => {
    frameCounts[facing]++;
    captureTimesMs[facing] = captureTimeMs;
  });
  mediaEvents.on('cameraFormat', (facing, format) => listener?.onCameraFormat(facing, format));
  mediaEvents.on('encoderError', (message) => listener?.onEncoderError(message));
  environmentStore.subscribe(sendEnvironment);
  await sendEnvironment();
  const workerClockOffsetMs = performance.timeOrigin - (await mediaWorker.getTimeOriginMs());

  return {
    ...createMicrophone(),
    ...createWebLayerHost(() => listener),
    setListener: (nextListener) => {
      listener = nextListener;
      watchEnvironment(listMicrophones, nextListener.onMicrophones);
      watchEnvironment(({ heat }) => heat, nextListener.onHeat);
      watchEnvironment(listAudioOutputs, nextListener.onAudioOutputs);
      watchEnvironment(getMicrophoneAccess, nextListener.onMicrophoneAccess);
    },
    setScene: (scene) => void mediaWorker.setScene(scene),
    setPreviewFrameInterval: (frameInterval) => void mediaWorker.setPreviewFrameInterval(frameInterval),
    getCameraFrameCount: (facing) => frameCounts[facing],
    getCaptureClockMs: () => performance.now() + workerClockOffsetMs,
    getCameraCaptureTimeMs: (facing) => captureTimesMs[facing],
    isHevcSupported: () => environmentStore.getState().supportsHevc,
    startEncoders: (config) => mediaWorker.startEncoders(config),
    stopEncoders: () => void mediaWorker.stopEncoders(),
    setVideoBitrate: (bitrateKbps) => void mediaWorker.setVideoBitrate(bitrateKbps),
  };
}
