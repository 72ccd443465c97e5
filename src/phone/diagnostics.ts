import { attempt } from 'es-toolkit';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DiagnosticsService } from '../services/diagnostics-service';
import { recoveredErrors } from './native/recovered-errors';
import { watchUncaughtErrors } from './uncaught-errors';

const logFile = new File(Paths.document, 'errors.log');
/** Written by the uncaught-exception handlers of Device.kt and HybridPhone.swift. */
const crashFile = new File(Paths.document, 'crash.txt');

function writeLog(text: string, append: boolean): void {
  if (!logFile.exists) logFile.create();
  logFile.write(text, { append });
}

export const diagnostics: DiagnosticsService = {
  readLog: () => (logFile.exists ? logFile.textSync() : ''),
  appendLog: (text) => writeLog(text, true),
  replaceLog: (text) => writeLog(text, false),
  watchErrors: (listener) => {
    recoveredErrors.on('error', listener);
    watchUncaughtErrors(ErrorUtils, HermesInternal, listener);
    attempt(() => {
      if (!crashFile.exists) return;
      listener('previousLaunch.crash', crashFile.textSync());
      crashFile.delete();
    });
  },
  describeDevice: () => {
    const system =
      Platform.OS === 'android'
        ? `Android ${Platform.constants.Release}, ${Platform.constants.Manufacturer} ${Platform.constants.Model}`
        : `iOS ${Platform.Version}`;
    return `IRL Streaming ${Constants.expoConfig?.version}, ${system}`;
  },
};
