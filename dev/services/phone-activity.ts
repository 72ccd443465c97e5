import { createStore } from '../../src/lib/state/store';
import type { SpeechOptions } from '../../src/services/speech-service';

/** What the app has asked of the phone's system since launch. */
export interface PhoneActivity {
  /** The pulse count of each vibration. */
  vibrations: number[];
  /** Each shared text or file name. */
  shares: string[];
  /** The newest texts given to the speech engine. */
  utterances: (SpeechOptions & { text: string })[];
  speechStopCount: number;
  settingsOpenCount: number;
  isKeptAwake: boolean;
  brightnessLimit: number;
  isBackgroundStreaming: boolean;
  isBackgroundRelaying: boolean;
}

export const activityStore = createStore<PhoneActivity>(() => ({
  vibrations: [],
  shares: [],
  utterances: [],
  speechStopCount: 0,
  settingsOpenCount: 0,
  isKeptAwake: false,
  brightnessLimit: 1,
  isBackgroundStreaming: false,
  isBackgroundRelaying: false,
}));

export function recordShare(content: string): void {
  activityStore.setState(({ shares }) => ({ shares: [...shares, content] }));
}
