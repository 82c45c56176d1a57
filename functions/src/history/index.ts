import { UPDATE_THRESHOLDS } from '@tornante/core/users/thresholdCallables';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { createUserCallable } from '../common/callables';
import { EVENT_PUBLISHER_OPTIONS, STREAM_READER_OPTIONS } from '../common/runtimeOptions';
import { ignoreDeletedUser, type UserIdentity } from '../common/users';
import { resumeExpiredLeases } from './expiredLeases';
import { getHistoryVersionPath, type HistoryVersion } from './historyVersion';
import { continueReanalysis } from './reanalysis';
import { recomputeHistory } from './recompute';
import { changeThresholds } from './thresholds';

export const onHistoryVersionWritten = onDocumentWritten(
  { ...EVENT_PUBLISHER_OPTIONS, document: getHistoryVersionPath('{uid}'), retry: true },
  async ({ data, params }) => {
    const change = data?.after.data() as HistoryVersion | undefined;
    if (change) await recomputeHistory(params.uid, change, data?.after.updateTime?.toDate());
  },
);

export const updateThresholds = createUserCallable(
  UPDATE_THRESHOLDS,
  { rateLimit: { maxCallCount: 60, windowSec: 3600 } },
  changeThresholds,
);

export const reanalyzeActivities = onTaskDispatched<UserIdentity>(
  {
    ...STREAM_READER_OPTIONS,
    timeoutSeconds: 540,
    retryConfig: { maxAttempts: 5, minBackoffSeconds: 5 },
  },
  ({ data }) => ignoreDeletedUser(continueReanalysis(data)),
);

export const resumeHistoryWork = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 840 },
  () => resumeExpiredLeases(new Date()),
);
