import { createDerivedStore, type ReadonlyStore } from '../../lib/state/store';
import { PRIVACY_CARD_ID } from '../../stream/compositor';
import { getOnAir, type OnAir } from '../../stream/on-air';
import type { StreamFeatures } from './stream-features';

type Dependencies = Pick<
  StreamFeatures,
  'cameraManager' | 'captureStatus' | 'compositor' | 'microphone' | 'privacy' | 'session'
>;

/** Collects the features' facts for `getOnAir`. */
export function createOnAirStore(dependencies: Dependencies): ReadonlyStore<OnAir> {
  const { captureStatus, microphone, privacy, session } = dependencies;
  const { delivery } = dependencies.cameraManager;
  const { scene } = dependencies.compositor;

  return createDerivedStore(() => {
    const { isCardShown, isMuted } = privacy.getState();
    const { isSilent } = microphone.getState();
    const stalledTracks = session.stalledTracks.getState();
    return getOnAir({
      scene: scene.getState(),
      cardSourceId: PRIVACY_CARD_ID,
      deliveringFacings: delivery.getState().deliveringFacings,
      isMicrophoneAudible: !(isMuted || isCardShown || isSilent || captureStatus.getState().isInterrupted),
      isVideoEncoded: !stalledTracks.includes('video'),
      isAudioEncoded: !stalledTracks.includes('audio'),
      isAcknowledged: session.status.getState().state === 'live',
    });
  });
}
