import { describe, expect } from 'vitest';
import { CLIP_FRAME_COUNT, decodePixelHashes, encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { CELLULAR_ADDRESS, REPAIR_LATENCY_MS, WIFI_ADDRESS } from './support/test-core';

describe.concurrent.each([true, false])('with bonding %s', (bonding) => {
  test('every frame decodes when the MTU shrinks to 1280 bytes', async ({ core, servers, loopClip }) => {
    const clip = await encodeClip('h264');
    const listener = await servers.startListener();
    const server = bonding ? await servers.startReceiver(listener.port) : listener;
    const emulator = await servers.startEmulator(server.port);
    emulator.setConditions(CELLULAR_ADDRESS, { mtuBytes: 1340 });
    core.startStream({ port: emulator.port, bonding, latencyMs: REPAIR_LATENCY_MS });
    loopClip(clip);
    await listener.waitForFrames(1);

    emulator.setConditions(WIFI_ADDRESS, { mtuBytes: 1280 });
    const pixelHashes = await decodePixelHashes(await listener.waitForFrames(CLIP_FRAME_COUNT));
    expect(new Set(pixelHashes)).toEqual(new Set(clip.pixelHashes));
  });
});
