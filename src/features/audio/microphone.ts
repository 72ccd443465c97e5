import type {
  CoreClient,
  DeviceEvents,
  DeviceLayer,
  MicrophoneConfig,
  Microphone as MicrophoneInput,
} from 'stream-engine';
import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { StoredDocument } from '../../lib/storage/stored-document';
import { getAudioFormat } from '../../stream/audio-format';
import type { CaptureStatus } from '../../stream/capture-status';
import type { Settings } from '../../stream/settings';

const SILENCE_DBFS = -96;
/** Below the noise of any working microphone in a quiet room. */
const SILENCE_THRESHOLD_DBFS = -70;
const SILENCE_WARNING_AFTER_MS = 8000;
const RESTART_DELAY_MS = 500;

export interface MicrophoneState {
  inputs: MicrophoneInput[];
  isSilent: boolean;
}

export interface Microphone extends ReadonlyStore<MicrophoneState> {
  peakDbfs: ReadonlyStore<number>;
}

interface Dependencies {
  core: CoreClient;
  device: DeviceLayer;
  deviceEvents: DeviceEvents;
  settings: StoredDocument<Settings>;
  captureStatus: ReadonlyStore<CaptureStatus>;
}

export function createMicrophone(dependencies: Dependencies): Microphone {
  const { core, device, deviceEvents, settings, captureStatus } = dependencies;
  const store = createStore<MicrophoneState>(() => ({ inputs: [], isSilent: false }));
  const peakDbfs = createStore(() => SILENCE_DBFS);
  let runningConfig: MicrophoneConfig | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  const findChosenInput = (): MicrophoneInput | undefined =>
    store.getState().inputs.find(({ id }) => id === settings.getState().microphone?.id);

  /** Falls back to the default input while the chosen one is missing. */
  function createConfig(): MicrophoneConfig | undefined {
    if (!captureStatus.getState().isEnabled) return undefined;
    return { microphoneId: findChosenInput()?.id, ...getAudioFormat(settings.getState()) };
  }

  function startCapture(config: MicrophoneConfig): void {
    if (config === runningConfig) device.startMicrophone(config).catch(() => scheduleRestart(config));
  }

  function scheduleRestart(config: MicrophoneConfig): void {
    if (config !== runningConfig) return;
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => startCapture(config), RESTART_DELAY_MS);
  }

  /** A timer, because an input that has stopped delivering sends no level events. */
  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    if (store.getState().isSilent) store.setState({ isSilent: false });
    if (!runningConfig || captureStatus.getState().isInterrupted) return;
    silenceTimer = setTimeout(() => {
      store.setState({ isSilent: true });
      peakDbfs.setState(SILENCE_DBFS);
    }, SILENCE_WARNING_AFTER_MS);
  }

  deviceEvents.on('onMicrophones', (inputs) => store.setState({ inputs }));
  deviceEvents.on('onMicrophoneError', () => {
    if (runningConfig) scheduleRestart(runningConfig);
  });
  core.on('audioLevel', (level) => {
    peakDbfs.setState(level.peakDbfs);
    if (level.peakDbfs > SILENCE_THRESHOLD_DBFS) restartSilenceTimer();
  });
  watchDerived(createConfig, (config) => {
    runningConfig = config;
    if (config) startCapture(config);
    else device.stopMicrophone();
    restartSilenceTimer();
  });
  captureStatus.subscribe(restartSilenceTimer);

  return {
    ...store,
    peakDbfs,
  };
}
