import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { platform } from '../native/platform';
import type { Disable } from './async-switch';
import type { ScreenBrightness } from './brightness-limit';

const KEEP_AWAKE_TAG = 'stream';

export const screenBrightness: ScreenBrightness = {
  getBrightness: getBrightnessAsync,
  setBrightness: setBrightnessAsync,
  restoreBrightness: platform === 'android' ? restoreSystemBrightnessAsync : setBrightnessAsync,
};

export async function keepScreenAwake(): Promise<Disable> {
  // On Android, Expo sets no flag on a new window while it holds the tag from a destroyed activity.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => deactivateKeepAwake(KEEP_AWAKE_TAG);
}
