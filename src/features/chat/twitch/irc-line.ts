import { parse, unescapeIrc } from '@tmi.js/irc-parser';

const TAG_SECTION = /^@([^ ]*) /;

export interface IrcLine {
  command: string;
  /** Empty tags are left out. */
  tags: Map<string, string>;
  nickname: string | undefined;
  /** The last parameter after the channel, or an empty string. */
  trailing: string;
}

/** The parser's own tag splitter cuts a value at its first `=`, which Twitch does not escape. */
function parseTags(tagList: string): Map<string, string> {
  const tags = new Map<string, string>();
  for (const tag of tagList.split(';')) {
    const separatorIndex = tag.indexOf('=');
    const value = tag.slice(separatorIndex + 1);
    if (separatorIndex > 0 && value) tags.set(tag.slice(0, separatorIndex), unescapeIrc(value));
  }
  return tags;
}

export function parseIrcLine(line: string): IrcLine {
  const [tagSection = '', tagList = ''] = TAG_SECTION.exec(line) ?? [];
  const message = line.slice(tagSection.length);
  // The parser drops the last character of a final parameter that has no colon before and no space after.
  const { command, prefix, params } = parse(message.includes(' :') ? message : `${message} `);
  return { command, tags: parseTags(tagList), nickname: prefix.nick, trailing: params.at(-1) ?? '' };
}
