import { noop } from 'es-toolkit';
import { addOrientationChangeListener, lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Accelerometer } from 'expo-sensors';
import { AppRegistry, AppState, BackHandler, Share, Vibration } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { createAndroidPower } from 'stream-engine/native';
import type { SystemService } from '../../services/services';
import { platform } from '../native/platform';
import { createScreenSwitch } from './app-state';
import { type BackgroundStreaming, createBackgroundStreaming } from './background-streaming';
import { createBrightnessLimit } from './brightness-limit';
import { watchDisplayRotation } from './display-rotation';
import { createForegroundService } from './foreground-service';
import { overrideRotationLock } from './rotation-lock';
import { keepScreenAwake, screenBrightness } from './screen';
import { watchBattery, watchVisibility } from './sensors';
import { createVibrationPattern } from './vibration-pattern';

type PlatformSystem = BackgroundStreaming & Pick<SystemService, 'vibrate'>;

const watchPhoneRotation: SystemService['watchDisplayRotation'] = (listener) =>
  watchDisplayRotation(
    { platform, appState: AppState, visionCamera: VisionCamera, addOrientationChangeListener },
    listener,
  );

function createAndroidSystem(): PlatformSystem {
  const power = createAndroidPower();
  return {
    ...createBackgroundStreaming({
      appState: AppState,
      service: createForegroundService(power, AppRegistry),
      setNetworksRequested: (isRequested) => power.setNetworksRequested(isRequested),
    }),
    vibrate: (pulseCount) => power.vibrateAsAlarm(createVibrationPattern(pulseCount, 'android')),
  };
}

function createIosSystem(): PlatformSystem {
  overrideRotationLock({
    accelerometer: Accelerometer,
    appState: AppState,
    watchDisplayRotation: watchPhoneRotation,
    lockOrientation: (orientation) => lockAsync(OrientationLock[orientation]),
  });
  return {
    // The running microphone keeps the app alive, through the `audio` background mode.
    setBackgroundStreaming: noop,
    setBackgroundRelaying: noop,
    watchBackgroundFailure: (listener) => {
      listener(false);
      return noop;
    },
    vibrate: (pulseCount) => Vibration.vibrate(createVibrationPattern(pulseCount, 'ios')),
  };
}

export function createPhoneSystem(): SystemService {
  return {
    ...(platform === 'android' ? createAndroidSystem() : createIosSystem()),
    watchBattery,
    watchDisplayRotation: watchPhoneRotation,
    watchVisibility,
    interceptBackButton: (handler) => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
    setKeepAwake: createScreenSwitch(AppState, keepScreenAwake),
    setBrightnessLimit: createBrightnessLimit(AppState, screenBrightness),
    shareText: async (message) => {
      await Share.share({ message });
    },
  };
}
