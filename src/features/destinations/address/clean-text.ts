import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { decodePercentEscapes } from './query';

const PERCENT_ENCODED_LINK = /^[a-z]+%3a%2f%2f/i;
/** In HTML source and in JSON. */
const ESCAPED_AMPERSAND = /&amp;|\\u0026/gi;
const BACKSLASHED_DELIMITER = /:\\\/|\d\/?\\\?|\\&\w{1,30}\\?=/;
const BACKSLASH_ESCAPE = /\\([/?&=#!])/g;
/** A line wrap or a keyboard's automatic space: before `&name=`, between `&` and `name=`, or after `://`. */
const SPACE_AT_DELIMITER = /\s{1,20}(?=[?&]\s?\w{1,30}=)|([?&])\s{1,20}(?=\w{1,30}=)|(:\/\/) /g;
/** Left by pasting an address after typing its first characters. */
const REPEATED_SCHEME = /^srt(?:la)?:\/\/(?=[a-z]+:\/\/)/i;

/** Undoes what a web page, a shell, a JSON response or a mail program did to a link. */
export function cleanAddressText(text: string): string {
  let cleaned = trimPastedText(text).replace(ESCAPED_AMPERSAND, '&');
  if (PERCENT_ENCODED_LINK.test(cleaned)) cleaned = decodePercentEscapes(cleaned);
  // A backslash may belong to a passphrase, so it is an escape only if a delimiter has one too.
  if (BACKSLASHED_DELIMITER.test(cleaned)) cleaned = cleaned.replace(BACKSLASH_ESCAPE, '$1');
  return cleaned.replace(SPACE_AT_DELIMITER, '$1$2').replace(REPEATED_SCHEME, '');
}
