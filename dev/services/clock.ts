import type { Clock } from '../../src/services/services';

/**
 * Counts a frozen tab or a stopped process. A browser has no monotonic clock that counts the computer's sleep
 * on every system; the core, which times long outages, has one.
 */
export const clock: Clock = { getTimeMs: () => performance.now() };
