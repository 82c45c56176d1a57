import { areThresholdsEqual } from '@tornante/core/history/thresholdHistory';

import type { StoredActivity } from '../activities/activityDocuments';
import {
  runActivityTransaction,
  type ActivityTransaction,
} from '../activities/activityTransaction';
import { analyzeActivity, getEffectiveThresholds } from '../activities/analyzeActivity';
import { readDocuments } from '../common/documents';
import type { UserIdentity } from '../common/users';
import { finishHistoryImport } from './historyVersion';
import { getLeaseExpiry } from './lease';
import {
  enqueueReanalysis,
  queryRemainingActivities,
  readRunningJob,
  writeJob,
} from './reanalysisJob';

const PAGE_SIZE = 25;
const MAX_PAGE_COUNT_PER_TASK = 20;

/** The cursor moves in the transaction that rewrites the page. Returns whether pages remain. */
async function reanalyzeNextPage(activities: ActivityTransaction): Promise<boolean> {
  const { transaction, user } = activities;
  const job = await readRunningJob(user.authSubject, transaction);
  if (!job) return false;

  const query = queryRemainingActivities(user.authSubject, job).limit(PAGE_SIZE);
  const page = await readDocuments<StoredActivity>(query, transaction);
  const outdated = page.filter(
    (stored) => !areThresholdsEqual(stored.thresholds, getEffectiveThresholds(user, stored)),
  );
  const streams = await Promise.all(outdated.map(({ id }) => activities.readStream(id)));
  for (const [index, stored] of outdated.entries()) {
    await activities.saveActivity(await analyzeActivity(user, stored, streams[index]), stored);
  }

  const lastOfFullPage = page.at(PAGE_SIZE - 1);
  writeJob(transaction, user.authSubject, {
    ...job,
    cursor: lastOfFullPage ? [lastOfFullPage.localDate, lastOfFullPage.id] : null,
    processedCount: job.processedCount + page.length,
    leaseExpiresAt: lastOfFullPage ? getLeaseExpiry() : null,
  });
  return lastOfFullPage !== undefined;
}

/** Continues the user's job from its cursor, and hands over to a new task before the timeout. */
export async function continueReanalysis(
  user: UserIdentity,
  maxPageCount = MAX_PAGE_COUNT_PER_TASK,
): Promise<void> {
  for (let pageCount = 0; pageCount < maxPageCount; pageCount++) {
    const hasMorePages = await runActivityTransaction(user, reanalyzeNextPage, {
      isSettlementDeferred: true,
    });
    if (!hasMorePages) return finishHistoryImport(user);
  }
  await enqueueReanalysis(user);
}
