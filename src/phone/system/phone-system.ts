import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, Share, Vibration } from 'react-native';
import type { SystemService } from '../../services';
import { platform } from '../platform';
import { createAsyncSwitch } from './async-switch';
import { createScreenDimmer } from './brightness';
import { createForegroundService } from './foreground-service';
import { watchBattery, watchDisplayRotation, watchVisibility } from './sensors';
import { createVibrationPattern } from './vibration-pattern';

const KEEP_AWAKE_TAG = 'stream';

export function createPhoneSystem(): SystemService {
  return {
    watchBattery,
    watchDisplayRotation,
    watchVisibility,
    interceptBackButton: (handler) => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
    setKeepAwake: createAsyncSwitch(async () => {
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      return () => deactivateKeepAwake(KEEP_AWAKE_TAG);
    }),
    setScreenDimmed: createScreenDimmer(),
    // On iOS the running microphone keeps the app alive, through the `audio` background mode.
    setBackgroundStreaming: platform === 'android' ? createForegroundService() : noop,
    vibrate: (pulseCount) => Vibration.vibrate(createVibrationPattern(pulseCount, platform)),
    shareText: async (message) => {
      await Share.share({ message });
    },
  };
}
