import type { DeviceLayer } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore, watchDerived } from '../../../lib/state/store';
import type { StoredDocument } from '../../../lib/storage/stored-document';
import type { Environment } from '../../../stream/environment';
import type { WebLayer, WebLayers } from '../../../stream/web-layers';
import { MAX_SOURCE_COUNT } from '../../browser-sources/browser-sources';
import { getStreamLayout, type StreamGeometry } from './chat-layout';
import type { ChatLine } from './chat-line';
import { createPageConfig, createRenderScript } from './chat-page';
import type { ChatSettings } from './chat-settings';

export const CHAT_LAYER_ID = 'chat';

export interface ChatOverlayState {
  /** Whether any channel is enabled. */
  isAvailable: boolean;
  /** Whether viewers see chat. If not, it shows on the streamer's screen only. */
  isShown: boolean;
}

export interface ChatStores {
  settings: StoredDocument<ChatSettings>;
  lines: ReadonlyStore<ChatLine[]>;
  streamGeometry: ReadonlyStore<StreamGeometry>;
  overlay: ReadonlyStore<ChatOverlayState>;
}

export interface StreamLayerDependencies {
  device: DeviceLayer;
  environment: ReadonlyStore<Environment>;
  webLayers: WebLayers;
  privacy: ReadonlyStore<{ isEnabled: boolean }>;
}

/** Keeps the chat page in the scene, above every browser source, and keeps it filled. */
export function startStreamLayer(
  { device, environment, privacy, webLayers }: StreamLayerDependencies,
  { settings, lines, overlay, streamGeometry }: ChatStores,
): void {
  const layout = createDerivedStore(() => getStreamLayout(settings.getState(), streamGeometry.getState()));

  function createLayer(): WebLayer | undefined {
    const { isAvailable, isShown } = overlay.getState();
    // A page outside the scene is not repainted, and would return with lines that were deleted since.
    const isInScene = environment.getState().isVisible && !privacy.getState().isEnabled;
    if (!isAvailable || !isShown || !isInScene) return undefined;
    const { frame } = layout.getState();
    const page = createPageConfig(CHAT_LAYER_ID, frame.width, frame.height);
    return { page, frame, opacity: 1, zIndex: MAX_SOURCE_COUNT, isHiddenWhenFrozen: true };
  }

  function renderPage(): void {
    if (webLayers.getState()[CHAT_LAYER_ID]?.status !== 'loaded') return;
    device.runWebLayerScript(CHAT_LAYER_ID, createRenderScript(layout.getState(), lines.getState()));
  }

  lines.subscribe(renderPage);
  layout.subscribe(renderPage);
  webLayers.subscribe((layers, previousLayers) => {
    if (layers[CHAT_LAYER_ID]?.status !== previousLayers[CHAT_LAYER_ID]?.status) renderPage();
  });
  watchDerived(createLayer, (layer) =>
    layer ? webLayers.setLayer(layer) : webLayers.removeLayer(CHAT_LAYER_ID),
  );
}
