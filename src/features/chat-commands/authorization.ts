import type { StoredDocument } from '../../lib/storage/stored-document';
import type { CommandAction } from '../../stream/commands/command';
import type { ChatMessage, Platform } from '../chat/events/chat-events';
import type { CommandSettings, TrustedUser } from './command-settings';

const MODERATOR_BADGES = ['moderator', 'lead_moderator'];
/** Twitch's and Kick's. */
const BOT_BADGES = ['bot-badge', 'bot'];

export type Role = 'trusted' | 'moderator' | 'moderatorBot' | 'viewer';

export function getRole(
  { badges, userId }: ChatMessage,
  platform: Platform,
  trustedUsers: TrustedUser[],
): Role {
  if (!userId) return 'viewer';
  const isListed = trustedUsers.some((user) => user.platform === platform && user.userId === userId);
  if (isListed || badges.includes('broadcaster')) return 'trusted';
  if (!badges.some((badge) => MODERATOR_BADGES.includes(badge))) return 'viewer';
  return badges.some((badge) => BOT_BADGES.includes(badge)) ? 'moderatorBot' : 'moderator';
}

/** Stores the author's id if their login is listed and has none yet. */
export function recordTrustedUserId(
  settings: StoredDocument<CommandSettings>,
  platform: Platform,
  { login, userId }: ChatMessage,
): void {
  const { trustedUsers } = settings.getState();
  const match = trustedUsers.find(
    (user) => !user.userId && user.platform === platform && user.login === login,
  );
  if (!match || !userId) return;
  void settings.update({
    trustedUsers: trustedUsers.map((user) => (user === match ? { ...user, userId } : user)),
  });
}

/** An action that is not listed here counts as revealing. */
export function getEffect(action: CommandAction): 'hide' | 'reveal' | 'neutral' {
  switch (action.type) {
    case 'setPrivacy':
    case 'setMute':
    case 'setOverlay':
      return action.enabled ? 'hide' : 'reveal';
    case 'setPip':
      return action.enabled ? 'reveal' : 'hide';
    case 'reloadOverlays':
    case 'reopenObsSources':
    case 'setMaxBitrate':
    case 'showMessage':
      return 'neutral';
    default:
      return 'reveal';
  }
}

export function isAllowed(role: Role, action: CommandAction): boolean {
  switch (role) {
    case 'trusted':
      return true;
    case 'moderator':
      return getEffect(action) !== 'reveal';
    // A bot may repeat a viewer's text, and an overlay that is off may show the streamer's location.
    case 'moderatorBot':
      return getEffect(action) === 'hide' && action.type !== 'setOverlay';
    case 'viewer':
      return false;
  }
}
