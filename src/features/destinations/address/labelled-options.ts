import { chunk } from 'es-toolkit';
import { removeQuotes } from './query';

/** The labels of the address are matched too, since each label ends the value before it. */
const LABEL = /\b(?:srt(?:la)? )?(stream[ _]?(?:id|key)|passphrase|latency|url|server|address)"? ?[:=]/i;
/** Only a single word counts, since a sentence under an empty label is not its value. */
const VALUE_ON_NEXT_LINE = /^[^\S\n]*\n\s*(\S+)[^\S\n]*(?:\n|$)/;

function getOptionName(label: string): string {
  return /^stream/i.test(label) ? 'streamid' : label.toLowerCase();
}

function readValue(text: string): string {
  const line = VALUE_ON_NEXT_LINE.exec(text)?.[1] ?? text.replace(/\n.*/s, '').trim();
  return removeQuotes(/^"[^"]*"/.exec(line)?.[0] ?? line);
}

/** Reads the values that a dashboard lists beside the address, such as "Stream ID: abc". */
export function parseLabelledOptions(text: string): Record<string, string> {
  const [, ...labelsAndValues] = text.split(LABEL);
  return Object.fromEntries(
    chunk(labelsAndValues, 2).map(([label = '', value = '']) => [getOptionName(label), readValue(value)]),
  );
}
