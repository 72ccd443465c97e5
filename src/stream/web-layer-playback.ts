import { mapValues } from 'es-toolkit';
import type { DeviceLayer, Scene } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore } from '../lib/state/store';
import type { Environment } from './environment';
import { createMuteScript } from './web/web-page';
import type { WebLayerState, WebLayers } from './web-layers';

/** Each snapshot on iOS copies the whole page on the CPU, so a higher rate heats the phone. */
export const MAX_WEB_LAYER_FPS = 15;
/** Catches a change that the frame script cannot see, such as one in a shadow root. */
export const IDLE_WEB_LAYER_FPS = 1;

interface Playback {
  fps: number;
  isAudible: boolean;
}

/** A new document starts like this. */
const PAUSED: Playback = { fps: 0, isAudible: false };

interface Dependencies {
  device: DeviceLayer;
  encoding: { isActive: ReadonlyStore<boolean> };
  environment: ReadonlyStore<Environment>;
  maxWebLayerFps: ReadonlyStore<number>;
  privacy: ReadonlyStore<{ isCardShown: boolean }>;
  scene: ReadonlyStore<Scene>;
  webLayers: WebLayers;
}

/** Sets the frame rate and the muting of each web layer. */
export function startLayerPlayback(dependencies: Dependencies): void {
  const { device, encoding, environment, maxWebLayerFps, privacy, scene, webLayers } = dependencies;

  function getFps({ page, status, isStatic, documentState }: WebLayerState, isAudible: boolean): number {
    if (status !== 'loaded') return MAX_WEB_LAYER_FPS;
    if (isStatic) return 0;
    const isInScene = scene.getState().layers.some(({ sourceId }) => sourceId === page.id);
    // A paused page runs no animation frames, and an alert may wait for one before it plays its sound.
    if (!isInScene) return isAudible ? IDLE_WEB_LAYER_FPS : 0;
    return Math.max(IDLE_WEB_LAYER_FPS, documentState?.isAnimating ? maxWebLayerFps.getState() : 0);
  }

  function getPlayback(layer: WebLayerState): Playback {
    const isAppInUse = environment.getState().isVisible || encoding.isActive.getState();
    if (!isAppInUse || layer.documentState?.status !== 'ready') return PAUSED;
    const isAudible = Boolean(layer.hasSound) && !privacy.getState().isCardShown;
    return { fps: getFps(layer, isAudible), isAudible };
  }

  const state = createDerivedStore(() => ({
    isVisible: environment.getState().isVisible,
    playbacks: mapValues(webLayers.getState(), (layer) => ({
      ...getPlayback(layer),
      loadIndex: layer.loadIndex,
    })),
  }));

  state.subscribe(({ isVisible, playbacks }, previousState) => {
    for (const [id, { fps, isAudible, loadIndex }] of Object.entries(playbacks)) {
      const applied = previousState.playbacks[id];
      const isNewPage = loadIndex !== undefined && loadIndex !== applied?.loadIndex;
      const previous = applied && !isNewPage ? applied : PAUSED;
      // Android's virtual display can stay black after the lock screen. A pause attaches its surface again.
      const needsRestart = isVisible && !previousState.isVisible && previous.fps > 0;
      if (needsRestart) device.setWebLayerRate(id, 0);
      if (needsRestart || fps !== previous.fps) device.setWebLayerRate(id, fps);
      if (isAudible !== previous.isAudible) device.runWebLayerScript(id, createMuteScript(!isAudible));
    }
  });
}
