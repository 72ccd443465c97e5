import { createStore, type ReadonlyStore } from '../../lib/state/store';
import { type DocumentDependencies, loadDocument } from '../../lib/storage/stored-document';
import type { Clock } from '../../services/services';
import type { Buttons } from '../../stream/commands/buttons';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import type { Notices } from '../../stream/notices/notices';
import type { Settings } from '../../stream/settings';
import type { Destinations } from '../destinations/destinations';
import type { RecordingControl } from '../recording/recording-control';
import {
  CHECKPOINT_DOCUMENT,
  CHECKPOINT_INTERVAL_MS,
  type Checkpoint,
  type CheckpointSources,
  startCheckpoints,
} from './checkpoint';

/** 15 minutes from the crash, which can be one interval after the checkpoint. */
const MAX_CHECKPOINT_AGE_MS = 15 * 60_000 + CHECKPOINT_INTERVAL_MS;

interface Dependencies extends CheckpointSources, DocumentDependencies {
  buttons: Pick<Buttons, 'startStream' | 'startRecording'>;
  clock: Clock;
  destinations: Destinations;
  environment: ReadonlyStore<{ isVisible: boolean }>;
  notices: Notices;
  recorder: Pick<RecordingControl, 'shouldRecord' | 'skipStreamCopy'>;
  settings: ReadonlyStore<Settings>;
  showToast(message: string): void;
}

/** Privacy and Mute need nothing here, because they survive every restart. */
function offerResume(checkpoint: Checkpoint, clearCheckpoint: () => void, dependencies: Dependencies): void {
  const { buttons, clock, destinations, notices, recorder, session, settings } = dependencies;
  const launchAgeMs = Math.abs(Date.now() - checkpoint.savedAtMs);
  const launchTimeMs = clock.getTimeMs();
  const getAgeMs = (): number => launchAgeMs + clock.getTimeMs() - launchTimeMs;
  const isOffered = createStore(() => true);

  function expireOffer(): void {
    const hasGoneLive = session.status.getState().startedAtMs !== undefined;
    if (hasGoneLive || getAgeMs() >= MAX_CHECKPOINT_AGE_MS) isOffered.setState(false);
  }

  function dismissOffer(): void {
    isOffered.setState(false);
    clearCheckpoint();
  }

  async function resumeStream(): Promise<void> {
    void destinations.activateDestination(checkpoint.destinationId);
    const refusal = await buttons.startStream();
    if (refusal) dependencies.showToast(REFUSAL_MESSAGES[refusal]);
    if (!session.status.getState().isActive) return;
    session.setElapsedOffset(checkpoint.elapsedMs + getAgeMs());
    if (!checkpoint.isRecording) recorder.skipStreamCopy();
    else if (!settings.getState().recordingEnabled) await buttons.startRecording();
  }

  expireOffer();
  setTimeout(() => isOffered.setState(false), Math.max(0, MAX_CHECKPOINT_AGE_MS - launchAgeMs));
  // The timer does not count suspension.
  dependencies.environment.subscribe(expireOffer);
  session.status.subscribe(expireOffer);
  notices.addSource({
    listConditions: () => {
      const destination = destinations.getState().find(({ id }) => id === checkpoint.destinationId);
      if (!destination || !isOffered.getState() || session.status.getState().isActive) return [];
      return [
        {
          code: 'streamInterrupted',
          name: destination.name,
          onAction: resumeStream,
          onDismiss: dismissOffer,
        },
      ];
    },
  });
}

/** Offers to resume a stream during which the app died. It never starts one by itself. */
export async function loadResume(dependencies: Dependencies): Promise<void> {
  const document = await loadDocument(dependencies, CHECKPOINT_DOCUMENT);
  const { checkpoint } = document.getState();
  if (checkpoint) offerResume(checkpoint, () => void document.update({ checkpoint: null }), dependencies);
  startCheckpoints(document, dependencies);
}
