import { attemptAsync, clamp } from 'es-toolkit';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../lib/state/store';
import type { CameraInfo, CameraService, Point } from '../../services/camera-service';
import type { CameraManager } from './camera-manager';
import { listLenses } from './camera-plan';

export interface CameraControlsState {
  mainCamera: CameraInfo | undefined;
  /** A stalled main camera takes no zoom or focus. Another lens can still be chosen. */
  isStalled: boolean;
  lenses: CameraInfo[];
  zoomFactor: number;
  /** Whether the main camera or the inset's is zoomed in. */
  isAnyZoomedIn: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
}

/** Lens, zoom and focus act on the main camera. The torch belongs to whichever working camera has one. */
export interface CameraControls extends ReadonlyStore<CameraControlsState> {
  selectLens(lens: Pick<CameraInfo, 'id' | 'facing'>): void;
  setZoom(zoomFactor: number): void;
  /** The point is in fractions of the main camera's buffer. */
  focusAt(point: Point): void;
  setTorch(isOn: boolean): void;
}

export function createCameraControls(
  service: CameraService,
  { capabilities, selection, capture, delivery, config }: CameraManager,
): CameraControls {
  const requested = createStore(() => ({ zoomFactors: {} as Record<string, number>, isTorchOn: false }));
  const store = createDerivedStore((): CameraControlsState => {
    const { cameras, openCameras, mainCamera, isPipActive } = selection.getState();
    const { stalledFacings } = delivery.getState();
    const hasTorch = openCameras.some((camera) => camera.hasTorch && !stalledFacings.includes(camera.facing));
    return {
      mainCamera,
      isStalled: mainCamera !== undefined && stalledFacings.includes(mainCamera.facing),
      lenses: mainCamera ? listLenses(capabilities.getState(), mainCamera.facing, isPipActive) : [],
      zoomFactor: requested.getState().zoomFactors[mainCamera?.id ?? ''] ?? 1,
      isAnyZoomedIn: cameras.some(({ id }) => (requested.getState().zoomFactors[id] ?? 1) > 1),
      hasTorch,
      isTorchOn: hasTorch && requested.getState().isTorchOn,
    };
  });

  // A camera rejects a control while it reopens. The values are applied again once it is open.
  function applyZoom({ id, facing }: CameraInfo): void {
    const zoomFactor = requested.getState().zoomFactors[id];
    if (zoomFactor !== undefined) void attemptAsync(() => service.setZoom(facing, zoomFactor));
  }

  function applyTorch(): void {
    const camera = selection.getState().openCameras.find(({ hasTorch }) => hasTorch);
    if (camera) void attemptAsync(() => service.setTorch(camera.facing, requested.getState().isTorchOn));
  }

  capture.subscribe(({ generation }, previous) => {
    if (generation === previous.generation) return;
    selection.getState().openCameras.forEach(applyZoom);
    if (requested.getState().isTorchOn) applyTorch();
  });

  return {
    ...store,
    selectLens: ({ id, facing }) =>
      void config.update({ cameraIds: { ...config.getState().cameraIds, [facing]: id } }),
    setZoom: (zoomFactor) => {
      const { mainCamera, isStalled } = store.getState();
      if (!mainCamera || isStalled) return;
      requested.setState(({ zoomFactors }) => ({
        zoomFactors: {
          ...zoomFactors,
          [mainCamera.id]: clamp(zoomFactor, mainCamera.minZoom, mainCamera.maxZoom),
        },
      }));
      applyZoom(mainCamera);
    },
    focusAt: (point) => {
      const { mainCamera, isStalled } = store.getState();
      if (mainCamera?.supportsFocus && !isStalled)
        void attemptAsync(() => service.focusAt(mainCamera.facing, point));
    },
    setTorch: (isTorchOn) => {
      requested.setState({ isTorchOn });
      applyTorch();
    },
  };
}
