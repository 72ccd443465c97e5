import { difference, sortBy } from 'es-toolkit';
import type { CameraFacing, CameraFormat, DeviceLayer, Scene } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore } from '../lib/state/store';
import type { Environment } from './environment';
import { getFrameSize } from './frame-size';
import type { PermissionStatuses } from './permissions';
import { canCapture } from './permissions';
import {
  convertAreaToPixels,
  createScene,
  FULL_AREA,
  INSET_COVER_ID,
  type SceneCamera,
  type SceneInputs,
  type SceneInset,
  type SceneOverlay,
} from './scene';
import type { Settings } from './settings';
import { listAwaitedIds } from './web/web-layer';
import type { WebLayerState, WebLayers } from './web-layers';

/** The web layer that replaces every other layer while `privacy.isCardShown`. */
export const PRIVACY_CARD_ID = 'privacy-card';

export interface Compositor {
  scene: ReadonlyStore<Scene>;
}

interface Dependencies {
  device: DeviceLayer;
  environment: ReadonlyStore<Environment>;
  permissions: ReadonlyStore<PermissionStatuses>;
  settings: ReadonlyStore<Settings>;
  cameraManager: {
    formats: ReadonlyStore<Partial<Record<CameraFacing, CameraFormat>>>;
    roles: ReadonlyStore<{ mainFacing?: CameraFacing; insetFacing?: CameraFacing }>;
    selection: ReadonlyStore<{ fps: number; isPipActive: boolean }>;
  };
  hasCoveredFrames: ReadonlyStore<boolean>;
  pipLayout: ReadonlyStore<SceneInset>;
  privacy: ReadonlyStore<{ isCardShown: boolean }>;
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

  function isLayerShown({
    page,
    status,
    hasFrame,
    isHiddenWhenFrozen,
    isPrivate,
    documentState,
  }: WebLayerState): boolean {
    if (page.id === INSET_COVER_ID) return false;
    const isCard = page.id === PRIVACY_CARD_ID;
    if (!hasFrame || isPrivate || isCard !== privacy.getState().isCardShown) return false;
    // Pages stop rendering while the app is not visible.
    const isRendering =
      status === 'loaded' && documentState?.status !== 'loading' && environment.getState().isVisible;
    return isRendering || !isHiddenWhenFrozen;
  }

  function listOverlays(): SceneOverlay[] {
    const layers = Object.values(webLayers.getState()).filter(isLayerShown);
    return sortBy(layers, ['zIndex']).map(
      ({ page, frame, area = FULL_AREA, opacity, isHiddenWhenFrozen }) => ({
        sourceId: page.id,
        frame: frame ?? convertAreaToPixels(area, getFrameSize(settings.getState())),
        opacity,
        isHiddenWhenFrozen,
      }),
    );
  }

  const scene = createDerivedStore(() => {
    const isBlank = !canCapture(permissions.getState());
    const cameras: SceneInputs['cameras'] = isBlank ? [] : listCameras();
    const hasInsetCover = Boolean(webLayers.getState()[INSET_COVER_ID]?.hasFrame);
    return createScene({
      size: getFrameSize(settings.getState()),
      fps: selection.getState().fps,
      cameras,
      inset: pipLayout.getState(),
      isInsetCovered: hasInsetCover && selection.getState().isPipActive && cameras.length > 0,
      displayRotationDegrees: environment.getState().displayRotationDegrees,
      mirrorFrontCamera: settings.getState().mirrorFrontCamera,
      overlays: isBlank ? [] : listOverlays(),
    });
  });
  const deviceState = createDerivedStore(() => ({
    scene: scene.getState(),
    pageIds: Object.keys(webLayers.getState()),
  }));

  device.setScene(scene.getState());
  deviceState.subscribe((current, previous) => {
    if (current.scene !== previous.scene) device.setScene(current.scene);
    // Closing a page erases its last frame, which may cover a camera in the previous scene.
    for (const id of difference(previous.pageIds, current.pageIds)) device.closeWebLayer(id);
  });

  return { scene };
}
