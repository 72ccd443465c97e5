import type { Clock } from '../../../services/services';
import type { MoblinkRequest, MoblinkResponse, RelayHealth } from '../protocol/messages';

export const STATUS_INTERVAL_MS = 5000;
export const TUNNEL_REQUEST_TIMEOUT_MS = 10_000;
/**
 * The core replaces a socket after 10 s of silence, and the Moblink app replies only to the first port that it
 * hears from. A new tunnel must therefore come first.
 */
export const LINK_DOWN_TIMEOUT_MS = 8000;

export interface TunnelServer {
  host: string;
  port: number;
}

export interface RelayState {
  health: RelayHealth;
  /** The relay's UDP port that forwards to the current server. */
  tunnelPort?: number;
}

/** The streamer's requests to one identified relay. */
export interface RelaySession {
  /** Discards the tunnel, and requests a new one if there is a server. */
  setServer(server: TunnelServer | undefined): void;
  /** Requests a new tunnel to the same server. The current port stays in use until the response. */
  renewTunnel(): void;
  handleResponse(response: MoblinkResponse): void;
  handleLinkState(isDown: boolean): void;
  close(): void;
}

interface Options {
  clock: Clock;
  sendRequest(request: MoblinkRequest): void;
  onChange(changes: Partial<RelayState>): void;
}

export function startRelaySession({ clock, sendRequest, onChange }: Options): RelaySession {
  let lastRequestId = 0;
  let server: TunnelServer | undefined;
  let tunnelRequest: { id: number; sentAtMs: number } | undefined;
  let downSinceMs: number | undefined;

  function renewTunnel(): void {
    downSinceMs = undefined;
    tunnelRequest = undefined;
    if (!server) return;
    tunnelRequest = { id: ++lastRequestId, sentAtMs: clock.getTimeMs() };
    sendRequest({ id: tunnelRequest.id, data: { startTunnel: { address: server.host, port: server.port } } });
  }

  function pollRelay(): void {
    sendRequest({ id: ++lastRequestId, data: { status: {} } });
    if (tunnelRequest && clock.getTimeMs() - tunnelRequest.sentAtMs >= TUNNEL_REQUEST_TIMEOUT_MS)
      renewTunnel();
  }

  const pollTimer = setInterval(pollRelay, STATUS_INTERVAL_MS);
  pollRelay();

  return {
    renewTunnel,
    setServer: (nextServer) => {
      server = nextServer;
      onChange({ tunnelPort: undefined });
      renewTunnel();
    },
    handleResponse: ({ id, result, data }) => {
      if (!result.ok) return;
      if (data?.status) onChange({ health: data.status });
      if (data?.startTunnel && id === tunnelRequest?.id) {
        tunnelRequest = undefined;
        onChange({ tunnelPort: data.startTunnel.port });
      }
    },
    handleLinkState: (isDown) => {
      downSinceMs = isDown && !tunnelRequest ? (downSinceMs ?? clock.getTimeMs()) : undefined;
      if (downSinceMs !== undefined && clock.getTimeMs() - downSinceMs >= LINK_DOWN_TIMEOUT_MS) renewTunnel();
    },
    close: () => clearInterval(pollTimer),
  };
}
