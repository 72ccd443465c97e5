import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';

export interface DecodedFrame {
  timeS: number;
  pixelHash: string;
}

export async function runFfmpeg(commandLine: string, input?: Buffer) {
  const child = spawn('ffmpeg', ['-hide_banner', '-nostats', ...commandLine.split(/\s+/)]);
  child.stdin.on('error', () => {}).end(input);
  const [output, log, [exitCode]] = await Promise.all([
    buffer(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with ${exitCode}: ${log}`);
  return { output, log };
}

/** Decodes every track. Throws if ffmpeg prints as much as a warning. */
export async function decodeVideo(stream: Buffer, format = 'mpegts'): Promise<DecodedFrame[]> {
  const { output, log } = await runFfmpeg(
    `-v warning -err_detect +crccheck+bitstream+buffer -copyts -f ${format} -i -
     -map 0:v -fps_mode passthrough -enc_time_base 1:1000 -f framemd5 - -map 0 -enc_time_base 1:90000 -f null -`,
    stream,
  );
  if (log) throw new Error(`ffmpeg reported: ${log}`);
  return parseFrameHashes(output);
}

/** Reads the output of `-f framemd5` with a time base of 1 ms. */
export function parseFrameHashes(output: Buffer): DecodedFrame[] {
  return [...output.toString().matchAll(/^0, *-?\d+, *(-?\d+),.* (\w{32})$/gm)].map(
    ([, timeMs, pixelHash = '']) => ({
      timeS: Number(timeMs) / 1000,
      pixelHash,
    }),
  );
}

/** The stream times at which a silence ends. */
export async function findBeepTimesS(stream: Buffer, format = 'mpegts') {
  const { log } = await runFfmpeg(
    `-copyts -f ${format} -i - -map 0:a -af silencedetect=noise=0.1:duration=0.2 -f null -`,
    stream,
  );
  return [...log.matchAll(/silence_end: (\S+)/g)].map(([, timeS]) => Number(timeS));
}
