import type { DeviceEvents, DeviceLayer, EncoderConfig, Encoders } from 'stream-engine';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../state/store';

const KEYFRAME_INTERVAL_SECONDS = 2;
const RESTART_DELAY_MS = 500;
/** An encoder that fails again sooner than this has not recovered. */
const STABLE_AFTER_MS = 2000;

type VideoFormat = Pick<EncoderConfig, 'widthPx' | 'heightPx' | 'fps'>;

export interface DeviceEncoders extends Encoders {
  isRestarting: ReadonlyStore<boolean>;
  /** Applies to the next `start`. */
  setVideoFormat(format: VideoFormat): void;
}

/** The device's hardware encoders. One that fails during a stream is restarted until it works. */
export function createDeviceEncoders(device: DeviceLayer, deviceEvents: DeviceEvents): DeviceEncoders {
  const isRestarting = createStore(() => false);
  let videoFormat: VideoFormat | undefined;
  let runningConfig: EncoderConfig | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRestart(): void {
    if (!runningConfig) return;
    device.stopEncoders();
    isRestarting.setState(true);
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartEncoders, RESTART_DELAY_MS);
  }

  function restartEncoders(): void {
    restartTimer = setTimeout(() => isRestarting.setState(false), STABLE_AFTER_MS);
    if (runningConfig) device.startEncoders(runningConfig).catch(scheduleRestart);
  }

  deviceEvents.on('onEncoderError', scheduleRestart);

  return {
    isRestarting,
    setVideoFormat: (format) => {
      videoFormat = format;
    },
    start: async ({ videoCodec, bitrateKbps, audio }) => {
      if (!videoFormat || !audio) throw new Error('start needs a video format and config.audio');
      runningConfig = {
        ...videoFormat,
        videoCodec,
        keyframeIntervalSeconds: KEYFRAME_INTERVAL_SECONDS,
        videoBitrateKbps: bitrateKbps,
        audioBitrateKbps: audio.bitrateKbps,
        sampleRateHz: audio.sampleRateHz,
        channelCount: audio.channelCount,
      };
      await device.startEncoders(runningConfig);
    },
    stop: () => {
      runningConfig = undefined;
      clearTimeout(restartTimer);
      device.stopEncoders();
      isRestarting.setState(false);
    },
    setBitrate: (videoBitrateKbps) => {
      if (runningConfig) runningConfig = { ...runningConfig, videoBitrateKbps };
      device.setVideoBitrate(videoBitrateKbps);
    },
  };
}
