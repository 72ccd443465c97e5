import { attemptAsync, isEqual, omit } from 'es-toolkit';
import { z } from 'zod';
import type { SecretStore } from '../../../lib/storage/secret-vault';
import {
  isValidPassphrase,
  KEY_LENGTHS_BYTES,
  MAX_BASE_NAME_LENGTH,
  MAX_DESTINATION_COUNT,
  MAX_LATENCY_MS,
  MAX_NAME_LENGTH,
  MIN_LATENCY_MS,
} from '../../destinations/address/limits';
import { obsConfigSchema } from '../../destinations/address/obs-address';
import { DESTINATION_KINDS } from '../../destinations/address/platforms';
import type { Destination } from '../../destinations/destination-rows';
import type { Destinations } from '../../destinations/destinations';
import { createUniqueName } from '../../destinations/destinations';
import type { BackupPart, PlannedChange } from './backup-part';

const entrySchema = z.object({
  kind: z.enum(DESTINATION_KINDS),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  url: z.string().regex(/^(srt(la)?:\/\/\S+:\d+|rtmps?:\/\/\S+)$/),
  latencyMs: z.int().min(MIN_LATENCY_MS).max(MAX_LATENCY_MS),
  bonding: z.boolean(),
  keyLengthBytes: z.literal(KEY_LENGTHS_BYTES).nullable(),
  isActive: z.boolean(),
  /** Null if the destination has keys that the backup leaves out. */
  credentials: z
    .object({
      passphrase: z.string().refine(isValidPassphrase),
      streamId: z.string(),
      obs: obsConfigSchema.nullish(),
    })
    .nullable(),
});

type Entry = z.infer<typeof entrySchema>;

interface Dependencies {
  destinations: Destinations;
  secrets: SecretStore;
  createUuid(): string;
}

/** Also matches a copy of `entry` to whose name an earlier import added a number. */
function isMatch({ name, url }: Destination, entry: Entry, entries: Entry[]): boolean {
  if (url !== entry.url) return false;
  if (entries.some((other) => other.name === name && other.url === url)) return name === entry.name;
  return name.replace(/ \d+$/, '') === entry.name.slice(0, MAX_BASE_NAME_LENGTH);
}

export function createDestinationsPart({ destinations, secrets, createUuid }: Dependencies): BackupPart {
  async function readEntry(destination: Destination, includesKeys: boolean): Promise<Entry> {
    const [, credentials] = await attemptAsync(() => destinations.readCredentials(destination));
    // A locked keychain fails the export. A missing entry does not.
    if (includesKeys && !credentials) await secrets.getSecret(destination.credentialsRef);
    const hasKeys = Object.values(credentials ?? {}).some(Boolean);
    return {
      ...omit(destination, ['id', 'credentialsRef', 'createdAt', 'updatedAt']),
      isActive: destination.id === destinations.active.getState()?.id,
      credentials: includesKeys || !hasKeys ? credentials : null,
    };
  }

  /** Without a keychain entry, Go Live asks for the keys and does not stream unencrypted. */
  async function deleteCredentials(id: string): Promise<void> {
    const saved = destinations.getState().find((destination) => destination.id === id);
    if (saved) await secrets.deleteSecret(saved.credentialsRef);
  }

  async function saveEntry({ credentials, isActive, ...fields }: Entry, id: string): Promise<void> {
    await destinations.saveDestination({ ...fields, passphrase: '', streamId: '', ...credentials }, id);
    if (isActive) await destinations.activateDestination(id);
    if (!credentials) await deleteCredentials(id);
  }

  function planAddition(entry: Entry, usedNames: string[]): PlannedChange {
    const id = createUuid();
    const name = createUniqueName(entry.name, usedNames);
    // An import must not change where Go Live sends the stream.
    const isActive = entry.isActive && !destinations.active.getState();
    usedNames.push(name);
    return {
      description: `Adds the destination “${name}”${entry.credentials ? '' : ', without its keys'}`,
      applyChange: () => saveEntry({ ...entry, name, isActive }, id),
      revertChange: () => destinations.deleteDestination(id),
    };
  }

  /** Undefined if none of `matches` has the keys of `entry` or can take them. */
  async function planMerge(entry: Entry, matches: Destination[]): Promise<PlannedChange[] | undefined> {
    for (const match of matches) {
      const saved = await readEntry(match, true);
      if (!entry.credentials || isEqual(saved.credentials, entry.credentials)) return [];
      if (saved.credentials) continue;
      return [
        {
          description: `Adds the keys of “${saved.name}”`,
          applyChange: () => saveEntry({ ...saved, credentials: entry.credentials }, match.id),
          revertChange: () => deleteCredentials(match.id),
        },
      ];
    }
    return undefined;
  }

  return {
    key: 'destinations',
    readValue: (includesKeys) =>
      Promise.all(destinations.getState().map((destination) => readEntry(destination, includesKeys))),
    planChanges: async (value) => {
      const entries = z.array(entrySchema).max(MAX_DESTINATION_COUNT).parse(value);
      const usedNames = destinations.getState().map(({ name }) => name);
      const changes: PlannedChange[] = [];
      for (const entry of entries) {
        const matches = destinations.getState().filter((saved) => isMatch(saved, entry, entries));
        const mergeChanges = await planMerge(entry, matches);
        changes.push(...(mergeChanges ?? [planAddition(entry, usedNames)]));
      }
      return changes;
    },
  };
}
