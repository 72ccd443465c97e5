import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { findFreeUdpPort, LOOPBACK_ADDRESS } from './udp';

export interface TcpServer {
  port: number;
  /** Also destroys the open connections. */
  close(): Promise<void>;
}

/** Listens on the loopback address. Port 0 picks a free port. A socket's error shows only as its `close`. */
export async function startTcpServer(
  port: number,
  onConnection: (socket: Socket) => void,
): Promise<TcpServer> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('error', noop).on('close', () => sockets.delete(socket));
    onConnection(socket);
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}

/** For a child process to bind. It comes from the range of `findFreeUdpPort`, for the same reason. */
export async function findFreeTcpPort(): Promise<number> {
  try {
    const server = await startTcpServer(await findFreeUdpPort(), noop);
    await server.close();
    return server.port;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return findFreeTcpPort();
  }
}
