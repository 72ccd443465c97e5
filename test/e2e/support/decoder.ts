import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { once as callOnce, noop } from 'es-toolkit';

/** ffmpeg writes raw frames to its output and describes each one in its log. */
export interface TrackFormat {
  outputArguments: string;
  infoPattern: RegExp;
  getFrameBytes(info: number[]): number;
}

export const VIDEO_TRACK: TrackFormat = {
  outputArguments:
    '-map 0:v -vf showinfo=checksum=0,scale=out_color_matrix=bt601:out_range=tv -vsync passthrough -enc_time_base 1/90000 -threads 1 -pix_fmt yuv420p -f rawvideo',
  // The timestamp in 90 kHz ticks, the width and the height.
  infoPattern: / pts: *(\d+) .* s:(\d+)x(\d+) /,
  getFrameBytes: ([, widthPx = 0, heightPx = 0]) => widthPx * heightPx * 1.5,
};

export const AUDIO_TRACK: TrackFormat = {
  outputArguments: '-map 0:a -af ashowinfo -f s16le',
  // The timestamp in samples, the channel count, the sample rate and the sample count.
  infoPattern: / pts:(\d+) .* channels:(\d+) .* rate:(\d+) nb_samples:(\d+) /,
  getFrameBytes: ([, channelCount = 0, , sampleCount = 0]) => channelCount * sampleCount * 2,
};

const INPUT_ARGUMENTS =
  '-nostats -loglevel level+info -copyts -analyzeduration 300000 -fpsprobesize 0 -flags low_delay -threads 1 -f mpegts -i pipe:0';

export interface Decoder {
  write(data: Buffer): void;
  /** Decodes what is left, then resolves. */
  close(): Promise<unknown>;
}

/** Decodes one track of a live MPEG-TS stream. `info` holds the groups of `infoPattern`. */
export function startDecoder(
  track: TrackFormat,
  onFrame: (getData: () => Buffer, info: number[]) => void,
  onError: (line: string) => void,
): Decoder {
  const ffmpeg = spawn(
    'ffmpeg',
    `${INPUT_ARGUMENTS} ${track.outputArguments} -flush_packets 1 pipe:1`.split(' '),
  );
  const closed = once(ffmpeg, 'close');
  const pendingInfos: number[][] = [];
  const chunks: Buffer[] = [];
  let bufferedBytes = 0;

  function takeChunks(byteCount: number): Buffer[] {
    const chunk = byteCount > 0 ? chunks.shift() : undefined;
    if (!chunk) return [];
    if (chunk.length > byteCount) chunks.unshift(chunk.subarray(byteCount));
    bufferedBytes -= Math.min(chunk.length, byteCount);
    return [chunk.subarray(0, byteCount), ...takeChunks(byteCount - chunk.length)];
  }

  function emitCompleteFrames(): void {
    for (
      let info = pendingInfos[0];
      info && bufferedBytes >= track.getFrameBytes(info);
      info = pendingInfos[0]
    ) {
      const frameChunks = takeChunks(track.getFrameBytes(info));
      pendingInfos.shift();
      // Most frames are never read, and copying each one would delay the emulated links in this process.
      onFrame(
        callOnce(() => Buffer.concat(frameChunks)),
        info,
      );
    }
  }

  ffmpeg.stdout.on('data', (chunk: Buffer) => {
    chunks.push(chunk);
    bufferedBytes += chunk.length;
    emitCompleteFrames();
  });
  createInterface({ input: ffmpeg.stderr }).on('line', (line) => {
    if (/\[(error|fatal)\]/.test(line)) onError(line);
    const match = track.infoPattern.exec(line);
    if (match) pendingInfos.push(match.slice(1).map(Number));
    emitCompleteFrames();
  });
  // A write fails only after ffmpeg has logged why it exited.
  ffmpeg.stdin.on('error', noop);

  return {
    write: (data) => void ffmpeg.stdin.write(data),
    close: () => {
      ffmpeg.stdin.end();
      return closed;
    },
  };
}
