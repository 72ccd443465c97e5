import {
  addBatteryLevelListener,
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery';
import type { Unsubscribe } from 'nanoevents';
import { AppState } from 'react-native';
import type { BatteryStatus } from '../../services/services';
import { isAppVisible } from './app-state';
import { watchReading } from './readings';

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

export function watchVisibility(listener: (isVisible: boolean) => void): Unsubscribe {
  return watchReading(
    async () => isAppVisible(AppState),
    (trigger) => [AppState.addEventListener('change', trigger)],
    listener,
  );
}
