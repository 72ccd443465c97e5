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
  watchDerived(encoding.isActive.getState, (isEnabled) => system.setBackgroundStreaming(isEnabled));
  watchDerived(isRelayEnabled.getState, (isEnabled) => system.setBackgroundRelaying(isEnabled));
  watchDerived(
    // A phone opens its camera only while the app is visible, so a remote Start needs the screen on.
    () => encoding.isActive.getState() || isRelayEnabled.getState() || settings.getState().remoteEnabled,
    (isEnabled) => system.setKeepAwake(isEnabled),
  );
}
