import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';

/** Twitch starts a reply with the parent's `@name`, and phone keyboards add a space after `!`. */
const APP_COMMAND_PREFIX = /^(?:@\S+\s+)?[!！]\s?irl(?:\s+|$)/i;

/** Returns what follows `!irl`, or undefined if `text` is not addressed to the app. */
export function getAppCommandText(text: string): string | undefined {
  const cleanText = trimPastedText(text);
  const prefix = APP_COMMAND_PREFIX.exec(cleanText)?.[0];
  return prefix === undefined ? undefined : cleanText.slice(prefix.length);
}
