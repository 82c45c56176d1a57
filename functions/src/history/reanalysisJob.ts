import { getUserDocumentPath } from '@tornante/core/paths';
import type { LocalDate } from '@tornante/core/time/localDate';
import {
  REANALYSIS_STATUS_ID,
  type ReanalysisStatus,
} from '@tornante/core/users/thresholdCallables';
import { FieldPath, type Query, type Transaction } from 'firebase-admin/firestore';

import { queryActivities } from '../activities/activityDocuments';
import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { enqueueTask } from '../common/tasks';
import type { UserIdentity } from '../common/users';
import { getLeaseExpiry, type Lease } from './lease';

export const REANALYSIS_JOB_ID = 'reanalysis';

/** `users/{uid}/serverState/reanalysis`. It walks the activities from the newest to the oldest. */
export interface ReanalysisJob extends Lease {
  /** Null for all history. */
  fromDate: LocalDate | null;
  /** The last activity that was processed. */
  cursor: [localDate: LocalDate, activityId: string] | null;
  processedCount: number;
  totalCount: number;
}

function getJobPath(uid: string): string {
  return getUserDocumentPath(uid, 'serverState', REANALYSIS_JOB_ID);
}

export async function readRunningJob(
  uid: string,
  transaction: Transaction,
): Promise<ReanalysisJob | null> {
  const job = await readDocument<ReanalysisJob>(getJobPath(uid), transaction);
  return job?.leaseExpiresAt ? job : null;
}

export function queryRemainingActivities(
  uid: string,
  { fromDate, cursor }: Pick<ReanalysisJob, 'fromDate' | 'cursor'>,
): Query {
  const query = queryActivities(uid)
    .where('localDate', '>=', fromDate ?? '')
    .orderBy('localDate', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  return cursor ? query.startAfter(...cursor) : query;
}

/** Writes the job and the status that the app shows. */
export function writeJob(transaction: Transaction, uid: string, job: ReanalysisJob): void {
  const status: ReanalysisStatus = {
    state: job.leaseExpiresAt ? 'running' : 'finished',
    processedCount: Math.min(job.processedCount, job.totalCount),
    totalCount: job.totalCount,
  };
  transaction.set(firestore.doc(getJobPath(uid)), job);
  transaction.set(firestore.doc(getUserDocumentPath(uid, 'status', REANALYSIS_STATUS_ID)), status);
}

/** A job from `fromDate` that also covers what an unfinished job had to, or null if it is empty. */
export async function planJob(
  transaction: Transaction,
  user: UserIdentity,
  fromDate: LocalDate | null,
): Promise<ReanalysisJob | null> {
  const runningJob = await readRunningJob(user.authSubject, transaction);
  const isRunningJobWider = runningJob && (runningJob.fromDate ?? '') < (fromDate ?? '');
  const range = { fromDate: isRunningJobWider ? runningJob.fromDate : fromDate, cursor: null };
  const countQuery = queryRemainingActivities(user.authSubject, range).count();
  const totalCount = (await transaction.get(countQuery)).data().count;
  if (totalCount === 0) return null;
  return {
    ...range,
    userId: user.id,
    leaseExpiresAt: getLeaseExpiry(),
    processedCount: 0,
    totalCount,
  };
}

export function enqueueReanalysis({ id, authSubject }: UserIdentity): Promise<void> {
  return enqueueTask('reanalyzeActivities', { id, authSubject } satisfies UserIdentity);
}
