import { noop } from 'es-toolkit';
import type { CoreClient } from 'stream-engine';
import type { ReadonlyStore } from '../../lib/state/store';
import type { Clock } from '../../services/services';
import type { Notice } from '../../stream/notices/notice';
import type { Session } from '../../stream/session';
import type { Link } from '../links/link';
import { createNoticeRecorder } from './notice-recorder';
import type { EntryHandle, Timeline } from './timeline';
import type { TimelineEvent } from './timeline-events';

/** Bitrate cuts or dropped frames this close together are one incident, and share an entry. */
const INCIDENT_WINDOW_MS = 10_000;
/** Smaller cuts are normal adaptation. */
const MIN_REPORTED_CUT = 0.25;

interface Dependencies {
  clock: Clock;
  core: CoreClient;
  links: ReadonlyStore<Link[]>;
  session: Session;
  notices: ReadonlyStore<Notice[]>;
  timeline: Timeline;
}

export function startTimelineRecorder(dependencies: Dependencies): void {
  recordSession(dependencies);
  recordLinkChanges(dependencies);
  recordDroppedFrames(dependencies);
  recordBitrateCuts(dependencies);
}

function recordSession(dependencies: Dependencies): void {
  const { notices, session, timeline } = dependencies;
  let recordNotices = noop;

  function recordNoticeChanges(): void {
    if (timeline.getState().isActive && session.status.getState().state !== 'idle') recordNotices();
  }

  notices.subscribe(recordNoticeChanges);
  session.status.subscribe(({ state, isActive }, previous) => {
    // A final failure must be recorded before the timeline ends.
    recordNoticeChanges();
    if (isActive && !previous.isActive) {
      timeline.startTimeline();
      recordNotices = createNoticeRecorder(dependencies);
      recordNotices();
    } else if (!isActive && previous.isActive) {
      if (state === 'idle') timeline.addEntry({ code: 'stopped', parameters: {} });
      timeline.endTimeline();
    } else if (state === 'live' && previous.state === 'connecting') {
      timeline.addEntry({ code: 'wentLive', parameters: {} });
      timeline.saveTimeline();
    } else if (state === 'live' && previous.state !== 'live') {
      timeline.addEntry({ code: 'streamReturned', parameters: {} });
    }
  });
}

function recordLinkChanges({ core, links, timeline }: Dependencies): void {
  core.on('linkChanged', ({ linkId, linkType, up, reason }) => {
    const link = links.getState().find(({ id }) => id === linkId);
    // The core also removes a link whose network is still connected, when it moves plain SRT to another route.
    const isRerouted = reason === 'removed' && link?.isAvailable;
    timeline.addEntry({
      code: 'linkChanged',
      parameters: { linkType, name: link?.name, up, reason: isRerouted ? 'rerouted' : reason },
    });
  });
}

function recordDroppedFrames({ clock, core, session, timeline }: Dependencies): void {
  let incident: { entry: EntryHandle; frameCount: number; endMs: number } | undefined;
  session.status.subscribe(() => {
    incident = undefined;
  });
  core.on('framesDropped', (dropped) => {
    // An outage has its own entry, and drops every frame.
    if (session.status.getState().state !== 'live') return;
    const nowMs = clock.getTimeMs();
    const ongoing = incident && nowMs < incident.endMs ? incident : undefined;
    const frameCount = (ongoing?.frameCount ?? 0) + dropped.frameCount;
    const event: TimelineEvent = { code: 'framesDropped', parameters: { frameCount } };
    ongoing?.entry.replaceEvent(event);
    incident = {
      entry: ongoing?.entry ?? timeline.addEntry(event),
      frameCount,
      endMs: nowMs + INCIDENT_WINDOW_MS,
    };
  });
}

function recordBitrateCuts({ clock, session, timeline }: Dependencies): void {
  let incident: { entry?: EntryHandle; fromKbps: number; endMs: number } | undefined;
  session.status.subscribe(() => {
    incident = undefined;
  });
  session.events.on('bitrateChanged', ({ bitrateKbps, reason }, previousKbps) => {
    if (bitrateKbps >= previousKbps) return;
    const nowMs = clock.getTimeMs();
    if (!incident || nowMs >= incident.endMs) {
      incident = { fromKbps: previousKbps, endMs: nowMs + INCIDENT_WINDOW_MS };
    }
    const { fromKbps } = incident;
    if (bitrateKbps > fromKbps * (1 - MIN_REPORTED_CUT)) return;
    const event: TimelineEvent = {
      code: 'bitrateCut',
      parameters: { fromKbps, toKbps: bitrateKbps, reason },
    };
    if (incident.entry) incident.entry.replaceEvent(event);
    else incident.entry = timeline.addEntry(event);
  });
}
