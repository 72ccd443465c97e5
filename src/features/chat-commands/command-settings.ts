import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { DocumentDefinition } from '../../lib/storage/stored-document';
import type { Channel } from '../chat/channels/channel';
import { PLATFORMS, type Platform } from '../chat/events/chat-events';
import { normalizeUserName } from '../chat/events/message-content';
import { parseUserList } from '../chat/filters/filter-rules';

const MAX_TRUSTED_USER_COUNT = 100;

const trustedUserSchema = z.object({
  platform: z.enum(PLATFORMS),
  login: z.string().regex(/^\w{1,50}$/, 'Use the name in the person’s channel link, not their display name'),
  /** From the first message of `login`. Someone who takes that name later gets no authority. */
  userId: z.string().optional(),
});

const commandSettingsSchema = z.object({
  /** From `getChannelKey`. Commands are off in every other channel. */
  ownChannelKeys: z.array(z.string()),
  trustedUsers: z
    .array(trustedUserSchema)
    .max(MAX_TRUSTED_USER_COUNT, `The list holds up to ${MAX_TRUSTED_USER_COUNT} people`),
});

export type TrustedUser = z.infer<typeof trustedUserSchema>;
export type CommandSettings = z.infer<typeof commandSettingsSchema>;

export const COMMAND_SETTINGS_DOCUMENT: DocumentDefinition<CommandSettings> = {
  name: 'chatCommands',
  schema: commandSettingsSchema,
  defaults: { ownChannelKeys: [], trustedUsers: [] },
};

/** Not the channel's id, which stays when the channel is edited into someone else's. */
export function getChannelKey({ platform, name }: Channel): string {
  return `${platform}:${name}`;
}

/** Replaces the users of `platform` with those in `text`. A user who remains keeps their `userId`. */
export function replaceTrustedUsers(users: TrustedUser[], platform: Platform, text: string): TrustedUser[] {
  const listedUsers = uniq(parseUserList(text).map(normalizeUserName)).map(
    (login) =>
      users.find((user) => user.platform === platform && user.login === login) ?? { platform, login },
  );
  return [...users.filter((user) => user.platform !== platform), ...listedUsers];
}
