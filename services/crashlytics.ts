import Constants from 'expo-constants';
import type { CrashReporter } from './crashes';

/** Firebase throws in a build without its Google services files, so it loads only with them. */
export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.crashlytics) return { report: console.error };

  // Asking for the instance is what installs its handlers for uncaught errors.
  const recorder = import('@react-native-firebase/crashlytics').then((firebase) => {
    const crashlytics = firebase.getCrashlytics();
    return (error: Error) => firebase.recordError(crashlytics, error);
  });
  return { report: (error) => void recorder.then((record) => record(error)) };
}
