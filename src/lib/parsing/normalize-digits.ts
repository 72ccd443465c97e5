import { normalizeUnicode } from './normalize-unicode';
import { trimPastedText } from './trim-pasted-text';

/** Zero to nine in Arabic, Persian and Devanagari. A phone's number pad in those languages has no others. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९';
const LOCAL_DIGIT = new RegExp(`[${LOCAL_DIGITS}]`, 'g');
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Converts digits to ASCII, and removes spaces and the invisible characters that come with a paste. */
export function normalizeDigits(text: string): string {
  return normalizeUnicode(trimPastedText(text))
    .replace(/\s/g, '')
    .replace(LOCAL_DIGIT, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}
