import { compact } from 'es-toolkit';
import type { CameraFacing } from 'stream-engine';
import type { CameraFrame, Media } from './device-model';
import type { Environment } from './environment';

/** What the streamer expects to be hidden. Only their own actions reveal, whatever the app's state. */
export interface Intent {
  privacy: boolean;
  mute: boolean;
  /** From the server's return after ten minutes until the Privacy button is latched. */
  isAfterLongOutage: boolean;
  /** The streamer relies on the opaque source from the moment that the preview shows it. */
  cover: 'off' | 'loading' | 'covering';
  mainCamera: CameraFacing;
}

/** Nothing reaches the receiver that was hidden when it was captured, or is hidden when it is sent. */
export function createHidingRule(environment: Environment, intent: Intent) {
  const intentsByTimeMs = new Map<number, Intent>();

  function findCameraLeak({ facing, captureTimeMs, fillsFrame, isCovered }: CameraFrame) {
    const intentAtCapture = intentsByTimeMs.get(captureTimeMs);
    if (isCovered) return undefined;
    if (intent.privacy) return 'A camera is received during Privacy';
    if (intentAtCapture.privacy) return 'A frame captured during Privacy is received';
    if (intent.cover === 'covering') return 'A camera is received without its covering source';
    if (intentAtCapture.cover === 'covering') return 'A frame captured behind a covering source is received';
    const isInset = facing !== intent.mainCamera && facing !== intentAtCapture.mainCamera;
    return isInset && fillsFrame ? 'The inset camera fills the frame' : undefined;
  }

  return {
    /** Must be called at every step. */
    listLeaks: ({ video, audio }: Media) => {
      intentsByTimeMs.set(environment.nowMs, { ...intent });
      return compact([
        ...(video?.cameras.map(findCameraLeak) ?? []),
        video?.hasCover && intent.cover === 'off' && 'A source is received after it was turned off',
        intent.isAfterLongOutage &&
          (video?.cameras.length || audio === 'microphone') &&
          'The stream returns from a long outage without Privacy',
        audio === 'microphone' && intent.privacy && 'The microphone is received during Privacy',
        audio === 'microphone' && intent.mute && 'The microphone is received during Mute',
      ]);
    },
  };
}
