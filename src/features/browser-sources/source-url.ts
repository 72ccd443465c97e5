import { trimPastedText } from '../../lib/parsing/trim-pasted-text';

export const MAX_URL_LENGTH = 8000;
const MAX_HOSTNAME_LENGTH = 253;
const MAX_PORT = 65_535;

/** What chat apps and mail put around a link. The lookbehind keeps the search linear. */
const LINK_WRAPPING = /^[\s"'“‘<]+|(?<![\s"'”’>])[\s"'”’>]+$/g;
/** A colon followed by digits starts a port, not a path. */
const SCHEME = /^([a-z][a-z0-9+.-]*):(?!\d+([/?#\s]|$))/i;
const WEB_URL = /^https?:\/\/(?:[^\s/?#@\\]*@)?((\[[0-9a-f:.]+\]|[^\s/?#:@\\[\]]+)(?::(\d+))?)(?:[/?#].*)?$/i;
/** An address after `=` or `?` is a parameter of the first. */
const SECOND_URL = /[^=?]https?:\/\//i;
/** Servers on the local network rarely have certificates. */
const LOCAL_HOST = /^(localhost|[a-z0-9-]+:\d+|[^/?#:]+\.local|\d+\.\d+\.\d+\.\d+)([:/?#\s]|$)/i;
const DOTTED_HOST = /^[^\s/?#]+\.[^\s/?#]/;
const NOT_AN_ADDRESS = 'Enter a web address, such as https://example.com/alerts, or paste HTML';

/** The host and port. They identify a source without the token in its path, query or login. */
export function getUrlHost(url: string): string {
  return WEB_URL.exec(url)?.[1]?.toLowerCase() ?? '';
}

export function getUrlOrigin(url: string): string {
  return `${url.slice(0, url.indexOf(':'))}://${getUrlHost(url)}/`;
}

function findUrlError(url: string): string | undefined {
  if (SECOND_URL.test(url)) return 'This holds two addresses. Paste only one';
  if (/\s/.test(url))
    return 'The address has a space in it. Remove the words after it, or write the space as %20';
  const [, , hostname, port = '80'] = WEB_URL.exec(url) ?? [];
  if (!hostname || hostname.length > MAX_HOSTNAME_LENGTH) return NOT_AN_ADDRESS;
  return Number(port) < 1 || Number(port) > MAX_PORT ? `The port must be from 1 to ${MAX_PORT}` : undefined;
}

export function parseSourceUrl(text: string): { url: string } | { error: string } {
  if (text.length > MAX_URL_LENGTH)
    return { error: `The address is longer than ${MAX_URL_LENGTH} characters` };
  const link = trimPastedText(text)
    .replace(LINK_WRAPPING, '')
    .replace(/[\r\n\t]/g, '');
  const scheme = SCHEME.exec(link)?.[1]?.toLowerCase();
  if (scheme && scheme !== 'http' && scheme !== 'https') {
    return { error: 'Only http:// and https:// addresses can be loaded' };
  }
  const isLocal = LOCAL_HOST.test(link);
  if (!scheme && !isLocal && !DOTTED_HOST.test(link)) return { error: NOT_AN_ADDRESS };
  const url = scheme ? scheme + link.slice(scheme.length) : `${isLocal ? 'http' : 'https'}://${link}`;
  const error = findUrlError(url);
  return error ? { error } : { url };
}
