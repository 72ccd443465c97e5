import { sumBy } from 'es-toolkit';
import { createNanoEvents, type Unsubscribe } from 'nanoevents';
import type { Receiver } from '../../../dev/server/receiver';
import { type Bitmap, createYuvBitmap } from './bitmap';
import { AUDIO_TRACK, type Decoder, startDecoder, VIDEO_TRACK } from './decoder';
import { EVENT_TIMEOUT_MS } from './timeouts';

export const SILENCE_DBFS = -96;

export interface VideoFrame extends Bitmap {
  /** The presentation timestamp. */
  timeMs: number;
}

export interface AudioFrame {
  timeMs: number;
  sampleRateHz: number;
  channelCount: number;
  peakDbfs: number;
}

/** What the libsrt listener received, decoded by ffmpeg. The lists grow as frames arrive. */
export interface ReceivedStream {
  videoTimesMs: number[];
  audioFrames: AudioFrame[];
  decodeErrors: string[];
  isConnected(): boolean;
  onFrame(listener: (frame: VideoFrame) => void): Unsubscribe;
  /** Resolves with the first matching frame that is decoded after the call. */
  waitForFrame(isMatch?: (frame: VideoFrame) => boolean, timeoutMs?: number): Promise<VideoFrame>;
  waitForAudio(isMatch?: (frame: AudioFrame) => boolean, timeoutMs?: number): Promise<AudioFrame>;
  /** The MPEG-TS bitrate over the last `windowMs`. */
  getBitrateKbps(windowMs: number): number;
  close(): Promise<unknown>;
}

/** The longest step between consecutive timestamps. */
export function getLongestGapMs(timesMs: number[]): number {
  return timesMs.reduce(
    (gapMs, timeMs, index) => Math.max(gapMs, timeMs - (timesMs[index - 1] ?? timeMs)),
    0,
  );
}

function getPeakDbfs(pcm: Buffer): number {
  let peak = 0;
  for (let offset = 0; offset < pcm.length; offset += 2)
    peak = Math.max(peak, Math.abs(pcm.readInt16LE(offset)));
  return Math.max(SILENCE_DBFS, 20 * Math.log10(peak / 32_768));
}

async function waitForMatch<Frame>(
  subscribe: (listener: (frame: Frame) => void) => Unsubscribe,
  isMatch: (frame: Frame) => boolean = () => true,
  timeoutMs = EVENT_TIMEOUT_MS,
): Promise<Frame> {
  let frameCount = 0;
  let timer: NodeJS.Timeout | undefined;
  let unsubscribe: Unsubscribe | undefined;
  const match = await new Promise<Frame | undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), timeoutMs);
    unsubscribe = subscribe((frame) => {
      frameCount++;
      if (isMatch(frame)) resolve(frame);
    });
  });
  clearTimeout(timer);
  unsubscribe?.();
  if (!match)
    throw new Error(`None of the ${frameCount} frames decoded in ${timeoutMs} ms matched ${isMatch}`);
  return match;
}

export function decodeReceivedStream({ events }: Receiver): ReceivedStream {
  const emitter = createNanoEvents<{ video(frame: VideoFrame): void; audio(frame: AudioFrame): void }>();
  const videoTimesMs: number[] = [];
  const audioFrames: AudioFrame[] = [];
  const decodeErrors: string[] = [];
  const arrivals: { timeMs: number; sizeBytes: number }[] = [];
  let decoders: Decoder[] = [];
  let isConnected = false;

  function handleVideo(getPlanes: () => Buffer, [pts = 0, widthPx = 0, heightPx = 0]: number[]): void {
    const frame = { ...createYuvBitmap(getPlanes, widthPx, heightPx), timeMs: pts / 90 };
    videoTimesMs.push(frame.timeMs);
    emitter.emit('video', frame);
  }

  function handleAudio(getPcm: () => Buffer, [pts = 0, channelCount = 0, sampleRateHz = 0]: number[]): void {
    const frame = {
      timeMs: (pts * 1000) / sampleRateHz,
      sampleRateHz,
      channelCount,
      peakDbfs: getPeakDbfs(getPcm()),
    };
    audioFrames.push(frame);
    emitter.emit('audio', frame);
  }

  const handleError = (line: string) => decodeErrors.push(line);
  const closeDecoders = () => Promise.all(decoders.splice(0).map((decoder) => decoder.close()));
  // Each connection gets new decoders, because it may have another format.
  events.on('connectionChange', (value) => {
    isConnected = value;
    if (!isConnected) void closeDecoders();
  });
  const stopDecoding = events.on('data', (data) => {
    arrivals.push({ timeMs: performance.now(), sizeBytes: data.length });
    if (isConnected && decoders.length === 0) {
      decoders = [
        startDecoder(VIDEO_TRACK, handleVideo, handleError),
        startDecoder(AUDIO_TRACK, handleAudio, handleError),
      ];
    }
    for (const decoder of decoders) decoder.write(data);
  });

  const onFrame: ReceivedStream['onFrame'] = (listener) => emitter.on('video', listener);
  return {
    videoTimesMs,
    audioFrames,
    decodeErrors,
    onFrame,
    isConnected: () => isConnected,
    waitForFrame: (isMatch, timeoutMs) => waitForMatch(onFrame, isMatch, timeoutMs),
    waitForAudio: (isMatch, timeoutMs) =>
      waitForMatch<AudioFrame>((listener) => emitter.on('audio', listener), isMatch, timeoutMs),
    getBitrateKbps: (windowMs) => {
      const startMs = performance.now() - windowMs;
      return sumBy(arrivals, ({ timeMs, sizeBytes }) => (timeMs > startMs ? sizeBytes * 8 : 0)) / windowMs;
    },
    close: () => {
      stopDecoding();
      return closeDecoders();
    },
  };
}
