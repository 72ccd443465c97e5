import { isEqual } from 'es-toolkit';
import type { AudioPort, MicrophoneConfig, Microphone as MicrophoneInput } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Clock } from '../../services/services';
import { getAudioFormat, SILENCE_THRESHOLD_DBFS } from '../../stream/audio-format';
import type { Settings } from '../../stream/settings';
import { createCaptureSupervisor, type SupervisorDependencies } from './capture-supervisor';
import { nameInput, selectInput } from './input-choice';
import { type AddMeter, controlLevelInterval } from './level-interval';

const SILENCE_DBFS = -96;
const SILENCE_WARNING_AFTER_MS = 8000;

export interface MicrophoneState {
  inputs: MicrophoneInput[];
  /** Where the phone plays sound. Before Android 13 it lists every connected output. */
  outputs: AudioPort[];
  isSilent: boolean;
}

export interface Microphone extends ReadonlyStore<MicrophoneState> {
  /** The input that the phone records from. */
  activeInput: ReadonlyStore<MicrophoneInput | undefined>;
  /** Before gain and muting. */
  peakDbfs: ReadonlyStore<number>;
  addMeter: AddMeter;
}

interface Dependencies extends SupervisorDependencies {
  clock: Clock;
  settings: ReadonlyStore<Settings>;
}

export function createMicrophone(dependencies: Dependencies): Microphone {
  const { clock, core, deviceEvents, settings, captureStatus } = dependencies;
  const store = createStore<MicrophoneState>(() => ({ inputs: [], outputs: [], isSilent: false }));
  const peakDbfs = createStore(() => SILENCE_DBFS);
  const supervisor = createCaptureSupervisor(dependencies);
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let silenceDeadlineMs = 0;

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
  function checkSilence(): void {
    const remainingMs = silenceDeadlineMs - clock.getTimeMs();
    if (remainingMs > 0) {
      silenceTimer = setTimeout(checkSilence, remainingMs);
      return;
    }
    silenceTimer = undefined;
    store.setState({ isSilent: true });
    peakDbfs.setState(SILENCE_DBFS);
  }

  /** Runs for each audible level, so it keeps a running timer: replacing one takes two native calls. */
  function resetSilenceDeadline(): void {
    if (store.getState().isSilent) store.setState({ isSilent: false });
    const { isEnabled, isInterrupted, isMicrophoneTaken } = captureStatus.getState();
    if (!isEnabled || isInterrupted || isMicrophoneTaken) {
      clearTimeout(silenceTimer);
      silenceTimer = undefined;
      peakDbfs.setState(SILENCE_DBFS);
      return;
    }
    silenceDeadlineMs = clock.getTimeMs() + SILENCE_WARNING_AFTER_MS;
    silenceTimer ??= setTimeout(checkSilence, SILENCE_WARNING_AFTER_MS);
  }

  deviceEvents.on('onMicrophones', (inputs) => store.setState({ inputs: inputs.map(nameInput) }));
  deviceEvents.on('onAudioOutputs', (outputs) => {
    if (!isEqual(outputs, store.getState().outputs)) store.setState({ outputs });
  });
  core.on('audioLevel', (level) => {
    peakDbfs.setState(level.peakDbfs);
    if (level.peakDbfs > SILENCE_THRESHOLD_DBFS) resetSilenceDeadline();
  });
  watchDerived(
    () => ({ gainDb: settings.getState().audioGainDb, delayMs: settings.getState().audioDelayMs }),
    (processing) => core.send({ type: 'setAudioProcessing', ...processing }),
  );
  watchDerived(createConfig, (config) => {
    supervisor.setConfig(config);
    resetSilenceDeadline();
  });
  activeInput.subscribe((input) => {
    if (input?.id !== getSelectedInput()?.id) supervisor.startCapture();
  });
  captureStatus.subscribe(resetSilenceDeadline);

  return { ...store, activeInput, peakDbfs, addMeter: controlLevelInterval(dependencies) };
}
