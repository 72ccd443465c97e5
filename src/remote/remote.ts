import { type ReadonlyStore, watchDerived } from '../state/store';
import { createAuthenticator } from './authenticator';
import { createCommandRunner } from './commands';
import type { RemoteDependencies } from './dependencies';
import { type ListenerStatus, startListener } from './listener';
import { createOperators } from './operators';
import { createSnapshot, startIdleStats, startStatusFeed } from './status-feed';
import { loadStoredPin, type StoredPin } from './stored-pin';

/** The control panel that the phone serves to other devices on its network. */
export interface Remote {
  status: ReadonlyStore<ListenerStatus>;
  operatorCount: ReadonlyStore<number>;
  pin: StoredPin;
  /** Enabling saves a random PIN if there is none, and rejects if that fails. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export async function loadRemote(dependencies: RemoteDependencies): Promise<Remote> {
  const { core, settings, createUuid } = dependencies;
  const pin = await loadStoredPin(dependencies);
  const operators = createOperators({
    core,
    runCommand: createCommandRunner(dependencies),
    createSnapshot: () => createSnapshot(dependencies),
  });
  let stopIdleStats: (() => void) | undefined;

  startStatusFeed(dependencies, operators.publish);
  watchDerived(
    [operators.count],
    () => operators.count.getState() > 0,
    (hasOperators) => {
      stopIdleStats?.();
      if (hasOperators) stopIdleStats = startIdleStats(dependencies, operators.publish);
    },
  );
  // Subscribed before the listener, so operators are told that they are signed out before the server stops.
  watchDerived(
    [settings, pin],
    () => (settings.getState().remoteEnabled ? pin.getState() : undefined),
    (activePin) =>
      operators.setAuthenticator(activePin ? createAuthenticator(activePin, createUuid()) : undefined),
  );

  return {
    status: startListener(dependencies, pin),
    operatorCount: operators.count,
    pin,
    setEnabled: async (isEnabled) => {
      if (isEnabled) await pin.ensurePin();
      await settings.update({ remoteEnabled: isEnabled });
    },
  };
}
