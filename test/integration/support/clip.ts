import { setTimeout } from 'node:timers/promises';
import { memoize, sortBy } from 'es-toolkit';
import type { StreamVideoCodec } from 'stream-engine';
import type { CoreConnection } from '../../../dev/core/core-connection';
import { decodeVideo, findBeepTimesS, runFfmpeg } from './ffmpeg';

/** 96 video frames last exactly as long as 150 AAC frames, so the clip loops without a gap. */
export const CLIP_FRAME_COUNT = 96;
const AUDIO_FRAME_COUNT = 150;
export const CLIP_DURATION_US = 3_200_000;
const BEEP_FRAME_INDEX = 60;

export interface Clip {
  /** Annex B, with parameter sets in every keyframe. */
  videoFrames: Buffer[];
  /** Raw AAC: silence, and a beep that starts with video frame `BEEP_FRAME_INDEX`. */
  audioFrames: Buffer[];
  pixelHashes: string[];
}

export interface PlayOptions {
  startTimeUs?: number;
  /** Delays the delivery of video frames, and leaves their capture times alone. */
  videoDelayUs?: number;
  loopCount?: number;
  signal?: AbortSignal;
}

const ENCODERS = {
  h264: { flags: '-c:v libx264 -x264-params aud=1:slices=2', delimiter: '\0\0\0\x01\x09' },
  hevc: { flags: '-c:v libx265 -x265-params aud=1:open-gop=0:log-level=error', delimiter: '\0\0\0\x01\x46' },
};

export const encodeClip = memoize(async (codec: StreamVideoCodec): Promise<Clip> => {
  const { flags, delimiter } = ENCODERS[codec];
  const video = await runFfmpeg(
    `-f lavfi -i testsrc2=size=320x180:rate=30 -frames:v ${CLIP_FRAME_COUNT}
     ${flags} -preset ultrafast -tune zerolatency -g 16 -b:v 600k -f ${codec} -`,
  );
  const audio = await runFfmpeg(
    `-f lavfi -i aevalsrc='sin(6000*t)*between(t,2,2.3)/2':sample_rate=48000:duration=3.2 -ac 2 -f adts -`,
  );
  return {
    videoFrames: splitBuffer(video.output, delimiter).map((rest) =>
      Buffer.concat([Buffer.from(delimiter), rest]),
    ),
    // The first frame holds only the encoder's delay.
    audioFrames: removeAdtsHeaders(audio.output).slice(1, 1 + AUDIO_FRAME_COUNT),
    pixelHashes: await decodePixelHashes(video.output, codec),
  };
});

type FrameSink = Pick<CoreConnection, 'pushVideo' | 'pushAudio'>;

function scheduleFrames(core: FrameSink, clip: Clip, videoDelayUs: number) {
  const scheduleTrack = (frames: Buffer[], push: CoreConnection['pushVideo'], delayUs: number) =>
    frames.map((data, index) => ({
      data,
      push,
      delayUs,
      timeUs: (index * CLIP_DURATION_US) / frames.length,
    }));
  return sortBy(
    [
      ...scheduleTrack(clip.videoFrames, core.pushVideo, videoDelayUs),
      ...scheduleTrack(clip.audioFrames, core.pushAudio, 0),
    ],
    [({ timeUs, delayUs }) => timeUs + delayUs],
  );
}

/** Pushes one loop of the clip at once. */
export function pushClipLoop(core: FrameSink, clip: Clip, loopIndex: number) {
  for (const { data, push, timeUs } of scheduleFrames(core, clip, 0))
    push(data, loopIndex * CLIP_DURATION_US + timeUs);
}

/** Pushes the clip's frames in real time, as encoders do. */
export async function playClip(core: FrameSink, clip: Clip, options: PlayOptions) {
  const { startTimeUs = 0, videoDelayUs = 0, loopCount = Number.POSITIVE_INFINITY, signal } = options;
  const schedule = scheduleFrames(core, clip, videoDelayUs);
  const startedAtMs = performance.now();
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex++) {
    for (const { data, push, delayUs, timeUs } of schedule) {
      const elapsedUs = loopIndex * CLIP_DURATION_US + timeUs;
      const remainingMs = startedAtMs + (elapsedUs + delayUs) / 1000 - performance.now();
      // A timer for each overdue frame would play the clip in slow motion on a busy machine.
      if (remainingMs > 0) await setTimeout(remainingMs);
      if (signal?.aborted) return;
      push(data, startTimeUs + elapsedUs);
    }
  }
}

export async function decodePixelHashes(stream: Buffer, format?: string) {
  return (await decodeVideo(stream, format)).map((frame) => frame.pixelHash);
}

/** The distance between the decoded beep and the decoded frame that it started with. */
export async function measureSyncErrorMs(stream: Buffer, clip: Clip, format?: string) {
  const frames = await decodeVideo(stream, format);
  const frame = frames.find(({ pixelHash }) => pixelHash === clip.pixelHashes[BEEP_FRAME_INDEX]);
  if (!frame) throw new Error(`The stream lacks frame ${BEEP_FRAME_INDEX}`);
  // A reader that joins a live stream gets audio before its first keyframe, perhaps with the previous loop's beep.
  const videoStartTimeS = frames[0]?.timeS ?? 0;
  const beepTimeS = (await findBeepTimesS(stream, format)).find((timeS) => timeS >= videoStartTimeS);
  if (beepTimeS === undefined) throw new Error(`The stream lacks a beep after ${videoStartTimeS} s`);
  return Math.abs(beepTimeS - frame.timeS) * 1000;
}

/** The parts that follow each separator. */
export function splitBuffer(data: Buffer, separator: string | RegExp) {
  return data
    .toString('latin1')
    .split(separator)
    .slice(1)
    .map((part) => Buffer.from(part, 'latin1'));
}

function removeAdtsHeaders(stream: Buffer) {
  const frames: Buffer[] = [];
  for (let offset = 0; offset < stream.length;) {
    const frameBytes = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    frames.push(stream.subarray(offset + 7, offset + frameBytes));
    offset += frameBytes;
  }
  return frames;
}
