import { normalizeUnicode } from './normalize-unicode';
import { trimPastedText } from './trim-pasted-text';

/** Zero to nine in Arabic, Persian, Devanagari, Bengali and Burmese. A number pad may have no others. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯၀၁၂၃၄၅၆၇၈၉';
const LOCAL_DIGIT = new RegExp(`[${LOCAL_DIGITS}]`, 'g');
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
/** U+066C is the Arabic thousands separator. */
const GROUP_SEPARATOR = /[\s\u066c]/g;
const DASH_OR_MINUS_SIGN = /[\u2010-\u2015\u2212]/g;

/** Converts digits and dashes to ASCII, and removes spaces and the invisible characters that come with a paste. */
export function normalizeDigits(text: string): string {
  return normalizeUnicode(trimPastedText(text))
    .replace(GROUP_SEPARATOR, '')
    .replace(DASH_OR_MINUS_SIGN, '-')
    .replace(LOCAL_DIGIT, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}
