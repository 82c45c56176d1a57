import { AppError } from '@tornante/core/api/AppError';
import { SOURCE_PROVIDERS, type SourceProvider } from '@tornante/core/history/activity';
import type { AuthorizationResponse } from '@tornante/core/sources/sourceCallables';
import { EMPTY_SYNC_COUNTS, type SourceLink } from '@tornante/core/sources/sourceLink';
import type { User } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { queryActivities } from '../activities/activityDocuments';
import { readDocument, readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { enqueueRecordedTask, type TaskRecord } from '../common/taskOutbox';
import { runUserTransaction } from '../common/users';
import { finishHistoryImport } from '../history/historyVersion';
import { createSourceClient } from './clients/createSourceClient';
import { SourceError } from './clients/SourceError';
import { consumeOAuthState, createOAuthState, deleteOAuthStates } from './oauthStates';
import { recordRevocation } from './revocation';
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
  if (error.kind === 'grantRejected') {
    throw new AppError('sourceAuthorizationExpired', error.message);
  }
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

  const revocation = await runUserTransaction(user, async (transaction) => {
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
    setLinkDocuments(key, transaction, { link, tokens: { ...tokens, externalAthleteId }, state });
    if (!previous || continued) return null;
    return recordRevocation(transaction, { ...key, tokens: previous.tokens });
  });
  if (revocation) await enqueueRecordedTask(revocation);
  await enqueueSync(key);
}

/** Returns the revocation to enqueue after the commit, or null if the source was not linked. */
async function deleteLink(key: LinkKey, transaction: Transaction): Promise<TaskRecord | null> {
  const references = getLinkReferences(key);
  const tokens = await readDocument<StoredTokens>(references.tokens.path, transaction);
  for (const reference of Object.values(references)) transaction.delete(reference);
  return tokens && recordRevocation(transaction, { ...key, tokens });
}

/** Stops any sync and revokes the app's access. The imported activities stay. */
export async function removeLink(user: User, provider: SourceProvider): Promise<void> {
  const key = { uid: user.authSubject, provider };
  const revocation = await runUserTransaction(user, (transaction) => deleteLink(key, transaction));
  if (!revocation) return;
  await enqueueRecordedTask(revocation);
  await finishHistoryImport(user);
}

export async function eraseSourceAccess(uid: string): Promise<void> {
  for (const provider of SOURCE_PROVIDERS) {
    const revocation = await firestore.runTransaction((transaction) =>
      deleteLink({ uid, provider }, transaction),
    );
    if (revocation) await enqueueRecordedTask(revocation);
  }
  await deleteOAuthStates(uid);
}
