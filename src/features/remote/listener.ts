import { compact } from 'es-toolkit';
import type { CoreClient, DeviceNetwork, LinkType, PanelFailure } from 'stream-engine';
import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Environment } from '../../stream/environment';
import type { Settings } from '../../stream/settings';
import page from './generated/page.json';

export const LISTEN_RETRY_MS = 2000;

/** In order of preference. */
const LAN_TYPES: LinkType[] = ['wifi', 'ethernet'];

export type ListenerProblem = 'noPin' | 'noLanAddress' | PanelFailure;

export type ListenerStatus =
  | { state: 'off' | 'starting' }
  | { state: 'awaitingApproval'; address: string }
  | { state: 'listening'; url: string }
  | { state: 'failed'; problem: ListenerProblem };

interface Endpoint {
  address: string;
  port: number;
}

/** Prefers `approvedAddress`, so that joining a Wi-Fi does not stop a panel on Ethernet. */
export function findLanAddress(
  networks: DeviceNetwork[],
  approvedAddress: string | null = null,
): string | undefined {
  const lanNetworks = LAN_TYPES.flatMap((type) => networks.filter((network) => network.type === type));
  const addresses = compact(lanNetworks.map(({ localAddress }) => localAddress));
  return addresses.find((address) => address === approvedAddress) ?? addresses[0];
}

export interface ListenerDependencies {
  core: CoreClient;
  environment: ReadonlyStore<Environment>;
  settings: StoredDocument<Settings>;
}

/** Keeps the core listening exactly while the panel is enabled, has a PIN, and the LAN address is the approved one. */
export function startListener(
  { core, settings, environment }: ListenerDependencies,
  pin: ReadonlyStore<string | undefined>,
  onBeforeStop: () => void,
): ReadonlyStore<ListenerStatus> {
  const store = createStore<ListenerStatus>(() => ({ state: 'off' }));
  let endpoint: Endpoint | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function createPlan(): { status: ListenerStatus; endpoint?: Endpoint } {
    const { remoteEnabled, remotePort, remoteApprovedAddress } = settings.getState();
    if (!remoteEnabled) return { status: { state: 'off' } };
    if (!pin.getState()) return { status: { state: 'failed', problem: 'noPin' } };
    const address = findLanAddress(environment.getState().networks, remoteApprovedAddress);
    if (!address) return { status: { state: 'failed', problem: 'noLanAddress' } };
    if (address !== remoteApprovedAddress) return { status: { state: 'awaitingApproval', address } };
    return { status: { state: 'starting' }, endpoint: { address, port: remotePort } };
  }

  function openSocket(): void {
    clearTimeout(retryTimer);
    if (endpoint) core.send({ type: 'startPanel', ...endpoint, pageHtml: page.html });
  }

  const isCurrent = ({ address, port }: Endpoint): boolean =>
    address === endpoint?.address && port === endpoint.port;

  core.on('panelListening', (event) => {
    if (isCurrent(event))
      store.setState({ state: 'listening', url: `http://${event.address}:${event.port}` }, true);
  });
  core.on('panelFailed', (event) => {
    if (!isCurrent(event)) return;
    store.setState({ state: 'failed', problem: event.reason }, true);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(openSocket, LISTEN_RETRY_MS);
  });
  // iOS reclaims a suspended app's listening socket without reporting an error.
  environment.subscribe(({ isVisible }, previous) => {
    if (isVisible && !previous.isVisible) openSocket();
  });
  watchDerived(createPlan, (plan) => {
    if (endpoint && !plan.endpoint) {
      onBeforeStop();
      core.send({ type: 'stopPanel' });
    }
    endpoint = plan.endpoint;
    store.setState(plan.status, true);
    openSocket();
  });

  return store;
}
