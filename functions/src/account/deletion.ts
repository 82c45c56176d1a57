import type { DeletionRequest } from '@tornante/core/account/deletionRequest';
import { getDocumentPath, getUserPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import type { User } from '@tornante/core/users/user';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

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

function getDeletionRequestPath(uid: string): string {
  return getDocumentPath(SERVER_COLLECTIONS.deletionRequests, uid);
}

function readDeletionRequest(
  uid: string,
  transaction?: Transaction,
): Promise<DeletionRequest | null> {
  return readDocument<DeletionRequest>(getDeletionRequestPath(uid), transaction);
}

/** A profile that has never asked the coach inherits the count of the one that the user deleted. */
export async function readCoachCounter(
  user: User,
  transaction?: Transaction,
): Promise<Pick<User, 'coachQuestionMonth' | 'coachQuestionsThisMonth'>> {
  if (user.coachQuestionMonth !== null) return user;
  return (await readDeletionRequest(user.authSubject, transaction)) ?? user;
}

export async function isErasing(uid: string): Promise<boolean> {
  return (await readDeletionRequest(uid))?.state === 'erasing';
}

function enqueueErase(uid: string): Promise<void> {
  return enqueueTask('eraseUserData', { uid } satisfies EraseTask);
}

/** Deletes the profile, which stops all running work for the user, and queues the erase. */
export async function requestDeletion(user: User): Promise<void> {
  const uid = user.authSubject;
  await runUserTransaction(user, async (transaction, currentUser) => {
    const { coachQuestionsThisMonth, coachQuestionMonth } = await readCoachCounter(
      currentUser,
      transaction,
    );
    const request: DeletionRequest = {
      state: 'erasing',
      requestedAt: new Date().toISOString(),
      coachQuestionsThisMonth,
      coachQuestionMonth,
    };
    transaction.set(firestore.doc(getDeletionRequestPath(uid)), request);
    transaction.delete(firestore.doc(getUserPath(uid)));
  });
  await enqueueErase(uid);
}

/** Erases every document of and about the user. Safe to repeat after a failure at any point. */
export async function eraseUser(uid: string): Promise<void> {
  if (!(await isErasing(uid))) return;
  await publishEvent('userErasing', { uid });
  // A repeated delivery that finished first may have let the user start again.
  if (!(await isErasing(uid))) return;
  for (const collection of await firestore.doc(getUserPath(uid)).listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await deleteDocuments(
    firestore.collection(SERVER_COLLECTIONS.rateCounters).where('uid', '==', uid),
  );
  await firestore.doc(getDeletionRequestPath(uid)).update({ state: 'erased' });
}

async function deleteAuthRecord(uid: string): Promise<void> {
  const { FirebaseAuthError, getAuth } = await import('firebase-admin/auth');
  try {
    await getAuth(firebaseApp).deleteUser(uid);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

async function processDeletionRequest(
  uid: string,
  { state, requestedAt }: DeletionRequest,
  now: Date,
): Promise<void> {
  if (state === 'erasing') return enqueueErase(uid);
  if (differenceInDays(now, requestedAt) < REQUEST_RETENTION_DAYS) return;
  if (!(await readUser(uid))) await deleteAuthRecord(uid);
  await firestore.doc(getDeletionRequestPath(uid)).delete();
}

/** Queues unfinished erases again, and removes the requests and sign-ins whose retention is over. */
export async function processDeletionRequests(now: Date): Promise<void> {
  const requests = await firestore.collection(SERVER_COLLECTIONS.deletionRequests).get();
  await pMap(
    requests.docs,
    (request) => processDeletionRequest(request.id, request.data() as DeletionRequest, now),
    // One at a time, because Firebase Auth limits deletions to 10 a second.
    { concurrency: 1, stopOnError: false },
  );
}
