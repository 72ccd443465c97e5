import { compact, partition } from 'es-toolkit';
import { truncateText } from '../chat/events/message-content';
import type { SourcedPost } from '../chat/history/chat-history';
import { createChatLine } from '../chat/overlay/chat-line';
import type { LinePart } from '../chat/overlay/line-parts';

/** About 7 s of speech, so that one message does not outlast the posts that wait behind it. */
const MAX_MESSAGE_CODE_POINTS = 100;
const MIN_SPAM_EMOTE_COUNT = 4;
const LINK = /:\/\/|[a-z\d]\.[a-z]{2,}(?![a-z])/i;
const EMOJI = /\p{So}/gu;
/** Engines read out symbols by name, and may take text in brackets as markup. */
const UNSPOKEN_CHARACTERS = /[^\p{L}\p{N}\p{M}\p{Sc}.,!?:;'’%&+\-、。！？]/gu;
const ALPHANUMERIC = /[\p{L}\p{N}]/u;
const REPEATED_CHARACTER = /(\D)\1{3,}/gu;
const CHEERMOTE = /^[a-z]+\d+$/i;

function listWords(text: string): string[] {
  return text
    .split(/\s+/)
    .filter((token) => !LINK.test(token))
    .flatMap((token) => token.replace(UNSPOKEN_CHARACTERS, ' ').split(' '))
    .filter((word) => ALPHANUMERIC.test(word))
    .map((word) => word.replace(REPEATED_CHARACTER, '$1$1'));
}

function getMessageText(parts: LinePart[], isCheer: boolean): string {
  const [texts, emotes] = partition(parts, (part) => typeof part === 'string');
  const text = texts.join(' ');
  const words = listWords(text)
    .filter((word) => !(isCheer && CHEERMOTE.test(word)))
    .filter((word, index, all) => word.toLowerCase() !== all[index - 1]?.toLowerCase());
  const emoteCount = emotes.length + (text.match(EMOJI)?.length ?? 0);
  const isEmoteSpam = emoteCount >= MIN_SPAM_EMOTE_COUNT && emoteCount > words.length;
  return isEmoteSpam ? '' : truncateText(words.join(' '), MAX_MESSAGE_CODE_POINTS);
}

/** The post without links, emotes and repetition. Undefined if nothing is left to say. */
export function getSpokenText({ post, origin }: SourcedPost): string | undefined {
  const author = listWords(post.author).join(' ');
  const { headline, parts } = createChatLine(0, { ...post, author }, origin);
  const isCheer = post.type === 'message' && post.isPaid;
  const message = getMessageText(parts, isCheer);
  if (isCheer) return compact([`${author}: ${headline}`, message]).join('. ');
  if (headline) return compact([headline, message]).join('. ');
  return message ? `${author}: ${message}` : undefined;
}
