import type { ReactNode } from 'react';
import type { LinkStat } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { formatMbps } from '../../ui/format';
import { colors, linkColors } from '../../ui/theme';
import { HealthContext } from './context';
import { type GraphSeries, LineGraph } from './LineGraph';

/** Links of one type share a color, so each line has its own pattern. */
const DASH_PATTERNS = ['8 2', '3 2', '8 2 2 2', '14 3', '5 5', '8 2 2 2 2 2', '3 6', '1 2'];

export function HealthGraphs(): ReactNode {
  const history = useStore(useRequiredContext(HealthContext).statsHistory);
  const links = useStore(useRequiredContext(HealthContext).links);
  if (history.length === 0) return null;

  const usedIds = new Set(history.flatMap((sample) => sample.links.map(({ id }) => id)));
  const usedLinks = links.filter(({ id }) => usedIds.has(id));
  function createSeries(getValue: (link: LinkStat) => number | undefined): GraphSeries[] {
    return usedLinks.map(({ id, type, name }, index) => ({
      label: name,
      color: linkColors[type],
      dashPattern: DASH_PATTERNS[index % DASH_PATTERNS.length],
      values: history.map((sample) => {
        const candidates = sample.links.filter((link) => link.id === id);
        const link = candidates.find(({ up }) => up) ?? candidates[0];
        return link && getValue(link);
      }),
    }));
  }
  const total = { label: 'Total', color: colors.text, values: history.map(({ bitrateKbps }) => bitrateKbps) };

  return (
    <>
      <LineGraph
        title="Bitrate"
        series={[total, ...createSeries((link) => link.sendKbps)]}
        minAxisMax={1000}
        formatValue={(bitrateKbps) => `${formatMbps(bitrateKbps)} Mbps`}
      />
      <LineGraph
        title="Round trip"
        series={createSeries((link) => (link.up ? link.rttMs : undefined))}
        minAxisMax={100}
        formatValue={(rttMs) => `${Math.round(rttMs)} ms`}
      />
      <LineGraph
        title="Loss"
        series={createSeries((link) => link.lossPct)}
        minAxisMax={5}
        formatValue={(lossPct) => `${lossPct.toFixed(1)} %`}
      />
    </>
  );
}
