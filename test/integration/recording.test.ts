import { readFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import {
  CLIP_DURATION_US,
  CLIP_FRAME_COUNT,
  decodePixelHashes,
  encodeClip,
  measureSyncErrorMs,
  playClip,
  pushClipLoop,
} from './support/clip';
import { test } from './support/fixtures';
import { measureSeekError, probeFile, readDurationMs } from './support/mp4';
import { RECORDING_OUTPUT_ID } from './support/test-core';
import { waitFor } from './support/wait-for';

async function startRecording(core, servers, path, minFreeBytes = 0) {
  core.startStream({ port: (await servers.startListener()).port });
  await core.waitForEvent('connected');
  core.startRecording(path, minFreeBytes);
}

describe.concurrent('a recording', () => {
  test('has every frame although the network is gone, and ends with the media', async ({
    core,
    servers,
    directory,
  }) => {
    const clip = await encodeClip('h264');
    const path = `${directory}/walk.mp4`;
    await startRecording(core, servers, path);
    core.send({ type: 'setNetworks', networks: [] });
    await playClip(core, clip, { loopCount: 1 });
    await core.waitForEvent('disconnected');
    core.send({ type: 'stopMedia' });

    const event = await core.waitForEvent('recordingStopped');
    const recording = await readFile(path);
    expect(event).toMatchObject({ path, reason: 'requested', sizeBytes: recording.length });
    expect(await decodePixelHashes(recording, 'mp4')).toEqual(clip.pixelHashes);
    expect(await measureSyncErrorMs(recording, clip, 'mp4')).toBeLessThan(40);
  });

  test('has every frame although a stream starts and stops', async ({ core, servers, directory }) => {
    const clip = await encodeClip('h264');
    const path = `${directory}/walk.mp4`;
    const listener = await servers.startListener();
    core.startMedia();
    core.startRecording(path);
    const playback = playClip(core, clip, { loopCount: 1 });
    core.startSrtOutput({ port: listener.port });
    await core.waitForEvent('connected');
    core.stopStream();
    await playback;
    core.send({ type: 'stopOutput', outputId: RECORDING_OUTPUT_ID });

    expect(await core.waitForEvent('recordingStopped')).toMatchObject({ outputId: RECORDING_OUTPUT_ID });
    expect(await decodePixelHashes(await readFile(path), 'mp4')).toEqual(clip.pixelHashes);
  });

  test('keeps the sync if its audio starts late', async ({ core, directory }) => {
    const clip = await encodeClip('h264');
    const path = `${directory}/walk.mp4`;
    const pushAudio = (data, timeUs) => timeUs > 1e6 && core.pushAudio(data, timeUs);
    core.startMedia();
    core.startRecording(path);
    await playClip({ ...core, pushAudio }, clip, { loopCount: 1 });
    await core.close();

    expect(await measureSyncErrorMs(await readFile(path), clip, 'mp4')).toBeLessThan(40);
  });

  test('seeks far from its start', async ({ core, directory }) => {
    const clip = await encodeClip('h264');
    const path = `${directory}/walk.mp4`;
    core.startMedia();
    core.startRecording(path);
    for (let loopIndex = 0; loopIndex < 20; loopIndex++) pushClipLoop(core, clip, loopIndex);
    await core.close();

    const { packets } = await probeFile(path, '-read_intervals 60%+#20 -show_packets');
    for (const { pts_time } of packets) expect(Math.abs(pts_time - 60)).toBeLessThan(1);
    expect(new Set(packets.map(({ codec_type }) => codec_type))).toEqual(new Set(['video', 'audio']));
  });

  describe.each([
    { videoCodec: 'h264', tag: 'avc1' },
    { videoCodec: 'hevc', tag: 'hvc1' },
  ])('in $videoCodec whose process is killed', ({ videoCodec, tag }) => {
    async function recordUntilKill({ core, directory }) {
      const clip = await encodeClip(videoCodec);
      const path = `${directory}/walk.mp4`;
      const controller = new AbortController();
      core.startMedia({ videoCodec });
      core.startRecording(path);
      void playClip(core, clip, { signal: controller.signal });
      await waitFor(async () =>
        expect(await readDurationMs(path)).toBeGreaterThanOrEqual(CLIP_DURATION_US / 1000),
      ).finally(() => controller.abort());
      process.kill(core.pid, 'SIGKILL');
      await core.exited;
      return { clip, path };
    }

    test('plays', async ({ core, directory }) => {
      const { clip, path } = await recordUntilKill({ core, directory });
      const pixelHashes = await decodePixelHashes(await readFile(path), 'mp4');
      expect(pixelHashes.slice(0, CLIP_FRAME_COUNT)).toEqual(clip.pixelHashes);
    });

    test('states its formats and duration', async ({ core, directory }) => {
      const { path } = await recordUntilKill({ core, directory });
      const { streams } = await probeFile(path);
      expect(streams).toMatchObject([
        { codec_tag_string: tag, width: 320, height: 180, start_pts: 0 },
        { codec_tag_string: 'mp4a', profile: 'LC', sample_rate: '48000', channels: 2 },
      ]);
      expect((await readDurationMs(path)) / 1000).toBeCloseTo(Number(streams[0].duration), 2);
    });

    test('seeks in both tracks', async ({ core, directory }) => {
      const { clip, path } = await recordUntilKill({ core, directory });
      const { videoErrorFrames, audioErrorMs } = await measureSeekError(path, clip);
      expect(videoErrorFrames).toBe(0);
      expect(audioErrorMs).toBeLessThan(40);
    });
  });

  test('stops when disk space is low, while the stream goes on', async ({ core, servers, directory }) => {
    await startRecording(core, servers, `${directory}/walk.mp4`, Number.MAX_SAFE_INTEGER);

    expect(await core.waitForEvent('recordingStopped')).toMatchObject({ reason: 'lowDiskSpace' });
    await core.waitForEvent('stats', core.getEvents('stats').length);
    expect(core.getEvents('disconnected')).toEqual([]);
  });

  test('reports a directory that does not exist', async ({ core, servers, directory }) => {
    await startRecording(core, servers, `${directory}/missing/walk.mp4`);
    expect(await core.waitForEvent('recordingStopped')).toMatchObject({
      reason: 'writeFailed',
      sizeBytes: 0,
    });
  });
});
