import { execFile } from 'node:child_process';
import { createReadStream, existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { parseMp4DurationMs } from '../../../src/features/recording/recording-list';
import { CLIP_DURATION_US, type Clip } from './clip';
import { parseFrameHashes, runFfmpeg } from './ffmpeg';

/** Just before this frame, which is no keyframe, and before the beep at 2 s. */
const SEEK_TARGET = { timeS: 1.69, frameIndex: 51, beepDelayMs: 310 };

/** The duration that the app shows, or 0 before the first fragment. */
export async function readDurationMs(path: string) {
  if (!existsSync(path)) return 0;
  return parseMp4DurationMs(await buffer(createReadStream(path, { end: 255 }))) ?? 0;
}

export async function probeFile(path: string, query = '-show_streams') {
  const flags = `-v error ${query} -of json`.split(' ');
  return JSON.parse((await promisify(execFile)('ffprobe', [...flags, path])).stdout);
}

/** Seeks into one loop of a recorded clip, and returns how far each track is from the target. */
export async function measureSeekError(path: string, clip: Clip, loopIndex = 0) {
  const timeS = (loopIndex * CLIP_DURATION_US) / 1e6 + SEEK_TARGET.timeS;
  const { output, log } = await runFfmpeg(
    `-ss ${timeS} -t 1 -i ${path} -map 0:v -fps_mode passthrough -enc_time_base 1:1000 -f framemd5 -
     -map 0:a -af silencedetect=noise=0.1:duration=0.2 -f null -`,
  );
  const pixelHash = parseFrameHashes(output)[0]?.pixelHash ?? '';
  return {
    videoErrorFrames: clip.pixelHashes.indexOf(pixelHash) - SEEK_TARGET.frameIndex,
    audioErrorMs: Math.abs(Number(log.match(/silence_end: (\S+)/)?.[1]) * 1000 - SEEK_TARGET.beepDelayMs),
  };
}
