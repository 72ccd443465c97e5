import { attemptAsync } from 'es-toolkit';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../lib/state/store';
import type { NetworkService } from '../../services/services';
import type { WebLayerState, WebLayers } from '../../stream/web-layers';
import { getUrlOrigin } from './source-url';

const PROBE_INTERVAL_MS = 30_000;
const PROBE_TIMEOUT_MS = 15_000;
/** One failure may be only a handover between networks. */
const PROBE_FAILURE_LIMIT = 2;
/** An origin often has no page of its own, so a 4xx status still shows a working server. */
const MIN_FAILURE_STATUS = 500;

interface Dependencies {
  network: NetworkService;
  webLayers: WebLayers;
}

/**
 * A loaded page gives no sign when its server goes away, and many never reconnect. Probing the origin, which
 * holds no token, finds that out. The page keeps running, since it may need no server, and is reloaded when
 * the server is back. Returns the ids of the loaded layers whose server is down.
 */
export function startServerProbes({ network, webLayers }: Dependencies): ReadonlyStore<string[]> {
  /** A page is counted from its first success: iOS lets a web view load http:// hosts that fetch cannot reach. */
  const failureCounts = createStore<Record<string, number | undefined>>(() => ({}));
  const isServerDown = (id: string): boolean => (failureCounts.getState()[id] ?? 0) >= PROBE_FAILURE_LIMIT;
  const listLoadedLayers = (): WebLayerState[] =>
    Object.values(webLayers.getState()).filter(({ status }) => status === 'loaded');

  async function probeServer({ page: { id, url }, loadIndex }: WebLayerState): Promise<void> {
    if (!url) return;
    const [, response] = await attemptAsync(() =>
      network.fetch(getUrlOrigin(url), { method: 'HEAD', signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }),
    );
    if (webLayers.getState()[id]?.loadIndex !== loadIndex) return;
    const failureCount = failureCounts.getState()[id];
    if (response && response.status < MIN_FAILURE_STATUS) {
      if (isServerDown(id)) webLayers.reloadLayer(id);
      failureCounts.setState({ [id]: 0 });
    } else if (failureCount !== undefined) failureCounts.setState({ [id]: failureCount + 1 });
  }

  webLayers.subscribe((_layers, previous) => {
    for (const layer of listLoadedLayers()) {
      if (previous[layer.page.id]?.status === 'loaded') continue;
      failureCounts.setState({ [layer.page.id]: undefined });
      void probeServer(layer);
    }
  });
  setInterval(() => listLoadedLayers().forEach(probeServer), PROBE_INTERVAL_MS);
  return createDerivedStore(() =>
    listLoadedLayers()
      .map(({ page }) => page.id)
      .filter(isServerDown),
  );
}
