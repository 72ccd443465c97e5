import { createHash } from 'node:crypto';

/** On both local servers, this channel does not exist. */
export const MISSING_CHANNEL = 'missing';

/** Without `channel`, an event goes to every channel that a client has joined. */
export interface RoomTarget {
  channel?: string;
}

export interface ViewerAction extends RoomTarget {
  author: string;
}

export interface ViewerMessage extends ViewerAction {
  text: string;
  color?: string;
  badge?: string;
}

/** What viewers and moderators do in a platform's chat. */
export interface ChatRoom {
  /** Returns the message's id. */
  postMessage(message: ViewerMessage): string;
  postSubscription(subscription: ViewerAction & { months: number }): void;
  /** Bits on Twitch, and Kicks on Kick. */
  postTip(tip: ViewerAction & { amount: number; text: string }): void;
  postRaid(raid: ViewerAction & { viewerCount: number }): void;
  deleteMessage(deletion: RoomTarget & { id: string }): void;
  banUser(ban: ViewerAction): void;
}

/** A stable numeric id for a user or channel name. */
export function getNumericId(name: string): number {
  return createHash('sha256').update(name.toLowerCase()).digest().readUInt32BE();
}
