import { difference } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../lib/state/store';
import type { CameraCapture } from '../cameras/camera-capture';
import type { BrowserSource, BrowserSources } from './browser-sources';

/** The enabled sources that the streamer uses to hide the cameras. */
export function listCoverIds(sources: BrowserSource[]): string[] {
  return sources.filter(({ enabled, role }) => enabled && role === 'cover').map(({ id }) => id);
}

/** True from the removal of a cover until no camera holds a frame that it captured behind it. */
export function trackCoveredFrames(sources: BrowserSources, capture: CameraCapture): ReadonlyStore<boolean> {
  const hasCoveredFrames = createStore(() => false);
  let removalCount = 0;

  sources.subscribe(async (current, previous) => {
    if (difference(listCoverIds(previous), listCoverIds(current)).length === 0) return;
    const removalIndex = ++removalCount;
    hasCoveredFrames.setState(true);
    await capture.waitForNewFrames();
    if (removalIndex === removalCount) hasCoveredFrames.setState(false);
  });
  return hasCoveredFrames;
}
