import { describe, expect } from 'vitest';
import { test } from './support/fixtures';
import { CELLULAR_ADDRESS, createRtmpServerConfig, createServerConfig } from './support/test-core';

/** Returns each link's last result, by link id. */
async function runConnectionTest(core, server, isThorough = true) {
  core.send({ type: 'startConnectionTest', server, isThorough });
  await core.waitForEvent('connectionTestFinished');
  const steps = core.getEvents('connectionTestStep').filter(({ result }) => result !== 'skipped');
  return Object.fromEntries(steps.map(({ linkId, result }) => [linkId, result]));
}

const startReceiver = async (servers) => servers.startReceiver((await servers.startListener()).port);

async function startServerWithRelays(core, servers) {
  const { port } = await startReceiver(servers);
  const links = [
    { id: 'relay:working', host: '127.0.0.1', port: (await servers.startCapture(port)).port },
    { id: 'relay:cut', host: '127.0.0.1', port: (await servers.startSilentServer()).port },
  ];
  core.send({ type: 'setRelayLinks', links });
  return createServerConfig({ port, bonding: true });
}

describe.concurrent('a thorough connection test', () => {
  test('finds a relay whose uplink is cut', async ({ core, servers }) => {
    expect(await runConnectionTest(core, await startServerWithRelays(core, servers))).toEqual({
      wifi: 'passed',
      cellular: 'passed',
      'relay:working': 'passed',
      'relay:cut': 'failed',
    });
  });

  test('is the only kind that uses relays', async ({ core, servers }) => {
    const results = await runConnectionTest(core, await startServerWithRelays(core, servers), false);
    expect(results).toEqual({ wifi: 'passed', cellular: 'passed' });
  });

  test('tells a throttled link from a free one', async ({ core, servers }) => {
    const emulator = await servers.startEmulator((await startReceiver(servers)).port);
    emulator.setConditions(CELLULAR_ADDRESS, { rateKbps: 200 });
    await runConnectionTest(core, createServerConfig({ port: emulator.port, bonding: true }));

    const getRateKbps = (id) =>
      core.getEvents('connectionTestRate').find(({ linkId }) => linkId === id).rateKbps;
    expect(getRateKbps('cellular')).toBeLessThan(Math.min(1000, getRateKbps('wifi')));
  });

  test('finds a cut spare link with plain SRT', async ({ core, servers }) => {
    const emulator = await servers.startEmulator((await servers.startListener()).port);
    emulator.setConditions(CELLULAR_ADDRESS, { isUplinkCut: true });
    const results = await runConnectionTest(core, createServerConfig({ port: emulator.port }));
    expect(results).toEqual({ wifi: 'passed', cellular: 'failed' });
  });

  test.for([
    { isUplinkCut: false, expected: 'passed' },
    { isUplinkCut: true, expected: 'failed' },
  ])(
    'with RTMP, a spare link has $expected if its cut is $isUplinkCut',
    async ({ isUplinkCut, expected }, { core, servers }) => {
      const emulator = await servers.startTcpEmulator((await servers.startNginxRtmp()).port);
      emulator.setConditions(CELLULAR_ADDRESS, { isUplinkCut });
      const results = await runConnectionTest(core, createRtmpServerConfig({ port: emulator.port }));
      expect(results).toEqual({ wifi: 'passed', cellular: expected });
    },
  );
});
