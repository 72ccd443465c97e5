import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { LinkStat, LinkType } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { LINK_LABELS } from '../../stream/messages';
import { formatMbps } from '../../ui/format';
import { colors, linkColors } from '../../ui/theme';
import { HealthContext } from './context';
import { type GraphSeries, LineGraph } from './LineGraph';

const DASH_PATTERNS: Record<LinkType, string | undefined> = {
  wifi: '8 2',
  cellular: '3 2',
  ethernet: '8 2 2 2',
};

export function HealthGraphs(): ReactNode {
  const history = useStore(useRequiredContext(HealthContext).statsHistory);
  if (history.length === 0) return null;

  const links = uniqBy(
    history.flatMap((sample) => sample.links),
    ({ type }) => type,
  );
  function createSeries(getValue: (link: LinkStat) => number | undefined): GraphSeries[] {
    return links.map(({ type }) => ({
      label: LINK_LABELS[type],
      color: linkColors[type],
      dashPattern: DASH_PATTERNS[type],
      values: history.map((sample) => {
        const candidates = sample.links.filter((link) => link.type === type);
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
