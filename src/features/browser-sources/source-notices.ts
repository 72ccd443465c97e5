import type { NoticeCondition, NoticeSource } from '../../stream/notices/notice';
import { listAwaitedIds, type WebLayers } from '../../stream/web-layers';
import type { BrowserSource, BrowserSources } from './browser-sources';

export function createSourceNotices(sources: BrowserSources, webLayers: WebLayers): NoticeSource {
  function listSourceConditions({ id, name }: BrowserSource): (NoticeCondition | false)[] {
    const layers = webLayers.getState();
    return [
      layers[id]?.status === 'failed' && { code: 'sourceFailed', name },
      listAwaitedIds(layers).includes(id) && { code: 'sourceAwaited', name },
    ];
  }

  return {
    listConditions: () => sources.getState().flatMap(listSourceConditions),
  };
}
