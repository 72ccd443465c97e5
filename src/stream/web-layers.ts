import { isEqual, omit } from 'es-toolkit';
import type { DeviceEvents, DeviceLayer, WebLayerStatus } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../lib/state/store';
import type { Clock } from '../services/services';
import { createLoadRetries } from './web/load-retries';
import type { LoadFailure, WebLayer, WebLayerState } from './web/web-layer';
import { createLayerConfig, createLayerPolicy, parsePageReport } from './web/web-page';

export type { WebLayer, WebLayerState };

/** The off-screen pages of the scene, by id. A page that fails or crashes is reloaded with back-off. */
export interface WebLayers extends ReadonlyStore<Record<string, WebLayerState>> {
  /** Adds or updates a layer. The page loads again only if `page` changed. */
  setLayer(layer: WebLayer): void;
  /** The compositor closes the page, once the scene no longer holds it. */
  removeLayer(id: string): void;
  reloadLayer(id: string): void;
  /** For a failure that neither the device layer nor the page can see. */
  reportFailure(id: string, failure: LoadFailure): void;
}

interface Dependencies {
  clock: Clock;
  device: DeviceLayer;
  deviceEvents: DeviceEvents;
}

export function createWebLayers({ clock, device, deviceEvents }: Dependencies): WebLayers {
  const store = createStore<Record<string, WebLayerState>>(() => ({}));
  const retries = createLoadRetries(clock);
  let loadCount = 0;

  function updateLayer(id: string, changes: Partial<WebLayerState>): void {
    const layer = store.getState()[id];
    if (layer) store.setState({ [id]: { ...layer, ...changes } });
  }

  function loadPage(id: string): void {
    const layer = store.getState()[id];
    if (!layer) return;
    const loadIndex = ++loadCount;
    updateLayer(id, { loadIndex, documentState: undefined });
    device.openWebLayer(createLayerConfig(layer.page), createLayerPolicy(layer.page, loadIndex));
  }

  function openLayer(layer: WebLayer): void {
    const { id, url, html, imageBase64 } = layer.page;
    retries.resetRetries(id);
    const hasFrame = store.getState()[id]?.hasFrame ?? false;
    const status = (url ?? html ?? imageBase64) === undefined ? 'failed' : 'loading';
    store.setState({ [id]: { ...layer, status, hasFrame, failure: undefined, documentState: undefined } });
    if (status === 'loading') loadPage(id);
  }

  function reportFailure(id: string, failure: LoadFailure): void {
    if (!store.getState()[id] || retries.isRetryScheduled(id)) return;
    retries.scheduleRetry(id, () => loadPage(id));
    updateLayer(id, { status: 'failed', failure, loadIndex: undefined, documentState: undefined });
  }

  function handleStatus(id: string, status: WebLayerStatus, httpStatus: number): void {
    if (status === 'crashed') reportFailure(id, { cause: 'crash' });
    else if (status === 'failed')
      reportFailure(id, httpStatus ? { cause: 'http', httpStatus } : { cause: 'network' });
    // A frame may have been on its way when the page failed.
    else if (store.getState()[id]?.loadIndex !== undefined) {
      retries.recordLoad(id);
      updateLayer(id, { status, failure: undefined, hasFrame: true });
    }
  }

  function handleMessage(id: string, text: string): void {
    const report = parsePageReport(text);
    if (!report || !('state' in report) || report.loadIndex !== store.getState()[id]?.loadIndex) return;
    const { status, httpStatus } = report.state;
    if (status !== 'failed') updateLayer(id, { documentState: report.state });
    else reportFailure(id, httpStatus ? { cause: 'http', httpStatus } : { cause: 'embeddedFrame' });
  }

  deviceEvents.on('onWebLayerStatus', handleStatus);
  deviceEvents.on('onWebLayerMessage', handleMessage);

  return {
    ...store,
    reportFailure,
    setLayer: (layer) => {
      const current = store.getState()[layer.page.id];
      if (isEqual(current?.page, layer.page)) updateLayer(layer.page.id, layer);
      else openLayer(layer);
    },
    removeLayer: (id) => {
      if (!store.getState()[id]) return;
      retries.resetRetries(id);
      store.setState(omit(store.getState(), [id]), true);
    },
    reloadLayer: (id) => {
      const layer = store.getState()[id];
      if (layer) openLayer(layer);
    },
  };
}
