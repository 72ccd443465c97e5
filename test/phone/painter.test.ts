import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { buildPainter } from './build-painter';

test.skipIf(process.platform !== 'linux')("the OpenGL ES painter's pixel tests pass on Mesa", () => {
  const result = spawnSync(buildPainter('painter_tests'), ['--gtest_brief=1'], { encoding: 'utf8' });
  expect(result.status, result.stdout + result.stderr).toBe(0);
});
