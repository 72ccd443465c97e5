import { delay } from 'es-toolkit';
import type { Clock } from '../../../services/services';

const POLL_INTERVAL_MS = 25;
/** A camera that refuses a format takes 2 s to do so, and is then opened with the next one. */
const CALL_TIMEOUT_MS = 8000;

export interface StepResult {
  status: 'running' | 'passed' | 'warning' | 'failed' | 'skipped';
  detail: string;
}

export interface CheckStep extends StepResult {
  /** Unique in a run. */
  name: string;
}

/** One run of the check. Every wait rejects once the run is aborted. */
export interface CheckRun {
  /** Never rejects: an error fails the step with its message. */
  runStep(name: string, operation: () => StepResult | Promise<StepResult>): Promise<void>;
  waitForDuration(durationMs: number): Promise<void>;
  /** Resolves to whether the condition held before the timeout. */
  waitUntil(condition: () => boolean, timeoutMs: number): Promise<boolean>;
  /** Rejects if a call to a service hangs. */
  waitForCall<Result>(call: Promise<Result>): Promise<Result>;
}

export function createCheckRun(
  clock: Clock,
  signal: AbortSignal,
  onStep: (step: CheckStep) => void,
): CheckRun {
  async function waitUntil(condition: () => boolean, timeoutMs: number): Promise<boolean> {
    const deadlineMs = clock.getTimeMs() + timeoutMs;
    while (!condition() && clock.getTimeMs() < deadlineMs) await delay(POLL_INTERVAL_MS, { signal });
    return condition();
  }

  return {
    waitUntil,
    waitForDuration: (durationMs) => delay(durationMs, { signal }),
    waitForCall: async (call) => {
      let isSettled = false;
      void Promise.allSettled([call]).then(() => {
        isSettled = true;
      });
      if (await waitUntil(() => isSettled, CALL_TIMEOUT_MS)) return call;
      throw new Error('The phone did not answer.');
    },
    runStep: async (name, operation) => {
      if (signal.aborted) return;
      onStep({ name, status: 'running', detail: 'Checking…' });
      try {
        onStep({ name, ...(await operation()) });
      } catch (error) {
        if (signal.aborted) onStep({ name, status: 'skipped', detail: 'Not finished.' });
        else
          onStep({ name, status: 'failed', detail: error instanceof Error ? error.message : String(error) });
      }
    },
  };
}
