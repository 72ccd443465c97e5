import { attemptAsync } from 'es-toolkit';
import type { NetworkService } from '../../services/services';
import type { WebLayerState, WebLayers } from '../../stream/web-layers';
import { getUrlOrigin } from './source-content';

const PROBE_INTERVAL_MS = 30_000;
const PROBE_TIMEOUT_MS = 15_000;
/** One failure may be only a handover between networks. */
const PROBE_FAILURE_LIMIT = 2;

interface Dependencies {
  network: NetworkService;
  webLayers: WebLayers;
}

/**
 * A loaded page gives no sign when its server goes away, and many never reconnect. Probing the origin,
 * which holds no token, finds that out, and the layer then reloads until the server is back.
 */
export function startServerProbes({ network, webLayers }: Dependencies): void {
  /** A page is counted from its first answer: iOS lets a web view load http:// hosts that fetch cannot reach. */
  const failureCounts = new Map<string, number>();

  async function probeServer(id: string, url: string): Promise<void> {
    const origin = getUrlOrigin(url);
    const [error] = await attemptAsync(() =>
      network.fetch(origin, { method: 'HEAD', signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }),
    );
    const key = `${id} ${origin}`;
    if (error && !failureCounts.has(key)) return;
    const failureCount = error ? (failureCounts.get(key) ?? 0) + 1 : 0;
    failureCounts.set(key, failureCount % PROBE_FAILURE_LIMIT);
    if (failureCount === PROBE_FAILURE_LIMIT) webLayers.reportFailure(id);
  }

  function probeLoadedLayers(layers: WebLayerState[]): void {
    for (const { page, status } of layers) {
      if (page.url && status === 'loaded') void probeServer(page.id, page.url);
    }
  }

  webLayers.subscribe((layers, previous) =>
    probeLoadedLayers(Object.values(layers).filter(({ page }) => previous[page.id]?.status !== 'loaded')),
  );
  setInterval(() => probeLoadedLayers(Object.values(webLayers.getState())), PROBE_INTERVAL_MS);
}
