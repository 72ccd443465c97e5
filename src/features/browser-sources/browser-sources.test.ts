import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';

const ALERT_URL = 'https://alerts.example.com/widget/secret-token';

async function addSource({ runtime, deviceState }, name = '') {
  await runtime.browserSources.saveSource({ name, content: { url: ALERT_URL } });
  const { id } = runtime.browserSources.getState().at(-1);
  deviceState.listener.onWebLayerStatus(id, 'loaded');
  return id;
}

const countOpens = ({ device }, id) =>
  device.openWebLayer.mock.calls.filter(([page]) => page.id === id).length;

test('a source is rendered at the stream’s size, above the cameras', async () => {
  const app = await launchTestApp();
  const id = await addSource(app);
  expect(app.device.openWebLayer.mock.lastCall[0]).toEqual({
    id,
    url: ALERT_URL,
    widthPx: 1920,
    heightPx: 1080,
  });
  expect(app.getLayerIds()).toEqual(['back', 'front', id]);
});

test('a source survives a restart, named by its host', async () => {
  const app = await launchTestApp();
  await addSource(app);
  const { runtime } = await launchTestApp({ storage: app.storage });
  expect(runtime.browserSources.getState()).toMatchObject([
    { name: 'alerts.example.com', content: { url: ALERT_URL } },
  ]);
});

test('the database holds no part of the URL’s path', async () => {
  const app = await launchTestApp();
  await addSource(app);
  expect(Buffer.from(app.storage.sql.exportBytes()).includes('secret-token')).toBe(false);
});

test('a change of opacity or order does not reload the page', async () => {
  const app = await launchTestApp();
  const [bottomId, topId] = [await addSource(app), await addSource(app)];
  app.runtime.browserSources.setOpacity(bottomId, 0.5);
  app.runtime.browserSources.moveSource(bottomId, 1);
  expect(app.deviceState.scene.layers.slice(2)).toMatchObject([
    { sourceId: topId },
    { sourceId: bottomId, opacity: 0.5 },
  ]);
  expect(countOpens(app, bottomId)).toBe(1);
});

test('a disabled source’s page is closed', async () => {
  const app = await launchTestApp();
  const id = await addSource(app);
  app.runtime.browserSources.setEnabled(id, false);
  expect(app.device.closeWebLayer).toHaveBeenCalledWith(id);
});

test('deleting a source deletes its secret', async () => {
  const app = await launchTestApp();
  app.runtime.browserSources.deleteSource(await addSource(app));
  await vi.advanceTimersByTimeAsync(0);
  expect([...app.storage.secrets.entries.values()].join()).not.toContain(ALERT_URL);
});

test('changes made with a full disk are written once it has room', async () => {
  const app = await launchTestApp();
  const [deletedId, bottomId, topId] = [await addSource(app), await addSource(app), await addSource(app)];
  app.storage.sql.setReadOnly(true);
  app.runtime.browserSources.deleteSource(deletedId);
  app.runtime.browserSources.setOpacity(bottomId, 0.5);
  app.runtime.browserSources.moveSource(bottomId, 1);
  await vi.advanceTimersByTimeAsync(0);
  app.storage.sql.setReadOnly(false);
  await vi.advanceTimersByTimeAsync(1000);

  const { runtime } = await launchTestApp({ storage: app.storage });
  expect(runtime.browserSources.getState()).toMatchObject([
    { id: topId, opacity: 1, enabled: true },
    { id: bottomId, opacity: 0.5, enabled: true },
  ]);
});

// Reported against another product: https://github.com/eerimoq/moblin/issues/387
test('a page that keeps crashing is reloaded after 1, 2, 4 … 30 s', async () => {
  const app = await launchTestApp();
  const id = await addSource(app);
  for (const delayS of [1, 2, 4, 8, 16, 30, 30]) {
    const openCount = countOpens(app, id);
    app.deviceState.listener.onWebLayerStatus(id, 'crashed');
    await vi.advanceTimersByTimeAsync(delayS * 1000 - 1);
    expect(countOpens(app, id)).toBe(openCount);
    await vi.advanceTimersByTimeAsync(1);
    expect(countOpens(app, id)).toBe(openCount + 1);
    app.deviceState.listener.onWebLayerStatus(id, 'loaded');
  }
});

test('a web view’s error page never reaches the scene', async () => {
  const app = await launchTestApp();
  await app.runtime.browserSources.saveSource({ name: '', content: { url: ALERT_URL } });
  const [{ id }] = app.runtime.browserSources.getState();
  app.deviceState.listener.onWebLayerStatus(id, 'failed');
  app.deviceState.listener.onWebLayerStatus(id, 'loaded');
  expect(app.getLayerIds()).not.toContain(id);
});

test('an image survives a restart, and is not stored in the keychain', async () => {
  const app = await launchTestApp();
  const image = { dataUrl: 'data:image/webp;base64,UklGRg==', widthPx: 16, heightPx: 9 };
  await app.runtime.browserSources.saveSource({ name: '', content: { image } });
  const { runtime, storage } = await launchTestApp({ storage: app.storage });
  expect(runtime.browserSources.getState()).toMatchObject([{ name: 'Image', content: { image } }]);
  expect([...storage.secrets.entries.values()].join()).not.toContain(image.dataUrl);
});

test('a source whose options are damaged stays off the stream', async () => {
  const app = await launchTestApp();
  await addSource(app);
  await app.storage.sql.executeQuery(`UPDATE browserSources SET optionsJson = '{"placem'`);
  const { runtime } = await launchTestApp({ storage: app.storage });
  expect(runtime.browserSources.getState()).toMatchObject([{ isPrivate: true }]);
});

test('a damaged secret leaves its source without content, and the app launches', async () => {
  const app = await launchTestApp();
  await addSource(app);
  app.storage.secrets.entries.set(app.runtime.browserSources.getState()[0].contentRef, '{"url":');
  const { runtime } = await launchTestApp({ storage: app.storage });
  expect(runtime.browserSources.getState()).toMatchObject([{ content: undefined }]);
});
