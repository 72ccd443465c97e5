import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findFreeUdpPort } from '../../../dev/network/udp';
import { startServerProcess } from './server-process';

/** MediaMTX has an SRT implementation of its own, in Go. It takes the stream id `publish:live`. */
export async function startMediaMtx(directory: string, passphrase: string) {
  const port = await findFreeUdpPort();
  const configPath = path.join(directory, 'mediamtx.yml');
  const config = {
    rtsp: false,
    rtmp: false,
    hls: false,
    webrtc: false,
    srtAddress: `127.0.0.1:${port}`,
    paths: { live: { srtPublishPassphrase: passphrase } },
  };
  await writeFile(configPath, JSON.stringify(config));

  const server = await startServerProcess(
    ['mediamtx', configPath],
    directory,
    'mediamtx (conda-forge or Homebrew)',
  );
  await server.waitForLog('listener opened');
  return { ...server, port };
}
