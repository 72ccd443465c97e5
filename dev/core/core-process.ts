import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { CORE_EXECUTABLE_PATH } from './build';
import { type CoreConnection, createCoreConnection } from './core-connection';

export interface CoreProcess extends CoreConnection {
  pid: number;
  /** Resolves with the exit code, or with the name of the signal that ended the process. */
  exited: Promise<number | NodeJS.Signals>;
  /** Writes whole messages that are already encoded. */
  write(messages: Uint8Array): void;
  /** Stops the stream, if any, and waits for the process to exit. */
  close(): Promise<void>;
}

export function startCoreProcess(
  executablePath = CORE_EXECUTABLE_PATH,
  { detached = false } = {},
): CoreProcess {
  if (!existsSync(executablePath)) throw new Error('The core is not built. Run `npm run build:core`.');
  const child = spawn(executablePath, { detached, stdio: ['pipe', 'pipe', 'inherit'] });
  if (child.pid === undefined) throw new Error(`Cannot start ${executablePath}`);

  const exited = once(child, 'close').then(([exitCode, signal]) => exitCode ?? signal);
  // A write fails only after the process has ended, which `exited` reports.
  child.stdin.on('error', () => {});
  const write = (messages: Uint8Array): void => {
    child.stdin.write(messages);
  };
  const { connection, receiveLine } = createCoreConnection(write);
  createInterface({ input: child.stdout }).on('line', receiveLine);

  return {
    ...connection,
    pid: child.pid,
    exited,
    write,
    close: async () => {
      child.stdin.end();
      await exited;
    },
  };
}
