import {
  addBatteryLevelListener,
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery';
import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';
import type { Unsubscribe } from 'nanoevents';
import { AppState } from 'react-native';
import { type CameraOrientation, type OrientationManager, VisionCamera } from 'react-native-vision-camera';
import type { BatteryStatus } from '../../services';
import { platform } from '../platform';
import { watchReading } from './readings';

const ANDROID_ROTATION_DEGREES: Partial<Record<Orientation, number>> = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

const IOS_ROTATION_DEGREES: Record<CameraOrientation, number> = { up: 0, left: 90, down: 180, right: 270 };

async function readBattery(): Promise<BatteryStatus> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  return {
    levelPct: batteryLevel < 0 ? undefined : Math.round(batteryLevel * 100),
    isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
  };
}

export function watchBattery(listener: (status: BatteryStatus) => void): Unsubscribe {
  // Android sends level events only at its low-battery threshold, but state events on every change.
  return watchReading(
    readBattery,
    (trigger) => [addBatteryLevelListener(trigger), addBatteryStateListener(trigger)],
    listener,
  );
}

/**
 * On Android, VisionCamera also reports the web layers' virtual displays. On iOS, Expo infers the
 * orientation from the accelerometer, and reports none for a phone that lies flat.
 */
async function readRotation(displays: OrientationManager): Promise<number | undefined> {
  if (platform === 'android') return ANDROID_ROTATION_DEGREES[await getOrientationAsync()];
  const orientation = displays.currentOrientation;
  return orientation && IOS_ROTATION_DEGREES[orientation];
}

/** Both libraries trigger a reading: Expo misses Android's half turns, and VisionCamera can be early on iOS. */
export function watchDisplayRotation(listener: (rotationDegrees: number) => void): Unsubscribe {
  const displays = VisionCamera.createOrientationManager('interface');
  return watchReading(
    () => readRotation(displays),
    (trigger) => {
      // Each start reads the orientation again, replaces the previous listener and calls `trigger`.
      const restartUpdates = (): void => displays.startOrientationUpdates(trigger);
      restartUpdates();
      return [
        addOrientationChangeListener(restartUpdates),
        AppState.addEventListener('change', restartUpdates),
        { remove: () => displays.stopOrientationUpdates() },
      ];
    },
    listener,
  );
}

/** An inactive iOS app, such as one under Control Centre, is still on screen and keeps its cameras. */
export function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

export function watchVisibility(listener: (isVisible: boolean) => void): Unsubscribe {
  return watchReading(
    async () => isAppVisible(),
    (trigger) => [AppState.addEventListener('change', trigger)],
    listener,
  );
}
