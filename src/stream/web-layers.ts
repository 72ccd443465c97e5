import { isEqual, omit } from 'es-toolkit';
import type { DeviceEvents, DeviceLayer, LayerRect, WebLayerConfig } from 'stream-engine';
import { getBackoffDelayMs } from '../lib/state/backoff';
import { createStore, type ReadonlyStore } from '../lib/state/store';
import type { Clock } from '../services/services';

/** A page that crashes sooner than this after loading keeps its back-off, so a crash loop slows down. */
const STABLE_AFTER_MS = 60_000;

export interface WebLayer {
  /** With neither `url` nor `html`, the layer is `failed` and no page is opened. */
  page: WebLayerConfig;
  /** Undefined fills the scene, whatever the size of the frame. */
  frame?: LayerRect;
  opacity: number;
  /** Higher is drawn on top. Browser sources count up from 0. */
  zIndex: number;
  /** Leaves the scene while its page cannot render. Otherwise its last frame stays, as it may cover a camera. */
  isHiddenWhenFrozen?: boolean;
  /** No camera is painted while this layer has no frame. */
  isRequired?: boolean;
}

export interface WebLayerState extends WebLayer {
  /** A failed layer stays `failed` through its retries. */
  status: 'loading' | 'loaded' | 'failed';
  /** True from the first load: the device layer keeps the last frame through failures and reloads. */
  hasFrame: boolean;
}

/** The off-screen pages of the scene, by id. A page that fails or crashes is reloaded with back-off. */
export interface WebLayers extends ReadonlyStore<Record<string, WebLayerState>> {
  /** Adds or updates a layer. The page loads again only if `page` or `isHiddenWhenFrozen` changed. */
  setLayer(layer: WebLayer): void;
  /** The compositor closes the page, once the scene no longer holds it. */
  removeLayer(id: string): void;
  reloadLayer(id: string): void;
  /** For a failure that the device layer cannot see. */
  reportFailure(id: string): void;
}

interface RetryState {
  retryCount: number;
  loadedAtMs?: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** The required layers that have no frame yet. */
export function listAwaitedIds(layers: Record<string, WebLayerState>): string[] {
  return Object.values(layers)
    .filter(({ isRequired, hasFrame }) => isRequired && !hasFrame)
    .map(({ page }) => page.id);
}

interface Dependencies {
  clock: Clock;
  device: DeviceLayer;
  deviceEvents: DeviceEvents;
}

export function createWebLayers({ clock, device, deviceEvents }: Dependencies): WebLayers {
  const store = createStore<Record<string, WebLayerState>>(() => ({}));
  const retries = new Map<string, RetryState>();

  function resetRetries(id: string): void {
    clearTimeout(retries.get(id)?.timer);
    retries.delete(id);
  }

  function loadPage({ page, isHiddenWhenFrozen }: WebLayer): void {
    device.openWebLayer({ ...page, isHiddenWhenFrozen });
  }

  function openLayer(layer: WebLayer): void {
    resetRetries(layer.page.id);
    const hasFrame = store.getState()[layer.page.id]?.hasFrame ?? false;
    const hasContent = (layer.page.url ?? layer.page.html) !== undefined;
    store.setState({ [layer.page.id]: { ...layer, status: hasContent ? 'loading' : 'failed', hasFrame } });
    if (hasContent) loadPage(layer);
  }

  function reportFailure(id: string): void {
    const layer = store.getState()[id];
    const { retryCount = 0, loadedAtMs = clock.getTimeMs(), timer } = retries.get(id) ?? {};
    if (!layer || timer !== undefined) return;
    const previousRetryCount = clock.getTimeMs() - loadedAtMs >= STABLE_AFTER_MS ? 0 : retryCount;
    retries.set(id, {
      retryCount: previousRetryCount,
      timer: setTimeout(() => {
        retries.set(id, { retryCount: previousRetryCount + 1 });
        loadPage(layer);
      }, getBackoffDelayMs(previousRetryCount)),
    });
    store.setState({ [id]: { ...layer, status: 'failed' } });
  }

  function reportLoad(id: string): void {
    const layer = store.getState()[id];
    const { retryCount = 0, timer } = retries.get(id) ?? {};
    // A web view may report its own error page as loaded, after the failure.
    if (!layer || timer !== undefined) return;
    retries.set(id, { retryCount, loadedAtMs: clock.getTimeMs() });
    store.setState({ [id]: { ...layer, status: 'loaded', hasFrame: true } });
  }

  deviceEvents.on('onWebLayerStatus', (id, status) =>
    status === 'loaded' ? reportLoad(id) : reportFailure(id),
  );

  return {
    ...store,
    reportFailure,
    setLayer: (layer) => {
      const current = store.getState()[layer.page.id];
      if (
        current &&
        isEqual(current.page, layer.page) &&
        current.isHiddenWhenFrozen === layer.isHiddenWhenFrozen
      )
        store.setState({ [layer.page.id]: { ...current, ...layer } });
      else openLayer(layer);
    },
    removeLayer: (id) => {
      if (!store.getState()[id]) return;
      resetRetries(id);
      store.setState(omit(store.getState(), [id]), true);
    },
    reloadLayer: (id) => {
      const layer = store.getState()[id];
      if (layer) openLayer(layer);
    },
  };
}
