import { sumBy } from 'es-toolkit';
import type { LinkMode, LinkStat } from 'stream-engine';
import { formatMbps } from '../../ui/format';
import type { Tone } from '../../ui/theme';

export interface LinkDisplay {
  text: string;
  tone: Tone;
}

interface LinkDisplayInputs {
  /** The stats of one link: an entry for each of its networks. */
  links: Pick<LinkStat, 'up' | 'sendKbps'>[];
  mode: LinkMode;
  isAvailable: boolean;
  isStreaming: boolean;
}

export function getLinkDisplay({ links, mode, isAvailable, isStreaming }: LinkDisplayInputs): LinkDisplay {
  if (links.some(({ up }) => up))
    return { text: formatMbps(sumBy(links, (link) => link.sendKbps)), tone: 'good' };
  if (mode === 'off') return { text: 'Off', tone: 'textMuted' };
  if (isAvailable && links.length === 0) return { text: 'Ready', tone: 'text' };
  return { text: 'Down', tone: isStreaming ? 'danger' : 'textMuted' };
}
