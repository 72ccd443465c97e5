import { attempt, mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../test/properties/run-options';
import { createTestMarkerFiles } from '../../../test/stand-ins/marker-files';
import { readSwitches, writeSwitches } from './stored-switches';

const switchesArbitrary = fc.record({ isEnabled: fc.boolean(), isMuted: fc.boolean() });

/** Every call after the first `callCount` throws, as if the process had been killed. */
function limitCalls(files, callCount) {
  return mapValues(files, (method) => (name) => {
    if (callCount-- <= 0) throw new Error('Killed');
    return method(name);
  });
}

test('the last write is read back, among any other files', () => {
  const property = fc.property(
    fc.array(fc.string()),
    fc.array(switchesArbitrary, { minLength: 1 }),
    (otherNames, writes) => {
      const files = createTestMarkerFiles(otherNames);
      for (const switches of writes) writeSwitches(files, switches);
      expect(readSwitches(files)).toEqual(writes.at(-1));
    },
  );
  fc.assert(property, getRunOptions());
});

test('an interrupted write reveals nothing that it was not asked to reveal', () => {
  const property = fc.property(
    switchesArbitrary,
    switchesArbitrary,
    fc.nat(6),
    (previous, next, callCount) => {
      const files = createTestMarkerFiles();
      writeSwitches(files, previous);
      attempt(() => writeSwitches(limitCalls(files, callCount), next));
      for (const [name, isOn] of Object.entries(readSwitches(files)))
        expect(isOn, name).toBeOneOf([previous[name], next[name]]);
    },
  );
  fc.assert(property, getRunOptions());
});
