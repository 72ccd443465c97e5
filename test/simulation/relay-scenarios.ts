import { range } from 'es-toolkit';
import { CUT, createFadingRate, scheduleFaults } from './faults';
import { simulate, summarizeIntervals } from './simulate';
import type { LinkConditions, Scenario } from './types';

const DURATION_S = 60;
const WARM_UP_S = 4;
const HOP_INDEX = 0;

type RelayScenario = Pick<Scenario, 'links' | 'changes'>;

/** The Wi-Fi hop, followed by a relay for each rate. */
function createRelayLinks(ratesKbps: number[], hop: LinkConditions = {}): LinkConditions[] {
  return [
    { isHop: true, rateKbps: 40_000, rttMs: 4, jitterMs: 3, ...hop },
    ...ratesKbps.map((rateKbps, index) => ({
      hopIndex: HOP_INDEX,
      rateKbps,
      rttMs: 50 + 20 * index,
      jitterMs: 10,
    })),
  ];
}

const THREE_RELAYS = createRelayLinks([2000, 2000, 2000]);
/** The first relay hosts the hotspot, so its uplink also carries the Wi-Fi link. */
const SHARED_UPLINK = createRelayLinks([3000, 2000], { uplinkIndex: 1 });

export const RELAY_SCENARIOS = {
  threeRelays: { links: THREE_RELAYS },
  oneRelayCut: {
    links: THREE_RELAYS,
    changes: scheduleFaults(THREE_RELAYS, [{ linkIndex: 1, fromS: 20, toS: 35, conditions: CUT }]),
  },
  stallingHop: {
    links: THREE_RELAYS,
    changes: scheduleFaults(
      THREE_RELAYS,
      range(5, DURATION_S, 5).map((fromS) => ({
        linkIndex: HOP_INDEX,
        fromS,
        toS: fromS + 0.4,
        conditions: { rateKbps: 0 },
      })),
    ),
  },
  slowHop: { links: createRelayLinks([4000, 4000, 4000], { rateKbps: 4000 }) },
  sixRelaysOnSlowHop: { links: createRelayLinks(Array(6).fill(3000), { rateKbps: 3000 }) },
  thinSharedUplink: { links: createRelayLinks([1500], { uplinkIndex: 1 }) },
  sharedUplink: { links: SHARED_UPLINK },
  fadingSharedUplink: {
    links: SHARED_UPLINK,
    changes: createFadingRate({ linkIndex: 1, medianKbps: 3000, durationS: DURATION_S, seed: 1 }),
  },
} satisfies Record<string, RelayScenario>;

export async function measureRelayScenario(
  scenario: RelayScenario,
  seed = 1,
): Promise<ReturnType<typeof summarizeIntervals>> {
  const { intervals } = await simulate({
    durationS: DURATION_S,
    latencyMs: 2000,
    encoder: { videoKbps: 6000, audioKbps: 128 },
    seed,
    ...scenario,
  });
  return summarizeIntervals(intervals.slice(WARM_UP_S));
}
