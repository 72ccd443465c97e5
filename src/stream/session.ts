import { createNanoEvents, type Emitter } from 'nanoevents';
import type { LinkStat, StreamConfig, StreamEngine } from 'stream-engine';
import { createActor } from 'xstate';
import { createStore, type Store } from '../lib/state/store';
import type { Clock } from '../services/services';
import {
  type BitrateDecision,
  type BitratePolicy,
  type BitrateSettings,
  createBitratePolicy,
  POLICY_EVENT_TYPES,
} from './bitrate-policy';
import { type FailureCause, type SessionState, sessionMachine } from './session-machine';

export interface SessionStatus {
  state: SessionState;
  /** Whether the stream's output runs. True in the Error state while it is still retrying. */
  isActive: boolean;
  /** When the stream first went live, in Unix time. For durations, use `getElapsedMs`. */
  startedAtMs?: number;
  cause?: FailureCause;
}

export interface SessionStats {
  bitrateKbps: number;
  links: LinkStat[];
}

export type SessionConfig = Pick<
  StreamConfig,
  'server' | 'videoCodec' | 'video' | 'audio' | 'holdAfterOutageMs'
> & {
  bitrate: BitrateSettings;
};

interface SessionEvents {
  /** Precedes the change of status and every command to the core. */
  starting: (server: SessionConfig['server']) => void;
  bitrateChanged: (decision: BitrateDecision, previousKbps: number) => void;
  /** The server is back and the core holds the output. A listener must hide what it hides synchronously. */
  longOutage: () => void;
  /** Follows `longOutage`, once its listeners have run. */
  outputReleasable: (outputId: number) => void;
}

export interface Session {
  status: Store<SessionStatus>;
  stats: Store<SessionStats>;
  events: Emitter<SessionEvents>;
  /** The time since the stream first went live, or 0 before that. */
  getElapsedMs(): number;
  /** Adds the duration of the stream that the current one resumes. */
  setElapsedOffset(offsetMs: number): void;
  /** Does nothing while a stream is active. */
  start(config: SessionConfig): void;
  stop(): void;
  setBitrateSettings(settings: BitrateSettings): void;
}

const EMPTY_STATS: SessionStats = { bitrateKbps: 0, links: [] };

/** Runs the session machine and the bitrate policy on the engine's events. */
export function createSession(engine: StreamEngine, clock: Clock): Session {
  const actor = createActor(sessionMachine).start();
  const status = createStore<SessionStatus>(() => ({ state: 'idle', isActive: false }));
  const stats = createStore(() => EMPTY_STATS);
  const events = createNanoEvents<SessionEvents>();
  /** Set exactly while the engine runs. */
  let policy: BitratePolicy | undefined;
  let elapsedOffsetMs = 0;

  function start({ bitrate, ...config }: SessionConfig): void {
    if (policy) return;
    const startedPolicy = createBitratePolicy(bitrate);
    policy = startedPolicy;
    events.emit('starting', config.server);
    actor.send({ type: 'start', nowMs: clock.getTimeMs() });
    engine
      .start({
        ...config,
        bitrateKbps: startedPolicy.getBitrateKbps(),
        minBitrateKbps: bitrate.minKbps,
        maxBitrateKbps: bitrate.maxKbps,
        isAdaptive: bitrate.isAdaptive,
      })
      .catch(() => {
        if (policy === startedPolicy)
          actor.send({ type: 'failed', cause: 'encoderFailed', nowMs: clock.getTimeMs() });
      });
  }

  function stopEngine(): void {
    policy = undefined;
    elapsedOffsetMs = 0;
    engine.stop();
    stats.setState(EMPTY_STATS);
  }

  function applyDecision(getDecision: (policy: BitratePolicy) => BitrateDecision | undefined): void {
    if (!policy) return;
    const previousKbps = policy.getBitrateKbps();
    const decision = getDecision(policy);
    if (!decision) return;
    engine.setBitrate(decision.bitrateKbps);
    events.emit('bitrateChanged', decision, previousKbps);
  }

  actor.subscribe(({ value, context: { firstLiveAtMs, cause } }) => {
    const isActive = value !== 'idle' && value !== 'failed';
    const state = value === 'retrying' || value === 'failed' ? 'error' : value;
    const previous = status.getState();
    if (state === previous.state && isActive === previous.isActive && cause === previous.cause) return;
    const startedAtMs = firstLiveAtMs === undefined ? undefined : (previous.startedAtMs ?? Date.now());
    status.setState({ state, isActive, startedAtMs, cause });
    // After the status, so that a fault that Stop clears is not reported as a recovery.
    if (policy && !isActive) stopEngine();
  });

  engine.on('connected', () => actor.send({ type: 'connected', nowMs: clock.getTimeMs() }));
  engine.on('disconnected', ({ cause, isRetrying }) =>
    actor.send({ type: isRetrying ? 'disconnected' : 'failed', cause, nowMs: clock.getTimeMs() }),
  );
  engine.on('outputHeld', ({ outputId }) => {
    if (policy) events.emit('longOutage');
    events.emit('outputReleasable', outputId);
  });
  // No other event follows the rejection of `startOutput`.
  engine.on('commandRejected', ({ outputId }) => {
    if (outputId === undefined || status.getState().state !== 'connecting') return;
    actor.send({ type: 'failed', cause: 'invalidConfig', nowMs: clock.getTimeMs() });
  });
  engine.on('stats', ({ bitrateKbps, links }) => {
    if (!policy) return;
    stats.setState({ bitrateKbps, links });
    actor.send({ type: 'tick', nowMs: clock.getTimeMs() });
  });
  for (const type of POLICY_EVENT_TYPES) {
    engine.on(type, (event) => applyDecision((current) => current.handleEvent(event, clock.getTimeMs())));
  }

  return {
    status,
    stats,
    events,
    getElapsedMs: () => {
      const { firstLiveAtMs } = actor.getSnapshot().context;
      return firstLiveAtMs === undefined ? 0 : elapsedOffsetMs + clock.getTimeMs() - firstLiveAtMs;
    },
    setElapsedOffset: (offsetMs) => {
      elapsedOffsetMs = offsetMs;
    },
    start,
    stop: () => actor.send({ type: 'stop', nowMs: clock.getTimeMs() }),
    setBitrateSettings: (settings) => {
      if (!policy) return;
      engine.setBitrateRange(settings.minKbps, settings.maxKbps, settings.isAdaptive);
      applyDecision((current) => current.updateSettings(settings));
    },
  };
}
