import { pick, round } from 'es-toolkit';
import { getLinkMode } from 'stream-engine';
import { type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Broadcast } from '../../stream/broadcast';
import type { Commands } from '../../stream/commands/commands';
import type { Environment } from '../../stream/environment';
import type { Notice } from '../../stream/notices/notice';
import type { OnAir } from '../../stream/on-air';
import type { Session, SessionStats } from '../../stream/session';
import type { Settings } from '../../stream/settings';
import type { WebLayerState } from '../../stream/web-layers';
import { isBatteryLow } from '../alerts/device-notices';
import { getLevelDbfs } from '../audio/level';
import type { Microphone } from '../audio/microphone';
import { listCoverIds } from '../browser-sources/covers';
import type { BrowserSource } from '../browser-sources/source';
import { getSourceHealth } from '../browser-sources/source-health';
import type { HeatStatus } from '../heat/heat';
import type { DataBudget } from '../links/data-budget';
import { getLinkName, type Link } from '../links/link';
import type { Obs } from '../obs/obs';
import {
  type PanelMessage,
  STATS_INTERVAL_MS,
  type StateMessage,
  type StatsMessage,
  type StatsSample,
} from './protocol';

export interface StatusDependencies {
  broadcast: Pick<Broadcast, 'destinationName'>;
  browserSources: ReadonlyStore<BrowserSource[]>;
  commands: Commands;
  dataBudget: DataBudget;
  environment: ReadonlyStore<Environment>;
  heat: ReadonlyStore<HeatStatus>;
  links: ReadonlyStore<Link[]>;
  microphone: Pick<Microphone, 'addMeter' | 'peakDbfs'>;
  notices: ReadonlyStore<Notice[]>;
  obs: Pick<Obs, 'status'>;
  offlineSourceIds: ReadonlyStore<string[]>;
  onAir: ReadonlyStore<OnAir>;
  session: Session;
  settings: ReadonlyStore<Settings>;
  statsHistory: ReadonlyStore<SessionStats[]>;
  webLayers: ReadonlyStore<Record<string, WebLayerState>>;
}

// Each field is copied by name, so a secret added to a store cannot reach an operator.

function listSources({
  browserSources,
  offlineSourceIds,
  webLayers,
}: StatusDependencies): StateMessage['sources'] {
  return browserSources.getState().map((source) => ({
    id: source.id,
    ...getSourceHealth(
      source,
      webLayers.getState()[source.id],
      offlineSourceIds.getState().includes(source.id),
    ),
  }));
}

function createLevelMessage({ microphone, settings }: StatusDependencies): PanelMessage {
  return {
    type: 'audioLevel',
    levelDbfs: getLevelDbfs(microphone.peakDbfs.getState(), settings.getState().audioGainDb),
  };
}

function createStateMessage(dependencies: StatusDependencies): StateMessage {
  const status = dependencies.session.status.getState();
  const controls = dependencies.commands.controls.getState();
  const notices = dependencies.notices.getState();
  const failure = notices.find(({ cause }) => cause !== undefined);
  const availableLinks = dependencies.links.getState().filter(({ isAvailable }) => isAvailable);
  const { modes } = dependencies.dataBudget.plan.getState();
  return {
    type: 'state',
    state: status.state,
    isActive: status.isActive,
    destination: dependencies.broadcast.destinationName.getState(),
    onAir: dependencies.onAir.getState(),
    notices: notices.map((notice) => pick(notice, ['code', 'severity', 'text', 'startedAtMs'])),
    error: failure?.text,
    warnings: notices
      .filter((notice) => notice !== failure && notice.severity !== 'info')
      .map(({ text }) => text),
    ...pick(controls, [
      'mainCamera',
      'isMuted',
      'isPipActive',
      'isPrivate',
      'isRecording',
      'maxBitrateKbps',
      'overlays',
    ]),
    obs: pick(dependencies.obs.status.getState(), [
      'connection',
      'isOutputActive',
      'isStreaming',
      'sceneName',
      'sceneNames',
    ]),
    sources: listSources(dependencies),
    coverIds: listCoverIds(dependencies.browserSources.getState()),
    networks: availableLinks.map((link) => ({
      ...pick(link, ['id', 'type', 'name']),
      mode: getLinkMode(modes, link),
    })),
  };
}

function createSample({ bitrateKbps, links }: SessionStats, knownLinks: Link[]): StatsSample {
  return {
    bitrateKbps: round(bitrateKbps),
    links: links.map(({ id, type, up, rttMs, sendKbps, lossPct }) => ({
      id,
      type,
      name: getLinkName(knownLinks, { id, type }),
      up,
      rttMs: round(rttMs),
      sendKbps: round(sendKbps),
      lossPct: round(lossPct, 1),
    })),
  };
}

function createStatsMessage({ session, heat, environment, links }: StatusDependencies): StatsMessage {
  const { battery } = environment.getState();
  return {
    type: 'stats',
    ...createSample(session.stats.getState(), links.getState()),
    elapsedMs: session.getElapsedMs(),
    heat: pick(heat.getState(), ['severity', 'label', 'temperatureC']),
    battery: { ...pick(battery, ['levelPct', 'isCharging']), isLow: isBatteryLow(battery) },
  };
}

/** Everything that an operator who has just signed in needs. */
export function createSnapshot(dependencies: StatusDependencies): PanelMessage[] {
  const links = dependencies.links.getState();
  return [
    createStateMessage(dependencies),
    createStatsMessage(dependencies),
    // After the stats, because it ends with their sample and replaces what the client has collected.
    {
      type: 'history',
      samples: dependencies.statsHistory.getState().map((stats) => createSample(stats, links)),
    },
    createLevelMessage(dependencies),
  ];
}

/** Publishes the state and the audio level on each change, and the stats of a running stream as they arrive. */
export function startStatusFeed(
  dependencies: StatusDependencies,
  publish: (message: PanelMessage) => void,
): void {
  const { session } = dependencies;
  watchDerived(() => createStateMessage(dependencies), publish);
  watchDerived(() => createLevelMessage(dependencies), publish);
  session.stats.subscribe(() => publish(createStatsMessage(dependencies)));
}

/**
 * Makes the audio levels frequent, and publishes stats between streams too, so that silence always means a stale
 * connection. Returns a stop function.
 */
export function startPeriodicUpdates(
  dependencies: StatusDependencies,
  publish: (message: PanelMessage) => void,
): () => void {
  const removeMeter = dependencies.microphone.addMeter('panel');
  const timer = setInterval(() => {
    if (!dependencies.session.status.getState().isActive) publish(createStatsMessage(dependencies));
  }, STATS_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    removeMeter();
  };
}
