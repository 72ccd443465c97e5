import { describe, expect } from 'vitest';
import { CLIP_FRAME_COUNT, encodeClip, measureSyncErrorMs } from './support/clip';
import { decodeVideo, runFfmpeg } from './support/ffmpeg';
import { test } from './support/fixtures';
import { waitFor } from './support/wait-for';

const TIMESTAMP_LIMIT_S = 2 ** 24 / 1000;

/** Plays the stream from its next keyframe for `frameCount` frames, and returns it as MPEG-TS. */
async function readBack(server, frameCount = 1.5 * CLIP_FRAME_COUNT) {
  await server.waitForPublisher();
  const { output } = await runFfmpeg(
    `-copyts -analyzeduration 1000000 -i ${server.playbackUrl} -c copy -frames:v ${frameCount} -muxdelay 0 -f mpegts -`,
  );
  return output;
}

async function expectClip(stream, clip) {
  const hashes = (await decodeVideo(stream)).map((frame) => frame.pixelHash);
  const firstIndex = clip.pixelHashes.indexOf(hashes[0]);
  expect(hashes.length).toBeGreaterThan(CLIP_FRAME_COUNT);
  expect(hashes).toEqual(hashes.map((_, index) => clip.pixelHashes[(firstIndex + index) % CLIP_FRAME_COUNT]));
  expect(await measureSyncErrorMs(stream, clip)).toBeLessThan(40);
}

describe.concurrent('ffmpeg gets back every frame of an RTMP stream, with audio in sync', () => {
  test.for([
    ['h264', 'rtmp'],
    ['h264', 'rtmps'],
    ['hevc', 'rtmps'],
  ])('%s by %s through MediaMTX', async ([videoCodec, protocol], { core, servers, loopClip }) => {
    const clip = await encodeClip(videoCodec);
    const server = await servers.startMediaMtxRtmp();
    core.startRtmpStream(
      { protocol, port: protocol === 'rtmps' ? server.tlsPort : server.port },
      { videoCodec },
    );
    loopClip(clip);
    await expectClip(await readBack(server), clip);
  });

  test('h264 through nginx-rtmp', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const server = await servers.startNginxRtmp();
    core.startRtmpStream({ port: server.port });
    loopClip(clip);
    await expectClip(await readBack(server), clip);
  });

  test.for(['h264', 'hevc'])(
    '%s with padding to the minimum bitrate, which survives the remux',
    async (videoCodec, { core, servers, loopClip }) => {
      const clip = await encodeClip(videoCodec);
      const server = await servers.startMediaMtxRtmp();
      const bitrates = { bitrateKbps: 2000, minBitrateKbps: 2000, maxBitrateKbps: 2000 };
      core.startRtmpStream({ port: server.port }, { videoCodec, ...bitrates });
      loopClip(clip);
      const stream = await readBack(server, 150);
      await expectClip(stream, clip);
      expect((stream.length * 8) / 5000).toBeGreaterThan(1800);
    },
  );

  test.for(['startMediaMtxRtmp', 'startNginxRtmp'])(
    'across 2^24 ms, after %s',
    async (startServer, { core, servers, loopClip }) => {
      const clip = await encodeClip('h264');
      const server = await servers[startServer]();
      const startTimeUs = Math.floor(TIMESTAMP_LIMIT_S - 6) * 1e6;
      core.startRtmpStream({ port: server.port });
      await core.waitForEvent('connected');
      // A keyframe starts the connection's clock. Tiny frames then advance it faster than real time.
      core.pushVideo(clip.videoFrames[0], 0);
      for (let timeUs = 0; timeUs < startTimeUs; timeUs += 1.5e6) core.pushAudio(clip.audioFrames[0], timeUs);
      // A reader that joined while those frames are being sent would never reach the video.
      await server.waitForPublisher();
      core.events.length = 0;
      await waitFor(() =>
        expect(core.events).toContainEqual(expect.objectContaining({ type: 'stats', bitrateKbps: 0 })),
      );
      loopClip(clip, { startTimeUs });

      const stream = await readBack(server, 7 * 30);
      const timesS = (await decodeVideo(stream)).map((frame) => frame.timeS);
      expect(timesS[0]).toBeLessThan(TIMESTAMP_LIMIT_S);
      expect(timesS.at(-1)).toBeGreaterThan(TIMESTAMP_LIMIT_S);
      expect(timesS).toEqual(timesS.map((_, index) => expect.closeTo(timesS[0] + index / 30, 2)));
      await expectClip(stream, clip);
    },
  );
});
