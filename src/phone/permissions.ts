import type { PermissionStatus as CaptureStatus } from 'react-native-vision-camera';
import type { Permission, PermissionService, PermissionStatus } from '../services/permission-service';
import type { PhoneLibraries } from './libraries/phone-libraries';
import { createLocalNetworkPermission, type SinglePermission } from './local-network';

const LOCAL_NETWORK_SETTING = 'hasRequestedLocalNetwork';
/** A link-local address needs the permission (TN3179). Without Wi-Fi, the system asks at the first real use instead. */
const PROBED_ENDPOINT = { host: 'fe80::1%en0', port: 9 };
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

const CAPTURE_STATUSES: Record<CaptureStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function createLocalNetwork({ platform, reactNative, nitro }: PhoneLibraries): SinglePermission {
  if (platform === 'android') {
    // Android asks for ACCESS_LOCAL_NETWORK only in apps that target API 37 or later. This app targets 36.
    return { getStatus: async () => 'granted', request: async () => undefined };
  }
  const { AppState, Settings } = reactNative;
  const privacy = nitro.createHybridObject('IosPrivacy');
  return createLocalNetworkPermission({
    probeAccess: (durationMs) =>
      privacy.probeLocalNetworkAccess(PROBED_ENDPOINT.host, PROBED_ENDPOINT.port, durationMs),
    isAppActive: () => AppState.currentState === 'active',
    hasRequested: () => Boolean(Settings.get(LOCAL_NETWORK_SETTING)),
    markRequested: () => Settings.set({ [LOCAL_NETWORK_SETTING]: true }),
  });
}

export function createPermissions(libraries: PhoneLibraries): PermissionService {
  const { platform, visionCamera } = libraries;
  const { Linking, PermissionsAndroid, Platform } = libraries.reactNative;
  const permissions: Record<Permission, SinglePermission> = {
    camera: {
      getStatus: async () => CAPTURE_STATUSES[visionCamera.cameraPermissionStatus],
      request: () => visionCamera.requestCameraPermission(),
    },
    microphone: {
      getStatus: async () => CAPTURE_STATUSES[visionCamera.microphonePermissionStatus],
      request: () => visionCamera.requestMicrophonePermission(),
    },
    localNetwork: createLocalNetwork(libraries),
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
