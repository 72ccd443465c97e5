import type { Unsubscribe } from 'nanoevents';
import type {
  ConnectionTestAbortReason,
  ConnectionTestStepEvent,
  CoreClient,
  ServerConfig,
} from 'stream-engine';
import type { Session } from '../../../stream/session';

/** Above the core's own timeouts, so it ends only a test that the core never finishes. */
export const CONNECTION_TEST_TIMEOUT_MS = 45_000;

export type AbortReason = ConnectionTestAbortReason | 'cancelled';

export interface ConnectionTestReport {
  status: 'running' | 'finished' | AbortReason;
  steps: ConnectionTestStepEvent[];
}

interface Dependencies {
  core: CoreClient;
  session: Session;
}

/** Calls the listener now and after each step. The returned function cancels the test. */
export function startConnectionTest(
  { core, session }: Dependencies,
  server: ServerConfig,
  listener: (report: ConnectionTestReport) => void,
): Unsubscribe {
  // A second connection with the same stream id can make a server drop the live one.
  if (session.status.getState().isActive) {
    listener({ status: 'streamActive', steps: [] });
    return () => {};
  }

  let report: ConnectionTestReport = { status: 'running', steps: [] };
  const timer = setTimeout(cancelTest, CONNECTION_TEST_TIMEOUT_MS);
  const subscriptions = [
    core.on('connectionTestStep', (step) => updateReport({ steps: [...report.steps, step] })),
    core.on('connectionTestFinished', ({ abortReason }) => endTest(abortReason ?? 'finished')),
  ];

  function updateReport(changes: Partial<ConnectionTestReport>): void {
    report = { ...report, ...changes };
    listener(report);
  }

  function endTest(status: ConnectionTestReport['status']): void {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    updateReport({ status });
  }

  function cancelTest(): void {
    if (report.status !== 'running') return;
    core.send({ type: 'cancelConnectionTest' });
    endTest('cancelled');
  }

  listener(report);
  core.send({ type: 'startConnectionTest', server });
  return cancelTest;
}
