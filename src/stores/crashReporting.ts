import {
  MAX_CRASH_MESSAGE_LENGTH,
  MAX_CRASH_STACK_LENGTH,
  type CrashReport,
} from '@tornante/core/account/accountCallables';
import { scrubCrashText } from '@tornante/core/account/crashScrubbing';
import { AppError } from '@tornante/core/api/AppError';
import { Platform } from 'react-native';

import { getAdapters } from '../adapters/adapters';
import { APP_VERSION } from '../config/appVersion';

/** A report that cannot be sent must not raise another report. */
function logDeliveryFailure(error: unknown): void {
  console.warn('The crash report was not sent', error);
}

/** Never rejects. */
export async function reportCrash(
  thrown: unknown,
  origin: CrashReport['origin'],
  isFatal = false,
): Promise<void> {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  try {
    await getAdapters().crashReporter.sendReport({
      origin,
      isFatal,
      message: scrubCrashText(`${error.name}: ${error.message}`, MAX_CRASH_MESSAGE_LENGTH),
      stack: scrubCrashText(error.stack ?? '', MAX_CRASH_STACK_LENGTH),
      platform: Platform.OS,
      appVersion: APP_VERSION,
    });
  } catch (deliveryError) {
    logDeliveryFailure(deliveryError);
  }
}

/** Reports a caught error unless it is an expected failure. */
export function reportIfUnexpected(error: unknown): void {
  if (!(error instanceof AppError)) void reportCrash(error, 'action');
}

export function sendPendingCrashReport(): void {
  getAdapters().crashReporter.sendPendingReport().catch(logDeliveryFailure);
}
