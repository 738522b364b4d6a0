import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './services';

/** In a build without the Firebase files, the reporter discards everything. */
export function createCrashlyticsReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) return { setUserId: () => {}, recordError: () => {} };

  const { getCrashlytics, recordError, setUserId }: typeof Crashlytics =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws where Firebase is not linked.
    require('@react-native-firebase/crashlytics');
  // Creating the instance installs the library's handlers for uncaught errors and rejections.
  const crashlytics = getCrashlytics();
  return {
    // Crashlytics clears the id on an empty string.
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) => recordError(crashlytics, error),
  };
}
