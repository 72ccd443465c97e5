import { createSerialQueue } from '../../lib/state/serial-queue';
import { type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Session } from '../../stream/session';
import type { CurrentObsConfig } from './obs-config';
import type { ObsStatus } from './obs-connection';

export interface PrivacySceneDependencies {
  privacy: ReadonlyStore<{ isEnabled: boolean }>;
  session: Pick<Session, 'status'>;
}

interface SceneSwitcher {
  config: CurrentObsConfig;
  status: ReadonlyStore<ObsStatus>;
  /** Resolves to a refusal, if any. */
  setScene(sceneName: string): Promise<unknown>;
}

/** Switches OBS to the privacy scene, and back when Privacy ends unless someone has chosen another scene. */
export function startPrivacyScene(
  { privacy, session }: PrivacySceneDependencies,
  { config, status, setScene }: SceneSwitcher,
): void {
  const runSerially = createSerialQueue();
  let replacedSceneName: string | undefined;

  async function updateScene(): Promise<void> {
    const { connection, sceneName } = status.getState();
    const privacySceneName = config.getState()?.privacySceneName;
    if (connection !== 'connected' || !privacySceneName) return;
    if (privacy.getState().isEnabled) {
      if (replacedSceneName !== undefined || !session.status.getState().isActive) return;
      if (!(await setScene(privacySceneName))) replacedSceneName = sceneName;
    } else if (replacedSceneName !== undefined) {
      if (sceneName !== privacySceneName || !(await setScene(replacedSceneName)))
        replacedSceneName = undefined;
    }
  }

  watchDerived(
    () => [
      status.getState().connection,
      privacy.getState().isEnabled,
      session.status.getState().isActive,
      config.getState()?.privacySceneName,
    ],
    () => void runSerially(updateScene),
  );
}
