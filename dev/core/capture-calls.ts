import { toByteArray } from 'base64-js';
import { encodeMessage, type MessageKind } from './framing';

interface PcmEncoderFormat {
  sampleRateHz: number;
  channelCount: number;
  primingLength: number;
}

/** The core's PCM stage and frame clock, which pcm_stage.h and frame_clock.h describe. */
export interface CaptureCalls {
  setMuted(isMuted: boolean, nowUs: number): void;
  startPcmStage(format: PcmEncoderFormat, nowUs: number): void;
  pushMicrophoneSamples(samples: Int16Array, captureTimeUs: number, nowUs: number): void;
  /** Resolves with all the frames that are due. */
  readPcmFrames(nowUs: number): Promise<Uint8Array<ArrayBuffer>[]>;
  pushAacFrame(data: Uint8Array): void;
  stampCameraFrame(captureTimeUs: number, nowUs: number): Promise<number>;
  stampStillFrame(hasMainCamera: boolean, nowUs: number): Promise<number | null>;
  claimThumbnail(): Promise<boolean>;
}

function encodeArguments(integers: number[], samples: Int16Array = new Int16Array()): Uint8Array {
  const header = BigInt64Array.from(integers, (value) => BigInt(Math.round(value)));
  const payload = new Uint8Array(header.byteLength + samples.byteLength);
  payload.set(new Uint8Array(header.buffer));
  new Int16Array(payload.buffer, header.byteLength).set(samples);
  return payload;
}

/** The core replies in the order of the calls. The caller passes each reply's JSON to `receiveReply`. */
export function createCaptureCalls(write: (message: Uint8Array<ArrayBuffer>) => void): {
  calls: CaptureCalls;
  receiveReply(json: string): void;
} {
  const replyHandlers: ((json: string) => void)[] = [];

  function sendCall(kind: MessageKind, integers: number[], nowUs?: number): void {
    write(encodeMessage(kind, encodeArguments(integers), nowUs));
  }

  function requestReply<Reply>(kind: MessageKind, integers: number[], nowUs?: number): Promise<Reply> {
    sendCall(kind, integers, nowUs);
    return new Promise((resolve) => replyHandlers.push((json) => resolve(JSON.parse(json))));
  }

  return {
    calls: {
      setMuted: (isMuted, nowUs) => sendCall('setMuted', [Number(isMuted)], nowUs),
      startPcmStage: ({ sampleRateHz, channelCount, primingLength }, nowUs) =>
        sendCall('startPcmStage', [sampleRateHz, channelCount, primingLength], nowUs),
      pushMicrophoneSamples: (samples, captureTimeUs, nowUs) =>
        write(encodeMessage('microphoneSamples', encodeArguments([captureTimeUs], samples), nowUs)),
      readPcmFrames: async (nowUs) =>
        (await requestReply<string[]>('readPcmFrames', [], nowUs)).map(
          (text) => new Uint8Array(toByteArray(text)),
        ),
      pushAacFrame: (data) => write(encodeMessage('aacFrame', data)),
      stampCameraFrame: (captureTimeUs, nowUs) => requestReply('stampCameraFrame', [captureTimeUs], nowUs),
      stampStillFrame: (hasMainCamera, nowUs) =>
        requestReply('stampStillFrame', [Number(hasMainCamera)], nowUs),
      claimThumbnail: () => requestReply('claimThumbnail', []),
    },
    receiveReply: (json) => replyHandlers.shift()?.(json),
  };
}
