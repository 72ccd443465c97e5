import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import { INSET_COVER_ID } from '../../stream/scene';
import type { WebLayer, WebLayers } from '../../stream/web-layers';
import type { CameraManager } from './camera-manager';

/** A 16 x 16 JPEG file filled with #332E29. */
const COVER_IMAGE_BASE64 =
  '/9j/4AAQSkZJRgABAgAAAQABAAD/2wBDAAgEBAQEBAUFBQUFBQYGBgYGBgYGBgYGBgYHBwcICAgHBwcGBgcHCAgICAkJCQgICAgJCQoKCgwMCwsODg4RERT/xABLAAEBAAAAAAAAAAAAAAAAAAAABwEBAAAAAAAAAAAAAAAAAAAAAhABAAAAAAAAAAAAAAAAAAAAABEBAAAAAAAAAAAAAAAAAAAAAP/AABEIABAAEAMBIgACEQADEQD/2gAMAwEAAhEDEQA/AJcABv/Z';

const COVER_LAYER: WebLayer = {
  page: { id: INSET_COVER_ID, imageBase64: COVER_IMAGE_BASE64, widthPx: 16, heightPx: 16 },
  opacity: 1,
  zIndex: 0,
  isStatic: true,
};

/**
 * Closes the inset's camera while PiP stays on. The inset may hide a part of the main camera's frame, so an
 * opaque image replaces it. The camera's last frame would not do: it may be from behind the privacy card.
 */
export interface InsetPause {
  /** True only once the cover has loaded. */
  isPaused: ReadonlyStore<boolean>;
  setRequested(isRequested: boolean): void;
  /** Keeps the cover's layer open from the request until the camera delivers again. */
  startCover(cameraManager: Pick<CameraManager, 'roles' | 'selection'>): void;
}

export function createInsetPause(webLayers: WebLayers): InsetPause {
  const isRequested = createStore(() => false);
  return {
    isPaused: createDerivedStore(
      () => isRequested.getState() && Boolean(webLayers.getState()[INSET_COVER_ID]?.hasFrame),
    ),
    setRequested: (value) => isRequested.setState(value),
    startCover: ({ roles, selection }) => {
      const isCoverNeeded = createDerivedStore<boolean>((wasNeeded = false) => {
        const isInsetMissing = selection.getState().isPipActive && !roles.getState().insetFacing;
        return isRequested.getState() || (wasNeeded && isInsetMissing);
      });
      watchDerived(isCoverNeeded.getState, (isNeeded) =>
        isNeeded ? webLayers.setLayer(COVER_LAYER) : webLayers.removeLayer(INSET_COVER_ID),
      );
    },
  };
}
