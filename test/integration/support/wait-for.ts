import { vi } from 'vitest';

/** libsrt drops a silent caller after 17 retransmission timeouts, which take up to a minute on a busy machine. */
const TIMEOUT_MS = 120_000;

/** Retries `check` until it stops throwing. */
export function waitFor<Result>(check: () => Result | Promise<Result>) {
  return vi.waitFor(check, { timeout: TIMEOUT_MS, interval: 50 });
}
