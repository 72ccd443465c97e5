import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../../lib/parsing/parse-json';
import type { PickedFile } from '../../services/backup-files';
import { decryptText, encryptedTextSchema, encryptText } from './encryption';

const FORMAT = 'irl-streaming-backup';
/** A new version needs a fixture, `test/fixtures/backup-N.json`. */
const VERSION = 1;
export const MAX_FILE_BYTES = 100_000_000;

export const BACKUP_REFUSAL_MESSAGES = {
  oversized: `This file is larger than ${MAX_FILE_BYTES / 1e6} MB, so it is not a backup of this app.`,
  unreadable: 'This file could not be read. Save it to the phone and try again.',
  foreign: 'This file is not a backup of this app.',
  newer: 'A newer version of the app made this backup. Update the app and try again.',
  damaged: 'This backup is damaged. Nothing was changed.',
  passwordRequired: 'Enter the password of this backup.',
  wrongPassword: 'The password is wrong, or the backup is damaged.',
  keychainLocked: 'Your saved keys cannot be read. Unlock the phone and try again.',
  encoding: 'Stop the stream and the recording before you import.',
  passwordWhileEncoding:
    'Stop the stream and the recording first. A backup with a password can freeze the buttons for seconds.',
  tooManyItems: 'There is no room for so many destinations, sources or channels. Nothing was changed.',
  writeFailed: 'Could not save. Nothing was changed. Free some storage and try again.',
} as const;

export type BackupRefusal = keyof typeof BACKUP_REFUSAL_MESSAGES;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
const partsSchema = z.record(z.string(), z.unknown());
const bodySchema = z.union([
  z.object({ parts: partsSchema }),
  z.object({ encryptedParts: encryptedTextSchema }),
]);

export type PartValues = z.infer<typeof partsSchema>;

/** Encrypts unless `password` is empty. */
export async function serializeBackup(
  parts: PartValues,
  password: string,
  getRandomBytes: (byteCount: number) => Uint8Array,
): Promise<string> {
  const body = password
    ? { encryptedParts: await encryptText(JSON.stringify(parts), password, getRandomBytes) }
    : { parts };
  return JSON.stringify({ format: FORMAT, version: VERSION, ...body }, null, 2);
}

export async function readBackup(file: PickedFile, password: string): Promise<PartValues | BackupRefusal> {
  if (file.sizeBytes > MAX_FILE_BYTES) return 'oversized';
  const [, text] = await attemptAsync(file.readText);
  if (text === null) return 'unreadable';
  // `trim` also removes a byte order mark.
  const json = parseJson(text.trim());
  const header = headerSchema.safeParse(json).data;
  if (!header) return text.includes(FORMAT) ? 'damaged' : 'foreign';
  if (header.version > VERSION) return 'newer';

  const body = bodySchema.safeParse(json).data;
  if (!body) return 'damaged';
  if ('parts' in body) return body.parts;
  if (!password) return 'passwordRequired';
  const [, partsJson] = await attemptAsync(() => decryptText(body.encryptedParts, password));
  if (partsJson === null) return 'wrongPassword';
  return partsSchema.safeParse(parseJson(partsJson)).data ?? 'damaged';
}
