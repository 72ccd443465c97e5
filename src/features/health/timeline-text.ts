import { formatDuration } from '../../ui/format';
import type { EventDefinition, EventDescription } from './event-definition';
import type { TimelineEntry, TimelineState } from './timeline-document';
import { type EventCode, type EventParameters, TIMELINE_EVENTS, type TimelineEvent } from './timeline-events';

/** The mapped type lets the compiler pair each code with its parameters. */
const DEFINITIONS: { [Code in EventCode]: EventDefinition<EventParameters[Code]> } = TIMELINE_EVENTS;

function describeEvent<Code extends EventCode>({ code, parameters }: TimelineEvent<Code>): EventDescription {
  return DEFINITIONS[code].describeEvent(parameters);
}

export function describeEntry(entry: TimelineEntry): EventDescription {
  return 'text' in entry ? { tone: entry.severity, text: entry.text } : describeEvent(entry);
}

/** HH:MM:SS in the phone's time zone. */
function formatClockTime(unixTimeMs: number): string {
  return new Date(unixTimeMs).toTimeString().slice(0, 'HH:MM:SS'.length);
}

/** The text to share. Each line has the local clock time, the time since Go Live and the event. */
export function formatTimeline({ startedAtMs, entries, omittedCount }: TimelineState): string {
  return [
    `IRL Streaming timeline, started ${new Date(startedAtMs).toString()}`,
    ...(omittedCount > 0 ? [`${omittedCount} earlier entries are left out.`] : []),
    ...entries.map((entry) => {
      const unixTimeMs = 'text' in entry ? startedAtMs + entry.offsetMs : entry.unixTimeMs;
      return `${formatClockTime(unixTimeMs)}  ${formatDuration(entry.offsetMs)}  ${describeEntry(entry).text}`;
    }),
  ].join('\n');
}
