/** Soft hyphens, zero-width characters, direction marks and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Removes what a copy adds without the user seeing it. */
export function trimPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}
