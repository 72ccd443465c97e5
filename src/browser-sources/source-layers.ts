import { attemptAsync, difference } from 'es-toolkit';
import type { AppContext } from '../runtime/app-context';
import { watchDerived } from '../state/store';
import { getFrameSize } from '../stream/frame-size';
import { getFullFrame } from '../stream/scene';
import type { WebLayer, WebLayers } from '../web-layers/web-layers';
import type { BrowserSources } from './browser-sources';
import { getUrlOrigin } from './source-content';

export const PROBE_INTERVAL_MS = 30_000;
const PROBE_TIMEOUT_MS = 15_000;
/** One failure may be only a handover between networks. */
const PROBE_FAILURE_LIMIT = 2;

/** Keeps one web layer open for each enabled source. */
export function startSourceLayers(
  { settings }: AppContext,
  sources: BrowserSources,
  webLayers: WebLayers,
): void {
  let openIds: string[] = [];

  function listLayers(): WebLayer[] {
    const size = getFrameSize(settings.getState());
    return sources
      .getState()
      .flatMap(({ id, content, enabled, opacity }, zIndex) =>
        enabled && content
          ? [{ page: { id, ...content, ...size }, frame: getFullFrame(size), opacity, zIndex }]
          : [],
      );
  }

  watchDerived([sources, settings], listLayers, (layers) => {
    const ids = layers.map(({ page }) => page.id);
    difference(openIds, ids).forEach(webLayers.removeLayer);
    layers.forEach(webLayers.setLayer);
    openIds = ids;
  });
}

/**
 * A loaded page gives no sign when its server goes away, and many never reconnect. Probing the origin,
 * which holds no token, finds that out, and the layer then reloads until the server is back.
 */
export function startServerProbes({ network }: AppContext, webLayers: WebLayers): void {
  const failureCounts = new Map<string, number>();

  async function probeServer(id: string, url: string): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
    const [error] = await attemptAsync(() =>
      network.fetch(getUrlOrigin(url), { method: 'HEAD', signal: controller.signal }),
    );
    clearTimeout(timer);
    const failureCount = error ? (failureCounts.get(id) ?? 0) + 1 : 0;
    failureCounts.set(id, failureCount % PROBE_FAILURE_LIMIT);
    if (failureCount === PROBE_FAILURE_LIMIT) webLayers.reportFailure(id);
  }

  setInterval(() => {
    for (const { page, status } of Object.values(webLayers.getState())) {
      if (page.url && status === 'loaded') void probeServer(page.id, page.url);
    }
  }, PROBE_INTERVAL_MS);
}
