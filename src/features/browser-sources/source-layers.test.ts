import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { LAUNCH_LOAD_TIMEOUT_MS } from './source-layers';

const CAMERAS = ['back', 'front'];

async function launchWithSource(role) {
  const app = await launchTestApp();
  await app.runtime.browserSources.saveSource({ name: '', content: { html: '<p>Back soon' }, role });
  const [{ id }] = app.runtime.browserSources.getState();
  app.deviceState.listener.onWebLayerStatus(id, 'loaded');
  return { ...app, id };
}

async function restartApp({ storage, id }) {
  return { ...(await launchTestApp({ storage })), id };
}

const reportStatus = ({ deviceState, id }, status) => deviceState.listener.onWebLayerStatus(id, status);

const INTERRUPTIONS = [
  ['a screen lock', (app) => app.setVisible(false)],
  ['a reload', (app) => app.runtime.webLayers.reloadLayer(app.id)],
  ['a load failure', (app) => reportStatus(app, 'failed')],
  ['a crash', (app) => reportStatus(app, 'crashed')],
];

test.each(INTERRUPTIONS)('a source stays in the scene after %s', async (_name, interruptPage) => {
  const app = await launchWithSource(undefined);
  await app.goLive();
  interruptPage(app);
  expect(app.getLayerIds()).toEqual([...CAMERAS, app.id]);
});

test.each(INTERRUPTIONS)('an alert source leaves the scene after %s', async (_name, interruptPage) => {
  const app = await launchWithSource('alert');
  await app.goLive();
  interruptPage(app);
  expect(app.getLayerIds()).toEqual(CAMERAS);
});

test('the device layer is told when a source becomes an alert source', async () => {
  const { runtime, deviceState, id } = await launchWithSource('overlay');
  const [{ name, content }] = runtime.browserSources.getState();
  await runtime.browserSources.saveSource({ name, content, role: 'alert' }, id);
  expect(deviceState.scene.layers.at(-1)).toMatchObject({ sourceId: id, isHiddenWhenFrozen: true });
});

test('a source fills every scene of a resolution change', async () => {
  const { runtime, id } = await launchWithSource('overlay');
  const scenes = [];
  runtime.compositor.scene.subscribe((scene) => scenes.push(scene));
  await runtime.settings.update({ resolution: '720p', orientation: 'portrait' });
  expect(scenes).not.toEqual([]);
  for (const { layers } of scenes) {
    expect(layers.at(-1)).toMatchObject({ sourceId: id, frame: { width: 720, height: 1280 } });
  }
});

test('after a restart, no camera is painted until the source has loaded', async () => {
  const app = await restartApp(await launchWithSource('overlay'));
  expect(app.getLayerIds()).toEqual([]);
  reportStatus(app, 'loaded');
  expect(app.getLayerIds()).toEqual([...CAMERAS, app.id]);
});

test('after a restart, an overlay that does not load releases the cameras at the timeout', async () => {
  const app = await restartApp(await launchWithSource('overlay'));
  await vi.advanceTimersByTimeAsync(LAUNCH_LOAD_TIMEOUT_MS);
  expect(app.getLayerIds()).toEqual(CAMERAS);
});

test('after a restart, the cameras do not wait for an alert source', async () => {
  const app = await restartApp(await launchWithSource('alert'));
  expect(app.getLayerIds()).toEqual(CAMERAS);
});

test('a cover that does not load hides the cameras until it is disabled', async () => {
  const app = await restartApp(await launchWithSource('cover'));
  reportStatus(app, 'failed');
  await vi.advanceTimersByTimeAsync(2 * LAUNCH_LOAD_TIMEOUT_MS);
  expect(app.getLayerIds()).toEqual([]);
  app.runtime.browserSources.setEnabled(app.id, false);
  await vi.advanceTimersByTimeAsync(0);
  expect(app.getLayerIds()).toEqual(CAMERAS);
});

test('a cover whose content cannot be read hides the cameras', async () => {
  const firstApp = await launchWithSource('cover');
  firstApp.storage.secrets.setLocked(true);
  const app = await restartApp(firstApp);
  await vi.advanceTimersByTimeAsync(2 * LAUNCH_LOAD_TIMEOUT_MS);
  expect(app.getLayerIds()).toEqual([]);
});

test('a source opens once a locked keychain can be read', async () => {
  const firstApp = await launchWithSource('overlay');
  firstApp.storage.secrets.setLocked(true);
  const { storage, device, id } = await restartApp(firstApp);
  storage.secrets.setLocked(false);
  await vi.advanceTimersByTimeAsync(1000);
  const pages = device.openWebLayer.mock.calls.flat().filter((page) => page.id === id);
  expect(pages).toMatchObject([{ html: '<p>Back soon' }]);
});

test('an "Only for me" source never enters the scene', async () => {
  const app = await launchTestApp();
  await app.runtime.browserSources.saveSource(
    { name: '', content: { html: '<p>' }, isPrivate: true },
    'notes',
  );
  app.deviceState.listener.onWebLayerStatus('notes', 'loaded');
  expect(app.getLayerIds()).toEqual(CAMERAS);
});

test('markup in a text source stays text', async () => {
  const { runtime, device } = await launchTestApp();
  const text = { value: '</script><b>$&', color: '#FFFFFF', hasBackground: false };
  await runtime.browserSources.saveSource({ name: '', content: { text } });
  expect(device.openWebLayer.mock.lastCall[0].html).toContain('"\\u003c/script>\\u003cb>$&"');
});
