import { createStore, type ReadonlyStore } from '../../../lib/state/store';
import type { Clock } from '../../../services/services';
import type { FindEmote } from '../emotes/emote-catalog';
import type { ModerationEvent, Platform } from '../events/chat-events';
import { isTargetOf } from '../events/moderation';
import type { ReceivedEvent, ReceivedPost } from '../events/post-flags';

export const MAX_ENTRY_COUNT = 500;
/** The busier the chat, the longer the pause between updates, so a raid costs no more to draw than a chat. */
const COOLDOWN_PER_POST_MS = 20;
export const MAX_COOLDOWN_MS = 500;

/** The connection that an event came from. Each connection has one such object. */
export interface EventOrigin {
  platform: Platform;
  findEmote?: FindEmote;
}

export interface SourcedPost {
  post: ReceivedPost;
  origin: EventOrigin;
}

export interface HistoryEntry extends SourcedPost {
  /** Unique in the history. Views keep what they have drawn for a key. */
  key: number;
  receivedAtMs: number;
}

/** The newest `MAX_ENTRY_COUNT` posts of all channels, unfiltered, oldest first. */
export interface ChatHistory extends ReadonlyStore<HistoryEntry[]> {
  /** A post may wait for the cooldown to end. Moderation never waits. */
  applyEvent(event: ReceivedEvent, origin: EventOrigin): void;
  /** Makes views redraw the entries of `origin`, for when their words have become emotes. */
  invalidateEntries(origin: EventOrigin): void;
}

export function isRemovedBy(
  event: ModerationEvent,
  eventOrigin: EventOrigin,
  { post, origin }: SourcedPost,
): boolean {
  // Only one copy of a shared post is kept, and a moderator of any of its rooms can remove it.
  const isShared = post.sourceId !== undefined && origin.platform === eventOrigin.platform;
  const isInScope = origin === eventOrigin || (isShared && event.type !== 'clear');
  return isInScope && isTargetOf(event, post);
}

export function createChatHistory(clock: Clock): ChatHistory {
  const store = createStore<HistoryEntry[]>(() => []);
  let pendingEntries: HistoryEntry[] = [];
  let nextKey = 0;
  let isCoolingDown = false;

  function publishPendingEntries(): void {
    isCoolingDown = pendingEntries.length > 0;
    if (!isCoolingDown) return;
    setTimeout(
      publishPendingEntries,
      Math.min(MAX_COOLDOWN_MS, pendingEntries.length * COOLDOWN_PER_POST_MS),
    );
    const entries = [...store.getState(), ...pendingEntries].slice(-MAX_ENTRY_COUNT);
    pendingEntries = [];
    store.setState(entries, true);
  }

  function addPost(post: ReceivedPost, origin: EventOrigin): void {
    if (post.isDuplicate) return;
    pendingEntries.push({ key: nextKey++, post, origin, receivedAtMs: clock.getTimeMs() });
    if (pendingEntries.length > MAX_ENTRY_COUNT) pendingEntries.shift();
    if (!isCoolingDown) publishPendingEntries();
  }

  function applyModeration(event: ModerationEvent, origin: EventOrigin): void {
    const isKept = (entry: HistoryEntry): boolean => !isRemovedBy(event, origin, entry);
    pendingEntries = pendingEntries.filter(isKept);
    const keptEntries = store.getState().filter(isKept);
    if (keptEntries.length < store.getState().length) store.setState(keptEntries, true);
  }

  return {
    ...store,
    applyEvent: (event, origin) => {
      if (event.type === 'message' || event.type === 'notice') addPost(event, origin);
      else applyModeration(event, origin);
    },
    invalidateEntries: (origin) =>
      store.setState(
        (entries) => entries.map((entry) => (entry.origin === origin ? { ...entry, key: nextKey++ } : entry)),
        true,
      ),
  };
}
