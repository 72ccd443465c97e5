import { sortBy } from 'es-toolkit';
import { type DeviceNetwork, getLinkId, getLinkMode, type LinkMode, type LinkStat } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { SystemService } from '../../services/services';
import type { Environment } from '../../stream/environment';
import type { Session } from '../../stream/session';
import type { DataBudget } from './data-budget';

/** Stats arrive once a second. Each move reconnects chat, so a shorter fault or recovery causes none. */
export const MOVE_AFTER_STATS_COUNT = 5;

interface Dependencies {
  dataBudget: Pick<DataBudget, 'plan'>;
  environment: ReadonlyStore<Pick<Environment, 'networks'>>;
  /** A bound process cannot connect to the local network. */
  hasLocalPeer: ReadonlyStore<boolean>;
  session: Pick<Session, 'status' | 'stats'>;
  system: Pick<SystemService, 'bindProcessToNetwork'>;
}

/**
 * Moves chat and web pages to a working link while a stream shows that the default route is dead. Returns the id
 * of the network that they have moved to.
 */
export function startFallbackRoute(dependencies: Dependencies): ReadonlyStore<string | undefined> {
  const { dataBudget, environment, hasLocalPeer, session, system } = dependencies;
  const deadNetworkId = createStore<string | undefined>(() => undefined);
  const boundNetworkId = createStore<string | undefined>(() => undefined);
  let changedStatsCount = 0;

  /** Undefined behind a VPN, which a bound process would bypass. */
  const findDefaultNetwork = (): DeviceNetwork | undefined =>
    environment.getState().networks.find(({ isDefault }) => isDefault);
  const getMode = (network: DeviceNetwork): LinkMode =>
    getLinkMode(dataBudget.plan.getState().modes, { id: getLinkId(network), type: network.type });
  const findStat = (network: DeviceNetwork): LinkStat | undefined =>
    session.stats.getState().links.find(({ id }) => id === getLinkId(network));

  function selectNetworkId(previousId?: string): string | undefined {
    if (hasLocalPeer.getState()) return undefined;
    const defaultNetwork = findDefaultNetwork();
    if (!defaultNetwork || defaultNetwork.id !== deadNetworkId.getState()) return undefined;
    const candidates = environment
      .getState()
      .networks.filter((network) => !network.isDefault && getMode(network) !== 'off')
      .filter((network) => findStat(network)?.up || network.id === previousId);
    return sortBy(candidates, [
      (network) => !findStat(network)?.up,
      (network) => getMode(network) === 'backup',
      ({ id }) => id !== previousId,
    ])[0]?.id;
  }

  function setDeadNetwork(networkId: string | undefined): void {
    changedStatsCount = 0;
    deadNetworkId.setState(networkId);
  }

  session.stats.subscribe(() => {
    const network = findDefaultNetwork();
    const networkId = network && findStat(network)?.lossPct === 100 ? network.id : undefined;
    const isUnchanged = networkId === deadNetworkId.getState();
    if (isUnchanged || ++changedStatsCount >= MOVE_AFTER_STATS_COUNT) setDeadNetwork(networkId);
  });
  session.status.subscribe(({ isActive }) => {
    if (!isActive) setDeadNetwork(undefined);
  });
  watchDerived(createDerivedStore<string | undefined>(selectNetworkId).getState, (networkId) =>
    boundNetworkId.setState(system.bindProcessToNetwork(networkId) ? networkId : undefined),
  );
  return boundNetworkId;
}
