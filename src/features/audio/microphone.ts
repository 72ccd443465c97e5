import { isEqual } from 'es-toolkit';
import type { AudioPortKind, MicrophoneConfig, Microphone as MicrophoneInput } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import { getAudioFormat, SILENCE_THRESHOLD_DBFS } from '../../stream/audio-format';
import type { Settings } from '../../stream/settings';
import { createCaptureSupervisor, type SupervisorDependencies } from './capture-supervisor';
import { nameInput, selectInput } from './input-choice';

const SILENCE_DBFS = -96;
const SILENCE_WARNING_AFTER_MS = 8000;

export interface MicrophoneState {
  inputs: MicrophoneInput[];
  /** Where the phone plays sound. Before Android 13 it lists every connected output. */
  outputKinds: AudioPortKind[];
  isSilent: boolean;
}

export interface Microphone extends ReadonlyStore<MicrophoneState> {
  /** The input that the phone records from. */
  activeInput: ReadonlyStore<MicrophoneInput | undefined>;
  /** Before gain and muting. */
  peakDbfs: ReadonlyStore<number>;
}

interface Dependencies extends SupervisorDependencies {
  settings: ReadonlyStore<Settings>;
}

export function createMicrophone(dependencies: Dependencies): Microphone {
  const { core, deviceEvents, settings, captureStatus } = dependencies;
  const store = createStore<MicrophoneState>(() => ({ inputs: [], outputKinds: [], isSilent: false }));
  const peakDbfs = createStore(() => SILENCE_DBFS);
  const supervisor = createCaptureSupervisor(dependencies);
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  const getSelectedInput = (): MicrophoneInput | undefined =>
    selectInput(store.getState().inputs, settings.getState().microphone?.id);
  const activeInput = createDerivedStore(
    () => store.getState().inputs.find(({ isRouted }) => isRouted) ?? getSelectedInput(),
  );

  function createConfig(): MicrophoneConfig | undefined {
    if (!captureStatus.getState().isEnabled) return undefined;
    return { microphoneId: getSelectedInput()?.id, ...getAudioFormat(settings.getState()) };
  }

  /** A timer, because an input that has stopped delivering sends no level events. */
  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    if (store.getState().isSilent) store.setState({ isSilent: false });
    const { isEnabled, isInterrupted, isMicrophoneTaken } = captureStatus.getState();
    if (!isEnabled || isInterrupted || isMicrophoneTaken) {
      peakDbfs.setState(SILENCE_DBFS);
      return;
    }
    silenceTimer = setTimeout(() => {
      store.setState({ isSilent: true });
      peakDbfs.setState(SILENCE_DBFS);
    }, SILENCE_WARNING_AFTER_MS);
  }

  deviceEvents.on('onMicrophones', (inputs) => store.setState({ inputs: inputs.map(nameInput) }));
  deviceEvents.on('onAudioOutputs', (outputKinds) => {
    if (!isEqual(outputKinds, store.getState().outputKinds)) store.setState({ outputKinds });
  });
  core.on('audioLevel', (level) => {
    peakDbfs.setState(level.peakDbfs);
    if (level.peakDbfs > SILENCE_THRESHOLD_DBFS) restartSilenceTimer();
  });
  watchDerived(
    () => ({ gainDb: settings.getState().audioGainDb, delayMs: settings.getState().audioDelayMs }),
    (processing) => core.send({ type: 'setAudioProcessing', ...processing }),
  );
  watchDerived(createConfig, (config) => {
    supervisor.setConfig(config);
    restartSilenceTimer();
  });
  activeInput.subscribe((input) => {
    if (input?.id !== getSelectedInput()?.id) supervisor.startCapture();
  });
  captureStatus.subscribe(restartSilenceTimer);

  return { ...store, activeInput, peakDbfs };
}
