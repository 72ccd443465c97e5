import { compact, uniq, uniqBy } from 'es-toolkit';
import type { KeyCandidate, KeyName, ParseWarning } from './address';
import { isPlaybackLabel, splitAtLabels } from './labels';
import { isValidPassphrase, isValidStreamId } from './limits';
import { parseLatency } from './srt-options';

/** More than a dashboard lists, and few enough to show as buttons. */
const MAX_CANDIDATE_COUNT = 8;
/** Only a single word counts, since a sentence under an empty label is not its value. */
const VALUE_ON_NEXT_LINE = /^[^\S\n]*\n\s*(\S*[^\s:](?: ms)?)[^\S\n]*(?:\n|$)/;
const QUOTED_VALUE = /^(["'`])(.*?)\1/;
/** A remark, a copied button, or a label that is of no use here. */
const TRAILING_TEXT = /\s(?:\(|[-–—|] |(?:Copy|Show|Reset)\b|[A-Z][A-Za-z ]{0,20}:(?:\s|$)).*/;
const NO_VALUE =
  /^(?:\(.*\)|[-–—]*|none|no|n\/a|null,?|empty|blank|optional|off|disabled|(?:not|no|leave) .*)\.?$/i;
const MASKED_VALUE = /[•●*]{3}|…$/;

const KEY_RULES = {
  streamId: { isValid: isValidStreamId, warning: 'stream-id-left-out' },
  passphrase: { isValid: isValidPassphrase, warning: 'passphrase-left-out' },
} as const;

export interface LabelledOptions {
  keyCandidates: KeyCandidate[];
  latency?: string;
  /** For the lines that were left out. */
  warnings: ParseWarning[];
}

/** Empty if the label has no value, or an instruction in its place. */
function readValue(text: string): string {
  const line = VALUE_ON_NEXT_LINE.exec(text)?.[1] ?? text.replace(/\n.*/s, '').trim();
  const value = QUOTED_VALUE.exec(line)?.[2] ?? line.replace(TRAILING_TEXT, '').trim();
  return NO_VALUE.test(value) ? '' : value;
}

/** The words after a space are either part of the key or a remark, so both readings are listed. */
function listReadings(key: KeyName, value: string): string[] {
  if (MASKED_VALUE.test(value)) return [];
  return uniq(compact([value.replace(/\s.*/, ''), value])).filter(KEY_RULES[key].isValid);
}

function getKeyName(label: string): KeyName | undefined {
  if (/passphrase/i.test(label)) return 'passphrase';
  return /stream[ _-]?(?:id|key)/i.test(label) ? 'streamId' : undefined;
}

/** Reads the values that a dashboard lists beside the address, such as "Stream ID: abc". */
export function parseLabelledOptions(dashboardText: string): LabelledOptions {
  const candidates: KeyCandidate[] = [];
  const latencies: string[] = [];
  const warnings: ParseWarning[] = [];

  for (const { label, text } of splitAtLabels(dashboardText)) {
    const value = readValue(text);
    const key = getKeyName(label);
    if (value === '') continue;
    if (isPlaybackLabel(label)) {
      warnings.push('playback-left-out');
    } else if (key) {
      const readings = listReadings(key, value);
      if (readings.length === 0) warnings.push(KEY_RULES[key].warning);
      candidates.push(...readings.map((reading) => ({ key, label, value: reading })));
    } else if (/latency/i.test(label)) {
      // A JSON number is followed by a delimiter.
      latencies.push(value.replace(/[,}][\s"]*$/, ''));
    }
  }

  const isLatencyUsable = uniq(latencies).length <= 1 && !('error' in parseLatency(latencies[0]));
  if (!isLatencyUsable) warnings.push('latency-left-out');
  return {
    keyCandidates: uniqBy(candidates, ({ key, value }) => `${key}=${value}`).slice(0, MAX_CANDIDATE_COUNT),
    latency: isLatencyUsable ? latencies[0] : undefined,
    warnings: uniq(warnings),
  };
}
