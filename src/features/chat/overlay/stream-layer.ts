import { createDerivedStore, watchDerived } from '../../../lib/state/store';
import type { StreamFeatures } from '../../../shell/runtime/stream-features';
import type { WebLayer } from '../../../stream/web-layers';
import { MAX_SOURCE_COUNT } from '../../browser-sources/browser-sources';
import type { Chat } from '../chat';
import { getStreamLayout } from './chat-layout';
import { createPageConfig, createRenderScript } from './chat-page';

export const CHAT_LAYER_ID = 'chat';

/** Keeps the chat page in the scene, above every browser source, and keeps it filled. */
export function startStreamLayer(
  { device, environment, privacy, webLayers }: StreamFeatures,
  { settings, lines, overlay, streamGeometry }: Chat,
): void {
  const layout = createDerivedStore([settings, streamGeometry], () =>
    getStreamLayout(settings.getState(), streamGeometry.getState()),
  );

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
    if (layers[CHAT_LAYER_ID] !== previousLayers[CHAT_LAYER_ID]) renderPage();
  });
  watchDerived([overlay, layout, environment, privacy], createLayer, (layer) =>
    layer ? webLayers.setLayer(layer) : webLayers.removeLayer(CHAT_LAYER_ID),
  );
}
