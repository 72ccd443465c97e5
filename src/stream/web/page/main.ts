// The frame script. It runs in every frame of a layer or a tile, before the page's own scripts.
import { isEqual, memoize } from 'es-toolkit';
import type { DocumentState, FrameMessage, FrameScriptOptions } from '../protocol';
import { isSnapshotLayer, sendReport } from './app-channel';
import { trackDocument } from './document-state';
import { applyLayout } from './layout';
import { installMuting, isFrameMuted, setMuted } from './sound';
import { keepVideosInline, mirrorVideos } from './videos';

/** Declared by `createFrameScript`. */
declare const frameScriptOptions: FrameScriptOptions;

declare global {
  interface Window {
    reportWebLayerChanges?: () => void;
  }
}

const CHECK_INTERVAL_MS = 1000;

const isMainFrame = window.parent === window;
let reportedState: DocumentState | undefined;

const getTracker = memoize((_document: Document) => {
  if (isMainFrame) applyLayout(frameScriptOptions);
  keepVideosInline();
  if (isSnapshotLayer()) mirrorVideos();
  return trackDocument(reportChanges);
});

function sendMessage(target: Window | undefined, webLayer: FrameMessage['webLayer']): void {
  target?.postMessage({ webLayer }, '*');
}

function reportChanges(): void {
  const state = getTracker(document).getState();
  if (isEqual(state, reportedState)) return;
  reportedState = state;
  if (isMainFrame) sendReport({ loadIndex: frameScriptOptions.loadIndex, state });
  else sendMessage(window.parent, { state });
}

function handleMessage(event: MessageEvent<Partial<FrameMessage> | undefined>): void {
  const message = event.data?.webLayer;
  if (!message) return;
  event.stopImmediatePropagation();
  if (message.state) getTracker(document).frames.setState(event.source, message.state);
  else if (message.isMuted !== undefined) setMuted(message.isMuted);
  else reportedState = undefined;
  for (let index = 0; index < window.length; index++) sendMessage(window[index], { isMuted: isFrameMuted() });
  reportChanges();
}

// A frame's initial empty document shares its window with the same-origin document that replaces it.
if (!window.reportWebLayerChanges) {
  window.reportWebLayerChanges = reportChanges;
  installMuting();
  window.addEventListener('message', handleMessage);
  setInterval(reportChanges, CHECK_INTERVAL_MS);
}
window.reportWebLayerChanges();
