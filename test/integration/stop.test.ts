import { describe, expect } from 'vitest';
import { getPacketType, PACKET_TYPES } from '../../dev/network/packets';
import { encodeClip, playClip } from './support/clip';
import { test } from './support/fixtures';
import { NETWORKS } from './support/test-core';
import { waitFor } from './support/wait-for';

/** Stops the stream, feeds the core a whole clip, and returns the types of the packets before and after the stop. */
async function stopAndKeepEncoding(core, capture) {
  core.stopStream();
  // Commands run in order, so this echo shows that `stop` has run.
  core.send({ type: 'setNetworks', networks: NETWORKS });
  await core.waitForEvent('networks', 1);
  const typesUntilStop = (await capture.takePackets()).map(getPacketType);
  await playClip(core, await encodeClip('h264'), { loopCount: 1 });
  return {
    lastType: typesUntilStop.at(-1),
    typesAfterStop: (await capture.takePackets()).map(getPacketType),
  };
}

describe.for([{ bonding: true }, { bonding: false }])(
  'Stop with bonding $bonding',
  { concurrent: true },
  ({ bonding }) => {
    async function connectThroughCapture(core, servers) {
      const listener = await servers.startListener();
      const server = bonding ? await servers.startReceiver(listener.port) : listener;
      const capture = await servers.startCapture(server.port);
      core.startStream({ port: capture.port, bonding });
      await core.waitForEvent('connected');
      return { listener, capture };
    }

    test('while connecting, sends nothing more', async ({ core, servers }) => {
      const capture = await servers.startSilentServer();
      core.startStream({ port: capture.port, bonding });
      await core.waitForEvent('stats');

      expect(await stopAndKeepEncoding(core, capture)).toEqual({
        lastType: expect.any(Number),
        typesAfterStop: [],
      });
    });

    test('while live, sends the shutdown and nothing more', async ({ core, servers, loopClip }) => {
      const { listener, capture } = await connectThroughCapture(core, servers);
      loopClip(await encodeClip('h264'));
      await listener.waitForFrames(1);

      expect(await stopAndKeepEncoding(core, capture)).toEqual({
        lastType: PACKET_TYPES.srtShutdown,
        typesAfterStop: [],
      });
      await waitFor(() => expect(listener.connectionChanges).toEqual([true, false]));
    });

    test('while reconnecting, sends the shutdown and nothing more', async ({ core, servers }) => {
      const { capture } = await connectThroughCapture(core, servers);
      capture.dropReplies();
      await core.waitForEvent('disconnected');

      expect(await stopAndKeepEncoding(core, capture)).toEqual({
        lastType: PACKET_TYPES.srtShutdown,
        typesAfterStop: [],
      });
    });

    test('by closing the input, sends the shutdown and exits cleanly', async ({ core, servers }) => {
      const { capture } = await connectThroughCapture(core, servers);
      await core.close();

      expect(await core.exited).toBe(0);
      expect(getPacketType((await capture.takePackets()).at(-1))).toBe(PACKET_TYPES.srtShutdown);
    });
  },
);
