import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { encodeMessage } from '../../dev/core/framing';
import { decodePixelHashes, encodeClip, playClip } from './support/clip';
import { PASSPHRASE, test } from './support/fixtures';
import { CELLULAR_ADDRESS, WIFI_ADDRESS } from './support/test-core';
import { waitFor } from './support/wait-for';

function startSender(flags) {
  const child = spawn('npm', ['run', '-s', 'send', '--', ...flags.split(/\s+/)]);
  const states = [];
  createInterface({ input: child.stdout }).on('line', (line) => {
    const event = JSON.parse(line);
    if (event.type === 'state') states.push(event.state);
  });
  const result = Promise.all([once(child, 'close'), text(child.stderr)]).then(([[exitCode], errorText]) => ({
    exitCode,
    errorText,
  }));
  return { input: child.stdin, states, result };
}

describe.concurrent('npm run send', () => {
  test('streams its input over bonded links and exits when the input ends', async ({ servers }) => {
    const clip = await encodeClip('h264');
    const listener = await servers.startListener({ passphrase: PASSPHRASE });
    const { port } = await servers.startReceiver(listener.port);
    const sender = startSender(
      `--url srtla://127.0.0.1:${port} --link wifi=${WIFI_ADDRESS} --link cellular=${CELLULAR_ADDRESS}
       --backup cellular --max-kbps 1000 --passphrase ${PASSPHRASE}`,
    );
    await waitFor(() => expect(sender.states).toContain('live'));
    const pushVideo = (data, timeUs) => sender.input.write(encodeMessage('video', data, timeUs));
    await playClip({ pushVideo, pushAudio: () => {} }, clip, { loopCount: 1 });
    const stream = await listener.waitForFrames(32);
    sender.input.end();

    expect(await decodePixelHashes(stream)).toEqual(clip.pixelHashes.slice(0, 32));
    expect(await sender.result).toEqual({ exitCode: 0, errorText: '' });
    expect(sender.states).toEqual(['connecting', 'live', 'idle']);
  });

  test('exits with the cause of a failed connection', async ({ servers }) => {
    const { port } = await servers.startListener({ passphrase: PASSPHRASE });
    const sender = startSender(`--url srt://127.0.0.1:${port} --passphrase anotherPass34`);
    expect(await sender.result).toEqual({ exitCode: 1, errorText: 'The stream failed: wrongPassphrase\n' });
  });

  test('exits with an error for input that is not framed', async ({ servers }) => {
    const sender = startSender(`--url srt://127.0.0.1:${(await servers.startListener()).port}`);
    sender.input.write('This text is not a frame.');
    expect(await sender.result).toEqual({
      exitCode: 1,
      errorText: expect.stringContaining('exceeds the limit'),
    });
  });
});
