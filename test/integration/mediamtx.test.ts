import { describe, expect } from 'vitest';
import { getPacketType, isSrtDataPacket, PACKET_TYPES } from '../../dev/network/packets';
import { encodeClip } from './support/clip';
import { decodeVideo, runFfmpeg } from './support/ffmpeg';
import { PASSPHRASE, test } from './support/fixtures';
import { NETWORKS, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

const TIMESTAMP_OFFSET = 8;
const PUBLISHER = { passphrase: PASSPHRASE, streamId: 'publish:live', latencyMs: 500 };

describe.concurrent('MediaMTX', () => {
  // MediaMTX would add that time to the delay, which the `deadlines` benchmark measures.
  test('gets timestamps that exclude the time for which it was unreachable', async ({
    core,
    servers,
    loopClip,
  }) => {
    const clip = await encodeClip('h264');
    const server = await servers.startMediaMtx();
    const capture = await servers.startCapture(server.port);
    let reachedAtMs: number | undefined;
    capture.dropPackets(() => {
      if (core.getEvents('stats').length >= 4) reachedAtMs ??= performance.now();
      return reachedAtMs === undefined;
    });
    core.send({ type: 'setNetworks', networks: [NETWORKS[0]] });
    core.startStream({ ...PUBLISHER, port: capture.port });
    await core.waitForEvent('connected');

    loopClip(clip);
    await server.waitForLog('is publishing');
    const lastPacket = (await capture.takePackets()).findLast(isSrtDataPacket);
    expect(lastPacket.readUInt32BE(TIMESTAMP_OFFSET) / 1000).toBeLessThan(performance.now() - reachedAtMs);
  });

  test.for(['h264', 'hevc'] as const)(
    'passes the padding of %s on to its readers',
    async (videoCodec, { core, servers, loopClip }) => {
      const server = await servers.startMediaMtx();
      loopClip(await encodeClip(videoCodec));
      const bitrates = { bitrateKbps: 3000, minBitrateKbps: 3000, maxBitrateKbps: 3000 };
      core.startStream({ ...PUBLISHER, port: server.port, latencyMs: 2000 }, { videoCodec, ...bitrates });
      await server.waitForLog('is publishing');

      // Padding follows the measured capacity, which takes longer to rise on a busy machine.
      const video = await waitFor(async () => {
        const { output } = await runFfmpeg(
          `-analyzeduration 1000000 -i srt://127.0.0.1:${server.port}?streamid=read:live -frames:v 60 -c copy -f ${videoCodec} -`,
        );
        // The clip itself has 600 kbps.
        expect((output.length * 8) / 2000).toBeGreaterThan(2000);
        return output;
      });
      expect(await decodeVideo(video, videoCodec)).toHaveLength(60);
    },
  );

  test('gets a shutdown for the old connection after an outage', async ({ core, servers }) => {
    const server = await servers.startMediaMtx();
    const capture = await servers.startCapture(server.port);
    const emulator = await servers.startEmulator(capture.port);
    core.send({ type: 'setNetworks', networks: [NETWORKS[0]] });
    core.startStream({ ...PUBLISHER, port: emulator.port });
    await core.waitForEvent('connected');

    emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: true, isDownlinkCut: true });
    await core.waitForEvent('stats', core.getEvents('stats').length + 6);
    emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: false, isDownlinkCut: false });
    await core.waitForEvent('capacity', core.getEvents('capacity').length);
    expect((await capture.takePackets()).map(getPacketType)).toContain(PACKET_TYPES.srtShutdown);
  });
});
