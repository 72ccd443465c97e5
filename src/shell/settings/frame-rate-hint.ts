import { difference } from 'es-toolkit';
import { listFrameRates } from '../../features/cameras/camera-plan';
import type { CameraInfo } from '../../services/camera-service';

function getCameraLabel({ facing, name }: CameraInfo): string {
  return facing === 'front' ? 'front camera' : `${name} lens`;
}

/** Why a frame rate that the phone has is not offered with `openCameras`, and how to get it. */
export function getFrameRateHint(allCameras: CameraInfo[], openCameras: CameraInfo[]): string | undefined {
  const listMissingRates = (camera: CameraInfo): number[] =>
    difference(listFrameRates([camera]), listFrameRates(openCameras));
  const capableCamera = [...openCameras, ...allCameras].find((camera) => listMissingRates(camera).length > 0);
  if (!capableCamera) return undefined;

  const rates = listMissingRates(capableCamera).join(' or ');
  const label = getCameraLabel(capableCamera);
  return openCameras.length > 1
    ? `PiP needs a rate that both cameras have. For ${rates} fps, turn PiP off and use the ${label}.`
    : `For ${rates} fps, use the ${label}.`;
}
