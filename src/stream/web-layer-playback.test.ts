import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { reportDocumentState } from '../../test/stand-ins/web-page';
import { createMuteScript } from './web/web-page';
import { IDLE_WEB_LAYER_FPS, MAX_WEB_LAYER_FPS } from './web-layer-playback';

const ID = 'alerts';

async function launchWithSource(options = {}) {
  const app = await launchTestApp();
  await app.runtime.browserSources.saveSource({ name: '', content: { html: '<p>' }, ...options }, ID);
  reportDocumentState(app, ID, { isAnimating: true });
  app.deviceState.listener.onWebLayerStatus(ID, 'loaded');
  return app;
}

const listArguments = (method) => method.mock.calls.filter(([id]) => id === ID).map(([, value]) => value);
const getFps = ({ device }) => listArguments(device.setWebLayerRate).at(-1);
const isAudible = ({ device }) => listArguments(device.runWebLayerScript).at(-1) === createMuteScript(false);

test('an animating page gets the highest rate', async () => {
  expect(getFps(await launchWithSource())).toBe(MAX_WEB_LAYER_FPS);
});

test('an idle page gets the idle rate', async () => {
  const app = await launchWithSource();
  reportDocumentState(app, ID, { isAnimating: false });
  expect(getFps(app)).toBe(IDLE_WEB_LAYER_FPS);
});

test('maxWebLayerFps lowers the rate', async () => {
  const app = await launchWithSource();
  app.runtime.maxWebLayerFps.setState(5);
  expect(getFps(app)).toBe(5);
});

test('a text source is paused after its first frame', async () => {
  const text = { value: 'Day 3', color: '#FFFFFF', hasBackground: false };
  expect(getFps(await launchWithSource({ content: { text } }))).toBe(0);
});

test('a page is paused while it reloads itself', async () => {
  const app = await launchWithSource();
  reportDocumentState(app, ID, { status: 'loading' });
  expect(getFps(app)).toBe(0);
});

test('a page that has reloaded itself is unmuted again', async () => {
  const app = await launchWithSource();
  reportDocumentState(app, ID, { status: 'loading' });
  app.device.runWebLayerScript.mockClear();
  reportDocumentState(app, ID);
  expect(isAudible(app)).toBe(true);
});

test('a page is paused and muted while the app is hidden and idle', async () => {
  const app = await launchWithSource();
  app.setVisible(false);
  expect([getFps(app), isAudible(app)]).toEqual([0, false]);
});

test('a page that ran through a screen lock is paused and resumed afterwards', async () => {
  const app = await launchWithSource();
  await app.goLive();
  app.device.setWebLayerRate.mockClear();
  app.setVisible(false);
  expect(listArguments(app.device.setWebLayerRate)).toEqual([]);
  app.setVisible(true);
  expect(listArguments(app.device.setWebLayerRate)).toEqual([0, MAX_WEB_LAYER_FPS]);
});

test('the sound switch mutes a page without reloading it', async () => {
  const app = await launchWithSource();
  app.device.openWebLayer.mockClear();
  app.runtime.browserSources.setOptions(ID, { hasSound: false });
  expect(isAudible(app)).toBe(false);
  expect(app.device.openWebLayer).not.toHaveBeenCalled();
});

test.each([false, true])('Privacy silences a source while it is on (isPrivate: %s)', async (isPrivate) => {
  const app = await launchWithSource({ isPrivate });
  app.runtime.privacy.setEnabled(true);
  expect(isAudible(app)).toBe(false);
  app.runtime.privacy.setEnabled(false);
  await vi.advanceTimersByTimeAsync(1000);
  expect(isAudible(app)).toBe(true);
});

test('a late report from a replaced page does not start the new one', async () => {
  const app = await launchWithSource();
  const { loadIndex, documentState } = app.runtime.webLayers.getState()[ID];
  app.runtime.webLayers.reloadLayer(ID);
  app.device.setWebLayerRate.mockClear();
  app.deviceState.listener.onWebLayerMessage(ID, JSON.stringify({ loadIndex, state: documentState }));
  expect(app.device.setWebLayerRate).not.toHaveBeenCalled();
});

test.each(['', 'null', '{"state":{"status":"failed"}}'])('the message %j is ignored', async (text) => {
  const { runtime, deviceState } = await launchWithSource();
  const layers = runtime.webLayers.getState();
  deviceState.listener.onWebLayerMessage(ID, text);
  expect(runtime.webLayers.getState()).toBe(layers);
});
