import { EMOTE_ID } from '../emotes/emote';
import type { EmoteRange } from '../events/chat-events';

const POSITION_RANGE = /^(\d+)-(\d+)$/;

/** Indexes count code points. `endIndex` is exclusive. */
interface TagRange {
  id: string;
  startIndex: number;
  endIndex: number;
}

function parseGroup(group: string): TagRange[] {
  const [id = '', positions = ''] = group.split(':');
  if (!EMOTE_ID.test(id)) return [];
  return positions.split(',').flatMap((position) => {
    const match = POSITION_RANGE.exec(position);
    return match ? [{ id, startIndex: Number(match[1]), endIndex: Number(match[2]) + 1 }] : [];
  });
}

/** Reads an `emotes` tag such as `25:0-4,12-16/1902:6-10`. An invalid or overlapping range is dropped. */
export function parseEmoteRanges(text: string, tag: string | undefined): EmoteRange[] {
  if (!tag) return [];
  const codePoints = Array.from(text);
  const tagRanges = tag.split('/').flatMap(parseGroup);
  tagRanges.sort((first, second) => first.startIndex - second.startIndex);

  const emotes: EmoteRange[] = [];
  let previousEndIndex = 0;
  let previousEndOffset = 0;
  for (const { id, startIndex, endIndex } of tagRanges) {
    if (startIndex < previousEndIndex || startIndex >= endIndex || endIndex > codePoints.length) continue;
    const offset = previousEndOffset + codePoints.slice(previousEndIndex, startIndex).join('').length;
    const name = codePoints.slice(startIndex, endIndex).join('');
    emotes.push({ id, name, offset });
    previousEndIndex = endIndex;
    previousEndOffset = offset + name.length;
  }
  return emotes;
}
