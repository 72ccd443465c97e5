// The frame script. It runs in every frame of a layer or a tile, before the page's own scripts.
import { isEqual } from 'es-toolkit';
import type { DocumentState, FrameMessage, FrameScriptOptions } from '../protocol';
import { trackAnimation } from './animation';
import { isSnapshotLayer, sendReport } from './app-channel';
import { trackEmbeddedFrames } from './embedded-frames';
import { applyLayout } from './layout';
import { trackLoadStatus } from './load-status';
import { isDocumentOpaque } from './opacity';
import { installMuting, isFrameMuted, setMuted } from './sound';
import { keepVideosInline, mirrorVideos } from './videos';

/** Declared by `createFrameScript`. */
declare const frameScriptOptions: FrameScriptOptions;

const CHECK_INTERVAL_MS = 1000;

const isMainFrame = window.parent === window;
const frames = trackEmbeddedFrames();
const getLoadStatus = trackLoadStatus(reportChanges);
const isAnimating = trackAnimation(reportChanges);
let reportedState: DocumentState | undefined;
let hasBeenReady = false;

function getState(): DocumentState {
  // A frame that is added later is transparent while it loads, and does not hold the layer back.
  const frameStates = frames.listStates(!hasBeenReady);
  const statuses = [getLoadStatus(), ...frameStates];
  const { status, httpStatus } =
    statuses.find((candidate) => candidate.status === 'failed') ??
    statuses.find((candidate) => candidate.status === 'loading') ??
    getLoadStatus();
  return {
    status,
    httpStatus,
    isOpaque: status === 'ready' && isDocumentOpaque(frames),
    isAnimating: isAnimating() || frameStates.some((state) => state.isAnimating),
  };
}

function sendMessage(target: Window | null | undefined, webLayer: FrameMessage['webLayer']): void {
  target?.postMessage({ webLayer }, '*');
}

function reportChanges(): void {
  const state = getState();
  if (isEqual(state, reportedState)) return;
  reportedState = state;
  hasBeenReady ||= state.status === 'ready';
  if (isMainFrame) sendReport({ loadIndex: frameScriptOptions.loadIndex, state });
  else sendMessage(window.parent, { state });
}

function handleMessage(event: MessageEvent<Partial<FrameMessage> | undefined>): void {
  const message = event.data?.webLayer;
  if (!message) return;
  event.stopImmediatePropagation();
  if (message.state) frames.setState(event.source, message.state);
  else if (message.isMuted !== undefined) setMuted(message.isMuted);
  else reportedState = undefined;
  for (let index = 0; index < window.length; index++) sendMessage(window[index], { isMuted: isFrameMuted() });
  reportChanges();
}

if (isMainFrame) applyLayout(frameScriptOptions);
installMuting();
keepVideosInline();
if (isSnapshotLayer()) mirrorVideos();
window.addEventListener('message', handleMessage);
document.addEventListener('DOMContentLoaded', reportChanges);
setInterval(reportChanges, CHECK_INTERVAL_MS);
reportChanges();
