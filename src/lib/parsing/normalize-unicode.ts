/** Above any valid host, name or number. Normalization takes quadratic time on a run of combining marks. */
const MAX_NORMALIZED_LENGTH = 500;

/** The NFKC form of `text`. Text longer than `MAX_NORMALIZED_LENGTH` is returned unchanged. */
export function normalizeUnicode(text: string): string {
  return text.length > MAX_NORMALIZED_LENGTH ? text : text.normalize('NFKC');
}
