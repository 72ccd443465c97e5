export const PLATFORMS = ['twitch', 'kick'] as const;
export type Platform = (typeof PLATFORMS)[number];
export const PLATFORM_NAMES: Record<Platform, string> = { twitch: 'Twitch', kick: 'Kick' };

/** One occurrence of a platform's own emote. */
export interface EmoteRange {
  id: string;
  name: string;
  /** Where `name` starts in the text, in UTF-16 code units. */
  offset: number;
}

export interface MessageContent {
  text: string;
  /** In reading order, without overlaps. */
  emotes: EmoteRange[];
}

/** A ban names its user by either field. */
export interface UserReference {
  userId?: string;
  /** In lower case. */
  login?: string;
}

/** What messages and notices have in common. */
export interface Post extends MessageContent, UserReference {
  id?: string;
  author: string;
  /** `#RRGGBB`, or null if the user has not chosen one. */
  color: string | null;
  /** The author's badges in the room that delivered the post, such as `moderator`. */
  badges: string[];
  /** True for a `/me` message. */
  action?: boolean;
  /** Set if the post came from another channel of a Twitch shared chat. */
  sourceRoomId?: string;
  /** The same in each room's copy of a shared chat's post, and in each chunk of a Kick gift. */
  sourceId?: string;
}

export interface ChatMessage extends Post {
  type: 'message';
  /** Unix time on the platform's clock. Kick gives whole seconds. */
  sentAtMs?: number;
  bits?: number;
  replyTo?: { id: string; author: string; text: string };
}

export interface ChatNotice extends Post {
  type: 'notice';
  kind: 'sub' | 'resub' | 'gift' | 'kicks' | 'raid' | 'announcement' | 'other';
  /** The platform's own sentence for the notice. */
  system?: string;
  months?: number;
  viewers?: number;
  /** The number of gifted subs or Kicks. */
  count?: number;
}

export type ChatPost = ChatMessage | ChatNotice;

export type ModerationEvent =
  | { type: 'delete'; id: string }
  | ({ type: 'ban'; seconds: number | null } & UserReference)
  | { type: 'clear' };

/** What changes the history. */
export type FeedEvent = ChatPost | ModerationEvent;

/** What concerns only the socket. */
export type ConnectionEvent =
  | { type: 'joined'; roomId: string }
  | { type: 'send'; data: string }
  | { type: 'reconnect'; when: 'now' | 'renegotiate'; code?: number }
  | { type: 'notice'; kind: 'channel-unavailable'; code: string };

export type ChatEvent = FeedEvent | ConnectionEvent;
