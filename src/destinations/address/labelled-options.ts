import { chunk } from 'es-toolkit';
import { removeQuotes } from './query';

/** The labels of the address are matched too, since each label ends the value before it. */
const LABEL = /\b(?:srt(?:la)? )?(stream[ _]?(?:id|key)|passphrase|latency|url|server|address)"? ?[:=]/i;

function getOptionName(label: string): string {
  return /^stream/i.test(label) ? 'streamid' : label.toLowerCase();
}

function readValue(text: string): string {
  const line = text.replace(/\n.*/s, '').trim();
  return removeQuotes(/^"[^"]*"/.exec(line)?.[0] ?? line);
}

/** Reads the values that a dashboard lists beside the address, such as "Stream ID: abc". */
export function parseLabelledOptions(text: string): Record<string, string> {
  const [, ...labelsAndValues] = text.split(LABEL);
  return Object.fromEntries(
    chunk(labelsAndValues, 2).map(([label = '', value = '']) => [getOptionName(label), readValue(value)]),
  );
}
