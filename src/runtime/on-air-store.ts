import { createDerivedStore, type ReadonlyStore } from '../state/store';
import { getOnAir, type OnAir } from '../stream/on-air/on-air';
import type { StreamFeatures } from './stream-features';

type Dependencies = Pick<
  StreamFeatures,
  'cameraManager' | 'captureStatus' | 'compositor' | 'encoders' | 'microphone' | 'privacy' | 'session'
>;

/** Collects the features' facts for `getOnAir`. */
export function createOnAirStore(dependencies: Dependencies): ReadonlyStore<OnAir> {
  const { captureStatus, encoders, microphone, privacy, session } = dependencies;
  const { delivery } = dependencies.cameraManager;
  const { scene } = dependencies.compositor;

  return createDerivedStore(
    [captureStatus, delivery, encoders.isRestarting, microphone, privacy, scene, session.status],
    () => {
      const { isCardShown, isMuted } = privacy.getState();
      const { isSilent } = microphone.getState();
      return getOnAir({
        scene: scene.getState(),
        isCardShown,
        deliveringFacings: delivery.getState().deliveringFacings,
        isMicrophoneAudible: !(isMuted || isCardShown || isSilent || captureStatus.getState().isInterrupted),
        isVideoEncoded: !encoders.isRestarting.getState(),
        isAudioEncoded: !encoders.isRestarting.getState(),
        isAcknowledged: session.status.getState().state === 'live',
      });
    },
  );
}
