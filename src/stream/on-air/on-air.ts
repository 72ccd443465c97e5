import type { CameraFacing, Scene, SceneLayer } from 'stream-engine';
import { findCameraLayers } from '../scene';

export interface OnAirFacts {
  /** The scene that the device layer paints. */
  scene: Scene;
  cardSourceId: string;
  /** The cameras that deliver frames. The painter holds the last picture of any other. */
  deliveringFacings: CameraFacing[];
  /** False while the microphone is muted, held by a call or silent. */
  isMicrophoneAudible: boolean;
  /** Whether encoded frames of each track enter the core. */
  isVideoEncoded: boolean;
  isAudioEncoded: boolean;
  /** Whether the server acknowledges media. */
  isAcknowledged: boolean;
}

type CameraPicture = 'camera' | 'stillFrame';

/** What viewers get now. `none` means that they get nothing of that kind. */
export interface OnAir {
  isLive: boolean;
  /** What fills the frame, below the inset and the overlays. */
  picture: CameraPicture | 'card' | 'black' | 'none';
  inset: CameraPicture | 'none';
  /** Browser sources and chat, bottom first. They may cover the picture. */
  overlayIds: string[];
  sound: 'microphone' | 'silence' | 'none';
}

function getCameraPicture({ sourceId }: SceneLayer, { deliveringFacings }: OnAirFacts): CameraPicture {
  return deliveringFacings.some((facing) => facing === sourceId) ? 'camera' : 'stillFrame';
}

function getVideo(facts: OnAirFacts): Pick<OnAir, 'picture' | 'inset' | 'overlayIds'> {
  if (!facts.isAcknowledged || !facts.isVideoEncoded)
    return { picture: 'none', inset: 'none', overlayIds: [] };
  const { mainLayer, insetLayer } = findCameraLayers(facts.scene);
  const pageIds = facts.scene.layers
    .filter((layer) => layer !== mainLayer && layer !== insetLayer)
    .map(({ sourceId }) => sourceId);
  if (pageIds.includes(facts.cardSourceId)) return { picture: 'card', inset: 'none', overlayIds: [] };
  return {
    picture: mainLayer ? getCameraPicture(mainLayer, facts) : 'black',
    inset: insetLayer ? getCameraPicture(insetLayer, facts) : 'none',
    overlayIds: pageIds,
  };
}

function getSound(facts: OnAirFacts): OnAir['sound'] {
  if (!facts.isAcknowledged || !facts.isAudioEncoded) return 'none';
  return facts.isMicrophoneAudible ? 'microphone' : 'silence';
}

export function getOnAir(facts: OnAirFacts): OnAir {
  return { isLive: facts.isAcknowledged, ...getVideo(facts), sound: getSound(facts) };
}
