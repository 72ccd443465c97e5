import { type IconNode, Info, OctagonAlert, TriangleAlert } from 'lucide';
import { STATE_LABELS } from '../../../stream/messages';
import { NOTICE_TONES, type NoticeSeverity } from '../../../stream/notices/definition';
import { formatDuration, formatMbps } from '../../../ui/format';
import { HEAT_TONES } from '../../heat/heat';
import type { StateMessage, StatsMessage } from '../protocol';
import type { ConnectionStatus, PanelConnection } from './connection';
import { createIcon, getElement, setText } from './dom';

const PAGE_TITLE = document.title;

const NOTICE_ICONS: Record<NoticeSeverity, IconNode> = {
  error: OctagonAlert,
  warning: TriangleAlert,
  info: Info,
};

function createNotice({ severity, text }: StateMessage['notices'][number]): HTMLElement {
  const notice = document.createElement('p');
  notice.className = 'notice';
  notice.dataset.tone = NOTICE_TONES[severity];
  notice.append(createIcon(NOTICE_ICONS[severity]), text);
  return notice;
}

function renderState({ state, destination, notices }: StateMessage): void {
  getElement('#state').dataset.state = state;
  setText(getElement('#state'), STATE_LABELS[state]);
  setText(getElement('#destination'), destination ?? 'No destination');
  getElement('#notices').replaceChildren(...notices.map(createNotice));
}

function formatBattery({ levelPct, isCharging, isLow }: StatsMessage['battery']): string {
  if (levelPct === undefined) return '—';
  const level = `${Math.round(levelPct)}%`;
  if (isLow) return `${level} Low`;
  return isCharging ? `${level} Charging` : level;
}

function renderStats({ elapsedMs, bitrateKbps, heat, battery }: StatsMessage): void {
  setText(getElement('#elapsed'), formatDuration(elapsedMs));
  setText(getElement('#bitrate'), `${formatMbps(bitrateKbps)} Mbps`);
  setText(getElement('#temperature'), heat.label, HEAT_TONES[heat.severity]);
  setText(getElement('#battery'), formatBattery(battery), battery.isLow ? 'danger' : 'text');
}

/** A background tab must not read Live once contact is lost. */
function renderTitle({ phase }: ConnectionStatus): void {
  if (phase === 'connected') document.title = `${getElement('#state').textContent} · ${PAGE_TITLE}`;
  else document.title = phase === 'stale' ? `No contact · ${PAGE_TITLE}` : PAGE_TITLE;
}

function renderConnection(status: ConnectionStatus): void {
  renderTitle(status);
  const isStale = status.phase === 'stale';
  getElement('#dashboard').hidden = !isStale && status.phase !== 'connected';
  getElement('#stale-banner').hidden = !isStale;
  const fieldset = getElement<HTMLFieldSetElement>('#console');
  fieldset.disabled = isStale;
  fieldset.hidden = isStale && status.lastMessageAtMs === undefined;
  if (isStale && status.lastMessageAtMs !== undefined) {
    setText(
      getElement('#stale-age'),
      `Last update ${formatDuration(Date.now() - status.lastMessageAtMs)} ago.`,
    );
  }
}

export function mountDashboard({ events, status }: PanelConnection): void {
  events.on('message', (message) => {
    if (message.type === 'state') renderState(message);
    if (message.type === 'stats') renderStats(message);
    renderTitle(status.getState());
  });
  status.subscribe(renderConnection);
  setInterval(() => renderConnection(status.getState()), 1000);
}
