import { getRandomValues, randomUUID } from 'expo-crypto';
import { openDatabase } from '../../lib/storage/open-database';
import type { Services } from '../../services/services';
import { showToast } from '../../ui/toast';
import { loadRuntime, type Runtime } from './runtime';

let runtimePromise: Promise<Runtime> | undefined;

/** Starts the runtime once: Android mounts the app again when it recreates the activity during a stream. */
export function startRuntime(services: Services): Promise<Runtime> {
  runtimePromise ??= openDatabase().then((sql) =>
    loadRuntime({
      ...services,
      sql,
      showToast,
      createUuid: randomUUID,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    }),
  );
  return runtimePromise;
}
