import { z } from 'zod';
import { parseJson } from '../../lib/parsing/parse-json';

/** Without `enabled`, a switch toggles. */
const enabledSchema = z.boolean().optional();

// Strict, because a misspelt `enabled` would otherwise toggle, and could end privacy.
const commandSchema = z.discriminatedUnion('cmd', [
  z.strictObject({ cmd: z.enum(['start', 'stop', 'swap']) }),
  z.strictObject({ cmd: z.enum(['mute', 'pip', 'privacy']), enabled: enabledSchema }),
  z.strictObject({ cmd: z.literal('overlay'), overlay: z.string(), enabled: enabledSchema }),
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
  const { data: command, error } = commandSchema.safeParse(fields);
  return { id, pin, token, command, error: error && formatError(error) };
}
