import { createNanoEvents } from 'nanoevents';

export const recoveredErrors = createNanoEvents<{ error: (source: string, error: unknown) => void }>();

/** Passes an error that a service does not return to its caller on to the error log. */
export function reportError(source: string, error: unknown): void {
  recoveredErrors.emit('error', source, error);
}
