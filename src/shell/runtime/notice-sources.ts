import { createDeviceNotices } from '../../features/alerts/device-notices';
import { createMicrophoneNotices } from '../../features/audio/microphone-notices';
import { createSourceNotices } from '../../features/browser-sources/source-notices';
import { createCameraNotices } from '../../features/cameras/camera-notices';
import { createHeatNotices } from '../../features/heat/heat-notices';
import { createRouteNotices } from '../../features/links/route-notices';
import { createPrivacyNotices } from '../../features/privacy/privacy-notices';
import { createRecordingNotices } from '../../features/recording/recording-notices';
import { createBackgroundNotices } from '../../stream/notices/background-notices';
import type { NoticeSource } from '../../stream/notices/notice';
import { createSessionNotices } from '../../stream/notices/session-notices';
import { createStorageNotices } from '../../stream/notices/storage-notices';
import type { StreamFeatures } from './stream-features';

/** Notices of one severity are shown in this order. */
export function listNoticeSources(features: StreamFeatures): NoticeSource[] {
  const { conditions, networkCounts } = features.dataBudget;
  return [
    createSessionNotices({ ...features, networkCounts }),
    createRouteNotices(features),
    createPrivacyNotices(features.privacy, features.cameraManager.delivery),
    createCameraNotices(features.cameraManager),
    createMicrophoneNotices(features),
    createBackgroundNotices(features.system),
    createDeviceNotices(features),
    createRecordingNotices(features.recorder),
    { listConditions: conditions.getState },
    createStorageNotices(features),
    createSourceNotices(features),
    createHeatNotices(features),
  ];
}
