import type { CameraFacing, Scene, SceneLayer } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore } from '../lib/state/store';
import type { CaptureStatus } from './capture-status';
import { type Compositor, PRIVACY_CARD_ID } from './compositor';
import type { Encoding } from './encoding';
import { findCameraLayers, INSET_COVER_ID } from './scene';
import type { Session } from './session';

interface OnAirFacts {
  /** The scene that the device layer paints. */
  scene: Scene;
  /** The cameras that deliver frames. The painter holds the last frame of any other. */
  deliveringFacings: CameraFacing[];
  /** False while the microphone is muted, held by a call or another app, or silent. */
  isMicrophoneAudible: boolean;
  /** Whether encoded frames of each track enter the core. */
  isVideoEncoded: boolean;
  isAudioEncoded: boolean;
  /** Whether the server acknowledges media. */
  isAcknowledged: boolean;
}

type CameraVideo = 'camera' | 'stillFrame';

/** What viewers get now. `none` means that they get nothing of that kind. */
export interface OnAir {
  isLive: boolean;
  /** What fills the frame, below the inset and the overlays. */
  video: CameraVideo | 'card' | 'black' | 'none';
  inset: CameraVideo | 'none';
  /** Browser sources and chat, bottom first. They may cover the video. */
  overlayIds: string[];
  audio: 'microphone' | 'silence' | 'none';
}

function getCameraVideo({ sourceId }: SceneLayer, { deliveringFacings }: OnAirFacts): CameraVideo {
  return deliveringFacings.some((facing) => facing === sourceId) ? 'camera' : 'stillFrame';
}

function getVideo(facts: OnAirFacts): Pick<OnAir, 'video' | 'inset' | 'overlayIds'> {
  if (!facts.isAcknowledged || !facts.isVideoEncoded) return { video: 'none', inset: 'none', overlayIds: [] };
  const { mainLayer, insetLayer } = findCameraLayers(facts.scene);
  const pageIds = facts.scene.layers
    .filter((layer) => layer !== mainLayer && layer !== insetLayer && layer.sourceId !== INSET_COVER_ID)
    .map(({ sourceId }) => sourceId);
  if (pageIds.includes(PRIVACY_CARD_ID)) return { video: 'card', inset: 'none', overlayIds: [] };
  return {
    video: mainLayer ? getCameraVideo(mainLayer, facts) : 'black',
    inset: insetLayer ? getCameraVideo(insetLayer, facts) : 'none',
    overlayIds: pageIds,
  };
}

function getAudio(facts: OnAirFacts): OnAir['audio'] {
  if (!facts.isAcknowledged || !facts.isAudioEncoded) return 'none';
  return facts.isMicrophoneAudible ? 'microphone' : 'silence';
}

function getOnAir(facts: OnAirFacts): OnAir {
  return { isLive: facts.isAcknowledged, ...getVideo(facts), audio: getAudio(facts) };
}

interface Dependencies {
  cameraManager: { delivery: ReadonlyStore<{ deliveringFacings: CameraFacing[] }> };
  captureStatus: ReadonlyStore<CaptureStatus>;
  compositor: Compositor;
  microphone: ReadonlyStore<{ isSilent: boolean }>;
  privacy: ReadonlyStore<{ isCardShown: boolean; isMuted: boolean }>;
  encoding: Encoding;
  session: Session;
}

export function createOnAirStore(dependencies: Dependencies): ReadonlyStore<OnAir> {
  const { captureStatus, encoding, microphone, privacy, session } = dependencies;
  const { delivery } = dependencies.cameraManager;
  const { scene } = dependencies.compositor;

  return createDerivedStore(() => {
    const { isCardShown, isMuted } = privacy.getState();
    const { isSilent } = microphone.getState();
    const { isInterrupted, isMicrophoneTaken } = captureStatus.getState();
    const stalledTracks = encoding.stalledTracks.getState();
    return getOnAir({
      scene: scene.getState(),
      deliveringFacings: delivery.getState().deliveringFacings,
      isMicrophoneAudible: !(isMuted || isCardShown || isSilent || isInterrupted || isMicrophoneTaken),
      isVideoEncoded: !stalledTracks.includes('video'),
      isAudioEncoded: !stalledTracks.includes('audio'),
      isAcknowledged: session.status.getState().state === 'live',
    });
  });
}
