import { z } from 'zod';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { formatHost, parseEndpoint } from './endpoint';

const DEFAULT_OBS_PORT = 4455;
const MAX_TEXT_LENGTH = 2000;
const OBS_ADDRESS = /^(?:(obswss?|wss?|https?):\/\/)?([^/]+)(\/.*)?$/i;

/** An obs-websocket 5 server. */
export const obsConfigSchema = z.object({
  url: z.string().regex(/^wss?:\/\/\S+$/),
  password: z.string(),
  /** The scene that OBS shows during Privacy. */
  privacySceneName: z.string().optional(),
});

export type ObsConfig = z.infer<typeof obsConfigSchema>;

/** Reads a host, a WebSocket or web URL, or OBS's QR code, whose path is the password without escapes. */
export function parseObsAddress(text: string): ObsConfig | undefined {
  const match = text.length <= MAX_TEXT_LENGTH && OBS_ADDRESS.exec(trimPastedText(text));
  if (!match) return undefined;
  const [, scheme = 'ws', authority = '', path = ''] = match;
  const isSecure = /(wss|https)$/i.test(scheme);
  // On Android, opening a WebSocket to a malformed host throws in native code.
  const endpoint = parseEndpoint(authority, isSecure ? 443 : DEFAULT_OBS_PORT);
  if ('error' in endpoint) return undefined;
  const origin = `${isSecure ? 'wss' : 'ws'}://${formatHost(endpoint.host)}:${endpoint.port}`;
  const config = /^obs/i.test(scheme)
    ? { url: origin, password: path.slice(1) }
    : { url: origin + path.replace(/#.*/, ''), password: '' };
  return obsConfigSchema.safeParse(config).data;
}
