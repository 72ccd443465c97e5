import { memoize } from 'es-toolkit';
import type { SecretStore } from '../../lib/storage/secret-vault';
import type { Sql } from '../../lib/storage/sql';
import type { Services } from '../../services/services';
import type { ErrorLog } from './error-log';

type LoggedServices = Omit<Services, 'clock' | 'core' | 'diagnostics' | 'views'> & { sql: Sql };

const serviceNamesByError = new WeakMap<Error, string>();

/** The member of `LoggedServices` that threw `error`, if any did. */
export function getFailedServiceName(error: unknown): string | undefined {
  return error instanceof Error ? serviceNamesByError.get(error) : undefined;
}

/** Logs what each method throws or rejects with. Its caller still gets the same result or error. */
function logFailures<Service extends object>(errorLog: ErrorLog, name: string, service: Service): Service {
  const wrapMethod = memoize((methodName: string | symbol) => {
    function logFailure(error: unknown): void {
      if (error instanceof Error) serviceNamesByError.set(error, name);
      errorLog.logError(`${name}.${String(methodName)}`, error);
    }

    return (...parameters: unknown[]): unknown => {
      try {
        const result = Reflect.apply(Reflect.get(service, methodName) as () => unknown, service, parameters);
        if (result instanceof Promise) result.catch(logFailure);
        return result;
      } catch (error) {
        logFailure(error);
        throw error;
      }
    };
  });
  return new Proxy(service, {
    get: (_, key) => {
      const member = Reflect.get(service, key);
      return typeof member === 'function' ? wrapMethod(key) : member;
    },
  });
}

/** Every secret passes through the keychain, so the log learns it there. */
function registerSecrets(errorLog: ErrorLog, secrets: SecretStore): SecretStore {
  return {
    getSecret: async (key) => {
      const value = await secrets.getSecret(key);
      if (value) errorLog.addSecret(value);
      return value;
    },
    setSecret: (key, value) => {
      errorLog.addSecret(value);
      return secrets.setSecret(key, value);
    },
    deleteSecret: (key) => secrets.deleteSecret(key),
    listKeys: () => secrets.listKeys(),
  };
}

/** With these, a feature that recovers from a failed call need not log it. */
export function createLoggedServices<All extends LoggedServices>(services: All, errorLog: ErrorLog): All {
  const loggedServices: LoggedServices = {
    backupFiles: logFailures(errorLog, 'backupFiles', services.backupFiles),
    cameras: logFailures(errorLog, 'cameras', services.cameras),
    device: logFailures(errorLog, 'device', services.device),
    discovery: logFailures(errorLog, 'discovery', services.discovery),
    markerFiles: {
      ...logFailures(errorLog, 'markerFiles', services.markerFiles),
      // Hiding deletes its marker without checking that it exists, so this fails routinely.
      deleteFile: (name) => services.markerFiles.deleteFile(name),
    },
    network: logFailures(errorLog, 'network', services.network),
    permissions: logFailures(errorLog, 'permissions', services.permissions),
    recordingFiles: logFailures(errorLog, 'recordingFiles', services.recordingFiles),
    secrets: logFailures(errorLog, 'secrets', registerSecrets(errorLog, services.secrets)),
    speechEngine: logFailures(errorLog, 'speechEngine', services.speechEngine),
    sql: logFailures(errorLog, 'sql', services.sql),
    system: logFailures(errorLog, 'system', services.system),
  };
  return { ...services, ...loggedServices };
}
