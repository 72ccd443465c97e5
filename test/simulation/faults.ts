import fc from 'fast-check';
import type { LinkChange, LinkConditions } from './types';

export const CUT: LinkConditions = { isUplinkCut: true, isDownlinkCut: true };

const NO_FAULT: LinkConditions = { isUplinkCut: false, isDownlinkCut: false, lossPct: 0 };
const FAULTS: LinkConditions[] = [
  CUT,
  { isUplinkCut: true },
  { isDownlinkCut: true },
  { rateKbps: 0 },
  { rateKbps: 400 },
  { lossPct: 8 },
  { lossPct: 25 },
  { rttMs: 350 },
];

export interface Fault {
  linkIndex: number;
  fromS: number;
  toS: number;
  conditions: LinkConditions;
}

/** Applies each fault, and afterwards restores the conditions that `links` give. */
export function scheduleFaults(links: LinkConditions[], faults: Fault[]): LinkChange[] {
  return faults.flatMap(({ linkIndex, fromS, toS, conditions }) => {
    const usual = { ...NO_FAULT, ...links[linkIndex] };
    return [
      { atS: fromS, linkIndex, conditions },
      { atS: toS, linkIndex, conditions: usual },
    ];
  });
}

/** One fault on one link in each period, for up to half of it. */
export function createRandomFaults(options: {
  linkCount: number;
  durationS: number;
  periodS: number;
  seed: number;
}): Fault[] {
  const { linkCount, durationS, periodS, seed } = options;
  const halfPeriodS = fc.integer({ min: 200, max: periodS * 500 }).map((milliseconds) => milliseconds / 1000);
  const fault = fc.record({
    linkIndex: fc.nat(linkCount - 1),
    conditions: fc.constantFrom(...FAULTS),
    offsetS: halfPeriodS,
    lengthS: halfPeriodS,
  });
  return fc
    .sample(fault, { seed, numRuns: Math.floor(durationS / periodS), unbiased: true })
    .map(({ offsetS, lengthS, ...rest }, index) => {
      const fromS = index * periodS + offsetS;
      return { ...rest, fromS, toS: fromS + lengthS };
    });
}

/** A rate that wanders around `medianKbps` ten times a second, as a cellular uplink's does on the move. */
export function createFadingRate(options: {
  linkIndex: number;
  medianKbps: number;
  durationS: number;
  seed: number;
}): LinkChange[] {
  const { linkIndex, medianKbps, durationS, seed } = options;
  const steps = fc.sample(fc.integer({ min: -30, max: 30 }), {
    seed,
    numRuns: durationS * 10,
    unbiased: true,
  });
  let logFactor = 0;
  return steps.map((stepPct, index) => {
    logFactor = 0.95 * logFactor + stepPct / 100;
    return { atS: index / 10, linkIndex, conditions: { rateKbps: medianKbps * Math.exp(logFactor) } };
  });
}
