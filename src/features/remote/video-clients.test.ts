import { expect, test } from 'vitest';
import { launchTestPanel, TEST_PIN } from '../../../test/stand-ins/panel';
import { MAX_VIDEO_CLIENT_COUNT } from './video-clients';

const VIDEO_REQUEST = { pin: TEST_PIN, video: true };

async function launchLiveWithVideoClient(request = VIDEO_REQUEST) {
  const app = await launchTestPanel();
  await app.goLive();
  const client = await app.connectClient(request);
  return { ...app, client, outputId: app.core.getStartedOutputs('panelVideo')[0]?.outputId };
}

test('a video client gets the format and no status', async () => {
  const { client, runtime } = await launchLiveWithVideoClient();
  runtime.privacy.setMuted(true);
  expect(client.getMessages()).toEqual([{ type: 'video', mimeType: expect.stringContaining('avc1') }]);
});

test.each([
  { pin: '0000', video: true },
  { token: 'expired', video: true },
  { video: true },
  { pin: TEST_PIN },
])('%o gets no video', async (request) => {
  expect((await launchLiveWithVideoClient(request)).outputId).toBeUndefined();
});

test('a new PIN stops the video and closes its connection', async () => {
  const { client, core, runtime, outputId } = await launchLiveWithVideoClient();
  await runtime.remote.pin.savePin('2468');
  expect(core.getCommands('stopOutput')).toEqual([{ type: 'stopOutput', outputId }]);
  expect(client.isClosed()).toBe(true);
});

test('a closed connection stops its output', async () => {
  const { client, core, outputId } = await launchLiveWithVideoClient();
  client.disconnect();
  expect(core.getCommands('stopOutput')).toEqual([{ type: 'stopOutput', outputId }]);
});

test('a video client cannot run commands', async () => {
  const { client, runtime } = await launchLiveWithVideoClient();
  await client.sendRequest({ pin: TEST_PIN, cmd: 'stop' });
  expect(runtime.session.status.getState().state).toBe('live');
});

test('watching does not start the encoders', async () => {
  const { connectClient, core } = await launchTestPanel();
  expect((await connectClient(VIDEO_REQUEST)).getMessages()).toEqual([{ type: 'video' }]);
  expect(core.getCommands('startMedia')).toEqual([]);
});

test('a waiting client gets video once the stream starts', async () => {
  const { connectClient, core, goLive } = await launchTestPanel();
  await connectClient(VIDEO_REQUEST);
  await goLive();
  expect(core.getStartedOutputs('panelVideo')).toHaveLength(1);
});

test('a video client past the limit is refused', async () => {
  const { connectClient } = await launchTestPanel();
  for (let count = 0; count < MAX_VIDEO_CLIENT_COUNT; count++) await connectClient(VIDEO_REQUEST);
  expect((await connectClient(VIDEO_REQUEST)).getMessages()).toMatchObject([
    { reason: 'tooManyVideoClients' },
  ]);
});
