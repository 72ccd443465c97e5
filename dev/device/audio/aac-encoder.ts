import type { EncoderConfig } from 'stream-engine';
import { openBackendSocket } from '../../backend-client';

/** ffmpeg's encoder emits one frame before the first input sample. */
export const PRIMING_LENGTH = 1024;

export interface AacEncoder {
  /** Takes interleaved 16-bit samples. Does nothing after `close`. */
  encodeFrame(pcm: Uint8Array<ArrayBuffer>): void;
  close(): void;
}

/** Encodes through ffmpeg in the backend. */
export async function startAacEncoder(
  { sampleRateHz, channelCount, audioBitrateKbps }: EncoderConfig,
  onFrame: (data: Uint8Array) => void,
  onError: (message: string) => void,
): Promise<AacEncoder> {
  const socket = openBackendSocket('aac', { sampleRateHz, channelCount, bitrateKbps: audioBitrateKbps });
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onclose = () => reject(new Error('The backend refused the AAC encoder socket'));
  });

  socket.onclose = () => onError('The AAC encoder exited');
  socket.onmessage = ({ data }) => onFrame(new Uint8Array(data));

  return {
    encodeFrame: (pcm) => {
      if (socket.readyState === WebSocket.OPEN) socket.send(pcm);
    },
    close: () => {
      socket.onclose = null;
      socket.close();
    },
  };
}
