import { clamp } from 'es-toolkit';
import type { DeviceLayer, EncoderConfig, MicrophoneConfig } from 'stream-engine';
import type { CoreConnection } from '../../core/core-connection';
import { environmentStore } from '../../environment/environment-store';
import { getCaptureTimeUs, startTicker } from '../ticker';
import { type AacEncoder, PRIMING_LENGTH, startAacEncoder } from './aac-encoder';
import { type AudioInput, openAudioInput } from './inputs';

const BLOCK_INTERVAL_MS = 20;
const MAX_SAMPLE = 32_767;

export interface AudioPipeline {
  microphone: Pick<DeviceLayer, 'startMicrophone' | 'stopMicrophone' | 'setMuted'>;
  startEncoder(config: EncoderConfig, onError: (message: string) => void): Promise<void>;
  stopEncoder(): void;
}

function interleaveSamples(mono: Float32Array, channelCount: number): Int16Array<ArrayBuffer> {
  return new Int16Array(mono.length * channelCount).map(
    (_, index) => clamp(mono[Math.floor(index / channelCount)] ?? 0, -1, 1) * MAX_SAMPLE,
  );
}

/** Connects the microphone and the AAC encoder to the core's PCM stage. */
export function createAudioPipeline(core: CoreConnection): AudioPipeline {
  let microphoneConfig: MicrophoneConfig | undefined;
  let input: AudioInput | undefined;
  let encoder: AacEncoder | undefined;
  let blockStartUs = getCaptureTimeUs();

  function captureBlock(nowUs: number): void {
    const { isCallActive, isMicrophoneSilent, isMicrophoneTaken } = environmentStore.getState();
    if (!input || !microphoneConfig || isCallActive) {
      blockStartUs = nowUs;
      return;
    }
    const { sampleRateHz, channelCount } = microphoneConfig;
    const mono = input.readSamples(Math.max(0, Math.floor(((nowUs - blockStartUs) * sampleRateHz) / 1e6)));
    if (isMicrophoneSilent || isMicrophoneTaken) mono.fill(0);
    core.pushMicrophoneSamples(interleaveSamples(mono, channelCount), blockStartUs, nowUs);
    blockStartUs += (mono.length * 1e6) / sampleRateHz;
  }

  async function encodeDueFrames({ encodeFrame }: AacEncoder, nowUs: number): Promise<void> {
    for (const frame of await core.readPcmFrames(nowUs)) encodeFrame(frame);
  }

  function stopMicrophone(): void {
    input?.close();
    input = undefined;
    microphoneConfig = undefined;
  }

  startTicker(BLOCK_INTERVAL_MS, () => {
    const nowUs = getCaptureTimeUs();
    captureBlock(nowUs);
    if (encoder) void encodeDueFrames(encoder, nowUs);
  });

  return {
    microphone: {
      startMicrophone: async (config) => {
        microphoneConfig = config;
        const openedInput = await openAudioInput(config);
        if (microphoneConfig !== config) return openedInput.close();
        input?.close();
        input = openedInput;
      },
      stopMicrophone,
      setMuted: (isMuted) => core.setMuted(isMuted, getCaptureTimeUs()),
    },
    startEncoder: async (config, onError) => {
      encoder = await startAacEncoder(config, core.pushAacFrame, onError);
      core.startPcmStage({ ...config, primingLength: PRIMING_LENGTH }, getCaptureTimeUs());
    },
    stopEncoder: () => {
      encoder?.close();
      encoder = undefined;
    },
  };
}
