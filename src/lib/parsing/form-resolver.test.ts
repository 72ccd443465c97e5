import { expect, test } from 'vitest';
import { z } from 'zod';
import { createFormResolver } from './form-resolver';

const resolveForm = createFormResolver(
  z.object({ name: z.string().trim().min(2, 'Too short').regex(/^\w+$/, 'Letters only') }),
);

test('a valid form gives the output of its schema', () => {
  expect(resolveForm({ name: ' Ada ' }, undefined, { fields: {} })).toEqual({
    values: { name: 'Ada' },
    errors: {},
  });
});

test('an invalid field gives its first issue', () => {
  expect(resolveForm({ name: '?' }, undefined, { fields: {} }).errors.name.message).toBe('Too short');
});
