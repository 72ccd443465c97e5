import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,dev,scripts}/**/*.test.ts', 'modules/*/src/**/*.test.ts', 'test/model/*.test.ts'],
          // Loading the app's modules again for each file would take most of the run.
          isolate: false,
          testTimeout: 30_000,
        },
      },
      {
        // Runs the core's sender and the app's bitrate policy on the simulator's virtual clock.
        test: {
          name: 'simulation',
          include: ['test/simulation/*.test.ts'],
          globalSetup: 'test/simulation/global-setup.ts',
          testTimeout: 600_000,
        },
      },
      {
        // Runs the compiled core against libsrt, ffmpeg and MediaMTX.
        test: {
          name: 'integration',
          include: ['test/integration/**/*.test.ts'],
          globalSetup: 'test/integration/global-setup.ts',
          // A worker's tests share one event loop with their emulated links. More would saturate it on a busy machine.
          maxConcurrency: 2,
          testTimeout: 240_000,
          hookTimeout: 90_000,
        },
      },
      {
        // Checks the Android and iOS projects as far as Linux can.
        test: {
          name: 'phone',
          include: ['test/phone/**/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
