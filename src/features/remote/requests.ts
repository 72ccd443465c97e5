import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '../../lib/parsing/parse-json';
import { MAX_MESSAGE_LENGTH } from './protocol';

/** Without `enabled`, a switch toggles. */
const enabledSchema = z.boolean().optional();

// Strict, because a misspelt `enabled` would otherwise toggle, and could end privacy.
const commandSchema = z.discriminatedUnion('cmd', [
  z.strictObject({ cmd: z.enum(['start', 'stop', 'swap']) }),
  z.strictObject({ cmd: z.enum(['mute', 'pip', 'privacy', 'record']), enabled: enabledSchema }),
  z.strictObject({ cmd: z.literal('overlay'), overlay: z.string(), enabled: enabledSchema }),
  z.strictObject({ cmd: z.literal('reload'), overlay: z.string().optional() }),
  z.strictObject({ cmd: z.literal('bitrate'), kbps: z.int() }),
  z.strictObject({ cmd: z.literal('link'), link: z.string(), mode: z.enum(['on', 'backup', 'off']) }),
  z.strictObject({ cmd: z.literal('scene'), scene: z.string() }),
  z.strictObject({ cmd: z.literal('say'), text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH) }),
]);

const envelopeSchema = z.looseObject(
  {
    id: z.union([z.string(), z.number()], 'Expected a string or a number').optional(),
    pin: z.union([z.string(), z.int().transform(String)], 'Expected a string of digits').optional(),
    token: z.string().optional(),
  },
  'Expected a JSON object',
);

export type RemoteCommand = z.infer<typeof commandSchema>;

export interface Credentials {
  pin?: string;
  token?: string;
}

/** A request with neither `command` nor `error` only signs in. */
export interface RemoteRequest extends Credentials {
  id?: string | number;
  /** Signs in to receive the video, and nothing else. */
  isVideoRequest?: boolean;
  command?: RemoteCommand;
  error?: string;
}

function formatError({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}

export function parseRequest(text: string): RemoteRequest {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { error: formatError(envelope.error) };

  const { id, pin, token, ...fields } = envelope.data;
  if ((pin || token) && Object.keys(fields).length === 0) return { id, pin, token };
  if ((pin || token) && isEqual(fields, { video: true })) return { id, pin, token, isVideoRequest: true };
  const { data: command, error } = commandSchema.safeParse(fields);
  return { id, pin, token, command, error: error && formatError(error) };
}
