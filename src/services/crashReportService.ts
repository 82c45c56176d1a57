import AsyncStorage from '@react-native-async-storage/async-storage';
import { crashReportSchema, REPORT_CRASH } from '@tornante/core/account/accountCallables';

import type { CrashReporter } from '../adapters/crashReporter';
import { callFunction } from './callFunction';

const PENDING_REPORT_KEY = 'pendingCrashReport';

/** Sends reports to the `reportCrash` function. A fatal one is stored and sent at the next start. */
export const callableCrashReporter: CrashReporter = {
  async sendReport(report) {
    if (report.isFatal) await AsyncStorage.setItem(PENDING_REPORT_KEY, JSON.stringify(report));
    else await callFunction(REPORT_CRASH, report);
  },

  async sendPendingReport() {
    const text = await AsyncStorage.getItem(PENDING_REPORT_KEY);
    if (text === null) return;
    await callFunction(REPORT_CRASH, crashReportSchema.parse(JSON.parse(text)));
    await AsyncStorage.removeItem(PENDING_REPORT_KEY);
  },
};
