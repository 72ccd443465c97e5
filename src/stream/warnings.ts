import { compact } from 'es-toolkit';
import type { StreamFeatures } from '../runtime/stream-features';
import { createDerivedStore, type ReadonlyStore } from '../state/store';

type Dependencies = Pick<
  StreamFeatures,
  'cameraManager' | 'captureStatus' | 'dataBudget' | 'encoders' | 'microphone' | 'privacy' | 'recorder'
>;

/** Every current problem that the session state does not show, for the phone's screens and the remote panel. */
export function createWarnings(dependencies: Dependencies): ReadonlyStore<string[]> {
  const { cameraManager, captureStatus, dataBudget, encoders, microphone, privacy, recorder } = dependencies;

  function getCameraWarning(): string | undefined {
    const { isInterrupted } = captureStatus.getState();
    if (!isInterrupted && !cameraManager.capture.getState().isStalled) return undefined;
    if (privacy.getState().isCardShown && !privacy.getState().isEnabled)
      return 'Viewers get the privacy card and silence until the camera returns.';
    return isInterrupted
      ? 'Paused for a call. Viewers see a still frame until it ends.'
      : 'The camera stopped. Viewers see a still frame while it restarts.';
  }

  return createDerivedStore(
    [
      captureStatus,
      cameraManager.capture,
      encoders.isRestarting,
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
