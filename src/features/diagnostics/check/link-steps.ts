import { type CoreClient, getLinkId } from 'stream-engine';
import type { ReadonlyStore } from '../../../lib/state/store';
import type { Environment } from '../../../stream/environment';
import { FAILURE_MESSAGES } from '../../../stream/messages';
import type { Session } from '../../../stream/session';
import {
  type ConnectionTestReport,
  startConnectionTest,
} from '../../destinations/connection-test/connection-test';
import type { Destinations } from '../../destinations/destinations';
import type { Link } from '../../links/link';
import type { CheckRun, StepResult } from './check-run';

/** Reserved for documentation (RFC 5737). Connecting a UDP socket to it needs a route, and sends nothing. */
const UNASSIGNED_ENDPOINT = { host: '192.0.2.1', port: 9 };
const SOCKET_TIMEOUT_MS = 5000;
const DESTINATION_TIMEOUT_MS = 30_000;

export interface LinkStepDependencies {
  core: CoreClient;
  destinations: Destinations;
  environment: ReadonlyStore<Environment>;
  links: ReadonlyStore<Link[]>;
  session: Session;
}

export async function checkLinks(
  { core, environment, links }: LinkStepDependencies,
  run: CheckRun,
): Promise<void> {
  const { networks } = environment.getState();
  // The list has an `ethernet` entry before any adapter has been connected.
  const knownLinks = links.getState().filter(({ id, isAvailable }) => isAvailable || id !== 'ethernet');
  const isOpenByNetworkId = new Map<string, boolean>();

  async function checkLink({ id, type, isAvailable }: Link): Promise<StepResult> {
    if (networks.length === 0) return { status: 'failed', detail: 'Not connected. Is airplane mode on?' };
    if (!isAvailable) return { status: 'warning', detail: 'Not connected.' };
    if (type === 'relay') return { status: 'passed', detail: 'Connected.' };
    const networkIds = networks.filter((network) => getLinkId(network) === id).map((network) => network.id);
    await run.waitUntil(
      () => networkIds.every((networkId) => isOpenByNetworkId.has(networkId)),
      SOCKET_TIMEOUT_MS,
    );
    return networkIds.every((networkId) => isOpenByNetworkId.get(networkId))
      ? { status: 'passed', detail: 'Connected, and the app can open it.' }
      : {
          status: 'failed',
          detail: 'Connected, but the app cannot open it. A VPN or a data restriction may block it.',
        };
  }

  const unsubscribe = core.on('socketChecked', ({ networkId, isOpen }) =>
    isOpenByNetworkId.set(networkId, isOpen),
  );
  core.send({ type: 'startSocketCheck', ...UNASSIGNED_ENDPOINT });
  await Promise.all(knownLinks.map((link) => run.runStep(`${link.name} link`, () => checkLink(link))));
  core.send({ type: 'stopSocketCheck' });
  unsubscribe();
}

/** The only step that sends packets, so it runs only on request. */
export async function checkDestination(
  dependencies: LinkStepDependencies,
  run: CheckRun,
): Promise<StepResult> {
  const destination = dependencies.destinations.active.getState();
  if (!destination) return { status: 'skipped', detail: 'None is chosen.' };
  const server = await run.waitForCall(dependencies.destinations.readServerConfig(destination));

  let report: ConnectionTestReport = { status: 'running', steps: [] };
  const cancelTest = startConnectionTest(dependencies, server, (nextReport) => {
    report = nextReport;
  });
  await run.waitUntil(() => report.status !== 'running', DESTINATION_TIMEOUT_MS).finally(cancelTest);

  const failures = report.steps
    .filter(({ result }) => result === 'failed')
    .map(({ linkName, cause = 'noResponse' }) => `Over ${linkName}: ${FAILURE_MESSAGES[cause]}`);
  if (failures.length > 0) return { status: 'failed', detail: failures.join(' ') };
  return report.status === 'finished'
    ? { status: 'passed', detail: 'It answers.' }
    : { status: 'failed', detail: 'It could not be tested. Use Test connection in Destinations.' };
}
