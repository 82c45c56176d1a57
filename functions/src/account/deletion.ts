import type { DeletionRequest } from '@tornante/core/account/deletionRequest';
import { getDocumentPath, getUserPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import type { User } from '@tornante/core/users/user';
import { differenceInDays } from 'date-fns';

import { deleteDocuments, readDocument } from '../common/documents';
import { publishEvent } from '../common/domainEvents';
import { firebaseApp, firestore } from '../common/firebaseApp';
import { enqueueTask } from '../common/tasks';
import { readUser, runUserTransaction } from '../common/users';

/** Leaves the daily job two more attempts before the 30 days that the user was promised. */
const REQUEST_RETENTION_DAYS = 27;

export interface EraseTask {
  uid: string;
}

function getRequestPath(uid: string): string {
  return getDocumentPath(SERVER_COLLECTIONS.deletionRequests, uid);
}

export function readDeletionRequest(uid: string): Promise<DeletionRequest | null> {
  return readDocument<DeletionRequest>(getRequestPath(uid));
}

export async function isErasing(uid: string): Promise<boolean> {
  return (await readDeletionRequest(uid))?.state === 'erasing';
}

/** Deletes the profile, which stops all running work for the user, and queues the erase. */
export async function requestDeletion(user: User): Promise<void> {
  const uid = user.authSubject;
  await runUserTransaction(user, async (transaction, currentUser) => {
    const earlierRequest = await readDocument<DeletionRequest>(getRequestPath(uid), transaction);
    // A profile that has never asked the coach inherits the count of the deleted one.
    const { coachQuestionsThisMonth, coachQuestionMonth } =
      currentUser.coachQuestionMonth === null && earlierRequest ? earlierRequest : currentUser;
    const request: DeletionRequest = {
      state: 'erasing',
      requestedAt: new Date().toISOString(),
      coachQuestionsThisMonth,
      coachQuestionMonth,
    };
    transaction.set(firestore.doc(getRequestPath(uid)), request);
    transaction.delete(firestore.doc(getUserPath(uid)));
  });
  await enqueueTask('eraseUserData', { uid } satisfies EraseTask);
}

/** Erases every document of and about the user. Safe to repeat after a failure at any point. */
export async function eraseUser(uid: string): Promise<void> {
  if (!(await isErasing(uid))) return;
  await publishEvent('userErasing', { uid });
  // A repeated delivery that finished first may have let the user start again.
  if (!(await isErasing(uid))) return;
  await firestore.recursiveDelete(firestore.doc(getUserPath(uid)));
  await deleteDocuments(
    firestore.collection(SERVER_COLLECTIONS.rateCounters).where('uid', '==', uid),
  );
  await firestore.doc(getRequestPath(uid)).update({ state: 'erased' });
}

async function removeExpiredRequest(uid: string): Promise<void> {
  if (!(await readUser(uid))) {
    const { getAuth } = await import('firebase-admin/auth');
    // Unlike deleteUser, deleteUsers accepts a uid that an earlier attempt has deleted.
    const { errors } = await getAuth(firebaseApp).deleteUsers([uid]);
    if (errors.length > 0)
      throw new Error(`Deleting uid ${uid} failed: ${errors[0].error.message}`);
  }
  await firestore.doc(getRequestPath(uid)).delete();
}

/** Queues unfinished erases again, and removes the requests and sign-ins whose retention is over. */
export async function processDeletionRequests(now: Date): Promise<void> {
  const requests = await firestore.collection(SERVER_COLLECTIONS.deletionRequests).get();
  for (const document of requests.docs) {
    const { state, requestedAt } = document.data() as DeletionRequest;
    if (state === 'erasing') {
      await enqueueTask('eraseUserData', { uid: document.id } satisfies EraseTask);
    } else if (differenceInDays(now, requestedAt) >= REQUEST_RETENTION_DAYS) {
      await removeExpiredRequest(document.id);
    }
  }
}
