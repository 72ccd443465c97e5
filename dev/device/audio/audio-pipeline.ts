import { clamp } from 'es-toolkit';
import type { EncoderConfig, MicrophoneConfig } from 'stream-engine';
import type { ReadonlyStore } from '../../../src/lib/state/store';
import type { CoreConnection } from '../../core/core-connection';
import type { Environment } from '../../environment/environment';
import { getCaptureTimeUs, startTicker } from '../ticker';
import { type AacEncoder, PRIMING_LENGTH, startAacEncoder } from './aac-encoder';
import { type AudioInput, createPortInput, createToneInput } from './inputs';

const BLOCK_INTERVAL_MS = 20;
const MAX_SAMPLE = 32_767;

export interface AudioPipeline {
  controls: {
    /** Without `port`, the input is the tone of a test microphone. */
    startAudioInput(config: MicrophoneConfig, port?: MessagePort): void;
    stopAudioInput(): void;
    setMuted(isMuted: boolean): void;
  };
  startEncoder(config: EncoderConfig, onError: (message: string) => void): Promise<void>;
  stopEncoder(): void;
}

function interleaveSamples(mono: Float32Array, channelCount: number): Int16Array<ArrayBuffer> {
  return new Int16Array(mono.length * channelCount).map(
    (_, index) => clamp(mono[Math.floor(index / channelCount)] ?? 0, -1, 1) * MAX_SAMPLE,
  );
}

/** Connects the microphone and the AAC encoder to the core's PCM stage. */
export function createAudioPipeline(
  core: CoreConnection,
  environment: ReadonlyStore<Environment>,
): AudioPipeline {
  let microphoneConfig: MicrophoneConfig | undefined;
  let input: AudioInput | undefined;
  let encoder: AacEncoder | undefined;
  let blockStartUs = getCaptureTimeUs();

  function captureBlock(nowUs: number): void {
    const { isCallActive, isMicrophoneSilent, isMicrophoneTaken } = environment.getState();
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

  function stopAudioInput(): void {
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
    controls: {
      startAudioInput: (config, port) => {
        input?.close();
        input = port ? createPortInput(port, config) : createToneInput(config);
        microphoneConfig = config;
      },
      stopAudioInput,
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
