import { describe, expect, test, vi } from 'vitest';
import { CELLULAR, HOTSPOT, launchRelayApp, PAIRING, WIFI } from '../../../../test/stand-ins/moblink';
import { computeReferenceProof, STREAMER_PEERS } from '../../../../test/stand-ins/moblink-peers';
import { RECONNECT_DELAY_MS, WRONG_PASSWORD_DELAY_MS } from './relay-client';
import { IDENTIFY_TIMEOUT_MS, IDLE_TIMEOUT_MS } from './streamer-connection';

async function launchWithTunnel(peer = undefined) {
  const app = await launchRelayApp();
  app.openTunnel(peer);
  return app;
}

describe.each(STREAMER_PEERS)('a streamer that runs $peer', (peer) => {
  test('gets the proof, the tunnel’s port and the battery level', async () => {
    const { sockets, settings, setBattery } = await launchWithTunnel(peer);
    const { deviceId: id, deviceName: name } = settings.getState();
    setBattery({ levelPct: 55.4, isCharging: false });
    sockets[0].receiveText(peer.statusRequest);
    expect(sockets[0].messages).toEqual([
      { identify: { id, name, authentication: computeReferenceProof(PAIRING.password, peer.challenge) } },
      { response: { id: 1, result: { ok: {} }, data: { startTunnel: { port: 50_000 } } } },
      { response: { id: 2, result: { ok: {} }, data: { status: { batteryPercentage: 55 } } } },
    ]);
  });

  test('gets a tunnel from its address to its server, over cellular', async () => {
    const { core } = await launchWithTunnel(peer);
    expect(core.getCommands('startTunnel')).toMatchObject([
      {
        localAddress: WIFI.localAddress,
        streamerAddress: PAIRING.address,
        uplinkNetworkId: CELLULAR.id,
        host: 'srtla.example.com',
        port: 5000,
      },
    ]);
  });
});

test('a streamer on this phone’s hotspot is served there', async () => {
  const app = await launchRelayApp();
  app.setNetworks([CELLULAR], [HOTSPOT]);
  await app.relay.savePairing({ ...PAIRING, address: '172.20.10.2' });
  app.openTunnel();
  expect(app.core.getCommands('startTunnel')).toMatchObject([{ localAddress: HOTSPOT.address }]);
});

test('a streamer outside the local networks is not contacted', async () => {
  const { relay, sockets } = await launchRelayApp();
  await relay.savePairing({ ...PAIRING, address: '10.40.0.8' });
  expect(relay.status.getState()).toBe('noLocalNetwork');
  expect(sockets.map(({ url }) => url)).toEqual(['ws://192.168.1.30:7777']);
});

test('a request before identification is ignored', async () => {
  const { core, sockets } = await launchRelayApp();
  sockets[0].receiveText(STREAMER_PEERS[0].tunnelRequest);
  expect(core.getCommands('startTunnel')).toEqual([]);
});

test.each([
  ['the connection closes', 'unreachable', (app) => app.sockets[0].onclose()],
  ['the streamer is silent', 'unreachable', () => vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)],
  [
    'the tunnel fails',
    'unknownHost',
    (app) => app.emitTunnelEvent({ type: 'tunnelFailed', reason: 'unknownHost' }),
  ],
])('it stops the tunnel and reconnects when %s', async (_description, expectedStatus, causeFailure) => {
  const app = await launchWithTunnel();
  await causeFailure(app);
  expect(app.relay.status.getState()).toBe(expectedStatus);
  expect(app.core.getCommands('stopTunnel')).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);
  expect(app.sockets).toHaveLength(2);
});

test.each([
  ['it is turned off', 'off', (app) => app.settings.update({ isRelayEnabled: false })],
  ['the pairing is deleted', 'off', (app) => app.relay.deletePairing()],
  ['cellular disconnects', 'noNetwork', (app) => app.setNetworks([WIFI])],
  [
    'cellular is turned off',
    'cellularDisabled',
    (app) => app.runtime.dataBudget.plan.update({ modes: { cellular: 'off' } }),
  ],
])(
  'it stops the tunnel and stays disconnected when %s',
  async (_description, expectedStatus, applyChange) => {
    const app = await launchWithTunnel();
    await applyChange(app);
    await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + RECONNECT_DELAY_MS);
    expect(app.relay.status.getState()).toBe(expectedStatus);
    expect(app.core.getCommands('stopTunnel')).toHaveLength(1);
    expect(app.sockets).toHaveLength(1);
  },
);

test('a connection that hangs is replaced', async () => {
  const { sockets } = await launchRelayApp();
  await vi.advanceTimersByTimeAsync(IDENTIFY_TIMEOUT_MS + RECONNECT_DELAY_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a socket that ignores close while it connects, as on Android, is closed once it opens', async () => {
  const { sockets } = await launchRelayApp();
  await vi.advanceTimersByTimeAsync(IDENTIFY_TIMEOUT_MS);
  sockets[0].close.mockClear();
  sockets[0].onopen?.();
  expect(sockets[0].close).toHaveBeenCalled();
});

test('datagrams keep the connection open without requests', async () => {
  const app = await launchWithTunnel();
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  app.emitTunnelEvent({ type: 'tunnelStats', transferredBytes: 1000 });
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  expect(app.relay.status.getState()).toBe('forwarding');
});

test('a wrong password is retried only after the streamer has stopped counting it', async () => {
  const { relay, sockets } = await launchRelayApp();
  sockets[0].receiveText('{"identified":{"result":{"wrongPassword":{}}}}');
  await vi.advanceTimersByTimeAsync(WRONG_PASSWORD_DELAY_MS - 1);
  expect([relay.status.getState(), sockets.length]).toEqual(['wrongPassword', 1]);
  await vi.advanceTimersByTimeAsync(1);
  expect(sockets).toHaveLength(2);
});

describe('the cellular allowance', () => {
  async function launchWithUsage(transferredBytes) {
    const app = await launchWithTunnel();
    await app.runtime.dataBudget.plan.update({ allowancesGb: { cellular: 1 } });
    app.emitTunnelEvent({ type: 'tunnelStats', transferredBytes });
    return app;
  }

  test('stops the relay until it is raised', async () => {
    const { relay, runtime } = await launchWithUsage(1e9);
    expect(relay.status.getState()).toBe('limitReached');
    await runtime.dataBudget.plan.update({ allowancesGb: { cellular: 2 } });
    expect(relay.status.getState()).toBe('connecting');
  });

  test('limits the core’s tunnel to what is left, also after a restart', async () => {
    const { storage } = await launchWithUsage(4e8);
    await vi.advanceTimersByTimeAsync(10_000);
    const restarted = await launchRelayApp({ storage });
    restarted.openTunnel();
    expect(restarted.core.getCommands('startTunnel')).toMatchObject([{ maxBytes: 6e8 }]);
  });
});

test('the relay keeps its id after a restart', async () => {
  const { storage, settings } = await launchRelayApp();
  expect((await launchRelayApp({ storage })).settings.getState().deviceId).toBe(settings.getState().deviceId);
});

test('the app runs in the background exactly while the relay is enabled', async () => {
  const { system, settings } = await launchRelayApp();
  expect(system.setBackgroundRelaying).toHaveBeenLastCalledWith(true);
  await settings.update({ isRelayEnabled: false });
  expect(system.setBackgroundRelaying).toHaveBeenLastCalledWith(false);
});

test('pausing the idle capture does not apply during a stream', async () => {
  const { runtime, goLive } = await launchRelayApp();
  runtime.isIdleCapturePaused.setState(true);
  expect(runtime.captureStatus.getState().isEnabled).toBe(false);
  await goLive();
  expect(runtime.captureStatus.getState().isEnabled).toBe(true);
});

test('the relay runs in the background without capture or the camera permission', async () => {
  const { system } = await launchRelayApp({ permissions: { camera: 'denied' } });
  expect(system.setBackgroundRelaying).toHaveBeenLastCalledWith(true);
  expect(system.setBackgroundStreaming).not.toHaveBeenCalledWith(true);
});
