import { attemptAsync, withTimeout } from 'es-toolkit';
import { EventSubscription, OBSWebSocket, OBSWebSocketError } from 'obs-websocket-js/json';
import { getBackoffDelayMs } from '../../lib/state/backoff';

export const TIMEOUT_MS = 5000;
/** A mobile link can die silently, so only a reply shows that the figures are current. */
export const POLL_INTERVAL_MS = 5000;
const AUTHENTICATION_FAILED_CODE = 4009;
const EVENT_SUBSCRIPTIONS = EventSubscription.Scenes | EventSubscription.Outputs;

/** The other fields are stale unless `connection` is `connected`. */
export interface ObsStatus {
  connection: 'none' | 'connecting' | 'connected' | 'offline' | 'wrongPassword';
  /** True from Start to Stop, also while OBS is reconnecting to its platform. */
  isOutputActive: boolean;
  /** False while OBS is reconnecting to its platform. */
  isStreaming: boolean;
  sceneName: string | undefined;
  /** In the order of OBS's own list. */
  sceneNames: string[];
}

export interface ObsConnection {
  /** Rejects if OBS is not connected, refuses, or does not reply within `TIMEOUT_MS`. */
  callObs: OBSWebSocket['call'];
  close(): void;
}

/** Connects, and reconnects after every failure until `close`. */
export function openObsConnection(
  url: string,
  password: string,
  onStatus: (changes: Partial<ObsStatus>) => void,
): ObsConnection {
  let currentClient: OBSWebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function close(): void {
    clearTimeout(timer);
    void currentClient?.disconnect();
    currentClient = undefined;
  }

  function handleFailure(client: OBSWebSocket, error: unknown): void {
    if (client !== currentClient) return;
    close();
    timer = setTimeout(connectClient, getBackoffDelayMs(retryCount++));
    const isWrongPassword = error instanceof OBSWebSocketError && error.code === AUTHENTICATION_FAILED_CODE;
    onStatus({ connection: isWrongPassword ? 'wrongPassword' : 'offline' });
  }

  async function pollStatus(client: OBSWebSocket): Promise<void> {
    const [error, status] = await attemptAsync(() => withTimeout(() => readStatus(client), TIMEOUT_MS));
    if (!status) return handleFailure(client, error);
    if (client !== currentClient) return;
    retryCount = 0;
    clearTimeout(timer);
    timer = setTimeout(() => pollStatus(client), POLL_INTERVAL_MS);
    onStatus(status);
  }

  async function connectClient(): Promise<void> {
    const client = new OBSWebSocket();
    currentClient = client;
    // React Native on Android ignores `close` on a socket that is still connecting.
    client.on('ConnectionOpened', () => {
      if (client !== currentClient) void client.disconnect();
    });
    client.on('ConnectionClosed', (error) => handleFailure(client, error));
    for (const eventName of ['CurrentProgramSceneChanged', 'SceneListChanged', 'StreamStateChanged'] as const)
      client.on(eventName, () => pollStatus(client));
    const [error] = await attemptAsync(() =>
      withTimeout(
        () => client.connect(url, password, { eventSubscriptions: EVENT_SUBSCRIPTIONS }),
        TIMEOUT_MS,
      ),
    );
    if (error) handleFailure(client, error);
    else await pollStatus(client);
  }

  void connectClient();
  return {
    close,
    callObs: async (requestType, requestData) => {
      const client = currentClient;
      if (!client) throw new Error(`${requestType} needs a connection to OBS`);
      return withTimeout(() => client.call(requestType, requestData), TIMEOUT_MS);
    },
  };
}

async function readStatus(client: OBSWebSocket): Promise<ObsStatus> {
  const [stream, { currentProgramSceneName, scenes }] = await Promise.all([
    client.call('GetStreamStatus'),
    client.call('GetSceneList'),
  ]);
  return {
    connection: 'connected',
    isOutputActive: stream.outputActive,
    isStreaming: stream.outputActive && !stream.outputReconnecting,
    sceneName: String(currentProgramSceneName),
    sceneNames: scenes.map(({ sceneName }) => String(sceneName)).reverse(),
  };
}
