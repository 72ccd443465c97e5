import { z } from 'zod';
import { trimPastedText } from '../../lib/parsing/trim-pasted-text';
import { sourceRoleSchema } from './source-role';

export const MAX_URL_LENGTH = 8000;
export const MAX_HTML_LENGTH = 500_000;
export const MAX_NAME_LENGTH = 60;

export type SourceContent = { url: string; html?: undefined } | { html: string; url?: undefined };

export const sourceContentSchema = z.union([z.object({ url: z.string() }), z.object({ html: z.string() })]);

const HTML_TAG = /<(!doctype|!--|[a-z][a-z0-9-]*[\s/>])/i;
/** What chat apps and mail put around a link. The lookbehind keeps the search linear. */
const LINK_WRAPPING = /^[\s"'“‘<]+|(?<![\s"'”’>])[\s"'”’>]+$/g;
/** A colon followed by digits starts a port, not a path. */
const SCHEME = /^([a-z][a-z0-9+.-]*):(?!\d+([/?#]|$))/i;
const WEB_URL =
  /^https?:\/\/(?:[^\s/?#@\\]*@)?((?:\[[0-9a-f:.]+\]|[^\s/?#:@\\[\]]+)(?::\d{1,5})?)(?:[/?#].*)?$/i;
/** Servers on the local network rarely have certificates. */
const LOCAL_HOST = /^(localhost|[a-z0-9-]+:\d+|[^/?#:]+\.local|\d+\.\d+\.\d+\.\d+)([:/?#]|$)/i;
const DOTTED_HOST = /^[^\s/?#]+\.[^\s/?#]/;

/** The host and port. They identify a source without the token in its path, query or login. */
export function getUrlHost(url: string): string {
  return WEB_URL.exec(url)?.[1]?.toLowerCase() ?? '';
}

export function getUrlOrigin(url: string): string {
  return `${url.slice(0, url.indexOf(':'))}://${getUrlHost(url)}/`;
}

export function getDefaultName({ url }: SourceContent): string {
  return url ? getUrlHost(url) : 'Custom HTML';
}

function parseUrl(text: string): SourceContent | { error: string } {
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
  const url = scheme ? scheme + link.slice(scheme.length) : `${isLocal ? 'http' : 'https'}://${link}`;
  if (!WEB_URL.test(url) || !(scheme || isLocal || DOTTED_HOST.test(link))) {
    return { error: 'Enter a web address, such as https://example.com/alerts, or paste HTML' };
  }
  return { url: url.replaceAll(' ', '%20') };
}

/** Reads a pasted web address or HTML document. */
export function parseSourceContent(text: string): SourceContent | { error: string } {
  const trimmed = text.trim();
  if (!HTML_TAG.test(trimmed) || /^[a-z]+:\S/i.test(trimmed)) return parseUrl(trimmed);
  if (trimmed.length > MAX_HTML_LENGTH)
    return { error: `The HTML is longer than ${MAX_HTML_LENGTH} characters` };
  return { html: trimmed };
}

export const sourceFormSchema = z.object({
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
  role: sourceRoleSchema.optional(),
  content: z.string().transform((text, context) => {
    const content = parseSourceContent(text);
    if (!('error' in content)) return content;
    context.addIssue(content.error);
    return z.NEVER;
  }),
});

export type SourceInput = z.output<typeof sourceFormSchema>;
