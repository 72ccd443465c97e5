import { attempt } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { normalizeDigits } from '../../../lib/parsing/normalize-digits';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { portSchema } from './messages';
import { MAX_PASSWORD_LENGTH } from './password';

export const DEFAULT_PORT = 7777;
const PASSWORD_SEPARATOR = '#password=';
/** Above any pairing code. */
const MAX_TEXT_LENGTH = 1000;

export interface StreamerEndpoint {
  /** IPv4. */
  address: string;
  port: number;
}

export const pairingSchema = z.object({
  address: z.ipv4(),
  port: portSchema,
  password: z
    .string()
    .min(1, 'Enter the streamer’s password')
    .max(MAX_PASSWORD_LENGTH, `Enter at most ${MAX_PASSWORD_LENGTH} characters`),
});
/** What a relay needs to join a streamer. */
export type Pairing = z.infer<typeof pairingSchema>;

export function formatStreamerUrl({ address, port }: StreamerEndpoint): string {
  return `ws://${address}:${port}`;
}

/** Accepts the URL with or without its scheme and port, and with the commas of a decimal keypad. */
export function parseStreamerUrl(text: string): StreamerEndpoint | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const url = normalizeDigits(trimPastedText(text)).replaceAll(',', '.');
  const [, address = '', portText] = /^(?:ws:\/\/)?([\d.]+)(?::(\d+))?\/?$/i.exec(url) ?? [];
  const port = portSchema.safeParse(Number(portText ?? DEFAULT_PORT)).data;
  return port && ipaddr.IPv4.isValidFourPartDecimal(address) ? { address, port } : undefined;
}

export function formatPairingCode(pairing: Pairing): string {
  return formatStreamerUrl(pairing) + PASSWORD_SEPARATOR + encodeURIComponent(pairing.password);
}

export function parsePairingCode(text: string): Pairing | undefined {
  const [url = '', encodedPassword = ''] = trimPastedText(text).split(PASSWORD_SEPARATOR);
  const [, password] = attempt(() => decodeURIComponent(encodedPassword));
  return pairingSchema.safeParse({ ...parseStreamerUrl(url), password }).data;
}
