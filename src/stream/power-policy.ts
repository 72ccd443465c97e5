import { type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { SystemService } from '../services/services';
import type { Encoding } from './encoding';
import type { Settings } from './settings';

interface Dependencies {
  encoding: Encoding;
  isPhoneCheckRunning: ReadonlyStore<boolean>;
  isRelayEnabled: ReadonlyStore<boolean>;
  settings: ReadonlyStore<Settings>;
  system: SystemService;
}

export function startPowerPolicy(dependencies: Dependencies): void {
  const { encoding, isPhoneCheckRunning, isRelayEnabled, settings, system } = dependencies;
  const isCapturing = (): boolean => encoding.isActive.getState() || isPhoneCheckRunning.getState();
  watchDerived(isCapturing, (isEnabled) => system.setBackgroundStreaming(isEnabled));
  watchDerived(isRelayEnabled.getState, (isEnabled) => system.setBackgroundRelaying(isEnabled));
  watchDerived(
    // A phone opens its camera only while the app is visible, so a remote Start needs the screen on.
    () => isCapturing() || isRelayEnabled.getState() || settings.getState().remoteEnabled,
    (isEnabled) => system.setKeepAwake(isEnabled),
  );
}
