import type { NoticeSource } from '../../stream/notices/notice';
import type { CameraManager } from './camera-manager';

export function createCameraNotices({ delivery, isListingFailed, selection }: CameraManager): NoticeSource {
  return {
    listConditions: () => {
      const { stalledFacings } = delivery.getState();
      const { mainCamera, isPipActive } = selection.getState();
      const isMainStalled = mainCamera && stalledFacings.includes(mainCamera.facing);
      if (isMainStalled || isListingFailed.getState()) return [{ code: 'cameraStopped' }];
      return [isPipActive && stalledFacings.length > 0 && { code: 'insetCameraStopped' }];
    },
  };
}
