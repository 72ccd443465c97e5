import fc from 'fast-check';
import { CUT, createFadingRate, type Fault, scheduleFaults } from './faults';
import type { EncoderOptions, LinkChange, LinkConditions, Scenario } from './types';

const DURATION_S = 32;
const LATENCIES_MS = [200, 500, 700, 1000, 1000, 1500, 2000, 2000, 2000, 3000, 5000, 8000];
const FIRST_FAULT_S = 5;
/** A link with a longer round trip could not repair a loss in time. */
const MAX_RTT_PER_LATENCY = 0.6;

const createUniform = (min: number, max: number): fc.Arbitrary<number> =>
  fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
const createLogUniform = (min: number, max: number): fc.Arbitrary<number> =>
  createUniform(Math.log(min), Math.log(max)).map(Math.exp);

/** The fields in one sample of `period`, and none in the others. */
function createOccasional<Fields>(
  period: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
): fc.Arbitrary<Partial<Fields>> {
  return fc.oneof(
    { arbitrary: fc.constant({}), weight: period - 1 },
    { arbitrary: fc.record(fields), weight: 1 },
  );
}

const linkArbitrary: fc.Arbitrary<LinkConditions & { rateKbps: number; rttMs: number }> = fc
  .tuple(
    fc.record({
      rateKbps: createLogUniform(1000, 14_000),
      rttMs: createLogUniform(20, 130),
      jitterMs: createLogUniform(2, 40),
      queueBytes: createLogUniform(60_000, 1_200_000).map(Math.round),
    }),
    createOccasional(8, { rttMs: createUniform(150, 500) }),
    createOccasional(3, { lossPct: createLogUniform(0.2, 6), lossRunLength: createUniform(1, 4) }),
    createOccasional(4, { reorderPct: createLogUniform(1, 20), reorderMs: createLogUniform(4, 50) }),
    createOccasional(3, { grantIntervalMs: fc.integer({ min: 4, max: 30 }) }),
    createOccasional(4, { downlinkBatchMs: fc.integer({ min: 10, max: 110 }) }),
    createOccasional(12, { mtuBytes: fc.integer({ min: 1280, max: 1420 }) }),
  )
  .map(([base, ...effects]) => Object.assign({}, base, ...effects));

const createFault = (conditions: fc.Arbitrary<LinkConditions>, minS: number, maxS: number) =>
  fc.record({
    conditions,
    fromS: createUniform(FIRST_FAULT_S, DURATION_S),
    lengthS: createLogUniform(minS, maxS),
  });

const faultArbitrary = fc.oneof(
  createFault(fc.constant(CUT), 0.3, 10),
  createFault(fc.constant({ rateKbps: 0 }), 0.1, 2.5),
  createFault(fc.record({ rateKbps: createLogUniform(700, 4000) }), 1, 12),
  createFault(fc.record({ lossPct: createLogUniform(3, 25) }), 1, 8),
);

const encoderArbitrary: fc.Arbitrary<EncoderOptions> = fc
  .tuple(
    fc.record({
      videoKbps: fc.constantFrom(3000, 6000, 6000, 8000, 10_000),
      audioKbps: fc.constantFrom(0, 128),
    }),
    createOccasional(3, {
      responseMs: createUniform(300, 1200),
      keyframeSizeFactor: createUniform(5, 12),
      overshootFactor: createUniform(0.9, 1.3),
      surgeFactor: createUniform(1, 2),
    }),
  )
  .map(([base, effects]) => ({ ...base, ...effects }));

const networkArbitrary = fc.record({
  // Zero stands for plain SRT.
  bondedLinkCount: fc.constantFrom(0, 1, 2, 2, 2, 3),
  paths: fc.array(
    fc.record({
      link: linkArbitrary,
      isFading: fc.constantFrom(false, false, true),
      faults: fc.array(faultArbitrary, { maxLength: 2 }),
    }),
    { minLength: 3, maxLength: 3 },
  ),
  latencyMs: fc.constantFrom(...LATENCIES_MS),
  encoder: encoderArbitrary,
  listener: fc.record({
    repeatsNaks: fc.constantFrom(true, true, false),
    reorderTolerance: fc.constantFrom(0, 40),
    acknowledgesDroppedPackets: fc.constantFrom(false, false, true),
  }),
});

/** One to three links with the effects of real radios, their faults, an encoder and a listener. */
export function createRandomScenario(seed: number): Scenario {
  const [network] = fc.sample(networkArbitrary, { seed, numRuns: 1, unbiased: true });
  if (!network) throw new Error(`fc.sample returned no value for seed ${seed}`);
  const { bondedLinkCount, latencyMs, encoder, listener } = network;
  const paths = network.paths.slice(0, Math.max(bondedLinkCount, 1));
  const links = paths.map(({ link }) => ({
    ...link,
    rttMs: Math.min(link.rttMs, latencyMs * MAX_RTT_PER_LATENCY),
  }));

  const changes = paths.flatMap(({ link, isFading, faults }, linkIndex): LinkChange[] => {
    if (isFading) {
      return createFadingRate({
        linkIndex,
        medianKbps: link.rateKbps,
        durationS: DURATION_S,
        seed: seed * 3 + linkIndex,
      });
    }
    return scheduleFaults(
      links,
      faults.map(
        ({ conditions, fromS, lengthS }): Fault => ({ linkIndex, conditions, fromS, toS: fromS + lengthS }),
      ),
    );
  });
  return {
    durationS: DURATION_S,
    isBonding: bondedLinkCount > 0,
    links,
    changes,
    latencyMs,
    encoder,
    listener,
    seed,
  };
}
