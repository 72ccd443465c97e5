import { sortBy } from 'es-toolkit';
import type { Scene } from 'stream-engine';
import { createStore } from 'zustand/vanilla';
import type { CameraManager } from '../cameras/camera-manager';
import { canCapture } from '../permissions/permissions';
import type { InsetDesign, PipLayout } from '../pip/pip-layout';
import { PRIVACY_CARD_ID, type PrivacyState } from '../privacy/privacy';
import type { AppContext } from '../runtime/app-context';
import { createDerivedStore, type ReadonlyStore, watchDerived } from '../state/store';
import type { WebLayers } from '../web-layers/web-layers';
import { getFrameSize } from './frame-size';
import { createScene, type SceneCamera, type SceneOverlay } from './scene';

export interface Compositor {
  scene: ReadonlyStore<Scene>;
  /** Shows an unsaved design in place of the stored one, until called with undefined. */
  setInsetDraft(draft: InsetDesign | undefined): void;
}

interface Dependencies extends AppContext {
  cameraManager: CameraManager;
  pipLayout: ReadonlyStore<PipLayout>;
  privacy: ReadonlyStore<PrivacyState>;
  webLayers: WebLayers;
}

/** Keeps the device layer's scene equal to the app's state. */
export function createCompositor(dependencies: Dependencies): Compositor {
  const { device, settings, environment, permissions, pipLayout, privacy, webLayers } = dependencies;
  const { capture, formats, selection } = dependencies.cameraManager;
  const insetDraft = createStore<InsetDesign | undefined>(() => undefined);

  function listCameras(): SceneCamera[] {
    if (privacy.getState().isCardShown) return [];
    const cameras = capture.getState().facings.flatMap((facing) => {
      const format = formats.getState()[facing];
      return format ? [{ facing, format }] : [];
    });
    const { mainCamera, enabled } = pipLayout.getState();
    return sortBy(cameras, [({ facing }) => Number(facing !== mainCamera)]).slice(0, enabled ? 2 : 1);
  }

  function isLayerShown(id: string): boolean {
    if (privacy.getState().isCardShown) return id === PRIVACY_CARD_ID;
    // Pages stop rendering while the app is not visible, and a frozen alert must not stay on air.
    return id !== PRIVACY_CARD_ID && environment.getState().isVisible;
  }

  function listOverlays(): SceneOverlay[] {
    const layers = Object.values(webLayers.getState()).filter(
      ({ page, status }) => status === 'loaded' && isLayerShown(page.id),
    );
    return sortBy(layers, ['zIndex']).map(({ page, frame, opacity }) => ({
      sourceId: page.id,
      frame,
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
      capture,
      formats,
      selection,
      insetDraft,
    ],
    () => {
      const isBlank = !canCapture(permissions.getState());
      return createScene({
        size: getFrameSize(settings.getState()),
        fps: selection.getState().fps,
        cameras: isBlank ? [] : listCameras(),
        inset: insetDraft.getState() ?? pipLayout.getState(),
        displayRotationDegrees: environment.getState().displayRotationDegrees,
        mirrorFrontCamera: settings.getState().mirrorFrontCamera,
        overlays: isBlank ? [] : listOverlays(),
      });
    },
  );
  watchDerived([scene], scene.getState, (value) => device.setScene(value));

  return { scene, setInsetDraft: (draft) => insetDraft.setState(draft, true) };
}
