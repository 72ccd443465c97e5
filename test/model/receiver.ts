import type { Media, Picture } from './device-model';
import type { World } from './world';

/** What viewers get. The app cannot tell how opaque a page is, so pictures are judged below the sources. */
export interface Reception {
  picture: 'none' | 'black' | 'card' | 'stillFrame' | 'camera';
  inset: 'none' | 'stillFrame' | 'camera';
  sound: 'none' | 'silence' | 'microphone';
}

export type Receiver = ReturnType<typeof createReceiver>;

/** Classifies the media that arrives. It reads nothing from the app. */
export function createReceiver(world: World) {
  const reception: Reception = { picture: 'none', inset: 'none', sound: 'none' };
  const changeTimesMs = { picture: 0, inset: 0, sound: 0 };
  let previousPicture: Picture | undefined;

  function classifyCamera(picture: Picture | undefined, fillsFrame: boolean) {
    const camera = picture?.cameras.find((candidate) => candidate.fillsFrame === fillsFrame);
    if (!camera) return undefined;
    const previous = previousPicture?.cameras.find(({ facing }) => facing === camera.facing);
    return previous?.captureTimeMs === camera.captureTimeMs ? 'stillFrame' : 'camera';
  }

  function classifyPicture(picture: Picture | undefined) {
    if (!picture) return 'none';
    return classifyCamera(picture, true) ?? (picture.hasCard ? 'card' : 'black');
  }

  function updateField<Field extends keyof Reception>(field: Field, value: Reception[Field]) {
    if (reception[field] !== value) changeTimesMs[field] = world.nowMs;
    reception[field] = value;
  }

  return {
    reception,
    changeTimesMs,
    receiveMedia: ({ picture, sound }: Media) => {
      updateField('picture', classifyPicture(picture));
      updateField('inset', classifyCamera(picture, false) ?? 'none');
      updateField('sound', sound ?? 'none');
      previousPicture = picture;
    },
  };
}
