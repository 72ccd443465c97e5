import { AppState, Linking, PermissionsAndroid, Platform, Settings } from 'react-native';
import { type PermissionStatus as CaptureStatus, VisionCamera } from 'react-native-vision-camera';
import { createIosPrivacy } from 'stream-engine/native';
import type { Permission, PermissionService, PermissionStatus } from '../services/permission-service';
import { createLocalNetworkPermission, type SinglePermission } from './local-network';
import { platform } from './native/platform';

const LOCAL_NETWORK_SETTING = 'hasRequestedLocalNetwork';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

const CAPTURE_STATUSES: Record<CaptureStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function createLocalNetwork(): SinglePermission {
  if (platform === 'android') {
    // Android asks for ACCESS_LOCAL_NETWORK only in apps that target API 37 or later. This app targets 36.
    return { getStatus: async () => 'granted', request: async () => undefined };
  }
  const privacy = createIosPrivacy();
  return createLocalNetworkPermission({
    probeAccess: (durationMs) => privacy.probeLocalNetworkAccess(durationMs),
    isAppActive: () => AppState.currentState === 'active',
    hasRequested: () => Boolean(Settings.get(LOCAL_NETWORK_SETTING)),
    markRequested: () => Settings.set({ [LOCAL_NETWORK_SETTING]: true }),
  });
}

export function createPermissions(): PermissionService {
  const permissions: Record<Permission, SinglePermission> = {
    camera: {
      getStatus: async () => CAPTURE_STATUSES[VisionCamera.cameraPermissionStatus],
      request: () => VisionCamera.requestCameraPermission(),
    },
    microphone: {
      getStatus: async () => CAPTURE_STATUSES[VisionCamera.microphonePermissionStatus],
      request: () => VisionCamera.requestMicrophonePermission(),
    },
    localNetwork: createLocalNetwork(),
  };
  return {
    getStatus: (permission) => permissions[permission].getStatus(),
    request: async (permission) => {
      await permissions[permission].request();
      return permissions[permission].getStatus();
    },
    requestNotifications: async () => {
      if (platform === 'android' && Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL) {
        await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      }
    },
    openSettings: () => void Linking.openSettings(),
  };
}
