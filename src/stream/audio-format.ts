import type { Settings } from './settings';

/** Below the noise of any working microphone in a quiet room. */
export const SILENCE_THRESHOLD_DBFS = -70;

interface AudioFormat {
  sampleRateHz: number;
  channelCount: number;
}

/** The microphone and the audio encoder must use the same format. */
export function getAudioFormat({ sampleRateHz, stereo }: Settings): AudioFormat {
  return { sampleRateHz, channelCount: stereo ? 2 : 1 };
}
