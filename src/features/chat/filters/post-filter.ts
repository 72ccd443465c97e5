import { getAppCommandText } from '../events/app-command';
import type { ChatPost } from '../events/chat-events';
import { normalizeUserName } from '../events/message-content';
import type { FilterRules } from './filter-rules';

/** Twitch starts a reply with the parent's `@name`. */
const COMMAND = /^\s*(?:@\S+ )?![\p{L}\p{N}]/u;
const INVISIBLE_CHARACTERS = /\p{Cf}|\u034f|\ufe0f/gu;
/** Each is a token: punctuation, emoji, and Thai, Lao, kana and Han, which put no space between words. */
const SINGLE_CHARACTER_TOKEN = /[^\p{L}\p{N}\p{M}\s]|[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff]/gu;
/** In a tokenized term. Removing it with its spaces lets that end match inside a word. */
const WILDCARD = /^ \* | \* $/g;

export type PostFilter = (post: ChatPost) => boolean;

/** Puts one space around each token, so that a substring search matches whole words only. */
function tokenizeText(text: string): string {
  const spacedText = text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(SINGLE_CHARACTER_TOKEN, ' $& ');
  return ` ${spacedText} `.replace(/\s+/g, ' ');
}

/** All of a post's text that a user chose. */
function getVisibleText(post: ChatPost): string {
  const context = post.type === 'message' ? post.replyTo?.author : post.kind === 'other' && post.system;
  return [post.author, context, post.text].filter(Boolean).join(' : ');
}

/** Returns a function that tells whether a post is hidden from viewers. */
export function createPostFilter({ hidesCommands, hiddenUsers, hiddenWords }: FilterRules): PostFilter {
  const userNames = new Set(hiddenUsers.map(normalizeUserName));
  const terms = hiddenWords
    .map((word) => tokenizeText(word).replace(WILDCARD, ''))
    .filter((term) => term.trim());

  return (post) => {
    // `!irl say` is for the streamer alone, whatever the rules.
    if (getAppCommandText(post.text) !== undefined) return true;
    if (hidesCommands && post.type === 'message' && COMMAND.test(post.text)) return true;
    if ([post.author, post.login].some((name) => name && userNames.has(normalizeUserName(name)))) return true;
    if (terms.length === 0) return false;
    const text = tokenizeText(getVisibleText(post));
    return terms.some((term) => text.includes(term));
  };
}
