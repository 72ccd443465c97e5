import type { SystemService } from '../../../services/services';
import type { CheckRun, StepResult } from './check-run';

/** Longer than the phone's own timeout for starting its foreground service. A success is not reported. */
const REFUSAL_TIMEOUT_MS = 11_000;

export interface BackgroundStepDependencies {
  system: Pick<SystemService, 'watchBackgroundFailure'>;
}

/** The power policy asks for background running while the check runs, as it does for a stream. */
export async function checkBackground(
  { system }: BackgroundStepDependencies,
  run: CheckRun,
): Promise<StepResult> {
  let isRefused = false;
  const unsubscribe = system.watchBackgroundFailure((hasFailed) => {
    isRefused ||= hasFailed;
  });
  return (await run.waitUntil(() => isRefused, REFUSAL_TIMEOUT_MS).finally(unsubscribe))
    ? { status: 'failed', detail: 'The phone refuses it. Keep the app open and the screen on while live.' }
    : { status: 'passed', detail: 'The phone did not refuse it.' };
}
