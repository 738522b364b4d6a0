import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './services';

// Creating the instance installs the library's handlers for uncaught errors and rejections.
const crashlytics = getCrashlytics();

export const crashlyticsReporter: CrashReporter = {
  // Crashlytics clears the id on an empty string.
  setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
  recordError: (error) => recordError(crashlytics, error),
};
