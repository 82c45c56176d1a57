import type { DeletionRequest } from '@tornante/core/account/deletionRequest';
import { getDocumentPath, getUserPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import type { User } from '@tornante/core/users/user';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Transaction } from 'firebase-admin/firestore';

import {
  CONTENDED_TRANSACTION_OPTIONS,
  deleteDocuments,
  processDocuments,
  readDocument,
} from '../common/documents';
import { publishEvent } from '../common/domainEvents';
import { firebaseApp, firestore } from '../common/firebaseApp';
import { enqueueRecordedTask, recordTask } from '../common/taskOutbox';
import { enqueueTask } from '../common/tasks';
import { readUser } from '../common/users';

/** Leaves the daily job two more attempts before the 30 days that the user was promised. */
const REQUEST_RETENTION_DAYS = 27;
const ERASE_FUNCTION_NAME = 'eraseUserData';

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

/**
 * Deletes the profile, which stops all running work for the user, and queues the erase. Without a
 * profile it does nothing, so a repeated request succeeds.
 */
export async function requestDeletion(uid: string): Promise<void> {
  const erase = await firestore.runTransaction(async (transaction) => {
    const user = await readUser(uid, transaction);
    if (!user) return null;
    const counter = await readCoachCounter(user, transaction);
    const request: DeletionRequest = {
      state: 'erasing',
      requestedAt: new Date().toISOString(),
      coachQuestionsThisMonth: counter.coachQuestionsThisMonth,
      coachQuestionMonth: counter.coachQuestionMonth,
    };
    transaction.set(firestore.doc(getDeletionRequestPath(uid)), request);
    transaction.delete(firestore.doc(getUserPath(uid)));
    return recordTask(transaction, ERASE_FUNCTION_NAME, { uid } satisfies EraseTask);
  }, CONTENDED_TRANSACTION_OPTIONS);
  if (erase) await enqueueRecordedTask(erase);
}

/** Erases every document of and about the user. Safe to repeat after a failure at any point. */
export async function eraseUser(uid: string): Promise<void> {
  if (!(await isErasing(uid))) return;
  await publishEvent('userErasing', { uid });
  for (const collection of await firestore.doc(getUserPath(uid)).listCollections()) {
    // A repeated delivery that finished first may have let the user start again.
    if (!(await isErasing(uid))) return;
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
  if (state === 'erasing') return enqueueTask(ERASE_FUNCTION_NAME, { uid } satisfies EraseTask);
  if (differenceInDays(now, requestedAt) < REQUEST_RETENTION_DAYS) return;
  if (!(await readUser(uid))) await deleteAuthRecord(uid);
  await firestore.doc(getDeletionRequestPath(uid)).delete();
}

/** Queues unfinished erases again, and removes the requests and sign-ins whose retention is over. */
export function processDeletionRequests(now: Date): Promise<void> {
  // One at a time, because Firebase Auth limits deletions to 10 a second.
  return processDocuments(firestore.collection(SERVER_COLLECTIONS.deletionRequests), 1, (request) =>
    processDeletionRequest(request.id, request.data() as DeletionRequest, now),
  );
}
