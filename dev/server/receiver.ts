import { createNanoEvents, type Emitter } from 'nanoevents';
import type { WebSocket } from 'ws';
import { LOCAL_RECEIVER } from '../environment/local-receiver';
import { startRtmpListener } from '../network/rtmp-listener';
import { startSrtListener } from '../network/srt-listener';
import { startSrtlaReceiver } from '../network/srtla-receiver';
import { type Endpoint, LOOPBACK_ADDRESS, startUdpServer } from '../network/udp';

interface ReceiverEvents {
  /** MPEG-TS, at its play time. */
  data(data: Buffer): void;
  connectionChange(isConnected: boolean): void;
}

/** An SRTLA receiver in front of a libsrt listener, and an RTMP server. */
export interface Receiver {
  events: Emitter<ReceiverEvents>;
  /** The real endpoint behind a port of `LOCAL_RECEIVER.host`. Nothing answers on an unknown port. */
  resolvePort(port: number): Endpoint;
  close(): Promise<unknown>;
}

export async function startReceiver(passphrase: string | undefined): Promise<Receiver> {
  const events = createNanoEvents<ReceiverEvents>();
  const handlers = {
    onData: (data: Buffer) => events.emit('data', data),
    onConnectionChange: (isConnected: boolean) => events.emit('connectionChange', isConnected),
  };
  const listener = await startSrtListener({ passphrase, ...handlers });
  const rtmpListener = await startRtmpListener(handlers);
  const srtlaReceiver = await startSrtlaReceiver({ srtPort: listener.port });
  const silentServer = await startUdpServer(0, () => {});
  const realPorts: Record<number, number> = {
    [LOCAL_RECEIVER.srtPort]: listener.port,
    [LOCAL_RECEIVER.srtlaPort]: srtlaReceiver.port,
    [LOCAL_RECEIVER.rtmpPort]: rtmpListener.port,
  };
  return {
    events,
    resolvePort: (port) => ({ host: LOOPBACK_ADDRESS, port: realPorts[port] ?? silentServer.port }),
    close: () =>
      Promise.all([srtlaReceiver.close(), listener.close(), rtmpListener.close(), silentServer.close()]),
  };
}

/** Sends one connection's stream, then closes: the next one has timestamps and a format of its own. */
export function serveViewer(socket: WebSocket, { events }: Receiver): void {
  const stopData = events.on('data', (data) => socket.send(data));
  const stopConnectionChanges = events.on('connectionChange', (isConnected) => {
    if (!isConnected) socket.close();
  });
  socket.on('close', stopData).on('close', stopConnectionChanges);
}
