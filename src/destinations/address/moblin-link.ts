import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { AddressFailure, LinkEntry } from './address';
import { decodePercentEscapes, getQuery } from './query';

const streamSchema = z.object({
  name: z.string().nullish(),
  url: z.string(),
  selected: z.boolean().nullish(),
  srt: z.object({ latency: z.number().nullish() }).nullish(),
});

const settingsSchema = z.object({ streams: z.array(streamSchema).nullish() });

/** Reads `moblin://?` followed by percent-encoded JSON. */
export function parseMoblinLink(link: string): LinkEntry[] | AddressFailure {
  const [, json] = attempt((): unknown => JSON.parse(decodePercentEscapes(getQuery(link))));
  const settings = settingsSchema.safeParse(json);
  if (!settings.success) return { error: 'link-malformed' };

  return (settings.data.streams ?? []).map(({ name, url, selected, srt }) => ({
    url,
    name: name ?? undefined,
    isSelected: selected === true,
    options: { latency: typeof srt?.latency === 'number' ? `${srt.latency}ms` : undefined },
  }));
}
