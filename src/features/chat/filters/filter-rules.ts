import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';

export const MAX_TERM_COUNT = 1000;
const MAX_TERM_LENGTH = 100;
const WORD_SEPARATOR = /[,;，、،\t\r\n]/;
/** No name holds a quote or an `@`. */
const USER_SEPARATOR = /[,;，、،\s"“”„«»@]/;
/** The lookbehind keeps the search linear. */
const ENCLOSING_QUOTES = /^[\s"“”„«»]+|(?<![\s"“”„«»])[\s"“”„«»]+$/g;
const PROFILE_URL = /(?:twitch\.tv|kick\.com)\/([\w-]+)/i;

const termsSchema = z
  .array(
    z
      .string()
      .min(1)
      .max(MAX_TERM_LENGTH, `An entry has up to ${MAX_TERM_LENGTH} characters. Put commas between entries.`),
  )
  .max(MAX_TERM_COUNT, `The list holds up to ${MAX_TERM_COUNT} entries`);

export const filterRulesSchema = z.object({
  hidesCommands: z.boolean(),
  hiddenUsers: termsSchema,
  hiddenWords: termsSchema,
});

/** What viewers do not see. The streamer sees every post. */
export type FilterRules = z.infer<typeof filterRulesSchema>;

export const DEFAULT_FILTER_RULES: FilterRules = { hidesCommands: true, hiddenUsers: [], hiddenWords: [] };

function splitTerms(text: string, separator: RegExp): string[] {
  return text.split(separator).map((term) => trimPastedText(term).replace(ENCLOSING_QUOTES, ''));
}

/** Reads words and phrases, separated by commas or line breaks. */
export function parseWordList(text: string): string[] {
  return uniq(splitTerms(text, WORD_SEPARATOR).filter(Boolean));
}

/** Reads names, `@names` and profile URLs, separated by commas or white space. */
export function parseUserList(text: string): string[] {
  const names = splitTerms(text, USER_SEPARATOR).map((term) => PROFILE_URL.exec(term)?.[1] ?? term);
  return uniq(names.filter(Boolean));
}
