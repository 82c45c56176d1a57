import type { CrashReport } from '@tornante/core/account/accountCallables';

export interface CrashReporter {
  sendReport(report: CrashReport): Promise<void>;
  /** Called after each sign-in, for a report that a fatal crash left unsent. */
  sendPendingReport(): Promise<void>;
}
