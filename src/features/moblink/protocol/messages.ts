import { z } from 'zod';
import { parseJson } from '../../../lib/parsing/parse-json';

/** Peers send 0.1 or 1.0, and none checks it. */
export const API_VERSION = '1.0';
/** The core's limit for a relay's messages. A streamer's messages get the same one. */
const MAX_MESSAGE_LENGTH = 4096;

export const portSchema = z.int().min(1).max(65_535);
/** A relay id or a host is passed on to the core, so it must be printable ASCII. */
const asciiSchema = z.string().regex(/^[!-~]+$/);
/** The encoding of a variant without data. */
const emptySchema = z.object({});
/** Any other result is a failure too. */
const resultSchema = z.object({ ok: emptySchema.nullish(), wrongPassword: emptySchema.nullish() });

/** An unknown battery level may arrive as a negative one. */
const relayHealthSchema = z.object({
  batteryPercentage: z.int().min(0).max(100).optional().catch(undefined),
  thermalState: z.enum(['white', 'yellow', 'red']).optional().catch(undefined),
});
const challengeSchema = z.object({ challenge: z.string(), salt: z.string() });
const identifySchema = z.object({ id: asciiSchema.max(64), name: z.string(), authentication: z.string() });
const requestSchema = z.object({
  id: z.int(),
  data: z.object({
    startTunnel: z.object({ address: asciiSchema.max(253), port: portSchema }).nullish(),
    status: emptySchema.nullish(),
  }),
});
const responseSchema = z.object({
  id: z.int(),
  result: resultSchema,
  data: z
    .object({ startTunnel: z.object({ port: portSchema }).nullish(), status: relayHealthSchema.nullish() })
    .nullish(),
});

const messageToRelaySchema = z.object({
  hello: z.object({ apiVersion: z.string(), authentication: challengeSchema }).nullish(),
  identified: z.object({ result: resultSchema }).nullish(),
  request: requestSchema.nullish(),
});
const messageToStreamerSchema = z.object({
  identify: identifySchema.nullish(),
  response: responseSchema.nullish(),
});

export type RelayHealth = z.infer<typeof relayHealthSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type Identify = z.infer<typeof identifySchema>;
export type MoblinkRequest = z.infer<typeof requestSchema>;
export type MoblinkResponse = z.infer<typeof responseSchema>;
/** A message has one key. Add no field: the Moblink app disconnects on one that it does not know. */
export type MessageToRelay = z.infer<typeof messageToRelaySchema>;
export type MessageToStreamer = z.infer<typeof messageToStreamerSchema>;

function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message | undefined {
  return text.length > MAX_MESSAGE_LENGTH ? undefined : schema.safeParse(parseJson(text)).data;
}

/** Returns undefined if `text` is malformed, and an empty object for a message of an unknown kind. */
export function parseMessageToRelay(text: string): MessageToRelay | undefined {
  return parseMessage(messageToRelaySchema, text);
}

/** Returns undefined if `text` is malformed, and an empty object for a message of an unknown kind. */
export function parseMessageToStreamer(text: string): MessageToStreamer | undefined {
  return parseMessage(messageToStreamerSchema, text);
}
