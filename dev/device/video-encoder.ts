import { isNotNil } from 'es-toolkit';
import type { EncoderConfig } from 'stream-engine';
import { createSerialQueue } from '../../src/lib/state/serial-queue';

/** Beyond this, frames are skipped, so that a slow computer lowers the frame rate instead of adding delay. */
const MAX_QUEUED_FRAMES = 3;

/** Baseline level 4.2 and Main level 4.1, which both cover 1080p60. */
const CODEC_OPTIONS = {
  h264: { codec: 'avc1.42002a', avc: { format: 'annexb' } },
  hevc: { codec: 'hvc1.1.6.L123.B0', hevc: { format: 'annexb' } },
} as const;

interface EncoderCallbacks {
  onFrame(data: Uint8Array, captureTimeUs: number): void;
  onError(message: string): void;
}

/** Asks the core's frame clock for a frame's capture time. Null means that the frame is not due. */
export type StampFrame = () => Promise<number | null>;

export interface CanvasEncoder {
  /** Encodes while the core replies, because `stampFrame` is a round trip here and a function call on a phone. */
  encodeFrame(canvas: OffscreenCanvas, nowUs: number, stampFrame: StampFrame): void;
  setBitrate(bitrateKbps: number): void;
  requestKeyframe(): void;
  close(): void;
}

export async function startVideoEncoder(
  config: EncoderConfig,
  { onFrame, onError }: EncoderCallbacks,
): Promise<CanvasEncoder> {
  const createCodecConfig = (bitrateKbps: number): VideoEncoderConfig => ({
    ...CODEC_OPTIONS[config.videoCodec],
    width: config.widthPx,
    height: config.heightPx,
    framerate: config.fps,
    bitrate: Math.round(bitrateKbps * 1000),
    bitrateMode: 'constant',
    latencyMode: 'realtime',
  });
  const { supported } = await VideoEncoder.isConfigSupported(createCodecConfig(config.videoBitrateKbps));
  if (!supported) throw new Error(`This browser cannot encode ${config.videoCodec}`);

  const stampsByTimestamp = new Map<number, ReturnType<StampFrame>>();
  const runSerially = createSerialQueue();
  const encoder = new VideoEncoder({
    output: (chunk) => {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      void runSerially(async () => {
        const captureTimeUs = await stampsByTimestamp.get(chunk.timestamp);
        stampsByTimestamp.delete(chunk.timestamp);
        if (isNotNil(captureTimeUs) && encoder.state !== 'closed') onFrame(data, captureTimeUs);
      });
    },
    error: ({ message }) => onError(message),
  });
  encoder.configure(createCodecConfig(config.videoBitrateKbps));
  let nextKeyframeAtUs = 0;

  return {
    encodeFrame: (canvas, nowUs, stampFrame) => {
      if (encoder.state === 'closed' || encoder.encodeQueueSize >= MAX_QUEUED_FRAMES) return;
      stampsByTimestamp.set(nowUs, stampFrame());
      const frame = new VideoFrame(canvas, { timestamp: nowUs });
      const keyFrame = nowUs >= nextKeyframeAtUs;
      if (keyFrame) nextKeyframeAtUs = nowUs + config.keyframeIntervalSeconds * 1e6;
      encoder.encode(frame, { keyFrame });
      frame.close();
    },
    setBitrate: (bitrateKbps) => {
      if (encoder.state !== 'closed') encoder.configure(createCodecConfig(bitrateKbps));
    },
    requestKeyframe: () => {
      nextKeyframeAtUs = 0;
    },
    close: () => {
      if (encoder.state !== 'closed') encoder.close();
    },
  };
}
