import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMutatedJsonArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { EMOTE_URL_PREFIXES } from './emotes/emote';
import { betterTtvListSchema, frankerFaceZSetsSchema, sevenTvSetSchema } from './emotes/emote-schemas';
import { lookUpKickIds } from './kick/channel-lookup';
import { KICK_ID } from './kick/kick-ids';
import { getPusherUrl, requestPusherCredentials } from './kick/pusher-credentials';

const createNetwork = (body) => ({ fetch: async () => new Response(body) });

test('a mutated answer to Kick’s look-up gives three valid ids, or counts as blocked', async () => {
  const id = expect.stringMatching(KICK_ID);
  const bodyArbitrary = createMutatedJsonArbitrary({ id: 1, user_id: 2, chatroom: { id: 3 } });
  const property = fc.asyncProperty(bodyArbitrary, async (body) => {
    expect(await lookUpKickIds(createNetwork(body), 'walks')).toBeOneOf([
      'blocked',
      { chatroomId: id, channelId: id, userId: id },
    ]);
  });
  await fc.assert(property, getRunOptions());
});

test('mutated Pusher credentials change neither the domain nor the path of the socket', async () => {
  const validCredentials = { app_key: 'abc123', cluster: 'us2' };
  const response = { data: { connections: [{ provider: 'pusher', credentials: validCredentials }] } };
  const property = fc.asyncProperty(createMutatedJsonArbitrary(response), async (body) => {
    const credentials = await requestPusherCredentials(
      { network: createNetwork(body), createUuid: () => 'id' },
      '1',
    );
    const { host, pathname } = new URL(getPusherUrl(credentials ?? validCredentials));
    expect(host + pathname).toMatch(/^[\w-]+\.pusher\.com\/app\/[\w-]+$/);
  });
  await fc.assert(property, getRunOptions());
});

test.each([
  [
    'sevenTv',
    sevenTvSetSchema.transform(({ emotes }) => emotes),
    { emotes: [{ id: 'a', name: 'Wave', flags: 0, data: { listed: true, flags: 0 } }] },
  ],
  ['betterTtv', betterTtvListSchema, [{ id: 'a', code: 'Wave' }]],
  [
    'frankerFaceZ',
    frankerFaceZSetsSchema,
    {
      default_sets: [3],
      sets: { 3: { emoticons: [{ name: 'Wave', urls: { 1: 'https://cdn.frankerfacez.com/emote/a/1' } }] } },
    },
  ],
])('the images of a mutated %s set stay under its emote path', (provider, schema, response) => {
  expect(schema.parse(response)).toHaveLength(1);
  const property = fc.property(createMutatedJsonArbitrary(response), (body) => {
    for (const { url } of schema.safeParse(JSON.parse(body || 'null')).data ?? [])
      expect(new URL(url).href.startsWith(EMOTE_URL_PREFIXES[provider]), url).toBe(true);
  });
  fc.assert(property, getRunOptions());
});
