import { NewerSchemaError } from '../../lib/storage/migrations';
import { DamagedStorageError } from '../../lib/storage/recover-database';
import type { ErrorLog } from './error-log';
import { getFailedServiceName } from './logged-services';

/** From SQLite, from POSIX and from Foundation. */
const DISK_FULL_MESSAGE = /disk is full|no space left|ENOSPC|out of space/i;

export const START_FAILURES = {
  newerData: {
    title: 'Your data is from a newer version',
    message: 'Update the app to open it. Nothing was changed.',
  },
  storageFull: {
    title: 'The phone’s storage is full',
    message: 'Free some space, then restart the app. Nothing was lost.',
  },
  storageDamaged: {
    title: 'The phone’s storage keeps damaging your data',
    message:
      'Restart the phone. If this stays, reinstall the app, which deletes its settings and recordings.',
  },
  database: {
    title: 'Your saved data could not be opened',
    message: 'Nothing was changed. Check that the phone has free space, then restart it.',
  },
  permissions: {
    title: 'The app’s permissions could not be read',
    message: 'Restart the app. If this stays, share the error log with us.',
  },
  engine: {
    title: 'The camera and streaming engine did not start',
    message: 'Restart the phone. If this stays, share the error log with us.',
  },
  unexpected: {
    title: 'The app hit an error while starting',
    message: 'Your data is safe. Restart the app. If this stays, share the error log with us.',
  },
};

type StartFailureCause = keyof typeof START_FAILURES;

export interface StartFailure {
  cause: StartFailureCause;
  errorText: string;
  errorLog: ErrorLog;
}

const CAUSES_BY_SERVICE: Record<string, StartFailureCause> = {
  cameras: 'engine',
  device: 'engine',
  permissions: 'permissions',
  sql: 'database',
};

function getCause(error: unknown, serviceName = ''): StartFailureCause {
  if (error instanceof NewerSchemaError) return 'newerData';
  if (error instanceof DamagedStorageError) return 'storageDamaged';
  if (DISK_FULL_MESSAGE.test(String(error))) return 'storageFull';
  return CAUSES_BY_SERVICE[serviceName] ?? 'unexpected';
}

/** Also logs `error`. */
export function createStartFailure(
  errorLog: ErrorLog,
  error: unknown,
  serviceName = getFailedServiceName(error),
): StartFailure {
  errorLog.logError('start', error instanceof Error ? (error.stack ?? error) : error);
  return { cause: getCause(error, serviceName), errorText: errorLog.redactText(String(error)), errorLog };
}
