import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';

/** Twitch starts a reply with the parent's `@name`, and phone keyboards add a space after `!`. */
const APP_COMMAND_PREFIX = /^(?:@\S+\s+)?[!！]\s?irl(?:\s+|$)/i;
/** Leaves room for invisible characters after the `!`, and for JSON's escapes. */
const ENCODED_APP_COMMAND_PREFIX = /(?:[!！]|\\uff01).{0,12}irl\b/i;

/** For a frame that is not yet decoded. It is also true for some frames without a command. */
export function mayContainAppCommand(frame: string): boolean {
  return ENCODED_APP_COMMAND_PREFIX.test(frame);
}

/** Returns what follows `!irl`, or undefined if `text` is not addressed to the app. */
export function getAppCommandText(text: string): string | undefined {
  const cleanText = trimPastedText(text);
  const prefix = APP_COMMAND_PREFIX.exec(cleanText)?.[0];
  return prefix === undefined ? undefined : cleanText.slice(prefix.length);
}
