import { z } from 'zod';
import type { DocumentDefinition } from '../../lib/storage/stored-document';
import { createKeySchema } from './event-definition';
import { TIMELINE_EVENTS, type TimelineEvent } from './timeline-events';

export type EventEntry = TimelineEvent & {
  /** Since the stream started, on the monotonic clock. */
  offsetMs: number;
  unixTimeMs: number;
};

const eventEntrySchema = z
  .object({
    offsetMs: z.number(),
    unixTimeMs: z.number(),
    code: createKeySchema(TIMELINE_EVENTS),
    parameters: z.unknown(),
  })
  .refine(
    (entry): entry is EventEntry => TIMELINE_EVENTS[entry.code].schema.safeParse(entry.parameters).success,
  );

/** Schema 1 stored English text. These entries are shown as they are. */
const textEntrySchema = z.object({
  offsetMs: z.number(),
  severity: z.enum(['good', 'warning', 'danger']),
  text: z.string(),
});

const timelineSchema = z.object({
  /** Unix time. */
  startedAtMs: z.number(),
  entries: z.array(z.union([eventEntrySchema, textEntrySchema])),
  /** The oldest entries, removed beyond `MAX_TIMELINE_ENTRIES`. */
  omittedCount: z.number(),
  /** True from the start of a stream to its end. If it is true at launch, the app was killed or crashed. */
  isActive: z.boolean(),
});

export type TimelineState = z.infer<typeof timelineSchema>;
export type TimelineEntry = TimelineState['entries'][number];

export const TIMELINE_DOCUMENT: DocumentDefinition<TimelineState> = {
  name: 'timeline',
  schema: timelineSchema,
  defaults: { startedAtMs: 0, entries: [], omittedCount: 0, isActive: false },
};
