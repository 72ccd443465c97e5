import { readFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import {
  CLIP_FRAME_COUNT,
  decodePixelHashes,
  encodeClip,
  measureSyncErrorMs,
  playClip,
} from './support/clip';
import { test } from './support/fixtures';
import { takeVideoFrames } from './support/mpeg-ts';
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
    const path = `${directory}/walk.ts`;
    await startRecording(core, servers, path);
    core.send({ type: 'setNetworks', networks: [] });
    await playClip(core, clip, { loopCount: 1 });
    await core.waitForEvent('disconnected');
    core.send({ type: 'stopMedia' });

    const event = await core.waitForEvent('recordingStopped');
    const recording = await readFile(path);
    expect(event).toMatchObject({ path, reason: 'requested', sizeBytes: recording.length });
    expect(await decodePixelHashes(recording)).toEqual(clip.pixelHashes);
    expect(await measureSyncErrorMs(recording, clip)).toBeLessThan(40);
  });

  test('has every frame although a stream starts and stops', async ({ core, servers, directory }) => {
    const clip = await encodeClip('h264');
    const path = `${directory}/walk.ts`;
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
    expect(await decodePixelHashes(await readFile(path))).toEqual(clip.pixelHashes);
  });

  test('plays after the process is killed', async ({ core, servers, directory }) => {
    const clip = await encodeClip('h264');
    const path = `${directory}/walk.ts`;
    await startRecording(core, servers, path);
    await playClip(core, clip, { loopCount: 1 });
    await waitFor(async () => takeVideoFrames(await readFile(path), CLIP_FRAME_COUNT - 1));
    process.kill(core.pid, 'SIGKILL');
    await core.exited;

    expect(await decodePixelHashes(await readFile(path))).toEqual(clip.pixelHashes);
  });

  test('stops when disk space is low, while the stream goes on', async ({ core, servers, directory }) => {
    await startRecording(core, servers, `${directory}/walk.ts`, Number.MAX_SAFE_INTEGER);

    expect(await core.waitForEvent('recordingStopped')).toMatchObject({ reason: 'lowDiskSpace' });
    await core.waitForEvent('stats', core.getEvents('stats').length);
    expect(core.getEvents('disconnected')).toEqual([]);
  });

  test('reports a directory that does not exist', async ({ core, servers, directory }) => {
    await startRecording(core, servers, `${directory}/missing/walk.ts`);
    expect(await core.waitForEvent('recordingStopped')).toMatchObject({
      reason: 'writeFailed',
      sizeBytes: 0,
    });
  });
});
