import { createCoreClient } from 'stream-engine';
import type { Pairing } from '../../src/features/moblink/protocol/pairing';
import { createStore, type ReadonlyStore, watchDerived } from '../../src/lib/state/store';
import { startCoreProcess } from '../core/core-process';
import type { Environment } from '../environment/environment';
import { NEARBY_STREAMER, RELAY_NAMES, RELAY_PHONES } from '../environment/moblink-peers';
import { startRelayPhone } from '../moblink/relay-phone';
import { acceptRelays } from '../moblink/streamer-phone';
import type { EmulatedLinks } from './emulated-links';

interface Peer {
  close(): Promise<unknown>;
}

/** The other phones on the local network. */
export interface MoblinkPeers extends Peer {
  /** What the relay phones would get from scanning the app's pairing code. */
  setPairing(pairing: Pairing): void;
}

/** Runs a peer while `getConfig` returns a value, and restarts it when that value changes. */
function supervisePeer<Config>(
  getConfig: () => Config | undefined,
  startPeer: (config: Config) => Peer,
): Peer {
  let peer: Peer | undefined;
  const stopWatching = watchDerived(getConfig, (config) => {
    void peer?.close();
    peer = config === undefined ? undefined : startPeer(config);
  });
  return {
    close: async () => {
      stopWatching();
      await peer?.close();
    },
  };
}

/** Accepts relays, and sends no stream. */
function startIdleStreamer(pairing: Pairing): Peer {
  const coreProcess = startCoreProcess();
  const streamer = acceptRelays(createCoreClient(coreProcess), pairing);
  return {
    close: () => {
      streamer.disconnectRelays();
      return coreProcess.close();
    },
  };
}

export function startMoblinkPeers(
  environment: ReadonlyStore<Environment>,
  { routeServer }: EmulatedLinks,
): MoblinkPeers {
  const appPairing = createStore<Pairing | undefined>(() => undefined);
  const peers = [
    supervisePeer(
      () => (environment.getState().isStreamerNearby ? NEARBY_STREAMER : undefined),
      startIdleStreamer,
    ),
    ...RELAY_NAMES.map((name) =>
      supervisePeer(
        () => (environment.getState()[name] === 'off' ? undefined : appPairing.getState()),
        (pairing) => startRelayPhone({ ...RELAY_PHONES[name], pairing, routeServer }),
      ),
    ),
  ];
  return {
    setPairing: (pairing) => appPairing.setState(pairing, true),
    close: () => Promise.all(peers.map((peer) => peer.close())),
  };
}
