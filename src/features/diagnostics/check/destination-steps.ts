import { uniq } from 'es-toolkit';
import type { CoreClient, StreamServerConfig } from 'stream-engine';
import type { ReadonlyStore } from '../../../lib/state/store';
import { FAILURE_MESSAGES } from '../../../stream/messages';
import type { Session } from '../../../stream/session';
import type { Settings } from '../../../stream/settings';
import { formatMbps } from '../../../ui/format';
import {
  type ConnectionTestReport,
  startConnectionTest,
} from '../../destinations/connection-test/connection-test';
import type { Destinations } from '../../destinations/destinations';
import type { Link } from '../../links/link';
import type { CheckRun, StepResult } from './check-run';

const DESTINATION_TIMEOUT_MS = 30_000;
/** The core's burst is too short to tell higher rates apart. */
const MAX_MEASURABLE_KBPS = 20_000;
const NOT_CONTACTED: StepResult = {
  status: 'skipped',
  detail: 'Not contacted. A link that is slow or carries nothing looks fine until something is sent over it.',
};

export interface DestinationStepDependencies {
  core: CoreClient;
  destinations: Destinations;
  links: ReadonlyStore<Link[]>;
  relays: { renewTunnels(): void };
  session: Session;
  settings: ReadonlyStore<Settings>;
}

function evaluateReport({ status, steps }: ConnectionTestReport): StepResult {
  const failures = steps
    .filter(({ result }) => result === 'failed')
    .map(({ linkName, cause = 'noResponse' }) => `Over ${linkName}: ${FAILURE_MESSAGES[cause]}`);
  if (failures.length > 0) return { status: 'failed', detail: failures.join(' ') };
  return status === 'finished'
    ? {
        status: 'passed',
        detail: `It answers over ${uniq(steps.map(({ linkName }) => linkName)).join(', ')}.`,
      }
    : { status: 'failed', detail: 'It could not be tested. Use Test connection in Destinations.' };
}

function evaluateRate(rateKbps: number, { videoBitrateMaxKbps }: Settings): StepResult {
  if (rateKbps > MAX_MEASURABLE_KBPS)
    return { status: 'passed', detail: `Over ${formatMbps(MAX_MEASURABLE_KBPS)} Mbps.` };
  const rateText = `About ${formatMbps(rateKbps)} Mbps`;
  return rateKbps < videoBitrateMaxKbps
    ? { status: 'warning', detail: `${rateText}, too slow to carry your maximum bitrate alone.` }
    : { status: 'passed', detail: `${rateText}.` };
}

async function testServer(
  dependencies: DestinationStepDependencies,
  run: CheckRun,
  server: StreamServerConfig,
): Promise<StepResult> {
  let report: ConnectionTestReport = { status: 'running', steps: [] };
  const storeReport = (nextReport: ConnectionTestReport): void => {
    report = nextReport;
  };
  const cancelTest = startConnectionTest(dependencies, server, storeReport, { isThorough: true });
  try {
    await run.waitUntil(() => report.status !== 'running', DESTINATION_TIMEOUT_MS);
    return evaluateReport(report);
  } finally {
    cancelTest();
    // The Moblink app replies only to the first port that it hears from, which was the test's.
    dependencies.relays.renewTunnels();
  }
}

/** The only steps that send packets, so they run only if `isRequested`. */
export async function checkDestination(
  dependencies: DestinationStepDependencies,
  run: CheckRun,
  isRequested: boolean,
): Promise<void> {
  const { core, destinations, links, settings } = dependencies;
  const destination = destinations.active.getState();
  if (!isRequested) return run.runStep('Destination', () => NOT_CONTACTED);
  if (!destination)
    return run.runStep('Destination', () => ({ status: 'skipped', detail: 'None is chosen.' }));

  const ratesKbpsByLinkId = new Map<string, number>();
  const unsubscribe = core.on('connectionTestRate', ({ linkId, rateKbps }) =>
    ratesKbpsByLinkId.set(linkId, rateKbps),
  );
  await run.runStep('Destination', async () =>
    testServer(dependencies, run, await run.waitForCall(destinations.readServerConfig(destination))),
  );
  unsubscribe();

  if (ratesKbpsByLinkId.size === 0) {
    const detail = 'Not measured. That needs a destination with bonding that answers.';
    return run.runStep('Link speeds', () => ({ status: 'skipped', detail }));
  }
  for (const { id, name } of links.getState()) {
    const rateKbps = ratesKbpsByLinkId.get(id);
    if (rateKbps !== undefined)
      await run.runStep(`${name} speed`, () => evaluateRate(rateKbps, settings.getState()));
  }
}
