import { sumBy } from 'es-toolkit';
import { EthernetPort, type IconNode, Signal, Wifi } from 'lucide';
import type { LinkType } from 'stream-engine';
import { getLinkDisplay } from '../../../shell/live/link-display';
import { LINK_LABELS, LINK_TYPES } from '../../../stream/messages';
import { formatMbps } from '../../../ui/format';
import { linkColors } from '../../../ui/theme';
import { createGraphPath, GRAPH_HEIGHT, GRAPH_WIDTH, getAxisMax } from '../../health/graph-path';
import { HISTORY_SAMPLE_COUNT } from '../../health/stats-history';
import type { LinkSample, StateMessage, StatsSample } from '../protocol';
import type { PanelConnection } from './connection';
import { createIcon, getElement, setText } from './dom';

const LINK_ICONS: Record<LinkType, IconNode> = { wifi: Wifi, cellular: Signal, ethernet: EthernetPort };
const MIN_AXIS_KBPS = 1000;

function createCard(type: LinkType): HTMLElement {
  const card = getElement(
    '.link',
    document.importNode(getElement<HTMLTemplateElement>('#link-card').content, true),
  );
  card.setAttribute('aria-label', LINK_LABELS[type]);
  card.style.setProperty('--linkColor', linkColors[type]);
  getElement('header', card).prepend(createIcon(LINK_ICONS[type]));
  getElement('.graph', card).setAttribute('viewBox', `0 0 ${GRAPH_WIDTH} ${GRAPH_HEIGHT}`);
  setText(getElement('h2', card), LINK_LABELS[type]);
  return card;
}

function getLinks(sample: StatsSample | undefined, type: LinkType): LinkSample[] {
  return sample?.links.filter((link) => link.type === type) ?? [];
}

function getSendRatesKbps(history: StatsSample[], type: LinkType): number[] {
  return history.map((sample) => sumBy(getLinks(sample, type), (link) => link.sendKbps));
}

function renderCard(card: HTMLElement, type: LinkType, state: StateMessage, history: StatsSample[]): void {
  const network = state.networks.find((candidate) => candidate.type === type);
  const links = getLinks(history.at(-1), type);
  const upLink = links.find(({ up }) => up);
  const ratesKbps = getSendRatesKbps(history, type);
  const { text, tone } = getLinkDisplay({
    links,
    mode: network?.mode ?? 'on',
    isAvailable: network !== undefined,
    isStreaming: state.isActive,
  });
  card.hidden = type === 'ethernet' && !network && !ratesKbps.some((rateKbps) => rateKbps > 0);
  setText(getElement('.status', card), upLink ? 'Up' : text, tone);
  setText(getElement('.send', card), upLink ? `${formatMbps(ratesKbps.at(-1) ?? 0)} Mbps` : '—');
  setText(getElement('.rtt', card), upLink ? `${upLink.rttMs} ms` : '—');
  setText(getElement('.loss', card), upLink ? `${upLink.lossPct.toFixed(1)} %` : '—');

  // One scale for all links, so their graphs can be compared.
  const axisMaxKbps = getAxisMax([
    MIN_AXIS_KBPS,
    ...LINK_TYPES.flatMap((linkType) => getSendRatesKbps(history, linkType)),
  ]);
  setText(getElement('.axis-max', card), `${formatMbps(axisMaxKbps)} Mbps`);
  getElement('.graph path', card).setAttribute('d', createGraphPath(ratesKbps, axisMaxKbps));
}

export function mountLinkCards({ events }: PanelConnection): void {
  const cards = new Map(LINK_TYPES.map((type) => [type, createCard(type)]));
  let state: StateMessage | undefined;
  let history: StatsSample[] = [];

  getElement('#links').append(...cards.values());
  events.on('message', (message) => {
    if (message.type === 'state') state = message;
    if (message.type === 'history') history = message.samples;
    if (message.type === 'stats') history = [...history, message].slice(-HISTORY_SAMPLE_COUNT);
    if (!state) return;
    if (!state.isActive) history = [];
    for (const [type, card] of cards) renderCard(card, type, state, history);
  });
}
