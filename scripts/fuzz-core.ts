// Usage: npm run fuzz -- [--seconds 60] [TARGET...]
// The corpus and any crashing input are kept in build/fuzz/.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildTarget, isProgramInstalled } from '../dev/core/build';
import { runMain } from '../dev/run-main';

const TARGET_NAMES = ['packets', 'feedback', 'frames', 'commands', 'rtmp', 'http', 'framing'];

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { seconds: { type: 'string', default: '60' } },
  });
  if (!/^[1-9]\d*$/.test(values.seconds)) throw new Error('--seconds must be a positive integer');
  if (!positionals.every((name) => TARGET_NAMES.includes(name))) {
    throw new Error(`Each target must be one of ${TARGET_NAMES.join(', ')}`);
  }
  if (!isProgramInstalled('clang++')) throw new Error('Missing system packages: clang and libclang-rt-dev');

  const buildDirectory = await buildTarget({
    name: 'fuzz',
    target: 'stream_core_fuzzer',
    variables: {
      STREAM_CORE_BUILD_TESTS: 'ON',
      CMAKE_CXX_COMPILER: 'clang++',
      CMAKE_CXX_FLAGS:
        '-O1 -g1 -fsanitize=fuzzer-no-link,address,undefined -fno-sanitize-recover=all -D_GLIBCXX_ASSERTIONS',
    },
  });
  for (const name of positionals.length > 0 ? positionals : TARGET_NAMES) {
    const corpusDirectory = path.join(buildDirectory, 'corpus', name);
    mkdirSync(corpusDirectory, { recursive: true });
    execFileSync(
      'tests/stream_core_fuzzer',
      [`-max_total_time=${values.seconds}`, '-timeout=10', corpusDirectory],
      {
        cwd: buildDirectory,
        env: { ...process.env, FUZZ_TARGET: name, FUZZ_CORPUS_DIRECTORY: corpusDirectory },
        stdio: 'inherit',
      },
    );
  }
});
