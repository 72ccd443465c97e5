import type { Streamer } from '../../src/features/moblink/streamer/streamer';
import { watchDerived } from '../../src/lib/state/store';
import { requestBackend } from '../backend-client';

/** Stands in for the spare phones' scan of the pairing code. */
export function sharePairingWithRelays({ listeners, password }: Streamer): void {
  watchDerived(
    () => {
      const listener = listeners.getState().find(({ state }) => state === 'listening');
      return listener && { ...listener, password: password.getState() };
    },
    (body) => body && requestBackend('PUT', 'moblink/pairing', { body }),
  );
}
