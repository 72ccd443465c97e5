import { expect } from 'vitest';
import { startRtmpListener } from '../../dev/network/rtmp-listener';
import { decodePixelHashes, encodeClip, playClip } from './support/clip';
import { test } from './support/fixtures';
import { waitFor } from './support/wait-for';

test('ffmpeg’s RTMP server gets the first frame and the last one before Stop', async ({
  core,
  servers,
  onTestFinished,
}) => {
  const clip = await encodeClip('h264');
  const chunks = [];
  const connectionChanges = [];
  const listener = await startRtmpListener({
    onData: (data) => chunks.push(data),
    onConnectionChange: (isConnected) => connectionChanges.push(isConnected),
  });
  onTestFinished(listener.close);
  core.startRtmpStream({ port: (await servers.startTcpEmulator(listener.port)).port });
  await core.waitForEvent('connected');
  await playClip(core, clip, { loopCount: 1 });
  core.stopStream();

  await waitFor(() => expect(connectionChanges).toEqual([true, false]));
  expect(await decodePixelHashes(Buffer.concat(chunks))).toEqual(clip.pixelHashes);
});
