import type { UserCollection } from '@tornante/core/paths';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { processDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { getOwnerUid, ignoreDeletedUser, type UserIdentity } from '../common/users';
import { finishHistoryImport, HISTORY_VERSION_ID } from './historyVersion';
import type { Lease } from './lease';
import { enqueueReanalysis, REANALYSIS_JOB_ID } from './reanalysisJob';

const RESUME_CONCURRENCY = 10;

async function resumeLease(document: QueryDocumentSnapshot): Promise<void> {
  const { userId } = document.data() as Lease;
  const user: UserIdentity = { id: userId, authSubject: getOwnerUid(document.ref) };
  if (document.id === HISTORY_VERSION_ID) await ignoreDeletedUser(finishHistoryImport(user));
  if (document.id === REANALYSIS_JOB_ID) await enqueueReanalysis(user);
}

/** Settles the history imports and restarts the re-analyses whose worker has stopped. */
export function resumeExpiredLeases(now: Date): Promise<void> {
  const query = firestore
    .collectionGroup('serverState' satisfies UserCollection)
    .where('leaseExpiresAt', '<', now.toISOString());
  return processDocuments(query, RESUME_CONCURRENCY, resumeLease);
}
