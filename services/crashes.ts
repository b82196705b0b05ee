export interface CrashReporter {
  report(error: Error): void;
}
