import { delay } from 'es-toolkit';
import type { Unsubscribe } from 'nanoevents';
import type { CameraFactory, CameraOrientation } from 'react-native-vision-camera';
import type { PlatformName } from '../native/platform';
import { type AppStateSource, isAppVisible } from './app-state';
import { watchReading } from './readings';

/** When the app leaves the screen, Android may report the display's rotation before the app's pause. */
const ANDROID_PAUSE_DELAY_MS = 250;

/** VisionCamera's `left` and `right` have opposite meanings on the two platforms. */
const ROTATION_DEGREES: Record<PlatformName, Record<CameraOrientation, number>> = {
  android: { up: 0, right: 90, down: 180, left: 270 },
  ios: { up: 0, left: 90, down: 180, right: 270 },
};

interface Dependencies {
  platform: PlatformName;
  appState: AppStateSource;
  visionCamera: Pick<CameraFactory, 'createOrientationManager'>;
  /** Only a trigger: Expo infers its value from the window's shape on Android and the accelerometer on iOS. */
  addOrientationChangeListener(listener: () => void): { remove(): void };
}

/** Holds the last value while the app is hidden, because the lock screen and the launcher force portrait. */
export function watchDisplayRotation(
  { platform, appState, visionCamera, addOrientationChangeListener }: Dependencies,
  listener: (rotationDegrees: number) => void,
): Unsubscribe {
  const manager = visionCamera.createOrientationManager('interface');

  async function readOrientation(): Promise<CameraOrientation | undefined> {
    if (platform === 'ios') return manager.currentOrientation;
    await delay(ANDROID_PAUSE_DELAY_MS);
    // A started manager also follows the web layers' virtual displays. A new one reads the phone's own.
    return visionCamera.createOrientationManager('interface').currentOrientation;
  }

  async function readRotation(): Promise<number | undefined> {
    const orientation = await readOrientation();
    return orientation && isAppVisible(appState) ? ROTATION_DEGREES[platform][orientation] : undefined;
  }

  return watchReading(
    readRotation,
    (trigger) => {
      // Each start reads the orientation again, replaces the previous listener and calls `trigger`.
      const restartUpdates = (): void => manager.startOrientationUpdates(trigger);
      restartUpdates();
      return [
        // On iOS, VisionCamera's own notification can precede the rotation of the interface.
        addOrientationChangeListener(restartUpdates),
        appState.addEventListener('change', restartUpdates),
        { remove: () => manager.stopOrientationUpdates() },
      ];
    },
    listener,
  );
}
