import { createNanoEvents, type Emitter } from 'nanoevents';
import { createStore, type ReadonlyStore } from '../../../lib/state/store';
import { type PanelMessage, type RefusedMessage, STATS_INTERVAL_MS } from '../protocol';
import type { Credentials, RemoteCommand } from '../requests';

export const STALE_AFTER_MS = 3 * STATS_INTERVAL_MS;
/** A browser can take minutes to report a dead socket. */
export const SILENCE_TIMEOUT_MS = 8000;
export const RECONNECT_DELAY_MS = 1000;

const TOKEN_KEY = 'resumeToken';

export type ConnectionStatus =
  | { phase: 'signedOut'; refusal?: RefusedMessage; isUnreachable?: boolean }
  | { phase: 'signingIn' | 'connected' }
  | { phase: 'stale'; lastMessageAtMs?: number };

export interface PanelConnection {
  status: ReadonlyStore<ConnectionStatus>;
  events: Emitter<{ message: (message: PanelMessage) => void }>;
  /** Sends the PIN once. It is not kept: reconnecting uses the resume token. */
  signIn(pin: string): void;
  /** Ignored unless connected, so that no command takes effect long after its click. */
  sendCommand(command: RemoteCommand & { id?: string }): void;
  /** Opens another socket, which signs in as a video client. */
  openVideoSocket(): WebSocket;
}

export function createPanelConnection(
  openSocket: () => WebSocket,
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>,
): PanelConnection {
  const status = createStore<ConnectionStatus>(() => ({ phase: 'signedOut' }));
  const events: PanelConnection['events'] = createNanoEvents();
  let socket: WebSocket | undefined;
  let timers: ReturnType<typeof setTimeout>[] = [];
  let lastMessageAtMs: number | undefined;

  function replaceTimers(...nextTimers: typeof timers): void {
    for (const timer of timers) clearTimeout(timer);
    timers = nextTimers;
  }

  function connect(credentials: Credentials): void {
    closeSocket();
    socket = openSocket();
    socket.onopen = () => socket?.send(JSON.stringify(credentials));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = handleDisconnect;
    replaceTimers(setTimeout(handleDisconnect, SILENCE_TIMEOUT_MS));
  }

  function closeSocket(): void {
    replaceTimers();
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  }

  function markStale(): void {
    status.setState({ phase: 'stale', lastMessageAtMs }, true);
  }

  function handleDisconnect(): void {
    closeSocket();
    const token = storage.getItem(TOKEN_KEY);
    if (token) {
      markStale();
      replaceTimers(setTimeout(() => connect({ token }), RECONNECT_DELAY_MS));
    } else {
      status.setState({ phase: 'signedOut', isUnreachable: true }, true);
    }
  }

  function handleMessage(message: PanelMessage): void {
    if (message.type === 'refused') {
      closeSocket();
      storage.removeItem(TOKEN_KEY);
      status.setState({ phase: 'signedOut', refusal: message }, true);
      return;
    }
    if (message.type === 'signedIn') storage.setItem(TOKEN_KEY, message.token);
    lastMessageAtMs = Date.now();
    replaceTimers(setTimeout(markStale, STALE_AFTER_MS), setTimeout(handleDisconnect, SILENCE_TIMEOUT_MS));
    if (status.getState().phase !== 'connected') status.setState({ phase: 'connected' }, true);
    events.emit('message', message);
  }

  const savedToken = storage.getItem(TOKEN_KEY);
  if (savedToken) {
    status.setState({ phase: 'signingIn' }, true);
    connect({ token: savedToken });
  }

  return {
    status,
    events,
    signIn: (pin) => {
      status.setState({ phase: 'signingIn' }, true);
      connect({ pin });
    },
    openVideoSocket: () => {
      const videoSocket = openSocket();
      videoSocket.onopen = () =>
        videoSocket.send(JSON.stringify({ token: storage.getItem(TOKEN_KEY), video: true }));
      return videoSocket;
    },
    sendCommand: (command) => {
      if (status.getState().phase === 'connected') socket?.send(JSON.stringify(command));
    },
  };
}
