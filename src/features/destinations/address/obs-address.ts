import { z } from 'zod';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';

const DEFAULT_OBS_PORT = 4455;
const MAX_TEXT_LENGTH = 2000;
const OBS_ADDRESS = /^(?:(obswss?|wss?|https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(?::(\d{1,5}))?(\/.*)?$/i;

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
  const [, scheme = 'ws', host = '', portText, path = ''] = match;
  const isSecure = /(wss|https)$/i.test(scheme);
  const port = Number(portText ?? (isSecure ? 443 : DEFAULT_OBS_PORT));
  if (port < 1 || port > 65_535) return undefined;
  const origin = `${isSecure ? 'wss' : 'ws'}://${host.toLowerCase()}:${port}`;
  const config = /^obs/i.test(scheme)
    ? { url: origin, password: path.slice(1) }
    : { url: origin + path, password: '' };
  return obsConfigSchema.safeParse(config).data;
}
