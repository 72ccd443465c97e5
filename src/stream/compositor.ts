import { sortBy } from 'es-toolkit';
import type { CameraFacing, Scene } from 'stream-engine';
import type { CameraManager } from '../features/cameras/camera-manager';
import type { PipLayout } from '../features/cameras/pip/pip-layout';
import { canCapture } from '../features/permissions/permissions';
import { PRIVACY_CARD_ID, type PrivacyState } from '../features/privacy/privacy';
import { createDerivedStore, type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { AppContext } from '../shell/runtime/app-context';
import { getFrameSize } from './frame-size';
import { createScene, getFullFrame, type SceneCamera, type SceneInputs, type SceneOverlay } from './scene';
import { listAwaitedIds, type WebLayerState, type WebLayers } from './web-layers';

export interface Compositor {
  scene: ReadonlyStore<Scene>;
}

interface Dependencies extends AppContext {
  cameraManager: CameraManager;
  hasCoveredFrames: ReadonlyStore<boolean>;
  pipLayout: ReadonlyStore<PipLayout>;
  privacy: ReadonlyStore<PrivacyState>;
  webLayers: WebLayers;
}

/** Keeps the device layer's scene equal to the app's state. */
export function createCompositor(dependencies: Dependencies): Compositor {
  const { device, settings, environment, permissions, pipLayout, privacy, webLayers } = dependencies;
  const { cameraManager, hasCoveredFrames } = dependencies;
  const { formats, roles, selection } = cameraManager;

  function findCamera(facing: CameraFacing | undefined): SceneCamera | undefined {
    const format = facing && formats.getState()[facing];
    return facing && format && { facing, format };
  }

  function listCameras(): SceneInputs['cameras'] {
    if (privacy.getState().isCardShown || hasCoveredFrames.getState()) return [];
    if (listAwaitedIds(webLayers.getState()).length > 0) return [];
    const { mainFacing, insetFacing } = roles.getState();
    return [findCamera(mainFacing), findCamera(insetFacing)];
  }

  function isLayerShown({ page, status, hasFrame, isHiddenWhenFrozen }: WebLayerState): boolean {
    const isCard = page.id === PRIVACY_CARD_ID;
    if (!hasFrame || isCard !== privacy.getState().isCardShown) return false;
    // Pages stop rendering while the app is not visible.
    const isRendering = status === 'loaded' && environment.getState().isVisible;
    return isRendering || !isHiddenWhenFrozen;
  }

  function listOverlays(): SceneOverlay[] {
    const layers = Object.values(webLayers.getState()).filter(isLayerShown);
    return sortBy(layers, ['zIndex']).map(({ page, frame, opacity }) => ({
      sourceId: page.id,
      frame: frame ?? getFullFrame(getFrameSize(settings.getState())),
      opacity,
    }));
  }

  const scene = createDerivedStore(
    [
      settings,
      environment,
      permissions,
      pipLayout,
      privacy,
      webLayers,
      hasCoveredFrames,
      roles,
      formats,
      selection,
    ],
    () => {
      const isBlank = !canCapture(permissions.getState());
      return createScene({
        size: getFrameSize(settings.getState()),
        fps: selection.getState().fps,
        cameras: isBlank ? [] : listCameras(),
        inset: pipLayout.getState(),
        displayRotationDegrees: environment.getState().displayRotationDegrees,
        mirrorFrontCamera: settings.getState().mirrorFrontCamera,
        overlays: isBlank ? [] : listOverlays(),
      });
    },
  );
  watchDerived([scene], scene.getState, (value) => device.setScene(value));

  return { scene };
}
