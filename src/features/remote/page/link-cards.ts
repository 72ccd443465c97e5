import { sumBy, uniqBy } from 'es-toolkit';
import { EthernetPort, type IconNode, Signal, Smartphone, Wifi } from 'lucide';
import type { LinkType } from 'stream-engine';
import { formatMbps } from '../../../ui/format';
import { linkColors } from '../../../ui/theme';
import { createGraphPath, GRAPH_HEIGHT, GRAPH_WIDTH, getAxisMax } from '../../health/graph-path';
import { HISTORY_SAMPLE_COUNT } from '../../health/stats-history';
import { BUILT_IN_LINKS, isBuiltInLink, LINK_MODE_CHOICES, type NamedLink } from '../../links/link';
import { getLinkDisplay } from '../../links/link-display';
import type { LinkSample, ResultMessage, StateMessage, StatsSample } from '../protocol';
import type { PanelConnection } from './connection';
import { cloneTemplate, createIcon, getElement, renderChoices, setText } from './dom';

const LINK_ICONS: Record<LinkType, IconNode> = {
  wifi: Wifi,
  cellular: Signal,
  ethernet: EthernetPort,
  relay: Smartphone,
};
const MIN_AXIS_KBPS = 1000;

function createCard(type: LinkType): HTMLElement {
  const card = cloneTemplate('#link-card');
  card.style.setProperty('--linkColor', linkColors[type]);
  getElement('header', card).prepend(createIcon(LINK_ICONS[type]));
  getElement('.graph', card).setAttribute('viewBox', `0 0 ${GRAPH_WIDTH} ${GRAPH_HEIGHT}`);
  return card;
}

function getLinks(sample: StatsSample | undefined, linkId: string): LinkSample[] {
  return sample?.links.filter((link) => link.id === linkId) ?? [];
}

function getSendRatesKbps(history: StatsSample[], linkId: string): number[] {
  return history.map((sample) => sumBy(getLinks(sample, linkId), (link) => link.sendKbps));
}

function listLinks(state: StateMessage, history: StatsSample[]): NamedLink[] {
  const sampledLinks = history.flatMap((sample) => sample.links);
  return uniqBy([...BUILT_IN_LINKS, ...state.networks, ...sampledLinks], ({ id }) => id);
}

function renderCard(
  card: HTMLElement,
  link: NamedLink,
  state: StateMessage,
  history: StatsSample[],
  axisMaxKbps: number,
): void {
  const network = state.networks.find(({ id }) => id === link.id);
  const links = getLinks(history.at(-1), link.id);
  const upLink = links.find(({ up }) => up);
  const ratesKbps = getSendRatesKbps(history, link.id);
  const { text, tone } = getLinkDisplay({
    links,
    mode: network?.mode ?? 'on',
    isAvailable: network !== undefined,
    isStreaming: state.isActive,
  });
  card.setAttribute('aria-label', link.name);
  setText(getElement('h2', card), link.name);
  card.hidden = !isBuiltInLink(link) && !network && !ratesKbps.some((rateKbps) => rateKbps > 0);
  setText(getElement('.status', card), upLink ? 'Up' : text, tone);
  setText(getElement('.send', card), upLink ? `${formatMbps(ratesKbps.at(-1) ?? 0)} Mbps` : '—');
  setText(getElement('.rtt', card), upLink ? `${upLink.rttMs} ms` : '—');
  setText(getElement('.loss', card), upLink ? `${upLink.lossPct.toFixed(1)} %` : '—');
  setText(getElement('.axis-max', card), `${formatMbps(axisMaxKbps)} Mbps`);
  getElement('.graph path', card).setAttribute('d', createGraphPath(ratesKbps, axisMaxKbps));
}

export function mountLinkCards({ events, sendCommand }: PanelConnection): void {
  const cards = new Map<string, HTMLElement>();
  let state: StateMessage | undefined;
  let history: StatsSample[] = [];

  function getOrAppendCard({ id, type }: NamedLink): HTMLElement {
    const card = cards.get(id) ?? getElement('#links').appendChild(createCard(type));
    cards.set(id, card);
    return card;
  }

  function renderModes(link: NamedLink, { networks }: StateMessage): void {
    const network = networks.find(({ id }) => id === link.id);
    renderChoices(
      getElement('.choices', getOrAppendCard(link)),
      network ? LINK_MODE_CHOICES : [],
      network?.mode,
      (mode) => sendCommand({ cmd: 'link', link: link.id, mode, id: link.id }),
    );
  }

  function renderResult({ id, error = '' }: ResultMessage): void {
    for (const [linkId, card] of cards) setText(getElement('.error', card), linkId === id ? error : '');
  }

  events.on('message', (message) => {
    if (message.type === 'audioLevel') return;
    if (message.type === 'result') renderResult(message);
    if (message.type === 'state') state = message;
    if (message.type === 'history') history = message.samples;
    if (message.type === 'stats') history = [...history, message].slice(-HISTORY_SAMPLE_COUNT);
    if (!state) return;
    if (!state.isActive) history = [];
    const links = listLinks(state, history);
    // One scale for all links, so their graphs can be compared.
    const axisMaxKbps = getAxisMax([
      MIN_AXIS_KBPS,
      ...links.flatMap(({ id }) => getSendRatesKbps(history, id)),
    ]);
    for (const link of links) {
      renderCard(getOrAppendCard(link), link, state, history, axisMaxKbps);
      renderModes(link, state);
    }
  });
}
