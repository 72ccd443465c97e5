import { describe, expect } from 'vitest';
import { CLIP_FRAME_COUNT, decodePixelHashes, encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { CELLULAR_ADDRESS, NETWORKS, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

async function startPlainStream({ core, servers, loopClip }, networks, defaultLinkAddress) {
  const listener = await servers.startListener();
  const emulator = await servers.startEmulator(listener.port);
  emulator.setDefaultLink(defaultLinkAddress);
  core.send({ type: 'setNetworks', networks });
  core.startStream({ port: emulator.port });
  loopClip(await encodeClip('h264'));
  await listener.waitForFrames(1);
  return { listener, emulator };
}

describe.concurrent('plain SRT', () => {
  test('moves to cellular when Wi-Fi stops answering', async ({ core, servers, loopClip }) => {
    const { listener, emulator } = await startPlainStream(
      { core, servers, loopClip },
      NETWORKS,
      WIFI_ADDRESS,
    );
    emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: true, isDownlinkCut: true });
    await waitFor(() => expect(listener.connectionChanges).toEqual([true, false, true]));
    listener.discardStream();
    expect(await decodePixelHashes(await listener.waitForFrames(32))).toHaveLength(32);
  });

  test('keeps its connection on cellular when Wi-Fi appears', async ({ core, servers, loopClip }) => {
    const networks = [{ ...NETWORKS[1], isDefault: true }];
    const { listener, emulator } = await startPlainStream(
      { core, servers, loopClip },
      networks,
      CELLULAR_ADDRESS,
    );
    emulator.setDefaultLink(WIFI_ADDRESS);
    core.send({ type: 'setNetworks', networks: NETWORKS });
    await listener.waitForFrames(CLIP_FRAME_COUNT);
    expect(listener.connectionChanges).toEqual([true]);
  });

  test('uses the default route when that is a VPN', async ({ core, servers, loopClip }) => {
    const networks = [{ ...NETWORKS[0], isDefault: false }];
    // The emulator's second link stands in for the tunnel.
    const { listener, emulator } = await startPlainStream(
      { core, servers, loopClip },
      networks,
      CELLULAR_ADDRESS,
    );
    emulator.setConditions(WIFI_ADDRESS, { isUplinkCut: true });
    await listener.waitForFrames(CLIP_FRAME_COUNT);
    expect(listener.connectionChanges).toEqual([true]);
  });
});
