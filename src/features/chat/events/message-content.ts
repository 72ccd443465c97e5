import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { EmoteRange, MessageContent } from './chat-events';

const MAX_TEXT_CODE_POINTS = 500;
const MAX_AUTHOR_CODE_POINTS = 50;
/** Chat clients append U+034F or U+E0000 to get a repeated message past the duplicate filter. */
const BLANK = '(?:\\s|\u034f|\u{e0000})';
/** The lookbehind keeps the search linear. */
const TRAILING_BLANKS = new RegExp(`(?<!${BLANK})${BLANK}+$`);
const HEX_COLOR = /^#[0-9a-f]{6}$/i;

/** Cuts at a grapheme boundary, so no emoji or accented letter is split. */
export function truncateText(text: string, maxCodePoints = MAX_TEXT_CODE_POINTS): string {
  if (text.length <= maxCodePoints) return text;
  let codePointCount = 0;
  let endOffset = 0;
  for (const grapheme of splitGraphemes(text)) {
    codePointCount += Array.from(grapheme).length;
    if (codePointCount > maxCodePoints) break;
    endOffset += grapheme.length;
  }
  return text.slice(0, endOffset);
}

export function normalizeContent(fullText: string, emotes: EmoteRange[]): MessageContent {
  const text = truncateText(fullText).replace(TRAILING_BLANKS, '');
  return { text, emotes: emotes.filter(({ offset, name }) => offset + name.length <= text.length) };
}

export function normalizeAuthor(name: string): string {
  return truncateText(name.trim(), MAX_AUTHOR_CODE_POINTS);
}

/** For comparison only. Kick's links write a name's underscores as hyphens. */
export function normalizeUserName(name: string): string {
  return name.toLowerCase().replaceAll('-', '_');
}

export function parseColor(value: string | undefined): string | null {
  return value !== undefined && HEX_COLOR.test(value) ? value : null;
}
