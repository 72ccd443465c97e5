import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CUT, createFadingRate, createRandomFaults, scheduleFaults } from './faults';
import { simulate, summarizeIntervals } from './simulate';
import type { Scenario } from './types';

async function measureFrom(fromS: number, scenario: Partial<Scenario> & Pick<Scenario, 'links'>) {
  const { intervals } = await simulate({
    durationS: 40,
    latencyMs: 2000,
    encoder: { videoKbps: 6000 },
    ...scenario,
  });
  return summarizeIntervals(intervals.slice(fromS));
}

test('good links carry the maximum bitrate with under a tenth of overhead', async () => {
  const summary = await measureFrom(2, { links: [{ rateKbps: 15_000 }, { rateKbps: 9000, rttMs: 70 }] });
  expect(summary.playedKbps).toBeGreaterThan(5900);
  expect(summary.sentPerPlayed).toBeLessThan(1.1);
});

test('the bitrate settles at 0.8 of what two links carry together', async () => {
  const summary = await measureFrom(4, { links: [{ rateKbps: 1500 }, { rateKbps: 3500, rttMs: 150 }] });
  expect(summary.playedKbps / 5000).toBeCloseTo(0.8, 1);
  expect(summary.brokenS).toBe(0);
});

test('the bitrate of plain SRT settles at 0.8 of its link', async () => {
  const summary = await measureFrom(4, { isBonding: false, links: [{ rateKbps: 4000 }] });
  expect(summary.playedKbps / 4000).toBeCloseTo(0.8, 1);
  expect(summary.brokenS).toBe(0);
});

test('jitter does not inflate the bitrate of a slow link', async () => {
  const summary = await measureFrom(4, { links: [{ rateKbps: 1400, jitterMs: 35, queueBytes: 60_000 }] });
  expect(summary.playedKbps / 1400).toBeLessThan(0.88);
  expect(summary.brokenS).toBe(0);
});

test.each(range(1, 9))(
  'plain SRT follows a link that fades while it loses packets (seed %i)',
  async (seed) => {
    const changes = range(1, 41).map((step) => ({
      atS: 10 + step / 5,
      linkIndex: 0,
      conditions: { rateKbps: 6000 - 100 * step },
    }));
    const links = [{ rateKbps: 6000, rttMs: 60, lossPct: 3, queueBytes: 1_500_000 }];
    expect((await measureFrom(4, { isBonding: false, links, changes, seed })).brokenS).toBe(0);
  },
);

test('a rate limit that drops packets instead of queueing them breaks no frame', async () => {
  const summary = await measureFrom(4, { links: [{ rateKbps: 30_000, policerKbps: 3000 }] });
  expect(summary.brokenS).toBe(0);
  expect(summary.playedKbps).toBeGreaterThan(1500);
});

test('the bitrate resumes from a fresh measurement after a total outage', async () => {
  const links = [{ rateKbps: 10_000 }];
  const changes = scheduleFaults(links, [
    { linkIndex: 0, fromS: 5, toS: 10, conditions: { rateKbps: 700 } },
    { linkIndex: 0, fromS: 10, toS: 30, conditions: CUT },
  ]);
  expect((await measureFrom(32, { links, changes })).playedKbps).toBeGreaterThan(5700);
});

test('a distant link beside a thin one carries the stream at a short latency', async () => {
  const links = [
    { rateKbps: 1300, rttMs: 35, jitterMs: 20, lossPct: 1 },
    { rateKbps: 8000, rttMs: 380, jitterMs: 30 },
  ];
  const summary = await measureFrom(3, { links, latencyMs: 700 });
  expect(summary.brokenS).toBeLessThan(1);
  expect(summary.playedKbps).toBeGreaterThan(4500);
  expect(summary.sentPerPlayed).toBeLessThan(1.15);
});

test.each([60, 105, 205])(
  'feedback in batches every %i ms breaks no frame and causes few resends',
  async (downlinkBatchMs) => {
    const links = [
      { rateKbps: 3500, downlinkBatchMs },
      { rateKbps: 3000, rttMs: 70 },
    ];
    const summary = await measureFrom(3, { links, latencyMs: 1000 });
    expect(summary.brokenS).toBe(0);
    expect(summary.sentPerPlayed).toBeLessThan(1.15);
  },
);

test('fast recovery restores most of the bitrate within five seconds of a dip', async () => {
  const links = [{ rateKbps: 12_000, jitterMs: 5 }];
  const changes = scheduleFaults(links, [{ linkIndex: 0, fromS: 5, toS: 8, conditions: { rateKbps: 800 } }]);
  const summary = await measureFrom(13, { links, changes, durationS: 15, hasFastRecovery: true });
  expect(summary.playedKbps).toBeGreaterThan(4500);
});

test('no frame breaks when the capacity halves while JavaScript is blocked', async () => {
  const changes = [{ atS: 6, linkIndex: 0, conditions: { rateKbps: 4000 } }];
  const blockedPolicy = { fromS: 5, toS: 35 };
  expect((await measureFrom(2, { links: [{ rateKbps: 8000 }], changes, blockedPolicy })).brokenS).toBe(0);
});

test('an encoder that overshoots by 40 % still settles near 0.8 of the capacity', async () => {
  const encoder = { videoKbps: 6000, overshootFactor: 1.4 };
  const summary = await measureFrom(16, { links: [{ rateKbps: 5000 }], encoder });
  expect(summary.playedKbps / 5000).toBeCloseTo(0.8, 1);
});

test.each([1, 2, 3])('no fault of a single link breaks a frame at 500 ms (seed %i)', async (seed) => {
  const links = [
    { rateKbps: 14_000, rttMs: 30, jitterMs: 5 },
    { rateKbps: 11_000, rttMs: 65, jitterMs: 10 },
  ];
  const changes = scheduleFaults(
    links,
    createRandomFaults({ linkCount: 2, durationS: 120, periodS: 12, seed }),
  );
  expect((await measureFrom(2, { links, changes, durationS: 120, latencyMs: 500, seed })).brokenS).toBe(0);
});

test.each([1, 2, 3])('two fading links break no frame at 2000 ms (seed %i)', async (seed) => {
  const changes = [0, 1].flatMap((linkIndex) =>
    createFadingRate({ linkIndex, medianKbps: 3000, durationS: 40, seed: seed * 2 + linkIndex }),
  );
  const summary = await measureFrom(2, { links: [{ rttMs: 60 }, { rttMs: 90 }], changes, seed });
  expect(summary.brokenS).toBe(0);
  expect(summary.playedKbps).toBeGreaterThan(2500);
});

// Reported against another product: https://github.com/datagutt/bbox-receiver/issues/3
test.each([
  ['BELABOX’s', { listener: { repeatsNaks: false } }],
  ['a padding', { receiver: { padsReplies: true, broadcastsNaks: true, linkTimeoutMs: 4000 } }],
  ['an ACK-throttling', { receiver: { ackThrottleFactor: 5 } }],
])('the bitrate climbs back from the minimum against %s receiver', async (_name, server) => {
  const links = [{ rateKbps: 10_000 }];
  const changes = scheduleFaults(links, [{ linkIndex: 0, fromS: 5, toS: 15, conditions: { rateKbps: 500 } }]);
  expect((await measureFrom(44, { links, changes, durationS: 50, ...server })).playedKbps).toBeGreaterThan(
    5700,
  );
});

// Reported against another product: https://github.com/OpenIRL/srtla/issues/4
test('a maximum of 20 Mbps settles below a 16 Mbps limit without collapsing', async () => {
  const { intervals } = await simulate({
    durationS: 60,
    latencyMs: 2000,
    encoder: { videoKbps: 20_000 },
    links: [{ rateKbps: 16_000, jitterMs: 4 }],
    reportIntervalS: 2,
  });
  for (const { playedKbps } of intervals.slice(2)) expect(playedKbps).toBeGreaterThan(11_000);
});
