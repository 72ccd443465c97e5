import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { findFreeUdpPort } from '../../../dev/network/udp';
import { waitFor } from './wait-for';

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

  const child = spawn('mediamtx', [configPath], { cwd: directory, stdio: ['ignore', 'pipe', 'inherit'] });
  await once(child, 'spawn').catch(() => {
    throw new Error('Missing system package: mediamtx (conda-forge or Homebrew)');
  });
  const exited = once(child, 'exit');
  let log = '';
  child.stdout.on('data', (chunk) => {
    log += chunk;
  });
  return {
    port,
    waitForLog: (text: string) => waitFor(() => expect(log).toContain(text)),
    close: async () => {
      child.kill();
      await exited;
    },
  };
}
