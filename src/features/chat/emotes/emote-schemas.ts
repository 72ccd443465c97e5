import { z } from 'zod';
import { EMOTE_ID, EMOTE_URL_PREFIXES, type Emote } from './emote';

const SEVEN_TV_ZERO_WIDTH_FLAG = 1;
const SEVEN_TV_DISALLOWED_ON_TWITCH_FLAG = 1 << 24;
const BETTER_TTV_ZERO_WIDTH_NAME = /^(SoSnowy|IceCold|SantaHat|TopHat|ReinDeer|CandyCane|cvMask|cvHazmat)$/;

const idSchema = z.string().regex(EMOTE_ID);

/** A list that skips each entry that `entrySchema` refuses. */
function createListSchema(entrySchema: z.ZodType<Emote>): z.ZodType<Emote[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

const sevenTvEmoteSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    flags: z.int(),
    data: z.object({ listed: z.boolean(), flags: z.int() }),
  })
  // Chat goes out on the stream, so emotes that 7TV's moderators have not approved stay words.
  .refine(({ data }) => data.listed && (data.flags & SEVEN_TV_DISALLOWED_ON_TWITCH_FLAG) === 0)
  .transform(({ id, name, flags }) => ({
    name,
    url: `${EMOTE_URL_PREFIXES.sevenTv}${id}/2x.webp`,
    isZeroWidth: (flags & SEVEN_TV_ZERO_WIDTH_FLAG) !== 0,
  }));

export const sevenTvSetSchema = z.object({ emotes: createListSchema(sevenTvEmoteSchema).nullish() });
export const sevenTvUserSchema = z.object({
  emote_set: sevenTvSetSchema.nullish(),
  emote_set_id: idSchema.nullish(),
});

export const betterTtvListSchema = createListSchema(
  z.object({ id: idSchema, code: z.string() }).transform(({ id, code }) => ({
    name: code,
    url: `${EMOTE_URL_PREFIXES.betterTtv}${id}/2x.webp`,
    isZeroWidth: BETTER_TTV_ZERO_WIDTH_NAME.test(code),
  })),
);
export const betterTtvUserSchema = z
  .object({ channelEmotes: betterTtvListSchema, sharedEmotes: betterTtvListSchema })
  .transform(({ channelEmotes, sharedEmotes }) => [...sharedEmotes, ...channelEmotes]);

const frankerFaceZUrlSchema = z.string().startsWith(EMOTE_URL_PREFIXES.frankerFaceZ);
const frankerFaceZImageSchema = z
  .object({ 1: frankerFaceZUrlSchema, 2: frankerFaceZUrlSchema.nullish() })
  .transform((urlsByScale) => urlsByScale[2] ?? urlsByScale[1]);
const frankerFaceZEmoteSchema = z
  .object({ name: z.string(), urls: frankerFaceZImageSchema, animated: frankerFaceZImageSchema.nullish() })
  .transform(({ name, urls, animated }) => ({ name, url: animated ?? urls }));

/** The global response also holds sets that only some users have. `default_sets` names the others. */
export const frankerFaceZSetsSchema = z
  .object({
    default_sets: z.array(z.number()).optional(),
    sets: z.record(z.string(), z.object({ emoticons: createListSchema(frankerFaceZEmoteSchema) })),
  })
  .transform(({ default_sets, sets }) =>
    (default_sets ?? Object.keys(sets)).flatMap((setId) => sets[setId]?.emoticons ?? []),
  );
