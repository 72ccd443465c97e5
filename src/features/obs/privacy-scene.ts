import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { createSerialQueue } from '../../lib/state/serial-queue';
import { type ReadonlyStore, watchDerived } from '../../lib/state/store';
import {
  type DocumentDefinition,
  type DocumentDependencies,
  loadDocument,
} from '../../lib/storage/stored-document';
import type { Session } from '../../stream/session';
import type { CurrentObsConfig } from './obs-config';
import type { ObsStatus } from './obs-connection';

export interface PrivacySceneDependencies extends DocumentDependencies {
  privacy: ReadonlyStore<{ isEnabled: boolean }>;
  session: Pick<Session, 'status'>;
}

interface SceneSwitcher {
  config: CurrentObsConfig;
  status: ReadonlyStore<ObsStatus>;
  /** Resolves to a refusal, if any. */
  setScene(sceneName: string): Promise<unknown>;
}

const sceneSwitchSchema = z.object({
  destinationId: z.string().optional(),
  fromSceneName: z.string(),
  toSceneName: z.string(),
});

type SceneSwitch = z.infer<typeof sceneSwitchSchema>;

/** Stored, because Privacy outlasts a restart. */
const SCENE_SWITCH_DOCUMENT: DocumentDefinition<{ lastSwitch: SceneSwitch | null }> = {
  name: 'obsSceneSwitch',
  schema: z.object({ lastSwitch: sceneSwitchSchema.nullable() }),
  defaults: { lastSwitch: null },
};

/**
 * During a stream, switches OBS to the privacy scene, and back when Privacy ends unless someone has chosen
 * another scene.
 */
export async function startPrivacyScene(
  dependencies: PrivacySceneDependencies,
  { config, status, setScene }: SceneSwitcher,
): Promise<void> {
  const { privacy, session } = dependencies;
  const document = await loadDocument(dependencies, SCENE_SWITCH_DOCUMENT);
  const runSerially = createSerialQueue();
  const isPrivate = (): boolean => privacy.getState().isEnabled;
  const isStreamActive = (): boolean => session.status.getState().isActive;
  /** The privacy scene, until OBS has confirmed it. */
  let pendingSceneName: string | undefined;

  function saveSwitch(lastSwitch: SceneSwitch | null): void {
    if (!isEqual(lastSwitch, document.getState().lastSwitch)) void document.update({ lastSwitch });
  }

  async function updateScene(): Promise<void> {
    const { connection, sceneName } = status.getState();
    if (connection !== 'connected' || sceneName === undefined || !isStreamActive()) return;
    const destinationId = config.destinationId.getState();
    const { lastSwitch } = document.getState();
    const isSwitchCurrent =
      lastSwitch?.destinationId === destinationId && lastSwitch?.toSceneName === sceneName;
    const fromSceneName = isSwitchCurrent ? lastSwitch.fromSceneName : sceneName;

    const toSceneName = pendingSceneName;
    if (toSceneName !== undefined) {
      // Recorded first, because OBS may apply a request whose reply is lost.
      saveSwitch({ destinationId, fromSceneName, toSceneName });
      const refusal = await setScene(toSceneName);
      if (!refusal && pendingSceneName === toSceneName) pendingSceneName = undefined;
    } else if (!isSwitchCurrent) {
      saveSwitch(null);
    } else if (!isPrivate()) {
      const refusal = await setScene(fromSceneName);
      if (!refusal) saveSwitch(null);
    }
  }

  // Otherwise the next Go Live, perhaps days later, would take OBS off the privacy scene.
  watchDerived(
    () => !isPrivate() && !isStreamActive(),
    (hasPrivacyEndedOffAir) => hasPrivacyEndedOffAir && saveSwitch(null),
  );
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
