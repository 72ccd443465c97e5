import { expect, test, vi } from 'vitest';
import { TEST_DESTINATION } from '../../../test/stand-ins/app';
import { DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';
import { launchTestPanel, TEST_PIN } from '../../../test/stand-ins/panel';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { REPEAT_INTERVAL_MS } from './toggle-guard';

const ALERTS = { name: 'Alerts', content: { html: '<p>alerts</p>' } };

async function launchWithOperator(options?) {
  const app = await launchTestPanel(options);
  return { ...app, client: await app.connectClient() };
}

test('start and stop drive the session', async () => {
  const { client, runtime } = await launchWithOperator();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  expect(await client.sendRequest({ cmd: 'start', id: 7 })).toEqual({ type: 'result', id: 7, ok: true });
  expect(runtime.session.status.getState().state).toBe('connecting');
  await client.sendRequest({ cmd: 'stop' });
  expect(runtime.session.status.getState().state).toBe('idle');
});

test('a start that cannot work says why', async () => {
  const { client, runtime, setVisible } = await launchWithOperator();
  expect((await client.sendRequest({ cmd: 'start' })).error).toBe(REFUSAL_MESSAGES.noDestination);
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  setVisible(false);
  expect((await client.sendRequest({ cmd: 'start' })).error).toBe(REFUSAL_MESSAGES.appNotVisible);
});

test('privacy removes the cameras from the scene and mutes the microphone', async () => {
  const { client, deviceState, getLayerIds } = await launchWithOperator();
  const [cameraLayerId] = getLayerIds();
  await client.sendRequest({ cmd: 'privacy', enabled: true });
  expect(cameraLayerId).toContain('back');
  expect(getLayerIds()).not.toContain(cameraLayerId);
  expect(deviceState.isMuted).toBe(true);
});

test.each([
  ['mute', 'isMuted'],
  ['pip', 'isPipActive'],
  ['privacy', 'isPrivate'],
])('%s sets the given value, and toggles without one', async (cmd, field) => {
  const { client } = await launchWithOperator();
  await client.sendRequest({ cmd, enabled: true });
  await client.sendRequest({ cmd, enabled: true });
  expect(client.getLatest('state')[field]).toBe(true);
  await vi.advanceTimersByTimeAsync(REPEAT_INTERVAL_MS);
  await client.sendRequest({ cmd });
  expect(client.getLatest('state')[field]).toBe(false);
});

test('a misspelt field is named, and toggles nothing', async () => {
  const { client, runtime } = await launchWithOperator();
  runtime.privacy.setEnabled(true);
  expect((await client.sendRequest({ cmd: 'privacy', enable: true })).error).toContain('"enable"');
  expect(runtime.privacy.getState().isEnabled).toBe(true);
});

test('an unknown command is answered with the known ones', async () => {
  const { client } = await launchWithOperator();
  expect((await client.sendRequest({ cmd: 'golive' })).error).toMatch(/^cmd: .*start.*overlay/);
});

test('one message may carry both the PIN and a command, repeatedly', async () => {
  const { connectClient } = await launchTestPanel();
  const client = await connectClient({ pin: TEST_PIN, cmd: 'swap' });
  await client.sendRequest({ pin: TEST_PIN, cmd: 'swap' });
  expect(client.getMessages('state').map(({ mainCamera }) => mainCamera)).toEqual(['back', 'front', 'back']);
});

test('pip fails on a phone that runs one camera at a time', async () => {
  const { client } = await launchWithOperator({
    capabilities: { ...DUAL_CAMERA_PHONE, concurrentPairs: [] },
  });
  expect(await client.sendRequest({ cmd: 'pip' })).toEqual({
    type: 'result',
    ok: false,
    error: REFUSAL_MESSAGES.pipUnsupported,
  });
});

test('overlay finds a source by name, and toggles in order', async () => {
  const { connectClient, runtime } = await launchTestPanel();
  await runtime.browserSources.saveSource(ALERTS);
  const client = await connectClient();
  await Promise.all([' alerts', 'ALERTS'].map((overlay) => client.sendRequest({ cmd: 'overlay', overlay })));
  expect(client.getMessages('state').map(({ overlays }) => overlays[0].enabled)).toEqual([true, false, true]);
});

test('overlay takes chat off the stream', async () => {
  const { client, runtime } = await launchWithOperator();
  runtime.chat.channels.saveChannel({ platform: 'twitch', name: 'walks' });
  await client.sendRequest({ cmd: 'overlay', overlay: 'chat', enabled: false });
  expect(runtime.chat.overlay.getState().isShown).toBe(false);
  expect(client.getLatest('state').overlays).toEqual([{ id: 'chat', name: 'Chat', enabled: false }]);
});

test('overlay refuses an ambiguous name', async () => {
  const { client, runtime } = await launchWithOperator();
  await runtime.browserSources.saveSource(ALERTS);
  await runtime.browserSources.saveSource(ALERTS);
  expect((await client.sendRequest({ cmd: 'overlay', overlay: 'Alerts' })).error).toContain(
    'Several overlays',
  );
});

test('overlay succeeds with a full disk', async () => {
  const { client, runtime, storage } = await launchWithOperator();
  await runtime.browserSources.saveSource(ALERTS);
  vi.spyOn(storage.sql, 'executeQuery').mockRejectedValue(new Error('disk full'));
  await client.sendRequest({ cmd: 'overlay', overlay: 'Alerts' });
  expect(client.getLatest('result')).toMatchObject({ ok: true });
});

test('bitrate sets the maximum', async () => {
  const { client } = await launchWithOperator();
  await client.sendRequest({ cmd: 'bitrate', kbps: 2500 });
  expect(client.getLatest('state').maxBitrateKbps).toBe(2500);
});

test('link sets the mode of one link', async () => {
  const { client, core } = await launchWithOperator();
  await client.sendRequest({ cmd: 'link', link: 'wifi', mode: 'backup' });
  expect(core.getCommands('setLinkModes').at(-1).modes).toEqual({ wifi: 'backup' });
});

test('link does not turn off the last link', async () => {
  const { client } = await launchWithOperator();
  await client.sendRequest({ cmd: 'link', link: 'cellular', mode: 'off' });
  const { error } = await client.sendRequest({ cmd: 'link', link: 'wifi', mode: 'off' });
  expect(error).toBe(REFUSAL_MESSAGES.lastLink);
});

test('link refuses an unknown ID', async () => {
  const { client } = await launchWithOperator();
  const { error } = await client.sendRequest({ cmd: 'link', link: 'satellite', mode: 'on' });
  expect(error).toBe(REFUSAL_MESSAGES.linkNotFound);
});

test('record toggles without enabled', async () => {
  const { client } = await launchWithOperator();
  await client.sendRequest({ cmd: 'record' });
  expect(client.getLatest('state').isRecording).toBe(true);
  await client.sendRequest({ cmd: 'record' });
  expect(client.getLatest('state').isRecording).toBe(false);
});

test('reload loads a failed source again', async () => {
  const { client, runtime } = await launchWithOperator();
  await runtime.browserSources.saveSource(ALERTS);
  const [{ id }] = runtime.browserSources.getState();
  runtime.webLayers.reportFailure(id, { cause: 'crash' });
  expect(client.getLatest('state').sources).toMatchObject([{ id, status: 'failed' }]);
  await client.sendRequest({ cmd: 'reload', overlay: 'Alerts' });
  expect(client.getLatest('state').sources).toEqual([{ id, status: 'loading' }]);
});

test('say shows its text to the streamer', async () => {
  const { client, runtime } = await launchWithOperator();
  await client.sendRequest({ cmd: 'say', text: 'Turn left' });
  expect(runtime.notices.getState()).toContainEqual(
    expect.objectContaining({ code: 'crewMessage', text: expect.stringContaining('Turn left') }),
  );
});

test.each([' ', 'a'.repeat(501)])('say refuses blank or overlong text (%#)', async (text) => {
  const { client } = await launchWithOperator();
  expect(await client.sendRequest({ cmd: 'say', text })).toMatchObject({ ok: false });
});
