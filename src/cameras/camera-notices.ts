import type { NoticeSource } from '../stream/notices/notice';
import type { CameraManager } from './camera-manager';

export function createCameraNotices({ delivery, selection }: CameraManager): NoticeSource {
  return {
    stores: [delivery, selection],
    listConditions: () => {
      const { stalledFacings } = delivery.getState();
      const { mainCamera, isPipActive } = selection.getState();
      if (mainCamera && stalledFacings.includes(mainCamera.facing)) return [{ code: 'cameraStopped' }];
      return [isPipActive && stalledFacings.length > 0 && { code: 'insetCameraStopped' }];
    },
  };
}
