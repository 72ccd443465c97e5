import { readFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { CLIP_DURATION_US, CLIP_FRAME_COUNT, decodePixelHashes, encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { readDurationMs } from './support/mp4';
import { AUDIO_PID, readPackets, VIDEO_PID } from './support/mpeg-ts';
import { CELLULAR_ADDRESS, MEDIA_ID, NETWORKS, STREAM_OUTPUT_ID, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

/** The core emits one stats event a second. */
function waitForStats(core, eventCount) {
  return core.waitForEvent('stats', core.getEvents('stats').length + eventCount - 1);
}

async function startHeldStream({ core, servers, loopClip, directory }) {
  const clip = await encodeClip('h264');
  const listener = await servers.startListener();
  const recordingPath = `${directory}/walk.mp4`;
  core.startStream({ port: listener.port, latencyMs: 500 }, { holdAfterOutageMs: 6000 });
  await core.waitForEvent('connected');
  core.send({ type: 'setNetworks', networks: [] });
  await waitForStats(core, 8);
  core.startRecording(recordingPath);
  loopClip(clip);
  core.send({ type: 'setNetworks', networks: NETWORKS });
  await core.waitForEvent('outputHeld');
  return { clip, listener, recordingPath };
}

describe.concurrent('after a long outage', () => {
  test('the server gets frames only after releaseOutput', async ({ core, servers, loopClip, directory }) => {
    const { listener } = await startHeldStream({ core, servers, loopClip, directory });
    await waitForStats(core, 2);
    const stream = Buffer.concat(listener.chunks);
    expect([...readPackets(stream, VIDEO_PID), ...readPackets(stream, AUDIO_PID)]).toEqual([]);

    core.send({ type: 'releaseOutput', outputId: STREAM_OUTPUT_ID });
    expect(await decodePixelHashes(await listener.waitForFrames(32))).toHaveLength(32);
  });

  test('the recording has the frames that are held', async ({ core, servers, loopClip, directory }) => {
    const { clip, recordingPath } = await startHeldStream({ core, servers, loopClip, directory });
    await waitFor(async () =>
      expect(await readDurationMs(recordingPath)).toBeGreaterThanOrEqual(CLIP_DURATION_US / 1000),
    );
    core.send({ type: 'stopMedia' });
    await core.waitForEvent('recordingStopped');
    const pixelHashes = await decodePixelHashes(await readFile(recordingPath), 'mp4');
    expect(pixelHashes.slice(0, CLIP_FRAME_COUNT)).toEqual(clip.pixelHashes);
  });
});

describe.concurrent.each([true, false])('with bonding %s', (bonding) => {
  test('the stream stays disconnected while only control packets pass', async ({
    core,
    servers,
    loopClip,
  }) => {
    const clip = await encodeClip('h264');
    const listener = await servers.startListener();
    const server = bonding ? await servers.startReceiver(listener.port) : listener;
    const emulator = await servers.startEmulator(server.port);
    const setDataBlocked = (isDataBlocked) => {
      for (const address of [WIFI_ADDRESS, CELLULAR_ADDRESS])
        emulator.setConditions(address, { isDataBlocked });
    };
    core.startStream({ port: emulator.port, bonding });
    loopClip(clip);
    await listener.waitForFrames(1);

    const connectedCount = core.getEvents('connected').length;
    setDataBlocked(true);
    await waitForStats(core, 15);
    expect(core.getEvents('connected')).toHaveLength(connectedCount);
    expect(core.getEvents('stats').at(-1).links[0].lossPct).toBe(100);

    setDataBlocked(false);
    await core.waitForEvent('connected', connectedCount);
  });
});

test.concurrent('a stream without frames reports both tracks, with its mediaId', async ({
  core,
  servers,
}) => {
  core.startStream({ port: (await servers.startListener()).port });
  expect(await core.waitForEvent('tracksChanged')).toEqual({
    type: 'tracksChanged',
    stalledTracks: ['video', 'audio'],
    mediaId: MEDIA_ID,
  });
});
