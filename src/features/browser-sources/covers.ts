import { difference } from 'es-toolkit';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { CameraCapture } from '../cameras/camera-capture';
import type { BrowserSource } from './browser-sources';

/** The enabled sources that the streamer uses to hide the cameras. */
export function listCoverIds(sources: BrowserSource[]): string[] {
  return sources.filter(({ enabled, role }) => enabled && role === 'cover').map(({ id }) => id);
}

/** True from the removal of a cover until no camera holds a frame that it captured behind it. */
export interface CoveredFrames extends ReadonlyStore<boolean> {
  /** Call it before the layer of a removed cover leaves the scene. */
  setCoverIds(ids: string[]): void;
}

export function trackCoveredFrames(capture: CameraCapture): CoveredFrames {
  const hasCoveredFrames = createStore(() => false);
  let coverIds: string[] = [];
  let removalCount = 0;

  async function recordRemoval(): Promise<void> {
    const removalIndex = ++removalCount;
    hasCoveredFrames.setState(true);
    await capture.waitForNewFrames();
    if (removalIndex === removalCount) hasCoveredFrames.setState(false);
  }

  return {
    ...hasCoveredFrames,
    setCoverIds: (ids) => {
      if (difference(coverIds, ids).length > 0) void recordRemoval();
      coverIds = ids;
    },
  };
}
