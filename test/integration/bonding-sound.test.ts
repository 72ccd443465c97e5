import { describe, expect } from 'vitest';
import { encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { CELLULAR_ADDRESS, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

const TS_PACKET_BYTES = 188;
const AUDIO_PID = 0x101;
const TEN_SECONDS_OF_AUDIO_FRAMES = 469;

function readAudioHeaders(stream: Buffer) {
  const headers: { isFrameStart: boolean; continuityCounter: number }[] = [];
  for (let offset = 0; offset < stream.length; offset += TS_PACKET_BYTES) {
    const header = stream.readUInt32BE(offset);
    if (((header >> 8) & 0x1fff) !== AUDIO_PID) continue;
    headers.push({ isFrameStart: (header & 0x400000) !== 0, continuityCounter: header & 0xf });
  }
  return headers;
}

describe.concurrent('with no bitrate policy running, the sound stays whole at 300 kbps', () => {
  for (const bonding of [true, false]) {
    test(bonding ? 'over SRTLA' : 'over plain SRT', async ({ core, servers, loopClip }) => {
      const clip = await encodeClip('h264');
      const listener = await servers.startListener();
      const server = bonding ? await servers.startReceiver(listener.port) : listener;
      const emulator = await servers.startEmulator(server.port);
      core.startStream({ port: emulator.port, bonding });
      await core.waitForEvent('connected');
      loopClip(clip);
      await listener.waitForFrames(1);

      emulator.setConditions(WIFI_ADDRESS, { rateKbps: 300 });
      emulator.setConditions(CELLULAR_ADDRESS, { isUplinkCut: true });
      const headers = await waitFor(() => {
        const received = readAudioHeaders(Buffer.concat(listener.chunks));
        expect(received.filter((header) => header.isFrameStart).length).toBeGreaterThan(
          TEN_SECONDS_OF_AUDIO_FRAMES,
        );
        return received;
      });

      expect(core.getEvents('framesDropped')).not.toEqual([]);
      expect(headers.findIndex((header, index) => header.continuityCounter !== index % 16)).toBe(-1);
    });
  }
});
