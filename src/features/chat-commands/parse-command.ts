import { parseNumber } from '../../lib/parsing/parse-number';
import type { CommandAction, SwitchType } from '../../stream/commands/command';
import { findOverlays, type Overlay } from '../../stream/commands/control-state';

const SWITCH_VALUES = new Map([
  ['', true],
  ['on', true],
  ['off', false],
]);
/** The front camera is the main one in the swapped state. */
const SWAP_VALUES = new Map([...SWITCH_VALUES, ['front', true], ['back', false]]);
const ENCLOSING_QUOTES = /^["“”](.*)["“”]$/;

interface ParseContext {
  author: string;
  overlays: Overlay[];
}

/** Phone keyboards capitalize words and end sentences. */
function normalizeKeyword(word: string): string {
  return word.toLowerCase().replace(/[.,:!?]/g, '');
}

function removeQuotes(name: string): string {
  return name.replace(ENCLOSING_QUOTES, '$1');
}

function splitFirstWord(text: string): [word: string, rest: string] {
  const [word = '', ...otherWords] = text.split(/\s+/);
  return [normalizeKeyword(word), otherWords.join(' ')];
}

/** Only a lone `off` reveals. Any other argument hides, as in `privacy NOW`. */
function parseHidingSwitch(type: SwitchType, argument: string): CommandAction {
  return { type, enabled: normalizeKeyword(argument) !== 'off' };
}

/** `off` hides, so any words may follow it. */
function parsePip(argument: string): CommandAction | undefined {
  const [firstWord] = splitFirstWord(argument);
  const enabled = firstWord === 'off' ? false : SWITCH_VALUES.get(normalizeKeyword(argument));
  return enabled === undefined ? undefined : { type: 'setPip', enabled };
}

function parseOverlay(argument: string, overlays: Overlay[]): CommandAction {
  const [, name, value] = /^(.+) (on|off)\.?$/i.exec(argument) ?? [];
  if (!name || !value || findOverlays(overlays, argument).length > 0)
    return { type: 'setOverlay', idOrName: removeQuotes(argument), enabled: true };
  return { type: 'setOverlay', idOrName: removeQuotes(name), enabled: normalizeKeyword(value) === 'on' };
}

function parseBitrate(argument: string): CommandAction | undefined {
  const bitrateKbps = parseNumber(argument, 'kbps') || parseNumber(argument, 'mbps') * 1000;
  return bitrateKbps ? { type: 'setMaxBitrate', bitrateKbps: Math.round(bitrateKbps) } : undefined;
}

/** `text` is what follows `!irl`. Returns undefined for an unknown command or an invalid argument. */
export function parseCommand(text: string, { author, overlays }: ParseContext): CommandAction | undefined {
  const [keyword, argument] = splitFirstWord(text);
  switch (keyword) {
    case 'privacy':
      return parseHidingSwitch('setPrivacy', argument);
    case 'mute':
      return parseHidingSwitch('setMute', argument);
    case 'pip':
      return parsePip(argument);
    case 'swap': {
      const isSwapped = SWAP_VALUES.get(normalizeKeyword(argument));
      if (isSwapped === undefined) return undefined;
      return { type: 'setMainCamera', facing: isSwapped ? 'front' : 'back' };
    }
    case 'overlay':
      return argument ? parseOverlay(argument, overlays) : undefined;
    case 'reload':
      return { type: 'reloadOverlays', idOrName: removeQuotes(argument) || undefined };
    case 'bitrate':
      return parseBitrate(argument);
    case 'scene':
      return argument ? { type: 'setObsScene', sceneName: removeQuotes(argument) } : undefined;
    case 'fix':
      return { type: 'reopenObsSources' };
    case 'say':
      return argument ? { type: 'showMessage', author, text: argument } : undefined;
    default:
      return undefined;
  }
}
