// The client writes its display name directly, and each change rewrites every copy of the name.
// Past a daily limit, the copies therefore wait for one update by a daily job.
import { hasErrorCode } from '@tornante/core/api/AppError';
import { getUserDocumentPath, type UserCollection } from '@tornante/core/paths';
import type { User } from '@tornante/core/users/user';
import type { DocumentReference } from 'firebase-admin/firestore';

import { processDocuments } from '../common/documents';
import { publishEvent } from '../common/domainEvents';
import { firestore } from '../common/firebaseApp';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { getOwnerUid, ignoreDeletedUser, readUser, runUserTransaction } from '../common/users';

const NAME_CHANGE_LIMIT: RateLimit = { maxCallCount: 5, windowSec: 86_400 };
const PUBLISH_CONCURRENCY = 4;

function delayNameChange(user: User): Promise<void> {
  const path = getUserDocumentPath(user.authSubject, 'serverState', 'nameChange');
  return runUserTransaction(user, (transaction) => {
    transaction.set(firestore.doc(path), { isNameDelayed: true });
  });
}

export async function handleNameChange(uid: string): Promise<void> {
  const user = await readUser(uid);
  if (!user) return;
  try {
    await consumeRateLimit(uid, 'nameChange', NAME_CHANGE_LIMIT);
  } catch (error) {
    if (hasErrorCode(error, 'rateLimited')) return delayNameChange(user);
    throw error;
  }
  await publishEvent('displayNameChanged', { user });
}

async function publishDelayedName(delayReference: DocumentReference): Promise<void> {
  const user = await readUser(getOwnerUid(delayReference));
  if (!user) return;
  await publishEvent('displayNameChanged', { user });
  await runUserTransaction(user, (transaction, currentUser) => {
    if (currentUser.displayName === user.displayName) transaction.delete(delayReference);
  });
}

export function publishDelayedNames(): Promise<void> {
  const query = firestore
    .collectionGroup('serverState' satisfies UserCollection)
    .where('isNameDelayed', '==', true);
  return processDocuments(query, PUBLISH_CONCURRENCY, ({ ref }) =>
    ignoreDeletedUser(publishDelayedName(ref)),
  );
}
