import { statfs } from 'node:fs/promises';
import type { CoreCommand, CoreEvent } from 'stream-engine';
import type { Store } from '../../src/lib/state/store';
import type { Environment } from '../environment/environment';

/** More than any disk holds. */
const UNAVAILABLE_BYTES = 2 ** 50;

export interface EmulatedDisk {
  mapCommand(command: CoreCommand): CoreCommand;
  mapEvent(event: CoreEvent): CoreEvent;
  close(): void;
}

export async function getFreeBytes(environment: Environment, directory: string): Promise<number> {
  if (environment.isDiskNearlyFull) return 0;
  const { bavail, bsize } = await statfs(directory);
  return bavail * bsize;
}

/**
 * Emulates `isDiskNearlyFull` without filling a disk. A new recording fails the core's own free-space
 * check. A running one is stopped from here, and its event gets the reason that the core would give.
 */
export function emulateDisk(
  environment: Store<Environment>,
  sendCommand: (command: CoreCommand) => void,
): EmulatedDisk {
  const isNearlyFull = (): boolean => environment.getState().isDiskNearlyFull;
  let recordingOutputId: number | undefined;
  return {
    mapCommand: (command) => {
      if (command.type !== 'startOutput' || command.kind !== 'recording') return command;
      recordingOutputId = command.outputId;
      return isNearlyFull() ? { ...command, minFreeBytes: UNAVAILABLE_BYTES } : command;
    },
    mapEvent: (event) =>
      event.type === 'recordingStopped' && event.reason === 'requested' && isNearlyFull()
        ? { ...event, reason: 'lowDiskSpace' }
        : event,
    close: environment.subscribe((state, previous) => {
      const hasFilled = state.isDiskNearlyFull && !previous.isDiskNearlyFull;
      if (hasFilled && recordingOutputId !== undefined)
        sendCommand({ type: 'stopOutput', outputId: recordingOutputId });
    }),
  };
}
