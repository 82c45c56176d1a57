import { applyThresholdChanges, differsBeforeDate } from '@tornante/core/history/thresholdHistory';
import { getUserPath } from '@tornante/core/paths';
import type { UPDATE_THRESHOLDS } from '@tornante/core/users/thresholdCallables';
import type { z } from 'zod';

import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';
import { enqueueReanalysis, planJob, writeJob } from './reanalysisJob';

/** Stores dated thresholds, and re-analyses the activities whose thresholds changed with them. */
export async function changeThresholds(
  user: UserIdentity,
  { changes, today, appliesTo }: z.output<typeof UPDATE_THRESHOLDS.requestSchema>,
): Promise<void> {
  const hasJob = await runUserTransaction(user, async (transaction, currentUser) => {
    const effectiveDate = appliesTo === 'fromToday' ? today : null;
    const thresholdHistory = applyThresholdChanges(currentUser, changes, effectiveDate);
    const isRetroactive = !effectiveDate || differsBeforeDate(currentUser, thresholdHistory, today);
    const job = await planJob(transaction, user, isRetroactive ? null : today);

    transaction.update(firestore.doc(getUserPath(user.authSubject)), { ...thresholdHistory });
    if (job) writeJob(transaction, user.authSubject, job);
    return job !== null;
  });
  if (hasJob) await enqueueReanalysis(user);
}
