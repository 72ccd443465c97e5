import type { DeviceEvents, DeviceLayer, EncoderConfig, Encoders } from 'stream-engine';

const RESTART_DELAY_MS = 500;

type VideoFormat = Pick<EncoderConfig, 'widthPx' | 'heightPx' | 'fps'>;

export interface DeviceEncoders extends Encoders {
  /** Applies to the next `start`. */
  setVideoFormat(format: VideoFormat): void;
}

/** The device's hardware encoders. One that fails during a stream is restarted until it works. */
export function createDeviceEncoders(device: DeviceLayer, deviceEvents: DeviceEvents): DeviceEncoders {
  let videoFormat: VideoFormat | undefined;
  let runningConfig: EncoderConfig | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRestart(): void {
    if (!runningConfig) return;
    device.stopEncoders();
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      if (runningConfig) device.startEncoders(runningConfig).catch(scheduleRestart);
    }, RESTART_DELAY_MS);
  }

  deviceEvents.on('onEncoderError', scheduleRestart);

  return {
    setVideoFormat: (format) => {
      videoFormat = format;
    },
    start: async ({ videoCodec, bitrateKbps, audio }) => {
      if (!videoFormat || !audio) throw new Error('start needs a video format and config.audio');
      runningConfig = {
        ...videoFormat,
        videoCodec,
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
    },
    setBitrate: (videoBitrateKbps) => {
      if (runningConfig) runningConfig = { ...runningConfig, videoBitrateKbps };
      device.setVideoBitrate(videoBitrateKbps);
    },
  };
}
