import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { inject } from 'vitest';
import { findFreeTcpPort } from '../../../dev/network/tcp';
import { findFreeUdpPort } from '../../../dev/network/udp';
import { startServerProcess } from './server-process';

/** Both servers take only this key, in the app `live`. */
export const STREAM_KEY = 'madeUpKey123';

/** MediaMTX with RTMP and RTMPS. It checks the key after 2 s of media. A new publisher replaces the previous one. */
export async function startMediaMtxRtmp(directory: string, certificateName = 'trusted') {
  const [port, tlsPort, srtPort] = [
    await findFreeTcpPort(),
    await findFreeTcpPort(),
    await findFreeUdpPort(),
  ];
  const config = {
    rtsp: false,
    hls: false,
    webrtc: false,
    srtAddress: `127.0.0.1:${srtPort}`,
    rtmpAddress: `127.0.0.1:${port}`,
    rtmpsAddress: `127.0.0.1:${tlsPort}`,
    rtmpEncryption: 'optional',
    rtmpServerKey: path.join(inject('certificateDirectory'), `${certificateName}.key`),
    rtmpServerCert: path.join(inject('certificateDirectory'), `${certificateName}.pem`),
    authInternalUsers: [
      { user: 'any', permissions: [{ action: 'read' }, { action: 'publish', path: `live/${STREAM_KEY}` }] },
    ],
    paths: { all_others: {} },
  };
  await writeFile(path.join(directory, 'mediamtx.yml'), JSON.stringify(config));
  const server = await startServerProcess(['mediamtx'], directory, 'mediamtx (conda-forge or Homebrew)');
  await server.waitForLog('[SRT] listener opened');
  return {
    ...server,
    port,
    tlsPort,
    // By SRT, because ffmpeg before 6.1 cannot read H.265 from RTMP.
    playbackUrl: `srt://127.0.0.1:${srtPort}?streamid=read:live/${STREAM_KEY}`,
    waitForPublisher: () => server.waitForLog('is publishing to path'),
  };
}

/** Answers nginx's `on_publish` request. */
async function startKeyServer() {
  const server = createServer(async (request, response) => {
    const streamKey = new URLSearchParams(await text(request)).get('name');
    response.writeHead(streamKey === STREAM_KEY ? 200 : 403).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`, close: () => server.close() };
}

/** nginx-rtmp. It checks the key at `publish`, and refuses a second publisher. */
export async function startNginxRtmp(directory: string, requestedPort?: number) {
  const port = requestedPort ?? (await findFreeTcpPort());
  const keyServer = await startKeyServer();
  await writeFile(
    path.join(directory, 'nginx.conf'),
    `load_module /usr/lib/nginx/modules/ngx_rtmp_module.so;
     daemon off; master_process off; pid nginx.pid; error_log stderr info;
     events {}
     rtmp {
       access_log off;
       server {
         listen 127.0.0.1:${port};
         application live { live on; wait_video on; on_publish ${keyServer.url}; }
       }
     }`,
  );
  const command = ['/usr/sbin/nginx', '-e', 'stderr', '-p', directory, '-c', 'nginx.conf'];
  const server = await startServerProcess(command, directory, 'nginx and libnginx-mod-rtmp');
  await server.waitForLog('event method');
  return {
    ...server,
    port,
    playbackUrl: `rtmp://127.0.0.1:${port}/live/${STREAM_KEY}`,
    waitForPublisher: () => server.waitForLog('publish: name='),
    close: () => server.close().finally(keyServer.close),
  };
}
