import type { ModerationEvent, Post } from './chat-events';

/** Whether `event` removes `post`, given that both are of the same room. */
export function isTargetOf(event: ModerationEvent, post: Post): boolean {
  if (event.type === 'clear') return true;
  if (event.type === 'delete') return event.id === post.id || event.id === post.sourceId;
  if (event.userId && post.userId) return post.userId === event.userId;
  return Boolean(event.login) && post.login === event.login;
}
