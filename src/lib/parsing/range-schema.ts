import { z } from 'zod';

/** A number from `min` to `max`, with one message for every way to miss it. */
export function createRangeSchema(min: number, max: number, unit = ''): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max} ${unit}`.trimEnd();
  return z.number(message).min(min, message).max(max, message);
}

export function createIntegerRangeSchema(min: number, max: number, unit = ''): z.ZodNumber {
  return createRangeSchema(min, max, unit).int('Enter a whole number');
}
