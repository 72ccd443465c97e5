import { parsePlatformKey } from '../address/platforms';

const MIN_PASTE_LENGTH = 4;
const ADDRESS_SCHEME = /(?:rtmps?|srt(?:la)?|moblin|larix):\/\//i;

function getInsertedText(previous: string, next: string): string {
  const sharedLimit = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < sharedLimit && previous[prefixLength] === next[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLimit &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return next.slice(prefixLength, next.length - suffixLength);
}

/**
 * Whether an edit of the URL field was a paste, for which React Native has no event. A keyboard
 * inserts one character or one suggested word, never a run of text with a URL's delimiters.
 */
export function isPaste(previous: string, next: string): boolean {
  const inserted = getInsertedText(previous, next);
  return inserted.length >= MIN_PASTE_LENGTH && /[:=%]/.test(inserted);
}

/** The platform key or address that an edit pasted, if any. Other text belongs to the edited field. */
export function findPastedDestination(previous: string, next: string): string | undefined {
  const inserted = getInsertedText(previous, next);
  if (inserted.length < MIN_PASTE_LENGTH) return undefined;
  // A paste over a selection can share its ends with the old text, and `inserted` then lacks them.
  const isInsertion = previous.length + inserted.length === next.length;
  const candidates = isInsertion ? [inserted, next] : [next, inserted];
  return candidates.find((text) => ADDRESS_SCHEME.test(text) || parsePlatformKey(text));
}
