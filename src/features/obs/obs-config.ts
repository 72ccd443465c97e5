import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { RetryQueue } from '../../lib/storage/retry-queue';
import type { Session } from '../../stream/session';
import type { ObsConfig } from '../destinations/address/obs-address';
import type { Destinations } from '../destinations/destinations';

/** The OBS of the destination that is live, or else of the active one. */
export interface CurrentObsConfig extends ReadonlyStore<ObsConfig | undefined> {
  destinationId: ReadonlyStore<string | undefined>;
  /** Rejects if the write fails. */
  savePrivacyScene(privacySceneName: string | undefined): Promise<void>;
}

export interface ConfigDependencies {
  destinations: Destinations;
  keychainReads: RetryQueue;
  session: Pick<Session, 'status'>;
}

export function trackObsConfig({
  destinations,
  keychainReads,
  session,
}: ConfigDependencies): CurrentObsConfig {
  const config = createStore<ObsConfig | undefined>(() => undefined);
  const destinationId = createDerivedStore<string | undefined>((previousId) =>
    session.status.getState().isActive ? previousId : destinations.active.getState()?.id,
  );
  const destination = createDerivedStore(() =>
    destinations.getState().find(({ id }) => id === destinationId.getState()),
  );

  // The next read can fail, and commands must not reach the previous destination's OBS meanwhile.
  destinationId.subscribe(() => config.setState(undefined));
  watchDerived(destination.getState, (current) => {
    void keychainReads.runTask('obsConfig', async () =>
      config.setState(current && (await destinations.readObsConfig(current)), true),
    );
  });

  return {
    ...config,
    destinationId,
    savePrivacyScene: async (privacySceneName) => {
      const [current, currentConfig] = [destination.getState(), config.getState()];
      if (!current || !currentConfig) return;
      const refusal = await destinations.saveObsConfig(current, { ...currentConfig, privacySceneName });
      if (refusal) throw new Error(`privacySceneName was not saved: ${refusal}`);
    },
  };
}
