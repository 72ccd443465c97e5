import { expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp } from '../../../test/stand-ins/app';
import { createTestDevice, DUAL_CAMERA_PHONE } from '../../../test/stand-ins/device';
import { createTestDiagnostics } from '../../../test/stand-ins/diagnostics';
import { createTestSql } from '../../../test/stand-ins/sql';
import { openIntactDatabase } from '../../lib/storage/recover-database';
import { createErrorLog } from './error-log';
import { createStartFailure } from './start-failure';

function getFailureCause(launch) {
  const errorLog = createErrorLog({ clock: { getTimeMs: () => 0 }, diagnostics: createTestDiagnostics() });
  return launch.then(
    () => 'none',
    (error) => createStartFailure(errorLog, error).cause,
  );
}

test('a database from a newer release asks for an update', async () => {
  const storage = await createTestStorage();
  await storage.sql.executeScript('PRAGMA user_version = 99');
  expect(await getFailureCause(launchTestApp({ storage }))).toBe('newerData');
});

test.each([
  ['database or disk is full', 'storageFull'],
  ['database is locked', 'database'],
])('a read that fails with "%s" gives %s', async (message, expected) => {
  const storage = await createTestStorage();
  vi.spyOn(storage.sql, 'executeQuery').mockRejectedValue(new Error(message));
  expect(await getFailureCause(launchTestApp({ storage }))).toBe(expected);
});

test('storage that damages every file is named', async () => {
  const openDamagedFile = () => createTestSql(new Uint8Array(4096).fill(7));
  expect(await getFailureCause(openIntactDatabase(openDamagedFile))).toBe('storageDamaged');
});

test('a device layer that throws is not blamed on the saved data', async () => {
  const testDevice = createTestDevice(DUAL_CAMERA_PHONE);
  testDevice.device.setListener = () => {
    throw new Error('eglCreateContext failed');
  };
  expect(await getFailureCause(launchTestApp({ testDevice }))).toBe('engine');
});

test('an error of no service is unexpected', async () => {
  expect(await getFailureCause(Promise.reject(new TypeError('undefined is not a function')))).toBe(
    'unexpected',
  );
});
