import { pickBy } from 'es-toolkit';
import { getLinkMode, type LinkMode, type LinkModes } from 'stream-engine';
import type { ReadonlyStore } from '../../lib/state/store';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { Environment } from '../../stream/environment';
import { trackAdapterIdentities } from './adapter-identities';
import type { Link } from './link';

// Android numbers Ethernet adapters in the order that they connect, and hides their hardware addresses. A mode
// is therefore tied to a device only from the user's choice until that device is removed or the app restarts.
// Otherwise an adapter could be any of the unidentified ones, and gets the strictest of their modes.

const MODES_STRICTEST_FIRST: LinkMode[] = ['off', 'backup', 'on'];

export interface AdapterModes {
  /** The connected adapters whose mode is stricter than the stored one. */
  listRestrictedAdapters(): Link[];
  /** The modes to show: the stored ones, with those restrictions. */
  getModes(): LinkModes;
  /** Also restricts the adapters that may connect next, because the core uses one before JavaScript hears of it. */
  getCoreModes(): LinkModes;
  /** `modes` is an edited result of `getModes`. An edit of a connected adapter identifies all connected ones. */
  saveModes(modes: LinkModes): Promise<boolean>;
}

interface Dependencies {
  environment: ReadonlyStore<Pick<Environment, 'networks'>>;
  links: ReadonlyStore<Link[]>;
  storedPlan: StoredDocument<{ modes: LinkModes }>;
}

function getStrictestMode(modes: (LinkMode | undefined)[]): LinkMode {
  return MODES_STRICTEST_FIRST.find((mode) => modes.includes(mode)) ?? 'on';
}

export function createAdapterModes({ environment, links, storedPlan }: Dependencies): AdapterModes {
  const identities = trackAdapterIdentities(environment);
  const listAdapters = (): Link[] => links.getState().filter(({ type }) => type === 'ethernet');
  const getStoredMode = (adapter: Link): LinkMode => getLinkMode(storedPlan.getState().modes, adapter);
  const isIdentified = ({ id }: Link): boolean => identities.getState().includes(id);

  function getUnidentifiedMode(): LinkMode {
    const adapters = listAdapters().filter((adapter) => !isIdentified(adapter));
    return getStrictestMode(adapters.map(getStoredMode));
  }

  const getSafeMode = (adapter: Link): LinkMode =>
    isIdentified(adapter) ? getStoredMode(adapter) : getUnidentifiedMode();
  const listRestrictedAdapters = (): Link[] =>
    listAdapters().filter(
      (adapter) => adapter.isAvailable && getSafeMode(adapter) !== getStoredMode(adapter),
    );

  function applySafeModes(adapters: Link[]): LinkModes {
    const safeModes = Object.fromEntries(adapters.map((adapter) => [adapter.id, getSafeMode(adapter)]));
    return { ...storedPlan.getState().modes, ...safeModes };
  }

  const getModes = (): LinkModes => applySafeModes(listRestrictedAdapters());

  return {
    listRestrictedAdapters,
    getModes,
    getCoreModes: () => {
      const { modes } = storedPlan.getState();
      if (getUnidentifiedMode() === 'on') return modes;
      return {
        ...applySafeModes(listAdapters()),
        ethernet: getStrictestMode([getUnidentifiedMode(), modes.ethernet]),
      };
    },
    saveModes: (modes) => {
      const shownModes = getModes();
      const edits = pickBy(modes, (mode, id) => mode !== shownModes[id]) as LinkModes;
      if (!listAdapters().some(({ id, isAvailable }) => isAvailable && id in edits))
        return storedPlan.update({ modes: { ...storedPlan.getState().modes, ...edits } });
      // The modes change first, so that the restrictions never lift over the old ones.
      const result = storedPlan.update({ modes });
      identities.identifyConnectedAdapters();
      return result;
    },
  };
}
