import type { EncoderConfig } from 'stream-engine';
import { openBackendSocket } from '../../backend-client';
import type { EncoderCallbacks } from '../video-encoder';

const SAMPLES_PER_FRAME = 1024;
/** ffmpeg's encoder emits one frame before the first input sample. */
const PRIMING_SAMPLES = 1024;

export interface AacEncoder {
  /** Takes an unbroken sequence of interleaved blocks. `captureTimeUs` is the time of the first sample. */
  encodeSamples(samples: Int16Array<ArrayBuffer>, captureTimeUs: number): void;
  close(): void;
}

/** Encodes through ffmpeg in the backend. */
export async function startAacEncoder(
  { sampleRateHz, channelCount, audioBitrateKbps }: EncoderConfig,
  { onFrame, onError }: EncoderCallbacks,
): Promise<AacEncoder> {
  const socket = openBackendSocket('aac', { sampleRateHz, channelCount, bitrateKbps: audioBitrateKbps });
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onclose = () => reject(new Error('The backend refused the AAC encoder socket'));
  });

  let startTimeUs: number | undefined;
  let sampleIndex = -PRIMING_SAMPLES;
  socket.onclose = () => onError('The AAC encoder exited');
  socket.onmessage = ({ data }) => {
    onFrame(new Uint8Array(data), (startTimeUs ?? 0) + (sampleIndex * 1e6) / sampleRateHz);
    sampleIndex += SAMPLES_PER_FRAME;
  };

  return {
    encodeSamples: (samples, captureTimeUs) => {
      startTimeUs ??= captureTimeUs;
      socket.send(samples);
    },
    close: () => {
      socket.onclose = null;
      socket.close();
    },
  };
}
