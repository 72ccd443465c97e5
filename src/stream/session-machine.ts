import type { DisconnectCause } from 'stream-engine';
import { assign, setup } from 'xstate';

const RECONNECT_TIMEOUT_MS = 30_000;

export type SessionState = 'idle' | 'connecting' | 'live' | 'reconnecting' | 'error';
export type FailureCause = DisconnectCause | 'encoderFailed' | 'invalidConfig';

interface SessionContext {
  firstLiveAtMs: number | undefined;
  offlineSinceMs: number;
  cause: FailureCause | undefined;
}

/** Time comes with the core's events, because Android pauses JavaScript timers in the background. */
type SessionEvent = { nowMs: number } & (
  | { type: 'start' | 'stop' | 'connected' | 'tick' }
  | { type: 'disconnected'; cause: FailureCause }
  | { type: 'failed'; cause: FailureCause }
);

const INITIAL_CONTEXT: SessionContext = {
  firstLiveAtMs: undefined,
  offlineSinceMs: 0,
  cause: undefined,
};

const OFFLINE_TRANSITIONS = {
  connected: 'live',
  disconnected: { actions: 'recordCause' },
  failed: 'failed',
} as const;

/** `retrying` and `failed` both show as Error. Only `retrying` can return to Live by itself. */
export const sessionMachine = setup({
  types: {} as { context: SessionContext; events: SessionEvent },
  guards: {
    isPastReconnectTimeout: ({ context, event }) =>
      event.nowMs - context.offlineSinceMs >= RECONNECT_TIMEOUT_MS,
  },
  actions: {
    resetContext: assign(INITIAL_CONTEXT),
    recordStartTime: assign({ firstLiveAtMs: ({ event }) => event.nowMs }),
    recordOutageTime: assign({ offlineSinceMs: ({ event }) => event.nowMs }),
    recordCause: assign({ cause: ({ event }) => ('cause' in event ? event.cause : undefined) }),
  },
}).createMachine({
  id: 'session',
  context: INITIAL_CONTEXT,
  initial: 'idle',
  on: { stop: '.idle' },
  states: {
    idle: {
      entry: 'resetContext',
      on: { start: 'connecting' },
    },
    connecting: {
      entry: 'resetContext',
      on: {
        connected: { target: 'live', actions: 'recordStartTime' },
        disconnected: 'failed',
        failed: 'failed',
      },
    },
    live: {
      entry: 'recordCause',
      on: {
        disconnected: 'reconnecting',
        failed: 'failed',
      },
    },
    reconnecting: {
      entry: ['recordOutageTime', 'recordCause'],
      on: {
        ...OFFLINE_TRANSITIONS,
        tick: { guard: 'isPastReconnectTimeout', target: 'retrying' },
      },
    },
    retrying: {
      on: OFFLINE_TRANSITIONS,
    },
    failed: {
      entry: ['resetContext', 'recordCause'],
      on: { start: 'connecting' },
    },
  },
});
