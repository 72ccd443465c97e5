import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

function listFiles(...patterns: string[]): string[] {
  const options = ['-z', '--cached', '--others', '--exclude-standard'];
  const output = execFileSync('git', ['ls-files', ...options, '--', ...patterns, ':!*/generated/*']);
  return output.toString().split('\0').filter(existsSync);
}

function runLinter(command: string, options: string[], files: string[]): void {
  if (files.length === 0) return;
  const { status, error } = spawnSync(command, [...options, ...files], { stdio: 'inherit' });
  if (error) console.error(`Cannot run ${command}, which must be on PATH: ${error.message}`);
  if (status !== 0) process.exitCode = 1;
}

const { fix } = parseArgs({ options: { fix: { type: 'boolean' } } }).values;

runLinter('clang-format', fix ? ['-i'] : ['--dry-run', '--Werror'], listFiles('*.cpp', '*.h', '*.hpp'));
runLinter('ktlint', fix ? ['--relative', '--format'] : ['--relative'], listFiles('*.kt'));
runLinter('actionlint', [], listFiles('.github/workflows/*.yml'));
