import type { CoreClient, PanelFailure } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../../lib/state/store';
import { formatStreamerUrl, type StreamerEndpoint } from '../protocol/pairing';

export const LISTEN_RETRY_MS = 2000;

export interface ListenerStatus extends StreamerEndpoint {
  state: 'starting' | 'listening' | PanelFailure;
}

export interface ListenerDependencies {
  core: CoreClient;
  environment: ReadonlyStore<{ isVisible: boolean }>;
}

/** Keeps the core listening at exactly `endpoints`. */
export function startListeners(
  { core, environment }: ListenerDependencies,
  endpoints: ReadonlyStore<StreamerEndpoint[]>,
): ReadonlyStore<ListenerStatus[]> {
  const statesByUrl = createStore<Record<string, ListenerStatus['state']>>(() => ({}));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function applyEndpoints(): void {
    clearTimeout(retryTimer);
    if (endpoints.getState().length === 0) core.send({ type: 'stopMoblinkServer' });
    else core.send({ type: 'startMoblinkServer', endpoints: endpoints.getState() });
  }

  core.on('moblinkListening', (event) => statesByUrl.setState({ [formatStreamerUrl(event)]: 'listening' }));
  core.on('moblinkFailed', (event) => {
    statesByUrl.setState({ [formatStreamerUrl(event)]: event.reason });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(applyEndpoints, LISTEN_RETRY_MS);
  });
  // iOS reclaims a suspended app's listening sockets without reporting an error.
  environment.subscribe(({ isVisible }, previous) => {
    if (isVisible && !previous.isVisible && endpoints.getState().length > 0) applyEndpoints();
  });
  endpoints.subscribe(() => {
    statesByUrl.setState({}, true);
    applyEndpoints();
  });
  if (endpoints.getState().length > 0) applyEndpoints();

  return createDerivedStore(() =>
    endpoints.getState().map((endpoint) => ({
      ...endpoint,
      state: statesByUrl.getState()[formatStreamerUrl(endpoint)] ?? 'starting',
    })),
  );
}
