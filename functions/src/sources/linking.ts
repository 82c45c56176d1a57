import { AppError } from '@tornante/core/api/AppError';
import { SOURCE_PROVIDERS, type SourceProvider } from '@tornante/core/history/activity';
import type { AuthorizationResponse } from '@tornante/core/sources/sourceCallables';
import { EMPTY_SYNC_COUNTS, type SourceLink } from '@tornante/core/sources/sourceLink';
import type { User } from '@tornante/core/users/user';
import * as logger from 'firebase-functions/logger';

import { queryActivities } from '../activities/activityDocuments';
import { readDocument, readDocuments } from '../common/documents';
import { runUserTransaction } from '../common/users';
import { finishHistoryImport } from '../history/historyVersion';
import { createSourceClient } from './clients/createSourceClient';
import { SourceError } from './clients/SourceError';
import { consumeOAuthState, createOAuthState, deleteOAuthStates } from './oauthStates';
import { enqueueRevocation } from './revocation';
import {
  getLinkReferences,
  INITIAL_SYNC_STATE,
  readLinkDocuments,
  setLinkDocuments,
  type LinkKey,
  type StoredTokens,
} from './sourceDocuments';
import { DUE_IMMEDIATELY, enqueueSync } from './sync/syncQueue';

export async function createAuthorizationUrl(
  user: User,
  provider: SourceProvider,
): Promise<string> {
  const client = createSourceClient(provider);
  return client.buildAuthorizationUrl(await createOAuthState(user, provider));
}

function throwAsAppError(error: unknown): never {
  if (!(error instanceof SourceError)) throw error;
  if (error.kind === 'scopeMissing') throw new AppError('sourceScopeMissing', error.message);
  if (error.kind === 'grantRejected')
    throw new AppError('sourceAuthorizationExpired', error.message);
  logger.warn('The code exchange failed', error);
  throw new AppError('sourceUnavailable', error.message);
}

/** What an earlier link to the source imported, which a new one need not download again. */
async function listImportedIds({ uid, provider }: LinkKey): Promise<string[]> {
  const activities = await readDocuments<{ externalId: string }>(
    queryActivities(uid).where('sourceId', '==', provider).select('externalId'),
  );
  return activities.map(({ externalId }) => externalId);
}

/** Exchanges the code, stores the link and queues its sync. A relink continues where it stopped. */
export async function completeLink(user: User, response: AuthorizationResponse): Promise<void> {
  const provider = await consumeOAuthState(user, response.state);
  const key = { uid: user.authSubject, provider };
  const client = createSourceClient(provider);
  const { tokens, externalAthleteId } = await client.exchangeCode(response).catch(throwAsAppError);

  const replacedTokens = await runUserTransaction(user, async (transaction) => {
    const previous = await readLinkDocuments(key, transaction);
    const continued = previous?.link.externalAthleteId === externalAthleteId ? previous : null;
    const state = continued?.state ?? {
      ...INITIAL_SYNC_STATE,
      processedIds: await listImportedIds(key),
    };
    const link: SourceLink = {
      id: provider,
      userId: key.uid,
      provider,
      displayName: client.displayName,
      externalAthleteId,
      status: 'syncing',
      lastSyncAt: continued?.link.lastSyncAt ?? null,
      nextSyncAt: DUE_IMMEDIATELY,
      pauseReason: null,
      counts: continued?.state.run ? continued.link.counts : EMPTY_SYNC_COUNTS,
    };
    setLinkDocuments(key, transaction, {
      link,
      tokens: { ...tokens, externalAthleteId },
      state: { ...state, leaseId: null },
    });
    return continued ? undefined : previous?.tokens;
  });
  if (replacedTokens) await enqueueRevocation(key, replacedTokens);
  await enqueueSync(key);
}

/** Stops any sync and revokes the app's access. The imported activities stay. */
export async function removeLink(user: User, provider: SourceProvider): Promise<void> {
  const key = { uid: user.authSubject, provider };
  const documents = await runUserTransaction(user, async (transaction) => {
    const storedDocuments = await readLinkDocuments(key, transaction);
    for (const reference of Object.values(getLinkReferences(key))) transaction.delete(reference);
    return storedDocuments;
  });
  if (!documents) return;
  try {
    await enqueueRevocation(key, documents.tokens);
  } catch (error) {
    // Without the stored tokens, another attempt could not revoke them.
    await runUserTransaction(user, (transaction) => setLinkDocuments(key, transaction, documents));
    throw error;
  }
  await finishHistoryImport(user);
}

export async function eraseSourceAccess(uid: string): Promise<void> {
  for (const provider of SOURCE_PROVIDERS) {
    const key = { uid, provider };
    const tokens = await readDocument<StoredTokens>(getLinkReferences(key).tokens.path);
    if (tokens) await enqueueRevocation(key, tokens);
  }
  await deleteOAuthStates(uid);
}
