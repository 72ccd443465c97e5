import { noop } from 'es-toolkit';
import type { AudioPort, Microphone, MicrophoneAccess, MicrophoneConfig } from 'stream-engine';
import type { Environment } from '../../environment/environment';

/** The tones differ in pitch and by 12 dB, so that a listener or a test can tell them apart. */
export const TEST_MICROPHONES = {
  builtIn: { id: 'built-in', name: 'Built-in microphone', kind: 'builtIn', frequencyHz: 220, peakDbfs: -24 },
  headset: { id: 'headset', name: 'Headset microphone', kind: 'bluetooth', frequencyHz: 440, peakDbfs: -12 },
} as const;
export const COMPUTER_MICROPHONE: Microphone = { id: 'computer', name: 'Computer microphone', kind: 'other' };
const EARBUDS: AudioPort = { id: 'earbuds', name: 'Earbuds', kind: 'bluetooth' };
const SPEAKER: AudioPort = { id: 'speaker', name: 'Speaker', kind: 'builtIn' };
/** The sound card has a clock of its own. Samples beyond this backlog are dropped to keep lip sync. */
const MAX_BACKLOG_SECONDS = 0.06;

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

export function listAudioOutputs({ isHeadsetConnected }: Environment): AudioPort[] {
  return [isHeadsetConnected ? EARBUDS : SPEAKER];
}

export function getMicrophoneAccess({ isCallActive, isMicrophoneTaken }: Environment): MicrophoneAccess {
  return { isInCall: isCallActive, isInCommunication: false, isSilenced: isMicrophoneTaken };
}

/** Reads the port of the computer's microphone. */
export function createPortInput(port: MessagePort, { sampleRateHz }: MicrophoneConfig): AudioInput {
  const backlog: number[] = [];
  port.onmessage = ({ data }) => backlog.push(...data);
  return {
    readSamples: (sampleCount) => {
      const samples = new Float32Array(sampleCount);
      if (backlog.length >= sampleCount) samples.set(backlog.splice(0, sampleCount));
      backlog.splice(0, backlog.length - MAX_BACKLOG_SECONDS * sampleRateHz);
      return samples;
    },
    close: () => port.close(),
  };
}

export function createToneInput({ microphoneId, sampleRateHz }: MicrophoneConfig): AudioInput {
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
