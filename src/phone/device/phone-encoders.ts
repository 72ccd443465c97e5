import { once } from 'es-toolkit';
import type { DeviceLayer, EncoderSetup, StreamVideoCodec } from 'stream-engine';
import type { Phone } from 'stream-engine/native';
import { reportError } from '../native/recovered-errors';

const HEVC_PROBE_SIZE = { widthPx: 1280, heightPx: 720 };

type PhoneEncoders = Pick<
  DeviceLayer,
  'isHevcSupported' | 'startEncoders' | 'stopEncoders' | 'setVideoBitrate'
>;

/** Starts the encoders with the first of `listSetups` that the phone accepts. */
export function createPhoneEncoders(
  phone: Phone,
  listSetups: (codec: StreamVideoCodec) => EncoderSetup[],
): PhoneEncoders {
  let currentStart: { videoBitrateKbps: number } | undefined;

  return {
    isHevcSupported: once(() =>
      phone.hasHardwareHevcEncoder(HEVC_PROBE_SIZE.widthPx, HEVC_PROBE_SIZE.heightPx),
    ),
    startEncoders: async (config) => {
      const start = { videoBitrateKbps: config.videoBitrateKbps };
      currentStart = start;
      let lastError: unknown = new Error(`The device has no ${config.videoCodec} encoder`);
      for (const setup of listSetups(config.videoCodec)) {
        if (start !== currentStart) return;
        try {
          return await phone.startEncoders({ ...config, ...start }, setup);
        } catch (error) {
          reportError(`phone.startEncoders ${JSON.stringify(setup)}`, error);
          lastError = error;
        }
      }
      throw lastError;
    },
    stopEncoders: () => {
      currentStart = undefined;
      phone.stopEncoders();
    },
    setVideoBitrate: (bitrateKbps) => {
      if (currentStart) currentStart.videoBitrateKbps = bitrateKbps;
      phone.setVideoBitrate(bitrateKbps);
    },
  };
}
