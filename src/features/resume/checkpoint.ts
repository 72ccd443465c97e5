import { z } from 'zod';
import type { ReadonlyStore } from '../../lib/state/store';
import type { DocumentDefinition, StoredDocument } from '../../lib/storage/stored-document';
import type { Session } from '../../stream/session';
import type { Destinations } from '../destinations/destinations';

export const CHECKPOINT_INTERVAL_MS = 30_000;

const checkpointSchema = z.object({
  destinationId: z.string(),
  elapsedMs: z.number(),
  isRecording: z.boolean(),
  /** Unix time, because the monotonic clock does not survive a restart. */
  savedAtMs: z.number(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Null unless a stream is running, so a checkpoint at launch means that the app died during one. */
interface CheckpointDocument {
  checkpoint: Checkpoint | null;
}

export const CHECKPOINT_DOCUMENT: DocumentDefinition<CheckpointDocument> = {
  name: 'streamCheckpoint',
  schema: z.object({ checkpoint: checkpointSchema.nullable() }),
  defaults: { checkpoint: null },
};

export interface CheckpointSources {
  destinations: Pick<Destinations, 'active'>;
  recorder: { shouldRecord: ReadonlyStore<boolean> };
  session: Session;
}

/** Saves a checkpoint from a stream's first connection, and clears it when that stream ends. */
export function startCheckpoints(
  document: StoredDocument<CheckpointDocument>,
  { destinations, recorder, session }: CheckpointSources,
): void {
  let destinationId = '';

  function saveCheckpoint(): void {
    if (session.status.getState().startedAtMs === undefined) return;
    const isRecording = recorder.shouldRecord.getState();
    void document.update({
      checkpoint: { destinationId, elapsedMs: session.getElapsedMs(), isRecording, savedAtMs: Date.now() },
    });
  }

  session.events.on('starting', () => {
    destinationId = destinations.active.getState()?.id ?? '';
  });
  session.status.subscribe(({ startedAtMs }, previous) => {
    if (startedAtMs === previous.startedAtMs) return;
    if (startedAtMs === undefined) void document.update({ checkpoint: null });
    else saveCheckpoint();
  });
  recorder.shouldRecord.subscribe(saveCheckpoint);
  // Driven by the core's stats, because Android can pause JavaScript timers.
  session.stats.subscribe(() => {
    const savedElapsedMs = document.getState().checkpoint?.elapsedMs ?? 0;
    if (session.getElapsedMs() - savedElapsedMs >= CHECKPOINT_INTERVAL_MS) saveCheckpoint();
  });
}
