import { mapValues } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { launchTestApp } from '../stand-ins/app';
import { createLinkStat } from '../stand-ins/core';

const DURATION_S = 60;
const TICK_MS = 100;

/** Counts the app's timers from here on. On a phone, starting one is a native call too. */
function countTimers(counts) {
  vi.useFakeTimers();
  for (const name of ['setTimeout', 'setInterval']) {
    const startTimer = globalThis[name];
    vi.spyOn(globalThis, name).mockImplementation((callback, delayMs) => {
      counts.timerStarts++;
      return startTimer(() => {
        counts.timerWakeUps++;
        callback();
      }, delayMs);
    });
  }
}

function countCalls(service, onCall) {
  for (const [name, method] of Object.entries(service)) {
    service[name] = (...parameters) => {
      onCall();
      return method(...parameters);
    };
  }
}

/** Emits the core's periodic events at their real rates, for a steady network and an audible microphone. */
async function runApp({ core, runtime }, counts) {
  function emitEvent(event) {
    counts.coreEvents++;
    core.emitEvent(event);
  }

  for (let elapsedMs = 0; elapsedMs < DURATION_S * 1000; elapsedMs += TICK_MS) {
    const timeMs = performance.now();
    const { intervalMs } = core.getCommands('setAudioLevelInterval').at(-1);
    if (runtime.captureStatus.getState().isEnabled && elapsedMs % intervalMs === 0)
      emitEvent({ type: 'audioLevel', timeMs, peakDbfs: -20 });
    if (runtime.encoding.isActive.getState() && elapsedMs % 1000 === 0) {
      emitEvent({ type: 'capacity', timeMs, capacityKbps: 16_000, bitrateLimitKbps: 12_000 });
      emitEvent({ type: 'motion', timeMs, score: 0.5 });
      const links = [createLinkStat({ type: 'cellular', transferredBytes: 375_000 })];
      emitEvent({ type: 'stats', bitrateKbps: 3000, links });
    }
    await vi.advanceTimersByTimeAsync(TICK_MS);
  }
}

/** Each count per second, in the minute after a minute of warm-up. */
async function measureRates({ isLive, isVisible }) {
  const counts = { coreEvents: 0, timerStarts: 0, timerWakeUps: 0, deviceCalls: 0, databaseCalls: 0 };
  countTimers(counts);
  const app = await launchTestApp();
  onTestFinished(() => void vi.restoreAllMocks());
  countCalls(app.device, () => counts.deviceCalls++);
  countCalls(app.storage.sql, () => counts.databaseCalls++);
  // As the Live screen does.
  app.runtime.microphone.addMeter('phone');
  if (isLive) await app.goLive();
  app.setVisible(isVisible);
  await runApp(app, counts);
  const initialCounts = { ...counts };
  await runApp(app, counts);
  return mapValues(counts, (count, name) => (count - initialCounts[name]) / DURATION_S);
}

const NO_CAPTURE_LIMITS = {
  coreEvents: 0,
  timerStarts: 0,
  timerWakeUps: 0.05,
  deviceCalls: 0,
  databaseCalls: 0,
};
const PREVIEW_LIMITS = { coreEvents: 10, timerStarts: 1, timerWakeUps: 5, deviceCalls: 7, databaseCalls: 0 };
const LIVE_LIMITS = { ...PREVIEW_LIMITS, coreEvents: 13, databaseCalls: 0.15 };
const LIVE_BACKGROUND_LIMITS = { ...LIVE_LIMITS, coreEvents: 5 };

test.for([
  { state: 'idle in the background', isLive: false, isVisible: false, limits: NO_CAPTURE_LIMITS },
  { state: 'idle and visible', isLive: false, isVisible: true, limits: PREVIEW_LIMITS },
  { state: 'live and visible', isLive: true, isVisible: true, limits: LIVE_LIMITS },
  { state: 'live in the background', isLive: true, isVisible: false, limits: LIVE_BACKGROUND_LIMITS },
])('the work per second is within its limits while $state', async ({ limits, ...conditions }, { task }) => {
  const rates = await measureRates(conditions);
  // For the `activity` benchmark.
  Object.assign(task.meta, { conditions, rates });
  for (const [name, limit] of Object.entries(limits))
    expect.soft(rates[name], name).toBeLessThanOrEqual(limit);
});
