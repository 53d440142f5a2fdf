import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { type CrashReporter, DISABLED_CRASH_REPORTER, sanitizeError } from '../crashReports';

/** Starts reporting uncaught errors. A build without Firebase files has no app, and reports none. */
export function startCrashlytics(): CrashReporter {
  if (getApps().length === 0) return DISABLED_CRASH_REPORTER;

  // getCrashlytics installs a global handler that uploads each error's message as it is.
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(sanitizeError(error), isFatal),
  );

  return { recordError: (error) => recordError(crashlytics, error) };
}
