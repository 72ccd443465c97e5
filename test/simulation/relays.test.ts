import { expect, test } from 'vitest';
import { measureRelayScenario, RELAY_SCENARIOS } from './relay-scenarios';

test('three relays of 2 Mbps play at least 4200 kbps', async () => {
  const { playedKbps, brokenS } = await measureRelayScenario(RELAY_SCENARIOS.threeRelays);
  expect(playedKbps).toBeGreaterThanOrEqual(4200);
  expect(brokenS).toBe(0);
});

test.each(['oneRelayCut', 'stallingHop'])('%s breaks no frame', async (name) => {
  expect((await measureRelayScenario(RELAY_SCENARIOS[name])).brokenS).toBe(0);
});

test.each([
  ['slowHop', 4000],
  ['sixRelaysOnSlowHop', 3000],
  ['sharedUplink', 5000],
  ['thinSharedUplink', 1500],
])('%s is counted once, as %i kbps', async (name, capacityKbps) => {
  const { playedKbps, brokenS } = await measureRelayScenario(RELAY_SCENARIOS[name]);
  expect(playedKbps / capacityKbps).toBeGreaterThan(0.6);
  expect(playedKbps / capacityKbps).toBeLessThan(0.85);
  expect(brokenS).toBe(0);
});

test.each([1, 2, 3])('a fading shared uplink breaks no frame with seed %i', async (seed) => {
  expect((await measureRelayScenario(RELAY_SCENARIOS.fadingSharedUplink, seed)).brokenS).toBe(0);
});
