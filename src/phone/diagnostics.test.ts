import { noop } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createTestFileSystem } from '../../test/stand-ins/expo-file-system';
import { createDiagnostics } from './diagnostics';
import { reportError } from './native/recovered-errors';

const IOS = { OS: 'ios', Version: '26.4' };
const ANDROID = {
  OS: 'android',
  Version: 36,
  constants: { Release: '16', Manufacturer: 'Google', Model: 'Pixel 9' },
};

function launchDiagnostics(fileSystem = createTestFileSystem(), Platform = IOS) {
  const errorUtils = { getGlobalHandler: () => noop, setGlobalHandler: noop };
  const diagnostics = createDiagnostics({
    fileSystem,
    reactNative: { Platform },
    errorUtils,
    hermes: null,
    appVersion: '1.2.3',
  });
  const listener = vi.fn();
  diagnostics.watchErrors(listener);
  return { fileSystem, diagnostics, listener };
}

test('the first launch has an empty log', () => {
  expect(launchDiagnostics().diagnostics.readLog()).toBe('');
});

test('the next launch reads the appended lines', () => {
  const { fileSystem, diagnostics } = launchDiagnostics();
  diagnostics.appendLog('first\n');
  diagnostics.appendLog('second\n');
  expect(launchDiagnostics(fileSystem).diagnostics.readLog()).toBe('first\nsecond\n');
});

test('a replacement discards the earlier lines', () => {
  const { diagnostics } = launchDiagnostics();
  diagnostics.appendLog('first\nsecond\n');
  diagnostics.replaceLog('second\n');
  expect(diagnostics.readLog()).toBe('second\n');
});

test('a native crash is reported by the next launch only', () => {
  const fileSystem = createTestFileSystem();
  new fileSystem.File(fileSystem.Paths.document, 'crash.txt').write('NSRangeException');
  expect(launchDiagnostics(fileSystem).listener).toHaveBeenCalledWith(
    'previousLaunch.crash',
    'NSRangeException',
  );
  expect(launchDiagnostics(fileSystem).listener).not.toHaveBeenCalled();
});

test('an error that a service recovered from is reported', () => {
  const { listener } = launchDiagnostics();
  reportError('discovery', 'refused');
  expect(listener).toHaveBeenCalledWith('discovery', 'refused');
});

test.each([
  ['IRL Streaming 1.2.3, iOS 26.4', IOS],
  ['IRL Streaming 1.2.3, Android 16, Google Pixel 9', ANDROID],
])('the device is described as "%s"', (expected, platform) => {
  expect(launchDiagnostics(createTestFileSystem(), platform).diagnostics.describeDevice()).toBe(expected);
});
