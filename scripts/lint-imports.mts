import { readdirSync, readFileSync } from 'node:fs';
import { cruise, format, type ICruiseResult } from 'dependency-cruiser';
import extractOptions from 'dependency-cruiser/config-utl/extract-depcruise-options';
import { type Dependency, findDirectoryCycles } from './directory-cycles';

const TYPESCRIPT_DIRECTORIES = ['src', 'modules/stream-engine/src'];
const CORE_DIRECTORY = 'modules/stream-engine/cpp/src';

function listImports({ modules }: ICruiseResult): Dependency[] {
  return modules.flatMap(({ source, dependencies }) =>
    dependencies.map(({ resolved }) => ({ from: source, to: resolved })),
  );
}

/** The core writes each quoted include relative to `CORE_DIRECTORY`. */
function listIncludes(): Dependency[] {
  return readdirSync(CORE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(cpp|h)$/.test(name))
    .flatMap((name) => {
      const from = `${CORE_DIRECTORY}/${name}`;
      const matches = [...readFileSync(from, 'utf8').matchAll(/^#include "(.+)"/gm)];
      return matches.map(([, header]) => ({ from, to: `${CORE_DIRECTORY}/${header}` }));
    });
}

const { output } = await cruise(TYPESCRIPT_DIRECTORIES, await extractOptions('./.dependency-cruiser.mjs'));
const result = output as ICruiseResult;
const report = await format(result, { outputType: 'err' });
console.log(report.output);

// dependency-cruiser's own folder rule reads no C++, and misses a cycle that passes through subdirectories.
const cycles = findDirectoryCycles([...listImports(result), ...listIncludes()]);
for (const cycle of cycles) {
  console.error('Directory cycle:');
  for (const { from, to } of cycle) console.error(`  ${from} → ${to}`);
}
if (report.exitCode !== 0 || cycles.length > 0) process.exitCode = 1;
