import { vi } from 'vitest';

/** Follows the virtual timers, and ignores `vi.setSystemTime`. */
export function createTestClock() {
  let suspendedMs = 0;
  return {
    getTimeMs: () => performance.now() + suspendedMs,
    /** Lets time pass without running any timer. */
    suspend: (durationMs: number) => {
      suspendedMs += durationMs;
      vi.setSystemTime(Date.now() + durationMs);
    },
  };
}
