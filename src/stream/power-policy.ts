import { type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { SystemService } from '../services/services';
import type { Encoding } from './encoding';
import { canCapture, type PermissionStatuses } from './permissions';
import type { Settings } from './settings';

interface Dependencies {
  encoding: Encoding;
  isRelayEnabled: ReadonlyStore<boolean>;
  permissions: ReadonlyStore<PermissionStatuses>;
  settings: ReadonlyStore<Settings>;
  system: SystemService;
}

export function startPowerPolicy(dependencies: Dependencies): void {
  const { encoding, isRelayEnabled, permissions, settings, system } = dependencies;
  // Android throws if the foreground service starts without the camera and microphone permissions.
  const isBusy = (): boolean =>
    encoding.isActive.getState() || (isRelayEnabled.getState() && canCapture(permissions.getState()));
  watchDerived(isBusy, (isEnabled) => system.setBackgroundStreaming(isEnabled));
  watchDerived(
    // A phone opens its camera only while the app is visible, so a remote Start needs the screen on.
    () => isBusy() || settings.getState().remoteEnabled,
    (isEnabled) => system.setKeepAwake(isEnabled),
  );
}
