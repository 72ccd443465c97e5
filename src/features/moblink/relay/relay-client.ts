import {
  type ConnectionDependencies,
  type ConnectionFailure,
  connectToStreamer,
  type RelayConfig,
} from './streamer-connection';

/** No backoff: an attempt on the local network costs no data, and the stream is short of a link meanwhile. */
export const RECONNECT_DELAY_MS = 2000;
/** Longer than a streamer counts failures, so that retries never lock this phone out. */
export const WRONG_PASSWORD_DELAY_MS = 65_000;

export type ClientState = 'connecting' | 'connected' | 'forwarding' | ConnectionFailure;

/** Stays connected to the streamer until the returned function is called. */
export function startRelayClient(
  dependencies: ConnectionDependencies,
  config: RelayConfig,
  onStateChange: (state: ClientState) => void,
): () => void {
  let closeConnection: () => void;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openConnection(): void {
    closeConnection = connectToStreamer(dependencies, config, { onStateChange, onFailure: handleFailure });
  }

  function handleFailure(failure: ConnectionFailure): void {
    retryTimer = setTimeout(
      openConnection,
      failure === 'wrongPassword' ? WRONG_PASSWORD_DELAY_MS : RECONNECT_DELAY_MS,
    );
    onStateChange(failure);
  }

  onStateChange('connecting');
  openConnection();
  return () => {
    clearTimeout(retryTimer);
    closeConnection();
  };
}
