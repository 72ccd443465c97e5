import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { expect } from '@playwright/test';
import { noop } from 'es-toolkit';
import { OBSWebSocket } from 'obs-websocket-js/json';
import which from 'which';
import type { Receiver } from '../../../dev/server/receiver';

const PASSWORD = 'obs-password';
const CONFIG_FILES = {
  'global.ini': `[General]\nFirstRun=true\n[BasicWindow]\nPreviewEnabled=false
[OBSWebSocket]\nFirstLoad=false\nServerEnabled=true\nAuthRequired=true\nServerPassword=${PASSWORD}\n`,
  'basic/profiles/Untitled/basic.ini': `[General]\nName=Untitled
[Video]\nBaseCX=320\nBaseCY=180\nOutputCX=320\nOutputCY=180\nFPSType=1\nFPSInt=5\n`,
};
/** In the namespace, ffmpeg stands in for the platform that OBS streams to. */
const PLATFORM_URL = 'rtmp://127.0.0.1:1935/live';
const NAMESPACE_SCRIPT = `ip link set lo up
socat UNIX-LISTEN:websocket.sock,fork TCP:localhost:4455 &
ffmpeg -listen 1 -i ${PLATFORM_URL}/key -c copy -f null - &
xvfb-run -a obs --multi`;

/** Real OBS, with the received stream in a Media Source. It listens on every interface, so it gets a network namespace. */
export async function startObsStudio(receiver: Receiver) {
  for (const program of ['obs', 'socat', 'xvfb-run']) which.sync(program);
  const directory = mkdtempSync(path.join(tmpdir(), 'obs-'));
  for (const [name, text] of Object.entries(CONFIG_FILES)) {
    const filePath = path.join(directory, 'obs-studio', name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
  }
  const child = spawn(
    'unshare',
    ['--map-root-user', '--net', '--pid', '--kill-child', 'sh', '-c', NAMESPACE_SCRIPT],
    {
      cwd: directory,
      env: { ...process.env, HOME: directory, XDG_CONFIG_HOME: directory },
      stdio: 'ignore',
    },
  );
  const exited = once(child, 'exit');
  const mediaPath = path.join(directory, 'media.sock');
  const mediaServer = createServer((socket) => {
    socket.on('error', noop).on(
      'close',
      receiver.events.on('data', (data) => socket.write(data)),
    );
  }).listen(mediaPath);
  const proxy = createServer((socket) =>
    pipeline(socket, connect(path.join(directory, 'websocket.sock')), socket, noop),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const address = `127.0.0.1:${proxy.address().port}`;
  const client = new OBSWebSocket();

  return {
    client,
    mediaServer,
    qrCodeText: `obsws://${address}/${PASSWORD}`,
    setUpScenes: async () => {
      await expect(() => client.connect(`ws://${address}`, PASSWORD)).toPass();
      // OBS creates its first scene after its server has started.
      await expect(() => client.call('GetSceneItemList', { sceneName: 'Scene' })).toPass();
      await client.call('CreateScene', { sceneName: 'BRB' });
      await client.call('CreateInput', {
        sceneName: 'Scene',
        inputName: 'Phone',
        inputKind: 'ffmpeg_source',
        inputSettings: { is_local_file: false, input: `unix:${mediaPath}`, input_format: 'mpegts' },
      });
      await client.call('SetStreamServiceSettings', {
        streamServiceType: 'rtmp_custom',
        streamServiceSettings: { server: PLATFORM_URL, key: 'key' },
      });
    },
    /** The color of the Media Source's top left corner. */
    readSourceColor: async () => {
      const sizePx = 8;
      const request = { sourceName: 'Phone', imageFormat: 'ppm', imageWidth: sizePx, imageHeight: sizePx };
      const { imageData } = await client.call('GetSourceScreenshot', request);
      const [red, green, blue] = Buffer.from(imageData.split(',')[1], 'base64').subarray(-3 * sizePx ** 2);
      return { red, green, blue };
    },
    close: async () => {
      child.kill('SIGKILL');
      await exited;
      proxy.close();
      mediaServer.close();
      rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
