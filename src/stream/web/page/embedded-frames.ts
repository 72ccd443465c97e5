import type { DocumentState } from '../protocol';
import { adoptStyles, isVisible } from './layout';

const READY_ATTRIBUTE = 'data-web-layer-ready';
/** The frames that load from a server, and so can show an error page. */
const NETWORK_FRAME_SELECTOR =
  'iframe[src]:not([srcdoc], [src=""], [src^="about:"], [src^="data:"], [src^="blob:"], [src^="javascript:"])';
/** A browser's own error page, and a frame that failed on iOS, never report. */
const REPORT_TIMEOUT_MS = 2000;

const LOADING_STATE: DocumentState = {
  status: 'loading',
  httpStatus: 0,
  isOpaque: false,
  isAnimating: false,
};

export interface EmbeddedFrames {
  setState(source: MessageEventSource | null, state: DocumentState): void;
  getState(frame: Element): DocumentState | undefined;
  /** Of the visible frames. One that is in its first load counts only with `includesFirstLoads`. */
  listStates(includesFirstLoads: boolean): DocumentState[];
}

/** Keeps each network frame transparent unless its document has reported that it is ready. */
export function trackEmbeddedFrames(): EmbeddedFrames {
  const reports = new WeakMap<Element, { state: DocumentState; timeMs: number }>();
  const listFrames = (): HTMLIFrameElement[] => [...document.querySelectorAll('iframe')];
  const getState: EmbeddedFrames['getState'] = (frame) => reports.get(frame)?.state;

  function setFrameState(frame: Element, state: DocumentState): void {
    reports.set(frame, { state, timeMs: performance.now() });
    // A frame that reloads stays shown: the layer holds its last picture meanwhile, and it may cover a camera.
    if (state.status !== 'loading') frame.toggleAttribute(READY_ATTRIBUTE, state.status === 'ready');
  }

  function handleLoad({ target: frame }: Event): void {
    if (!(frame instanceof HTMLIFrameElement) || !frame.matches(NETWORK_FRAME_SELECTOR)) return;
    const loadedAtMs = performance.now();
    setTimeout(() => {
      const reportedAtMs = reports.get(frame)?.timeMs ?? 0;
      if (reportedAtMs < loadedAtMs) setFrameState(frame, { ...LOADING_STATE, status: 'failed' });
    }, REPORT_TIMEOUT_MS);
    // A frame answers an empty message with its state.
    frame.contentWindow?.postMessage({ webLayer: {} }, '*');
  }

  adoptStyles(`${NETWORK_FRAME_SELECTOR}:not([${READY_ATTRIBUTE}]) { opacity: 0 !important; }`);
  document.addEventListener('load', handleLoad, true);

  return {
    getState,
    setState: (source, state) => {
      const frame = listFrames().find(({ contentWindow }) => source !== null && contentWindow === source);
      if (frame) setFrameState(frame, state);
    },
    listStates: (includesFirstLoads) =>
      listFrames()
        .filter(isVisible)
        .flatMap((frame) => {
          const state = getState(frame) ?? LOADING_STATE;
          if (!frame.matches(NETWORK_FRAME_SELECTOR)) return { ...state, status: 'ready' as const };
          const isFirstLoad = state.status === 'loading' && !frame.hasAttribute(READY_ATTRIBUTE);
          return isFirstLoad && !includesFirstLoads ? [] : state;
        }),
  };
}
