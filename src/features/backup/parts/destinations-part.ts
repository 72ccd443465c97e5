import { attemptAsync, isEqual, omit } from 'es-toolkit';
import { z } from 'zod';
import type { SecretStore } from '../../../lib/storage/secret-vault';
import {
  isValidPassphrase,
  KEY_LENGTHS_BYTES,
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

  async function saveEntry({ credentials, isActive, ...fields }: Entry, id: string): Promise<void> {
    await destinations.saveDestination({ ...fields, passphrase: '', streamId: '', ...credentials }, id);
    if (isActive) await destinations.activateDestination(id);
    const saved = destinations.getState().find((destination) => destination.id === id);
    // Without a keychain entry, Go Live asks for the keys and does not stream unencrypted.
    if (saved && !credentials) await secrets.deleteSecret(saved.credentialsRef);
  }

  async function planEntry(entry: Entry, usedNames: string[]): Promise<PlannedChange[]> {
    const existing = destinations
      .getState()
      .find(({ name, url }) => name === entry.name && url === entry.url);
    if (existing) {
      const { credentials } = await readEntry(existing, true);
      if (!entry.credentials || isEqual(credentials, entry.credentials)) return [];
      if (!credentials)
        return [
          {
            description: `Adds the keys of “${entry.name}”`,
            applyChange: () => saveEntry(entry, existing.id),
          },
        ];
    }
    const id = createUuid();
    const name = createUniqueName(entry.name, usedNames);
    const previousActiveId = destinations.active.getState()?.id;
    usedNames.push(name);
    return [
      {
        description: `Adds the destination “${name}”${entry.credentials ? '' : ', without its keys'}`,
        applyChange: () => saveEntry({ ...entry, name }, id),
        revertChange: async () => {
          if (previousActiveId) await destinations.activateDestination(previousActiveId);
          await destinations.deleteDestination(id);
        },
      },
    ];
  }

  return {
    key: 'destinations',
    readValue: (includesKeys) =>
      Promise.all(destinations.getState().map((destination) => readEntry(destination, includesKeys))),
    planChanges: async (value) => {
      const entries = z.array(entrySchema).max(MAX_DESTINATION_COUNT).parse(value);
      const usedNames = destinations.getState().map(({ name }) => name);
      return (await Promise.all(entries.map((entry) => planEntry(entry, usedNames)))).flat();
    },
  };
}
