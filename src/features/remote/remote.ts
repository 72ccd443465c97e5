import { createDerivedStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Clock } from '../../services/services';
import type { NoticeSource } from '../../stream/notices/notice';
import type { Notices } from '../../stream/notices/notices';
import { createAuthenticator } from './authenticator';
import { runRemoteCommand } from './commands';
import { findLanAddress, type ListenerDependencies, type ListenerStatus, startListener } from './listener';
import { createOperators } from './operators';
import {
  createSnapshot,
  type StatusDependencies,
  startPeriodicUpdates,
  startStatusFeed,
} from './status-feed';
import { loadStoredPin, type PinDependencies, type StoredPin } from './stored-pin';
import { createToggleGuard } from './toggle-guard';
import type { VideoClientDependencies } from './video-clients';

/** The control panel that the phone serves to other devices on its network. */
export interface Remote {
  status: ReadonlyStore<ListenerStatus>;
  operatorCount: ReadonlyStore<number>;
  /** True while wrong PINs have locked the sign-in. */
  isPinLocked: ReadonlyStore<boolean>;
  pin: StoredPin;
  /** Enabling approves the current LAN address. It saves a random PIN if there is none, and rejects if that fails. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Allows the panel on the current LAN address, in place of the previous one. */
  approveAddress(): void;
}

type Dependencies = ListenerDependencies &
  PinDependencies &
  VideoClientDependencies &
  StatusDependencies & { clock: Clock; notices: Notices };

function createRemoteNotices({ status, isPinLocked, approveAddress }: Remote): NoticeSource {
  return {
    listConditions: () => [
      isPinLocked.getState() && { code: 'panelLocked' },
      status.getState().state === 'awaitingApproval' && { code: 'panelPaused', onAction: approveAddress },
    ],
  };
}

export async function loadRemote(dependencies: Dependencies): Promise<Remote> {
  const { clock, core, environment, settings, createUuid } = dependencies;
  const pin = await loadStoredPin(dependencies);
  const toggleGuard = createToggleGuard(dependencies);
  const operators = createOperators({
    clock,
    core,
    encoding: dependencies.encoding,
    runCommand: (command) => runRemoteCommand(dependencies.commands, toggleGuard, command),
    createSnapshot: () => createSnapshot(dependencies),
  });
  const getLanAddress = (): string | null => findLanAddress(environment.getState().networks) ?? null;
  let stopPeriodicUpdates: (() => void) | undefined;

  startStatusFeed(dependencies, operators.publish);
  watchDerived(
    () => operators.count.getState() > 0,
    (hasOperators) => {
      stopPeriodicUpdates?.();
      stopPeriodicUpdates = hasOperators ? startPeriodicUpdates(dependencies, operators.publish) : undefined;
    },
  );
  const activePin = createDerivedStore(() =>
    settings.getState().remoteEnabled ? pin.getState() : undefined,
  );
  watchDerived(activePin.getState, (value) =>
    operators.setAuthenticator(value ? createAuthenticator(value, createUuid()) : undefined),
  );

  /** Operators can be told that they are signed out only while the server runs. */
  function signOutIfDisabled(): void {
    if (!activePin.getState()) operators.setAuthenticator(undefined);
  }

  const remote: Remote = {
    status: startListener(dependencies, pin, signOutIfDisabled),
    operatorCount: operators.count,
    isPinLocked: operators.isPinLocked,
    pin,
    approveAddress: () => void settings.update({ remoteApprovedAddress: getLanAddress() }),
    setEnabled: async (isEnabled) => {
      const remoteApprovedAddress = isEnabled ? getLanAddress() : null;
      if (isEnabled) await pin.ensurePin();
      await settings.update({ remoteEnabled: isEnabled, remoteApprovedAddress });
    },
  };
  dependencies.notices.addSource(createRemoteNotices(remote));
  return remote;
}
