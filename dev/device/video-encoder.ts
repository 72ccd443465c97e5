import type { EncoderConfig } from 'stream-engine';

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

export interface CanvasEncoder {
  /** Copies the canvas at once, and encodes the copy when the core's frame clock has replied. */
  encodeFrame(canvas: OffscreenCanvas, pendingTimeUs: Promise<number> | number): Promise<void>;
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

  const encoder = new VideoEncoder({
    output: (chunk) => {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      onFrame(data, chunk.timestamp);
    },
    error: ({ message }) => onError(message),
  });
  encoder.configure(createCodecConfig(config.videoBitrateKbps));
  let nextKeyframeAtUs = 0;

  return {
    encodeFrame: async (canvas, pendingTimeUs) => {
      if (encoder.encodeQueueSize >= MAX_QUEUED_FRAMES) return;
      const image = new VideoFrame(canvas, { timestamp: 0 });
      const frame = new VideoFrame(image, { timestamp: await pendingTimeUs });
      image.close();
      const keyFrame = frame.timestamp >= nextKeyframeAtUs;
      if (keyFrame) nextKeyframeAtUs = frame.timestamp + config.keyframeIntervalSeconds * 1e6;
      if (encoder.state !== 'closed') encoder.encode(frame, { keyFrame });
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
