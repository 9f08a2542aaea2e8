import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

export function createCrashReporter(): CrashReporter {
  // A build without Firebase files has no default app. getCrashlytics installs the global handlers.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    recordError(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
}
