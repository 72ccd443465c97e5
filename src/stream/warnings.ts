import { compact } from 'es-toolkit';
import type { StreamFeatures } from '../runtime/stream-features';
import { createDerivedStore, type ReadonlyStore } from '../state/store';

type Dependencies = Pick<
  StreamFeatures,
  'cameraManager' | 'captureStatus' | 'dataBudget' | 'encoders' | 'microphone' | 'recorder'
>;

/** Every current problem that the session state does not show, for the phone's screens and the remote panel. */
export function createWarnings(dependencies: Dependencies): ReadonlyStore<string[]> {
  const { cameraManager, captureStatus, dataBudget, encoders, microphone, recorder } = dependencies;
  return createDerivedStore(
    [
      captureStatus,
      cameraManager.capture,
      encoders.isRestarting,
      microphone.warning,
      recorder,
      dataBudget.warnings,
    ],
    () =>
      compact([
        captureStatus.getState().isInterrupted &&
          'Paused for a call. Viewers see a still frame until it ends.',
        cameraManager.capture.getState().isStalled &&
          'The camera stopped. Viewers see a still frame while it restarts.',
        encoders.isRestarting.getState() && 'The encoder stopped. Viewers have no picture while it restarts.',
        microphone.warning.getState(),
        recorder.getState().warning,
        ...dataBudget.warnings.getState(),
      ]),
  );
}
