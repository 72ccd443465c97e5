import { attemptAsync } from 'es-toolkit';
import type { CoreClient, RecordingStopReason } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { RecordingFiles } from '../../services/recording-files';
import type { Clock } from '../../services/services';
import {
  createRecordingControl,
  type RecordingControl,
  type RecordingControlDependencies,
} from './recording-control';
import { createFileName, listRecordings, type Recording } from './recording-list';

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
  /** Why the recording has stopped. It resumes by itself, in a new file. */
  failure: RecordingFailure | undefined;
  /** Newest first. Undefined until `refreshFiles` has run. */
  files: Recording[] | undefined;
}

export interface Recorder extends ReadonlyStore<RecorderState>, RecordingControl {
  /** The duration of the file being written, or 0 if there is none. */
  getElapsedMs(): number;
  refreshFiles(): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

interface Dependencies extends RecordingControlDependencies {
  clock: Clock;
  core: CoreClient;
  recordingFiles: RecordingFiles;
  showToast(message: string): void;
}

/** Runs a recording output while `shouldRecord` is true, and resumes it after a failure. */
export function createRecorder(dependencies: Dependencies): Recorder {
  const { clock, core, recordingFiles, showToast } = dependencies;
  const control = createRecordingControl(dependencies);
  const store = createStore<RecorderState>(() => ({
    activeFileName: undefined,
    failure: undefined,
    files: undefined,
  }));
  let activeOutputId: number | undefined;
  let startedAtMs = 0;
  let resumeTimer: ReturnType<typeof setInterval> | undefined;
  let confirmationTimer: ReturnType<typeof setTimeout> | undefined;

  async function refreshFiles(): Promise<void> {
    const [, files] = await attemptAsync(() => listRecordings(recordingFiles));
    if (files) store.setState({ files });
    else showToast('Could not list the recordings. Try again.');
  }

  async function startOutput(): Promise<void> {
    const fileName = createFileName(new Date());
    startedAtMs = clock.getTimeMs();
    store.setState({ activeFileName: fileName });
    try {
      const path = await recordingFiles.resolvePath(fileName);
      if (store.getState().activeFileName !== fileName) return;
      activeOutputId = core.startOutput({ kind: 'recording', path, minFreeBytes: MIN_FREE_BYTES });
    } catch {
      if (store.getState().activeFileName === fileName) handleFailure('writeFailed');
    }
  }

  async function resumeRecording(): Promise<void> {
    const [, freeBytes] = await attemptAsync(() => recordingFiles.getFreeBytes());
    const { failure, activeFileName } = store.getState();
    if (!failure || activeFileName || (freeBytes ?? 0) < RESUME_FREE_BYTES) return;
    confirmationTimer = setTimeout(clearFailure, CONFIRMATION_DELAY_MS);
    await startOutput();
  }

  function clearTimers(): void {
    clearInterval(resumeTimer);
    clearTimeout(confirmationTimer);
  }

  function handleFailure(failure: RecordingFailure): void {
    stopOutput(failure);
    resumeTimer = setInterval(resumeRecording, RESUME_INTERVAL_MS);
  }

  function clearFailure(): void {
    clearTimers();
    store.setState({ failure: undefined });
  }

  function stopOutput(failure?: RecordingFailure): void {
    clearTimers();
    if (activeOutputId !== undefined) core.stopOutput(activeOutputId);
    activeOutputId = undefined;
    store.setState({ activeFileName: undefined, failure });
  }

  control.shouldRecord.subscribe((shouldRecord) => (shouldRecord ? void startOutput() : stopOutput()));
  core.on('commandRejected', ({ outputId }) => {
    if (outputId !== undefined && outputId === activeOutputId) handleFailure('writeFailed');
  });
  core.on('recordingStopped', ({ outputId, reason }) => {
    if (outputId === activeOutputId) {
      if (reason === 'requested') stopOutput();
      else handleFailure(reason);
    }
    if (store.getState().files) void refreshFiles();
  });

  return {
    ...store,
    ...control,
    getElapsedMs: () => (store.getState().activeFileName ? clock.getTimeMs() - startedAtMs : 0),
    refreshFiles,
    deleteFile: async (fileName) => {
      await recordingFiles.deleteFile(fileName);
      await refreshFiles();
    },
  };
}
