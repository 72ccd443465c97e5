import type { CameraFacing } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore } from '../../lib/state/store';
import type { CaptureState } from './camera-capture';
import type { CameraSelection } from './camera-plan';

/** The cameras that the scene shows. */
export interface CameraRoles {
  mainFacing?: CameraFacing;
  insetFacing?: CameraFacing;
}

/** A camera fills the frame only by the user's choice: when the main one is lost, its role stays empty. */
export function createCameraRoles(
  selection: ReadonlyStore<CameraSelection>,
  capture: ReadonlyStore<CaptureState>,
): ReadonlyStore<CameraRoles> {
  return createDerivedStore<CameraRoles>((previous) => {
    const { mainCamera, isPipActive } = selection.getState();
    const { facings } = capture.getState();
    // A swap without PiP keeps the previous main camera until the new one delivers.
    const candidates = isPipActive ? [mainCamera?.facing] : [mainCamera?.facing, previous?.mainFacing];
    const mainFacing = candidates.find((facing) => facing && facings.includes(facing));
    const insetFacing = isPipActive ? facings.find((facing) => facing !== mainCamera?.facing) : undefined;
    return { mainFacing, insetFacing };
  });
}
