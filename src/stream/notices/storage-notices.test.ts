import { expect, test, vi } from 'vitest';
import { createTestStorage, launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';
import { listNoticeCodes } from '../../../test/stand-ins/notices';
import { createTestDatabaseDirectory, createTestSql } from '../../../test/stand-ins/sql';

test('a failed write is reported until it is saved', async () => {
  const { runtime, storage } = await launchTestApp();
  storage.sql.setReadOnly(true);
  await runtime.settings.update({ stereo: true });
  expect(listNoticeCodes(runtime)).toEqual(['saveFailing']);
  storage.sql.setReadOnly(false);
  await vi.advanceTimersByTimeAsync(2000);
  expect(listNoticeCodes(runtime)).toEqual([]);
});

test('a keychain that is locked at launch is reported', async () => {
  const { storage, runtime: firstRuntime } = await launchTestApp();
  await firstRuntime.remote.setEnabled(true);
  storage.secrets.setLocked(true);
  const { runtime } = await launchTestApp({ storage });
  expect(listNoticeCodes(runtime)).toEqual(['keychainLocked']);
});

test('lost data is reported until the user dismisses the notice', async () => {
  const firstApp = await launchTestApp();
  await firstApp.runtime.destinations.saveDestination(TEST_DESTINATION);
  const { runtime } = await launchTestApp({ storage: { ...firstApp.storage, sql: await createTestSql() } });
  expect(listNoticeCodes(runtime)).toEqual(['dataDamaged']);
  runtime.notices.runAction('dataDamaged');
  expect(listNoticeCodes(runtime)).toEqual([]);
});

test('a first launch reports no damage', async () => {
  const directory = await createTestDatabaseDirectory(new Uint8Array());
  const storage = { ...(await createTestStorage()), sql: await directory.openDatabase() };
  expect(listNoticeCodes((await launchTestApp({ storage })).runtime)).toEqual([]);
});
