import { z } from 'zod';
import type { DocumentDefinition } from '../../../lib/storage/stored-document';
import { PLATFORMS, type Platform } from '../events/chat-events';
import { kickIdsSchema } from '../kick/kick-ids';

/** Twitch allows 20 logins in 10 s, and every channel logs in again after a network change. */
export const MAX_CHANNEL_COUNT = 10;
/** A name goes into an IRC command or a URL path, so nothing else may pass. */
export const CHANNEL_NAME_PATTERNS: Record<Platform, RegExp> = {
  twitch: /^[a-z0-9][a-z0-9_]{0,24}$/,
  kick: /^[a-z0-9_-]{1,50}$/,
};

const channelSchema = z
  .object({
    id: z.string(),
    platform: z.enum(PLATFORMS),
    name: z.string(),
    enabled: z.boolean(),
    kickIds: kickIdsSchema.optional(),
  })
  .refine(({ platform, name }) => CHANNEL_NAME_PATTERNS[platform].test(name));

export type Channel = z.infer<typeof channelSchema>;

export interface ChannelList {
  channels: Channel[];
}

export const CHANNELS_DOCUMENT: DocumentDefinition<ChannelList> = {
  name: 'chatChannels',
  schema: z.object({ channels: z.array(channelSchema).max(MAX_CHANNEL_COUNT) }),
  defaults: { channels: [] },
};
