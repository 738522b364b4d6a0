import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './services';

/** In a build without the Firebase files, the reporter discards everything. */
export function createCrashlyticsReporter(): CrashReporter {
  if (getApps().length === 0) return { setUserId: () => {}, recordError: () => {} };

  // Creating the instance installs the library's handlers for uncaught errors and rejections.
  const crashlytics = getCrashlytics();
  return {
    // Crashlytics clears the id on an empty string.
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) => recordError(crashlytics, error),
  };
}
