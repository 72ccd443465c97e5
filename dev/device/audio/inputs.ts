import { noop } from 'es-toolkit';
import type { AudioPortKind, Microphone, MicrophoneAccess, MicrophoneConfig } from 'stream-engine';
import type { Environment } from '../../environment/environment';
import { openComputerMicrophone } from './computer-microphone';

/** The tones differ in pitch and by 12 dB, so that a listener or a test can tell them apart. */
export const TEST_MICROPHONES = {
  builtIn: { id: 'built-in', name: 'Built-in microphone', kind: 'builtIn', frequencyHz: 220, peakDbfs: -24 },
  headset: { id: 'headset', name: 'Headset microphone', kind: 'bluetooth', frequencyHz: 440, peakDbfs: -12 },
} as const;
const COMPUTER_MICROPHONE: Microphone = { id: 'computer', name: 'Computer microphone', kind: 'other' };

export interface AudioInput {
  /** The next `sampleCount` mono samples, from -1 to 1. */
  readSamples(sampleCount: number): Float32Array;
  close(): void;
}

export function listMicrophones({ isHeadsetConnected, cameraSource }: Environment): Microphone[] {
  return [
    TEST_MICROPHONES.builtIn,
    ...(isHeadsetConnected ? [TEST_MICROPHONES.headset] : []),
    ...(cameraSource === 'computer' ? [COMPUTER_MICROPHONE] : []),
  ].map(({ id, name, kind }) => ({ id, name, kind }));
}

export function listAudioOutputs({ isHeadsetConnected }: Environment): AudioPortKind[] {
  return [isHeadsetConnected ? TEST_MICROPHONES.headset.kind : 'builtIn'];
}

export function getMicrophoneAccess({ isCallActive, isMicrophoneTaken }: Environment): MicrophoneAccess {
  return { isInCall: isCallActive, isInCommunication: false, isSilenced: isMicrophoneTaken };
}

export async function openAudioInput({ microphoneId, sampleRateHz }: MicrophoneConfig): Promise<AudioInput> {
  if (microphoneId === COMPUTER_MICROPHONE.id) return openComputerMicrophone(sampleRateHz);
  const { builtIn, headset } = TEST_MICROPHONES;
  const { frequencyHz, peakDbfs } = microphoneId === headset.id ? headset : builtIn;
  const amplitude = 10 ** (peakDbfs / 20);
  let sampleIndex = 0;
  return {
    readSamples: (sampleCount) =>
      new Float32Array(sampleCount).map(
        () => amplitude * Math.sin((2 * Math.PI * frequencyHz * sampleIndex++) / sampleRateHz),
      ),
    close: noop,
  };
}
