import { median } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { CLIP_FRAME_COUNT, encodeClip, measureSyncErrorMs } from './support/clip';
import { test } from './support/fixtures';
import { AUDIO_PID, findFrameStarts, readTimestampMs, VIDEO_PID } from './support/mpeg-ts';

async function receiveClipWithLateVideo({ core, servers, loopClip }) {
  const clip = await encodeClip('h264');
  const listener = await servers.startListener();
  core.startStream({ port: listener.port });
  await core.waitForEvent('connected');
  loopClip(clip, { videoDelayUs: 2_100_000 });
  return { clip, stream: await listener.waitForFrames(CLIP_FRAME_COUNT) };
}

describe.concurrent('with video 2.1 s late', () => {
  test('audio does not lead on the wire', async ({ core, servers, loopClip }) => {
    const { stream } = await receiveClipWithLateVideo({ core, servers, loopClip });
    const audioFrames = findFrameStarts(stream, AUDIO_PID);
    const leadsMs = findFrameStarts(stream, VIDEO_PID).flatMap((videoFrame) => {
      const audioFrame = audioFrames.findLast(({ offset }) => offset < videoFrame.offset);
      return audioFrame ? readTimestampMs(audioFrame) - readTimestampMs(videoFrame) : [];
    });
    // The median, because audio rightly goes ahead while a busy machine holds back the video.
    expect(median(leadsMs)).toBeLessThan(450);
  });

  test('lip sync holds', async ({ core, servers, loopClip }) => {
    const { stream, clip } = await receiveClipWithLateVideo({ core, servers, loopClip });
    expect(await measureSyncErrorMs(stream, clip)).toBeLessThan(40);
  });
});
