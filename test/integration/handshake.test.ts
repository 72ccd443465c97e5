import { describe, expect } from 'vitest';
import { getPacketType, PACKET_TYPES } from '../../dev/network/packets';
import { decodePixelHashes, encodeClip } from './support/clip';
import { parseFrameHashes, runFfmpeg } from './support/ffmpeg';
import { PASSPHRASE, test } from './support/fixtures';
import { waitFor } from './support/wait-for';

const EXTENSION_TYPES = { keyMaterial: 3, streamId: 5 };
const CONCLUSION_TYPE = -1;

/** The extensions follow the 64 fixed bytes of a handshake: a type, a length in 32-bit words, the contents. */
function findHandshakeExtension(packets, extensionType) {
  for (const packet of packets.filter((packet) => getPacketType(packet) === PACKET_TYPES.srtHandshake)) {
    for (let offset = 64; offset < packet.length;) {
      const endOffset = offset + 4 + 4 * packet.readUInt16BE(offset + 2);
      if (packet.readUInt16BE(offset) === extensionType) return packet.subarray(offset + 4, endOffset);
      offset = endOffset;
    }
  }
}

const isConclusion = (packet) =>
  getPacketType(packet) === PACKET_TYPES.srtHandshake && packet.readInt32BE(36) === CONCLUSION_TYPE;

describe.concurrent('the SRT handshake', () => {
  // Reported against another product: https://github.com/eerimoq/moblin/issues/15
  test('carries the whole of a stream id with # , and =', async ({ core, servers }) => {
    const streamId = '#!::r=live/walk,m=publish';
    const capture = await servers.startCapture((await servers.startListener()).port);
    core.startStream({ port: capture.port, streamId });
    await core.waitForEvent('connected');

    const words = findHandshakeExtension(await capture.takePackets(), EXTENSION_TYPES.streamId);
    expect(words.swap32().toString().replaceAll('\0', '')).toBe(streamId);
  });

  // Reported against another product: https://github.com/eerimoq/moblin/issues/406
  test('a passphrase with a 32-byte key reaches a default listener', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const listener = await servers.startListener({ passphrase: PASSPHRASE });
    const capture = await servers.startCapture(listener.port);
    core.startStream({ port: capture.port, passphrase: PASSPHRASE, keyLengthBytes: 32 });
    await core.waitForEvent('connected');
    loopClip(clip);

    const keyMaterial = findHandshakeExtension(await capture.takePackets(), EXTENSION_TYPES.keyMaterial);
    expect(keyMaterial[15] * 4).toBe(32);
    expect(await decodePixelHashes(await listener.waitForFrames(32))).toEqual(clip.pixelHashes.slice(0, 32));
  });

  // Like OBS, this listener answers no second request once it has accepted one, and sends only keepalives.
  test('is repeated if the listener’s last answer is lost', async ({ core, servers }) => {
    const capture = await servers.startCapture((await servers.startListener()).port);
    capture.dropFirstReply(isConclusion);
    core.startStream({ port: capture.port });
    const outcome = await waitFor(() => {
      const event = core.events.find(({ type, isRetrying }) => type === 'connected' || isRetrying === false);
      expect(event).toBeDefined();
      return event;
    });
    expect(outcome).toMatchObject({ type: 'connected' });
  });

  test('reports the larger of the two latencies', async ({ core, servers }) => {
    core.startStream({ port: (await servers.startListener({ latencyMs: 3000 })).port, latencyMs: 500 });
    expect(await core.waitForEvent('connected')).toMatchObject({ latencyMs: 3000 });
  });

  test('MediaMTX takes a publish with a passphrase and a stream id', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const server = await servers.startMediaMtx();
    core.startStream({ port: server.port, passphrase: PASSPHRASE, streamId: 'publish:live' });
    loopClip(clip);
    await server.waitForLog("is publishing to path 'live'");

    const { output } = await runFfmpeg(
      `-analyzeduration 500000 -i srt://127.0.0.1:${server.port}?streamid=read:live&latency=1000000
       -map 0:v -frames:v 32 -fps_mode passthrough -f framemd5 -`,
    );
    const pixelHashes = parseFrameHashes(output).map((frame) => frame.pixelHash);
    const firstIndex = clip.pixelHashes.indexOf(pixelHashes[0]);
    expect(pixelHashes).toHaveLength(32);
    expect(pixelHashes).toEqual(
      [...clip.pixelHashes, ...clip.pixelHashes].slice(firstIndex, firstIndex + 32),
    );
  });
});
