import type { Settings } from './settings';

interface AudioFormat {
  sampleRateHz: number;
  channelCount: number;
}

/** The microphone and the audio encoder must use the same format. */
export function getAudioFormat({ sampleRateHz, stereo }: Settings): AudioFormat {
  return { sampleRateHz, channelCount: stereo ? 2 : 1 };
}
