import { attemptAsync } from 'es-toolkit';
import type { StreamServerConfig } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../../lib/state/store';
import type { Session } from '../../../stream/session';
import type { Destinations } from '../../destinations/destinations';
import type { TunnelServer } from './relay-session';

export interface TunnelServerDependencies {
  destinations: Pick<Destinations, 'active' | 'readServerConfig'>;
  session: Session;
}

function toTunnelServer(server: StreamServerConfig | null): TunnelServer | undefined {
  return server && 'bonding' in server && server.bonding
    ? { host: server.host, port: server.port }
    : undefined;
}

/**
 * The server of the running stream, or else of the active destination, so that relays are ready at Go Live.
 * Undefined if it does not use bonding.
 */
export function watchTunnelServer(
  { destinations, session }: TunnelServerDependencies,
  isEnabled: () => boolean,
): ReadonlyStore<TunnelServer | undefined> {
  const servers = createStore<{ current?: TunnelServer; next?: TunnelServer }>(() => ({}));

  session.events.on('starting', (server) => servers.setState({ current: toTunnelServer(server) }));
  watchDerived(
    () => (isEnabled() ? destinations.active.getState() : undefined),
    async (destination) => {
      servers.setState({ next: undefined });
      if (!destination) return;
      const [, server] = await attemptAsync(() => destinations.readServerConfig(destination));
      if (destination === destinations.active.getState()) servers.setState({ next: toTunnelServer(server) });
    },
  );
  return createDerivedStore(() => {
    const { current, next } = servers.getState();
    return session.status.getState().isActive ? current : next;
  });
}
