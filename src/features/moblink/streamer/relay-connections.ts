import { createNanoEvents, type Emitter } from 'nanoevents';
import type { CoreClient, CoreEventOfType } from 'stream-engine';
import type { ReadonlyStore } from '../../../lib/state/store';
import type { Clock } from '../../../services/services';
import {
  API_VERSION,
  type Challenge,
  type Identify,
  type MessageToRelay,
  type MoblinkResponse,
  parseMessageToStreamer,
} from '../protocol/messages';
import { computeProof } from '../protocol/password';
import { sanitizePeerName } from '../protocol/peer-name';
import { createLockout } from './lockout';

export const MAX_RELAY_COUNT = 16;

type Client = Omit<CoreEventOfType<'moblinkClientOpened'>, 'type'>;

/** A client that has proved the password. */
export interface RelayConnection extends Client {
  linkId: `relay:${string}`;
  name: string;
}

interface ConnectionEvents {
  identified(connection: RelayConnection): void;
  response(clientId: number, response: MoblinkResponse): void;
  closed(clientId: number): void;
}

export interface RelayConnections {
  events: Emitter<ConnectionEvents>;
  sendMessage(clientId: number, message: MessageToRelay): void;
}

export interface ConnectionDependencies {
  clock: Clock;
  core: CoreClient;
  createUuid(): string;
}

/** Challenges each client of the core's server. A change of `password` closes every connection. */
export function createRelayConnections(
  { clock, core, createUuid }: ConnectionDependencies,
  password: ReadonlyStore<string | undefined>,
): RelayConnections {
  const events = createNanoEvents<ConnectionEvents>();
  const pendingClients = new Map<number, { client: Client; challenge: Challenge }>();
  const connections = new Map<number, RelayConnection>();
  let lockout = createLockout(clock);

  function sendMessage(clientId: number, message: MessageToRelay): void {
    core.send({ type: 'sendMoblinkMessage', clientIds: [clientId], text: JSON.stringify(message) });
  }

  function removeClient(clientId: number): void {
    pendingClients.delete(clientId);
    if (connections.delete(clientId)) events.emit('closed', clientId);
  }

  function closeClient(clientId: number): void {
    core.send({ type: 'closeMoblinkClient', clientId });
    removeClient(clientId);
  }

  function verifyProof({ clientId, remoteAddress }: Client, challenge: Challenge, proof: string): boolean {
    const expectedPassword = password.getState();
    if (!expectedPassword || lockout.isLocked(remoteAddress)) return false;
    // A challenge allows one attempt, so the comparison's timing reveals nothing of use.
    if (proof === computeProof(expectedPassword, challenge)) return true;
    lockout.recordFailure(remoteAddress);
    sendMessage(clientId, { identified: { result: { wrongPassword: {} } } });
    return false;
  }

  /** Returns false if there are too many relays. */
  function tryAdmitClient(client: Client, { id, name }: Identify): boolean {
    const { clientId } = client;
    const connection: RelayConnection = {
      ...client,
      linkId: `relay:${id.toLowerCase()}`,
      name: sanitizePeerName(name, 'Relay'),
    };
    // A relay can reconnect before its previous connection has timed out.
    const previous = [...connections.values()].find(({ linkId }) => linkId === connection.linkId);
    if (previous) closeClient(previous.clientId);
    if (connections.size >= MAX_RELAY_COUNT) return false;
    pendingClients.delete(clientId);
    connections.set(clientId, connection);
    core.send({ type: 'admitMoblinkClient', clientId });
    sendMessage(clientId, { identified: { result: { ok: {} } } });
    events.emit('identified', connection);
    return true;
  }

  core.on('moblinkClientOpened', ({ clientId, remoteAddress, localAddress }) => {
    const challenge = { challenge: createUuid(), salt: createUuid() };
    pendingClients.set(clientId, { client: { clientId, remoteAddress, localAddress }, challenge });
    sendMessage(clientId, { hello: { apiVersion: API_VERSION, authentication: challenge } });
  });
  core.on('moblinkMessage', ({ clientId, text }) => {
    const { identify, response } = parseMessageToStreamer(text) ?? {};
    const pending = pendingClients.get(clientId);
    if (pending) {
      const isVerified = identify && verifyProof(pending.client, pending.challenge, identify.authentication);
      if (!isVerified || !tryAdmitClient(pending.client, identify)) closeClient(clientId);
    } else if (response && connections.has(clientId)) {
      events.emit('response', clientId, response);
    }
  });
  core.on('moblinkClientClosed', ({ clientId }) => removeClient(clientId));
  password.subscribe(() => {
    lockout = createLockout(clock);
    for (const clientId of [...connections.keys()]) closeClient(clientId);
  });

  return { events, sendMessage };
}
