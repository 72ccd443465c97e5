import type { Clock } from '../../../services/services';

export const MAX_FAILURE_COUNT = 5;
export const LOCKOUT_DURATION_MS = 60_000;

export interface Lockout {
  isLocked(address: string): boolean;
  recordFailure(address: string): void;
}

/**
 * Counts by address. Relay apps try their password on every streamer that they discover, so a shared count
 * would let a stranger's relay lock out the streamer's own.
 */
export function createLockout(clock: Clock): Lockout {
  const failures = new Map<string, { count: number; expiresAtMs: number }>();

  function getFailureCount(address: string): number {
    for (const [key, { expiresAtMs }] of failures) {
      if (clock.getTimeMs() >= expiresAtMs) failures.delete(key);
    }
    return failures.get(address)?.count ?? 0;
  }

  return {
    isLocked: (address) => getFailureCount(address) >= MAX_FAILURE_COUNT,
    recordFailure: (address) => {
      failures.set(address, {
        count: getFailureCount(address) + 1,
        expiresAtMs: clock.getTimeMs() + LOCKOUT_DURATION_MS,
      });
    },
  };
}
