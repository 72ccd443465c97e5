import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { noop, retry } from 'es-toolkit';
import { findFreeTcpPort, startTcpServer, type TcpServer } from './tcp';
import { LOOPBACK_ADDRESS } from './udp';

const INPUT_ARGUMENTS = '-v fatal -nostdin -analyzeduration 300000 -fpsprobesize 0 -listen 1';
const OUTPUT_ARGUMENTS =
  '-c copy -pes_payload_size 0 -max_interleave_delta 500000 -flush_packets 1 -f mpegts -';
const STARTUP_RETRIES = { retries: 200, delay: 25 };

export interface RtmpListenerOptions {
  /** Receives the stream as MPEG-TS. */
  onData(data: Buffer): void;
  /** A connection counts from its first media. */
  onConnectionChange?(isConnected: boolean): void;
}

/**
 * An RTMP server that takes any app and key. A new publisher replaces the previous one, as on the platforms.
 * ffmpeg serves one connection and exits, so each connection gets a process of its own.
 */
export function startRtmpListener(options: RtmpListenerOptions): Promise<TcpServer> {
  let previousSocket: Socket | undefined;
  let previousExit = Promise.resolve();
  return startTcpServer(0, (socket) => {
    previousSocket?.destroy();
    previousSocket = socket;
    previousExit = previousExit
      .then(() => servePublisher(socket, options))
      .catch(console.error)
      .finally(() => socket.destroy());
  });
}

/** Resolves when ffmpeg has exited. */
async function servePublisher(socket: Socket, options: RtmpListenerOptions): Promise<void> {
  const port = await findFreeTcpPort();
  const commandLine = `${INPUT_ARGUMENTS} -i rtmp://${LOOPBACK_ADDRESS}:${port} ${OUTPUT_ARGUMENTS}`;
  const ffmpeg = spawn('ffmpeg', commandLine.split(' '), { stdio: ['ignore', 'pipe', 'ignore'] });
  const exited = once(ffmpeg, 'close');
  let hasMedia = false;
  ffmpeg.stdout.on('data', (data: Buffer) => {
    if (!hasMedia) options.onConnectionChange?.(true);
    hasMedia = true;
    options.onData(data);
  });
  try {
    const upstream = await retry(() => connectToPort(port), STARTUP_RETRIES);
    socket.on('close', () => upstream.end());
    if (socket.destroyed) upstream.destroy();
    else socket.pipe(upstream).pipe(socket);
    await exited;
  } finally {
    ffmpeg.kill('SIGKILL');
    if (hasMedia) options.onConnectionChange?.(false);
  }
}

async function connectToPort(port: number): Promise<Socket> {
  const socket = connect({ host: LOOPBACK_ADDRESS, port, noDelay: true });
  await once(socket, 'connect');
  return socket.on('error', noop);
}
