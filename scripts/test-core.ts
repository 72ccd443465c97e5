// Usage: npm run test:core -- [--sanitizer address|thread|none] [--filter 'TsMuxer*']
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildTarget } from '../dev/core/build';
import { runMain } from '../dev/run-main';

const COMPILER_FLAGS: Record<string, string> = {
  address: '-O1 -g1 -fsanitize=address,undefined -fno-sanitize-recover=all -D_GLIBCXX_ASSERTIONS',
  thread: '-O1 -g1 -fsanitize=thread',
  none: '-O2',
};

runMain(async () => {
  const { sanitizer, filter } = parseArgs({
    options: { sanitizer: { type: 'string', default: 'address' }, filter: { type: 'string', default: '*' } },
  }).values;
  const compilerFlags = COMPILER_FLAGS[sanitizer];
  if (!compilerFlags) {
    throw new Error(`--sanitizer must be one of ${Object.keys(COMPILER_FLAGS).join(', ')}`);
  }
  const buildDirectory = await buildTarget({
    name: `tests-${sanitizer}`,
    target: 'stream_core_tests',
    variables: { STREAM_CORE_BUILD_TESTS: 'ON', CMAKE_CXX_FLAGS: compilerFlags },
  });
  execFileSync(
    path.join(buildDirectory, 'tests/stream_core_tests'),
    ['--gtest_brief=1', `--gtest_filter=${filter}`],
    { stdio: 'inherit' },
  );
});
