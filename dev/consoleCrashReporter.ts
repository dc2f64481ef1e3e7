import type { CrashReporter } from '../src/services/AppServices';

export const consoleCrashReporter: CrashReporter = {
  async reportError(error) {
    console.error('Crash report:', error);
  },
};
