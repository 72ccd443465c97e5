import { noop, retry } from 'es-toolkit';
import type { z } from 'zod';
import type { NetworkService } from '../../../services/services';
import { fetchJson } from '../connection/fetch-json';
import type { Platform } from '../events/chat-events';
import type { Emote } from './emote';
import {
  betterTtvListSchema,
  betterTtvUserSchema,
  frankerFaceZSetsSchema,
  sevenTvSetSchema,
  sevenTvUserSchema,
} from './emote-schemas';

const SEVEN_TV_API_URL = 'https://7tv.io/v3';
const BETTER_TTV_API_URL = 'https://api.betterttv.net/3/cached';
const FRANKER_FACE_Z_API_URL = 'https://api.frankerfacez.com/v1';
/** The delay doubles, because a set can be megabytes of mobile data. */
export const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export type FindEmote = (name: string) => Emote | undefined;
type FetchSet = () => Promise<Emote[] | null | undefined>;

/** In order of precedence. Without `ownerId`, only the global sets. */
function listSetFetchers(
  network: NetworkService,
  platform: Platform,
  ownerId: string | undefined,
): FetchSet[] {
  /** Resolves to undefined for a 404, which means that the channel does not use the service. */
  async function fetchResource<Output>(url: string, schema: z.ZodType<Output>): Promise<Output | undefined> {
    const { status, json } = await fetchJson(network, url);
    if (status === 404) return undefined;
    if (status !== 200) throw new Error(`GET ${url} returned HTTP status ${status}`);
    return schema.parse(json);
  }

  async function fetchSevenTvSet(setId: string): ReturnType<FetchSet> {
    return (await fetchResource(`${SEVEN_TV_API_URL}/emote-sets/${setId}`, sevenTvSetSchema))?.emotes;
  }

  async function fetchSevenTvChannelSet(): ReturnType<FetchSet> {
    const user = await fetchResource(`${SEVEN_TV_API_URL}/users/${platform}/${ownerId}`, sevenTvUserSchema);
    return user?.emote_set?.emotes ?? (user?.emote_set_id ? fetchSevenTvSet(user.emote_set_id) : undefined);
  }

  const globalFetchers: FetchSet[] = [
    () => fetchResource(`${FRANKER_FACE_Z_API_URL}/set/global`, frankerFaceZSetsSchema),
    () => fetchResource(`${BETTER_TTV_API_URL}/emotes/global`, betterTtvListSchema),
    () => fetchSevenTvSet('global'),
  ];
  if (!ownerId || !/^\d+$/.test(ownerId)) return globalFetchers;
  if (platform === 'kick') return [fetchSevenTvChannelSet, ...globalFetchers];
  return [
    () => fetchResource(`${FRANKER_FACE_Z_API_URL}/room/id/${ownerId}`, frankerFaceZSetsSchema),
    () => fetchResource(`${BETTER_TTV_API_URL}/users/twitch/${ownerId}`, betterTtvUserSchema),
    fetchSevenTvChannelSet,
    ...globalFetchers,
  ];
}

/**
 * A channel's 7TV, BetterTTV and FrankerFaceZ emotes. It returns at once and fills as the services answer,
 * so chat never waits for one. The names in a set that does not load stay words.
 */
export function createEmoteCatalog(
  network: NetworkService,
  platform: Platform,
  ownerId: string | undefined,
  { signal, onSetLoaded }: { signal: AbortSignal; onSetLoaded: () => void },
): FindEmote {
  const sets = listSetFetchers(network, platform, ownerId).map((fetchSet) => {
    const emotesByName = new Map<string, Emote>();
    retry(fetchSet, {
      delay: (retryIndex) => Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS),
      signal,
    })
      .then((emotes) => {
        for (const emote of emotes ?? []) emotesByName.set(emote.name, emote);
        onSetLoaded();
      })
      .catch(noop);
    return emotesByName;
  });
  return (name) => sets.find((set) => set.has(name))?.get(name);
}
