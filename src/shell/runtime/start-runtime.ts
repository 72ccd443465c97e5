import { attemptAsync, once } from 'es-toolkit';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { createErrorLog } from '../../features/diagnostics/error-log';
import { createStartFailure, type StartFailure } from '../../features/diagnostics/start-failure';
import { openDatabase, openMemoryDatabase } from '../../lib/storage/open-database';
import type { Services } from '../../services/services';
import { showToast } from '../../ui/toast';
import { loadRuntime, type Runtime } from './runtime';

/** Exactly one member is set. */
export interface StartResult {
  runtime?: Runtime;
  failure?: StartFailure;
}

/** Starts the runtime once: Android mounts the app again when it recreates the activity during a stream. */
export const startRuntime = once(async (services: Services): Promise<StartResult> => {
  const errorLog = createErrorLog(services);
  services.diagnostics.watchErrors(errorLog.logError);

  const [databaseError, sql] = await attemptAsync(openDatabase);
  if (!sql) return { failure: createStartFailure(errorLog, databaseError, 'sql') };

  const [error, runtime] = await attemptAsync(() =>
    loadRuntime({
      ...services,
      errorLog,
      sql,
      openMemoryDatabase,
      showToast,
      createUuid: randomUUID,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    }),
  );
  return runtime ? { runtime } : { failure: createStartFailure(errorLog, error) };
});
