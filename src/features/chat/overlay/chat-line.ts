import type { ChatNotice, ChatPost, Platform } from '../events/chat-events';
import type { EventOrigin } from '../history/chat-history';
import { type LinePart, splitIntoParts } from './line-parts';
import { getNameColor } from './name-color';

/** Highest first. Both platforms use these badge names. */
const ROLES = ['broadcaster', 'moderator', 'vip', 'subscriber'] as const;

/** A message or notice, ready to draw. */
export interface ChatLine {
  /** The history entry's key. The page keeps the element of a key that it has already drawn. */
  key: number;
  platform: Platform;
  /** The highlighted first row of a notice or a cheer. */
  headline?: string;
  role?: (typeof ROLES)[number];
  author: string;
  color: string;
  isAction?: boolean;
  isFading?: boolean;
  parts: LinePart[];
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function describeNotice({
  kind,
  author,
  system,
  months,
  viewers,
  count = 1,
}: ChatNotice): string | undefined {
  switch (kind) {
    case 'sub':
      return `${author} subscribed`;
    case 'resub':
      return months ? `${author} subscribed for ${formatCount(months, 'month')}` : `${author} resubscribed`;
    case 'gift':
      return `${author} gifted ${formatCount(count, 'sub')}`;
    case 'kicks':
      return `${author} sent ${formatCount(count, 'Kick')}`;
    case 'raid':
      return viewers ? `${author} is raiding with ${formatCount(viewers, 'viewer')}` : `${author} is raiding`;
    case 'announcement':
      return 'Announcement';
    case 'other':
      return system;
  }
}

export function createChatLine(key: number, post: ChatPost, origin: EventOrigin): ChatLine {
  const { platform, findEmote } = origin;
  const { author } = post;
  const parts = splitIntoParts(post, platform, findEmote);
  const line = {
    key,
    platform,
    author,
    color: getNameColor(author, post.color),
    role: ROLES.find((role) => post.badges.includes(role)),
    isAction: post.action,
    parts,
  };
  if (post.type === 'notice') return { ...line, headline: describeNotice(post) };

  // Twitch puts the mention in the text itself. The parent's text is not shown: it may have been deleted.
  if (post.replyTo && platform === 'kick') parts.unshift(`@${post.replyTo.author} `);
  return { ...line, headline: post.bits ? `Cheered ${formatCount(post.bits, 'bit')}` : undefined };
}
