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

interface SceneSwitch {
  url: string | undefined;
  fromSceneName: string;
  toSceneName: string;
}

/**
 * During a stream, switches OBS to the privacy scene, and back when Privacy ends unless someone has chosen
 * another scene.
 */
export function startPrivacyScene(
  { privacy, session }: PrivacySceneDependencies,
  { config, status, setScene }: SceneSwitcher,
): void {
  const runSerially = createSerialQueue();
  const isPrivate = (): boolean => privacy.getState().isEnabled;
  const isStreamActive = (): boolean => session.status.getState().isActive;
  /** The privacy scene, until OBS has confirmed it. */
  let pendingSceneName: string | undefined;
  let lastSwitch: SceneSwitch | undefined;

  async function updateScene(): Promise<void> {
    const { connection, sceneName } = status.getState();
    if (connection !== 'connected' || sceneName === undefined || !isStreamActive()) return;
    const url = config.getState()?.url;
    if (lastSwitch?.url !== url || lastSwitch?.toSceneName !== sceneName) lastSwitch = undefined;

    const toSceneName = pendingSceneName;
    if (toSceneName !== undefined) {
      // Recorded first, because OBS may apply a request whose reply is lost.
      lastSwitch = { url, fromSceneName: lastSwitch?.fromSceneName ?? sceneName, toSceneName };
      const refusal = await setScene(toSceneName);
      if (!refusal && pendingSceneName === toSceneName) pendingSceneName = undefined;
    } else if (lastSwitch && !isPrivate()) {
      const refusal = await setScene(lastSwitch.fromSceneName);
      if (!refusal) lastSwitch = undefined;
    }
  }

  watchDerived(
    () => (isPrivate() && isStreamActive() ? config.getState()?.privacySceneName : undefined),
    (sceneName) => {
      pendingSceneName = sceneName;
      void runSerially(updateScene);
    },
  );
  watchDerived(
    () => [status.getState().connection, isPrivate(), isStreamActive()],
    () => void runSerially(updateScene),
  );
}
