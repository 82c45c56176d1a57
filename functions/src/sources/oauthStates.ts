import { randomUUID } from 'node:crypto';

import { AppError } from '@tornante/core/api/AppError';
import type { SourceProvider } from '@tornante/core/history/activity';
import { getDocumentPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import { addMinutes } from 'date-fns/addMinutes';
import { Timestamp } from 'firebase-admin/firestore';

import { deleteDocuments, readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';

const STATE_LIFETIME_MIN = 15;

interface OAuthState {
  uid: string;
  provider: SourceProvider;
  /** A TTL policy on this field removes abandoned states. */
  expiresAt: Timestamp;
}

function getStatePath(state: string): string {
  return getDocumentPath(SERVER_COLLECTIONS.oauthStates, state);
}

export async function createOAuthState(
  user: UserIdentity,
  provider: SourceProvider,
): Promise<string> {
  const state = randomUUID();
  const expiresAt = Timestamp.fromDate(addMinutes(new Date(), STATE_LIFETIME_MIN));
  const document: OAuthState = { uid: user.authSubject, provider, expiresAt };
  await runUserTransaction(user, (transaction) => {
    transaction.create(firestore.doc(getStatePath(state)), document);
  });
  return state;
}

/** Deletes `state` and returns its provider. It must be unused, unexpired and the user's own. */
export function consumeOAuthState(user: UserIdentity, state: string): Promise<SourceProvider> {
  return runUserTransaction(user, async (transaction) => {
    const document = await readDocument<OAuthState>(getStatePath(state), transaction);
    if (document?.uid !== user.authSubject || document.expiresAt.toMillis() < Date.now()) {
      throw new AppError(
        'sourceAuthorizationExpired',
        "state is unknown, expired or another user's",
      );
    }
    transaction.delete(firestore.doc(getStatePath(state)));
    return document.provider;
  });
}

export function deleteOAuthStates(uid: string): Promise<void> {
  return deleteDocuments(
    firestore.collection(SERVER_COLLECTIONS.oauthStates).where('uid', '==', uid),
  );
}
