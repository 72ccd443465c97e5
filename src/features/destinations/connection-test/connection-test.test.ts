import { expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../../test/stand-ins/app';
import { createServerConfig } from '../destinations';
import { CONNECTION_TEST_TIMEOUT_MS, startConnectionTest } from './connection-test';
import { ABORT_MESSAGES, summarizeReport } from './report-summary';

const SERVER = createServerConfig(TEST_DESTINATION);

function startTest({ runtime, core }) {
  const listener = vi.fn();
  return {
    cancelTest: startConnectionTest(runtime, SERVER, listener),
    getSummary: () => summarizeReport(listener.mock.lastCall[0]),
    emitStep: (linkType, step, cause?) =>
      core.emitEvent({
        type: 'connectionTestStep',
        networkId: linkType,
        linkId: linkType,
        linkType,
        step,
        cause,
        result: cause ? 'failed' : 'passed',
      }),
    emitFinish: (abortReason?) => core.emitEvent({ type: 'connectionTestFinished', abortReason }),
  };
}

test('a test sends the server to the core and starts no encoder', async () => {
  const app = await launchTestApp();
  startTest(app);
  expect(app.core.getCommands('startConnectionTest')).toEqual([
    { type: 'startConnectionTest', server: SERVER },
  ]);
  expect(app.device.startEncoders).not.toHaveBeenCalled();
});

test('no test starts while live', async () => {
  const app = await launchTestApp();
  await app.goLive();
  expect(startTest(app).getSummary().text).toBe(ABORT_MESSAGES.streamActive);
  expect(app.core.getCommands('startConnectionTest')).toEqual([]);
});

test('success is reported only once the test has finished', async () => {
  const { emitStep, emitFinish, getSummary } = startTest(await launchTestApp());
  emitStep('wifi', 'streamId');
  expect(getSummary().text).toBe('Testing…');
  emitFinish();
  expect(getSummary().tone).toBe('good');
});

test('when every link fails, the summary names the step and cause of the one that got furthest', async () => {
  const { emitStep, emitFinish, getSummary } = startTest(await launchTestApp());
  emitStep('cellular', 'lookup', 'unknownHost');
  emitStep('wifi', 'passphrase', 'wrongPassphrase');
  emitFinish();
  expect(getSummary()).toEqual({
    tone: 'danger',
    text: expect.stringMatching(/^Passphrase failed.*is wrong/),
  });
});

test('one failed link beside a working one is a warning that names it', async () => {
  const { emitStep, emitFinish, getSummary } = startTest(await launchTestApp());
  emitStep('cellular', 'registration', 'noResponse');
  emitStep('wifi', 'streamId');
  emitFinish();
  expect(getSummary()).toEqual({ tone: 'warning', text: expect.stringContaining('failed on Cellular') });
});

test.each(['noNetwork', 'streamActive', 'tooManyRefusals'])(
  'a test aborted with %s is no success',
  async (reason) => {
    const { emitStep, emitFinish, getSummary } = startTest(await launchTestApp());
    emitStep('wifi', 'lookup');
    emitFinish(reason);
    expect(getSummary()).toEqual({ tone: 'warning', text: ABORT_MESSAGES[reason] });
  },
);

test('a test that the core never finishes is cancelled at the timeout', async () => {
  const app = await launchTestApp();
  const { getSummary } = startTest(app);
  await vi.advanceTimersByTimeAsync(CONNECTION_TEST_TIMEOUT_MS);
  expect(getSummary().text).toBe(ABORT_MESSAGES.cancelled);
  expect(app.core.getCommands('cancelConnectionTest')).toHaveLength(1);
});

test('cancelling a finished test sends nothing, so it cannot end a later one', async () => {
  const app = await launchTestApp();
  const { emitFinish, cancelTest } = startTest(app);
  emitFinish();
  cancelTest();
  expect(app.core.getCommands('cancelConnectionTest')).toEqual([]);
});
