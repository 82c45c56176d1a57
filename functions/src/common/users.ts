import { AppError, hasErrorCode } from '@tornante/core/api/AppError';
import { getUserPath } from '@tornante/core/paths';
import { applyUserDefaults, type User, type UserDocument } from '@tornante/core/users/user';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { CONTENDED_TRANSACTION_OPTIONS, readDocument } from './documents';
import { firestore } from './firebaseApp';

/** Identifies one profile: `id` changes when the user deletes their data and starts again. */
export type UserIdentity = Pick<User, 'id' | 'authSubject'>;

/** `reference` must lie under `users/{uid}`. */
export function getOwnerUid(reference: DocumentReference): string {
  return reference.path.split('/')[1];
}

export async function readUser(uid: string, transaction?: Transaction): Promise<User | null> {
  const document = await readDocument<UserDocument>(getUserPath(uid), transaction);
  return document && applyUserDefaults(document);
}

/**
 * Runs `update` in a transaction that fails with `profileMissing` if the user has deleted their
 * data since the work started. Running work therefore cannot restore deleted data.
 */
export function runUserTransaction<Result>(
  { id, authSubject }: UserIdentity,
  update: (transaction: Transaction, currentUser: User) => Promise<Result> | Result,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    const currentUser = await readUser(authSubject, transaction);
    if (currentUser?.id !== id) {
      throw new AppError('profileMissing', `User.id ${id} no longer exists`);
    }
    return update(transaction, currentUser);
  }, CONTENDED_TRANSACTION_OPTIONS);
}

/** Ends background work without a retry if its user has deleted their data meanwhile. */
export async function ignoreDeletedUser(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!hasErrorCode(error, 'profileMissing')) throw error;
  }
}
