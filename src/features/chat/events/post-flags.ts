import { createDuplicateDetector } from '../../../lib/state/duplicate-detector';
import type { ChatNotice, ChatPost, FeedEvent, ModerationEvent } from './chat-events';
import { normalizeUserName } from './message-content';

/** Copies arrive within moments of each other. This covers 2.5 s of a raid of 2,000 posts a second. */
const MAX_SOURCE_ID_COUNT = 5000;
const PAID_NOTICE_KINDS: ChatNotice['kind'][] = ['sub', 'resub', 'gift', 'kicks'];
/** A slash is no separator, so a link to the channel is not a mention. */
const NAME_SEPARATOR = /[^\w/]+/;

export interface PostFlags {
  /** A cheer, a sub, gifted subs or Kicks. */
  isPaid: boolean;
  /** The post names one of the enabled channels, or replies to its owner. */
  isMention: boolean;
  /** The post was written in another room of a Twitch shared chat. */
  isFromOtherRoom: boolean;
  /** A post with the same `sourceId` has already arrived, through any channel. */
  isDuplicate: boolean;
}

export type ReceivedPost = ChatPost & PostFlags;
export type ReceivedEvent = ReceivedPost | ModerationEvent;

function isPaid(post: ChatPost): boolean {
  return post.type === 'notice' ? PAID_NOTICE_KINDS.includes(post.kind) : Boolean(post.bits);
}

function isMention(post: ChatPost, channelNames: string[]): boolean {
  const parentAuthor = post.type === 'message' ? (post.replyTo?.author ?? '') : '';
  const text = normalizeUserName(`${parentAuthor} ${post.text}`);
  // Searching first spares most posts the far slower split.
  return channelNames
    .map(normalizeUserName)
    .some((name) => text.includes(name) && text.split(NAME_SEPARATOR).includes(name));
}

/** Returns a function that adds `PostFlags` to each post. All channels share it, to detect duplicates. */
export function createPostFlagger(listChannelNames: () => string[]): (event: FeedEvent) => ReceivedEvent {
  const recordSourceId = createDuplicateDetector(MAX_SOURCE_ID_COUNT);

  return (event) => {
    if (event.type !== 'message' && event.type !== 'notice') return event;
    return {
      ...event,
      isPaid: isPaid(event),
      isMention: isMention(event, listChannelNames()),
      isFromOtherRoom: event.sourceRoomId !== undefined,
      isDuplicate: event.sourceId !== undefined && recordSourceId(event.sourceId),
    };
  };
}
