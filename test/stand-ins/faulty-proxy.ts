import { connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { startTcpServer } from '../../dev/network/tcp';

const ERROR_PAGE_HTML = '<body style="background: #f0f"><h1>502 Bad Gateway</h1>';

/** How a failing service treats a new connection. */
export const SERVER_FAULTS = {
  refuses: (socket: Socket) => void socket.resetAndDestroy(),
  hangs: (socket: Socket) => void socket.resume(),
  'answers 502': (socket: Socket) =>
    void socket.once('data', () =>
      socket.end(
        `HTTP/1.1 502 Bad Gateway\r\ncontent-type: text/html\r\nconnection: close\r\n\r\n${ERROR_PAGE_HTML}`,
      ),
    ),
};

export type ServerFault = keyof typeof SERVER_FAULTS;
export const SERVER_FAULT_NAMES = Object.keys(SERVER_FAULTS) as ServerFault[];

/** Forwards TCP connections to the loopback server of `upstreamUrl`, unless a fault is set. */
export async function startFaultyProxy(upstreamUrl: string) {
  const upstream = new URL(upstreamUrl);
  const sockets = new Set<Socket>();
  let currentFault: ServerFault | undefined;
  const server = await startTcpServer(0, (socket) => {
    sockets.add(socket);
    if (currentFault) SERVER_FAULTS[currentFault](socket);
    else pipeline(socket, connect(Number(upstream.port), upstream.hostname), socket, noop);
  });
  return {
    close: server.close,
    redirectUrl: (url: string) => url.replace(upstream.host, `${upstream.hostname}:${server.port}`),
    /** Also drops the open connections. */
    setFault: (fault: ServerFault | undefined) => {
      currentFault = fault;
      for (const socket of sockets) socket.destroy();
      sockets.clear();
    },
  };
}
