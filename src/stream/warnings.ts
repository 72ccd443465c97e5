import { compact } from 'es-toolkit';
import type { StreamFeatures } from '../runtime/stream-features';
import { createDerivedStore, type ReadonlyStore } from '../state/store';

type Dependencies = Pick<
  StreamFeatures,
  | 'cameraManager'
  | 'captureStatus'
  | 'dataBudget'
  | 'encoders'
  | 'environment'
  | 'microphone'
  | 'privacy'
  | 'recorder'
>;

/** Every current problem that the session state does not show, for the phone's screens and the remote panel. */
export function createWarnings(dependencies: Dependencies): ReadonlyStore<string[]> {
  const { cameraManager, captureStatus, dataBudget, encoders, environment, microphone, privacy, recorder } =
    dependencies;

  function getCameraWarning(): string | undefined {
    const { isInterrupted } = captureStatus.getState();
    const isStopped = isInterrupted || cameraManager.capture.getState().isStalled;
    const isPrivacyEnding = privacy.getState().isCardShown && !privacy.getState().isEnabled;
    // On iOS, reopening the cameras waits until the app is visible, which does not count as a stall.
    if (isPrivacyEnding && (isStopped || !environment.getState().isVisible))
      return 'Viewers get the privacy card and silence until the camera returns.';
    if (!isStopped) return undefined;
    return isInterrupted
      ? 'Paused for a call. Viewers see a still frame until it ends.'
      : 'The camera stopped. Viewers see a still frame while it restarts.';
  }

  return createDerivedStore(
    [
      captureStatus,
      cameraManager.capture,
      encoders.isRestarting,
      environment,
      microphone.warning,
      privacy,
      recorder,
      dataBudget.warnings,
    ],
    () =>
      compact([
        getCameraWarning(),
        encoders.isRestarting.getState() && 'The encoder stopped. Viewers have no picture while it restarts.',
        microphone.warning.getState(),
        recorder.getState().warning,
        ...dataBudget.warnings.getState(),
      ]),
  );
}
