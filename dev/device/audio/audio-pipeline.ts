import { clamp } from 'es-toolkit';
import type { DeviceLayer, EncoderConfig, MicrophoneConfig } from 'stream-engine';
import type { CoreConnection } from '../../core/core-connection';
import { environmentStore } from '../../environment/environment-store';
import { getCaptureTimeUs, startTicker } from '../ticker';
import { type AacEncoder, startAacEncoder } from './aac-encoder';
import { type AudioInput, openAudioInput } from './inputs';

const BLOCK_INTERVAL_MS = 20;
const MAX_SAMPLE = 32_767;
/** Blocks are stamped when they are read, which is after the computer's microphone captured them. */
const MAX_INPUT_LATENCY_US = 100_000;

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

/** The capture clock decides how many samples are due, so the encoder gets silence while no input delivers. */
export function createAudioPipeline(core: CoreConnection): AudioPipeline {
  let microphoneConfig: MicrophoneConfig | undefined;
  let input: AudioInput | undefined;
  let encoding: { encoder: AacEncoder; config: EncoderConfig } | undefined;
  let mutedUntilUs = Number.POSITIVE_INFINITY;
  let blockStartUs = getCaptureTimeUs();

  function captureBlock({ sampleRateHz, channelCount }: MicrophoneConfig): void {
    const sampleCount = Math.floor(((getCaptureTimeUs() - blockStartUs) * sampleRateHz) / 1e6);
    if (sampleCount <= 0) return;
    const { isCallActive, isMicrophoneSilent } = environmentStore.getState();
    const mono = input?.readSamples(sampleCount) ?? new Float32Array(sampleCount);
    const samples = interleaveSamples(isCallActive || isMicrophoneSilent ? mono.fill(0) : mono, channelCount);
    if (input && !isCallActive) core.pushMicrophoneSamples(samples);
    encoding?.encoder.encodeSamples(blockStartUs < mutedUntilUs ? samples.fill(0) : samples, blockStartUs);
    blockStartUs += (sampleCount * 1e6) / sampleRateHz;
  }

  function stopMicrophone(): void {
    input?.close();
    input = undefined;
    microphoneConfig = undefined;
  }

  startTicker(BLOCK_INTERVAL_MS, () => {
    const format = encoding?.config ?? microphoneConfig;
    if (format) captureBlock(format);
    else blockStartUs = getCaptureTimeUs();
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
      setMuted: (isMuted) => {
        mutedUntilUs = isMuted ? Number.POSITIVE_INFINITY : getCaptureTimeUs() + MAX_INPUT_LATENCY_US;
      },
    },
    startEncoder: async (config, onError) => {
      encoding = { config, encoder: await startAacEncoder(config, { onFrame: core.pushAudio, onError }) };
    },
    stopEncoder: () => {
      encoding?.encoder.close();
      encoding = undefined;
    },
  };
}
