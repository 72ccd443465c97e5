import { createStore, type ReadonlyStore } from '../../../lib/state/store';
import type { ChatMessage, ChatNotice, FeedEvent, ModerationEvent, Post } from '../events/chat-events';
import { type ChatLine, createChatLine, type LineOrigin } from './chat-line';

/** The busier the chat, the longer the pause between updates, so a raid costs no more to draw than a chat. */
const COOLDOWN_PER_POST_MS = 20;
export const MAX_COOLDOWN_MS = 500;

/** The newest `maxLines` lines of all channels, oldest first. */
export interface ChatFeed extends ReadonlyStore<ChatLine[]> {
  /** A post may wait for the cooldown to end. Moderation never waits. */
  applyEvent(event: FeedEvent, origin: LineOrigin): void;
  /** Rebuilds the published lines, for when their words have become emotes. */
  refreshLines(): void;
}

interface Entry {
  post: ChatMessage | ChatNotice;
  origin: LineOrigin;
  /** Set once published. Most posts of a raid are replaced before that. */
  line?: ChatLine;
}

function isTargetOf(event: ModerationEvent, post: Post): boolean {
  if (event.type === 'clear') return true;
  if (event.type === 'delete') return post.id === event.id;
  if (event.userId && post.userId) return post.userId === event.userId;
  return Boolean(event.login) && post.login === event.login;
}

export function createChatFeed(settings: ReadonlyStore<{ maxLines: number }>): ChatFeed {
  const store = createStore<ChatLine[]>(() => []);
  let entries: Entry[] = [];
  let nextKey = 0;
  let newPostCount = 0;
  let isCoolingDown = false;
  // A published entry may already have left `entries`, and moderation must still find it.
  let publishedEntries: Entry[] = [];

  function publishEntries(nextEntries: Entry[]): void {
    publishedEntries = nextEntries;
    const lines = nextEntries.map((entry) => {
      entry.line ??= createChatLine(nextKey++, entry.post, entry.origin);
      return entry.line;
    });
    store.setState(lines, true);
  }

  function publishNewPosts(): void {
    isCoolingDown = newPostCount > 0;
    if (!isCoolingDown) return;
    setTimeout(publishNewPosts, Math.min(MAX_COOLDOWN_MS, newPostCount * COOLDOWN_PER_POST_MS));
    newPostCount = 0;
    publishEntries(entries);
  }

  function keepNewest(candidates: Entry[]): Entry[] {
    return candidates.slice(-settings.getState().maxLines);
  }

  function removeEntries(selectRemaining: (candidates: Entry[]) => Entry[]): void {
    entries = selectRemaining(entries);
    const remaining = selectRemaining(publishedEntries);
    if (remaining.length < publishedEntries.length) publishEntries(remaining);
  }

  settings.subscribe(() => removeEntries(keepNewest));

  return {
    ...store,
    refreshLines: () => {
      for (const entry of publishedEntries) entry.line = undefined;
      publishEntries(publishedEntries);
    },
    applyEvent: (event, origin) => {
      if (event.type === 'message' || event.type === 'notice') {
        entries = keepNewest([...entries, { post: event, origin }]);
        newPostCount += 1;
        if (!isCoolingDown) publishNewPosts();
      } else {
        removeEntries((candidates) =>
          candidates.filter((entry) => entry.origin !== origin || !isTargetOf(event, entry.post)),
        );
      }
    },
  };
}
