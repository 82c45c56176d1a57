import { randomInt } from 'node:crypto';

import { getUserDocumentPath } from '@tornante/core/paths';
import { createPrivacyOffset, type PrivacyOffset } from '@tornante/core/privacy/privacyZones';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';

const RANDOM_RANGE = 2 ** 32;

/** The user's secret zone offset, created on first use. It must never reach a client. */
export async function getPrivacyOffset(user: UserIdentity): Promise<PrivacyOffset> {
  const path = getUserDocumentPath(user.authSubject, 'serverState', 'privacyOffset');
  const storedOffset = await readDocument<PrivacyOffset>(path);
  if (storedOffset) return storedOffset;

  return runUserTransaction(user, async (transaction) => {
    const concurrentOffset = await readDocument<PrivacyOffset>(path, transaction);
    if (concurrentOffset) return concurrentOffset;
    const offset = createPrivacyOffset(() => randomInt(RANDOM_RANGE) / RANDOM_RANGE);
    transaction.create(firestore.doc(path), offset);
    return offset;
  });
}
