import { differenceBy } from 'es-toolkit';
import { type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { Environment } from './environment';
import type { WebLayers } from './web-layers';

export const LOAD_TIMEOUT_MS = 45_000;

interface Dependencies {
  environment: ReadonlyStore<Environment>;
  fallbackNetworkId: ReadonlyStore<string | undefined>;
  webLayers: WebLayers;
}

/** Fails a load that never ends, and retries failed layers as soon as a network appears or the route changes. */
export function startLayerRecovery({ environment, fallbackNetworkId, webLayers }: Dependencies): void {
  const timersByLoadIndex = new Map<number, ReturnType<typeof setTimeout>>();

  /** A page cannot deliver its first frame while the app is not visible, so that time does not count. */
  function listPendingLoads(): { id: string; loadIndex: number }[] {
    if (!environment.getState().isVisible) return [];
    return Object.values(webLayers.getState()).flatMap(({ page, loadIndex, status, documentState }) => {
      const isPending = status !== 'loaded' || documentState?.status === 'loading';
      return isPending && loadIndex !== undefined ? [{ id: page.id, loadIndex }] : [];
    });
  }

  watchDerived(listPendingLoads, (loads) => {
    for (const [loadIndex, timer] of timersByLoadIndex) {
      if (loads.some((load) => load.loadIndex === loadIndex)) continue;
      clearTimeout(timer);
      timersByLoadIndex.delete(loadIndex);
    }
    for (const { id, loadIndex } of loads) {
      if (timersByLoadIndex.has(loadIndex)) continue;
      const timer = setTimeout(() => webLayers.reportFailure(id, { cause: 'timeout' }), LOAD_TIMEOUT_MS);
      timersByLoadIndex.set(loadIndex, timer);
    }
  });

  function reloadFailedLayers(): void {
    for (const { page, status } of Object.values(webLayers.getState())) {
      if (status === 'failed') webLayers.reloadLayer(page.id);
    }
  }

  environment.subscribe(({ networks }, previous) => {
    if (differenceBy(networks, previous.networks, ({ id }) => id).length > 0) reloadFailedLayers();
  });
  fallbackNetworkId.subscribe(reloadFailedLayers);
}
