import { attemptAsync, omit } from 'es-toolkit';
import type { StreamServerConfig } from 'stream-engine';
import { normalizeUnicode } from '../../lib/parsing/normalize-unicode';
import { findFreeName } from '../../lib/parsing/unique-name';
import { createSerialQueue } from '../../lib/state/serial-queue';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../lib/state/store';
import { createSecretVault, type VaultDependencies } from '../../lib/storage/secret-vault';
import type { Sql } from '../../lib/storage/sql';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Settings } from '../../stream/settings';
import type { StreamLimits } from '../../stream/stream-limits';
import { isRtmpUrl } from './address/address';
import { MAX_BASE_NAME_LENGTH, MAX_DESTINATION_COUNT } from './address/limits';
import type { ObsConfig } from './address/obs-address';
import { getPlatform } from './address/platforms';
import {
  type Destination,
  deleteDestinationRow,
  readDestinationRows,
  writeDestinationRows,
} from './destination-rows';
import { createRtmpConfig } from './rtmp-config';

/** On most relays the stream id is the key, so it is kept with the passphrase. Empty means none. */
export interface Credentials {
  passphrase: string;
  /** For RTMP, the stream key. */
  streamId: string;
  /** In a save, undefined keeps the stored value and null removes it. */
  obs?: ObsConfig | null;
}

export type DestinationInput = Pick<
  Destination,
  'kind' | 'name' | 'url' | 'latencyMs' | 'bonding' | 'keyLengthBytes'
> &
  Credentials;

export interface Destinations extends ReadonlyStore<Destination[]> {
  active: ReadonlyStore<Destination | undefined>;
  /** Adds a destination, or replaces the one with `id`. It becomes active if none is. Returns its id. */
  saveDestination(input: DestinationInput, id?: string): Promise<string>;
  /** Adds all or none. Rejects if `isCancelled` returns true just before the commit. */
  addDestinations(inputs: DestinationInput[], isCancelled: () => boolean): Promise<void>;
  deleteDestination(id: string): Promise<void>;
  activateDestination(id: string): Promise<unknown>;
  /** Rejects if secure storage no longer has them, so a stream never goes out unencrypted by accident. */
  readCredentials(destination: Destination): Promise<Credentials>;
  /** Rejects like `readCredentials`. */
  readServerConfig(destination: Destination): Promise<StreamServerConfig>;
  /** Rejects only if secure storage is locked. */
  readObsConfig(destination: Destination): Promise<ObsConfig | undefined>;
  /** Refused while the keys are unreadable: saving empty ones would let the stream go out unencrypted. */
  saveObsConfig(
    destination: Destination,
    obs: ObsConfig | null,
  ): Promise<'credentialsUnreadable' | undefined>;
  getLimits(destination: Destination): StreamLimits | undefined;
}

export function createServerConfig(input: DestinationInput): StreamServerConfig {
  if (isRtmpUrl(input.url)) return createRtmpConfig(input.url, input.streamId);
  const authority = input.url.slice(input.url.indexOf('://') + '://'.length);
  const portIndex = authority.lastIndexOf(':');
  return {
    host: authority.slice(0, portIndex).replace(/^\[|\]$/g, ''),
    port: Number(authority.slice(portIndex + 1)),
    bonding: input.bonding,
    latencyMs: input.latencyMs,
    passphrase: input.passphrase || undefined,
    keyLengthBytes: input.keyLengthBytes ?? undefined,
    streamId: input.streamId || undefined,
  };
}

/** The form in which names are compared. Those that differ only in case or spacing look alike in the list. */
export function normalizeName(name: string): string {
  return normalizeUnicode(name).replace(/\s+/g, ' ').toLowerCase();
}

/** Adds a number to `baseName` if it is taken. */
export function createUniqueName(baseName: string, takenNames: string[]): string {
  const taken = new Set(takenNames.map(normalizeName));
  return findFreeName(
    baseName,
    (name) => taken.has(normalizeName(name)),
    (number) => `${baseName.slice(0, MAX_BASE_NAME_LENGTH)} ${number}`,
  );
}

function serializeCredentials({ passphrase, streamId, obs }: Credentials): string {
  return JSON.stringify({ passphrase, streamId, obs: obs ?? undefined });
}

interface Dependencies extends VaultDependencies {
  sql: Sql;
  settings: StoredDocument<Settings>;
}

export async function loadDestinations(dependencies: Dependencies): Promise<Destinations> {
  const { sql, settings, createUuid } = dependencies;
  const vault = createSecretVault(dependencies, 'destination');
  const rows = await readDestinationRows(sql);
  const store = createStore(() => rows);
  const runSerially = createSerialQueue();
  const findDestination = (id: string | null): Destination | undefined =>
    store.getState().find((destination) => destination.id === id);
  const active = createDerivedStore(() => findDestination(settings.getState().activeDestinationId));

  async function commitDestinations(changed: Destination[]): Promise<void> {
    await writeDestinationRows(sql, changed);
    const byId = new Map(
      [...store.getState(), ...changed].map((destination) => [destination.id, destination]),
    );
    store.setState([...byId.values()], true);
  }

  function createDestination(input: DestinationInput, id: string, credentialsRef: string): Destination {
    const updatedAt = new Date().toISOString();
    const createdAt = findDestination(id)?.createdAt ?? updatedAt;
    return { ...omit(input, ['passphrase', 'streamId', 'obs']), id, credentialsRef, createdAt, updatedAt };
  }

  function assertCapacity(addedCount: number): void {
    if (store.getState().length + addedCount > MAX_DESTINATION_COUNT) {
      throw new RangeError(`The destination count is limited to ${MAX_DESTINATION_COUNT}`);
    }
  }

  async function saveDestination(input: DestinationInput, id: string): Promise<string> {
    const previous = findDestination(id);
    if (!previous) assertCapacity(1);
    const obs = previous && input.obs === undefined ? await readObsConfig(previous) : input.obs;
    await vault.replaceSecret(
      previous?.credentialsRef,
      serializeCredentials({ ...input, obs }),
      (credentialsRef) => commitDestinations([createDestination(input, id, credentialsRef)]),
    );
    if (!active.getState()) await settings.update({ activeDestinationId: id });
    return id;
  }

  async function addDestinations(inputs: DestinationInput[], isCancelled: () => boolean): Promise<void> {
    assertCapacity(inputs.length);
    await vault.runTransaction(async (writeSecret) => {
      const added: Destination[] = [];
      for (const input of inputs) {
        added.push(createDestination(input, createUuid(), await writeSecret(serializeCredentials(input))));
      }
      if (isCancelled()) throw new Error('addDestinations was cancelled before its commit');
      await commitDestinations(added);
    });
  }

  async function clearDanglingActiveId(): Promise<void> {
    if (settings.getState().activeDestinationId !== null && !active.getState()) {
      await settings.update({ activeDestinationId: null });
    }
  }

  async function deleteDestination(id: string): Promise<void> {
    const destination = findDestination(id);
    if (!destination) return;
    await deleteDestinationRow(sql, id);
    store.setState((list) => list.filter((other) => other.id !== id), true);
    await vault.discardSecret(destination.credentialsRef);
    await clearDanglingActiveId();
  }

  async function readCredentials({ credentialsRef }: Destination): Promise<Credentials> {
    const json = await vault.readSecret(credentialsRef);
    if (json === undefined) throw new Error(`Secure storage has no entry for ${credentialsRef}`);
    return JSON.parse(json);
  }

  async function readObsConfig({ credentialsRef }: Destination): Promise<ObsConfig | undefined> {
    return JSON.parse((await vault.readSecret(credentialsRef)) ?? '{}').obs;
  }

  // Both finish a save or a delete that a crash interrupted.
  await vault.deleteUnreferenced(rows.map(({ credentialsRef }) => credentialsRef));
  await clearDanglingActiveId();

  return {
    ...store,
    active,
    saveDestination: (input, id = createUuid()) => runSerially(() => saveDestination(input, id)),
    addDestinations: (inputs, isCancelled) => runSerially(() => addDestinations(inputs, isCancelled)),
    deleteDestination: (id) => runSerially(() => deleteDestination(id)),
    activateDestination: (id) => settings.update({ activeDestinationId: id }),
    readCredentials,
    readObsConfig,
    saveObsConfig: (destination, obs) =>
      runSerially(async () => {
        const [, credentials] = await attemptAsync(() => readCredentials(destination));
        if (!credentials) return 'credentialsUnreadable';
        await saveDestination({ ...destination, ...credentials, obs }, destination.id);
        return undefined;
      }),
    getLimits: ({ kind }) => getPlatform(kind)?.limits,
    readServerConfig: async (destination) =>
      createServerConfig({ ...destination, ...(await readCredentials(destination)) }),
  };
}
