import { range, sumBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRandomFaults, scheduleFaults } from './faults';
import { simulate } from './simulate';
import type { IntervalReport } from './types';

const HOUR_S = 3600;
const DURATION_S = 8 * HOUR_S;
const LATENCY_MS = 2000;

// The simulator's sequence numbers and MPEG-TS clock wrap in its first minute, and SRT's timestamps every 72.
describe('eight hours with a link fault each minute and 100 ppm of clock skew', () => {
  let hours: IntervalReport[];

  beforeAll(async () => {
    const links = [
      { rateKbps: 2500, rttMs: 35, jitterMs: 10, lossPct: 0.5 },
      { rateKbps: 1500, rttMs: 80, jitterMs: 20, lossPct: 0.5 },
    ];
    const faults = createRandomFaults({ linkCount: 2, durationS: DURATION_S, periodS: 60, seed: 8 });
    const natRebindings = range(1, 16).map((index) => ({
      atS: (index * HOUR_S) / 2,
      linkIndex: index % 2,
      conditions: { natGeneration: index },
    }));
    const result = await simulate({
      durationS: DURATION_S,
      reportIntervalS: HOUR_S,
      latencyMs: LATENCY_MS,
      encoder: { videoKbps: 1500, audioKbps: 64, audioSkewPpm: 100 },
      links,
      changes: [...scheduleFaults(links, faults), ...natRebindings],
    });
    hours = result.intervals;
    expect(hours).toHaveLength(8);
  }, 900_000);

  // Reported against another product: https://github.com/eerimoq/moblin/issues/414
  test('the delay does not grow', () => {
    for (const { maxDelayMs } of hours) expect(maxDelayMs).toBeLessThan(LATENCY_MS + 100);
  });

  test('under a second is broken in all', () => {
    expect(sumBy(hours, (hour) => hour.brokenS)).toBeLessThan(1);
  });

  test('no audio is lost', () => {
    expect(sumBy(hours, (hour) => hour.lostAudioFrameCount)).toBe(0);
  });

  test('lip sync stays within 40 ms', () => {
    for (const { maxLipSyncErrorMs } of hours) expect(maxLipSyncErrorMs).toBeLessThan(40);
  });

  test('memory is flat', () => {
    // The simulated player's own records take 2 MB.
    expect(hours.at(-1).peakMemoryMB - hours[0].peakMemoryMB).toBeLessThan(4);
  });
});
