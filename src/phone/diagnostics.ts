import { attempt } from 'es-toolkit';
import type { Platform } from 'react-native';
import type { DiagnosticsService } from '../services/diagnostics-service';
import type { PhoneLibraries } from './libraries/phone-libraries';
import { recoveredErrors } from './native/recovered-errors';
import { watchUncaughtErrors } from './uncaught-errors';

function describeSystem(platform: Platform): string {
  if (platform.OS !== 'android') return `iOS ${platform.Version}`;
  const { Release, Manufacturer, Model } = platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}

export function createDiagnostics(libraries: PhoneLibraries): DiagnosticsService {
  const { File, Paths } = libraries.fileSystem;
  const logFile = new File(Paths.document, 'errors.log');
  /** Written by the uncaught-exception handlers of Device.kt and HybridPhone.swift. */
  const crashFile = new File(Paths.document, 'crash.txt');

  function writeLog(text: string, append: boolean): void {
    if (!logFile.exists) logFile.create();
    logFile.write(text, { append });
  }

  return {
    readLog: () => (logFile.exists ? logFile.textSync() : ''),
    appendLog: (text) => writeLog(text, true),
    replaceLog: (text) => writeLog(text, false),
    watchErrors: (listener) => {
      recoveredErrors.on('error', listener);
      watchUncaughtErrors(libraries.errorUtils, libraries.hermes, listener);
      attempt(() => {
        if (!crashFile.exists) return;
        listener('previousLaunch.crash', crashFile.textSync());
        crashFile.delete();
      });
    },
    describeDevice: () =>
      `IRL Streaming ${libraries.appVersion}, ${describeSystem(libraries.reactNative.Platform)}`,
  };
}
