import type { DeviceLayer, EncoderSetup, Scene, StreamVideoCodec } from 'stream-engine';
import type { AudioTiming, Core, NativeObjectFactory } from 'stream-engine/native';
import { MAX_WEB_LAYER_FPS } from '../../stream/web-layer-playback';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { IOS_ENCODER_SETUP, listAndroidEncoderSetups } from './encoder-setups';
import { createPaintPlan, listStillLayers } from './paint-plan';
import { createPhoneEncoders } from './phone-encoders';

/** A poll for about each AAC frame, and two reports a second. */
const ANDROID_AUDIO_TIMING: AudioTiming = { pollIntervalMs: 20, pollsPerReport: 25, bufferSeconds: 1 };
/** Android draws pages on the GPU, so it can afford more than iOS's snapshots. */
const ANDROID_FULL_WEB_LAYER_FPS = 30;

interface PlatformMedia {
  listEncoderSetups(codec: StreamVideoCodec): EncoderSetup[];
  /** The rate of a layer that nothing slows down. */
  fullWebLayerFps: number;
}

const IOS_MEDIA: PlatformMedia = {
  listEncoderSetups: () => [IOS_ENCODER_SETUP],
  fullWebLayerFps: MAX_WEB_LAYER_FPS,
};

function createAndroidMedia(nitro: NativeObjectFactory): PlatformMedia {
  const media = nitro.createHybridObject('AndroidMedia');
  media.setAudioTiming(ANDROID_AUDIO_TIMING);
  return {
    listEncoderSetups: (codec) => listAndroidEncoderSetups(media, codec),
    fullWebLayerFps: ANDROID_FULL_WEB_LAYER_FPS,
  };
}

/** Attaches `core` to the native device layer. Call it once per launch. */
export function createDeviceLayer({ nitro, platform }: PhoneLibraries, core: Core): DeviceLayer {
  const phone = nitro.createHybridObject('Phone');
  core.attach(phone);
  const media = platform === 'android' ? createAndroidMedia(nitro) : IOS_MEDIA;
  let previousScene: Scene | undefined;

  return {
    ...createPhoneEncoders(phone, media.listEncoderSetups),
    setListener: (listener) => phone.setListener(listener),
    setScene: (scene) => {
      const { layers, ...canvas } = scene;
      phone.setScene(canvas, layers, listStillLayers(scene), createPaintPlan(scene, previousScene));
      previousScene = scene;
    },
    setPreviewFrameInterval: (frameInterval) => phone.setPreviewFrameInterval(frameInterval),
    getCameraFrameCount: (facing) => phone.getCameraFrameCount(facing),
    getCaptureClockMs: () => phone.getCaptureClockMs(),
    getCameraCaptureTimeMs: (facing) => phone.getCameraCaptureTimeMs(facing),
    startMicrophone: (config) => phone.startMicrophone(config),
    stopMicrophone: () => phone.stopMicrophone(),
    setMuted: (isMuted) => core.setMuted(isMuted, phone.getCaptureClockMs()),
    openWebLayer: (config, policy) => phone.openWebLayer(config, policy),
    setWebLayerRate: (id, fps) =>
      phone.setWebLayerRate(id, fps < MAX_WEB_LAYER_FPS ? fps : media.fullWebLayerFps),
    closeWebLayer: (id) => phone.closeWebLayer(id),
    runWebLayerScript: (id, script) => phone.runWebLayerScript(id, script),
  };
}
