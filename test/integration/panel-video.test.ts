import { describe, expect } from 'vitest';
import { decodePixelHashes, encodeClip } from './support/clip';
import { test } from './support/fixtures';
import { openSocket } from './support/panel';
import { waitFor } from './support/wait-for';

const FRAME_INTERVAL_US = 33_334;
/** An H.264 filler NAL unit, which makes the clip overflow the socket buffers of a client that does not read. */
const FILLER = Buffer.concat([
  Buffer.from('000000010c', 'hex'),
  Buffer.alloc(100_000, 0xff),
  Buffer.of(0x80),
]);

async function startServer(core) {
  core.send({ type: 'startPanel', address: '127.0.0.1', port: 0, pageHtml: '' });
  return new URL(`http://127.0.0.1:${(await core.waitForEvent('panelListening')).port}`);
}

async function connectVideoClient(core, url) {
  const socket = await openSocket(url);
  const messages: Buffer[] = [];
  socket.on('message', (data) => messages.push(data));
  socket.send('{}');
  const { clientId } = await core.waitForEvent('panelMessage', core.getEvents('panelMessage').length);
  core.send({ type: 'admitPanelClient', clientId });
  core.send({ type: 'startOutput', outputId: clientId, kind: 'panelVideo', clientId });
  return { socket, messages, clientId };
}

/** Pushes the clip no faster than `client` receives it. */
async function pushClip(core, videoFrames, client) {
  const keyframeInterval = 16;
  const fragmentsPerInterval = 6;
  for (const [index, frame] of [...videoFrames, videoFrames[0]].entries()) {
    core.pushVideo(frame, index * FRAME_INTERVAL_US);
    if (index > 0 && index % keyframeInterval === 0)
      await waitFor(() =>
        expect(client.messages.length).toBe(1 + (index / keyframeInterval) * fragmentsPerInterval),
      );
  }
}

describe.concurrent('the panel’s video', () => {
  test.for(['h264', 'hevc'])('has every %s frame unchanged', async (videoCodec, { core }) => {
    const clip = await encodeClip(videoCodec);
    core.startMedia({ videoCodec });
    const client = await connectVideoClient(core, await startServer(core));
    await pushClip(core, clip.videoFrames, client);
    expect(await decodePixelHashes(Buffer.concat(client.messages), 'mp4')).toEqual(clip.pixelHashes);
  });

  test('skips frames for a client that stops reading, and none for another', async ({ core }) => {
    const frames = (await encodeClip('h264')).videoFrames.map((frame) => Buffer.concat([frame, FILLER]));
    core.startMedia();
    const url = await startServer(core);
    const slowClient = await connectVideoClient(core, url);
    const client = await connectVideoClient(core, url);
    slowClient.socket.pause();
    await pushClip(core, frames, client);

    core.send({ type: 'sendPanelMessage', clientIds: [slowClient.clientId], text: 'end' });
    slowClient.socket.resume();
    await waitFor(() => expect(slowClient.messages.at(-1)?.length).toBe('end'.length));
    expect(slowClient.messages.length).toBeLessThan(client.messages.length / 2);
  });
});
