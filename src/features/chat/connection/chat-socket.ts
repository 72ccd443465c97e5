import type { Services } from '../../../services/services';
import { mayContainAppCommand } from '../events/app-command';
import type { ChatEvent, FeedEvent } from '../events/chat-events';
import { createMessageBacklog } from './message-backlog';

/** For each of: opening the socket, joining the channel, and answering a ping. */
export const RESPONSE_TIMEOUT_MS = 10_000;
/** Desktop clients wait up to 60 s, but a moving phone loses its socket far more often. */
export const IDLE_BEFORE_PING_MS = 15_000;

export type SocketServices = Pick<Services, 'clock' | 'network'>;
export type FailureStatus = 'offline' | 'not-found' | 'blocked';
export type CloseReason = FailureStatus | 'reconnect-requested';

/** What differs between the platforms' sockets. */
export interface ChatEndpoint {
  url: string;
  openingFrames: string[];
  pingFrame: string;
  /** For a platform that packs several events into a frame. Each part is a valid frame. */
  splitFrame?(frame: string): string[];
  /** Tells an unpaid chat message from every other frame, far more cheaply than `decodeFrame`. */
  isUnpaidMessage(frame: string): boolean;
  decodeFrame(frame: string): ChatEvent[];
  isImmediateRetryCode?(closeCode: number): boolean;
  /** What it means when the server answers a ping but has not confirmed the join. */
  unansweredJoinStatus: FailureStatus;
  /** The id by which the emote services know the channel. */
  getEmoteOwnerId(roomId: string): string | undefined;
}

export interface ChatSocketListener {
  onJoin(roomId: string): void;
  onEvent(event: FeedEvent): void;
  /** Called at most once, and not after `close`. `lastFrameAtMs` is a time of `clock`. */
  onClose(reason: CloseReason, lastFrameAtMs: number): void;
}

export interface ChatSocket {
  /** Closes the socket as offline unless a frame arrives within `timeoutMs`. Call it only after the join. */
  sendPing(timeoutMs: number): void;
  /** Closes the socket as a server's request to reconnect would. */
  requestReconnect(): void;
  close(): void;
}

/** One connection, from opening to its first failure. */
export function openChatSocket(
  { clock, network }: SocketServices,
  endpoint: ChatEndpoint,
  listener: ChatSocketListener,
): ChatSocket {
  const socket = network.openWebSocket(endpoint.url);
  const backlog = createMessageBacklog(clock, handleFrame);
  let state: 'joining' | 'joined' | 'closed' = 'joining';
  let isPingPending = false;
  let lastFrameAtMs = clock.getTimeMs();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close(): void {
    state = 'closed';
    clearTimeout(timer);
    socket.close();
  }

  function closeWithReason(reason: CloseReason): void {
    if (state === 'closed') return;
    backlog.flushMessages();
    close();
    listener.onClose(reason, lastFrameAtMs);
  }

  function sendPing(timeoutMs: number): void {
    isPingPending = true;
    restartTimer(() => closeWithReason('offline'), timeoutMs);
    socket.send(endpoint.pingFrame);
  }

  // Frames only record their time: restarting a native timer for each one is costly in a raid.
  function pingWhenIdle(): void {
    const idleMs = clock.getTimeMs() - lastFrameAtMs;
    if (idleMs >= IDLE_BEFORE_PING_MS) sendPing(RESPONSE_TIMEOUT_MS);
    else restartTimer(pingWhenIdle, IDLE_BEFORE_PING_MS - idleMs);
  }

  function handleJoin(roomId: string): void {
    // Twitch repeats its confirmation whenever a room setting changes.
    if (state === 'joined') return;
    state = 'joined';
    pingWhenIdle();
    listener.onJoin(roomId);
  }

  function handleEvent(event: ChatEvent): void {
    if (state === 'closed') return;
    if (event.type === 'send') socket.send(event.data);
    else if (event.type === 'joined') handleJoin(event.roomId);
    else if (event.type === 'reconnect')
      closeWithReason(event.when === 'now' ? 'reconnect-requested' : 'offline');
    else if (event.type === 'notice' && event.kind === 'channel-unavailable') closeWithReason('not-found');
    else handleFeedEvent(event);
  }

  function handleFeedEvent(event: FeedEvent): void {
    if (event.type !== 'message' && event.type !== 'notice') backlog.applyModeration(event);
    listener.onEvent(event);
  }

  function handleFrame(frame: string): void {
    endpoint.decodeFrame(frame).forEach(handleEvent);
  }

  function receiveText(text: string): void {
    for (const frame of endpoint.splitFrame?.(text) ?? [text]) {
      if (endpoint.isUnpaidMessage(frame) && !mayContainAppCommand(frame)) backlog.addMessage(frame);
      else handleFrame(frame);
    }
  }

  socket.onopen = () => {
    // React Native on Android ignores `close` until the socket has opened.
    if (state === 'closed') return socket.close();
    restartTimer(() => sendPing(RESPONSE_TIMEOUT_MS), RESPONSE_TIMEOUT_MS);
    for (const frame of endpoint.openingFrames) socket.send(frame);
  };
  socket.onmessage = ({ data }) => {
    lastFrameAtMs = clock.getTimeMs();
    if (typeof data === 'string') receiveText(data);
    if (!isPingPending) return;
    isPingPending = false;
    if (state === 'joined') pingWhenIdle();
    else closeWithReason(endpoint.unansweredJoinStatus);
  };
  socket.onerror = () => closeWithReason('offline');
  socket.onclose = ({ code }) =>
    closeWithReason(
      code !== undefined && endpoint.isImmediateRetryCode?.(code) ? 'reconnect-requested' : 'offline',
    );

  restartTimer(() => closeWithReason('offline'), RESPONSE_TIMEOUT_MS);
  return { sendPing, close, requestReconnect: () => closeWithReason('reconnect-requested') };
}
