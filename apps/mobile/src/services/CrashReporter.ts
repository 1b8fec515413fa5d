export interface CrashReporter {
  /** Sends the error's type and stack trace. Its message is removed, since it may quote user content. */
  reportError(error: unknown): void;
}
