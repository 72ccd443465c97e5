import { takeWhile } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { FAILURE_CASES } from './support/failure-cases';
import { test } from './support/fixtures';

async function expectFinalFailure(core, cause) {
  expect(await core.waitForEvent('disconnected')).toMatchObject({ cause, isRetrying: false });
  // One stats event is one second on the core's clock, which a busy test runner does not stretch.
  const earlierEvents = takeWhile(core.events, ({ type }) => type !== 'disconnected');
  expect(earlierEvents.filter(({ type }) => type === 'stats').length).toBeLessThan(10);
}

describe.concurrent('a failed first connection names its cause within 10 s', () => {
  for (const { name, cause, startServer } of FAILURE_CASES) {
    test(name, async ({ core, servers }) => {
      core.startStream(await startServer(servers));
      await expectFinalFailure(core, cause);
    });
  }

  test('no network', async ({ core, servers }) => {
    core.send({ type: 'setNetworks', networks: [] });
    core.startStream({ port: (await servers.startSilentServer()).port, bonding: true });
    await expectFinalFailure(core, 'noNetwork');
  });
});
