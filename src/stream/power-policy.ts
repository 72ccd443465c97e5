import { type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { SystemService } from '../services/services';
import type { Session } from './session';
import type { Settings } from './settings';

interface Dependencies {
  session: Session;
  settings: ReadonlyStore<Settings>;
  system: SystemService;
}

export function startPowerPolicy({ session, settings, system }: Dependencies): void {
  const isStreaming = (): boolean => session.status.getState().isActive;
  watchDerived(isStreaming, (isEnabled) => system.setBackgroundStreaming(isEnabled));
  watchDerived(
    // A phone opens its camera only while the app is visible, so a remote Start needs the screen on.
    () => isStreaming() || settings.getState().remoteEnabled,
    (isEnabled) => system.setKeepAwake(isEnabled),
  );
}
