import type { DeviceEvents, DeviceLayer, EncoderConfig, Encoders } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../lib/state/store';

const KEYFRAME_INTERVAL_SECONDS = 2;
/** Lower values starve keyframes. */
const PEAK_BITRATE_RATIO = 1.2;
const RESTART_DELAY_MS = 500;
/** An encoder that fails again sooner than this has not recovered. */
const STABLE_AFTER_MS = 2000;

export interface DeviceEncoders extends Encoders {
  isRestarting: ReadonlyStore<boolean>;
  /** Treats the running encoders as failed. */
  scheduleRestart(): void;
  /**
   * Replaces the encoders, which discards the frames that they hold. `onFlushed` runs once new ones have
   * started, and never after `stop`.
   */
  flushFrames(onFlushed: () => void): void;
}

/** The device's hardware encoders. One that fails after its start is restarted until it works. */
export function createDeviceEncoders(device: DeviceLayer, deviceEvents: DeviceEvents): DeviceEncoders {
  const isRestarting = createStore(() => false);
  let runningConfig: EncoderConfig | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingFlush: { onFlushed: () => void } | undefined;

  function scheduleRestart(): void {
    if (!runningConfig) return;
    device.stopEncoders();
    isRestarting.setState(true);
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartEncoders, RESTART_DELAY_MS);
  }

  function restartEncoders(): void {
    restartTimer = setTimeout(() => isRestarting.setState(false), STABLE_AFTER_MS);
    if (!runningConfig) return;
    // Encoders that were already starting when a flush was requested may hold older frames.
    const flush = pendingFlush;
    device.startEncoders(runningConfig).then(() => {
      if (flush !== pendingFlush) return;
      pendingFlush = undefined;
      flush?.onFlushed();
    }, scheduleRestart);
  }

  deviceEvents.on('onEncoderError', scheduleRestart);

  return {
    isRestarting,
    scheduleRestart,
    flushFrames: (onFlushed) => {
      if (!runningConfig) return;
      pendingFlush = { onFlushed };
      device.stopEncoders();
      clearTimeout(restartTimer);
      restartEncoders();
    },
    start: async ({ videoCodec, video, bitrateKbps, audio }) => {
      if (!video || !audio) throw new Error('start needs config.video and config.audio');
      runningConfig = {
        ...video,
        videoCodec,
        keyframeIntervalSeconds: KEYFRAME_INTERVAL_SECONDS,
        videoBitrateKbps: bitrateKbps,
        peakBitrateRatio: PEAK_BITRATE_RATIO,
        audioBitrateKbps: audio.bitrateKbps,
        sampleRateHz: audio.sampleRateHz,
        channelCount: audio.channelCount,
      };
      await device.startEncoders(runningConfig);
    },
    stop: () => {
      runningConfig = undefined;
      pendingFlush = undefined;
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
