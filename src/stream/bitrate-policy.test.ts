import { range } from 'es-toolkit';
import fc from 'fast-check';
import type { CapacityEvent } from 'stream-engine';
import { describe, expect, test } from 'vitest';
import { createBitratePolicy } from './bitrate-policy';

const SETTINGS = { minKbps: 500, maxKbps: 6000, isAdaptive: true };

function setUp({ settings = SETTINGS } = {}) {
  const policy = createBitratePolicy(settings);
  return {
    ...policy,
    reportLimit: (bitrateLimitKbps: number, timeMs = 0, fields?: Partial<CapacityEvent>) =>
      policy.handleEvent(
        { type: 'capacity', capacityKbps: 50_000, bitrateLimitKbps, timeMs, ...fields },
        timeMs,
      ),
    reportMotion: (score: number, timeMs: number) =>
      policy.handleEvent({ type: 'motion', score, timeMs }, timeMs),
  };
}

describe('the target', () => {
  test('is the limit that the core reports', () => {
    expect(setUp().reportLimit(4000)).toEqual({ bitrateKbps: 4000, reason: 'capacityFell' });
  });

  test('stops at the minimum', () => {
    expect(setUp().reportLimit(0).bitrateKbps).toBe(500);
  });

  test('stops at the maximum', () => {
    const policy = setUp();
    policy.reportLimit(50_000);
    expect(policy.getBitrateKbps()).toBe(6000);
  });

  test('is the maximum with adaptive bitrate off', () => {
    const policy = setUp({ settings: { ...SETTINGS, isAdaptive: false } });
    policy.reportLimit(800);
    expect(policy.getBitrateKbps()).toBe(6000);
  });
});

describe('a fall', () => {
  test('does not wait for the next second', () => {
    const policy = setUp();
    policy.reportLimit(4000, 0);
    expect(policy.reportLimit(800, 100).bitrateKbps).toBe(800);
  });

  test('names a backlog as its reason', () => {
    expect(setUp().reportLimit(4000, 0, { isBacklogged: true }).reason).toBe('backlog');
  });
});

describe('a rise', () => {
  test('is one step of 10 % each second', () => {
    const policy = setUp();
    policy.reportLimit(1000);
    const steps = range(100, 3100, 100).flatMap((timeMs) => policy.reportLimit(50_000, timeMs) ?? []);
    expect(steps.map((step) => step.bitrateKbps)).toEqual([1100, 1210, 1331]);
  });

  test('that is small leaves the rest of the 10 % for the same second', () => {
    const policy = setUp();
    policy.reportLimit(1000);
    policy.reportLimit(1040, 100);
    expect(policy.reportLimit(50_000, 200).bitrateKbps).toBe(1100);
  });

  test('of under 2 % is skipped', () => {
    const policy = setUp();
    policy.reportLimit(1000);
    expect(policy.reportLimit(1016, 100)).toBeUndefined();
  });

  test('of under 2 % is made if it reaches the maximum', () => {
    const policy = setUp();
    policy.reportLimit(5960);
    expect(policy.reportLimit(6000, 100).bitrateKbps).toBe(6000);
  });

  test('never exceeds 10 % within a second, whatever the capacity does', () => {
    const reports = fc.array(fc.tuple(fc.nat(12_000), fc.integer({ min: 1, max: 1500 })), {
      maxLength: 60,
      size: 'max',
    });
    fc.assert(
      fc.property(reports, (pairs) => {
        const policy = setUp();
        const history: { timeMs: number; bitrateKbps: number }[] = [];
        let timeMs = 0;
        for (const [limitKbps, elapsedMs] of pairs) {
          timeMs += elapsedMs;
          history.push({ timeMs, bitrateKbps: policy.getBitrateKbps() });
          policy.reportLimit(limitKbps, timeMs);
          const recent = history.filter((entry) => entry.timeMs > timeMs - 1000);
          expect(policy.getBitrateKbps()).toBeLessThanOrEqual(
            1.1 * Math.min(...recent.map((entry) => entry.bitrateKbps)),
          );
        }
      }),
      { seed: 3 },
    );
  });

  test('goes straight to the first measurement after a total outage', () => {
    const policy = setUp();
    policy.reportLimit(0);
    expect(policy.reportLimit(4000, 9000, { isAfterOutage: true }).bitrateKbps).toBe(4000);
  });
});

describe('with fast recovery', () => {
  const settings = { ...SETTINGS, hasFastRecovery: true };

  test('the bitrate rises straight to the limit', () => {
    const policy = setUp({ settings });
    policy.reportLimit(1000);
    expect(policy.reportLimit(5000, 100).bitrateKbps).toBe(5000);
  });

  test('a backlog keeps the rise at 10 %', () => {
    const policy = setUp({ settings });
    policy.reportLimit(1000);
    expect(policy.reportLimit(5000, 100, { isBacklogged: true }).bitrateKbps).toBe(1100);
  });
});

describe('a still scene', () => {
  test('is capped at 60 % of the maximum after three seconds', () => {
    const policy = setUp();
    policy.reportMotion(0.02, 0);
    expect(policy.reportMotion(0.02, 2800)).toBeUndefined();
    expect(policy.reportMotion(0.02, 3000)).toEqual({ bitrateKbps: 3600, reason: 'stillScene' });
  });

  test.each([
    ['stays capped through a flicker', 0.1, 3600],
    ['climbs again with motion', 0.3, 3960],
  ])('%s', (_name, score, expectedKbps) => {
    const policy = setUp();
    policy.reportMotion(0.02, 0);
    policy.reportMotion(0.02, 3000);
    policy.reportMotion(score, 3200);
    policy.reportLimit(50_000, 3300);
    expect(policy.getBitrateKbps()).toBe(expectedKbps);
  });
});

describe('changed settings', () => {
  test.each([
    ['a lower maximum', { maxKbps: 2000 }, 2000],
    ['a higher minimum', { minKbps: 5000 }, 5000],
    ['adaptive bitrate off', { isAdaptive: false }, 6000],
  ])('apply at once: %s', (_name, change, bitrateKbps) => {
    const policy = setUp();
    policy.reportLimit(4000);
    expect(policy.updateSettings({ ...SETTINGS, ...change })).toEqual({
      bitrateKbps,
      reason: 'settingsChanged',
    });
  });
});
