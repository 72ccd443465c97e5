import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../../test/stand-ins/app';
import { CELLULAR, HOTSPOT, launchStreamerApp, WIFI } from '../../../../test/stand-ins/moblink';
import { LISTEN_RETRY_MS } from './listener';

const WIFI_ENDPOINT = { address: WIFI.localAddress, port: 7777 };

test('Moblink is off by default', async () => {
  const { core } = await launchTestApp();
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  core.emitEvent({ type: 'interfaces', interfaces: [HOTSPOT] });
  expect(core.getCommands('startMoblinkServer')).toEqual([]);
});

test('it listens on Wi-Fi and on the hotspot', async () => {
  const { core, setNetworks } = await launchStreamerApp();
  setNetworks([WIFI, CELLULAR], [HOTSPOT]);
  expect(core.getCommands('startMoblinkServer').at(-1).endpoints).toEqual([
    WIFI_ENDPOINT,
    { address: HOTSPOT.address, port: 7777 },
  ]);
});

test.each([
  ['cellular with a private address', [CELLULAR], []],
  ['a carrier’s network for calls', [], [{ name: 'rmnet_data1', address: '10.1.2.3', prefixLength: 30 }]],
  ['a VPN', [], [{ name: 'utun2', address: '10.8.0.2', prefixLength: 24 }]],
  ['a USB modem with a public address', [{ id: 'e', type: 'ethernet', localAddress: '203.0.113.9' }], []],
  ['a USB modem with a carrier’s address', [{ id: 'e', type: 'ethernet', localAddress: '100.70.0.9' }], []],
])('it does not listen on %s', async (_description, networks, interfaces) => {
  const { core, setNetworks } = await launchStreamerApp();
  setNetworks(networks, interfaces);
  expect(core.commands.findLast(({ type }) => type.endsWith('MoblinkServer')).type).toBe('stopMoblinkServer');
});

test('a busy port is retried', async () => {
  const { core, streamer } = await launchStreamerApp();
  core.emitEvent({ type: 'moblinkFailed', ...WIFI_ENDPOINT, reason: 'portInUse' });
  expect(streamer.listeners.getState()).toEqual([{ ...WIFI_ENDPOINT, state: 'portInUse' }]);
  await vi.advanceTimersByTimeAsync(LISTEN_RETRY_MS);
  expect(core.getCommands('startMoblinkServer')).toHaveLength(2);
});

test('it is advertised only while it listens', async () => {
  const { core, discovery, settings, streamer } = await launchStreamerApp();
  const { deviceId: id, deviceName: name } = settings.getState();
  core.emitEvent({ type: 'moblinkListening', ...WIFI_ENDPOINT });
  expect(discovery.setAdvertisement).toHaveBeenLastCalledWith({ id, name, port: 7777 });
  await streamer.setEnabled(false);
  expect(discovery.setAdvertisement).toHaveBeenLastCalledWith(undefined);
});
