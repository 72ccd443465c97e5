import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary } from '../../../../test/properties/arbitraries';
import { getRunOptions } from '../../../../test/properties/run-options';
import { parseLabelledOptions } from './labelled-options';
import { splitAtLabels } from './labels';
import { isValidPassphrase, isValidStreamId } from './limits';

const dashboardArbitrary = createTextArbitrary([
  ...['\nStream ID', '\nPassphrase', ' Stream key', 'Latency', 'Playback ', 'URL', ': ', ' Copy'],
  ...['madeUpPass12', '2000', '•••', ...'=" \n\t*()'],
]);
const keyArbitrary = fc.stringMatching(/^[a-z\d][\w/+=#!.-]{8,40}[a-z\d]$/);

test('a dashboard’s values are read back, in any order and layout', () => {
  const property = fc.property(
    fc.record({
      'Stream ID': keyArbitrary,
      Passphrase: keyArbitrary,
      Latency: fc.integer({ min: 20, max: 8000 }).map(String),
    }),
    fc.shuffledSubarray(['Stream ID', 'Passphrase', 'Latency'], { minLength: 3 }),
    fc.constantFrom(
      '%l: %v',
      '%l = %v',
      '%l\t%v',
      '%l\n%v',
      '%l:\r\n%v',
      '- **%l:** `%v`',
      '"%l": "%v",',
      '%l: %v Copy',
      '%l\u00a0: %v',
      '%l：%v',
    ),
    fc.constantFrom('\n', '\r\n', '\n\n'),
    (values, labels, template, lineBreak) => {
      const lines = labels.map((label) => template.replace('%l', label).replace('%v', values[label]));
      const { keyCandidates, latency } = parseLabelledOptions(lines.join(lineBreak));
      const entries = [...keyCandidates.map(({ label, value }) => [label, value]), ['Latency', latency]];
      expect(entries.sort()).toEqual(Object.entries(values).sort());
    },
  );
  fc.assert(property, getRunOptions());
});

test('any text is split into parts that it holds in the same order', () => {
  const property = fc.property(dashboardArbitrary, (text) => {
    let offset = 0;
    for (const part of splitAtLabels(text).flatMap(Object.values)) {
      expect(text.slice(offset)).toContain(part);
      offset = text.indexOf(part, offset) + part.length;
    }
  });
  fc.assert(property, getRunOptions());
});

test('any text gives only keys that it holds and that libsrt accepts', () => {
  const property = fc.property(dashboardArbitrary, (text) => {
    for (const { key, value } of parseLabelledOptions(text).keyCandidates) {
      expect(value).not.toBe('');
      expect(text).toContain(value);
      expect(value).toSatisfy(key === 'passphrase' ? isValidPassphrase : isValidStreamId);
    }
  });
  fc.assert(property, getRunOptions(1000));
});
