import { noop } from 'es-toolkit';
import { createSerialQueue } from '../../lib/state/serial-queue';
import type { AppStateSource } from './app-state';

/** Each brightness is from 0 to 1. */
export interface ScreenBrightness {
  getBrightness(): Promise<number>;
  setBrightness(brightness: number): Promise<void>;
  restoreBrightness(original: number): Promise<void>;
}

/** Returns a setter of the limit. Like a `createScreenSwitch` setting, it holds only while the app is active. */
export function createBrightnessLimit(
  appState: AppStateSource,
  screen: ScreenBrightness,
): (limit: number) => void {
  const runSerially = createSerialQueue();
  let currentLimit = 1;
  let originalBrightness: number | undefined;

  async function applyLimit(): Promise<void> {
    if (currentLimit < 1 && appState.currentState === 'active') {
      originalBrightness ??= await screen.getBrightness();
      await screen.setBrightness(Math.min(originalBrightness, currentLimit));
    } else if (originalBrightness !== undefined) {
      const brightness = originalBrightness;
      originalBrightness = undefined;
      await screen.restoreBrightness(brightness);
    }
  }

  // Android rejects the call if the activity is already destroyed, which also discards the setting.
  const scheduleUpdate = (): void => void runSerially(applyLimit).catch(noop);
  appState.addEventListener('change', scheduleUpdate);
  return (limit) => {
    currentLimit = limit;
    scheduleUpdate();
  };
}
