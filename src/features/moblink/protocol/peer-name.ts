import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';

/** In code points. Moblin truncates names to the same length. */
export const MAX_NAME_LENGTH = 30;

/** One line of visible text, or `fallback` if `name` has none. */
export function sanitizePeerName(name: string, fallback: string): string {
  const line = trimPastedText(name).replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ');
  return [...line.trim()].slice(0, MAX_NAME_LENGTH).join('').trim() || fallback;
}
