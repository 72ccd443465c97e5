// Usage: npm run test:core -- [--sanitizer address|thread|none] [--clang PREFIX] [--filter 'TsMuxer*']
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import { buildForTests, buildWithClang, TSAN_OPTIONS } from '../dev/core/build';
import { runMain } from '../dev/run-main';

const SHARD_COUNT = availableParallelism();

/** Resolves with the exit code, which is null after a signal. */
async function runShard(executablePath: string, filter: string, shardIndex: number): Promise<number | null> {
  const child = spawn(executablePath, ['--gtest_brief=1', `--gtest_filter=${filter}`], {
    stdio: 'inherit',
    env: {
      ...process.env,
      TSAN_OPTIONS,
      GTEST_TOTAL_SHARDS: String(SHARD_COUNT),
      GTEST_SHARD_INDEX: String(shardIndex),
    },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode;
}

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
  const executablePath = path.join(buildDirectory, 'tests/stream_core_tests');
  const exitCodes = await Promise.all(
    range(SHARD_COUNT).map((index) => runShard(executablePath, filter, index)),
  );
  if (exitCodes.some((exitCode) => exitCode !== 0))
    throw new Error(`The shards of stream_core_tests exited with ${JSON.stringify(exitCodes)}`);
});
