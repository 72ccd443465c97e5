import type { Unsubscribe } from 'nanoevents';
import type {
  ConnectionTestAbortReason,
  ConnectionTestStepEvent,
  CoreClient,
  StreamServerConfig,
} from 'stream-engine';
import type { ReadonlyStore } from '../../../lib/state/store';
import type { Session } from '../../../stream/session';
import { getLinkName, type Link } from '../../links/link';
import { addTestParameter } from '../rtmp-config';

/** Above the core's own timeouts, so it ends only a test that the core never finishes. */
export const CONNECTION_TEST_TIMEOUT_MS = 45_000;

export type AbortReason = ConnectionTestAbortReason | 'cancelled';

export interface ConnectionTestReport {
  status: 'running' | 'finished' | AbortReason;
  steps: (ConnectionTestStepEvent & { linkName: string })[];
}

interface Dependencies {
  core: CoreClient;
  links: ReadonlyStore<Link[]>;
  session: Session;
}

/** Calls the listener now and after each step. The returned function cancels the test. */
export function startConnectionTest(
  { core, links, session }: Dependencies,
  server: StreamServerConfig,
  listener: (report: ConnectionTestReport) => void,
  options: { isThorough?: boolean } = {},
): Unsubscribe {
  // A second connection with the same stream id can make a server drop the live one.
  if (session.status.getState().isActive) {
    listener({ status: 'streamActive', steps: [] });
    return () => {};
  }

  let report: ConnectionTestReport = { status: 'running', steps: [] };
  const timer = setTimeout(cancelTest, CONNECTION_TEST_TIMEOUT_MS);
  const subscriptions = [
    core.on('connectionTestStep', (step) => {
      const linkName = getLinkName(links.getState(), { id: step.linkId, type: step.linkType });
      updateReport({ steps: [...report.steps, { ...step, linkName }] });
    }),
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
  core.send({
    type: 'startConnectionTest',
    server: 'protocol' in server ? addTestParameter(server) : server,
    ...options,
  });
  return cancelTest;
}
