import { getBackoffDelayMs } from '../../../lib/state/backoff';
import type { FeedEvent } from '../events/chat-events';
import {
  type ChatEndpoint,
  type ChatSocket,
  type CloseReason,
  type FailureStatus,
  openChatSocket,
  type SocketServices,
} from './chat-socket';

/** After a network change the socket is probably dead, so its ping gets less time than usual. */
export const CHECK_TIMEOUT_MS = 2000;
/** A connection that ends sooner keeps its back-off, so a server that accepts and hangs up is not flooded. */
export const STABLE_AFTER_MS = 5000;
/** Deletions sent during a gap are lost, so after a longer one the earlier lines are cleared. */
export const MAX_UNMODERATED_GAP_MS = 30_000;

export type ConnectionStatus = 'connecting' | 'connected' | FailureStatus;

export interface ChatSourceListener {
  /** A failure status stays through the retries, until one of them has another result. */
  onStatus(status: ConnectionStatus): void;
  onJoin(emoteOwnerId: string | undefined): void;
  onEvent(event: FeedEvent): void;
}

/** One channel's chat. From `connect` to `disconnect` it retries every failure. */
export interface ChatSource {
  connect(channelName: string): void;
  disconnect(): void;
  /** Tests a joined connection, and retries any other at once. For a network change or a wake-up. */
  checkConnection(): void;
  /** Replaces the connection at once, because a socket keeps the route that it was opened on. */
  reconnect(): void;
}

/** Runs before each attempt. `signal` aborts when the attempt is abandoned. */
type ResolveEndpoint = (channelName: string, signal: AbortSignal) => Promise<ChatEndpoint | FailureStatus>;

interface Attempt {
  channelName: string;
  controller: AbortController;
  socket?: ChatSocket;
  /** Set only while the channel is joined. */
  joinedAtMs?: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

export function createChatSource(
  services: SocketServices,
  listener: ChatSourceListener,
  resolveEndpoint: ResolveEndpoint,
): ChatSource {
  const { clock } = services;
  let currentAttempt: Attempt | undefined;
  let retryCount = 0;
  let gapStartedAtMs: number | undefined;

  function disconnect(): void {
    currentAttempt?.controller.abort();
    currentAttempt?.socket?.close();
    clearTimeout(currentAttempt?.retryTimer);
    currentAttempt = undefined;
  }

  function startAttempt(channelName: string): void {
    disconnect();
    const attempt = { channelName, controller: new AbortController() };
    currentAttempt = attempt;
    openSocket(attempt).catch(() => scheduleRetry(attempt, 'offline'));
  }

  async function openSocket(attempt: Attempt): Promise<void> {
    const endpoint = await resolveEndpoint(attempt.channelName, attempt.controller.signal);
    if (attempt !== currentAttempt) return;
    if (typeof endpoint === 'string') return scheduleRetry(attempt, endpoint);
    attempt.socket = openChatSocket(services, endpoint, {
      onEvent: listener.onEvent,
      onJoin: (roomId) => {
        attempt.joinedAtMs = clock.getTimeMs();
        const gapMs = gapStartedAtMs === undefined ? 0 : clock.getTimeMs() - gapStartedAtMs;
        if (gapMs > MAX_UNMODERATED_GAP_MS) listener.onEvent({ type: 'clear' });
        listener.onStatus('connected');
        listener.onJoin(endpoint.getEmoteOwnerId(roomId));
      },
      onClose: (reason, lastFrameAtMs) => {
        if (attempt.joinedAtMs !== undefined) {
          if (clock.getTimeMs() - attempt.joinedAtMs >= STABLE_AFTER_MS) retryCount = 0;
          gapStartedAtMs = lastFrameAtMs;
          attempt.joinedAtMs = undefined;
        }
        scheduleRetry(attempt, reason);
      },
    });
  }

  function scheduleRetry(attempt: Attempt, reason: CloseReason): void {
    if (attempt !== currentAttempt) return;
    const isRequested = reason === 'reconnect-requested';
    const delayMs = isRequested && retryCount === 0 ? 0 : getBackoffDelayMs(retryCount);
    retryCount += 1;
    attempt.retryTimer = setTimeout(() => startAttempt(attempt.channelName), delayMs);
    listener.onStatus(isRequested ? 'connecting' : reason);
  }

  function checkConnection(): void {
    if (currentAttempt?.joinedAtMs !== undefined) {
      currentAttempt.socket?.sendPing(CHECK_TIMEOUT_MS);
    } else if (currentAttempt) {
      retryCount = 0;
      startAttempt(currentAttempt.channelName);
    }
  }

  return {
    disconnect,
    connect: (channelName) => {
      retryCount = 0;
      listener.onStatus('connecting');
      startAttempt(channelName);
    },
    checkConnection,
    reconnect: () => {
      currentAttempt?.socket?.requestReconnect();
      checkConnection();
    },
  };
}
