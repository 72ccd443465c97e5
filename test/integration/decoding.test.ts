import { describe, expect } from 'vitest';
import {
  CLIP_FRAME_COUNT,
  decodePixelHashes,
  encodeClip,
  measureSyncErrorMs,
  splitBuffer,
} from './support/clip';
import { test } from './support/fixtures';
import { waitFor } from './support/wait-for';

const START_CODE = new RegExp(`${'\0'}{2,3}${'\x01'}`);

/** If a process group with a stopped member is orphaned, all its members get SIGHUP, the test runner included. */
const testWithDetachedCore = test.extend({ isCoreDetached: true });

function joinWithLengthPrefixes(nalUnits) {
  return Buffer.concat(
    nalUnits.flatMap((nalUnit) => {
      const prefix = Buffer.alloc(4);
      prefix.writeUInt32BE(nalUnit.length);
      return [prefix, nalUnit];
    }),
  );
}

async function connectBonded(core, servers, overrides?) {
  const listener = await servers.startListener();
  const receiver = await servers.startReceiver(listener.port);
  core.startStream({ port: receiver.port, bonding: true }, overrides);
  await core.waitForEvent('connected');
  return listener;
}

describe.concurrent('ffmpeg decodes what the listener receives', () => {
  test.for(['h264', 'hevc'])(
    '%s arrives pixel for pixel, with audio in sync',
    async (videoCodec, { core, servers, loopClip }) => {
      const clip = await encodeClip(videoCodec);
      const listener = await connectBonded(core, servers, { videoCodec });
      loopClip(clip);

      const stream = await listener.waitForFrames(CLIP_FRAME_COUNT);
      expect(await decodePixelHashes(stream)).toEqual(clip.pixelHashes);
      expect(await measureSyncErrorMs(stream, clip)).toBeLessThan(40);
    },
  );

  test('length-prefixed frames need their parameter sets only once', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const accessUnits = clip.videoFrames.map((frame) => splitBuffer(frame, START_CODE));
    const isParameterSet = (nalUnit) => [7, 8].includes(nalUnit[0] & 0x1f);
    const listener = await connectBonded(core, servers);
    core.pushVideo(joinWithLengthPrefixes(accessUnits[0].filter(isParameterSet)), 0);
    loopClip({
      ...clip,
      videoFrames: accessUnits.map((nalUnits) =>
        joinWithLengthPrefixes(nalUnits.filter((unit) => !isParameterSet(unit))),
      ),
    });

    expect(await decodePixelHashes(await listener.waitForFrames(CLIP_FRAME_COUNT))).toEqual(clip.pixelHashes);
  });

  testWithDetachedCore(
    'the stream resumes after a suspension that outlasts the connection',
    async ({ core, servers, loopClip }) => {
      const clip = await encodeClip('h264');
      const listener = await connectBonded(core, servers);
      process.kill(core.pid, 'SIGSTOP');
      try {
        await waitFor(() => expect(listener.connectionChanges).toEqual([true, false]));
      } finally {
        process.kill(core.pid, 'SIGCONT');
      }
      await waitFor(() => expect(listener.connectionChanges).toEqual([true, false, true]));
      await core.waitForEvent('capacity', core.getEvents('capacity').length);
      loopClip(clip);
      await core.waitForEvent('connected', 1);

      expect(await decodePixelHashes(await listener.waitForFrames(32))).toEqual(
        clip.pixelHashes.slice(0, 32),
      );
    },
  );

  // Reported against another product: https://github.com/eerimoq/moblin/issues/65
  test('video that arrives 500 ms late stays in sync', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const listener = await connectBonded(core, servers);
    loopClip(clip, { videoDelayUs: 500_000 });

    expect(await measureSyncErrorMs(await listener.waitForFrames(CLIP_FRAME_COUNT), clip)).toBeLessThan(40);
  });
});
