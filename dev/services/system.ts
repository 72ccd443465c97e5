import { pick, pull } from 'es-toolkit';
import { router } from 'expo-router';
import type { SystemService } from '../../src/services/services';
import { type Environment, getDisplayRotationDegrees } from '../environment/environment';
import { environmentStore, updateEnvironment, watchEnvironment } from '../environment/environment-store';
import { activityStore, recordShare } from './phone-activity';

const backHandlers: (() => void)[] = [];
/** The environment follows it once the backend has answered. */
let requestedNetworkId = environmentStore.getState().boundNetworkId;

function hasBackgroundFailed({ isBackgroundRefused }: Environment): boolean {
  const { isBackgroundStreaming, isBackgroundRelaying } = activityStore.getState();
  return isBackgroundRefused && (isBackgroundStreaming || isBackgroundRelaying);
}

export function pressBackButton(): void {
  const handler = backHandlers.at(-1);
  if (handler) handler();
  else if (router.canGoBack()) router.back();
}

export const system: SystemService = {
  watchBattery: (listener) => watchEnvironment(({ battery }) => battery, listener),
  watchDisplayRotation: (listener) => watchEnvironment(getDisplayRotationDegrees, listener),
  watchFontScale: (listener) => watchEnvironment(({ fontScale }) => fontScale, listener),
  watchVisibility: (listener) => {
    let wasVisible = false;
    return watchEnvironment(
      (environment) => pick(environment, ['isScreenLocked', 'permissions']),
      ({ isScreenLocked }) => {
        // A permission changes in the system's own screens, so the app leaves the foreground and returns.
        const isLeavingForeground = wasVisible && !isScreenLocked;
        wasVisible = !isScreenLocked;
        listener(wasVisible && !isLeavingForeground);
        // Two changes within this listener would be batched into none.
        if (isLeavingForeground) queueMicrotask(() => listener(wasVisible));
      },
    );
  },
  interceptBackButton: (handler) => {
    backHandlers.push(handler);
    return () => void pull(backHandlers, [handler]);
  },
  setKeepAwake: (isKeptAwake) => activityStore.setState({ isKeptAwake }),
  setBrightnessLimit: (brightnessLimit) => activityStore.setState({ brightnessLimit }),
  setBackgroundStreaming: (isBackgroundStreaming) => activityStore.setState({ isBackgroundStreaming }),
  setBackgroundRelaying: (isBackgroundRelaying) => activityStore.setState({ isBackgroundRelaying }),
  watchBackgroundFailure: (listener) => watchEnvironment(hasBackgroundFailed, listener),
  bindProcessToNetwork: (networkId) => {
    const boundNetworkId = networkId ?? null;
    if (boundNetworkId !== requestedNetworkId) void updateEnvironment({ boundNetworkId });
    requestedNetworkId = boundNetworkId;
    return true;
  },
  vibrate: (pulseCount) =>
    activityStore.setState(({ vibrations }) => ({ vibrations: [...vibrations, pulseCount] })),
  shareText: async (text) => recordShare(text),
};
