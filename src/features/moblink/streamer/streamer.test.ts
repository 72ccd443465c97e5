import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { TEST_DESTINATION } from '../../../../test/stand-ins/app';
import { createLinkStat } from '../../../../test/stand-ins/core';
import { CELLULAR, HOTSPOT, launchStreamerApp, WIFI } from '../../../../test/stand-ins/moblink';
import { PEER_ID, RELAY_PEERS } from '../../../../test/stand-ins/moblink-peers';
import { LINK_DOWN_TIMEOUT_MS, TUNNEL_REQUEST_TIMEOUT_MS } from './relay-session';

async function activateDestination({ runtime: { destinations } }, overrides) {
  await destinations.activateDestination(
    await destinations.saveDestination({ ...TEST_DESTINATION, name: 'Other', ...overrides }),
  );
  await vi.advanceTimersByTimeAsync(0);
}

const OTHER_SERVER = { url: 'srtla://other.example.com:5001' };
const listTunnelHosts = (relay) =>
  relay.getRequests('startTunnel').map(({ data }) => data.startTunnel.address);

describe.each(RELAY_PEERS)('a relay that runs $peer', (peer) => {
  async function identifyPeer() {
    const app = await launchStreamerApp();
    const client = app.openClient();
    client.sendText(peer.formatIdentify(client.computeProof()));
    return { ...app, client };
  }

  test('gets only fields that it knows', async () => {
    const { client } = await identifyPeer();
    expect(client.getMessages().slice(1)).toEqual([
      { identified: { result: { ok: {} } } },
      { request: { id: 1, data: { status: {} } } },
      { request: { id: 2, data: { startTunnel: { address: 'relay.example.com', port: 5000 } } } },
    ]);
  });

  test('becomes a link on its network', async () => {
    const { client, getRelayLinks } = await identifyPeer();
    client.sendText(peer.formatTunnelResponse(2));
    expect(getRelayLinks()).toEqual([
      { id: `relay:${PEER_ID}`, host: '192.168.1.31', port: 50_000, networkId: WIFI.id },
    ]);
  });

  test('reports its health', async () => {
    const { client, streamer } = await identifyPeer();
    client.sendResponse('status', { batteryPercentage: 1, thermalState: 'red' });
    client.sendText(peer.formatStatusResponse(1));
    expect(streamer.relays.getState()[0].health).toEqual(peer.expectedHealth);
  });
});

describe('on this phone’s hotspot', () => {
  async function launchWithHotspotRelay() {
    const app = await launchStreamerApp();
    app.setNetworks([CELLULAR], [HOTSPOT]);
    app.connectRelay({ id: 'a', localAddress: HOTSPOT.address, remoteAddress: '172.20.10.2' });
    return app;
  }

  test('a relay is bound to no network', async () => {
    expect((await launchWithHotspotRelay()).getRelayLinks()).toEqual([
      { id: 'relay:a', host: '172.20.10.2', port: 50_000 },
    ]);
  });

  test('a relay is removed when the hotspot ends', async () => {
    const app = await launchWithHotspotRelay();
    app.setNetworks([CELLULAR]);
    expect(app.getRelayLinks()).toEqual([]);
  });
});

describe('a tunnel', () => {
  test('to the previous destination is not used', async () => {
    const app = await launchStreamerApp();
    const relay = app.connectRelay();
    await activateDestination(app, OTHER_SERVER);
    relay.sendResponse('startTunnel', { port: 50_000 }, relay.getRequests('startTunnel')[0].id);
    expect(listTunnelHosts(relay)).toEqual(['relay.example.com', 'other.example.com']);
    expect(app.getRelayLinks()).toEqual([]);
  });

  test('leads to the running stream’s server, whichever destination is active', async () => {
    const app = await launchStreamerApp();
    const earlyRelay = app.connectRelay();
    await app.goLive();
    await activateDestination(app, OTHER_SERVER);
    expect([earlyRelay, app.connectRelay()].map(listTunnelHosts)).toEqual([
      ['relay.example.com'],
      ['relay.example.com'],
    ]);
  });

  test('is not requested without bonding', async () => {
    const app = await launchStreamerApp();
    await activateDestination(app, { bonding: false });
    const client = app.openClient();
    client.sendIdentify();
    expect(listTunnelHosts(client)).toEqual([]);
  });

  test('is requested again if the relay does not answer', async () => {
    const client = (await launchStreamerApp()).openClient();
    client.sendIdentify();
    await vi.advanceTimersByTimeAsync(TUNNEL_REQUEST_TIMEOUT_MS);
    expect(listTunnelHosts(client)).toHaveLength(2);
  });

  test('is renewed after a stream', async () => {
    const app = await launchStreamerApp();
    const relay = app.connectRelay();
    await app.goLive();
    app.runtime.broadcast.stopStream();
    relay.sendResponse('startTunnel', { port: 50_001 });
    expect(app.getRelayLinks()).toMatchObject([{ port: 50_001 }]);
  });

  test.each([
    { up: false, expectedCount: 2 },
    { up: true, expectedCount: 1 },
  ])('is requested $expectedCount times in 8 s with up: $up', async ({ up, expectedCount }) => {
    const app = await launchStreamerApp();
    const relay = app.connectRelay({ id: 'a' });
    await app.goLive();
    const stats = {
      type: 'stats',
      bitrateKbps: 0,
      links: [createLinkStat({ id: 'relay:a', type: 'relay', up })],
    };
    app.core.emitEvent(stats);
    await vi.advanceTimersByTimeAsync(LINK_DOWN_TIMEOUT_MS);
    app.core.emitEvent(stats);
    expect(listTunnelHosts(relay)).toHaveLength(expectedCount);
  });
});

test('a relay beyond eight links waits until one is turned off', async () => {
  const app = await launchStreamerApp();
  for (const _index of range(7)) app.connectRelay();
  expect(app.getRelayLinks()).toHaveLength(6);
  await app.runtime.dataBudget.plan.update({ modes: { wifi: 'off' } });
  expect(app.getRelayLinks()).toHaveLength(7);
});

test('only the newest 16 disconnected relays stay in the link list', async () => {
  const app = await launchStreamerApp();
  for (const index of range(20)) app.connectRelay({ name: `Spare ${index}` }).disconnect();
  const relays = app.runtime.links.getState().filter(({ type }) => type === 'relay');
  expect(relays.map(({ name }) => name)).toEqual(range(4, 20).map((index) => `Spare ${index}`));
});

test('a removed relay that returns is still off', async () => {
  const app = await launchStreamerApp();
  app.connectRelay({ id: 'a' }).disconnect();
  await app.runtime.dataBudget.plan.update({ modes: { 'relay:a': 'off' } });
  app.runtime.links.removeLink('relay:a');
  expect(app.runtime.links.getState().map(({ id }) => id)).not.toContain('relay:a');
  app.connectRelay({ id: 'a' });
  expect(app.core.getCommands('setLinkModes').at(-1).modes).toEqual({ 'relay:a': 'off' });
});

test.each([
  [{ batteryPercentage: 15 }, 'relayBatteryLow'],
  [{ thermalState: 'red' }, 'relayHot'],
])('a relay that reports %j raises %s', async (health, code) => {
  const app = await launchStreamerApp();
  app.connectRelay().sendResponse('status', health);
  expect(app.runtime.notices.getState()).toMatchObject([{ code, name: 'Spare' }]);
});
