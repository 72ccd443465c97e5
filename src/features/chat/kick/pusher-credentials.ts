import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';
import type { DocumentDefinition } from '../../../lib/storage/stored-document';
import type { NetworkService } from '../../../services/services';
import { fetchJson } from '../connection/fetch-json';

const REALTIME_API_URL = 'https://web.kick.com/api/v1/realtime';

/** Both values go into a URL, the cluster into its host. */
const urlPartSchema = z.string().regex(/^[a-z0-9-]{1,60}$/i);
const credentialsSchema = z.object({ app_key: urlPartSchema, cluster: urlPartSchema });
const responseSchema = z.object({
  data: z.object({ connections: z.array(z.object({ provider: z.string(), credentials: z.unknown() })) }),
});

/** Public values, the same for every viewer. */
export type PusherCredentials = z.infer<typeof credentialsSchema>;

/** The last credentials that Kick gave, for when it does not answer. */
export const PUSHER_CREDENTIALS_DOCUMENT: DocumentDefinition<PusherCredentials> = {
  name: 'kickPusherCredentials',
  schema: credentialsSchema,
  defaults: { app_key: '34bf7a0ff419a2a775b9', cluster: 'us2' },
};

interface Dependencies {
  network: NetworkService;
  createUuid(): string;
}

/** Resolves to undefined if the request fails or Kick offers no Pusher connection. */
export async function requestPusherCredentials(
  { network, createUuid }: Dependencies,
  channelId: string | undefined,
): Promise<PusherCredentials | undefined> {
  const path = channelId ? `/channels/${channelId}/chat/connection` : '/connection';
  const [, response] = await attemptAsync(() =>
    fetchJson(network, REALTIME_API_URL + path, {
      client: { id: createUuid(), type: 'web' },
      capabilities: { accepted_providers: [{ provider: 'pusher' }] },
    }),
  );
  const connections = responseSchema.safeParse(response?.json).data?.data.connections;
  const offer = connections?.find(({ provider }) => provider === 'pusher');
  return credentialsSchema.safeParse(offer?.credentials).data;
}

export function getPusherUrl({ app_key, cluster }: PusherCredentials): string {
  return `wss://ws-${cluster}.pusher.com/app/${app_key}?protocol=7&client=js&version=8.4.0&flash=false`;
}
