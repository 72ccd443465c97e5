import { getLinkMode } from 'stream-engine';
import { parseJson } from '../../../lib/parsing/parse-json';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../../lib/state/store';
import type { StoredDocument } from '../../../lib/storage/stored-document';
import type { Environment } from '../../../stream/environment';
import type { HeatSeverity, HeatStatus } from '../../heat/heat';
import { BYTES_PER_GB, type DataBudget } from '../../links/data-budget';
import { findNetworkOfPeer, type LocalNetwork } from '../common/local-networks';
import type { MoblinkSettings } from '../common/moblink-settings';
import { loadStoredSecret, type SecretDependencies } from '../common/stored-secret';
import type { RelayHealth } from '../protocol/messages';
import { type Pairing, pairingSchema } from '../protocol/pairing';
import { type ClientState, startRelayClient } from './relay-client';
import type { ConnectionDependencies, RelayConfig } from './streamer-connection';

/** The core stops before a datagram that would exceed the allowance, so up to this much stays unused. */
const MAX_DATAGRAM_WIRE_BYTES = 1528;

const THERMAL_STATES: Record<HeatSeverity, RelayHealth['thermalState']> = {
  unknown: undefined,
  normal: 'white',
  warning: 'yellow',
  critical: 'red',
};

/** Why the relay does not try to connect. */
type InactiveState =
  'off' | 'unpaired' | 'cellularDisabled' | 'limitReached' | 'noNetwork' | 'noLocalNetwork';
export type RelayStatus = InactiveState | ClientState;

/** The role of a spare phone: it lends its cellular link to one streamer. */
export interface Relay {
  isEnabled: ReadonlyStore<boolean>;
  status: ReadonlyStore<RelayStatus>;
  pairing: ReadonlyStore<Pairing | undefined>;
  /** `totalBytes` counts from the launch, and `rateKbps` covers the last second of forwarding. */
  traffic: ReadonlyStore<{ totalBytes: number; rateKbps: number }>;
  /** Also enables the relay. Rejects if the keychain fails. */
  savePairing(pairing: Pairing): Promise<void>;
  /** Like `savePairing`, but does not enable the relay. */
  restorePairing(pairing: Pairing): Promise<void>;
  /** Also disables the relay. Rejects if the keychain fails. */
  deletePairing(): Promise<void>;
}

export interface RelayDependencies
  extends Pick<ConnectionDependencies, 'core' | 'network'>,
    SecretDependencies {
  dataBudget: DataBudget;
  environment: ReadonlyStore<Environment>;
  heat: ReadonlyStore<HeatStatus>;
}

export async function loadRelay(
  dependencies: RelayDependencies,
  settings: StoredDocument<MoblinkSettings>,
  localNetworks: ReadonlyStore<LocalNetwork[]>,
): Promise<Relay> {
  const { core, network, dataBudget, environment, heat } = dependencies;
  const secret = await loadStoredSecret(dependencies, 'moblink.pairing');
  const pairingStore = createDerivedStore(
    () => pairingSchema.safeParse(parseJson(secret.getState() ?? '')).data,
  );
  const clientState = createStore<ClientState>(() => 'connecting');
  const traffic = createStore(() => ({ totalBytes: 0, rateKbps: 0 }));
  const plan = createDerivedStore(createPlan);
  let stopClient: (() => void) | undefined;

  function writePairing(pairing: Pairing): Promise<void> {
    return secret.saveSecret(JSON.stringify(pairing));
  }

  function getRemainingBytes(): number | undefined {
    const allowanceGb = dataBudget.plan.getState().allowancesGb.cellular;
    if (!allowanceGb) return undefined;
    return Math.round(allowanceGb * BYTES_PER_GB - (dataBudget.usage.getState().monthBytes.cellular ?? 0));
  }

  function getHealth(): RelayHealth {
    const { levelPct } = environment.getState().battery;
    return {
      batteryPercentage: levelPct === undefined ? undefined : Math.round(levelPct),
      thermalState: THERMAL_STATES[heat.getState().severity],
    };
  }

  function createPlan(): { inactiveState?: InactiveState; config?: RelayConfig } {
    const { isRelayEnabled, deviceId: id, deviceName: name } = settings.getState();
    if (!isRelayEnabled) return { inactiveState: 'off' };
    const pairing = pairingStore.getState();
    if (!pairing) return { inactiveState: 'unpaired' };
    const cellularMode = getLinkMode(dataBudget.plan.getState().modes, { id: 'cellular', type: 'cellular' });
    if (cellularMode === 'off') return { inactiveState: 'cellularDisabled' };
    if ((getRemainingBytes() ?? Infinity) < MAX_DATAGRAM_WIRE_BYTES) return { inactiveState: 'limitReached' };
    const uplink = environment.getState().networks.find(({ type }) => type === 'cellular');
    if (!uplink) return { inactiveState: 'noNetwork' };
    const localNetwork = findNetworkOfPeer(localNetworks.getState(), pairing.address);
    if (!localNetwork) return { inactiveState: 'noLocalNetwork' };
    return { config: { id, name, pairing, localAddress: localNetwork.address, uplinkNetworkId: uplink.id } };
  }

  core.on('tunnelStats', ({ transferredBytes }) =>
    traffic.setState(({ totalBytes }) => ({
      totalBytes: totalBytes + transferredBytes,
      rateKbps: (transferredBytes * 8) / 1000,
    })),
  );
  watchDerived(plan.getState, ({ config }) => {
    stopClient?.();
    stopClient =
      config &&
      startRelayClient({ core, network, getHealth, getRemainingBytes }, config, clientState.setState);
  });

  return {
    isEnabled: createDerivedStore(() => settings.getState().isRelayEnabled),
    status: createDerivedStore(() => plan.getState().inactiveState ?? clientState.getState()),
    pairing: pairingStore,
    traffic,
    restorePairing: writePairing,
    savePairing: async (pairing) => {
      await writePairing(pairing);
      await settings.update({ isRelayEnabled: true });
    },
    deletePairing: async () => {
      await settings.update({ isRelayEnabled: false });
      await secret.deleteSecret();
    },
  };
}
