import { compact, trim, trimEnd } from 'es-toolkit';
import { type Address, type AddressFailure, DEFAULT_RTMP_PORTS, type LinkEntry } from './address';
import { parseEndpoint } from './endpoint';
import { isValidStreamId } from './limits';
import { findPlatformKind, PLATFORMS, parsePlatformKey } from './platforms';
import { findHostWarning } from './value-warnings';

const URL_PARTS = /^(rtmps?):\/\/([^/?]*)\/*([^?]*)(.*)$/is;
/** As in Twitch's list of ingest servers. */
const KEY_PLACEHOLDER = /^[{<[].*[}>\]]$/;

interface RtmpPath {
  app: string;
  streamKey: string;
}

/** A final slash means that the URL has no key, unless it follows one that is recognizable. */
function removeSlashAfterKey(path: string): string {
  const trimmedPath = trimEnd(path, '/');
  const lastSegment = trimmedPath.slice(trimmedPath.lastIndexOf('/') + 1);
  return KEY_PLACEHOLDER.test(lastSegment) || parsePlatformKey(lastSegment) ? trimmedPath : path;
}

/** The key is the last segment with the query, which may hold a password. Servers get it undecoded. */
function splitPath(path: string, query: string, labelledKey: string | undefined): RtmpPath {
  const keyIndex = path.lastIndexOf('/') + 1;
  const app = path.slice(0, keyIndex);
  const streamKey = path.slice(keyIndex) + query;
  if (KEY_PLACEHOLDER.test(streamKey)) return { app, streamKey: labelledKey ?? '' };
  if (labelledKey && labelledKey !== streamKey) return { app: path, streamKey: labelledKey + query };
  const isOnlyApp = app === '' && query === '' && !parsePlatformKey(path);
  return isOnlyApp ? { app: path, streamKey: '' } : { app, streamKey };
}

/** Reads `rtmp[s]://host[:port]/app[/streamKey]`. */
export function parseRtmpUrl({ url, name, options }: LinkEntry): Address | AddressFailure {
  const [, scheme = '', authority = '', path = '', query = ''] = URL_PARTS.exec(url.trim()) ?? [];
  const protocol = scheme.toLowerCase() === 'rtmps' ? 'rtmps' : 'rtmp';
  const endpoint = parseEndpoint(authority, DEFAULT_RTMP_PORTS[protocol]);
  if ('error' in endpoint) return endpoint.error === 'listener-address' ? { error: 'bad-host' } : endpoint;

  const { app, streamKey } = splitPath(removeSlashAfterKey(path), query, options?.streamid);
  if (!isValidStreamId(streamKey)) return { error: 'stream-id-too-long' };
  const platformKind = findPlatformKind(endpoint.host);
  return {
    protocol,
    ...endpoint,
    app: trim(app, '/') || (platformKind ? PLATFORMS[platformKind].app : ''),
    streamId: streamKey || null,
    passphrase: null,
    latencyMs: null,
    keyLengthBytes: null,
    name: name?.trim() || null,
    warnings: compact([findHostWarning(endpoint.host)]),
  };
}
