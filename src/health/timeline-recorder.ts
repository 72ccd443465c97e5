import type { LinkChangeReason } from 'stream-engine';
import type { CaptureState } from '../cameras/camera-capture';
import type { AppContext } from '../runtime/app-context';
import type { ReadonlyStore } from '../state/store';
import type { BitrateReason } from '../stream/bitrate-policy';
import type { CaptureStatus } from '../stream/capture-status';
import { FAILURE_MESSAGES, LINK_LABELS } from '../stream/messages';
import type { Timeline, TimelineEntry } from './timeline';

/** Bitrate cuts or dropped frames this close together are one incident, and share an entry. */
const INCIDENT_WINDOW_MS = 10_000;
/** Smaller cuts are normal adaptation. */
const MIN_REPORTED_CUT = 0.25;

const LINK_CHANGE_TEXTS: Record<LinkChangeReason, string> = {
  registered: 'joined',
  recovered: 'is back',
  ackTimeout: 'went down: no answer for 2 s',
  highLoss: 'went down: over 10 % loss',
  removed: 'went down: network disconnected',
  disabled: 'was turned off',
};

const BITRATE_REASON_TEXTS: Record<BitrateReason, string> = {
  capacityRose: 'the links can carry more',
  capacityFell: 'the links could carry less',
  backlog: 'video was queuing up for the links',
  stillScene: 'the scene was still',
  settingsChanged: 'the settings changed',
};

interface Dependencies extends AppContext {
  timeline: Timeline;
  captureStatus: ReadonlyStore<CaptureStatus>;
  cameraCapture: ReadonlyStore<CaptureState>;
}

export function startTimelineRecorder(dependencies: Dependencies): void {
  recordSessionChanges(dependencies);
  recordLinkChanges(dependencies);
  recordInterruptions(dependencies);
  recordEncoderFailures(dependencies);
  recordDroppedFrames(dependencies);
  recordBitrateCuts(dependencies);
}

function recordSessionChanges({ session, timeline }: Dependencies): void {
  session.status.subscribe(({ state, cause, isActive }, previous) => {
    if (state === 'connecting') timeline.startTimeline();
    if (state === 'live')
      timeline.addEntry('good', previous.state === 'connecting' ? 'Went live' : 'Stream returned');
    if (cause && cause !== previous.cause) {
      timeline.addEntry(
        'danger',
        `${isActive ? 'Stream dropped' : 'Stream failed'}. ${FAILURE_MESSAGES[cause]}`,
      );
    }
    if (state === 'idle' && previous.isActive) timeline.addEntry('good', 'Stopped');
    if (!isActive) timeline.saveTimeline();
  });
}

function recordLinkChanges({ core, session, timeline }: Dependencies): void {
  core.on('linkChanged', ({ linkType, up, reason }) => {
    if (!session.status.getState().isActive) return;
    timeline.addEntry(up ? 'good' : 'warning', `${LINK_LABELS[linkType]} ${LINK_CHANGE_TEXTS[reason]}`);
  });
}

function recordInterruptions({ session, timeline, captureStatus, cameraCapture }: Dependencies): void {
  function recordChange(isPaused: boolean, wasPaused: boolean, cause: string): void {
    if (isPaused === wasPaused || !session.status.getState().isActive) return;
    if (isPaused) timeline.addEntry('warning', `Picture paused: ${cause}`);
    else timeline.addEntry('good', 'Picture resumed');
  }
  captureStatus.subscribe((now, previous) =>
    recordChange(now.isInterrupted, previous.isInterrupted, 'phone call'),
  );
  cameraCapture.subscribe((now, previous) =>
    recordChange(now.isStalled, previous.isStalled, 'the camera stopped'),
  );
}

function recordEncoderFailures({ encoders, timeline }: Dependencies): void {
  encoders.isRestarting.subscribe((isRestarting) => {
    if (isRestarting) timeline.addEntry('danger', 'The encoder failed and was restarted');
  });
}

function recordDroppedFrames({ core, session, timeline }: Dependencies): void {
  let incident: { entry: TimelineEntry; frameCount: number; endMs: number } | undefined;
  session.status.subscribe(() => {
    incident = undefined;
  });
  core.on('framesDropped', (event) => {
    // An outage has its own entry, and drops every frame.
    if (session.status.getState().state !== 'live') return;
    const ongoing = incident && Date.now() < incident.endMs ? incident : undefined;
    const frameCount = (ongoing?.frameCount ?? 0) + event.frameCount;
    const text = `${frameCount} video ${frameCount === 1 ? 'frame' : 'frames'} dropped: the links were too slow`;
    const entry = ongoing ? timeline.replaceText(ongoing.entry, text) : timeline.addEntry('danger', text);
    incident = { entry, frameCount, endMs: Date.now() + INCIDENT_WINDOW_MS };
  });
}

function recordBitrateCuts({ session, timeline }: Dependencies): void {
  let incident: { entry?: TimelineEntry; fromKbps: number; endMs: number } | undefined;
  session.status.subscribe(() => {
    incident = undefined;
  });
  session.events.on('bitrateChanged', ({ bitrateKbps, reason }, previousKbps) => {
    if (bitrateKbps >= previousKbps) return;
    if (!incident || Date.now() >= incident.endMs) {
      incident = { fromKbps: previousKbps, endMs: Date.now() + INCIDENT_WINDOW_MS };
    }
    if (bitrateKbps > incident.fromKbps * (1 - MIN_REPORTED_CUT)) return;
    const text = `Bitrate cut from ${incident.fromKbps} to ${bitrateKbps} kbps: ${BITRATE_REASON_TEXTS[reason]}`;
    incident.entry = incident.entry
      ? timeline.replaceText(incident.entry, text)
      : timeline.addEntry('warning', text);
  });
}
