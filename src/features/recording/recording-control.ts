import { attemptAsync } from 'es-toolkit';
import type { Encoders, MediaLease } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Encoding } from '../../stream/encoding';
import {
  getCaptureRefusal,
  getMediaConfig,
  type MediaSources,
  type RecordingRefusal,
} from '../../stream/media-config';
import type { Session } from '../../stream/session';

/** Decides when to record: on request, and with "Record a local copy" from a stream's first connection to its end. */
export interface RecordingControl {
  /** Stays true while a failed recording waits to resume. */
  shouldRecord: ReadonlyStore<boolean>;
  /** Records until `stopRecording`, whether or not a stream starts or stops. */
  startRecording(): Promise<RecordingRefusal | undefined>;
  /** Also ends the current stream's local copy. */
  stopRecording(): void;
  /** The stream that is connecting gets no local copy. */
  skipStreamCopy(): void;
}

export interface RecordingControlDependencies extends MediaSources {
  encoders: Pick<Encoders, 'setBitrate'>;
  encoding: Encoding;
  session: Pick<Session, 'status'>;
}

type Mode = 'automatic' | 'requested' | 'copyStopped';

export function createRecordingControl(dependencies: RecordingControlDependencies): RecordingControl {
  const { encoders, encoding, session, settings } = dependencies;
  const mode = createStore<Mode>(() => 'automatic');
  const shouldCopyStream = createDerivedStore(
    () => settings.getState().recordingEnabled && session.status.getState().startedAtMs !== undefined,
  );
  /** Held in the `requested` mode. A stream's local copy runs on the stream's lease. */
  let lease: MediaLease | undefined;

  async function startRecording(): Promise<RecordingRefusal | undefined> {
    if (lease) return undefined;
    const refusal = getCaptureRefusal(dependencies);
    if (refusal && !encoding.isActive.getState()) return refusal;

    const acquiredLease = encoding.acquireLease(getMediaConfig(dependencies));
    lease = acquiredLease;
    mode.setState('requested');
    const [error] = await attemptAsync(() => acquiredLease.started);
    if (!error || lease !== acquiredLease) return undefined;
    stopRecording();
    return 'encoderFailed';
  }

  function stopRecording(): void {
    mode.setState(shouldCopyStream.getState() ? 'copyStopped' : 'automatic');
    lease?.release();
    lease = undefined;
  }

  createDerivedStore(
    () => settings.getState().recordingEnabled && session.status.getState().isActive,
  ).subscribe(() => {
    if (mode.getState() === 'copyStopped') mode.setState('automatic');
  });
  // Without a stream, no link limits the bitrate.
  watchDerived(
    () => {
      const isOnlyOutput = mode.getState() === 'requested' && !session.status.getState().isActive;
      return isOnlyOutput ? settings.getState().videoBitrateMaxKbps : undefined;
    },
    (bitrateKbps) => {
      if (bitrateKbps !== undefined) encoders.setBitrate(bitrateKbps);
    },
  );

  return {
    shouldRecord: createDerivedStore(() =>
      mode.getState() === 'automatic' ? shouldCopyStream.getState() : mode.getState() === 'requested',
    ),
    startRecording,
    stopRecording,
    skipStreamCopy: () => {
      if (!lease) mode.setState('copyStopped');
    },
  };
}
