import type { CrashReporter } from '@/platform/services';

export const consoleCrashReporter: CrashReporter = {
  setUserId: () => {},
  recordError: (error) => console.warn('Crash report:', error),
};
