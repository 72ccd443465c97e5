import { createStore } from 'zustand/vanilla';
import { canCapture } from '../features/permissions/permissions';
import { type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { AppContext } from '../shell/runtime/app-context';

export interface CaptureStatus {
  /** The cameras and microphone run while the app is visible or streaming. */
  isEnabled: boolean;
  /** A call holds the microphone. The picture pauses with it. */
  isInterrupted: boolean;
}

export function createCaptureStatus({
  permissions,
  environment,
  session,
  deviceEvents,
}: AppContext): ReadonlyStore<CaptureStatus> {
  const store = createStore<CaptureStatus>(() => ({ isEnabled: false, isInterrupted: false }));
  watchDerived(
    [permissions, environment, session.status],
    () =>
      canCapture(permissions.getState()) &&
      (environment.getState().isVisible || session.status.getState().isActive),
    // A stopped microphone reports no end to its interruption.
    (isEnabled) => store.setState(isEnabled ? { isEnabled } : { isEnabled, isInterrupted: false }),
  );
  deviceEvents.on('onAudioInterruption', (isInterrupted) => store.setState({ isInterrupted }));
  return store;
}
