import { describe, expect } from 'vitest';
import { isSrtDataPacket } from '../../dev/network/packets';
import { CLIP_FRAME_COUNT, decodePixelHashes, encodeClip } from './support/clip';
import { PASSPHRASE, test } from './support/fixtures';
import { CELLULAR_ADDRESS, REPAIR_LATENCY_MS, WIFI_ADDRESS } from './support/test-core';

/** As in the sample configuration of SRS. */
const UNTIMED_DELIVERY = { tsbpdmode: 'false', tlpktdrop: 'false' };
const ACKACK_HEADER = 0x80060000;
const KEY_REQUEST_HEADER = 0xffff0003;
/** The first request and `SRT_MAX_KMRETRY` repeats. */
const LIBSRT_KEY_REQUEST_COUNT = 11;

async function expectWholeClips(listener, clip, loopCount) {
  const pixelHashes = await decodePixelHashes(await listener.waitForFrames(loopCount * CLIP_FRAME_COUNT));
  expect(pixelHashes.toSorted()).toEqual(Array(loopCount).fill(clip.pixelHashes).flat().toSorted());
}

describe.concurrent.each([true, false])('with bonding %s', (bonding) => {
  const startServer = async (servers, listener) =>
    bonding ? servers.startReceiver(listener.port) : listener;

  // The core allows for a handshake that is a tenth of the latency late, and another test could block the receiver for longer.
  test('no frame is lost when the buffer holds half the latency', { concurrent: false }, async ({
    core,
    servers,
    loopClip,
  }) => {
    const clip = await encodeClip('h264');
    // The clip takes about 130 packets a second.
    const listener = await servers.startListener({ socketOptions: { rcvbuf: String(520 * 1472) } });
    core.startStream({ port: (await startServer(servers, listener)).port, bonding, latencyMs: 8000 });
    await core.waitForEvent('connected');
    loopClip(clip);
    await expectWholeClips(listener, clip, 2);
  });

  test('a listener with timed delivery off plays on after an expired packet', async ({
    core,
    servers,
    loopClip,
  }) => {
    const listener = await servers.startListener({ socketOptions: UNTIMED_DELIVERY });
    const capture = await servers.startCapture((await startServer(servers, listener)).port);
    core.startStream({ port: capture.port, bonding, latencyMs: 1000 });
    loopClip(await encodeClip('h264'));
    await listener.waitForFrames(1);

    let lostSequenceNumber: number | undefined;
    capture.dropPackets((packet) => {
      if (isSrtDataPacket(packet) && packet.length > 1000) lostSequenceNumber ??= packet.readUInt32BE(0);
      return packet.readUInt32BE(0) === lostSequenceNumber;
    });
    await listener.waitForFrames(CLIP_FRAME_COUNT);
    expect(listener.connectionChanges).toEqual([true]);
  });
});

test.concurrent('a listener with timed delivery off gets packets of two links in order', async ({
  core,
  servers,
  loopClip,
}) => {
  const clip = await encodeClip('h264');
  const listener = await servers.startListener({ socketOptions: UNTIMED_DELIVERY });
  const emulator = await servers.startEmulator((await servers.startReceiver(listener.port)).port);
  emulator.setConditions(WIFI_ADDRESS, { delayMs: 15, lossPct: 3 });
  emulator.setConditions(CELLULAR_ADDRESS, { delayMs: 40 });
  core.startStream({ port: emulator.port, bonding: true, latencyMs: REPAIR_LATENCY_MS });
  loopClip(clip);
  await expectWholeClips(listener, clip, 1);
});

test.concurrent('each ACK gets one ACKACK, on the clock of the data', async ({ core, servers, loopClip }) => {
  const listener = await servers.startListener();
  const capture = await servers.startCapture(listener.port);
  core.startStream({ port: capture.port, latencyMs: 1000 });
  loopClip(await encodeClip('h264'));
  await listener.waitForFrames(1);

  const packets = await capture.takePackets();
  const firstDataPacket = packets.find(isSrtDataPacket);
  const ackAcks = packets.filter((packet) => packet.readUInt32BE(0) === ACKACK_HEADER);
  expect(ackAcks.map((packet) => packet.readUInt32BE(4))).toEqual(ackAcks.map((_, index) => index + 1));
  const getTimestampUs = (packet) => packet.readUInt32BE(8);
  expect(getTimestampUs(ackAcks[0]) - getTimestampUs(firstDataPacket)).toSatisfy(
    (elapsedUs) => elapsedUs > 0 && elapsedUs < 5_000_000,
  );
});

test.concurrent('a key refresh is repeated after libsrt has given up', async ({
  core,
  servers,
  loopClip,
}) => {
  const clip = await encodeClip('h264');
  const listener = await servers.startListener({ passphrase: PASSPHRASE });
  const capture = await servers.startCapture(listener.port);
  let requestCount = 0;
  capture.dropPackets(
    (packet) => packet.readUInt32BE(0) === KEY_REQUEST_HEADER && ++requestCount <= LIBSRT_KEY_REQUEST_COUNT,
  );
  // The new key is announced after 300 packets, and used after 600.
  core.startStream({ port: capture.port, passphrase: PASSPHRASE, keyRefreshPacketCount: 600 });
  loopClip(clip);
  await expectWholeClips(listener, clip, 2);
  expect(requestCount).toBeGreaterThan(LIBSRT_KEY_REQUEST_COUNT);
});
