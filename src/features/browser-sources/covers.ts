import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { CameraCapture } from '../cameras/camera-capture';
import { getDefaultPageSize, getPlacementArea } from './placement';
import type { BrowserSource } from './source';

const MIN_COVERED_FRACTION = 0.5;
const MIN_COVER_OPACITY = 0.9;

const isOnStream = ({ enabled, isPrivate }: BrowserSource): boolean => enabled && !isPrivate;

/** Whether the source hides the cameras: by its role, or as an overlay that was last seen to cover the frame. */
export function isCover(source: BrowserSource): boolean {
  const { role, isOpaque, opacity, placement } = source;
  // A page covers most in a frame of its own orientation.
  const { width, height } = getPlacementArea(placement, getDefaultPageSize(placement.pageSize));
  const coversFrame = isOpaque && opacity >= MIN_COVER_OPACITY && width * height >= MIN_COVERED_FRACTION;
  return isOnStream(source) && (role === 'cover' || (role === 'overlay' && coversFrame));
}

export function listCoverIds(sources: BrowserSource[]): string[] {
  return sources.filter(isCover).map(({ id }) => id);
}

/** True from the removal of a cover until no camera holds a frame that it captured behind it. */
export interface CoveredFrames extends ReadonlyStore<boolean> {
  /** Call it before the layer of a removed cover leaves the scene. */
  setSources(sources: BrowserSource[]): void;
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
    setSources: (sources) => {
      const shownIds = sources.filter(isOnStream).map(({ id }) => id);
      if (coverIds.some((id) => !shownIds.includes(id))) void recordRemoval();
      coverIds = listCoverIds(sources);
    },
  };
}
