import { vi } from 'vitest';

/** Retries `check` until it stops throwing. The timeout allows for a slow, busy machine. */
export function waitFor<Result>(check: () => Result | Promise<Result>) {
  return vi.waitFor(check, { timeout: 40_000, interval: 50 });
}
