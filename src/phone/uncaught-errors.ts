import type { ErrorUtils } from 'react-native';

/** The part of `HermesInternal` that React Native itself uses, though only in debug builds. */
export interface RejectionTracker {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

function describeError(error: unknown): unknown {
  return error instanceof Error ? (error.stack ?? error) : error;
}

export function watchUncaughtErrors(
  errorUtils: ErrorUtils,
  hermes: RejectionTracker | null,
  listener: (source: string, error: unknown) => void,
): void {
  const defaultHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => {
    listener(isFatal ? 'crash' : 'uncaught', describeError(error));
    defaultHandler(error, isFatal);
  });
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => {
      listener('unhandledRejection', describeError(error));
      defaultHandler(error, false);
    },
  });
}
