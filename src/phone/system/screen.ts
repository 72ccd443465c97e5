import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { platform } from '../native/platform';
import type { Disable } from './async-switch';

const KEEP_AWAKE_TAG = 'stream';

export async function dimScreen(): Promise<Disable> {
  const brightness = await getBrightnessAsync();
  await setBrightnessAsync(0);
  return platform === 'android' ? restoreSystemBrightnessAsync : () => setBrightnessAsync(brightness);
}

export async function keepScreenAwake(): Promise<Disable> {
  // On Android, Expo sets no flag on a new window while it holds the tag from a destroyed activity.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => deactivateKeepAwake(KEEP_AWAKE_TAG);
}
