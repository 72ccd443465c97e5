import { difference } from 'es-toolkit';
import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import { getFrameSize } from '../../stream/frame-size';
import type { Settings } from '../../stream/settings';
import type { WebLayer, WebLayers } from '../../stream/web-layers';
import type { BrowserSources } from './browser-sources';
import { type CoveredFrames, isCover } from './covers';
import { getPlacementArea } from './placement';
import type { BrowserSource } from './source';
import { getSourceKind } from './source-content';
import { createSourcePage } from './source-page';

/** Any overlay may have covered a part of the picture, but one that never loads must not block the stream. */
export const LAUNCH_LOAD_TIMEOUT_MS = 10_000;

/** Keeps one web layer open for each enabled source, and remembers which pages are opaque. */
export function startSourceLayers(
  settings: ReadonlyStore<Settings>,
  sources: BrowserSources,
  webLayers: WebLayers,
  coveredFrames: CoveredFrames,
): void {
  const launchIds = createStore(() => sources.getState().flatMap(({ id, enabled }) => (enabled ? [id] : [])));
  let openIds: string[] = [];

  function createLayer(source: BrowserSource, zIndex: number): WebLayer {
    const { id, content, opacity, role, isPrivate, hasSound } = source;
    const frame = getFrameSize(settings.getState());
    const isAwaitedAtLaunch = role === 'overlay' && !isPrivate && launchIds.getState().includes(id);
    return {
      page: createSourcePage(source, frame),
      area: getPlacementArea(sources.placementDrafts.getState()[id] ?? source.placement, frame),
      opacity,
      zIndex,
      isPrivate,
      hasSound,
      isStatic: getSourceKind(content) !== 'page',
      isHiddenWhenFrozen: role === 'alert',
      isRequired: isCover(source) || isAwaitedAtLaunch,
    };
  }

  const listLayers = (): WebLayer[] =>
    sources.getState().flatMap((source, index) => (source.enabled ? [createLayer(source, index)] : []));

  setTimeout(() => launchIds.setState([], true), LAUNCH_LOAD_TIMEOUT_MS);
  watchDerived(
    () => ({ layers: listLayers(), sourceList: sources.getState() }),
    ({ layers, sourceList }) => {
      coveredFrames.setSources(sourceList);
      const ids = layers.map(({ page }) => page.id);
      difference(openIds, ids).forEach(webLayers.removeLayer);
      layers.forEach(webLayers.setLayer);
      openIds = ids;
    },
  );
  webLayers.subscribe((layers) => {
    for (const { id, isOpaque } of sources.getState()) {
      const state = layers[id]?.documentState;
      if (state?.status === 'ready' && state.isOpaque !== isOpaque)
        sources.setOptions(id, { isOpaque: state.isOpaque });
    }
  });
}
