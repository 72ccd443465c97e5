// Runs every suite. The real-time ones leave the CPU partly idle, so the CPU-bound ones run beside them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { mapAsync } from 'es-toolkit';
import { runMain } from '../dev/run-main';

/** Yields to the real-time tests. At a lower priority still, a busy machine would starve the suite. */
const BACKGROUND_NICENESS = 5;

interface SuiteResult {
  script: string;
  hasPassed: boolean;
  finishedAtS: number;
}

function createResult(script: string, exitCode: number | null): SuiteResult {
  return { script, hasPassed: exitCode === 0, finishedAtS: Math.round(process.uptime()) };
}

async function runSuite(script: string): Promise<SuiteResult> {
  const [exitCode] = await once(spawn('npm', ['run', script], { stdio: 'inherit' }), 'exit');
  return createResult(script, exitCode);
}

/** Prints the suite's output when it has ended. */
async function runSuiteInBackground(script: string): Promise<SuiteResult> {
  const child = spawn(`nice -n ${BACKGROUND_NICENESS} npm run ${script} 2>&1`, { shell: true });
  const [output, [exitCode]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  console.log(output);
  return createResult(script, exitCode);
}

runMain(async () => {
  const backgroundResults = mapAsync(['test:unit', 'test:core', 'test:simulation'], runSuiteInBackground, {
    concurrency: 1,
  });
  const e2eResult = await runSuite('test:e2e');
  // Last, because it needs the sanitized build of `test:core`.
  const integrationResult = await runSuite('test:integration');
  const results = [...(await backgroundResults), e2eResult, integrationResult];

  console.table(results);
  const failedScripts = results.filter(({ hasPassed }) => !hasPassed).map(({ script }) => script);
  if (failedScripts.length > 0) throw new Error(`Failed suites: ${failedScripts.join(', ')}`);
});
