import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp } from '../../../test/stand-ins/app';
import { listNoticeCodes } from '../../../test/stand-ins/notices';
import { createTestSql } from '../../../test/stand-ins/sql';
import { reportDocumentState } from '../../../test/stand-ins/web-page';
import { LAUNCH_LOAD_TIMEOUT_MS } from './source-layers';

const COVER_ID = 'cover';

async function launchWithCover() {
  const app = await launchTestApp();
  await app.runtime.browserSources.saveSource(
    { name: 'Break', role: 'cover', content: { html: '<p>Break' } },
    COVER_ID,
  );
  app.deviceState.listener.onWebLayerStatus(COVER_ID, 'loaded');
  await vi.advanceTimersByTimeAsync(2000);
  return app;
}

test('frames that a late camera took behind a cover are not painted', async () => {
  const { runtime, deviceState, getLayerIds } = await launchWithCover();
  deviceState.cameraDelayMs = 1600;

  runtime.browserSources.setEnabled(COVER_ID, false);
  await vi.advanceTimersByTimeAsync(1500);
  expect(getLayerIds()).toEqual([]);

  await vi.advanceTimersByTimeAsync(200);
  expect(getLayerIds()).toEqual(['back', 'front']);
});

test('the cameras leave the scene before the page of their cover is closed', async () => {
  const { runtime, device, getLayerIds } = await launchWithCover();
  const layerIdsAtClose = [];
  device.closeWebLayer.mockImplementation(() => layerIdsAtClose.push(getLayerIds()));
  runtime.browserSources.setEnabled(COVER_ID, false);
  expect(layerIdsAtClose).toEqual([[]]);
});

test('a launch that has lost its cover to damage starts in Privacy', async () => {
  const { storage } = await launchWithCover();

  const { runtime } = await launchTestApp({ storage: { ...storage, sql: await createTestSql() } });

  expect(listNoticeCodes(runtime)).toContain('privacyAfterCoverLost');
});

test('a lost cover is reported when Privacy was already on', async () => {
  const { runtime, storage } = await launchWithCover();
  runtime.privacy.setEnabled(true);

  const restarted = await launchTestApp({ storage: { ...storage, sql: await createTestSql() } });

  expect(listNoticeCodes(restarted.runtime)).toContain('privacyAfterCoverLost');
});

test('a launch starts in Privacy if a full disk could not store that the cover is on', async () => {
  const { runtime, storage } = await launchWithCover();
  runtime.browserSources.setEnabled(COVER_ID, false);
  await vi.advanceTimersByTimeAsync(0);
  storage.sql.setReadOnly(true);
  runtime.browserSources.setEnabled(COVER_ID, true);

  const restarted = await launchTestApp({ storage });

  expect(restarted.runtime.privacy.getState().isEnabled).toBe(true);
});

test('a launch that still has its cover starts without Privacy', async () => {
  const { storage } = await launchWithCover();

  const { runtime } = await launchTestApp({ storage });

  expect(runtime.privacy.getState().isEnabled).toBe(false);
});

async function launchWithOverlay(documentState, options = {}) {
  const app = await launchTestApp();
  await app.runtime.browserSources.saveSource({ name: '', content: { html: '<p>' }, ...options }, COVER_ID);
  reportDocumentState(app, COVER_ID, documentState);
  app.deviceState.listener.onWebLayerStatus(COVER_ID, 'loaded');
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

async function listLayersAfterLaunchTimeout(storage) {
  const { getLayerIds } = await launchTestApp({ storage });
  await vi.advanceTimersByTimeAsync(2 * LAUNCH_LOAD_TIMEOUT_MS);
  return getLayerIds();
}

test('an overlay that was last seen to cover the frame hides the cameras until it loads', async () => {
  const { storage } = await launchWithOverlay({ isOpaque: true });
  expect(await listLayersAfterLaunchTimeout(storage)).toEqual([]);
});

test('a small opaque overlay that does not load releases the cameras', async () => {
  const placement = { pageSize: { widthPx: 300, heightPx: 250 }, x: 0, y: 0, scale: 0.3 };
  const { storage } = await launchWithOverlay({ isOpaque: true }, { placement });
  expect(await listLayersAfterLaunchTimeout(storage)).toEqual(['back', 'front']);
});

test('an overlay that stops being opaque does not interrupt the cameras', async () => {
  const app = await launchWithOverlay({ isOpaque: true });
  reportDocumentState(app, COVER_ID, { isOpaque: false });
  expect(app.getLayerIds()).toEqual(['back', 'front', COVER_ID]);
});

test('an enabled source from schema 1 hides the cameras until it loads', async () => {
  const storage = await createTestStorage();
  await storage.sql.executeScript(readFileSync('test/fixtures/schema-1.sql', 'utf8'));
  expect(await listLayersAfterLaunchTimeout(storage)).toEqual([]);
});
