import { noop, once, withTimeout } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { colors } from '../../ui/theme';
import type { Disable } from './async-switch';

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
function startHeadlessTask(): Promise<void> {
  return new Promise((resolve, reject) => {
    // A pending headless task keeps JavaScript timers running while the activity is paused.
    const runTask = (): Promise<void> => {
      resolve();
      return new Promise(noop);
    };
    BackgroundActions.start(runTask, {
      taskName: 'Streaming',
      taskTitle: 'Streaming, recording or relaying',
      taskDesc: 'Tap to return.',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: colors.accent,
      foregroundServiceType: ['camera', 'microphone'],
    }).catch(reject);
  });
}

/** Android only. Keeps the cameras, the microphone and the links alive with the screen locked. */
export async function startForegroundService(): Promise<Disable> {
  await withTimeout(startHeadlessTask, START_TIMEOUT_MS);
  void requestNotificationPermission();
  return () => BackgroundActions.stop();
}
