import { getBackoffDelayMs } from '../../lib/state/backoff';
import type { Clock } from '../../services/services';

/** A page that crashes sooner than this after loading keeps its back-off, so a crash loop slows down. */
const STABLE_AFTER_MS = 60_000;

interface RetryState {
  retryCount: number;
  loadedAtMs?: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** The back-off of each layer, by id. */
export interface LoadRetries {
  isRetryScheduled(id: string): boolean;
  scheduleRetry(id: string, loadPage: () => void): void;
  recordLoad(id: string): void;
  resetRetries(id: string): void;
}

export function createLoadRetries(clock: Clock): LoadRetries {
  const retries = new Map<string, RetryState>();
  return {
    isRetryScheduled: (id) => retries.get(id)?.timer !== undefined,
    scheduleRetry: (id, loadPage) => {
      const { retryCount = 0, loadedAtMs = clock.getTimeMs() } = retries.get(id) ?? {};
      const previousRetryCount = clock.getTimeMs() - loadedAtMs >= STABLE_AFTER_MS ? 0 : retryCount;
      const timer = setTimeout(() => {
        retries.set(id, { retryCount: previousRetryCount + 1 });
        loadPage();
      }, getBackoffDelayMs(previousRetryCount));
      retries.set(id, { retryCount: previousRetryCount, timer });
    },
    recordLoad: (id) => retries.set(id, { retryCount: 0, loadedAtMs: clock.getTimeMs(), ...retries.get(id) }),
    resetRetries: (id) => {
      clearTimeout(retries.get(id)?.timer);
      retries.delete(id);
    },
  };
}
