import { readFileSync } from 'node:fs';
import { TLSSocket } from 'node:tls';
import { describe, expect, inject } from 'vitest';
import { findFreeTcpPort } from '../../dev/network/tcp';
import { SERVER_FAULTS } from '../stand-ins/faulty-proxy';
import { encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { STREAM_KEY } from './support/rtmp-servers';
import { createRtmpServerConfig, startTestCore, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

const useTlsPort = (server) => ({ protocol: 'rtmps', port: server.tlsPort });

const FAILURE_CASES = [
  {
    name: 'an unknown host',
    step: 'lookup',
    cause: 'unknownHost',
    // The empty label fails without a DNS query.
    startServer: async () => ({ host: 'unknown..invalid', port: 1935 }),
  },
  {
    name: 'a closed port',
    step: 'roundTrip',
    cause: 'portBlocked',
    startServer: async () => ({ port: await findFreeTcpPort() }),
  },
  {
    name: 'a server that hangs',
    step: 'rtmpHandshake',
    cause: 'noResponse',
    startServer: async (servers) => ({ port: (await servers.startTcpServer(SERVER_FAULTS.hangs)).port }),
  },
  {
    name: 'a proxy that answers 502',
    step: 'rtmpHandshake',
    cause: 'rtmpUnsupported',
    startServer: async (servers) => ({
      port: (await servers.startTcpServer(SERVER_FAULTS['answers 502'])).port,
    }),
  },
  {
    name: 'a self-signed certificate',
    step: 'certificate',
    cause: 'certificateRefused',
    startServer: async (servers) => useTlsPort(await servers.startMediaMtxRtmp('self-signed')),
  },
  {
    name: 'a certificate for another name',
    step: 'certificate',
    cause: 'certificateRefused',
    startServer: async (servers) => useTlsPort(await servers.startMediaMtxRtmp('other-host')),
  },
  {
    name: 'a certificate that lacks the numeric address',
    step: 'certificate',
    cause: 'certificateRefused',
    startServer: async (servers) => ({ ...useTlsPort(await servers.startMediaMtxRtmp()), host: '127.0.0.1' }),
  },
  {
    name: 'rtmps to an RTMP port',
    step: 'certificate',
    cause: 'tlsFailed',
    startServer: async (servers) => ({ protocol: 'rtmps', port: (await servers.startNginxRtmp()).port }),
  },
  {
    name: 'rtmp to an RTMPS port',
    step: 'rtmpHandshake',
    cause: 'rtmpUnsupported',
    startServer: async (servers) => ({ port: (await servers.startMediaMtxRtmp()).tlsPort }),
  },
  {
    name: 'an unknown app',
    step: 'rtmpHandshake',
    cause: 'appRefused',
    startServer: async (servers) => ({ port: (await servers.startNginxRtmp()).port, app: 'other' }),
  },
  {
    name: 'a wrong key',
    step: 'streamKey',
    cause: 'streamKeyRefused',
    startServer: async (servers) => ({
      port: (await servers.startNginxRtmp()).port,
      streamKey: `${STREAM_KEY}4`,
    }),
  },
];

async function runConnectionTest(core, server) {
  core.send({ type: 'startConnectionTest', server: createRtmpServerConfig(server) });
  await core.waitForEvent('connectionTestFinished');
  return core.getEvents('connectionTestStep');
}

describe.concurrent.for(FAILURE_CASES)('$name', ({ step, cause, startServer }) => {
  test(`ends the stream with ${cause}`, async ({ core, servers }) => {
    core.startRtmpStream(await startServer(servers));
    expect(await core.waitForEvent('disconnected')).toMatchObject({ cause, isRetrying: false });
    expect(core.getEvents('connected')).toEqual([]);
    expect(JSON.stringify(core.events)).not.toContain(STREAM_KEY);
  });

  test(`fails the connection test at ${step}`, async ({ core, servers }) => {
    const steps = await runConnectionTest(core, await startServer(servers));
    expect(steps.at(-1)).toMatchObject({ step, result: 'failed', cause });
  });
});

describe.concurrent('RTMP', () => {
  test('a key that is in use is refused', async ({ core, servers, onTestFinished }) => {
    const { port } = await servers.startNginxRtmp();
    const otherCore = startTestCore();
    onTestFinished(otherCore.close);
    otherCore.startRtmpStream({ port });
    await otherCore.waitForEvent('connected');
    core.startRtmpStream({ port });
    expect(await core.waitForEvent('disconnected')).toMatchObject({ cause: 'streamKeyRefused' });
  });

  test('a server that checks the key only after media is reported as closing repeatedly', async ({
    core,
    servers,
    loopClip,
  }) => {
    const clip = await encodeClip('h264');
    core.startRtmpStream({ port: (await servers.startMediaMtxRtmp()).port, streamKey: 'anotherKey' });
    loopClip(clip);
    await core.waitForEvent('disconnected');
    expect(await core.waitForEvent('disconnected', 1)).toMatchObject({ cause: 'closedAfterHandshake' });
    expect(core.getEvents('connected')).toHaveLength(1);
  });

  test('the stream resumes after the server restarts', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const server = await servers.startNginxRtmp();
    core.startRtmpStream({ port: server.port });
    loopClip(clip);
    await core.waitForEvent('connected');
    await server.close();
    expect(await core.waitForEvent('disconnected')).toMatchObject({
      cause: 'closedByServer',
      isRetrying: true,
    });
    await servers.startNginxRtmp(server.port);
    await core.waitForEvent('connected', 1);
  });

  test('the stream moves to cellular when Wi-Fi stops carrying it', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const emulator = await servers.startTcpEmulator((await servers.startMediaMtxRtmp()).tlsPort);
    // Padding fills the emulator's receive buffers soon after the cut.
    const bitrates = { bitrateKbps: 8000, minBitrateKbps: 8000, maxBitrateKbps: 8000 };
    core.startRtmpStream({ protocol: 'rtmps', port: emulator.port }, bitrates);
    loopClip(clip);
    await core.waitForEvent('connected');
    emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: true });

    expect(await core.waitForEvent('disconnected')).toMatchObject({
      cause: 'allLinksDown',
      isRetrying: true,
    });
    await core.waitForEvent('connected', 1);
    expect(core.getEvents('linkChanged').at(-1)).toMatchObject({ linkId: 'cellular', up: true });
  });

  test('the connection test passes each step and puts nothing on air', async ({ core, servers }) => {
    const server = await servers.startMediaMtxRtmp();
    expect(await runConnectionTest(core, useTlsPort(server))).toMatchObject(
      ['lookup', 'roundTrip', 'certificate', 'rtmpHandshake', 'streamKey'].map((step) => ({
        step,
        result: 'passed',
      })),
    );
    await server.waitForLog('closed');
    expect(server.getLog()).not.toContain('is publishing');
  });

  test('TLS names the host in SNI', async ({ core, servers }) => {
    const [cert, key] = ['pem', 'key'].map((type) =>
      readFileSync(`${inject('certificateDirectory')}/trusted.${type}`),
    );
    const serverNames = [];
    const recordServerName = (name, callback) => {
      serverNames.push(name);
      callback(null);
    };
    const { port } = await servers.startTcpServer((socket) =>
      new TLSSocket(socket, { isServer: true, cert, key, SNICallback: recordServerName }).on(
        'error',
        () => {},
      ),
    );
    core.startRtmpStream({ protocol: 'rtmps', port });
    await waitFor(() => expect(serverNames).toEqual(['localhost']));
  });
});
