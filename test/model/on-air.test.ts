import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runScenario } from './actions';
import { scenarioArbitrary } from './scenarios';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 150);
/** Far above the 60 ms that a run takes, so that a busy machine does not fail the test. */
const TIMEOUT_PER_RUN_MS = 2000;

test('without faults, the receiver gets both cameras and the microphone', async () => {
  const { reception } = await runScenario({
    platform: 'android',
    actions: [
      { type: 'start', origin: 'panel' },
      { type: 'wait', durationMs: 2000 },
    ],
  });

  expect(reception).toEqual({ video: 'camera', inset: 'camera', audio: 'microphone' });
});

test('nothing hidden reaches the receiver, and each statement about viewers is true', {
  timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS,
}, async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { violations } = await runScenario(scenario);
      expect(violations).toEqual([]);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
