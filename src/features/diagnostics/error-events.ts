import type { CoreClient, DeviceEvents } from 'stream-engine';
import { type ReadonlyStore, watchDerived } from '../../lib/state/store';
import type { Notices } from '../../stream/notices/notices';
import type { ErrorLog } from './error-log';

interface Dependencies {
  core: CoreClient;
  deviceEvents: DeviceEvents;
  errorLog: ErrorLog;
}

/** Logs the failures that the core and the device layer report as events. */
export function logErrorEvents({ core, deviceEvents, errorLog: { logError } }: Dependencies): void {
  deviceEvents.on('onEncoderError', (message) => logError('encoder', message));
  deviceEvents.on('onMicrophoneError', (message) => logError('microphone', message));
  deviceEvents.on('onRecoveredError', (message) => logError('device', message));
  deviceEvents.on('onWebLayerStatus', (id, status, httpStatus) => {
    if (status !== 'loaded') logError('webLayer', `${id} ${status}, httpStatus ${httpStatus}`);
  });

  core.on('commandRejected', ({ message }) => logError('core.commandRejected', message));
  core.on('disconnected', ({ cause }) => logError('core.disconnected', cause));
  core.on('tracksChanged', ({ stalledTracks }) => {
    if (stalledTracks.length > 0) logError('core.stalledTracks', stalledTracks.join());
  });
  for (const type of ['panelFailed', 'moblinkFailed', 'tunnelFailed', 'recordingStopped'] as const) {
    core.on(type, ({ reason }) => {
      if (reason !== 'requested') logError(`core.${type}`, reason);
    });
  }
}

/** Covers faults that raise no error, such as a stalled camera. A notice's text may name people, so it is left out. */
export function logNotices({ errorLog, notices }: { errorLog: ErrorLog; notices: Notices }): void {
  notices.events.on('started', ({ alert, code, severity }) => {
    if (severity === 'error' || (severity === 'warning' && alert)) errorLog.logError('notice', code);
  });
}

/** A destination's URL does not pass through the keychain, but its host name may be that of the streamer's home. */
export function redactDestinations(errorLog: ErrorLog, destinations: ReadonlyStore<{ url: string }[]>): void {
  watchDerived(destinations.getState, (list) => {
    for (const { url } of list) errorLog.addSecret(url);
  });
}
