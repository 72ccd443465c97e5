import { z } from 'zod';
import { parseJson } from '../../../lib/parsing/parse-json';
import type { AddressFailure, LinkEntry } from './address';
import { type ObsConfig, parseObsAddress } from './obs-address';
import { decodePercentEscapes, getQuery } from './query';

const obsSchema = z
  .object({ webSocketUrl: z.string(), webSocketPassword: z.string().nullish() })
  .transform(({ webSocketUrl, webSocketPassword }): ObsConfig | undefined => {
    const config = parseObsAddress(webSocketUrl);
    return config && { ...config, password: webSocketPassword ?? '' };
  });

const streamSchema = z.object({
  name: z.string().nullish(),
  url: z.string(),
  selected: z.boolean().nullish(),
  obs: obsSchema.optional().catch(undefined),
  srt: z.object({ latency: z.number().nullish() }).nullish(),
});

const settingsSchema = z.object({ streams: z.array(streamSchema).nullish() });

/** Reads `moblin://?` followed by percent-encoded JSON. */
export function parseMoblinLink(link: string): LinkEntry[] | AddressFailure {
  const settings = settingsSchema.safeParse(parseJson(decodePercentEscapes(getQuery(link))));
  if (!settings.success) return { error: 'link-malformed' };

  return (settings.data.streams ?? []).map(({ name, url, selected, srt, obs }) => ({
    url,
    name: name ?? undefined,
    obs,
    isSelected: selected === true,
    options: { latency: typeof srt?.latency === 'number' ? `${srt.latency}ms` : undefined },
  }));
}
