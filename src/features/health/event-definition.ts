import { z } from 'zod';

export interface EventDescription {
  tone: 'textMuted' | 'good' | 'warning' | 'danger';
  text: string;
}

export interface EventDefinition<Parameters> {
  /** Validates the stored parameters. */
  schema: z.ZodType<Parameters>;
  describeEvent(parameters: Parameters): EventDescription;
}

export function defineEvent<Parameters>(
  schema: z.ZodType<Parameters>,
  describeEvent: (parameters: Parameters) => EventDescription,
): EventDefinition<Parameters> {
  return { schema, describeEvent };
}

/** An event without parameters. */
export function defineFixedEvent(tone: EventDescription['tone'], text: string): EventDefinition<object> {
  return defineEvent(z.object({}), () => ({ tone, text }));
}

/** Accepts the keys of `record`. */
export function createKeySchema<Key extends string>(record: Record<Key, unknown>): z.ZodType<Key> {
  return z.literal(Object.keys(record) as Key[]);
}
