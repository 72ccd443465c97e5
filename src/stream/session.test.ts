import fc from 'fast-check';
import { createCoreClient, createStreamEngine } from 'stream-engine';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestClock } from '../../test/stand-ins/clock';
import { createTestCore } from '../../test/stand-ins/core';
import { createSession } from './session';

const CONFIG = {
  server: { host: 'relay.example.com', port: 5000, bonding: true, latencyMs: 2000 },
  videoCodec: 'h264',
  bitrate: { minKbps: 500, maxKbps: 6000, isAdaptive: true },
};

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createFixture() {
  const core = createTestCore();
  const encoders = { start: vi.fn(async () => {}), stop: vi.fn(), setBitrate: vi.fn() };
  const session = createSession(createStreamEngine(createCoreClient(core), encoders), createTestClock());
  const steps = {
    start: () => session.start(CONFIG),
    stop: () => session.stop(),
    rejectCommand: () =>
      core.emitEvent({
        type: 'commandRejected',
        message: 'server.host is invalid',
        outputId: core.getStartedOutputs('srt').at(-1)?.outputId,
      }),
    connect: () => core.emitEvent({ type: 'connected', latencyMs: 2000 }),
    drop: () => core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true }),
    refuse: () => core.emitEvent({ type: 'disconnected', cause: 'wrongPassphrase', isRetrying: false }),
    refuseRetry: () => core.emitEvent({ type: 'disconnected', cause: 'streamIdRefused', isRetrying: true }),
  };
  /** A number advances the clock by that many seconds and emits a stats event. */
  function runSteps(...names) {
    for (const name of names) {
      if (typeof name === 'string') {
        steps[name]();
      } else {
        vi.advanceTimersByTime(name * 1000);
        core.emitEvent({ type: 'stats', links: [], bitrateKbps: 0 });
      }
    }
    return session.status.getState();
  }
  return { core, encoders, session, runSteps, stepNames: Object.keys(steps) };
}

const PATHS = [
  [[], 'idle', false],
  [['start'], 'connecting', true],
  [['start', 'connect'], 'live', true],
  [['start', 'refuse'], 'error', false],
  [['start', 'rejectCommand'], 'error', false],
  [['start', 'connect', 'rejectCommand'], 'live', true],
  [['start', 'refuse', 'connect'], 'error', false],
  [['start', 'refuse', 'start'], 'connecting', true],
  [['start', 'connect', 'drop'], 'reconnecting', true],
  [['start', 'connect', 'drop', 29], 'reconnecting', true],
  [['start', 'connect', 'drop', 29, 'connect'], 'live', true],
  [['start', 'connect', 'drop', 29, 'connect', 'drop', 29], 'reconnecting', true],
  [['start', 'connect', 'drop', 30], 'error', true],
  [['start', 'connect', 'drop', 20, 'refuseRetry', 10], 'error', true],
  [['start', 'connect', 'drop', 30, 'connect'], 'live', true],
];

test.each(PATHS)('%j ends in %s', (steps, state, isActive) => {
  expect(createFixture().runSteps(...steps)).toMatchObject({ state, isActive });
});

test.each(PATHS)('stop after %j ends in idle', (steps) => {
  expect(createFixture().runSteps(...steps, 'stop')).toEqual({ state: 'idle', isActive: false });
});

test('a refused first connection keeps its cause', () => {
  expect(createFixture().runSteps('start', 'refuse').cause).toBe('wrongPassphrase');
});

test('the start time survives a reconnection', () => {
  const { runSteps } = createFixture();
  const { startedAtMs } = runSteps('start', 'connect');
  expect(runSteps('drop', 40, 'connect')).toEqual({ state: 'live', isActive: true, startedAtMs });
});

test.each([
  { type: 'disconnected', cause: 'allLinksDown', isRetrying: true },
  { type: 'connected', latencyMs: 2000 },
  { type: 'commandRejected', message: 'server.host is invalid' },
])('a queued $type event of the previous stream leaves the next one connecting', (event) => {
  const { core, runSteps } = createFixture();
  runSteps('start');
  const outputId = core.getStartedOutputs('srt').at(-1)?.outputId;
  runSteps('stop', 'start');
  core.emitEvent({ ...event, outputId });
  expect(runSteps().state).toBe('connecting');
});

test('the rejection of another command leaves the stream connecting', () => {
  const { core, runSteps } = createFixture();
  runSteps('start');
  core.emitEvent({ type: 'commandRejected', message: 'address is invalid' });
  expect(runSteps().state).toBe('connecting');
});

test('setting the time forward does not end Reconnecting early', () => {
  const { runSteps } = createFixture();
  runSteps('start', 'connect', 'drop');
  vi.setSystemTime(Date.now() + 660_000);
  expect(runSteps(1).state).toBe('reconnecting');
});

test('setting the time back does not change the elapsed time', () => {
  const { runSteps, session } = createFixture();
  runSteps('start', 'connect', 90);
  vi.setSystemTime(Date.now() - 3_600_000);
  expect(session.getElapsedMs()).toBe(90_000);
});

test('capacity events that queued while JavaScript was blocked raise the bitrate by one step', () => {
  const { core, encoders, runSteps } = createFixture();
  runSteps('start', 'connect');
  core.emitEvent({ type: 'capacity', capacityKbps: 1250, bitrateLimitKbps: 1000, timeMs: 0 });
  runSteps(3);
  for (const timeMs of [1000, 2000, 3000])
    core.emitEvent({ type: 'capacity', capacityKbps: 50_000, bitrateLimitKbps: 40_000, timeMs });
  expect(encoders.setBitrate).toHaveBeenLastCalledWith(1100);
});

test('an encoder that cannot start ends the session with its cause', async () => {
  const { encoders, runSteps } = createFixture();
  encoders.start.mockRejectedValueOnce(new Error('unsupported size'));
  runSteps('start');
  await vi.advanceTimersByTimeAsync(0);
  expect(runSteps()).toMatchObject({ state: 'error', cause: 'encoderFailed', isActive: false });
});

test('a late encoder failure of a stopped stream leaves the next stream running', async () => {
  const { encoders, runSteps } = createFixture();
  encoders.start.mockRejectedValueOnce(new Error('cancelled'));
  runSteps('start', 'stop', 'start', 'connect');
  await vi.advanceTimersByTimeAsync(0);
  expect(runSteps().state).toBe('live');
});

test('after any sequence of events, the core and encoders run exactly while the session is active', () => {
  const step = fc.oneof(fc.constantFrom(...createFixture().stepNames), fc.constantFrom(1, 29, 600));
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const { core, encoders, runSteps } = createFixture();
    for (const name of steps) {
      const expectedCount = Number(runSteps(name).isActive);
      expect(core.getStartedOutputs('srt').length - core.getCommands('stopOutput').length).toBe(
        expectedCount,
      );
      expect(encoders.start.mock.calls.length - encoders.stop.mock.calls.length).toBe(expectedCount);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
