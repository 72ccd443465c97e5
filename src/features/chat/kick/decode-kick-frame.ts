import { compact, inRange } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../../../lib/parsing/parse-json';
import type { ChatEvent } from '../events/chat-events';
import { KICK_EVENT_SCHEMAS, MESSAGE_EVENT_NAME } from './kick-events';
import type { KickIds } from './kick-ids';

const frameSchema = z.object({
  event: z.string(),
  channel: z.string().nullish(),
  data: z.unknown().optional(),
});
const errorSchema = z.object({ code: z.number() });
/** A viewer cannot type this into a frame, because the backslashes of a text are escaped twice. */
const ENCODED_MESSAGE_EVENT_NAME = JSON.stringify(MESSAGE_EVENT_NAME);

export function isUnpaidKickMessage(frame: string): boolean {
  return frame.includes(ENCODED_MESSAGE_EVENT_NAME);
}

export function encodePusherFrame(event: string, data: object = {}): string {
  return JSON.stringify({ event, data });
}

/** Pusher's error and close codes from 4200 to 4299 ask for a new connection without a delay. */
export function isImmediateRetryCode(code: number): boolean {
  return inRange(code, 4200, 4300);
}

function decodeError(data: unknown): ChatEvent[] {
  const code = errorSchema.safeParse(data).data?.code;
  // Any other error leaves the connection open.
  if (code === undefined || !inRange(code, 4000, 4300)) return [];
  return [{ type: 'reconnect', when: isImmediateRetryCode(code) ? 'now' : 'renegotiate', code }];
}

/** Never throws: a frame that is malformed, unknown or for another chatroom gives no event. */
export function decodeKickFrame(frame: string, { chatroomId, channelId }: KickIds): ChatEvent[] {
  const envelope = frameSchema.safeParse(parseJson(frame)).data;
  if (!envelope) return [];
  const { event, channel } = envelope;
  const data = typeof envelope.data === 'string' ? parseJson(envelope.data) : envelope.data;
  const chatFeed = `chatrooms.${chatroomId}.v2`;
  const giftFeed = `chatroom_${chatroomId}`;
  const kicksFeed = channelId && `channel_${channelId}`;
  const feeds = compact([chatFeed, giftFeed, kicksFeed]);

  switch (event) {
    case 'pusher:connection_established':
      return feeds.map((feed) => ({
        type: 'send',
        data: encodePusherFrame('pusher:subscribe', { auth: '', channel: feed }),
      }));
    case 'pusher_internal:subscription_succeeded':
      return channel === chatFeed ? [{ type: 'joined', roomId: chatroomId }] : [];
    case 'pusher:ping':
      return [{ type: 'send', data: encodePusherFrame('pusher:pong') }];
    case 'pusher:error':
      return decodeError(data);
    default: {
      if (!channel || !feeds.includes(channel)) return [];
      const feedEvent = KICK_EVENT_SCHEMAS.get(event)?.safeParse(data).data;
      return feedEvent ? [feedEvent] : [];
    }
  }
}
