import type { DocumentState } from '../../src/stream/web/protocol';

const READY_STATE: DocumentState = { status: 'ready', httpStatus: 0, isOpaque: false, isAnimating: false };

/** Sends what the frame script of the layer's latest page would. */
export function reportDocumentState(
  { device, deviceState },
  id: string,
  changes: Partial<DocumentState> = {},
) {
  const [, { frameScript }] = device.openWebLayer.mock.calls.findLast(([config]) => config.id === id);
  const loadIndex = Number(/"loadIndex":(\d+)/.exec(frameScript)[1]);
  deviceState.listener.onWebLayerMessage(
    id,
    JSON.stringify({ loadIndex, state: { ...READY_STATE, ...changes } }),
  );
}
