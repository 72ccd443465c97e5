import { attemptAsync, isEqual } from 'es-toolkit';
import type { Session } from '../../../stream/session';
import { type Address, formatUrl } from '../address/address';
import { detectKind } from '../address/destination-kind';
import { DEFAULT_LATENCY_MS, MAX_BASE_NAME_LENGTH, MAX_DESTINATION_COUNT } from '../address/limits';
import { getPlatform } from '../address/platforms';
import type { Destination } from '../destination-rows';
import { createServerConfig, type DestinationInput, type Destinations, normalizeName } from '../destinations';

export type ImportRefusal = 'streaming' | 'limitReached' | 'saveFailed';

const TRUNCATED_SURROGATE_PAIR = /[\ud800-\udbff]$/;

export function createInput(address: Address): DestinationInput {
  const kind = detectKind(address);
  return {
    kind,
    name: (address.name ?? getPlatform(kind)?.name ?? address.host)
      .slice(0, MAX_BASE_NAME_LENGTH)
      .replace(TRUNCATED_SURROGATE_PAIR, '')
      .trim(),
    url: formatUrl(address),
    latencyMs: address.latencyMs ?? DEFAULT_LATENCY_MS,
    bonding: address.protocol === 'srtla',
    keyLengthBytes: address.keyLengthBytes,
    passphrase: address.passphrase ?? '',
    streamId: address.streamId ?? '',
    obs: address.obs,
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

interface PlannedDestination {
  input: DestinationInput;
  /** An identical destination exists, as after scanning a code twice. */
  isSaved: boolean;
}

/** Gives each address a name that overwrites nothing. */
async function planImport(destinations: Destinations, addresses: Address[]): Promise<PlannedDestination[]> {
  const savedByName = new Map(destinations.getState().map((saved) => [normalizeName(saved.name), saved]));
  const plannedByName = new Map<string, PlannedDestination>();
  for (const input of addresses.map(createInput)) {
    for (let number = 1; ; number++) {
      const name = number === 1 ? input.name : `${input.name} ${number}`;
      const key = normalizeName(name);
      const saved = savedByName.get(key);
      if (plannedByName.has(key) || (saved && !(await hasSameServer(destinations, saved, input)))) continue;
      plannedByName.set(key, {
        input: { ...input, name: saved?.name ?? name },
        isSaved: saved !== undefined,
      });
      break;
    }
  }
  return [...plannedByName.values()];
}

/** Saves every address as a destination, or none, and activates the first. */
export async function importAddresses(
  { destinations, session }: { destinations: Destinations; session: Session },
  addresses: Address[],
): Promise<ImportRefusal | undefined> {
  const planned = await planImport(destinations, addresses);
  const inputs = planned.filter(({ isSaved }) => !isSaved).map(({ input }) => input);
  if (destinations.getState().length + inputs.length > MAX_DESTINATION_COUNT) return 'limitReached';

  // Checked at the commit, because a remote operator can start the stream while the keys are written.
  const isStreaming = (): boolean => session.status.getState().isActive;
  const [error] = await attemptAsync(() => destinations.addDestinations(inputs, isStreaming));
  if (error) return isStreaming() ? 'streaming' : 'saveFailed';

  const first = destinations.getState().find(({ name }) => name === planned[0]?.input.name);
  if (first) await destinations.activateDestination(first.id);
  return undefined;
}
