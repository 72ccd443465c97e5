import type { CameraFacing, Scene, SceneLayer } from 'stream-engine';
import { findCameraLayers } from './scene';

export interface OnAirFacts {
  /** The scene that the device layer paints. */
  scene: Scene;
  cardSourceId: string;
  /** The cameras that deliver frames. The painter holds the last frame of any other. */
  deliveringFacings: CameraFacing[];
  /** False while the microphone is muted, held by a call or silent. */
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
    .filter((layer) => layer !== mainLayer && layer !== insetLayer)
    .map(({ sourceId }) => sourceId);
  if (pageIds.includes(facts.cardSourceId)) return { video: 'card', inset: 'none', overlayIds: [] };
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

export function getOnAir(facts: OnAirFacts): OnAir {
  return { isLive: facts.isAcknowledged, ...getVideo(facts), audio: getAudio(facts) };
}
