import type { DeviceLayer } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore, type Store, watchDerived } from '../../lib/state/store';
import type { SystemService } from '../../services/services';
import type { Compositor } from '../../stream/compositor';
import { MAX_WEB_LAYER_FPS } from '../../stream/web-layer-playback';
import { HEAT_STEPS } from './heat-steps';

const BRIGHTNESS_LIMITS = { pocket: 0, heat: 0.4, none: 1 } as const;
const REDUCED_PREVIEW_FPS = 10;
const REDUCED_WEB_LAYER_FPS = 5;

interface Dependencies {
  cameraControls: ReadonlyStore<{ isAnyZoomedIn: boolean; isTorchOn: boolean }>;
  compositor: Compositor;
  device: DeviceLayer;
  heatStep: ReadonlyStore<number>;
  insetPause: { setRequested(isRequested: boolean): void };
  maxWebLayerFps: Store<number>;
  pocketMode: ReadonlyStore<{ isEnabled: boolean }>;
  system: SystemService;
}

/** Applies `heatStep`. It writes no setting and leaves the encoders alone. */
export function startHeatControl(dependencies: Dependencies): void {
  const { cameraControls, compositor, device, heatStep, insetPause, maxWebLayerFps, pocketMode, system } =
    dependencies;
  const isApplied = (name: keyof typeof HEAT_STEPS): boolean => heatStep.getState() >= HEAT_STEPS[name];

  function getBrightnessLimit(): number {
    if (pocketMode.getState().isEnabled) return BRIGHTNESS_LIMITS.pocket;
    return isApplied('brightness') ? BRIGHTNESS_LIMITS.heat : BRIGHTNESS_LIMITS.none;
  }

  watchDerived(getBrightnessLimit, (limit) => system.setBrightnessLimit(limit));
  watchDerived(
    () => (isApplied('preview') ? Math.ceil(compositor.scene.getState().fps / REDUCED_PREVIEW_FPS) : 1),
    (frameInterval) => device.setPreviewFrameInterval(frameInterval),
  );
  watchDerived(
    () => (isApplied('webLayers') ? REDUCED_WEB_LAYER_FPS : MAX_WEB_LAYER_FPS),
    (fps) => maxWebLayerFps.setState(fps),
  );

  // Either change reopens the cameras, whose first frames have no zoom and show what it keeps out of view.
  const shouldPauseInset = createDerivedStore<boolean>((previous = false) => {
    const { isAnyZoomedIn, isTorchOn } = cameraControls.getState();
    return isAnyZoomedIn || isTorchOn ? previous : isApplied('insetCamera');
  });
  watchDerived(shouldPauseInset.getState, insetPause.setRequested);
}
