import type { CoreClient } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../../../lib/state/store';
import type { Clock } from '../../../services/services';
import type { RelayConnection, RelayConnections } from './relay-connections';
import { type RelaySession, type RelayState, startRelaySession, type TunnelServer } from './relay-session';

export type ConnectedRelay = RelayConnection & RelayState;

/** The identified relays, oldest connection first. */
export interface ConnectedRelays extends ReadonlyStore<ConnectedRelay[]> {
  renewTunnels(): void;
}

interface Dependencies {
  clock: Clock;
  core: CoreClient;
  connections: RelayConnections;
  tunnelServer: ReadonlyStore<TunnelServer | undefined>;
}

/** Keeps a tunnel to `tunnelServer` open on each relay, and polls its health. */
export function trackConnectedRelays({
  clock,
  core,
  connections,
  tunnelServer,
}: Dependencies): ConnectedRelays {
  const relays = createStore<ConnectedRelay[]>(() => []);
  const sessions = new Map<number, RelaySession>();

  function updateRelay(clientId: number, changes: Partial<RelayState>): void {
    relays.setState(
      (list) => list.map((relay) => (relay.clientId === clientId ? { ...relay, ...changes } : relay)),
      true,
    );
  }

  connections.events.on('identified', (connection) => {
    const { clientId } = connection;
    relays.setState((list) => [...list, { ...connection, health: {} }], true);
    const session = startRelaySession({
      clock,
      sendRequest: (request) => connections.sendMessage(clientId, { request }),
      onChange: (changes) => updateRelay(clientId, changes),
    });
    sessions.set(clientId, session);
    session.setServer(tunnelServer.getState());
  });
  connections.events.on('response', (clientId, response) => sessions.get(clientId)?.handleResponse(response));
  connections.events.on('closed', (clientId) => {
    sessions.get(clientId)?.close();
    sessions.delete(clientId);
    relays.setState((list) => list.filter((relay) => relay.clientId !== clientId), true);
  });
  tunnelServer.subscribe((server) => {
    for (const session of sessions.values()) session.setServer(server);
  });
  core.on('stats', ({ links }) => {
    for (const { clientId, linkId } of relays.getState()) {
      sessions.get(clientId)?.handleLinkState(links.some(({ id, up }) => id === linkId && !up));
    }
  });

  return {
    ...relays,
    renewTunnels: () => {
      for (const session of sessions.values()) session.renewTunnel();
    },
  };
}
