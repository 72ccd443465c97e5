import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { OBS_PASSWORD, startTestObs } from '../../../test/stand-ins/obs-server';
import { getBackoffDelayMs } from '../../lib/state/backoff';
import { openObsConnection, POLL_INTERVAL_MS, TIMEOUT_MS } from './obs-connection';

/** Waits for the sockets. Unlike `vi.waitFor`, it does not advance the virtual clock into a timeout. */
async function waitUntil(isConditionMet) {
  while (!isConditionMet()) await setImmediate();
}

/** Makes a round trip, so that every earlier request has been answered. */
async function waitForRequests(obs) {
  await setImmediate();
  await obs.setStreaming(true);
  await setImmediate();
}

async function launchLiveApp(overrides = {}) {
  const server = await startTestObs();
  const app = await launchTestApp();
  const { destinations, notices, obs } = app.runtime;
  const config = { url: server.url, password: OBS_PASSWORD, privacySceneName: 'BRB', ...overrides };
  const id = await destinations.saveDestination({ ...TEST_DESTINATION, obs: config });
  onTestFinished(() => destinations.deleteDestination(id));
  await app.goLive();
  const getConnection = () => obs.status.getState().connection;
  await waitUntil(() => !['none', 'connecting'].includes(getConnection()));
  return {
    ...app,
    server,
    obs,
    id,
    getConnection,
    listCodes: () => notices.getState().map(({ code }) => code),
  };
}

async function launchPrivateApp() {
  const app = await launchLiveApp();
  app.runtime.privacy.setEnabled(true);
  await waitUntil(() => app.obs.status.getState().sceneName === 'BRB');
  return app;
}

test('a live phone warns until OBS streams', async () => {
  const { server, obs, listCodes } = await launchLiveApp();
  expect(listCodes()).toContain('obsNotStreaming');
  server.state.isStreaming = true;
  vi.advanceTimersByTime(POLL_INTERVAL_MS);
  await waitUntil(() => obs.status.getState().isStreaming);
  expect(listCodes()).not.toContain('obsNotStreaming');
});

test('a wrong password is named', async () => {
  expect((await launchLiveApp({ password: 'wrong' })).listCodes()).toContain('obsWrongPassword');
});

test('an OBS that hangs is reported as unknown while the stream stays live', async () => {
  const { server, runtime, listCodes } = await launchLiveApp();
  server.state.isHanging = true;
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS + TIMEOUT_MS);
  expect(listCodes().filter((code) => code.startsWith('obs'))).toEqual(['obsOffline']);
  expect(runtime.session.status.getState().state).toBe('live');
});

test('a request that OBS refuses gives a refusal', async () => {
  expect(await (await launchLiveApp()).obs.setStreaming(true)).toBe('obsRefused');
});

test('Privacy that starts while OBS is offline switches the scene after the reconnect', async () => {
  const { server, runtime, obs, getConnection } = await launchLiveApp();
  server.dropClients();
  await waitUntil(() => getConnection() === 'offline');
  runtime.privacy.setEnabled(true);
  vi.advanceTimersByTime(getBackoffDelayMs(0));
  await waitUntil(() => obs.status.getState().sceneName !== 'Live');
  expect(server.state.sceneName).toBe('BRB');
});

test('ending Privacy restores the scene', async () => {
  const { server, runtime, obs } = await launchPrivateApp();
  runtime.privacy.setEnabled(false);
  await waitUntil(() => obs.status.getState().sceneName !== 'BRB');
  expect(server.state.sceneName).toBe('Live');
});

test('ending Privacy keeps a scene that was chosen meanwhile', async () => {
  const { server, runtime, obs } = await launchPrivateApp();
  await obs.setScene('ending');
  runtime.privacy.setEnabled(false);
  await waitForRequests(obs);
  expect(server.state.sceneName).toBe('Ending');
});

test('Privacy that starts again during an outage switches the scene again', async () => {
  const { server, runtime, obs, getConnection } = await launchPrivateApp();
  server.dropClients();
  await waitUntil(() => getConnection() === 'offline');
  runtime.privacy.setEnabled(false);
  server.state.sceneName = 'Live';
  runtime.privacy.setEnabled(true);
  vi.advanceTimersByTime(getBackoffDelayMs(0));
  await waitUntil(() => getConnection() === 'connected');
  await waitForRequests(obs);
  expect(server.state.sceneName).toBe('BRB');
});

test('ending Privacy restores the scene although the privacy scene was changed meanwhile', async () => {
  const { server, runtime, obs } = await launchPrivateApp();
  await obs.config.savePrivacyScene('Ending');
  await waitForRequests(obs);
  runtime.privacy.setEnabled(false);
  await waitForRequests(obs);
  expect(server.state.sceneName).toBe('Live');
});

test('ending Privacy after the stream has stopped leaves OBS alone', async () => {
  const { server, runtime, obs } = await launchPrivateApp();
  await runtime.buttons.stopStream();
  runtime.privacy.setEnabled(false);
  await waitForRequests(obs);
  expect(server.state.sceneName).toBe('BRB');
});

/** The first process is left without a stream and in the background, so it has no connection to OBS. */
async function restartApp({ runtime, setVisible, storage, id }) {
  await runtime.buttons.stopStream();
  setVisible(false);
  const app = await launchTestApp({ storage });
  onTestFinished(() => app.runtime.destinations.deleteDestination(id));
  await waitUntil(() => app.runtime.obs.status.getState().connection === 'connected');
  return app;
}

test('ending Privacy after a restart restores the scene', async () => {
  const first = await launchPrivateApp();
  const { runtime, goLive } = await restartApp(first);
  await goLive();
  await waitForRequests(runtime.obs);
  runtime.privacy.setEnabled(false);
  await waitForRequests(runtime.obs);
  expect(first.server.state.sceneName).toBe('Live');
});

test('going live does not restore the scene of a Privacy that ended between streams', async () => {
  const { server, runtime, obs, goLive } = await launchPrivateApp();
  await runtime.buttons.stopStream();
  runtime.privacy.setEnabled(false);
  await waitForRequests(obs);
  await goLive();
  await waitForRequests(obs);
  expect(server.state.sceneName).toBe('BRB');
});

test('saving OBS on a destination without its keys is refused with that cause', async () => {
  const { runtime, storage } = await launchTestApp();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  const [destination] = runtime.destinations.getState();
  await storage.secrets.deleteSecret(destination.credentialsRef);
  const config = { url: (await startTestObs()).url, password: OBS_PASSWORD };
  expect(await runtime.destinations.saveObsConfig(destination, config)).toBe('credentialsUnreadable');
  expect(await storage.secrets.listKeys()).toEqual([]);
});

test('saving the privacy scene rejects if the keys cannot be read', async () => {
  const { obs, runtime, storage } = await launchLiveApp();
  await storage.secrets.deleteSecret(runtime.destinations.active.getState().credentialsRef);
  await expect(obs.config.savePrivacyScene('Live')).rejects.toThrow('credentialsUnreadable');
});

test('a privacy scene that OBS no longer has is reported', async () => {
  const { listCodes } = await launchLiveApp({ privacySceneName: 'Renamed' });
  expect(listCodes()).toContain('obsPrivacySceneMissing');
});

test('an OBS that reconnects to its platform has an active output and is not streaming', async () => {
  const { server, obs } = await launchLiveApp();
  Object.assign(server.state, { isStreaming: true, isReconnecting: true });
  vi.advanceTimersByTime(POLL_INTERVAL_MS);
  await waitForRequests(obs);
  expect(obs.status.getState()).toMatchObject({ isOutputActive: true, isStreaming: false });
});

test('the OBS of the previous destination is dropped while the keychain is locked', async () => {
  const { runtime, getConnection } = await launchLiveApp();
  await runtime.buttons.stopStream();
  const otherId = await runtime.destinations.saveDestination({ ...TEST_DESTINATION, name: 'Other' });
  vi.spyOn(runtime.destinations, 'readObsConfig').mockRejectedValue(new Error('The keychain is locked'));
  await runtime.destinations.activateDestination(otherId);
  expect(getConnection()).toBe('none');
});

test('a socket that ignores close while it connects, as on Android, is closed once it opens', async () => {
  const server = await startTestObs();
  const closeSocket = vi.spyOn(WebSocket.prototype, 'close').mockImplementationOnce(() => {});
  onTestFinished(() => closeSocket.mockRestore());
  openObsConnection(server.url, OBS_PASSWORD, () => {}).close();
  const [socket] = closeSocket.mock.contexts;
  await once(socket, 'open');
  expect(socket.readyState).toBe(WebSocket.CLOSING);
});

test('editing the destination keeps its OBS', async () => {
  const { destinations } = (await launchLiveApp()).runtime;
  await destinations.saveDestination(
    { ...TEST_DESTINATION, name: 'Home' },
    destinations.active.getState().id,
  );
  expect(await destinations.readObsConfig(destinations.active.getState())).toMatchObject({
    password: OBS_PASSWORD,
  });
});

test('the database holds neither the address nor the password', async () => {
  const { storage } = await launchLiveApp();
  expect(Buffer.from(storage.sql.exportBytes()).toString()).not.toMatch(/secret-obs|ws:\/\//);
});
