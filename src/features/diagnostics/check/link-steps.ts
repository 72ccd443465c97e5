import { type CoreClient, getLinkId } from 'stream-engine';
import type { ReadonlyStore } from '../../../lib/state/store';
import type { Environment } from '../../../stream/environment';
import type { Link } from '../../links/link';
import type { CheckRun, StepResult } from './check-run';

/** Reserved for documentation (RFC 5737). Connecting a UDP socket to it needs a route, and sends nothing. */
const UNASSIGNED_ENDPOINT = { host: '192.0.2.1', port: 9 };
const SOCKET_TIMEOUT_MS = 5000;

export interface LinkStepDependencies {
  core: CoreClient;
  environment: ReadonlyStore<Environment>;
  links: ReadonlyStore<Link[]>;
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
