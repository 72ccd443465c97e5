import { watchDerived } from '../../lib/state/store';
import type { AppContext } from './app-context';

export function startPowerPolicy({ session, settings, system }: AppContext): void {
  const isStreaming = (): boolean => session.status.getState().isActive;
  watchDerived(isStreaming, (isEnabled) => system.setBackgroundStreaming(isEnabled));
  watchDerived(
    // A phone opens its camera only while the app is visible, so a remote Start needs the screen on.
    () => isStreaming() || settings.getState().remoteEnabled,
    (isEnabled) => system.setKeepAwake(isEnabled),
  );
}
