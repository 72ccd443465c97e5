import type { DeviceEvents } from 'stream-engine';
import { createStore, type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { Encoding } from './encoding';
import type { Environment } from './environment';
import type { PermissionStatuses } from './permissions';
import { canCapture } from './permissions';

export interface CaptureStatus {
  /** The cameras and microphone run while the app is visible, streaming or recording. */
  isEnabled: boolean;
  /** A call holds the microphone. The video pauses with it. */
  isInterrupted: boolean;
}

interface Dependencies {
  deviceEvents: DeviceEvents;
  environment: ReadonlyStore<Environment>;
  permissions: ReadonlyStore<PermissionStatuses>;
  encoding: Encoding;
}

export function createCaptureStatus({
  permissions,
  environment,
  encoding,
  deviceEvents,
}: Dependencies): ReadonlyStore<CaptureStatus> {
  const store = createStore<CaptureStatus>(() => ({ isEnabled: false, isInterrupted: false }));
  watchDerived(
    () =>
      canCapture(permissions.getState()) &&
      (environment.getState().isVisible || encoding.isActive.getState()),
    // A stopped microphone reports no end to its interruption.
    (isEnabled) => store.setState(isEnabled ? { isEnabled } : { isEnabled, isInterrupted: false }),
  );
  deviceEvents.on('onAudioInterruption', (isInterrupted) => store.setState({ isInterrupted }));
  return store;
}
