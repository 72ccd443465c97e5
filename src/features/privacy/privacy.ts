import { attempt } from 'es-toolkit';
import type { DeviceLayer } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { RetryQueue } from '../../lib/storage/retry-queue';
import type { MarkerFiles } from '../../services/marker-files';
import type { Session } from '../../stream/session';
import type { CameraCapture } from '../cameras/camera-capture';
import { type PrivacySwitches, readSwitches, writeSwitches } from './stored-switches';

/** `restored`: it was on when the app last ended. `unreadable`: its stored state could not be read. */
export type PrivacyCause = 'user' | 'longOutage' | 'appClosed' | 'restored' | 'unreadable' | 'coverLost';

export interface PrivacyState extends PrivacySwitches {
  /** What turned Privacy on. Undefined while it is off. */
  cause: PrivacyCause | undefined;
  /** Outlasts `isEnabled` while a camera still holds a frame that it captured behind the card. */
  isCardShown: boolean;
}

/** Owns Privacy and Mute. While the card is shown, the scene holds nothing else and the output is muted. */
export interface Privacy extends ReadonlyStore<PrivacyState> {
  isOutputMuted: ReadonlyStore<boolean>;
  setEnabled(isEnabled: boolean, cause?: PrivacyCause): void;
  setMuted(isMuted: boolean): void;
}

function loadState(markerFiles: MarkerFiles): PrivacyState {
  const [, switches] = attempt(() => readSwitches(markerFiles));
  if (!switches) return { isEnabled: true, isMuted: true, cause: 'unreadable', isCardShown: true };
  return { ...switches, cause: switches.isEnabled ? 'restored' : undefined, isCardShown: switches.isEnabled };
}

interface Dependencies {
  captureStatus: ReadonlyStore<{ isInterrupted: boolean }>;
  databaseWrites: RetryQueue;
  device: DeviceLayer;
  markerFiles: MarkerFiles;
  session: Session;
}

export function createPrivacy(dependencies: Dependencies, capture: CameraCapture): Privacy {
  const { captureStatus, databaseWrites, device, markerFiles, session } = dependencies;
  const store = createStore(() => loadState(markerFiles));
  const isOutputMuted = createDerivedStore(() => store.getState().isMuted || store.getState().isCardShown);
  let changeCount = 0;

  async function setEnabled(isEnabled: boolean, cause: PrivacyCause = 'user'): Promise<void> {
    // A lost cover replaces any other cause, because ending Privacy then reveals more than expected.
    if (isEnabled === store.getState().isEnabled && cause !== 'coverLost') return;
    const changeIndex = ++changeCount;
    store.setState({ isEnabled, cause: isEnabled ? cause : undefined, isCardShown: true });
    saveSwitches();
    if (isEnabled) return;
    await capture.waitForNewFrames();
    if (changeIndex === changeCount) store.setState({ isCardShown: false });
  }

  function setMuted(isMuted: boolean): void {
    store.setState({ isMuted });
    saveSwitches();
  }

  /** Call it after the store's listeners have run, so that a slow disk cannot delay hiding. */
  function saveSwitches(): void {
    const writeState = (): void => writeSwitches(markerFiles, store.getState());
    const [error] = attempt(writeState);
    if (error) void databaseWrites.runTask('privacy', async () => writeState());
  }

  // Android does not silence every capture during a call.
  watchDerived(
    () => isOutputMuted.getState() || captureStatus.getState().isInterrupted,
    (isMuted) => device.setMuted(isMuted),
  );
  if (store.getState().cause === 'unreadable') saveSwitches();
  session.events.on('longOutage', () => setEnabled(true, 'longOutage'));

  return {
    ...store,
    isOutputMuted,
    setEnabled,
    setMuted,
  };
}
