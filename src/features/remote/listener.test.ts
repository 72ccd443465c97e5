import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { launchTestPanel, WIFI } from '../../../test/stand-ins/panel';
import { LISTEN_RETRY_MS } from './listener';

const ENDPOINT = { address: WIFI.localAddress, port: 8420 };
const CELLULAR = { id: 'pdp_ip0', type: 'cellular', isDefault: true, localAddress: '10.20.30.40' };
const OTHER_WIFI = { ...WIFI, localAddress: '10.0.0.77' };
const ETHERNET = { id: 'en2', type: 'ethernet', isDefault: false, localAddress: '192.168.8.2' };

test('the panel is off by default', async () => {
  const { core, runtime } = await launchTestApp();
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  expect(runtime.remote.status.getState()).toEqual({ state: 'off' });
  expect(core.getCommands('startPanel')).toEqual([]);
});

test('it shows its address once the core listens', async () => {
  const { core, runtime } = await launchTestPanel();
  expect(core.getCommands('startPanel')).toMatchObject([ENDPOINT]);
  core.emitEvent({ type: 'panelListening', ...ENDPOINT });
  expect(runtime.remote.status.getState()).toEqual({ state: 'listening', url: 'http://192.168.1.20:8420' });
});

test('it stops, and says why, when only cellular is left', async () => {
  const { core, runtime } = await launchTestPanel();
  core.emitEvent({ type: 'networks', networks: [CELLULAR] });
  expect(core.getCommands('startPanel')).toHaveLength(1);
  expect(core.getCommands('stopPanel')).toHaveLength(1);
  expect(runtime.remote.status.getState()).toEqual({ state: 'failed', problem: 'noLanAddress' });
});

test('disabling the panel signs operators out before the server stops', async () => {
  const { connectClient, core, runtime } = await launchTestPanel();
  await connectClient();
  await runtime.remote.setEnabled(false);
  const panelCommands = core.commands.filter(({ type }) => type.includes('Panel'));
  expect(panelCommands.slice(-2)).toMatchObject([{ type: 'closePanelClient' }, { type: 'stopPanel' }]);
});

test('it stops when the LAN address changes', async () => {
  const { core, runtime } = await launchTestPanel();
  core.emitEvent({ type: 'networks', networks: [OTHER_WIFI] });
  expect(core.getCommands('startPanel')).toMatchObject([ENDPOINT]);
  expect(core.getCommands('stopPanel')).toHaveLength(1);
  expect(runtime.remote.status.getState()).toEqual({ state: 'awaitingApproval', address: '10.0.0.77' });
});

test('it resumes when the approved address returns', async () => {
  const { core } = await launchTestPanel();
  core.emitEvent({ type: 'networks', networks: [CELLULAR] });
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  expect(core.getCommands('startPanel')).toMatchObject([ENDPOINT, ENDPOINT]);
});

test('after a restart, it listens on the approved address only', async () => {
  const { storage } = await launchTestPanel();
  const { core } = await launchTestApp({ storage });
  core.emitEvent({ type: 'networks', networks: [OTHER_WIFI] });
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  expect(core.getCommands('startPanel')).toMatchObject([ENDPOINT]);
});

test('enabling it without a LAN approves no later address', async () => {
  const { core, runtime } = await launchTestApp();
  core.emitEvent({ type: 'networks', networks: [CELLULAR] });
  await runtime.remote.setEnabled(true);
  core.emitEvent({ type: 'networks', networks: [OTHER_WIFI] });
  expect(core.getCommands('startPanel')).toEqual([]);
});

test('it moves to an approved address, and ignores a late event about the previous one', async () => {
  const { core, runtime } = await launchTestPanel();
  core.emitEvent({ type: 'networks', networks: [CELLULAR, ETHERNET] });
  runtime.remote.approveAddress();
  core.emitEvent({ type: 'panelListening', ...ENDPOINT });
  expect(core.getCommands('startPanel').at(-1)).toMatchObject({ address: ETHERNET.localAddress });
  expect(runtime.remote.status.getState()).toEqual({ state: 'starting' });
});

test('it stays on approved Ethernet when the phone joins a Wi-Fi', async () => {
  const { core, runtime } = await launchTestApp();
  core.emitEvent({ type: 'networks', networks: [ETHERNET] });
  await runtime.remote.setEnabled(true);
  core.emitEvent({ type: 'networks', networks: [OTHER_WIFI, ETHERNET] });
  expect(core.getCommands('startPanel')).toMatchObject([{ address: ETHERNET.localAddress }]);
  expect(core.getCommands('stopPanel')).toEqual([]);
});

test('it reports a port in use and retries', async () => {
  const { core, runtime } = await launchTestPanel();
  core.emitEvent({ type: 'panelFailed', ...ENDPOINT, reason: 'portInUse' });
  expect(runtime.remote.status.getState()).toEqual({ state: 'failed', problem: 'portInUse' });
  await vi.advanceTimersByTimeAsync(LISTEN_RETRY_MS);
  expect(core.getCommands('startPanel')).toHaveLength(2);
});

test('disabling it cancels the retry', async () => {
  const { core, runtime } = await launchTestPanel();
  core.emitEvent({ type: 'panelFailed', ...ENDPOINT, reason: 'socketError' });
  await runtime.remote.setEnabled(false);
  await vi.advanceTimersByTimeAsync(LISTEN_RETRY_MS);
  expect(core.getCommands('startPanel')).toHaveLength(1);
});

test('it opens a new socket when the app returns from the background', async () => {
  const { core, setVisible } = await launchTestPanel();
  setVisible(false);
  setVisible(true);
  expect(core.getCommands('startPanel')).toMatchObject([ENDPOINT, ENDPOINT]);
});

test('it does not listen if the keychain has lost the PIN', async () => {
  const { storage } = await launchTestPanel();
  storage.secrets.entries.clear();
  const { core, runtime } = await launchTestApp({ storage });
  core.emitEvent({ type: 'networks', networks: [WIFI] });
  expect(runtime.remote.status.getState()).toEqual({ state: 'failed', problem: 'noPin' });
  expect(core.getCommands('startPanel')).toEqual([]);
});
