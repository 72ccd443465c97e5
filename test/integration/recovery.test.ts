import { describe, expect } from 'vitest';
import { CLIP_FRAME_COUNT, decodePixelHashes, encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { CELLULAR_ADDRESS, NETWORKS, REPAIR_LATENCY_MS, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

async function startBondedStream({ core, servers, loopClip }, { latencyMs = 2000, ...receiverOptions } = {}) {
  const clip = await encodeClip('h264');
  const listener = await servers.startListener();
  const receiver = await servers.startReceiver(listener.port, receiverOptions);
  const emulator = await servers.startEmulator(receiver.port);
  emulator.setConditions(CELLULAR_ADDRESS, { delayMs: 30 });
  core.startStream({ port: emulator.port, bonding: true, latencyMs });
  await core.waitForEvent('connected');
  loopClip(clip);
  await listener.waitForFrames(1);
  return { clip, listener, receiver, emulator };
}

async function expectNoLostFrame({ clip, listener }) {
  const stream = await listener.waitForFrames(2 * CLIP_FRAME_COUNT);
  expect(await decodePixelHashes(stream)).toEqual([...clip.pixelHashes, ...clip.pixelHashes]);
}

async function expectCleanSecondConnection(listener) {
  await waitFor(() => expect(listener.connectionChanges).toEqual([true, false, true]));
  listener.discardStream();
  expect(await decodePixelHashes(await listener.waitForFrames(32))).toHaveLength(32);
}

describe.concurrent('the stream', () => {
  test('loses no frame when Wi-Fi is cut, with padded replies and NAKs on one link', async ({
    core,
    servers,
    loopClip,
  }) => {
    const stream = await startBondedStream(
      { core, servers, loopClip },
      { latencyMs: REPAIR_LATENCY_MS, padsReplies: true, nakRouting: 'latestLink' },
    );
    stream.emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: true, isDownlinkCut: true });
    await expectNoLostFrame(stream);
  });

  test('loses no frame when a NAT rebinds Wi-Fi', async ({ core, servers, loopClip }) => {
    const stream = await startBondedStream({ core, servers, loopClip }, { latencyMs: REPAIR_LATENCY_MS });
    stream.emulator.rebind(WIFI_ADDRESS);
    await expectNoLostFrame(stream);
  });

  test('resumes with a keyframe after the receiver restarts', async ({ core, servers, loopClip }) => {
    const { receiver, listener } = await startBondedStream({ core, servers, loopClip });
    receiver.restart();
    await expectCleanSecondConnection(listener);
  });

  test('resumes with a keyframe after an outage that outlasts the link timeout', async ({
    core,
    servers,
    loopClip,
  }) => {
    const { emulator, listener } = await startBondedStream(
      { core, servers, loopClip },
      { linkTimeoutMs: 4000 },
    );
    for (const address of [WIFI_ADDRESS, CELLULAR_ADDRESS])
      emulator.setConditions(address, { isUplinkCut: true });
    await waitFor(() => expect(listener.connectionChanges).toEqual([true, false]));
    emulator.setConditions(CELLULAR_ADDRESS, { isUplinkCut: false });
    await expectCleanSecondConnection(listener);
  });

  test('follows the default route when bonding is off', async ({ core, servers, loopClip }) => {
    const listener = await servers.startListener();
    const emulator = await servers.startEmulator(listener.port);
    core.startStream({ port: emulator.port });
    loopClip(await encodeClip('h264'));
    await listener.waitForFrames(1);

    emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: true, isDownlinkCut: true });
    emulator.setDefaultLink(CELLULAR_ADDRESS);
    core.send({ type: 'setNetworks', networks: [{ ...NETWORKS[1], isDefault: true }] });
    await expectCleanSecondConnection(listener);
  });
});
