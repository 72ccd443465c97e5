import { expect, test } from 'vitest';
import { CUT } from './faults';
import { simulate, summarizeIntervals } from './simulate';

const WIFI = { rttMs: 20 };
const CELLULAR = { rttMs: 60 };

// The integration tests repeat these faults against libsrt, with `REPAIR_LATENCY_MS`.
test.for([
  {
    name: 'Wi-Fi is cut, with padded replies and NAKs on one link',
    links: [WIFI, CELLULAR],
    faults: [CUT],
    receiver: { padsReplies: true, broadcastsNaks: false },
  },
  { name: 'a NAT rebinds Wi-Fi', links: [WIFI, CELLULAR], faults: [{ natGeneration: 1 }] },
  { name: 'Wi-Fi loses 3 %', links: [WIFI, CELLULAR], faults: [{ lossPct: 3 }] },
  { name: 'two of three links are cut', links: [WIFI, CELLULAR, CELLULAR], faults: [CUT, CUT] },
  { name: 'the MTU shrinks', links: [WIFI, { ...CELLULAR, mtuBytes: 1340 }], faults: [{ mtuBytes: 1280 }] },
  { name: 'the MTU of plain SRT shrinks', links: [WIFI], faults: [{ mtuBytes: 1280 }], isBonding: false },
])('no frame breaks at 2000 ms when $name', async ({ links, faults, receiver, isBonding }) => {
  const { intervals } = await simulate({
    durationS: 10,
    latencyMs: 2000,
    encoder: { videoKbps: 1000, audioKbps: 128 },
    links,
    changes: faults.map((conditions, linkIndex) => ({ atS: 3, linkIndex, conditions })),
    receiver,
    isBonding,
    isAdaptive: false,
  });
  expect(summarizeIntervals(intervals.slice(1)).brokenS).toBe(0);
});
