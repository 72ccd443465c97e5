import { describe, expect } from 'vitest';
import { getPacketType, PACKET_TYPES } from '../../dev/network/packets';
import { FAILURE_CASES } from './support/failure-cases';
import { PASSPHRASE, test } from './support/fixtures';
import { CELLULAR_ADDRESS, createServerConfig, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

const ALL_STEPS = ['lookup', 'registration', 'roundTrip', 'handshake', 'passphrase', 'streamId'];

function runConnectionTest(core, server) {
  const index = core.getEvents('connectionTestFinished').length;
  core.send({ type: 'startConnectionTest', server: createServerConfig(server) });
  return core.waitForEvent('connectionTestFinished', index);
}

const getSteps = (core, linkId) =>
  core.getEvents('connectionTestStep').filter((event) => event.linkId === linkId);
const formatSteps = (core, linkId) => getSteps(core, linkId).map(({ step, result }) => `${step} ${result}`);

async function startBondedServer(servers) {
  const listener = await servers.startListener({ passphrase: PASSPHRASE });
  const emulator = await servers.startEmulator((await servers.startReceiver(listener.port)).port);
  return {
    listener,
    emulator,
    server: { port: emulator.port, bonding: true, passphrase: PASSPHRASE, streamId: 'walk' },
  };
}

describe.concurrent('the connection test', () => {
  test('passes every step on every link with one connection and no media', async ({ core, servers }) => {
    const { listener, server } = await startBondedServer(servers);
    await runConnectionTest(core, { ...server, latencyMs: 20 });

    expect(formatSteps(core, 'wifi')).toEqual(ALL_STEPS.map((step) => `${step} passed`));
    expect(formatSteps(core, 'cellular')).toEqual(formatSteps(core, 'wifi'));
    await waitFor(() => expect(listener.connectionChanges).toEqual([true, false]));
    expect(listener.chunks).toEqual([]);
  });

  test('tells a dead link from a slow one', async ({ core, servers }) => {
    const { emulator, server } = await startBondedServer(servers);
    emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: true });
    emulator.setConditions(CELLULAR_ADDRESS, { delayMs: 50 });
    await runConnectionTest(core, server);

    expect(formatSteps(core, 'wifi')).toEqual(['lookup passed', 'registration failed']);
    expect(formatSteps(core, 'cellular').at(-1)).toBe('streamId passed');
    expect(getSteps(core, 'cellular')[2].rttMs).toBeGreaterThanOrEqual(100);
  });

  test('passes when the reply to a registration is lost', async ({ core, servers }) => {
    const receiver = await servers.startReceiver((await servers.startListener()).port);
    const capture = await servers.startCapture(receiver.port);
    capture.dropReplies(1);
    await runConnectionTest(core, { port: capture.port, bonding: true });

    expect(formatSteps(core, 'wifi')).toContain('handshake passed');
    expect(formatSteps(core, 'cellular')).toEqual(formatSteps(core, 'wifi'));
  });

  test('checks only the default route when bonding is off', async ({ core, servers }) => {
    await runConnectionTest(core, { port: (await servers.startListener()).port });

    expect(getSteps(core, 'wifi').map(({ result }) => result)).toEqual([
      'passed',
      'skipped',
      'passed',
      'passed',
      'skipped',
      'skipped',
    ]);
    expect(getSteps(core, 'cellular')).toEqual([]);
  });

  test('passes against MediaMTX', async ({ core, servers }) => {
    const { port } = await servers.startMediaMtx();
    await runConnectionTest(core, { port, passphrase: PASSPHRASE, streamId: 'publish:live' });
    expect(formatSteps(core, 'wifi').at(-1)).toBe('streamId passed');
  });

  for (const { name, step, cause, startServer } of FAILURE_CASES) {
    test(`${name} fails at ${step}`, async ({ core, servers }) => {
      await runConnectionTest(core, await startServer(servers));
      expect(getSteps(core, 'wifi').at(-1)).toMatchObject({ step, result: 'failed', cause });
    });
  }

  test('does not run after three refusals in a minute', async ({ core, servers }) => {
    const { port } = await servers.startListener({ passphrase: PASSPHRASE });
    const reasons = [];
    for (let attempt = 0; attempt < 4; attempt++)
      reasons.push((await runConnectionTest(core, { port })).abortReason);
    expect(reasons).toEqual([undefined, undefined, undefined, 'tooManyRefusals']);
  });

  test('does not run without a network', async ({ core, servers }) => {
    core.send({ type: 'setNetworks', networks: [] });
    const { port } = await servers.startSilentServer();
    expect(await runConnectionTest(core, { port })).toMatchObject({ abortReason: 'noNetwork' });
  });

  test('does not run during a stream', async ({ core, servers }) => {
    const { port } = await servers.startListener();
    core.startStream({ port });
    expect(await runConnectionTest(core, { port })).toMatchObject({ abortReason: 'streamActive' });
  });

  test('closes a connection that the server confirms after a cancellation', async ({ core, servers }) => {
    const capture = await servers.startCapture((await servers.startListener()).port);
    const emulator = await servers.startEmulator(capture.port);
    emulator.setConditions(WIFI_ADDRESS, { delayMs: 200 });
    capture.dropPackets((packet) => {
      const isConclusion =
        getPacketType(packet) === PACKET_TYPES.srtHandshake && packet.readInt32BE(36) === -1;
      if (isConclusion) core.send({ type: 'cancelConnectionTest' });
      return false;
    });
    core.send({ type: 'startConnectionTest', server: createServerConfig({ port: emulator.port }) });

    await waitFor(async () =>
      expect((await capture.takePackets()).map(getPacketType)).toContain(PACKET_TYPES.srtShutdown),
    );
  });

  test('gives way to a stream that starts while it is connected', async ({ core, servers }) => {
    const listener = await servers.startListener({
      onConnectionChange: (isConnected) => {
        if (isConnected && core.getEvents('connectionTestFinished').length === 0)
          core.startStream({ port: listener.port });
      },
    });

    expect(await runConnectionTest(core, { port: listener.port })).toMatchObject({
      abortReason: 'streamActive',
    });
    await core.waitForEvent('connected');
  });
});
