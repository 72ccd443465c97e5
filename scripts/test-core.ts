// Usage: npm run test:core -- [--sanitizer address|thread|none] [--filter 'TsMuxer*']
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildForTests } from '../dev/core/build';
import { runMain } from '../dev/run-main';

runMain(async () => {
  const { sanitizer, filter } = parseArgs({
    options: { sanitizer: { type: 'string' }, filter: { type: 'string', default: '*' } },
  }).values;
  const buildDirectory = await buildForTests('stream_core_tests', sanitizer);
  execFileSync(
    path.join(buildDirectory, 'tests/stream_core_tests'),
    ['--gtest_brief=1', `--gtest_filter=${filter}`],
    { stdio: 'inherit' },
  );
});
