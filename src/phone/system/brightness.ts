import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { createAsyncSwitch } from './async-switch';

export function createScreenDimmer(): (isDimmed: boolean) => void {
  let isRequested = false;
  const applyDimming = createAsyncSwitch(async () => {
    const brightness = await getBrightnessAsync();
    await setBrightnessAsync(0);
    return Platform.OS === 'android' ? restoreSystemBrightnessAsync : () => setBrightnessAsync(brightness);
  });
  // iOS applies the brightness to the whole phone, so it must not stay low in other apps.
  const updateDimming = (): void => void applyDimming(isRequested && AppState.currentState === 'active');
  AppState.addEventListener('change', updateDimming);

  return (isDimmed) => {
    isRequested = isDimmed;
    updateDimming();
  };
}
