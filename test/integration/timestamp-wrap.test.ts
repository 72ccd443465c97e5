import { expect } from 'vitest';
import { CLIP_FRAME_COUNT, encodeClip, measureSyncErrorMs } from './support/clip';
import { decodeVideo } from './support/ffmpeg';
import { test } from './support/fixtures';

const WRAP_TIME_S = 2 ** 33 / 90_000;
const PARAMETER_SETS = Buffer.from('000000016701000000016801', 'hex');
const DELTA_FRAME = Buffer.from('000000014101', 'hex');

/** Delta frames before the first keyframe advance the timeline and are then dropped. */
function advanceTimeline(core, durationUs) {
  core.pushVideo(PARAMETER_SETS, 0);
  for (let timeUs = 0; timeUs < durationUs; timeUs += 1.5e6) core.pushVideo(DELTA_FRAME, timeUs);
}

test('playback is continuous across the 33-bit timestamp wrap', async ({ core, servers, loopClip }) => {
  const clip = await encodeClip('h264');
  // The timeline starts at 4 s.
  const startTimeUs = Math.floor(WRAP_TIME_S - 5) * 1e6;
  const listener = await servers.startListener();
  core.startStream({ port: listener.port });
  await core.waitForEvent('connected');
  advanceTimeline(core, startTimeUs);
  loopClip(clip, { startTimeUs });

  const stream = await listener.waitForFrames(CLIP_FRAME_COUNT);
  const timesS = (await decodeVideo(stream)).map((frame) => frame.timeS);
  // ffmpeg reports the times just before a wrap as negative.
  expect(timesS[0]).toBeLessThan(0);
  expect(timesS.at(-1)).toBeGreaterThan(0);
  expect(timesS).toEqual(clip.pixelHashes.map((_, index) => expect.closeTo(timesS[0] + index / 30, 2)));
  expect(await measureSyncErrorMs(stream, clip)).toBeLessThan(40);
});
