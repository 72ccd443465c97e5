import { attemptAsync, pick } from 'es-toolkit';
import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { ObsRefusal } from '../../stream/commands/command';
import type { Notices } from '../../stream/notices/notices';
import { normalizeName } from '../destinations/destinations';
import { type ConfigDependencies, type CurrentObsConfig, trackObsConfig } from './obs-config';
import { type ObsConnection, type ObsStatus, openObsConnection } from './obs-connection';
import { type PrivacySceneDependencies, startPrivacyScene } from './privacy-scene';

const INITIAL_STATUS: ObsStatus = {
  connection: 'none',
  isOutputActive: false,
  isStreaming: false,
  sceneName: undefined,
  sceneNames: [],
};

type ObsResult = Promise<ObsRefusal | undefined>;

/** The remote control of OBS. The stream reads nothing from it, so its failures cannot affect the stream. */
export interface Obs {
  config: CurrentObsConfig;
  status: ReadonlyStore<ObsStatus>;
  /** An exact match of `sceneName` wins over one that differs in case. */
  setScene(sceneName: string): ObsResult;
  setStreaming(isStreaming: boolean): ObsResult;
  reopenMediaSources(): ObsResult;
}

interface Dependencies extends ConfigDependencies, PrivacySceneDependencies {
  environment: ReadonlyStore<{ isVisible: boolean }>;
  notices: Notices;
}

/** An empty settings update makes a Media Source open its input again. */
async function reopenMediaSources({ callObs }: ObsConnection): ObsResult {
  const { inputs } = await callObs('GetInputList', { inputKind: 'ffmpeg_source' });
  let reopenedCount = 0;
  for (const inputName of inputs.map((input) => String(input.inputName))) {
    const { inputSettings } = await callObs('GetInputSettings', { inputName });
    if (inputSettings.is_local_file !== false) continue;
    await callObs('SetInputSettings', { inputName, inputSettings: {} });
    reopenedCount++;
  }
  return reopenedCount === 0 ? 'obsSourceNotFound' : undefined;
}

export async function loadObs(dependencies: Dependencies): Promise<Obs> {
  const { environment, notices, session } = dependencies;
  const config = trackObsConfig(dependencies);
  const status = createStore(() => INITIAL_STATUS);
  let connection: ObsConnection | undefined;

  async function runRequests(sendRequests: (connection: ObsConnection) => ObsResult): ObsResult {
    const current = connection;
    if (!current || status.getState().connection !== 'connected') return 'obsOffline';
    const [error, refusal] = await attemptAsync(() => sendRequests(current));
    return error ? 'obsRefused' : (refusal ?? undefined);
  }

  const obs: Obs = {
    config,
    status,
    setScene: (name) =>
      runRequests(async ({ callObs }) => {
        const { sceneNames } = status.getState();
        const sceneName = sceneNames.includes(name)
          ? name
          : sceneNames.find((other) => normalizeName(other) === normalizeName(name));
        if (sceneName === undefined) return 'obsSceneNotFound';
        await callObs('SetCurrentProgramScene', { sceneName });
        status.setState({ sceneName });
        return undefined;
      }),
    setStreaming: (isStreaming) =>
      runRequests(({ callObs }) => callObs(isStreaming ? 'StartStream' : 'StopStream')),
    reopenMediaSources: () => runRequests(reopenMediaSources),
  };

  watchDerived(
    () => {
      const isNeeded = environment.getState().isVisible || session.status.getState().isActive;
      const current = config.getState();
      return isNeeded && current ? pick(current, ['url', 'password']) : undefined;
    },
    (server) => {
      connection?.close();
      status.setState({ ...INITIAL_STATUS, connection: server ? 'connecting' : 'none' });
      connection =
        server && openObsConnection(server.url, server.password, (changes) => status.setState(changes));
    },
  );
  notices.addSource({
    listConditions: () => {
      const { connection: state, isStreaming, sceneNames } = status.getState();
      const privacySceneName = config.getState()?.privacySceneName;
      const isSceneMissing = privacySceneName !== undefined && !sceneNames.includes(privacySceneName);
      const isLive = session.status.getState().state === 'live';
      return [
        state === 'wrongPassword' && { code: 'obsWrongPassword' },
        isLive && state === 'offline' && { code: 'obsOffline' },
        isLive && state === 'connected' && !isStreaming && { code: 'obsNotStreaming' },
        state === 'connected' && isSceneMissing && { code: 'obsPrivacySceneMissing', name: privacySceneName },
      ];
    },
  });
  await startPrivacyScene(dependencies, obs);
  return obs;
}
