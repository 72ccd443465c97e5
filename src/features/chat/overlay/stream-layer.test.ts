import { runInNewContext } from 'node:vm';
import { expect, test, vi } from 'vitest';
import { launchChatApp } from '../../../../test/stand-ins/chat-app';
import { EMOTE_URL_PREFIXES } from '../emotes/emote';
import { CHAT_LAYER_ID } from './stream-layer';

async function launchWithLayer() {
  const app = await launchChatApp();
  await app.addChannel('twitch');
  const reportStatus = (status) => app.deviceState.listener.onWebLayerStatus(CHAT_LAYER_ID, status);
  reportStatus('loaded');
  app.network.twitch.postMessage({ author: 'viewer', text: 'hello' });
  await app.waitForTexts();
  const getLastView = () =>
    runInNewContext(app.device.runWebLayerScript.mock.lastCall[1], {
      window: { renderChat: (view) => view },
    });
  return { ...app, reportStatus, getLastView };
}

test('without an enabled channel no page is open', async () => {
  const { runtime } = await launchChatApp();
  expect(runtime.webLayers.getState()).not.toHaveProperty(CHAT_LAYER_ID);
});

test('chat is drawn above the browser sources', async () => {
  const { runtime, deviceState, getLayerIds } = await launchWithLayer();
  await runtime.browserSources.saveSource({ name: 'Map', content: { html: '<p>' } }, 'map');
  deviceState.listener.onWebLayerStatus('map', 'loaded');
  expect(getLayerIds().slice(-2)).toEqual(['map', CHAT_LAYER_ID]);
});

test('text that looks like code reaches the page as text', async () => {
  const { network, waitForTexts, getLastView } = await launchWithLayer();
  const text = '"}]});throw 1;//\\ \u2028 `</script>';
  network.twitch.postMessage({ author: 'viewer', text });
  await waitForTexts();
  expect(getLastView().lines[1].parts).toEqual([text]);
});

test('the page allows images from exactly the emote hosts', async () => {
  const { runtime } = await launchWithLayer();
  const [, sources] = /img-src ([^;"]+)/.exec(runtime.webLayers.getState()[CHAT_LAYER_ID].page.html);
  expect(sources.split(' ')).toEqual(Object.values(EMOTE_URL_PREFIXES).map((url) => new URL(url).origin));
});

test('a page that crashed is reloaded and refilled', async () => {
  const { device, reportStatus, getLastView } = await launchWithLayer();
  reportStatus('crashed');
  device.runWebLayerScript.mockClear();
  await vi.advanceTimersByTimeAsync(1000);
  reportStatus('loaded');
  expect(getLastView().lines).toMatchObject([{ parts: ['hello'] }]);
});

test('a new font size applies without a reload', async () => {
  const { chat, device, getLastView } = await launchWithLayer();
  device.openWebLayer.mockClear();
  await chat.settings.update({ fontSize: 32 });
  expect(getLastView().fontSizePx).toBe(72);
  expect(device.openWebLayer).not.toHaveBeenCalled();
});

test('a new width resizes the page', async () => {
  const { chat, device } = await launchWithLayer();
  await chat.settings.update({ widthPct: 50 });
  expect(device.openWebLayer).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: CHAT_LAYER_ID, widthPx: 960 }),
    expect.anything(),
  );
});

test('private chat is not in the scene, and still receives lines', async () => {
  const { chat, network, getLayerIds, waitForTexts } = await launchWithLayer();
  chat.setOverlayShown(false);
  network.twitch.postMessage({ author: 'viewer', text: 'private' });
  expect(await waitForTexts()).toEqual(['hello', 'private']);
  expect(getLayerIds()).not.toContain(CHAT_LAYER_ID);
});

test.each([
  ['the privacy card', ({ runtime }, isHidden) => runtime.privacy.setEnabled(isHidden)],
  ['the background', ({ setVisible }, isHidden) => setVisible(!isHidden)],
])('a line that was deleted during %s does not return', async (_cause, setHidden) => {
  const app = await launchWithLayer();
  setHidden(app, true);
  app.network.twitch.banUser({ author: 'viewer' });
  await app.waitForTexts();
  setHidden(app, false);
  expect(app.getLayerIds()).not.toContain(CHAT_LAYER_ID);
  app.reportStatus('loaded');
  expect(app.getLastView().lines).toEqual([]);
});
