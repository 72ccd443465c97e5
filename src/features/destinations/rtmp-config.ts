import type { RtmpServerConfig } from 'stream-engine';
import { findPlatformKind, PLATFORMS } from './address/platforms';
import { parseRtmpUrl } from './address/rtmp-url';

export function createRtmpConfig(url: string, streamKey: string): RtmpServerConfig {
  // With the placeholder, no segment of the application can be mistaken for a key.
  const address = parseRtmpUrl({ url: `${url}/{key}` });
  if ('error' in address) throw new Error(`url is not a valid RTMP address: ${address.error}`);
  const { host, port, app } = address;
  const protocol = address.protocol === 'rtmps' ? 'rtmps' : 'rtmp';
  if (app) return { protocol, host, port, app, streamKey };
  // An application with a query is secret, so the whole path is stored as the key.
  const [secretApp = '', ...keySegments] = streamKey.split('/');
  return { protocol, host, port, app: secretApp, streamKey: keySegments.join('/') };
}

/** Adds the parameter with which the host's platform keeps the channel offline, if it has one. */
export function addTestParameter(server: RtmpServerConfig): RtmpServerConfig {
  const kind = findPlatformKind(server.host);
  const parameter = kind && PLATFORMS[kind].testParameter;
  return parameter
    ? { ...server, streamKey: `${server.streamKey.replace(/\?.*/, '')}?${parameter}` }
    : server;
}
