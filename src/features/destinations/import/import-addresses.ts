import { attemptAsync, isEqual, memoize, noop } from 'es-toolkit';
import type { Session } from '../../../stream/session';
import { type Address, formatUrl } from '../address/address';
import { detectKind } from '../address/destination-kind';
import { DEFAULT_LATENCY_MS, MAX_BASE_NAME_LENGTH, MAX_DESTINATION_COUNT } from '../address/limits';
import { getPlatform } from '../address/platforms';
import type { Destination } from '../destination-rows';
import {
  createServerConfig,
  createUniqueName,
  type DestinationInput,
  type Destinations,
  normalizeName,
} from '../destinations';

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

interface PlannedDestination {
  input: DestinationInput;
  /** An identical destination exists, as after scanning a code twice. */
  isSaved: boolean;
}

/** Gives each address a name that overwrites nothing. */
async function planImport(destinations: Destinations, addresses: Address[]): Promise<PlannedDestination[]> {
  const saved = destinations.getState();
  const readServer = memoize((destination: Destination) =>
    destinations.readServerConfig(destination).catch(noop),
  );
  const planned: PlannedDestination[] = [];
  for (const input of addresses.map(createInput)) {
    const server = createServerConfig(input);
    const servers = await Promise.all(
      saved.map((destination) => destination.url === input.url && readServer(destination)),
    );
    // The name of an identical destination counts as free, so that it is found and not added again.
    const others = saved.filter((_, index) => !isEqual(servers[index], server));
    const takenNames = [...others, ...planned.map((entry) => entry.input)].map(({ name }) => name);
    const name = createUniqueName(input.name, takenNames);
    const match = saved.find((destination) => normalizeName(destination.name) === normalizeName(name));
    planned.push({ input: { ...input, name: match?.name ?? name }, isSaved: match !== undefined });
  }
  return planned;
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
