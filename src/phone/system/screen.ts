import type { PhoneLibraries } from '../libraries/phone-libraries';
import type { Disable } from './async-switch';
import type { ScreenBrightness } from './brightness-limit';

const KEEP_AWAKE_TAG = 'stream';

export function createScreenBrightness({ platform, brightness }: PhoneLibraries): ScreenBrightness {
  return {
    getBrightness: brightness.getBrightnessAsync,
    setBrightness: brightness.setBrightnessAsync,
    restoreBrightness:
      platform === 'android' ? brightness.restoreSystemBrightnessAsync : brightness.setBrightnessAsync,
  };
}

export async function keepScreenAwake({ keepAwake }: PhoneLibraries): Promise<Disable> {
  // On Android, Expo sets no flag on a new window while it holds the tag from a destroyed activity.
  await keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
  await keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
}
