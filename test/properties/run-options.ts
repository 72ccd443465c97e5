/** fast-check's options. `PROPERTY_SEED` and `PROPERTY_RUN_FACTOR` search further than `npm test` does. */
export function getRunOptions(runCount = 300) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
  };
}
