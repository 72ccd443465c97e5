import { difference } from 'es-toolkit';
import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import { getFrameSize } from '../../stream/frame-size';
import type { Settings } from '../../stream/settings';
import type { WebLayer, WebLayers } from '../../stream/web-layers';
import type { BrowserSource, BrowserSources } from './browser-sources';
import { type CoveredFrames, listCoverIds } from './covers';

/** An overlay may have covered a camera before a restart, but one that never loads must not block the stream. */
export const LAUNCH_LOAD_TIMEOUT_MS = 10_000;

/** Keeps one web layer open for each enabled source. */
export function startSourceLayers(
  settings: ReadonlyStore<Settings>,
  sources: BrowserSources,
  webLayers: WebLayers,
  coveredFrames: CoveredFrames,
): void {
  const launchIds = createStore(() => sources.getState().flatMap(({ id, enabled }) => (enabled ? [id] : [])));
  let openIds: string[] = [];

  function createLayer({ id, content, opacity, role }: BrowserSource, zIndex: number): WebLayer {
    return {
      page: { id, ...content, ...getFrameSize(settings.getState()) },
      opacity,
      zIndex,
      isHiddenWhenFrozen: role === 'alert',
      isRequired: role === 'cover' || (role === 'overlay' && launchIds.getState().includes(id)),
    };
  }

  const listLayers = (): WebLayer[] =>
    sources.getState().flatMap((source, index) => (source.enabled ? [createLayer(source, index)] : []));

  setTimeout(() => launchIds.setState([], true), LAUNCH_LOAD_TIMEOUT_MS);
  watchDerived(
    () => ({ layers: listLayers(), coverIds: listCoverIds(sources.getState()) }),
    ({ layers, coverIds }) => {
      coveredFrames.setCoverIds(coverIds);
      const ids = layers.map(({ page }) => page.id);
      difference(openIds, ids).forEach(webLayers.removeLayer);
      layers.forEach(webLayers.setLayer);
      openIds = ids;
    },
  );
}
