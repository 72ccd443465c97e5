// Usage: npm run test:core -- [--sanitizer address|thread|none] [--clang PREFIX] [--filter 'TsMuxer*']
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildForTests, buildWithClang, TSAN_OPTIONS } from '../dev/core/build';
import { runMain } from '../dev/run-main';

runMain(async () => {
  const { sanitizer, clang, filter } = parseArgs({
    options: {
      sanitizer: { type: 'string' },
      clang: { type: 'string' },
      filter: { type: 'string', default: '*' },
    },
  }).values;
  const buildDirectory = clang
    ? await buildWithClang('stream_core_tests', path.resolve(clang))
    : await buildForTests('stream_core_tests', sanitizer);
  execFileSync(
    path.join(buildDirectory, 'tests/stream_core_tests'),
    ['--gtest_brief=1', `--gtest_filter=${filter}`],
    { stdio: 'inherit', env: { ...process.env, TSAN_OPTIONS } },
  );
});
