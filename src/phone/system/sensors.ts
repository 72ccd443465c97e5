import {
  addBatteryLevelListener,
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery';
import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';
import type { Unsubscribe } from 'nanoevents';
import { AppState } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { BatteryStatus } from '../../services';
import { watchReading } from './readings';

const ROTATION_DEGREES: Partial<Record<Orientation, number>> = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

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

export function watchDisplayRotation(listener: (rotationDegrees: number) => void): Unsubscribe {
  // On Android, Expo misses a half turn, which changes no dimension. VisionCamera sees it, but also
  // reports the web layers' virtual displays, so it serves only as a trigger.
  const displays = VisionCamera.createOrientationManager('interface');
  return watchReading(
    async () => ROTATION_DEGREES[await getOrientationAsync()],
    (trigger) => {
      displays.startOrientationUpdates(trigger);
      return [addOrientationChangeListener(trigger), { remove: () => displays.stopOrientationUpdates() }];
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
