import { type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { SystemService } from '../services/services';
import type { Encoding } from './encoding';
import type { Settings } from './settings';

interface Dependencies {
  encoding: Encoding;
  isRelayEnabled: ReadonlyStore<boolean>;
  settings: ReadonlyStore<Settings>;
  system: SystemService;
}

export function startPowerPolicy({ encoding, isRelayEnabled, settings, system }: Dependencies): void {
  const isBusy = (): boolean => encoding.isActive.getState() || isRelayEnabled.getState();
  watchDerived(isBusy, (isEnabled) => system.setBackgroundStreaming(isEnabled));
  watchDerived(
    // A phone opens its camera only while the app is visible, so a remote Start needs the screen on.
    () => isBusy() || settings.getState().remoteEnabled,
    (isEnabled) => system.setKeepAwake(isEnabled),
  );
}
