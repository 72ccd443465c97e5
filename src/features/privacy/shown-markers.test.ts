import { describe, expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { launchTestPanel } from '../../../test/stand-ins/panel';

const network = { openWebSocket: () => Object.assign(new EventTarget(), { send() {}, close() {} }) };

/** Loads every open page. The browser source is listed as `source`. */
function listLoadedLayers({ runtime, deviceState, getLayerIds }) {
  for (const id of Object.keys(runtime.webLayers.getState()))
    deviceState.listener.onWebLayerStatus(id, 'loaded');
  return getLayerIds().map((id) => (['back', 'front', 'chat'].includes(id) ? id : 'source'));
}

async function launchWithAllLayers() {
  const app = await launchTestPanel({ network });
  const { browserSources, chat } = app.runtime;
  await browserSources.saveSource({ name: 'Map', content: { html: '<p>Map' } });
  chat.channels.saveChannel({ platform: 'twitch', name: 'streamer' });
  chat.setOverlayShown(true);
  const client = await app.connectClient();
  const sourceId = browserSources.getState()[0].id;
  return { ...app, client, sourceId, channelId: chat.channels.getState().channels[0].id };
}

const ALL_LAYERS = ['back', 'front', 'source', 'chat'];

describe.each([
  ['disabling a source', 'source', (app) => app.runtime.browserSources.setEnabled(app.sourceId, false)],
  ['deleting a source', 'source', (app) => app.runtime.browserSources.deleteSource(app.sourceId)],
  ['disabling a channel', 'chat', (app) => app.runtime.chat.channels.setEnabled(app.channelId, false)],
  ['deleting a channel', 'chat', (app) => app.runtime.chat.channels.deleteChannel(app.channelId)],
  ['disabling PiP', 'front', (app) => app.runtime.cameraManager.setPipEnabled(false)],
  [
    'the panel’s source command',
    'source',
    ({ client }) => client.sendRequest({ cmd: 'overlay', overlay: 'Map' }),
  ],
  [
    'the panel’s chat command',
    'chat',
    ({ client }) => client.sendRequest({ cmd: 'overlay', overlay: 'chat' }),
  ],
  ['the panel’s PiP command', 'front', ({ client }) => client.sendRequest({ cmd: 'pip' })],
])('%s', (_name, hiddenLayer, hideLayer) => {
  const expectedLayers = ALL_LAYERS.filter((layer) => layer !== hiddenLayer);

  test('does not wait for the database', async () => {
    const app = await launchWithAllLayers();
    vi.spyOn(app.storage.sql, 'executeQuery').mockReturnValue(new Promise(() => {}));
    void hideLayer(app);
    await vi.advanceTimersByTimeAsync(100);
    expect(listLoadedLayers(app)).toEqual(expectedLayers);
  });

  test('sets the scene before it deletes a marker', async () => {
    const app = await launchWithAllLayers();
    listLoadedLayers(app);
    const layerCounts = [];
    vi.spyOn(app.storage.markerFiles, 'deleteFile').mockImplementationOnce(() =>
      layerCounts.push(app.getLayerIds().length),
    );
    await hideLayer(app);
    expect(layerCounts).toEqual([expectedLayers.length]);
  });

  test('survives a restart with a full disk', async () => {
    const app = await launchWithAllLayers();
    app.storage.sql.setReadOnly(true);
    vi.spyOn(app.storage.markerFiles, 'createFile').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await hideLayer(app);
    expect(listLoadedLayers(await launchTestApp({ storage: app.storage, network }))).toEqual(expectedLayers);
  });
});

test('every shown layer returns after a restart', async () => {
  const { storage } = await launchWithAllLayers();
  expect(listLoadedLayers(await launchTestApp({ storage, network }))).toEqual(ALL_LAYERS);
});
