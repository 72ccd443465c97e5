import { noop } from 'es-toolkit';
import type { SystemService } from '../../services/services';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { createScreenSwitch } from './app-state';
import { type BackgroundStreaming, createBackgroundStreaming } from './background-streaming';
import { createBrightnessLimit } from './brightness-limit';
import { watchDisplayRotation } from './display-rotation';
import { createForegroundService } from './foreground-service';
import { overrideRotationLock } from './rotation-lock';
import { createScreenBrightness, keepScreenAwake } from './screen';
import { watchBattery, watchFontScale, watchVisibility } from './sensors';
import { createVibrationPattern } from './vibration-pattern';

type PlatformSystem = BackgroundStreaming & Pick<SystemService, 'bindProcessToNetwork' | 'vibrate'>;

function createRotationWatcher(libraries: PhoneLibraries): SystemService['watchDisplayRotation'] {
  const { platform, visionCamera } = libraries;
  const { addOrientationChangeListener } = libraries.screenOrientation;
  const appState = libraries.reactNative.AppState;
  return (listener) =>
    watchDisplayRotation({ platform, appState, visionCamera, addOrientationChangeListener }, listener);
}

function createAndroidSystem(libraries: PhoneLibraries): PlatformSystem {
  const { AppRegistry, AppState } = libraries.reactNative;
  const power = libraries.nitro.createHybridObject('AndroidPower');
  return {
    ...createBackgroundStreaming({
      appState: AppState,
      service: createForegroundService(power, AppRegistry),
      setNetworksRequested: (isRequested) => power.setNetworksRequested(isRequested),
    }),
    bindProcessToNetwork: (networkId) => power.bindProcessToNetwork(networkId),
    vibrate: (pulseCount) => power.vibrateAsAlarm(createVibrationPattern(pulseCount, 'android')),
  };
}

function createIosSystem(libraries: PhoneLibraries): PlatformSystem {
  const { AppState, Vibration } = libraries.reactNative;
  const { lockAsync, OrientationLock } = libraries.screenOrientation;
  overrideRotationLock({
    accelerometer: libraries.accelerometer,
    appState: AppState,
    watchDisplayRotation: createRotationWatcher(libraries),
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
    bindProcessToNetwork: () => false,
    vibrate: (pulseCount) => Vibration.vibrate(createVibrationPattern(pulseCount, 'ios')),
  };
}

export function createPhoneSystem(libraries: PhoneLibraries): SystemService {
  const { AppState, BackHandler, Share } = libraries.reactNative;
  return {
    ...(libraries.platform === 'android' ? createAndroidSystem(libraries) : createIosSystem(libraries)),
    watchBattery: (listener) => watchBattery(libraries, listener),
    watchDisplayRotation: createRotationWatcher(libraries),
    watchFontScale: (listener) => watchFontScale(libraries, listener),
    watchVisibility: (listener) => watchVisibility(AppState, listener),
    interceptBackButton: (handler) => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
    setKeepAwake: createScreenSwitch(AppState, () => keepScreenAwake(libraries)),
    setBrightnessLimit: createBrightnessLimit(AppState, createScreenBrightness(libraries)),
    shareText: async (message) => {
      await Share.share({ message });
    },
  };
}
