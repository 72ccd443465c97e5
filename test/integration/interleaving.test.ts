import { describe, expect } from 'vitest';
import { CLIP_FRAME_COUNT, encodeClip, measureSyncErrorMs } from './support/clip';
import { test } from './support/fixtures';
import { AUDIO_PID, readPackets } from './support/mpeg-ts';

const AUDIO_FRAME_MS = 1024 / 48;
const CLIP_DURATION_MS = 3200;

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
    const audioFrames = [...readPackets(stream, AUDIO_PID)].filter((packet) => packet.isFrameStart);
    // The video may start at its second keyframe, 533 ms in.
    expect(audioFrames.length * AUDIO_FRAME_MS - CLIP_DURATION_MS).toBeLessThan(1000);
  });

  test('lip sync holds', async ({ core, servers, loopClip }) => {
    const { stream, clip } = await receiveClipWithLateVideo({ core, servers, loopClip });
    expect(await measureSyncErrorMs(stream, clip)).toBeLessThan(40);
  });
});
