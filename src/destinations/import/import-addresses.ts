import { attemptAsync, isEqual } from 'es-toolkit';
import type { Session } from '../../stream/session';
import { type Address, formatUrl } from '../address/address';
import {
  createServerConfig,
  type Destination,
  type DestinationInput,
  type Destinations,
  normalizeName,
} from '../destinations';
import { DEFAULT_LATENCY_MS, MAX_DESTINATION_COUNT, MAX_NAME_LENGTH } from '../limits';

export type ImportRefusal = 'streaming' | 'limitReached' | 'saveFailed';

/** Leaves room for the number that makes a name unique. */
const MAX_BASE_NAME_LENGTH = MAX_NAME_LENGTH - ` ${MAX_DESTINATION_COUNT}`.length;
const TRUNCATED_SURROGATE_PAIR = /[\ud800-\udbff]$/;

export function createInput(address: Address): DestinationInput {
  return {
    name: (address.name ?? address.host)
      .slice(0, MAX_BASE_NAME_LENGTH)
      .replace(TRUNCATED_SURROGATE_PAIR, '')
      .trim(),
    url: formatUrl(address),
    latencyMs: address.latencyMs ?? DEFAULT_LATENCY_MS,
    bonding: address.protocol === 'srtla',
    keyLengthBytes: address.keyLengthBytes,
    passphrase: address.passphrase ?? '',
    streamId: address.streamId ?? '',
  };
}

async function hasSameServer(
  destinations: Destinations,
  saved: Destination,
  input: DestinationInput,
): Promise<boolean> {
  const [, credentials] = await attemptAsync(() => destinations.readCredentials(saved));
  return (
    !!credentials && isEqual(createServerConfig({ ...saved, ...credentials }), createServerConfig(input))
  );
}

/** Never overwrites. An identical earlier import is reused, so a retry adds no duplicate. Returns the id. */
async function addDestination(
  destinations: Destinations,
  input: DestinationInput,
  earlier: Destination[],
): Promise<string> {
  const savedByName = new Map(destinations.getState().map((saved) => [normalizeName(saved.name), saved]));
  for (let number = 1; ; number++) {
    const name = number === 1 ? input.name : `${input.name} ${number}`;
    const saved = savedByName.get(normalizeName(name));
    if (!saved) return destinations.saveDestination({ ...input, name });
    if (earlier.includes(saved) && (await hasSameServer(destinations, saved, input))) return saved.id;
  }
}

/** Saves each address as a destination, and activates the first. */
export async function importAddresses(
  { destinations, session }: { destinations: Destinations; session: Session },
  addresses: Address[],
): Promise<ImportRefusal | undefined> {
  const isStreaming = (): boolean => session.status.getState().isActive;
  const earlier = destinations.getState();
  if (earlier.length + addresses.length > MAX_DESTINATION_COUNT) return 'limitReached';

  let firstId: string | undefined;
  for (const address of addresses) {
    // A remote operator can start the stream between two saves.
    if (isStreaming()) return 'streaming';
    const [, id] = await attemptAsync(() => addDestination(destinations, createInput(address), earlier));
    if (!id) return 'saveFailed';
    firstId ??= id;
  }
  if (firstId && !isStreaming()) await destinations.activateDestination(firstId);
  return undefined;
}
