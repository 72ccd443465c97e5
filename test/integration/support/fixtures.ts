import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from 'vitest';
import { startLinkEmulator } from '../../../dev/network/link-emulator';
import { type SrtlaReceiverOptions, startSrtlaReceiver } from '../../../dev/network/srtla-receiver';
import { startTcpServer } from '../../../dev/network/tcp';
import { startTcpLinkEmulator } from '../../../dev/network/tcp-link-emulator';
import { type Clip, type PlayOptions, playClip } from './clip';
import { startMediaMtx } from './mediamtx';
import { startPacketCapture } from './packet-capture';
import { startMediaMtxRtmp, startNginxRtmp } from './rtmp-servers';
import { CELLULAR_ADDRESS, startTestCore, WIFI_ADDRESS } from './test-core';
import { startTestListener } from './test-listener';

export const PASSPHRASE = 'madeUpPass12';

/** Everything that these fixtures start is closed after the test. */
export const test = baseTest.extend<{
  directory: string;
  /** Runs `core` in a process group of its own. */
  isCoreDetached: boolean;
  core: ReturnType<typeof startTestCore>;
  /** Plays a clip into `core` until the test ends. */
  loopClip: (clip: Clip, options?: PlayOptions) => void;
  servers: ReturnType<typeof createServerFactory>;
}>({
  directory: async ({ task }, use) => {
    const directory = await mkdtemp(path.join(tmpdir(), `irl-test-${task.id}-`));
    await use(directory);
    await rm(directory, { recursive: true });
  },
  isCoreDetached: false,
  core: async ({ isCoreDetached }, use) => {
    const core = startTestCore({ detached: isCoreDetached });
    await use(core);
    await core.close();
    // A sanitizer report gives another exit code.
    expect(await core.exited).toBeOneOf([0, 'SIGKILL']);
  },
  loopClip: async ({ core }, use) => {
    const controller = new AbortController();
    await use((clip, options) => void playClip(core, clip, { ...options, signal: controller.signal }));
    controller.abort();
  },
  servers: async ({ directory }, use) => {
    const factory = createServerFactory(directory);
    await use(factory);
    await factory.closeAll();
  },
});

function createServerFactory(directory: string) {
  const servers: { close(): Promise<void> }[] = [];
  const register = <Server extends { close(): Promise<void> }>(server: Server) => {
    servers.push(server);
    return server;
  };

  return {
    startListener: async (options?) => register(await startTestListener(options)),
    startReceiver: async (srtPort: number, options?: Partial<SrtlaReceiverOptions>) =>
      register(await startSrtlaReceiver({ srtPort, ...options })),
    startEmulator: async (port: number) =>
      register(
        await startLinkEmulator({
          upstream: { host: '127.0.0.1', port },
          linkAddresses: [WIFI_ADDRESS, CELLULAR_ADDRESS],
        }),
      ),
    startCapture: async (upstreamPort: number) => register(await startPacketCapture(upstreamPort)),
    startSilentServer: async () => register(await startPacketCapture()),
    startMediaMtx: async () => register(await startMediaMtx(directory, PASSPHRASE)),
    startMediaMtxRtmp: async (certificateName?: string) =>
      register(await startMediaMtxRtmp(directory, certificateName)),
    startNginxRtmp: async (port?: number) => register(await startNginxRtmp(directory, port)),
    startTcpServer: async (onConnection) => register(await startTcpServer(0, onConnection)),
    startTcpEmulator: async (port: number) =>
      register(
        await startTcpLinkEmulator({
          upstream: { host: '127.0.0.1', port },
          linkAddresses: [WIFI_ADDRESS, CELLULAR_ADDRESS],
        }),
      ),
    closeAll: () => Promise.all(servers.map((server) => server.close())),
  };
}
