import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { once as callOnce, noop, retry } from 'es-toolkit';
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
  let publisher: Socket | undefined;

  function setPublisher(socket: Socket | undefined): void {
    if (publisher) options.onConnectionChange?.(false);
    publisher?.destroy();
    publisher = socket;
    if (publisher) options.onConnectionChange?.(true);
  }

  return startTcpServer(0, async (socket) => {
    const startPublishing = callOnce(() => setPublisher(socket));
    await serveConnection(socket, (data) => {
      startPublishing();
      if (socket === publisher) options.onData(data);
    }).catch(console.error);
    socket.destroy();
    if (socket === publisher) setPublisher(undefined);
  });
}

/** Resolves when ffmpeg has exited. */
async function serveConnection(socket: Socket, onData: (data: Buffer) => void): Promise<void> {
  const port = await findFreeTcpPort();
  const commandLine = `${INPUT_ARGUMENTS} -i rtmp://${LOOPBACK_ADDRESS}:${port} ${OUTPUT_ARGUMENTS}`;
  const ffmpeg = spawn('ffmpeg', commandLine.split(' '), { stdio: ['ignore', 'pipe', 'ignore'] });
  const exited = once(ffmpeg, 'close');
  ffmpeg.stdout.on('data', onData);
  try {
    const upstream = await retry(() => connectToPort(port), STARTUP_RETRIES);
    socket.on('close', () => upstream.end());
    if (socket.destroyed) upstream.destroy();
    else socket.pipe(upstream).pipe(socket);
    await exited;
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}

async function connectToPort(port: number): Promise<Socket> {
  const socket = connect({ host: LOOPBACK_ADDRESS, port, noDelay: true });
  await once(socket, 'connect');
  return socket.on('error', noop);
}
