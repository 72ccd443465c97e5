import type { Unsubscribe } from 'nanoevents';
import type { ConnectionTestStepEvent, ServerConfig } from 'stream-engine';
import type { AppContext } from '../../runtime/app-context';

/** Above the core's own timeouts, so it ends only a test that the core never finishes. */
export const CONNECTION_TEST_TIMEOUT_MS = 45_000;

export interface ConnectionTestReport {
  /** `interrupted` means that a stream started, or that the core did not finish. */
  status: 'running' | 'finished' | 'interrupted';
  steps: ConnectionTestStepEvent[];
}

/** Calls the listener now and after each step. The returned function cancels the test. */
export function startConnectionTest(
  { core, session }: Pick<AppContext, 'core' | 'session'>,
  server: ServerConfig,
  listener: (report: ConnectionTestReport) => void,
): Unsubscribe {
  // A second connection with the same stream id can make a server drop the live one.
  if (session.status.getState().isActive) {
    listener({ status: 'interrupted', steps: [] });
    return () => {};
  }

  let report: ConnectionTestReport = { status: 'running', steps: [] };
  const interruptTest = (): void => endTest('interrupted');
  const timer = setTimeout(interruptTest, CONNECTION_TEST_TIMEOUT_MS);
  const subscriptions = [
    core.on('connectionTestStep', (step) => updateReport({ steps: [...report.steps, step] })),
    core.on('connectionTestFinished', () => endTest('finished')),
    session.status.subscribe(({ isActive }) => {
      if (isActive) interruptTest();
    }),
  ];

  function updateReport(changes: Partial<ConnectionTestReport>): void {
    report = { ...report, ...changes };
    listener(report);
  }

  function endTest(status: 'finished' | 'interrupted'): void {
    if (report.status !== 'running') return;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    if (status === 'interrupted') core.send({ type: 'cancelConnectionTest' });
    updateReport({ status });
  }

  listener(report);
  core.send({ type: 'startConnectionTest', server });
  return interruptTest;
}
