import fc from 'fast-check';

const paddingArbitrary = fc.string({
  unit: fc.constantFrom(' ', '\t', '\n', '\r\n', '\u00a0', '\u200b', '\u200e', '\ufeff'),
  maxLength: 3,
});

/** A function that adds the white space and invisible characters that come with a paste. */
export const pasteArbitrary = fc.tuple(paddingArbitrary, paddingArbitrary).map(([prefix, suffix]) =>
  Object.assign((text: string) => prefix + text + suffix, {
    [fc.toStringMethod]: () => JSON.stringify(`${prefix}…${suffix}`),
  }),
);

/** Mostly `tokens`, in any order, so that the text reaches the branches of their parser. */
export function createTextArbitrary(tokens: string[]) {
  return fc
    .array(
      fc.oneof(
        { weight: 5, arbitrary: fc.constantFrom(...tokens) },
        { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
        { weight: 1, arbitrary: fc.string({ maxLength: 4 }) },
      ),
      { maxLength: 20, size: 'max' },
    )
    .map((parts) => parts.join(''));
}

function listPaths(value): string[][] {
  const entries = typeof value === 'object' && value ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

function replaceNode(value, [key, ...otherKeys]: string[], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaceNode(value[key], otherKeys, replacement) });
}

/** The JSON of `value`, with one node at any depth removed or replaced. */
export function createMutatedJsonArbitrary(value: unknown) {
  const replacementArbitrary = fc.oneof(
    fc.constant(undefined),
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer({ min: -2, max: 1002 }),
    createTextArbitrary(['..', ...'/\\?#@.a1']),
  );
  return fc
    .tuple(fc.constantFrom(...listPaths(value)), replacementArbitrary)
    .map(([path, replacement]) => JSON.stringify(replaceNode(value, path, replacement)) ?? '');
}
