import { expect, test, vi } from 'vitest';
import { TEST_DESTINATION } from '../../../test/stand-ins/app';
import { DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';
import { launchTestPanel, TEST_PIN } from '../../../test/stand-ins/panel';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';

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
