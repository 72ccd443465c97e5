import { attempt } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { parseJson } from '../../lib/parsing/parse-json';

/** A PIN's length. A shorter value would match ordinary words. */
const MIN_SECRET_LENGTH = 4;
const URL_PATTERN = /\b(https?|wss?|srt|srtla|rtmps?|moblin|irlstreaming):\/\/\S+/gi;
const URL_HOST_PATTERN = /^[a-z]+:\/\/(?:[^/?#@]*@)?([^/?#:[]+)/i;
/** An IPv6 address may end in `::` or in an IPv4 address, but a single final colon is punctuation. */
const IP_ADDRESS_PATTERN =
  /\b([\da-f]{1,4}::?){0,6}\d{1,3}(\.\d{1,3}){3}\b|\b[\da-f]{1,4}(?=:[\da-f]{0,4}:)(::?[\da-f]{1,4}){0,7}(::)?/gi;

export interface Redactor {
  /** Each string of a JSON object is a secret too, and so is the host name of a URL. */
  addSecret(value: string): void;
  /** Removes the secrets, URLs, which hold tokens, and IP addresses, which locate a streamer. */
  redactText(text: string): string;
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}

/** An error may quote the JSON or the URL that held `secret`. */
function listEncodings(secret: string): string[] {
  const [, percentEncoded] = attempt(() => encodeURIComponent(secret));
  return [secret, JSON.stringify(secret).slice(1, -1), percentEncoded ?? secret];
}

export function createRedactor(): Redactor {
  const secrets = new Set<string>();
  return {
    addSecret: (value) => {
      const strings = [value, ...listStrings(parseJson(value))];
      const hostNames = strings.flatMap((text) => URL_HOST_PATTERN.exec(text)?.[1]?.toLowerCase() ?? []);
      for (const secret of [...strings, ...hostNames]) {
        if (secret.length < MIN_SECRET_LENGTH) continue;
        for (const encoding of listEncodings(secret)) secrets.add(encoding);
      }
    },
    redactText: (text) =>
      // The longest comes first, because it may contain a shorter one.
      [...secrets]
        .sort((first, second) => second.length - first.length)
        .reduce((redacted, secret) => redacted.replaceAll(secret, '[secret]'), text)
        .replace(URL_PATTERN, '$1://[address]')
        .replace(IP_ADDRESS_PATTERN, (match) => (ipaddr.isValid(match) ? '[address]' : match)),
  };
}
