import { z } from 'zod';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { PLATFORM_NAMES, PLATFORMS, type Platform } from '../events/chat-events';
import { KICK_ID } from '../kick/kick-ids';
import { CHANNEL_NAME_PATTERNS, type Channel } from './channel';

const MAX_INPUT_LENGTH = 2000;
/** The quotes and brackets that come with copied text. */
const COPY_ARTIFACTS = /["'“”‘’<>()]/g;
/** Also matches inside a sentence, which is how the platforms' apps share a channel. */
const PLATFORM_URL =
  /(?:^|\s)(?:https?:\/\/)?(?:([a-z]+)\.)?(twitch\.tv|kick\.com)(?=$|[\s/?#])([^\s?#]*)(\S*)/;
/** What precedes the name in the path of a chat window, an embed or a dashboard. */
const PATH_PREFIX = /^\/(?:(?:popout|embed|moderator|u|subs|api\/v\d\/channels)\/)*/;
const NON_CHANNEL_PAGE = /^(videos?|directory|categories|category|browse|following|search|settings)$/;
/** The id within the whole text of Kick's look-up page. */
const PASTED_CHATROOM_ID = /"chatroom"\s*:\s*\{\s*"id"\s*:\s*(\d+)/;

const NAME_RULES: Record<Platform, string> = {
  twitch: 'A Twitch name has up to 25 letters from a to z, digits or _, as in the channel’s link',
  kick: 'A Kick name has up to 50 letters from a to z, digits, _ or -, as in the channel’s link',
};

type ChannelAddress = Pick<Channel, 'platform' | 'name'>;

export interface ChannelInput extends ChannelAddress {
  chatroomId?: string;
}

export interface ChannelForm extends ChannelAddress {
  chatroomId: string;
}

/** The name is empty if the URL is not a channel's. */
function parsePlatformUrl(text: string): ChannelAddress | undefined {
  const match = PLATFORM_URL.exec(text);
  if (!match) return undefined;
  const [, subdomain, domain, path = '', query = ''] = match;
  const platform = domain === 'kick.com' ? 'kick' : 'twitch';
  const [pathName = ''] = path.replace(PATH_PREFIX, '').split(/[/.,!]/);
  const name = pathName || (/[?&]channel=([\w-]+)/.exec(query)?.[1] ?? '');
  const isOtherSite = subdomain === 'clips' || (subdomain === 'dashboard' && platform === 'kick');
  return { platform, name: isOtherSite || NON_CHANNEL_PAGE.test(name) ? '' : name };
}

/** Reads a name, `@name`, `#name` or a channel's URL. A URL's platform overrides `selectedPlatform`. */
export function parseChannelText(
  text: string,
  selectedPlatform: Platform,
): ChannelAddress | { error: string } {
  if (text.length > MAX_INPUT_LENGTH) return { error: 'This is too long for a channel name or link' };
  const cleanText = trimPastedText(text).normalize('NFKC').replace(COPY_ARTIFACTS, '').trim().toLowerCase();
  const linked = parsePlatformUrl(cleanText);
  if (linked?.name === '') return { error: 'This link names no channel. Enter the channel’s name.' };
  if (!linked && cleanText.includes('/')) return { error: 'Only twitch.tv and kick.com links can be used' };

  const platform = linked?.platform ?? selectedPlatform;
  const name = (linked?.name ?? cleanText).replace(/^[@#]\s*/, '');
  if (!name) return { error: 'Enter the channel’s name or paste its link' };
  return CHANNEL_NAME_PATTERNS[platform].test(name) ? { platform, name } : { error: NAME_RULES[platform] };
}

export function createChannelFormSchema(
  otherChannels: ChannelAddress[],
): z.ZodType<ChannelInput, ChannelForm> {
  return z
    .object({ platform: z.enum(PLATFORMS), name: z.string(), chatroomId: z.string() })
    .transform((form, context) => {
      function rejectField(field: keyof ChannelForm, message: string): never {
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }

      const address = parseChannelText(form.name, form.platform);
      if ('error' in address) return rejectField('name', address.error);
      if (
        otherChannels.some(({ platform, name }) => platform === address.platform && name === address.name)
      ) {
        return rejectField('name', `This ${PLATFORM_NAMES[address.platform]} channel is already in the list`);
      }
      const chatroomId =
        PASTED_CHATROOM_ID.exec(form.chatroomId)?.[1] ?? form.chatroomId.replace(/[\s,]/g, '');
      if (address.platform !== 'kick' || !chatroomId) return address;
      return KICK_ID.test(chatroomId)
        ? { ...address, chatroomId }
        : rejectField('chatroomId', 'Enter the ID in digits, or paste the whole look-up page');
    });
}
