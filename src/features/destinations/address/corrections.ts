import { z } from 'zod';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import type { Address } from './address';
import { cleanAddressText } from './clean-text';
import { isLoopbackHost, parseEndpoint } from './endpoint';

const SCHEME_AND_HOST = /(srt(?:la)?:\/\/)(\[[\da-f:.]{0,45}\]|[^\s:/?]{0,253})(:\d+)/i;
const LISTENER_MODE = /([?&]mode=)(?:listener|server)/gi;

export function addScheme(text: string, protocol: Address['protocol']): string {
  return `${protocol}://${trimPastedText(text)}`;
}

/**
 * The host in a listener's URL. Empty if a phone could not reach it there, as with 0.0.0.0, and
 * undefined if `text` holds no plain URL.
 */
export function findListenerHost(text: string): string | undefined {
  const match = SCHEME_AND_HOST.exec(cleanAddressText(text));
  if (!match) return undefined;
  const endpoint = parseEndpoint(`${match[2]}${match[3]}`);
  return 'error' in endpoint || isLoopbackHost(endpoint.host) ? '' : endpoint.host;
}

/** The URL that calls the listener at `hostText`, with the same port and options. Undefined for a bad host. */
export function convertListenerToCaller(text: string, hostText: string): string | undefined {
  const host = trimPastedText(hostText);
  const urlHost = z.regexes.ipv6.test(host) ? `[${host}]` : host;
  if ('error' in parseEndpoint(`${urlHost}:1`)) return undefined;
  return cleanAddressText(text)
    .replace(SCHEME_AND_HOST, (_match, scheme, _host, port) => `${scheme}${urlHost}${port}`)
    .replace(LISTENER_MODE, '$1caller');
}
