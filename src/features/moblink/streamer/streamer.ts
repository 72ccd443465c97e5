import { createDerivedStore, type ReadonlyStore, watchDerived } from '../../../lib/state/store';
import type { StoredDocument } from '../../../lib/storage/stored-document';
import type { DiscoveryService, StreamerAdvertisement } from '../../../services/discovery-service';
import type { Environment } from '../../../stream/environment';
import type { DataBudget } from '../../links/data-budget';
import type { LinkList } from '../../links/link-list';
import type { LocalNetwork } from '../common/local-networks';
import type { MoblinkSettings } from '../common/moblink-settings';
import { loadStoredSecret, type SecretDependencies, type StoredSecret } from '../common/stored-secret';
import type { StreamerEndpoint } from '../protocol/pairing';
import { generatePassword } from '../protocol/password';
import { type ConnectedRelays, trackConnectedRelays } from './connected-relays';
import { type ListenerStatus, startListeners } from './listener';
import { type ConnectionDependencies, createRelayConnections } from './relay-connections';
import { selectRelayLinks } from './relay-links';
import type { TunnelServer } from './relay-session';
import { type TunnelServerDependencies, watchTunnelServer } from './tunnel-server';

/** The role of the phone that streams: it accepts relays and makes each one a link. */
export interface Streamer {
  listeners: ReadonlyStore<ListenerStatus[]>;
  relays: ConnectedRelays;
  tunnelServer: ReadonlyStore<TunnelServer | undefined>;
  password: StoredSecret;
  /** Enabling saves a random password if there is none, and rejects if that fails. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface StreamerDependencies
  extends ConnectionDependencies,
    SecretDependencies,
    TunnelServerDependencies {
  dataBudget: DataBudget;
  discovery: DiscoveryService;
  environment: ReadonlyStore<Environment>;
  links: LinkList;
  getRandomBytes(byteCount: number): Uint8Array;
}

export async function loadStreamer(
  dependencies: StreamerDependencies,
  settings: StoredDocument<MoblinkSettings>,
  localNetworks: ReadonlyStore<LocalNetwork[]>,
): Promise<Streamer> {
  const { dataBudget, discovery, environment, links, session, getRandomBytes } = dependencies;
  const password = await loadStoredSecret(dependencies, 'moblink.password');
  const isEnabled = (): boolean => settings.getState().isServerEnabled;
  const activePassword = createDerivedStore(() => (isEnabled() ? password.getState() : undefined));
  const tunnelServer = watchTunnelServer(dependencies, isEnabled);
  const connections = createRelayConnections(dependencies, activePassword);
  const relays = trackConnectedRelays({ ...dependencies, connections, tunnelServer });
  const listeners = startListeners(dependencies, createDerivedStore(listEndpoints));
  const relayLinks = createDerivedStore(() =>
    selectRelayLinks({
      relays: relays.getState(),
      localNetworks: localNetworks.getState(),
      networks: environment.getState().networks,
      modes: dataBudget.plan.getState().modes,
    }),
  );

  function listEndpoints(): StreamerEndpoint[] {
    if (!activePassword.getState()) return [];
    return localNetworks.getState().map(({ address }) => ({ address, port: settings.getState().serverPort }));
  }

  function getAdvertisement(): StreamerAdvertisement | undefined {
    const { deviceId, deviceName, serverPort } = settings.getState();
    const isListening = listeners.getState().some(({ state }) => state === 'listening');
    return isListening ? { id: deviceId, name: deviceName, port: serverPort } : undefined;
  }

  relayLinks.subscribe(links.setRelays);
  watchDerived(getAdvertisement, discovery.setAdvertisement);
  // The next stream has new sockets, and a used tunnel may still reply to the old ones.
  session.status.subscribe(({ isActive }, previous) => {
    if (previous.isActive && !isActive) relays.renewTunnels();
  });

  return {
    listeners,
    relays,
    tunnelServer,
    password,
    setEnabled: async (isServerEnabled) => {
      if (isServerEnabled) await password.saveSecretIfAbsent(generatePassword(getRandomBytes));
      await settings.update({ isServerEnabled });
    },
  };
}
