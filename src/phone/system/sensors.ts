import type { Unsubscribe } from 'nanoevents';
import type { BatteryStatus } from '../../services/services';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { type AppStateSource, isAppVisible } from './app-state';
import { watchReading } from './readings';

async function readBattery({
  BatteryState,
  getPowerStateAsync,
}: PhoneLibraries['battery']): Promise<BatteryStatus> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  return {
    levelPct: batteryLevel < 0 ? undefined : Math.round(batteryLevel * 100),
    isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
  };
}

export function watchBattery(
  { battery }: PhoneLibraries,
  listener: (status: BatteryStatus) => void,
): Unsubscribe {
  // Android sends level events only at its low-battery threshold, but state events on every change.
  return watchReading(
    () => readBattery(battery),
    (trigger) => [battery.addBatteryLevelListener(trigger), battery.addBatteryStateListener(trigger)],
    listener,
  );
}

export function watchFontScale(
  { reactNative: { Dimensions } }: PhoneLibraries,
  listener: (fontScale: number) => void,
): Unsubscribe {
  return watchReading(
    async () => Dimensions.get('window').fontScale,
    (trigger) => [Dimensions.addEventListener('change', trigger)],
    listener,
  );
}

export function watchVisibility(
  appState: AppStateSource,
  listener: (isVisible: boolean) => void,
): Unsubscribe {
  return watchReading(
    async () => isAppVisible(appState),
    (trigger) => [appState.addEventListener('change', trigger)],
    listener,
  );
}
