import { createNanoEvents, type Emitter } from 'nanoevents';
import type { LinkStat, StreamConfig, StreamEngine, Track } from 'stream-engine';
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
  /** Whether the encoders and the transport run. True in the Error state while it is still retrying. */
  isActive: boolean;
  /** When the stream first went live, in Unix time. For durations, use `getElapsedMs`. */
  startedAtMs?: number;
  cause?: FailureCause;
}

export interface SessionStats {
  bitrateKbps: number;
  links: LinkStat[];
}

export type SessionConfig = Pick<StreamConfig, 'server' | 'videoCodec' | 'audio' | 'holdAfterOutageMs'> & {
  bitrate: BitrateSettings;
};

interface SessionEvents {
  bitrateChanged: (decision: BitrateDecision, previousKbps: number) => void;
  /** The server is back and the core holds the output. A listener must hide what it hides synchronously. */
  longOutage: () => void;
  /** Follows `longOutage`, once its listeners have run. */
  outputReleasable: () => void;
}

export interface Session {
  status: Store<SessionStatus>;
  stats: Store<SessionStats>;
  /** The tracks whose frames have stopped entering the core. */
  stalledTracks: Store<Track[]>;
  events: Emitter<SessionEvents>;
  /** The time since the stream first went live, or 0 before that. */
  getElapsedMs(): number;
  /** Does nothing while a stream is active. */
  start(config: SessionConfig): void;
  stop(): void;
  setBitrateSettings(settings: BitrateSettings): void;
}

const EMPTY_STATS: SessionStats = { bitrateKbps: 0, links: [] };
const NO_TRACKS: Track[] = [];

/** Runs the session machine and the bitrate policy on the engine's events. */
export function createSession(engine: StreamEngine, clock: Clock): Session {
  const actor = createActor(sessionMachine).start();
  const status = createStore<SessionStatus>(() => ({ state: 'idle', isActive: false }));
  const stats = createStore(() => EMPTY_STATS);
  const stalledTracks = createStore(() => NO_TRACKS);
  const events = createNanoEvents<SessionEvents>();
  /** Set exactly while the engine runs. */
  let policy: BitratePolicy | undefined;

  function start({ bitrate, ...config }: SessionConfig): void {
    if (policy) return;
    const startedPolicy = createBitratePolicy(bitrate, config.audio?.bitrateKbps ?? 0);
    policy = startedPolicy;
    actor.send({ type: 'start', nowMs: clock.getTimeMs() });
    engine
      .start({
        ...config,
        bitrateKbps: startedPolicy.getBitrateKbps(),
        minBitrateKbps: bitrate.minKbps,
        maxBitrateKbps: bitrate.maxKbps,
      })
      .catch(() => {
        if (policy === startedPolicy)
          actor.send({ type: 'failed', cause: 'encoderFailed', nowMs: clock.getTimeMs() });
      });
  }

  function stopEngine(): void {
    policy = undefined;
    engine.stop();
    stats.setState(EMPTY_STATS);
    stalledTracks.setState(NO_TRACKS, true);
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
  engine.on('outputHeld', () => {
    if (policy) events.emit('longOutage');
    events.emit('outputReleasable');
  });
  engine.on('tracksChanged', (event) => {
    if (policy) stalledTracks.setState(event.stalledTracks, true);
  });
  // Only the rejection of `start` has a `sessionId`, and no other event follows it.
  engine.on('commandRejected', ({ sessionId }) => {
    if (sessionId === undefined || status.getState().state !== 'connecting') return;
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
    stalledTracks,
    events,
    getElapsedMs: () => {
      const { firstLiveAtMs } = actor.getSnapshot().context;
      return firstLiveAtMs === undefined ? 0 : clock.getTimeMs() - firstLiveAtMs;
    },
    start,
    stop: () => actor.send({ type: 'stop', nowMs: clock.getTimeMs() }),
    setBitrateSettings: (settings) => {
      if (!policy) return;
      engine.setBitrateRange(settings.minKbps, settings.maxKbps);
      applyDecision((current) => current.updateSettings(settings));
    },
  };
}
