import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMp4DurationMs } from './recording-list';

/** The version, the flags and a 64-bit duration. */
const MEHD_BODY_BYTES = 12;

test('a header gives a duration only if its mehd box is whole', () => {
  const property = fc.property(
    fc.uint8Array(),
    fc.uint8Array({ maxLength: 24, size: 'max' }),
    (prefix, body) => {
      const header = Buffer.concat([prefix, Buffer.from('mehd'), body]);
      const expectedMs = body.length < MEHD_BODY_BYTES ? undefined : Buffer.from(body).readUInt32BE(8);
      expect(parseMp4DurationMs(header)).toBe(expectedMs);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
