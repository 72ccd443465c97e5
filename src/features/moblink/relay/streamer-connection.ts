import type { CoreClient, TunnelFailure } from 'stream-engine';
import type { NetworkService } from '../../../services/services';
import {
  type MessageToStreamer,
  type MoblinkRequest,
  type MoblinkResponse,
  parseMessageToRelay,
  type RelayHealth,
} from '../protocol/messages';
import { formatStreamerUrl, type Pairing } from '../protocol/pairing';
import { computeProof } from '../protocol/password';

export const IDENTIFY_TIMEOUT_MS = 10_000;
/** JavaScript sees no WebSocket pings, so only requests and datagrams show that the streamer is still there. */
export const IDLE_TIMEOUT_MS = 30_000;

export interface RelayConfig {
  id: string;
  name: string;
  pairing: Pairing;
  /** This phone's address on the streamer's network. */
  localAddress: string;
  uplinkNetworkId: string;
}

export type ConnectionFailure = 'unreachable' | 'wrongPassword' | TunnelFailure;

export interface ConnectionDependencies {
  core: CoreClient;
  network: Pick<NetworkService, 'openWebSocket'>;
  getHealth(): RelayHealth;
  /** Undefined if there is no allowance. */
  getRemainingBytes(): number | undefined;
}

interface ConnectionListener {
  onStateChange(state: 'connected' | 'forwarding'): void;
  /** Final: the connection and its tunnel are closed. */
  onFailure(failure: ConnectionFailure): void;
}

/** Unique across connections, because a closed tunnel's events may still be queued. */
let lastTunnelId = 0;

/** Identifies to the streamer and serves its requests. Returns a function that closes the connection. */
export function connectToStreamer(
  { core, network, getHealth, getRemainingBytes }: ConnectionDependencies,
  { id, name, pairing, localAddress, uplinkNetworkId }: RelayConfig,
  listener: ConnectionListener,
): () => void {
  const socket = network.openWebSocket(formatStreamerUrl(pairing));
  let timeoutTimer = setTimeout(() => failConnection('unreachable'), IDENTIFY_TIMEOUT_MS);
  let isIdentified = false;
  let tunnel: { id: number; requestId: number } | undefined;

  const sendMessage = (message: MessageToStreamer): void => socket.send(JSON.stringify(message));
  const sendResponse = (requestId: number, data: MoblinkResponse['data']): void =>
    sendMessage({ response: { id: requestId, result: { ok: {} }, data } });

  function restartIdleTimeout(): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => failConnection('unreachable'), IDLE_TIMEOUT_MS);
  }

  function handleRequest({ id: requestId, data: { status, startTunnel } }: MoblinkRequest): void {
    restartIdleTimeout();
    if (status) sendResponse(requestId, { status: getHealth() });
    if (!startTunnel) return;
    tunnel = { id: ++lastTunnelId, requestId };
    core.send({
      type: 'startTunnel',
      tunnelId: tunnel.id,
      localAddress,
      streamerAddress: pairing.address,
      uplinkNetworkId,
      host: startTunnel.address,
      port: startTunnel.port,
      maxBytes: getRemainingBytes(),
    });
  }

  function handleMessage(text: string): void {
    const { hello, identified, request } = parseMessageToRelay(text) ?? {};
    if (isIdentified) {
      if (request) handleRequest(request);
    } else if (hello) {
      sendMessage({
        identify: { id, name, authentication: computeProof(pairing.password, hello.authentication) },
      });
    } else if (identified?.result.ok) {
      isIdentified = true;
      restartIdleTimeout();
      listener.onStateChange('connected');
    } else if (identified) {
      failConnection(identified.result.wrongPassword ? 'wrongPassword' : 'unreachable');
    }
  }

  function closeConnection(): void {
    clearTimeout(timeoutTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
    if (tunnel) core.send({ type: 'stopTunnel' });
    tunnel = undefined;
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android ignores `close` until the socket has opened.
    socket.onopen = () => socket.close();
    socket.close();
  }

  function failConnection(failure: ConnectionFailure): void {
    closeConnection();
    listener.onFailure(failure);
  }

  const subscriptions = [
    core.on('tunnelStarted', ({ tunnelId, port }) => {
      if (tunnelId === tunnel?.id) sendResponse(tunnel.requestId, { startTunnel: { port } });
    }),
    // The protocol has no response for a failure, so the streamer learns of it from the disconnection.
    core.on('tunnelFailed', ({ tunnelId, reason }) => {
      if (tunnelId === tunnel?.id) failConnection(reason);
    }),
    core.on('tunnelStats', ({ tunnelId, transferredBytes }) => {
      if (tunnelId !== tunnel?.id) return;
      if (transferredBytes > 0) restartIdleTimeout();
      listener.onStateChange(transferredBytes > 0 ? 'forwarding' : 'connected');
    }),
  ];
  socket.onmessage = ({ data }) => handleMessage(String(data));
  socket.onclose = () => failConnection('unreachable');
  return closeConnection;
}
