import { expect } from 'vitest';
import { type SrtListenerOptions, startSrtListener } from '../../../dev/network/srt-listener';
import { AUDIO_PID, findFrameStarts, takeVideoFrames, VIDEO_PID } from './mpeg-ts';
import { waitFor } from './wait-for';

/** A libsrt listener that keeps what it receives. */
export async function startTestListener(options?: Partial<SrtListenerOptions>) {
  const chunks: Buffer[] = [];
  const connectionChanges: boolean[] = [];
  // Parsing the whole stream at each poll would delay the emulated links, which share this event loop.
  let frameCounts = { video: 0, audio: 0 };
  const listener = await startSrtListener({
    onData: (data) => {
      chunks.push(data);
      frameCounts.video += findFrameStarts(data, VIDEO_PID).length;
      frameCounts.audio += findFrameStarts(data, AUDIO_PID).length;
    },
    onConnectionChange: (isConnected) => connectionChanges.push(isConnected),
    ...options,
  });

  /** Resolves with the stream so far, once `track` has `frameCount` complete frames. */
  async function waitForStream(track: keyof typeof frameCounts, frameCount: number) {
    await waitFor(() => expect(frameCounts[track], `${track} frames`).toBeGreaterThan(frameCount));
    return Buffer.concat(chunks);
  }

  return {
    ...listener,
    chunks,
    connectionChanges,
    waitForStream,
    /** Resolves with the stream up to the end of its first `frameCount` video frames. */
    waitForFrames: async (frameCount: number) =>
      takeVideoFrames(await waitForStream('video', frameCount), frameCount),
    discardStream: () => {
      chunks.length = 0;
      frameCounts = { video: 0, audio: 0 };
    },
  };
}
