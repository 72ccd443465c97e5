import { delay } from 'es-toolkit';
import { createStore, type ReadonlyStore, type Store } from '../../../lib/state/store';
import type { Clock } from '../../../services/services';
import { type BackgroundStepDependencies, checkBackground } from './background-step';
import { type CameraStepDependencies, checkCameras } from './camera-steps';
import { type CheckRun, type CheckStep, createCheckRun } from './check-run';
import { checkDestination, type DestinationStepDependencies } from './destination-steps';
import {
  checkBattery,
  checkHeat,
  checkKeychain,
  checkMicrophone,
  checkPermissions,
  checkStorage,
  checkWebLayer,
  type DeviceStepDependencies,
} from './device-steps';
import { checkEncoders, type EncoderStepDependencies } from './encoder-steps';
import { checkLinks, type LinkStepDependencies } from './link-steps';

/** These two add up to less than a minute. */
const CHECK_TIMEOUT_MS = 54_000;
const CAMERA_RETURN_TIMEOUT_MS = 5000;

type AbortReason = 'cancelled' | 'appHidden' | 'timedOut';

export interface PhoneCheckState {
  status: 'idle' | 'running' | 'finished' | AbortReason;
  steps: CheckStep[];
}

export interface PhoneCheck extends ReadonlyStore<PhoneCheckState> {
  /** Does nothing while streaming, recording or checking. No packet is sent without `contactsDestination`. */
  runCheck(options?: { contactsDestination: boolean }): Promise<void>;
  cancelCheck(): void;
}

type Dependencies = BackgroundStepDependencies &
  CameraStepDependencies &
  DestinationStepDependencies &
  DeviceStepDependencies &
  EncoderStepDependencies &
  LinkStepDependencies & {
    clock: Clock;
    /** While true, nothing may start streaming or recording. */
    isPhoneCheckRunning: Store<boolean>;
  };

async function checkCapture(dependencies: Dependencies, run: CheckRun): Promise<void> {
  const { isEnabled, isInterrupted } = dependencies.captureStatus.getState();
  if (!isEnabled || isInterrupted) {
    return run.runStep('Cameras and microphone', () =>
      isInterrupted
        ? { status: 'failed', detail: 'A call has paused them. Check again after it.' }
        : { status: 'skipped', detail: 'They are off, so they and the encoders were not checked.' },
    );
  }
  await run.runStep('Microphone', () => checkMicrophone(dependencies, run));
  await checkCameras(dependencies, run);
  // The painter still holds a frame of the last lens, which a stream must not start with.
  await Promise.race([
    dependencies.cameraManager.capture.waitForNewFrames(),
    delay(CAMERA_RETURN_TIMEOUT_MS),
  ]);
  await checkEncoders(dependencies, run);
}

export function createPhoneCheck(dependencies: Dependencies): PhoneCheck {
  const { clock, encoding, environment, isPhoneCheckRunning } = dependencies;
  const store = createStore<PhoneCheckState>(() => ({ status: 'idle', steps: [] }));
  let controller: AbortController | undefined;
  let abortReason: AbortReason | undefined;

  function abortCheck(reason: AbortReason): void {
    abortReason ??= reason;
    controller?.abort();
  }

  function upsertStep(step: CheckStep): void {
    const stepsByName = new Map(store.getState().steps.map((known) => [known.name, known]));
    store.setState({ steps: [...stepsByName.set(step.name, step).values()] });
  }

  async function runCheck({ contactsDestination } = { contactsDestination: false }): Promise<void> {
    if (encoding.isActive.getState() || isPhoneCheckRunning.getState()) return;
    if (!environment.getState().isVisible) return store.setState({ status: 'appHidden', steps: [] });
    controller = new AbortController();
    abortReason = undefined;
    const run = createCheckRun(clock, controller.signal, upsertStep);
    const timer = setTimeout(() => abortCheck('timedOut'), CHECK_TIMEOUT_MS);
    isPhoneCheckRunning.setState(true);
    store.setState({ status: 'running', steps: [] });

    await Promise.allSettled([
      run.runStep('Permissions', () => checkPermissions(dependencies)),
      run.runStep('Temperature', () => checkHeat(dependencies)),
      run.runStep('Battery', () => checkBattery(dependencies)),
      run.runStep('Storage', () => checkStorage(dependencies, run)),
      run.runStep('Keychain', () => checkKeychain(dependencies, run)),
      run.runStep('Overlays', () => checkWebLayer(dependencies, run)),
      run.runStep('Background running', () => checkBackground(dependencies, run)),
      checkLinks(dependencies, run),
      checkDestination(dependencies, run, contactsDestination),
      checkCapture(dependencies, run).catch((error) =>
        upsertStep({ name: 'Cameras and microphone', status: 'failed', detail: String(error) }),
      ),
    ]);

    clearTimeout(timer);
    isPhoneCheckRunning.setState(false);
    store.setState({ status: abortReason ?? 'finished' });
  }

  environment.subscribe(({ isVisible }) => {
    if (!isVisible) abortCheck('appHidden');
  });
  encoding.isActive.subscribe(() => abortCheck('cancelled'));

  return { ...store, runCheck, cancelCheck: () => abortCheck('cancelled') };
}
