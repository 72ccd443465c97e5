export interface LabelledText {
  /** As written, such as "Publish Stream ID". */
  label: string;
  /** From the label's separator to the next label. */
  text: string;
}

const PLAYBACK_ROLES = 'play(?:back|er)?|watch|view(?:er|ing)?|read|pull|output|receiver?';
const OTHER_ROLES = 'publish(?:er|ing)?|ingest|sender|primary|backup|srt(?:la)?|rtmps?|stream|server';
const ROLE = `(?:${PLAYBACK_ROLES}|${OTHER_ROLES})`;
/** The labels of the address are matched too, since each label ends the value before it. */
const NAME = '(?:stream[ _-]?(?:id|key)|passphrase|latency|url|server|address)';
/** A label starts a word and ends in `:`, `=` or, as in a copied table or card, white space. */
const LABEL = new RegExp(
  `(?<=^|[\\s"*])((?:${ROLE}[ _]?){0,2}${NAME}(?: \\([\\w ]{1,20}\\))?)(?:["*]{0,2}[ \u00a0\u202f]?([:：=])(?:\\*\\*(?= ))?|(?=\\s|$))`,
  'gi',
);
const PLAYBACK_LABEL = new RegExp(`(?:^|[ _(])(?:${PLAYBACK_ROLES})`, 'i');
/** Above the length of any key. It keeps the time linear in the length of the text. */
const MAX_LOOKBEHIND_LENGTH = 600;
const AT_LINE_START = /(?:^|\n)[ \t*•-]{0,20}$/;

function isLabel(match: RegExpExecArray, previous: RegExpExecArray | undefined): boolean {
  const previousEndIndex = previous ? previous.index + previous[0].length : 0;
  const textBefore = match.input.slice(
    Math.max(previousEndIndex, match.index - MAX_LOOKBEHIND_LENGTH),
    match.index,
  );
  const hasSeparator = match[2] !== undefined;
  if (hasSeparator) {
    // As "server:" in "Stream ID: server:abc".
    const startsValue = previous !== undefined && /^[\s"]*$/.test(textBefore);
    return !startsValue || /^[\s"]?$/.test(match.input.charAt(match.index + match[0].length));
  }
  if (/\n/.test(textBefore) || !previous) return AT_LINE_START.test(textBefore.slice(-32));
  // A text field joins the lines of a card: "Stream ID abc Passphrase …".
  return previous[2] === undefined && /^\s+\S+(?: ms)?\s+$/.test(textBefore);
}

export function isPlaybackLabel(label: string): boolean {
  return PLAYBACK_LABEL.test(label);
}

/** Splits a copied dashboard at its labels. A label's word inside a key or a sentence is not a label. */
export function splitAtLabels(text: string): LabelledText[] {
  const matches: RegExpExecArray[] = [];
  for (const match of text.matchAll(LABEL)) {
    if (isLabel(match, matches.at(-1))) matches.push(match);
  }
  return matches.map((match, index) => ({
    label: match[1] ?? '',
    text: text.slice(match.index + match[0].length, matches[index + 1]?.index),
  }));
}

/** Whether `text` ends in a label such as "Playback URL:". */
export function endsInPlaybackLabel(text: string): boolean {
  const last = splitAtLabels(text).at(-1);
  return last !== undefined && /^[\s"]*$/.test(last.text) && isPlaybackLabel(last.label);
}
