import { z } from 'zod';
import type { ChatNotice, EmoteRange, FeedEvent, MessageContent } from '../events/chat-events';
import { normalizeAuthor, normalizeContent, parseColor } from '../events/message-content';

export const MESSAGE_EVENT_NAME = 'App\\Events\\ChatMessageEvent';
const EMOTE_TOKEN = /\[emote:(\d{1,20}):([^[\]]{1,100})\]/g;

/** Replaces each emote token with the emote's name. */
function parseContent(content: string): MessageContent {
  const emotes: EmoteRange[] = [];
  let removedLength = 0;
  const text = content.replace(
    EMOTE_TOKEN,
    (token: string, id: string, name: string, tokenOffset: number) => {
      emotes.push({ id, name, offset: tokenOffset - removedLength });
      removedLength += token.length - name.length;
      return name;
    },
  );
  return normalizeContent(text, emotes);
}

function createNotice(fields: Pick<ChatNotice, 'kind' | 'author'> & Partial<ChatNotice>): ChatNotice {
  const login = fields.author.toLowerCase();
  return { type: 'notice', login, color: null, badges: [], text: '', emotes: [], ...fields };
}

/** For a detail whose absence or new shape must not cost the whole event. */
function makeLenient<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return schema.optional().catch(undefined);
}

const idSchema = z.union([z.number(), z.string().min(1)]).transform(String);
const usernameSchema = z.string().transform(normalizeAuthor);
const countSchema = makeLenient(z.int().nonnegative());

const replyParentSchema = z
  .object({
    original_sender: z.object({ username: usernameSchema }).optional(),
    original_message: z.object({ id: z.string(), content: z.string() }).optional(),
  })
  .transform(
    ({ original_sender: sender, original_message: message }) =>
      sender &&
      message && { id: message.id, author: sender.username, text: parseContent(message.content).text },
  );

const messageSchema = z
  .object({
    id: z.string(),
    content: z.string(),
    created_at: makeLenient(z.string()),
    sender: z.object({
      id: idSchema,
      username: usernameSchema,
      identity: makeLenient(
        z.object({
          color: makeLenient(z.string()),
          badges: makeLenient(z.array(z.object({ type: z.string() }))),
        }),
      ),
    }),
    metadata: makeLenient(replyParentSchema),
  })
  .transform(
    ({ id, content, created_at: createdAt = '', sender, metadata }): FeedEvent => ({
      type: 'message',
      id,
      userId: sender.id,
      login: sender.username.toLowerCase(),
      author: sender.username,
      color: parseColor(sender.identity?.color),
      badges: sender.identity?.badges?.map(({ type }) => type) ?? [],
      replyTo: metadata,
      sentAtMs: Date.parse(createdAt) || undefined,
      ...parseContent(content),
    }),
  );

const deletionSchema = z
  .object({ message: z.object({ id: z.string() }) })
  .transform(({ message }): FeedEvent => ({ type: 'delete', id: message.id }));

const banSchema = z
  .object({ user: z.object({ id: idSchema, username: makeLenient(usernameSchema) }), duration: countSchema })
  .transform(
    ({ user, duration: minutes }): FeedEvent => ({
      type: 'ban',
      userId: user.id,
      login: user.username?.toLowerCase(),
      seconds: minutes ? minutes * 60 : null,
    }),
  );

const clearSchema = z.object({}).transform((): FeedEvent => ({ type: 'clear' }));

const subscriptionSchema = z
  .object({ username: usernameSchema, months: countSchema })
  .transform(({ username, months = 1 }) =>
    createNotice({ kind: months > 1 ? 'resub' : 'sub', author: username, months }),
  );

/** A large gift comes in chunks. Each has some of the names, the whole total and the same correlation id. */
const giftSchema = z
  .object({
    gifter_username: usernameSchema,
    gifted_usernames: z.array(z.unknown()),
    gifted_total: countSchema,
    correlation_id: makeLenient(idSchema),
    chunk_details: makeLenient(z.object({ correlation_id: idSchema })),
  })
  .transform((gift) =>
    createNotice({
      kind: 'gift',
      author: gift.gifter_username,
      count: gift.gifted_total ?? gift.gifted_usernames.length,
      sourceId: gift.chunk_details?.correlation_id ?? gift.correlation_id,
    }),
  );

const kicksSchema = z
  .object({
    sender: z.object({
      id: makeLenient(idSchema),
      username: usernameSchema,
      username_color: makeLenient(z.string()),
    }),
    gift: z.object({ amount: z.int().positive() }),
    message: makeLenient(z.string()),
  })
  .transform(({ sender, gift, message = '' }) =>
    createNotice({
      kind: 'kicks',
      userId: sender.id,
      author: sender.username,
      color: parseColor(sender.username_color),
      count: gift.amount,
      ...parseContent(message),
    }),
  );

const raidSchema = z
  .object({ host_username: usernameSchema, number_viewers: countSchema })
  .transform((raid) =>
    createNotice({ kind: 'raid', author: raid.host_username, viewers: raid.number_viewers }),
  );

/** Maps each of Kick's event names to the schema that converts its data. */
export const KICK_EVENT_SCHEMAS = new Map<string, z.ZodType<FeedEvent>>([
  [MESSAGE_EVENT_NAME, messageSchema],
  ['App\\Events\\MessageDeletedEvent', deletionSchema],
  ['App\\Events\\UserBannedEvent', banSchema],
  ['App\\Events\\ChatroomClearEvent', clearSchema],
  ['App\\Events\\SubscriptionEvent', subscriptionSchema],
  ['App\\Events\\StreamHostEvent', raidSchema],
  ['GiftedSubscriptionsEvent', giftSchema],
  ['KicksGifted', kicksSchema],
]);
