import { attemptAsync, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { NetworkService } from '../../../services/services';
import type { FailureStatus } from '../connection/chat-socket';
import { fetchJson } from '../connection/fetch-json';
import type { KickIds } from './kick-ids';

const idSchema = z.int().positive().transform(String);
const responseSchema = z
  .object({ id: idSchema, user_id: idSchema, chatroom: z.object({ id: idSchema }) })
  .transform(
    ({ id, user_id, chatroom }): KickIds => ({ chatroomId: chatroom.id, channelId: id, userId: user_id }),
  );

export function getLookupUrl(slug: string): string {
  return `https://kick.com/api/v2/channels/${slug}`;
}

export async function lookUpKickIds(network: NetworkService, name: string): Promise<KickIds | FailureStatus> {
  // The slug of a name with underscores has either underscores or hyphens.
  for (const slug of uniq([name, name.replaceAll('_', '-')])) {
    const [, response] = await attemptAsync(() => fetchJson(network, getLookupUrl(slug)));
    if (!response || response.status >= 500) return 'offline';
    // Kick's firewall answers in its place with a 403, a 429 or a challenge page.
    if (response.status !== 404) return responseSchema.safeParse(response.json).data ?? 'blocked';
  }
  return 'not-found';
}
