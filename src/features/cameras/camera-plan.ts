import { minBy } from 'es-toolkit';
import type { CameraFacing, Stabilization } from 'stream-engine';
import { z } from 'zod';
import type { DocumentDefinition } from '../../lib/storage/stored-document';
import type { CameraCapabilities, CameraInfo } from '../../services/camera-service';
import { FRAME_RATES, type Settings } from '../../stream/settings';
import type { PipLayout } from './pip-layout';

const FALLBACK_FPS = 30;

const cameraConfigSchema = z.object({
  /** The chosen lens of each facing. */
  cameraIds: z.partialRecord(z.enum(['front', 'back']), z.string()),
  /** By camera id. */
  stabilizationModes: z.record(z.string(), z.enum(['off', 'ois', 'eis'])),
});

export type CameraConfig = z.infer<typeof cameraConfigSchema>;

export const CAMERA_CONFIG_DOCUMENT: DocumentDefinition<CameraConfig> = {
  name: 'cameraConfig',
  schema: cameraConfigSchema,
  defaults: { cameraIds: {}, stabilizationModes: {} },
};

export interface CameraSelection {
  cameras: CameraInfo[];
  /** `cameras` without a paused inset's camera. A pause changes no other field, so lens and rate stay. */
  openCameras: CameraInfo[];
  mainCamera: CameraInfo | undefined;
  fps: Settings['fps'];
  isPipSupported: boolean;
  isPipActive: boolean;
}

/** The cameras to open. The order ignores which is main, so a swap does not reopen a pair. */
export function selectCameras(
  { cameras, concurrentPairs }: CameraCapabilities,
  { cameraIds }: CameraConfig,
  { enabled, mainCamera }: Pick<PipLayout, 'enabled' | 'mainCamera'>,
): CameraInfo[] {
  const pair = minBy(
    enabled ? concurrentPairs : [],
    ({ backId, frontId }) => 2 * Number(backId !== cameraIds.back) + Number(frontId !== cameraIds.front),
  );
  if (pair) return cameras.filter(({ id }) => id === pair.backId || id === pair.frontId);

  const lenses = cameras.filter(({ facing }) => facing === mainCamera);
  const camera = lenses.find(({ id }) => id === cameraIds[mainCamera]) ?? lenses[0] ?? cameras[0];
  return camera ? [camera] : [];
}

/** The lenses of one facing that can be chosen. With two cameras open, they must belong to a pair. */
export function listLenses(
  { cameras, concurrentPairs }: CameraCapabilities,
  facing: CameraFacing,
  isPaired: boolean,
): CameraInfo[] {
  const pairedIds = new Set(concurrentPairs.flatMap(({ frontId, backId }) => [frontId, backId]));
  return cameras.filter((camera) => camera.facing === facing && (!isPaired || pairedIds.has(camera.id)));
}

export function listFrameRates(cameras: CameraInfo[]): Settings['fps'][] {
  const rates = FRAME_RATES.filter((fps) => cameras.every(({ supportedFps }) => supportedFps.includes(fps)));
  return rates.length > 0 ? rates : [FALLBACK_FPS];
}

/** The supported frame rate nearest to the requested one. */
export function resolveFrameRate(cameras: CameraInfo[], requestedFps: number): Settings['fps'] {
  return minBy(listFrameRates(cameras), (fps) => Math.abs(fps - requestedFps)) ?? FALLBACK_FPS;
}

/** Without a supported choice, prefers reliable EIS, which removes the sway of walking that OIS cannot. */
export function resolveStabilization(camera: CameraInfo, config: CameraConfig): Stabilization {
  const defaultModes: Stabilization[] = camera.isEisUnreliable ? ['ois', 'eis'] : ['eis', 'ois'];
  const preferences = [config.stabilizationModes[camera.id], ...defaultModes];
  return preferences.find((mode) => mode && camera.supportedModes.includes(mode)) ?? 'off';
}
