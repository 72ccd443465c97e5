import { noop } from 'es-toolkit';
import { addOrientationChangeListener } from 'expo-screen-orientation';
import { AppState, BackHandler, Share, Vibration } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { createAndroidPower } from 'stream-engine/native';
import type { SystemService } from '../../services/services';
import { platform } from '../native/platform';
import { createScreenSwitch } from './app-state';
import { createAsyncSwitch } from './async-switch';
import { createBackgroundStreaming } from './background-streaming';
import { createBrightnessLimit } from './brightness-limit';
import { watchDisplayRotation } from './display-rotation';
import { startForegroundService } from './foreground-service';
import { keepScreenAwake, screenBrightness } from './screen';
import { watchBattery, watchVisibility } from './sensors';
import { createVibrationPattern } from './vibration-pattern';

type PlatformSystem = Pick<SystemService, 'setBackgroundStreaming' | 'vibrate'>;

function createAndroidSystem(): PlatformSystem {
  const power = createAndroidPower();
  return {
    setBackgroundStreaming: createBackgroundStreaming({
      appState: AppState,
      setServiceRunning: createAsyncSwitch(startForegroundService),
      setNetworksRequested: (isRequested) => power.setNetworksRequested(isRequested),
    }),
    vibrate: (pulseCount) => power.vibrateAsAlarm(createVibrationPattern(pulseCount, 'android')),
  };
}

function createIosSystem(): PlatformSystem {
  return {
    // The running microphone keeps the app alive, through the `audio` background mode.
    setBackgroundStreaming: noop,
    vibrate: (pulseCount) => Vibration.vibrate(createVibrationPattern(pulseCount, 'ios')),
  };
}

export function createPhoneSystem(): SystemService {
  return {
    ...(platform === 'android' ? createAndroidSystem() : createIosSystem()),
    watchBattery,
    watchDisplayRotation: (listener) =>
      watchDisplayRotation(
        { platform, appState: AppState, visionCamera: VisionCamera, addOrientationChangeListener },
        listener,
      ),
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
