import type { DocumentState } from '../protocol';
import { trackAnimation } from './animation';
import { type EmbeddedFrames, trackEmbeddedFrames } from './embedded-frames';
import { trackLoadStatus } from './load-status';
import { isDocumentOpaque } from './opacity';

export interface DocumentTracker {
  frames: EmbeddedFrames;
  /** Of the document together with its visible frames. */
  getState(): DocumentState;
}

export function trackDocument(onChange: () => void): DocumentTracker {
  const frames = trackEmbeddedFrames();
  const getLoadStatus = trackLoadStatus(onChange);
  const isAnimating = trackAnimation(onChange);
  let hasBeenReady = false;

  function getState(): DocumentState {
    // A frame that is added later is transparent while it loads, and does not hold the layer back.
    const frameStates = frames.listStates(!hasBeenReady);
    const statuses = [getLoadStatus(), ...frameStates];
    const { status, httpStatus } =
      statuses.find((candidate) => candidate.status === 'failed') ??
      statuses.find((candidate) => candidate.status === 'loading') ??
      getLoadStatus();
    hasBeenReady ||= status === 'ready';
    return {
      status,
      httpStatus,
      isOpaque: isDocumentOpaque(frames),
      isAnimating: isAnimating() || frameStates.some((state) => state.isAnimating),
    };
  }

  return { frames, getState };
}
