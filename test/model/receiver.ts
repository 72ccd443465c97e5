import type { Media, VideoFrame } from './device-model';
import type { Environment } from './environment';

/** What viewers get. The app cannot tell how opaque a page is, so frames are classified below the sources. */
export interface Reception {
  video: 'none' | 'black' | 'card' | 'stillFrame' | 'camera';
  inset: 'none' | 'stillFrame' | 'camera';
  audio: 'none' | 'silence' | 'microphone';
}

export type Receiver = ReturnType<typeof createReceiver>;

/** Classifies the media that arrives. It reads nothing from the app. */
export function createReceiver(environment: Environment) {
  const reception: Reception = { video: 'none', inset: 'none', audio: 'none' };
  const changeTimesMs = { video: 0, inset: 0, audio: 0 };
  let previousFrame: VideoFrame | undefined;

  function classifyCamera(video: VideoFrame | undefined, fillsFrame: boolean) {
    const camera = video?.cameras.find((candidate) => candidate.fillsFrame === fillsFrame);
    if (!camera) return undefined;
    const previous = previousFrame?.cameras.find(({ facing }) => facing === camera.facing);
    return previous?.captureTimeMs === camera.captureTimeMs ? 'stillFrame' : 'camera';
  }

  function classifyVideo(video: VideoFrame | undefined) {
    if (!video) return 'none';
    return classifyCamera(video, true) ?? (video.hasCard ? 'card' : 'black');
  }

  function updateField<Field extends keyof Reception>(field: Field, value: Reception[Field]) {
    if (reception[field] !== value) changeTimesMs[field] = environment.nowMs;
    reception[field] = value;
  }

  return {
    reception,
    changeTimesMs,
    receiveMedia: ({ video, audio }: Media) => {
      updateField('video', classifyVideo(video));
      updateField('inset', classifyCamera(video, false) ?? 'none');
      updateField('audio', audio ?? 'none');
      previousFrame = video;
    },
  };
}
