import { attemptAsync, orderBy } from 'es-toolkit';
import type { RecordingStopReason } from 'stream-engine';
import { createStore } from 'zustand/vanilla';
import type { AppContext } from '../runtime/app-context';
import { type ReadonlyStore, watchDerived } from '../state/store';
import type { RecordingFile } from './recording-files';

/** Leaves room for the system and for the app's own database. */
export const MIN_FREE_BYTES = 500_000_000;

const STOP_WARNINGS: Record<RecordingStopReason, string | undefined> = {
  requested: undefined,
  lowDiskSpace: 'Recording stopped: storage is almost full. The stream goes on.',
  writeFailed: 'Recording stopped: the file could not be written. The stream goes on.',
};

export interface RecorderState {
  /** The file being written. */
  activeFileName: string | undefined;
  warning: string | undefined;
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

/** Records from the moment a stream is first live until it stops, through any outage. */
export function createRecorder({ core, session, settings, recordingFiles, showToast }: AppContext): Recorder {
  const store = createStore<RecorderState>(() => ({
    activeFileName: undefined,
    warning: undefined,
    files: undefined,
  }));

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
      store.setState({ activeFileName: undefined, warning: STOP_WARNINGS.writeFailed });
    }
  }

  function stopRecording(): void {
    if (store.getState().activeFileName) core.send({ type: 'stopRecording' });
    store.setState({ activeFileName: undefined, warning: undefined });
  }

  watchDerived(
    [settings, session.status],
    () => settings.getState().recordingEnabled && session.status.getState().startedAtMs !== undefined,
    (shouldRecord) => (shouldRecord ? void startRecording() : stopRecording()),
  );
  core.on('recordingStopped', ({ path, reason }) => {
    const { activeFileName } = store.getState();
    if (activeFileName && path.endsWith(activeFileName)) {
      store.setState({ activeFileName: undefined, warning: STOP_WARNINGS[reason] });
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
