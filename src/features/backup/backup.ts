import { asyncNoop, attemptAsync } from 'es-toolkit';
import { ZodError } from 'zod';
import type { ReadonlyStore } from '../../lib/state/store';
import { runTransaction } from '../../lib/storage/sql';
import type { AppStorage } from '../../lib/storage/storage';
import type { BackupFiles, PickedFile } from '../../services/backup-files';
import { type BackupRefusal, readBackup, serializeBackup } from './backup-file';
import type { BackupPart, PlannedChange } from './parts/backup-part';

export interface Backup {
  /** Shares a backup. With an empty `password`, it holds no keys and is not encrypted. */
  exportBackup(password: string): Promise<BackupRefusal | undefined>;
  planImport(file: PickedFile, password: string): Promise<PlannedChange[] | BackupRefusal>;
  /** Applies all of `changes` or none. */
  applyImport(changes: PlannedChange[]): Promise<BackupRefusal | undefined>;
}

interface Dependencies extends Pick<AppStorage, 'sql' | 'databaseWrites' | 'keychainReads'> {
  backupFiles: BackupFiles;
  encoding: { isActive: ReadonlyStore<boolean> };
  getRandomBytes(byteCount: number): Uint8Array;
}

export function createBackup(dependencies: Dependencies, parts: BackupPart[]): Backup {
  const { backupFiles, databaseWrites, encoding, getRandomBytes, keychainReads, sql } = dependencies;

  /** The cipher blocks the thread for about 0.6 s per megabyte, which would delay a tap on Privacy. */
  const isCipherRefused = (password: string): boolean => password !== '' && encoding.isActive.getState();

  async function exportBackup(password: string): Promise<BackupRefusal | undefined> {
    if (isCipherRefused(password)) return 'passwordWhileEncoding';
    const [, entries] = await attemptAsync(() =>
      Promise.all(parts.map(async ({ key, readValue }) => [key, await readValue(password !== '')])),
    );
    if (!entries || (password && keychainReads.isFailing.getState())) return 'keychainLocked';
    const text = await serializeBackup(Object.fromEntries(entries), password, getRandomBytes);
    const fileName = `irl-streaming-backup-${new Date().toISOString().slice(0, 10)}.json`;
    const [error] = await attemptAsync(() => backupFiles.shareFile(fileName, text));
    return error ? 'writeFailed' : undefined;
  }

  async function planImport(file: PickedFile, password: string): Promise<PlannedChange[] | BackupRefusal> {
    if (isCipherRefused(password)) return 'passwordWhileEncoding';
    const values = await readBackup(file, password);
    if (typeof values === 'string') return values;
    if (keychainReads.isFailing.getState()) return 'keychainLocked';
    const [error, changes] = await attemptAsync(() =>
      Promise.all(parts.map(({ key, planChanges }) => (key in values ? planChanges(values[key]) : []))),
    );
    return changes?.flat() ?? (error instanceof ZodError ? 'damaged' : 'keychainLocked');
  }

  async function applyImport(changes: PlannedChange[]): Promise<BackupRefusal | undefined> {
    if (encoding.isActive.getState()) return 'encoding';
    const startedChanges: PlannedChange[] = [];
    const [error] = await attemptAsync(() =>
      runTransaction(sql, async () => {
        for (const change of changes) {
          startedChanges.unshift(change);
          await change.applyChange();
          // Waits for the writes that the change queued.
          await databaseWrites.runTask('backup', asyncNoop);
          if (databaseWrites.isFailing.getState()) throw new Error('A database write of the import failed');
        }
      }),
    );
    if (!error) return undefined;
    for (const change of startedChanges) await attemptAsync(async () => change.revertChange());
    return error instanceof RangeError ? 'tooManyItems' : 'writeFailed';
  }

  return { exportBackup, planImport, applyImport };
}
