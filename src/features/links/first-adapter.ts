import { type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Link } from './link';

// An allowance or a byte count stored before any Ethernet adapter was known has the key `ethernet`. It
// belongs to the first adapter that connects.

/** Calls the listener once an adapter is known: at launch, or when the first one connects. */
export function watchFirstAdapter(links: ReadonlyStore<Link[]>, listener: (adapterId: string) => void): void {
  watchDerived(
    () => links.getState().find(({ type }) => type === 'ethernet')?.id,
    (id) => {
      if (id && id !== 'ethernet') listener(id);
    },
  );
}

export function moveEthernetEntry<Value>(
  valuesByLinkId: Record<string, Value>,
  adapterId: string,
): Record<string, Value> {
  const { ethernet, ...otherEntries } = valuesByLinkId;
  return ethernet ? { [adapterId]: ethernet, ...otherEntries } : valuesByLinkId;
}
