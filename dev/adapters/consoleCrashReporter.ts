import type { CrashReporter } from '../../src/adapters/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  async sendReport({ origin, message, stack }) {
    console.error(`Crash report (${origin}): ${message}\n${stack}`);
  },
  // Reports are printed at once, so none is ever pending.
  sendPendingReport: async () => {},
};
