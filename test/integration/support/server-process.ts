import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from 'vitest';
import { waitFor } from './wait-for';

/** Runs a server in `directory` and collects what it prints. */
export async function startServerProcess(command: string[], directory: string, packageName: string) {
  const child = spawn(command[0], command.slice(1), { cwd: directory, stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn').catch(() => {
    throw new Error(`Missing system package: ${packageName}`);
  });
  const exited = once(child, 'exit');
  let log = '';
  for (const output of [child.stdout, child.stderr]) {
    output.on('data', (chunk) => {
      log += chunk;
    });
  }
  return {
    getLog: () => log,
    waitForLog: (text: string) => waitFor(() => expect(log).toContain(text)),
    close: async () => {
      child.kill();
      await exited;
    },
  };
}
