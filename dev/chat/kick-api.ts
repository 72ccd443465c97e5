import { getNumericId, MISSING_CHANNEL } from './chat-room';

/** Its look-up always meets the firewall. */
export const BLOCKED_CHANNEL = 'blocked';
const LOOKUP_URL = /^https:\/\/kick\.com\/api\/v2\/channels\/([\w-]+)$/;
const CONNECTION_URL = /^https:\/\/web\.kick\.com\/api\/v1\/realtime\/(channels\/\d+\/chat\/)?connection$/;

/** What a test may change while the servers run. */
export interface KickState {
  /** Pusher refuses every other key. */
  appKey: string;
  /** The firewall answers every look-up. */
  isLookupBlocked: boolean;
}

/** The three ids differ, as they do on Kick. */
export function getKickIds(slug: string): { chatroomId: number; channelId: number; userId: number } {
  const chatroomId = getNumericId(slug);
  return { chatroomId, channelId: chatroomId + 1, userId: chatroomId + 2 };
}

function answerLookup(slug: string, state: KickState): Response {
  if (state.isLookupBlocked || slug === BLOCKED_CHANNEL) {
    const headers = { 'Content-Type': 'text/html' };
    return new Response('<!doctype html><title>Checking your browser</title>', { status: 403, headers });
  }
  if (slug === MISSING_CHANNEL) return Response.json({ message: 'Not found' }, { status: 404 });
  const { chatroomId, channelId, userId } = getKickIds(slug);
  return Response.json({
    id: channelId,
    user_id: userId,
    slug,
    livestream: null,
    chatroom: { id: chatroomId },
  });
}

function answerConnectionRequest(body: string, state: KickState): Response {
  if (!body.includes('"accepted_providers":[{"provider":"pusher"}]'))
    return new Response(null, { status: 400 });
  const credentials = { app_key: state.appKey, cluster: 'us2' };
  return Response.json({ data: { connections: [{ provider: 'pusher', credentials }] } });
}

/** Undefined if `url` is not one of Kick's API. */
export function answerKickRequest(url: string, body: string, state: KickState): Response | undefined {
  const slug = LOOKUP_URL.exec(url)?.[1];
  if (slug) return answerLookup(slug, state);
  return CONNECTION_URL.test(url) ? answerConnectionRequest(body, state) : undefined;
}
