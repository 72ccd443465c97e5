import { describe, expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { createTestDiagnostics } from '../../../test/stand-ins/diagnostics';
import { createErrorLog, MAX_LINE_COUNT, MAX_MESSAGE_LENGTH } from './error-log';
import { formatReport } from './report';

function openLog(diagnostics = createTestDiagnostics()) {
  const clock = { getTimeMs: vi.fn(() => 0) };
  return { clock, diagnostics, errorLog: createErrorLog({ clock, diagnostics }) };
}

async function readReport({ runtime }) {
  await vi.advanceTimersByTimeAsync(100);
  return formatReport(runtime);
}

test('an error survives a crash in the next instant', () => {
  const { diagnostics, errorLog } = openLog();
  errorLog.logError('crash', new Error('out\nof memory'));
  expect(openLog(diagnostics).errorLog.getState()).toEqual([
    expect.stringContaining('crash: Error: out of memory'),
  ]);
});

test('the file is bounded and keeps the newest errors', () => {
  const { diagnostics, errorLog } = openLog();
  for (let index = 0; index < 1000; index++) errorLog.logError(`source${index}`, 'x'.repeat(5000));
  expect(diagnostics.readLog().length).toBeLessThan(MAX_LINE_COUNT * (MAX_MESSAGE_LENGTH + 50));
  expect(diagnostics.readLog()).toContain('source999');
});

test('a repeating error takes one line for each power of ten', () => {
  const { diagnostics, errorLog } = openLog();
  for (let index = 0; index < 500; index++) errorLog.logError('camera', 'busy');
  expect(diagnostics.readLog().match(/busy.*/g)).toEqual(['busy', 'busy (10 times)', 'busy (100 times)']);
});

test('an error that returns after a minute is logged again', () => {
  const { clock, diagnostics, errorLog } = openLog();
  errorLog.logError('camera', 'busy');
  clock.getTimeMs.mockReturnValue(61_000);
  errorLog.logError('camera', 'busy');
  expect(diagnostics.readLog().match(/busy.*/g)).toEqual(['busy', 'busy']);
});

test('on a full disk, errors stay in memory', async () => {
  const { diagnostics, errorLog } = openLog();
  diagnostics.appendLog = () => {
    throw new Error('ENOSPC');
  };
  errorLog.logError('camera', 'busy');
  await Promise.resolve();
  expect(errorLog.getState()).toHaveLength(1);
});

describe('the log leaves out', () => {
  test.each([
    ['Loading https://alerts.example.com/box/TOKEN?key=1 failed', 'Loading https://[address] failed'],
    ['RTMPS://example.com/app/live_KEY', 'RTMPS://[address]'],
    ['connect to /203.0.113.9:443 failed', 'connect to /[address]:443 failed'],
    ['no route to 2001:db8::17 at 12:30:45', 'no route to [address] at 12:30:45'],
  ])('the address in "%s"', (message, expected) => {
    const { diagnostics, errorLog } = openLog();
    errorLog.logError('network', message);
    expect(diagnostics.readLog()).toContain(`network: ${expected}`);
  });

  test('the host names of a destination, its OBS and a source', async () => {
    const { deviceState, runtime, setVisible } = await launchTestApp();
    // The app does not connect to OBS while it is hidden and idle.
    setVisible(false);
    const obs = { url: 'wss://obs.example.com:4455', password: '' };
    await runtime.destinations.saveDestination({ ...TEST_DESTINATION, obs });
    await runtime.browserSources.saveSource({
      name: 'Map',
      content: { url: 'https://Map.example.com/walk' },
    });
    deviceState.listener.onRecoveredError('relay.example.com, obs.example.com, "map.example.com"');
    expect(runtime.diagnostics.readLog()).toContain('device: [secret], [secret], "[secret]"');
  });

  test('the keys of a destination', async () => {
    const { deviceState, runtime } = await launchTestApp();
    await runtime.destinations.saveDestination(TEST_DESTINATION);
    deviceState.listener.onRecoveredError(`${TEST_DESTINATION.passphrase} or ${TEST_DESTINATION.streamId}`);
    expect(runtime.diagnostics.readLog()).toContain('device: [secret] or [secret]');
  });
});

describe('the report', () => {
  test('has no errors after a launch and a stream', async () => {
    const app = await launchTestApp();
    await app.goLive();
    expect(await readReport(app)).toBe('Test phone\n\nError log\nNo errors.');
  });

  test('has the native message of a rejected call', async () => {
    const app = await launchTestApp();
    app.device.startEncoders.mockRejectedValue(new Error('CodecException 0xfffffc0e'));
    await app.goLive();
    expect(await readReport(app)).toContain('device.startEncoders: Error: CodecException 0xfffffc0e');
  });

  test('has the native message of an event', async () => {
    const app = await launchTestApp();
    app.deviceState.listener.onMicrophoneError('ERROR_DEAD_OBJECT');
    expect(await readReport(app)).toContain('microphone: ERROR_DEAD_OBJECT');
  });

  test('has a command that the core rejected', async () => {
    const app = await launchTestApp();
    app.core.emitEvent({ type: 'commandRejected', message: 'port must be an integer' });
    expect(await readReport(app)).toContain('core.commandRejected: port must be an integer');
  });

  test('has a failed write', async () => {
    const app = await launchTestApp();
    app.storage.sql.setReadOnly(true);
    await app.runtime.settings.update({ fps: 24 });
    expect(await readReport(app)).toContain('sql.executeQuery: Error: attempt to write a readonly database');
  });

  test('has a camera that stalled without an error', async () => {
    const app = await launchTestApp();
    app.deviceState.stalledFacings = ['back'];
    await vi.advanceTimersByTimeAsync(5000);
    expect(await readReport(app)).toMatch(/notice: \w*camera/i);
  });
});
