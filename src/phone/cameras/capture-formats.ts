import { isEqual, uniqWith } from 'es-toolkit';
import type { CameraOutput, Constraint } from 'react-native-vision-camera';
import type { CameraRequest } from '../../services/camera-service';
import type { PlatformName } from '../native/platform';

/** What every phone that runs two cameras can deliver from both. */
const SAFE_FORMAT = { widthPx: 1280, heightPx: 720, fps: 30 };

export interface CaptureFormat {
  widthPx: number;
  heightPx: number;
  fps: number;
  /** Binning merges sensor pixels, which lowers the hardware cost that iOS limits. */
  isBinned: boolean;
}

/** The formats to try, best first. Neither platform says in advance whether two cameras fit. */
export function listCaptureFormats(request: CameraRequest, platform: PlatformName): CaptureFormat[] {
  const requested = {
    widthPx: request.widthPx,
    heightPx: request.heightPx,
    fps: request.fps,
    isBinned: false,
  };
  const smaller = {
    widthPx: Math.min(request.widthPx, SAFE_FORMAT.widthPx),
    heightPx: Math.min(request.heightPx, SAFE_FORMAT.heightPx),
    fps: request.fps,
    isBinned: platform === 'ios',
  };
  return uniqWith([requested, smaller, { ...smaller, fps: Math.min(request.fps, SAFE_FORMAT.fps) }], isEqual);
}

/** Android's output sets its own format, and stabilization is the output's job on both platforms. */
export function listConstraints(
  format: CaptureFormat,
  output: CameraOutput,
  platform: PlatformName,
): Constraint[] {
  if (platform === 'android') return [];
  return [{ fps: format.fps }, { resolutionBias: output }, ...(format.isBinned ? [{ binned: true }] : [])];
}
