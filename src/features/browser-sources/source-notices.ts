import type { ReadonlyStore } from '../../lib/state/store';
import type { NoticeCondition, NoticeSource } from '../../stream/notices/notice';
import { listAwaitedIds } from '../../stream/web/web-layer';
import type { WebLayers } from '../../stream/web-layers';
import type { BrowserSources } from './browser-sources';
import type { BrowserSource } from './source';

interface Dependencies {
  browserSources: BrowserSources;
  offlineSourceIds: ReadonlyStore<string[]>;
  webLayers: WebLayers;
}

export function createSourceNotices({
  browserSources,
  offlineSourceIds,
  webLayers,
}: Dependencies): NoticeSource {
  function listSourceConditions({ id, name }: BrowserSource): (NoticeCondition | false)[] {
    const layers = webLayers.getState();
    return [
      layers[id]?.status === 'failed' && { code: 'sourceFailed', name },
      offlineSourceIds.getState().includes(id) && { code: 'sourceOffline', name },
      listAwaitedIds(layers).includes(id) && { code: 'sourceAwaited', name },
    ];
  }

  return {
    listConditions: () => browserSources.getState().flatMap(listSourceConditions),
  };
}
