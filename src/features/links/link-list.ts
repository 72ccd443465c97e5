import { difference, isEqual, omit, sortBy } from 'es-toolkit';
import { type CoreClient, getLinkId, type RelayLink } from 'stream-engine';
import { z } from 'zod';
import { findFreeName } from '../../lib/parsing/unique-name';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../lib/state/store';
import {
  type DocumentDefinition,
  type DocumentDependencies,
  loadDocument,
} from '../../lib/storage/stored-document';
import type { Environment } from '../../stream/environment';
import { LINK_LABELS, LINK_TYPES } from '../../stream/messages';
import { trackHotspotHosts } from './hotspot-hosts';
import { BUILT_IN_LINKS, type Link, type NamedLink } from './link';

/** The Ethernet adapters and relays that have connected, oldest first. */
const KNOWN_LINKS_DOCUMENT: DocumentDefinition<{ links: NamedLink[] }> = {
  name: 'knownLinks',
  schema: z.object({
    links: z.array(z.object({ id: z.string(), type: z.enum(LINK_TYPES), name: z.string() })),
  }),
  defaults: { links: [] },
};

/** moblink-rust takes a new id at each launch, unless it is given one. */
const MAX_DISCONNECTED_RELAY_COUNT = 16;

/** Listed until the first adapter connects, so that it can be set up in advance. */
const ETHERNET_PLACEHOLDER: NamedLink = { id: 'ethernet', type: 'ethernet', name: LINK_LABELS.ethernet };

export interface NamedRelay extends RelayLink {
  name: string;
}

/** Every link that the phone has or has had, in the order of display. */
export interface LinkList extends ReadonlyStore<Link[]> {
  /** Replaces the connected relays, here and in the core. */
  setRelays(relays: NamedRelay[]): void;
  /** Removes a disconnected link from the list. Its mode, allowance and usage apply again if it returns. */
  removeLink(id: string): void;
}

interface Dependencies extends DocumentDependencies {
  core: CoreClient;
  environment: ReadonlyStore<Environment>;
}

/** Adds or renames `link`. A name that another link has gets a number. */
function upsertLink(links: NamedLink[], link: NamedLink): NamedLink[] {
  const otherLinks = [...BUILT_IN_LINKS, ...links].filter(({ id }) => id !== link.id);
  const usedNames = new Set(otherLinks.map(({ name }) => name));
  const name = findFreeName(
    link.name,
    (candidate) => usedNames.has(candidate),
    (number) => `${link.name} (${number})`,
  );
  const linksById = new Map(links.map((known) => [known.id, known]));
  return [...linksById.set(link.id, { ...link, name }).values()];
}

function dropOldestRelays(links: NamedLink[], connectedIds: string[]): NamedLink[] {
  const disconnectedRelays = links.filter(({ id, type }) => type === 'relay' && !connectedIds.includes(id));
  return difference(links, disconnectedRelays.slice(0, -MAX_DISCONNECTED_RELAY_COUNT));
}

export async function loadLinkList(dependencies: Dependencies): Promise<LinkList> {
  const { core, environment } = dependencies;
  const document = await loadDocument(dependencies, KNOWN_LINKS_DOCUMENT);
  const connectedRelays = createStore<NamedRelay[]>(() => []);
  const hotspotHosts = trackHotspotHosts(environment, connectedRelays);

  const mergeLinks = (links: NamedLink[]): NamedLink[] => links.reduce(upsertLink, document.getState().links);

  function saveLinks(links: NamedLink[]): void {
    if (!isEqual(links, document.getState().links)) void document.update({ links });
  }

  function listConnectedAdapters(): NamedLink[] {
    const networks = environment.getState().networks.filter(({ type }) => type === 'ethernet');
    return networks.map((network) => ({ ...ETHERNET_PLACEHOLDER, id: getLinkId(network) }));
  }

  function listLinks(): Link[] {
    const relayIds = connectedRelays.getState().map(({ id }) => id);
    const availableIds = [...environment.getState().networks.map(getLinkId), ...relayIds];
    const links = [...BUILT_IN_LINKS, ...document.getState().links];
    if (!links.some(({ type }) => type === 'ethernet')) links.push(ETHERNET_PLACEHOLDER);
    return sortBy(links, [({ type }) => LINK_TYPES.indexOf(type)]).map((link) => ({
      ...link,
      isAvailable: availableIds.includes(link.id),
      hotspotHostId: hotspotHosts.getState()[link.id]?.id,
    }));
  }

  watchDerived(listConnectedAdapters, (adapters) => saveLinks(mergeLinks(adapters)));

  return {
    ...createDerivedStore(listLinks),
    removeLink: (id) => saveLinks(document.getState().links.filter((link) => link.id !== id)),
    setRelays: (relays) => {
      const ids = relays.map(({ id }) => id);
      saveLinks(
        dropOldestRelays(mergeLinks(relays.map(({ id, name }) => ({ id, type: 'relay', name }))), ids),
      );
      connectedRelays.setState(relays, true);
      core.send({ type: 'setRelayLinks', links: relays.map((relay) => omit(relay, ['name'])) });
    },
  };
}
