import { attemptAsync, orderBy } from 'es-toolkit';
import type { CoreClient, RecordingStopReason } from 'stream-engine';
import { createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { RecordingFile, RecordingFiles } from '../../services/recording-files';
import type { Session } from '../../stream/session';
import type { Settings } from '../../stream/settings';

/** Leaves room for the system and for the app's own database. */
export const MIN_FREE_BYTES = 500_000_000;
/** The margin prevents a series of short files while the free space stays near `MIN_FREE_BYTES`. */
const RESUME_FREE_BYTES = MIN_FREE_BYTES + 100_000_000;
const RESUME_INTERVAL_MS = 5000;
/** The core reports only failures, so a recording counts as resumed once it has run this long. */
const CONFIRMATION_DELAY_MS = 2000;

export type RecordingFailure = Exclude<RecordingStopReason, 'requested'>;

export interface RecorderState {
  /** The file being written. */
  activeFileName: string | undefined;
  /** Why the recording has stopped during a stream. It resumes by itself, in a new file. */
  failure: RecordingFailure | undefined;
  /** Newest first. Undefined until `refreshFiles` has run. */
  files: RecordingFile[] | undefined;
}

export interface Recorder extends ReadonlyStore<RecorderState> {
  refreshFiles(): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

/** Sorts by time, and avoids colons, which many file systems refuse. */
function createFileName(date: Date): string {
  return `stream-${date.toISOString().replace(/[:.]/g, '-')}.ts`;
}

export function parseRecordingDate(fileName: string): Date {
  return new Date(fileName.replace(/^stream-(.+T\d\d)-(\d\d)-(\d\d)-(\d+Z)\.ts$/, '$1:$2:$3.$4'));
}

interface Dependencies {
  core: CoreClient;
  recordingFiles: RecordingFiles;
  session: Session;
  settings: StoredDocument<Settings>;
  showToast(message: string): void;
}

/** Records from the moment a stream is first live until it stops, through any outage. */
export function createRecorder({
  core,
  session,
  settings,
  recordingFiles,
  showToast,
}: Dependencies): Recorder {
  const store = createStore<RecorderState>(() => ({
    activeFileName: undefined,
    failure: undefined,
    files: undefined,
  }));
  let resumeTimer: ReturnType<typeof setInterval> | undefined;
  let confirmationTimer: ReturnType<typeof setTimeout> | undefined;

  async function refreshFiles(): Promise<void> {
    const [, files] = await attemptAsync(() => recordingFiles.listFiles());
    if (files) store.setState({ files: orderBy(files, ['fileName'], ['desc']) });
    else showToast('Could not list the recordings. Try again.');
  }

  async function startRecording(): Promise<void> {
    const fileName = createFileName(new Date());
    store.setState({ activeFileName: fileName });
    try {
      const path = await recordingFiles.resolvePath(fileName);
      if (store.getState().activeFileName !== fileName) return;
      core.send({ type: 'startRecording', path, minFreeBytes: MIN_FREE_BYTES });
    } catch {
      if (store.getState().activeFileName === fileName) handleFailure('writeFailed');
    }
  }

  async function resumeRecording(): Promise<void> {
    const [, freeBytes] = await attemptAsync(() => recordingFiles.getFreeBytes());
    const { failure, activeFileName } = store.getState();
    if (!failure || activeFileName || (freeBytes ?? 0) < RESUME_FREE_BYTES) return;
    confirmationTimer = setTimeout(clearFailure, CONFIRMATION_DELAY_MS);
    await startRecording();
  }

  function clearTimers(): void {
    clearInterval(resumeTimer);
    clearTimeout(confirmationTimer);
  }

  function handleFailure(failure: RecordingFailure): void {
    clearTimers();
    resumeTimer = setInterval(resumeRecording, RESUME_INTERVAL_MS);
    store.setState({ activeFileName: undefined, failure });
  }

  function clearFailure(): void {
    clearTimers();
    store.setState({ failure: undefined });
  }

  function stopRecording(): void {
    if (store.getState().activeFileName) core.send({ type: 'stopRecording' });
    store.setState({ activeFileName: undefined });
    clearFailure();
  }

  watchDerived(
    () => settings.getState().recordingEnabled && session.status.getState().startedAtMs !== undefined,
    (shouldRecord) => (shouldRecord ? void startRecording() : stopRecording()),
  );
  core.on('recordingStopped', ({ path, reason }) => {
    const { activeFileName } = store.getState();
    if (activeFileName && path.endsWith(activeFileName)) {
      if (reason === 'requested') store.setState({ activeFileName: undefined });
      else handleFailure(reason);
    }
    if (store.getState().files) void refreshFiles();
  });

  return {
    ...store,
    refreshFiles,
    deleteFile: async (fileName) => {
      await recordingFiles.deleteFile(fileName);
      await refreshFiles();
    },
  };
}
