import { compact } from 'es-toolkit';
import type { Address, AddressFailure, LinkEntry } from './address';
import { parseEndpoint } from './endpoint';
import { parseSrtOptions } from './srt-options';
import { findHostWarning, findLatencyWarning, findStreamIdWarning } from './value-warnings';

/** The query may start with `&`, as when an option is appended to an address that had none. */
const URL_PARTS = /^([a-z][a-z\d+.-]*):\/\/([^/?&]*)([^?&]*)[?&]?(.*)$/is;

export function parseSrtUrl({ url, name, options: defaults }: LinkEntry): Address | AddressFailure {
  const [, scheme, authority = '', path = '', query = ''] = URL_PARTS.exec(url.trim()) ?? [];
  const protocol = scheme?.toLowerCase();
  if (protocol === undefined) return { error: 'missing-scheme' };
  if (protocol !== 'srt' && protocol !== 'srtla') return { error: 'unsupported-scheme' };

  const endpoint = parseEndpoint(authority);
  if ('error' in endpoint) return endpoint;
  const options = parseSrtOptions(query, defaults);
  if ('error' in options) return options;
  // SRT never sends the path. Without a stream id, it is probably a key written the RTMP way.
  if (/[^/]/.test(path) && !options.streamId) return { error: 'unexpected-path' };

  const warnings = compact([
    ...options.warnings,
    findHostWarning(endpoint.host),
    findStreamIdWarning(options.streamId ?? ''),
    findLatencyWarning(options.latencyMs ?? 0),
  ]);
  return { protocol, ...endpoint, ...options, name: name?.trim() || null, warnings };
}
