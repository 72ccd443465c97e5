import { range, sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { CUT, scheduleFaults } from './faults';
import { simulate } from './simulate';

describe('at a fixed 6 Mbps while the capacity drops to 300 kbps for 10 s, no audio frame is lost', () => {
  const wifi = { rateKbps: 20_000, rttMs: 25, jitterMs: 3 };
  const cellular = { rateKbps: 10_000, rttMs: 60, jitterMs: 8 };
  // These span one keyframe interval, and each falls at another point between two frames.
  const dropTimesS = range(24).map((index) => 4 + index * 0.087);

  test.for([
    { name: 'one link', links: [cellular], drops: [{ rateKbps: 300 }] },
    { name: 'plain SRT', links: [cellular], drops: [{ rateKbps: 300 }], isBonding: false },
    {
      name: 'two links that keep half each',
      links: [wifi, cellular],
      drops: [{ rateKbps: 150 }, { rateKbps: 150 }],
    },
    { name: 'Wi-Fi cut and cellular slow', links: [wifi, cellular], drops: [CUT, { rateKbps: 300 }] },
    { name: 'Wi-Fi slow and cellular cut', links: [wifi, cellular], drops: [{ rateKbps: 300 }, CUT] },
  ])('$name', async ({ links, drops, isBonding }) => {
    // What a lone link holds at the drop takes longer than the latency to drain.
    const maxLatenessMs = links.length === 1 ? 2000 : 200;
    for (const [seed, fromS] of dropTimesS.entries()) {
      const span = { fromS, toS: fromS + 10 };
      const { intervals } = await simulate({
        durationS: 20,
        latencyMs: 2000,
        encoder: { videoKbps: 6000, audioKbps: 128 },
        isBonding,
        links,
        changes: scheduleFaults(
          links,
          drops.map((conditions, linkIndex) => ({ ...span, linkIndex, conditions })),
        ),
        isAdaptive: false,
        seed,
      });
      expect(
        sumBy(intervals, (interval) => interval.lostAudioFrameCount),
        `drop at ${fromS} s`,
      ).toBe(0);
      expect(intervals.at(-1).audioFrameCount, `drop at ${fromS} s`).toBeGreaterThan(45);
      const maxDelayMs = Math.max(...intervals.map((interval) => interval.maxDelayMs));
      expect(maxDelayMs - 2000, `drop at ${fromS} s`).toBeLessThan(maxLatenessMs);
    }
  });
});
