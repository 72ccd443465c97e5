/** The file calls are synchronous, so a line outlives a crash in the next instant. Each throws if it fails. */
export interface DiagnosticsService {
  /** Empty if there is no log. */
  readLog(): string;
  appendLog(text: string): void;
  replaceLog(text: string): void;
  /**
   * Reports the errors that reach no caller: uncaught ones, those that a service recovers from, and the
   * native exception that ended the previous launch.
   */
  watchErrors(listener: (source: string, error: unknown) => void): void;
  /** The app's version, the system and the model. Nothing in it identifies the owner. */
  describeDevice(): string;
}
