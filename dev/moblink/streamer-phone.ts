import { randomUUID } from 'node:crypto';
import type { CoreClient } from 'stream-engine';
import type { Pairing } from '../../src/features/moblink/protocol/pairing';
import {
  type ConnectedRelays,
  trackConnectedRelays,
} from '../../src/features/moblink/streamer/connected-relays';
import { createRelayConnections } from '../../src/features/moblink/streamer/relay-connections';
import type { TunnelServer } from '../../src/features/moblink/streamer/relay-session';
import { createStore } from '../../src/lib/state/store';

interface StreamerPhone {
  relays: ConnectedRelays;
  disconnectRelays(): void;
}

/** Runs the app's streamer protocol on `core`, without the rest of the app. */
export function acceptRelays(
  core: CoreClient,
  { password, ...endpoint }: Pairing,
  server?: TunnelServer,
): StreamerPhone {
  const activePassword = createStore<string | undefined>(() => password);
  const clock = { getTimeMs: () => performance.now() };
  const connections = createRelayConnections({ clock, core, createUuid: randomUUID }, activePassword);
  core.send({ type: 'startMoblinkServer', endpoints: [endpoint] });
  return {
    relays: trackConnectedRelays({ clock, core, connections, tunnelServer: createStore(() => server) }),
    disconnectRelays: () => activePassword.setState(undefined),
  };
}
