import type { CameraCapabilities, CameraInfo } from '../../../src/services/camera-service';
import type { Environment } from '../../environment/environment';

const CAMERAS: CameraInfo[] = [
  {
    id: 'back-wide',
    facing: 'back',
    name: 'Wide',
    supportedFps: [24, 25, 30, 60],
    supportedModes: ['off', 'ois', 'eis'],
    minZoom: 1,
    maxZoom: 8,
    hasTorch: true,
    supportsFocus: true,
  },
  {
    id: 'back-ultra-wide',
    facing: 'back',
    name: 'Ultra wide',
    supportedFps: [24, 25, 30],
    supportedModes: ['off'],
    minZoom: 1,
    maxZoom: 2,
    hasTorch: true,
    supportsFocus: false,
  },
  {
    id: 'front',
    facing: 'front',
    name: 'Front',
    supportedFps: [24, 25, 30],
    supportedModes: ['off', 'eis'],
    minZoom: 1,
    maxZoom: 2,
    hasTorch: false,
    supportsFocus: false,
  },
];

export function getCapabilities(environment: Environment): CameraCapabilities {
  const pairs = CAMERAS.filter(({ facing }) => facing === 'back').map(({ id }) => ({
    frontId: 'front',
    backId: id,
  }));
  return {
    cameras: CAMERAS.map((camera) =>
      environment.supportsStabilization ? camera : { ...camera, supportedModes: ['off'] },
    ),
    concurrentPairs: environment.supportsConcurrentCameras ? pairs : [],
  };
}

/** Relative to the wide lens. */
export function getLensMagnification(cameraId: string): number {
  return cameraId === 'back-ultra-wide' ? 0.5 : 1;
}
