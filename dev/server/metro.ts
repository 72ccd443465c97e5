import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { createProxyServer } from 'http-proxy-3';
import { DEV_DIRECTORY, spawnExpo } from './expo-cli';
import type { Frontend } from './routes';

const READY_LINE = 'Waiting on';

export interface Metro extends Frontend {
  close(): Promise<unknown>;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, 'localhost'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs Metro on a free loopback port and proxies to it, so that the page and the backend share an origin. */
export async function startMetro(): Promise<Metro> {
  const port = await findFreePort();
  const expo = spawnExpo(DEV_DIRECTORY, ['start', '--web', '--localhost', '--port', String(port)]);
  const exited = once(expo, 'exit');
  process.once('exit', () => expo.kill());

  await new Promise<void>((resolve, reject) => {
    expo.once('exit', () => reject(new Error('Metro did not start. The cause is printed above.')));
    // The start-up lines name Metro's own address, where the page would have no backend.
    let isReady = false;
    createInterface({ input: expo.stdout }).on('line', (line) => {
      if (isReady) console.log(line);
      isReady ||= line.includes(READY_LINE);
      if (isReady) resolve();
    });
  });

  const proxy = createProxyServer({ target: `http://localhost:${port}` });
  proxy.on('error', (_error, _request, client) => client.destroy());
  return {
    handleRequest: (request, response) => proxy.web(request, response),
    handleUpgrade: (request, socket, head) => proxy.ws(request, socket, head),
    close: () => {
      expo.kill();
      return exited;
    },
  };
}
