import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { createFileName, getDisplayNames, parseMp4DurationMs, parseRecordingDate } from './recording-list';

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
  fc.assert(property, getRunOptions(500));
});

test('the start of a recording is read back from its file name', () => {
  const dateArbitrary = fc.date({ min: new Date(0), max: new Date('9999-12-31'), noInvalidDate: true });
  const property = fc.property(dateArbitrary, fc.constantFrom('.mp4', '.ts'), (date, extension) => {
    expect(parseRecordingDate(createFileName(date).replace('.mp4', extension))).toEqual(date);
  });
  fc.assert(property, getRunOptions());
});

test('any files get distinct names, and none is an invalid date', () => {
  const fileNameArbitrary = fc.oneof(
    fc.nat(200_000).map((timeMs) => createFileName(new Date(timeMs))),
    createTextArbitrary(['stream-', '2027-01-09T14-', '99-', '000Z', '.mp4']),
  );
  const property = fc.property(fc.uniqueArray(fileNameArbitrary), (fileNames) => {
    const names = [...getDisplayNames(fileNames).values()];
    expect(new Set(names).size).toBe(fileNames.length);
    expect(names.join()).not.toContain('Invalid Date');
  });
  fc.assert(property, getRunOptions(100));
});
