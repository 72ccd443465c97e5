import { noop, once, withTimeout } from 'es-toolkit';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { colors } from '../../ui/theme';
import { createAsyncSwitch } from './async-switch';
import { isAppVisible } from './sensors';

/** Android's own limit for a started service to reach the foreground. */
const START_TIMEOUT_MS = 10_000;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** The service runs without the permission, but its notification is then hidden. */
const requestNotificationPermission = once(async (): Promise<void> => {
  if (Number(Platform.Version) < NOTIFICATION_PERMISSION_API_LEVEL) return;
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  if (BackgroundActions.isRunning()) await BackgroundActions.updateNotification({});
});

/** Resolves once the task runs. Stopping the service before then would crash the app. */
function startService(): Promise<void> {
  return new Promise((resolve, reject) => {
    // A pending headless task keeps JavaScript timers running while the activity is paused.
    const runTask = (): Promise<void> => {
      resolve();
      return new Promise(noop);
    };
    BackgroundActions.start(runTask, {
      taskName: 'Streaming',
      taskTitle: 'Streaming',
      taskDesc: 'The camera and microphone are in use. Tap to return.',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: colors.accent,
      foregroundServiceType: ['camera', 'microphone'],
    }).catch(reject);
  });
}

/** Android only. Keeps the cameras, the microphone and the links alive with the screen locked. */
export function createForegroundService(): (isEnabled: boolean) => void {
  let isRequested = false;
  const setRunning = createAsyncSwitch(async () => {
    await withTimeout(startService, START_TIMEOUT_MS);
    void requestNotificationPermission();
    return () => BackgroundActions.stop();
  });
  const updateService = (): void => {
    // Starting a camera service from the background throws a SecurityException, so it waits for the app.
    if (!isRequested || isAppVisible()) void setRunning(isRequested);
  };
  AppState.addEventListener('change', updateService);

  return (isEnabled) => {
    isRequested = isEnabled;
    updateService();
  };
}
