import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

const LOG_TIMEOUT_MS = 40_000;

/** Runs a server in `directory` and collects what it prints. */
export async function startServerProcess(
  [program, ...programArguments]: [string, ...string[]],
  directory: string,
  packageName: string,
) {
  const child = spawn(program, programArguments, { cwd: directory, stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn').catch(() => {
    throw new Error(`Missing system package: ${packageName}`);
  });
  const exited = once(child, 'exit');
  const logEvents = new EventEmitter();
  let log = '';
  for (const output of [child.stdout, child.stderr]) {
    output.on('data', (chunk) => {
      log += chunk;
      logEvents.emit('append');
    });
  }
  return {
    getLog: () => log,
    waitForLog: async (text: string) => {
      const signal = AbortSignal.timeout(LOG_TIMEOUT_MS);
      while (!log.includes(text)) {
        await once(logEvents, 'append', { signal }).catch(() => {
          throw new Error(`${program} did not log "${text}" within ${LOG_TIMEOUT_MS} ms:\n${log}`);
        });
      }
    },
    close: async () => {
      child.kill();
      await exited;
    },
  };
}
