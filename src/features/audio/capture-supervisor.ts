import type { CoreClient, DeviceEvents, DeviceLayer, MicrophoneConfig } from 'stream-engine';
import type { ReadonlyStore } from '../../lib/state/store';
import type { CaptureStatus } from '../../stream/capture-status';
import type { Environment } from '../../stream/environment';

const CHECK_INTERVAL_MS = 500;
/** 2 s, longer than a Bluetooth route change. Counting checks keeps a JavaScript pause from reading as a stall. */
const MAX_IDLE_CHECK_COUNT = 4;

export interface CaptureSupervisor {
  /** `undefined` stops the capture. */
  setConfig(config: MicrophoneConfig | undefined): void;
  /** Selects the input again and resumes the capture, unless it is stopped. */
  startCapture(): void;
}

export interface SupervisorDependencies {
  core: CoreClient;
  device: DeviceLayer;
  deviceEvents: DeviceEvents;
  captureStatus: ReadonlyStore<CaptureStatus>;
  environment: ReadonlyStore<Environment>;
}

/** Keeps the microphone running through failures, stalls and interruptions. */
export function createCaptureSupervisor(dependencies: SupervisorDependencies): CaptureSupervisor {
  const { core, device, deviceEvents, captureStatus, environment } = dependencies;
  let config: MicrophoneConfig | undefined;
  let attempt = { isPending: false, hasFailed: false, idleCheckCount: 0 };
  let checkTimer: ReturnType<typeof setInterval> | undefined;

  async function startCapture(): Promise<void> {
    if (!config) return;
    const currentAttempt = { isPending: true, hasFailed: false, idleCheckCount: 0 };
    attempt = currentAttempt;
    try {
      await device.startMicrophone(config);
    } catch {
      currentAttempt.hasFailed = true;
    }
    currentAttempt.isPending = false;
  }

  function checkCapture(): void {
    if (attempt.isPending) return;
    const isStalled = ++attempt.idleCheckCount > MAX_IDLE_CHECK_COUNT;
    // iOS may refuse a new capture in the background, where an interruption may also end.
    const canReplaceCapture = environment.getState().isVisible && !captureStatus.getState().isInterrupted;
    if (isStalled && canReplaceCapture) device.stopMicrophone();
    if (isStalled || attempt.hasFailed) void startCapture();
  }

  deviceEvents.on('onMicrophoneError', () => {
    attempt.hasFailed = true;
  });
  // iOS does not always report the end of an interruption, so the capture is retried during it.
  deviceEvents.on('onAudioInterruption', (isInterrupted) => {
    attempt.hasFailed ||= isInterrupted;
  });
  core.on('audioLevel', () => {
    attempt.idleCheckCount = 0;
  });
  // An interruption deactivates the audio session on iOS, and disconnects a Bluetooth input on Android.
  captureStatus.subscribe(({ isEnabled, isInterrupted }, previous) => {
    if (isEnabled && previous.isInterrupted && !isInterrupted) void startCapture();
  });

  return {
    startCapture,
    setConfig: (nextConfig) => {
      config = nextConfig;
      clearInterval(checkTimer);
      if (!config) return device.stopMicrophone();
      checkTimer = setInterval(checkCapture, CHECK_INTERVAL_MS);
      void startCapture();
    },
  };
}
