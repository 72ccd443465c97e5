import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { startSession } from './camera-session';

/** Like VisionCamera's session on iOS, this one keeps no reference to its outputs. */
const visionCamera = {
  createCameraSession: async () => ({
    addOnErrorListener: () => ({ remove() {} }),
    addOnInterruptionStartedListener: () => ({ remove() {} }),
    configure: async () => [],
    start: async () => {},
    stop: async () => {},
    dispose: () => {},
  }),
};

async function startSessionWithOutput() {
  const output = {};
  let frameCount = 0;
  const session = await startSession(visionCamera, [{ outputs: [{ output }] }], {
    getFrameCounts: () => [frameCount++],
    minDeliveringCount: 1,
  });
  return { session, outputReference: new WeakRef(output) };
}

async function collectGarbage() {
  // A WeakRef keeps its target alive until the task that created it ends.
  await setImmediate();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

test("a running session's output survives garbage collection", async () => {
  const { session, outputReference } = await startSessionWithOutput();
  await collectGarbage();
  expect(outputReference.deref()).toBeDefined();
  await session.stop();
});
