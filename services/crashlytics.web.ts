import type { CrashReporter } from './crashes';

/** Crashlytics has no web version, so the browser's console gets the report. */
export function createCrashReporter(): CrashReporter {
  return { report: console.error };
}
