import { difference } from 'es-toolkit';
import type { AppContext } from '../runtime/app-context';
import { watchDerived } from '../state/store';
import { getFrameSize } from '../stream/frame-size';
import type { WebLayer, WebLayers } from '../web-layers/web-layers';
import type { BrowserSources } from './browser-sources';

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
        enabled && content ? [{ page: { id, ...content, ...size }, opacity, zIndex }] : [],
      );
  }

  watchDerived([sources, settings], listLayers, (layers) => {
    const ids = layers.map(({ page }) => page.id);
    difference(openIds, ids).forEach(webLayers.removeLayer);
    layers.forEach(webLayers.setLayer);
    openIds = ids;
  });
}
