import type { UserCollection } from '@tornante/core/paths';
import pMap from 'p-map';

import { firestore } from '../common/firebaseApp';
import { ignoreDeletedUser, type UserIdentity } from '../common/users';
import { finishHistoryImport, HISTORY_VERSION_ID } from './historyVersion';
import type { Lease } from './lease';
import { enqueueReanalysis, REANALYSIS_JOB_ID } from './reanalysisJob';

const RESUME_CONCURRENCY = 10;

/** Settles the history imports and restarts the re-analyses whose worker has stopped. */
export async function resumeExpiredLeases(now: Date): Promise<void> {
  const expired = await firestore
    .collectionGroup('serverState' satisfies UserCollection)
    .where('leaseExpiresAt', '<', now.toISOString())
    .get();
  await pMap(
    expired.docs,
    async (document) => {
      const [, uid] = document.ref.path.split('/');
      const user: UserIdentity = { id: (document.data() as Lease).userId, authSubject: uid };
      if (document.id === HISTORY_VERSION_ID) await ignoreDeletedUser(finishHistoryImport(user));
      if (document.id === REANALYSIS_JOB_ID) await enqueueReanalysis(user);
    },
    { concurrency: RESUME_CONCURRENCY, stopOnError: false },
  );
}
