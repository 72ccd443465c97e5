import { spawn } from 'node:child_process';
import type { WebSocket } from 'ws';
import { getParameter } from './routes';

const ADTS_HEADER_BYTES = 7;

/** Returns a function that takes an ADTS stream in chunks of any size. */
export function createAdtsSplitter(onFrame: (frame: Buffer) => void): (chunk: Buffer) => void {
  let pending = Buffer.alloc(0);
  return (chunk) => {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= ADTS_HEADER_BYTES) {
      const frameBytes = (pending.readUIntBE(3, 3) >> 5) & 0x1fff;
      if (pending.length < frameBytes) return;
      onFrame(pending.subarray(0, frameBytes));
      pending = pending.subarray(frameBytes);
    }
  };
}

/** Takes interleaved 16-bit PCM and sends one ADTS frame per message. Chromium on Linux has no AAC encoder. */
export function serveAacEncoder(socket: WebSocket, query: URLSearchParams): void {
  const getNumber = (name: string): number => Number(getParameter(query, name));
  const input = `-probesize 32 -f s16le -ar ${getNumber('sampleRateHz')} -ac ${getNumber('channelCount')} -i pipe:0`;
  const output = `-c:a aac -aac_coder fast -b:a ${getNumber('bitrateKbps')}k -flush_packets 1 -f adts pipe:1`;
  const ffmpeg = spawn('ffmpeg', `-loglevel error ${input} ${output}`.split(' '), {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const closeSocket = (): void => socket.close();
  ffmpeg.on('error', closeSocket).on('close', closeSocket).stdin.on('error', closeSocket);
  ffmpeg.stdout.on(
    'data',
    createAdtsSplitter((frame) => socket.send(frame)),
  );
  socket.on('message', (samples) => ffmpeg.stdin.write(samples)).on('close', () => ffmpeg.stdin.end());
}
