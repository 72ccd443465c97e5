import { z } from 'zod';
import { normalizeUnicode } from '../../../lib/parsing/normalize-unicode';

const MAX_PORT = 65_535;
const MAX_HOST_LENGTH = 253;
const HOST_AND_PORT = /^(?:\[([^\]]*)\]|([^:]*))(?::(.*))?$/;
/** Underscores are not standard, but resolvers accept them and dynamic DNS names contain them. */
const HOST_NAME = /^(?:\w[\w-]{0,62}\.)*\w[\w-]{0,62}\.?$/;
const NUMERIC_LAST_LABEL = /(?:^|\.)\d+\.?$/;
const UNBRACKETED_IPV6 = /^(?:[\da-f]{0,4}:){2}[\da-f:.]*$/;
/** How OBS, ffmpeg, srt-live-transmit and VLC write "every interface". */
const WILDCARD_AUTHORITY = /^(?:0\.0\.0\.0|\[::0?\]|[@*]?):\d+$/;

export interface Endpoint {
  /** In lower case. An IPv6 address has no brackets. */
  host: string;
  port: number;
}

export type EndpointError =
  'listener-address' | 'login-unsupported' | 'ipv6-needs-brackets' | 'bad-host' | 'missing-port' | 'bad-port';

function isValidHost(host: string): boolean {
  if (host.length > MAX_HOST_LENGTH) return false;
  return NUMERIC_LAST_LABEL.test(host) ? z.regexes.ipv4.test(host) : HOST_NAME.test(host);
}

export function isLoopbackHost(host: string): boolean {
  return /^(?:localhost|127\.[\d.]+|::1)$/.test(host);
}

export function formatHost(host: string): string {
  return host.includes(':') ? `[${host}]` : host;
}

/** Reads `host:port`, or only `host` if `defaultPort` is given. */
export function parseEndpoint(text: string, defaultPort?: number): Endpoint | { error: EndpointError } {
  // NFKC converts the full-width digits and punctuation of East Asian keyboards.
  const authority = normalizeUnicode(text).toLowerCase();
  if (WILDCARD_AUTHORITY.test(authority)) return { error: 'listener-address' };
  if (authority.includes('@')) return { error: 'login-unsupported' };
  if (UNBRACKETED_IPV6.test(authority)) return { error: 'ipv6-needs-brackets' };

  const [, ipv6Address, hostName = '', portText = defaultPort?.toString()] =
    HOST_AND_PORT.exec(authority) ?? [];
  const isValid = ipv6Address === undefined ? isValidHost(hostName) : z.regexes.ipv6.test(ipv6Address);
  if (!isValid) return { error: 'bad-host' };
  if (!portText) return { error: 'missing-port' };
  const port = Number(portText);
  if (!/^\d+$/.test(portText) || port < 1 || port > MAX_PORT) return { error: 'bad-port' };
  return { host: ipv6Address ?? hostName, port };
}
