import { attemptAsync, chunk, orderBy } from 'es-toolkit';
import { mapInTasks } from '../../lib/state/map-in-tasks';
import type { RecordingFile, RecordingFiles } from '../../services/recording-files';
import { createDateTimeFormat } from '../../ui/format';

/** The core writes the `mehd` box within this many bytes of the file's start. */
const HEADER_BYTES = 256;
/** A phone reads each header synchronously. */
const FILES_PER_TASK = 30;

export interface Recording extends RecordingFile {
  /** Undefined if the file cannot be read. */
  durationMs: number | undefined;
}

/** Sorts by time, and avoids colons, which many file systems refuse. */
export function createFileName(date: Date): string {
  return `stream-${date.toISOString().replace(/[:.]/g, '-')}.mp4`;
}

export function parseRecordingDate(fileName: string): Date {
  return new Date(fileName.replace(/^stream-(.+T\d\d)-(\d\d)-(\d\d)-(\d+Z)\.\w+$/, '$1:$2:$3.$4'));
}

/** Names each file by its start. The files of one minute are numbered from the oldest, which has no number. */
export function getDisplayNames(fileNames: string[]): Map<string, string> {
  const dateTimeFormat = createDateTimeFormat();
  const counts: Record<string, number> = {};
  return new Map(
    [...fileNames].sort().map((fileName) => {
      const date = parseRecordingDate(fileName);
      if (Number.isNaN(date.getTime())) return [fileName, fileName];
      const minute = dateTimeFormat.format(date);
      const count = (counts[minute] ?? 0) + 1;
      counts[minute] = count;
      return [fileName, count === 1 ? minute : `${minute} (${count})`];
    }),
  );
}

/** Reads `fragment_duration` from a version 1 `mehd` box. The core's movie timescale is 1000. */
export function parseMp4DurationMs(header: Uint8Array): number | undefined {
  const typeOffset = String.fromCharCode(...header).indexOf('mehd');
  // The low 32 bits hold 49 days.
  const lowBitsOffset = typeOffset + 12;
  if (typeOffset < 0 || lowBitsOffset + 4 > header.length) return undefined;
  return new DataView(header.buffer, header.byteOffset).getUint32(lowBitsOffset);
}

async function readDurationMs(
  recordingFiles: RecordingFiles,
  { fileName, modifiedAtMs }: RecordingFile,
): Promise<number | undefined> {
  // MPEG-TS states no duration, but each frame was written as it arrived.
  if (fileName.endsWith('.ts')) return modifiedAtMs && modifiedAtMs - parseRecordingDate(fileName).getTime();
  const [, header] = await attemptAsync(() => recordingFiles.readFirstBytes(fileName, HEADER_BYTES));
  return header ? parseMp4DurationMs(header) : undefined;
}

/** Newest first. Leaves out the empty file that a kill before the first fragment leaves. */
export async function listRecordings(recordingFiles: RecordingFiles): Promise<Recording[]> {
  const files = (await recordingFiles.listFiles()).filter(({ sizeBytes }) => sizeBytes > 0);
  const readRecording = async (file: RecordingFile): Promise<Recording> => ({
    ...file,
    durationMs: await readDurationMs(recordingFiles, file),
  });
  const batches = chunk(orderBy(files, ['fileName'], ['desc']), FILES_PER_TASK);
  return (await mapInTasks(batches, (batch) => Promise.all(batch.map(readRecording)))).flat();
}
