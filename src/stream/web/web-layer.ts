import type { LayerRect } from 'stream-engine';
import type { WebPage } from '../../services/services';
import type { DocumentState } from './protocol';

export interface WebLayer {
  /** Without content, the layer is `failed` and no page is opened. */
  page: WebPage;
  /** Pixels of the scene. Without it, `area` places the layer. */
  frame?: LayerRect;
  /** Fractions of the scene, so that it follows a change of resolution at once. Undefined fills the scene. */
  area?: LayerRect;
  opacity: number;
  /** Higher is drawn on top. Browser sources count up from 0. */
  zIndex: number;
  /** Leaves the scene while its page cannot render. Otherwise its last frame stays, as it may cover a camera. */
  isHiddenWhenFrozen?: boolean;
  /** No camera is painted while this layer has no frame. */
  isRequired?: boolean;
  /** Never enters the scene. Its page still reports its status and plays its sound. */
  isPrivate?: boolean;
  /** Its picture never changes, so the page is paused after its first frame. */
  isStatic?: boolean;
  hasSound?: boolean;
}

export interface LoadFailure {
  cause: 'network' | 'http' | 'embeddedFrame' | 'timeout' | 'crash';
  httpStatus?: number;
}

export interface WebLayerState extends WebLayer {
  /** A failed layer stays `failed` through its retries. */
  status: 'loading' | 'loaded' | 'failed';
  failure?: LoadFailure;
  /** True from the first load: the device layer keeps the last frame through failures and reloads. */
  hasFrame: boolean;
  /** Identifies the open page. Undefined while there is none, as between a failure and its retry. */
  loadIndex?: number;
  /** The open page's latest report. */
  documentState?: DocumentState;
}

/** The required layers that have no frame yet. */
export function listAwaitedIds(layers: Record<string, WebLayerState>): string[] {
  return Object.values(layers)
    .filter(({ isRequired, hasFrame }) => isRequired && !hasFrame)
    .map(({ page }) => page.id);
}
