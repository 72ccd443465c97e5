import { type Emote, getPlatformEmoteUrl } from '../emotes/emote';
import type { FindEmote } from '../emotes/emote-catalog';
import type { MessageContent, Platform } from '../events/chat-events';

/** Text, or emotes that are drawn on top of each other. */
export type LinePart = string | Emote[];

/** Splits a message at the platform's emotes, and at each whole word that `findEmote` knows. */
export function splitIntoParts(
  { text, emotes }: MessageContent,
  platform: Platform,
  findEmote?: FindEmote,
): LinePart[] {
  const parts: LinePart[] = [];
  let pendingText = '';

  function appendEmote(emote: Emote): void {
    const previousPart = parts.at(-1);
    if (emote.isZeroWidth && Array.isArray(previousPart) && !pendingText.trim()) previousPart.push(emote);
    else parts.push(pendingText, [emote]);
    pendingText = '';
  }

  function appendWords(words: string): void {
    for (const token of words.split(/(\s+)/)) {
      const emote = token && findEmote?.(token);
      if (emote) appendEmote(emote);
      else pendingText += token;
    }
  }

  let endOffset = 0;
  for (const { id, name, offset } of emotes) {
    appendWords(text.slice(endOffset, offset));
    appendEmote({ name, url: getPlatformEmoteUrl(platform, id) });
    endOffset = offset + name.length;
  }
  appendWords(text.slice(endOffset));
  return [...parts, pendingText].filter((part) => part !== '');
}
