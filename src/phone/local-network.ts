import { delay } from 'es-toolkit';
import type { PermissionStatus } from '../services/permission-service';

const POLL_INTERVAL_MS = 500;
/** The time that a new connection gets to evaluate its path. */
const PROBE_DURATION_MS = 300;

export interface SinglePermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<unknown>;
}

export interface LocalNetworkSystem {
  /** The first probe shows the system's prompt, and fails until the user has allowed access. */
  probeAccess(durationMs: number): Promise<boolean>;
  /** False while the prompt covers the app. */
  isAppActive(): boolean;
  hasRequested(): boolean;
  markRequested(): void;
}

/** iOS can neither query nor request this permission, so both are derived from a probe. */
export function createLocalNetworkPermission(system: LocalNetworkSystem): SinglePermission {
  return {
    getStatus: async () => {
      if (!system.hasRequested()) return 'undetermined';
      return (await system.probeAccess(PROBE_DURATION_MS)) ? 'granted' : 'denied';
    },
    request: async () => {
      system.markRequested();
      if (await system.probeAccess(PROBE_DURATION_MS)) return;
      do {
        await delay(POLL_INTERVAL_MS);
      } while (!system.isAppActive());
    },
  };
}
