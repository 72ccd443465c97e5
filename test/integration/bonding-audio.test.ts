import { describe, expect } from 'vitest';
import { encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { AUDIO_PID, readPackets } from './support/mpeg-ts';
import { CELLULAR_ADDRESS, REPAIR_LATENCY_MS, WIFI_ADDRESS } from './support/test-core';

const AUDIO_FRAME_MS = 1024 / 48;
const THROTTLED_DURATION_MS = 10_000;

describe.concurrent('at 300 kbps with no bitrate policy, a libsrt listener plays every audio packet', () => {
  for (const bonding of [true, false]) {
    test(bonding ? 'over SRTLA' : 'over plain SRT', async ({ core, servers, loopClip }) => {
      const clip = await encodeClip('h264');
      const listener = await servers.startListener();
      const server = bonding ? await servers.startReceiver(listener.port) : listener;
      const emulator = await servers.startEmulator(server.port);
      core.startStream({ port: emulator.port, bonding, latencyMs: REPAIR_LATENCY_MS });
      await core.waitForEvent('connected');
      loopClip(clip);
      await listener.waitForFrames(1);

      emulator.setConditions(WIFI_ADDRESS, { rateKbps: 300 });
      emulator.setConditions(CELLULAR_ADDRESS, { isUplinkCut: true });
      const frameCount = (REPAIR_LATENCY_MS + THROTTLED_DURATION_MS) / AUDIO_FRAME_MS;
      const stream = await listener.waitForStream('audio', frameCount);
      const packets = [...readPackets(stream, AUDIO_PID)];

      expect(core.getEvents('framesDropped')).not.toEqual([]);
      expect(packets.findIndex((packet, index) => packet.continuityCounter !== index % 16)).toBe(-1);
    });
  }
});
