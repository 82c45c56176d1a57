import type { SourceProvider } from '@tornante/core/history/activity';
import { getUserDocumentPath } from '@tornante/core/paths';
import type { SourceLink } from '@tornante/core/sources/sourceLink';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { firestore } from '../common/firebaseApp';
import type { SourceTokens } from './clients/sourceClient';

export interface LinkKey {
  uid: string;
  provider: SourceProvider;
}

export interface StoredTokens extends SourceTokens {
  externalAthleteId: string;
}

export interface SyncRun {
  startedAt: string;
  /**
   * The cursor of the last finished page. A resumed run lists that page again, because a deletion
   * at the source can move an activity onto it.
   */
  cursor: number | null;
}

/** An activity whose download keeps failing. Each later run tries it once more. */
export interface DeferredActivity {
  externalId: string;
  startAt: string;
  /** `SyncRun.startedAt` of the last attempt. */
  runStartedAt: string;
}

export interface SyncState {
  /** The unfinished run, from its first download or its second page on. */
  run: SyncRun | null;
  /**
   * When the last complete run started; null until the whole history has been read once. It is a
   * UTC date, so that hourly syncs without new activities rewrite this document only once a day.
   */
  syncedThrough: string | null;
  /** Consecutive attempts that ended in a failure other than a rate limit. */
  failureCount: number;
  /** Activities that need no further download. Exempt from indexing. */
  processedIds: string[];
  deferredActivities: DeferredActivity[];
}

export const INITIAL_SYNC_STATE: SyncState = {
  run: null,
  syncedThrough: null,
  failureCount: 0,
  processedIds: [],
  deferredActivities: [],
};

/** The three documents are created and deleted together. */
export interface LinkDocuments {
  link: SourceLink;
  tokens: StoredTokens;
  state: SyncState;
}

export type LinkChanges = { [Name in keyof LinkDocuments]?: Partial<LinkDocuments[Name]> };

export function getLinkReferences({
  uid,
  provider,
}: LinkKey): Record<keyof LinkDocuments, DocumentReference> {
  return {
    link: firestore.doc(getUserDocumentPath(uid, 'sourceLinks', provider)),
    tokens: firestore.doc(getUserDocumentPath(uid, 'sourceTokens', provider)),
    state: firestore.doc(getUserDocumentPath(uid, 'serverState', `sync-${provider}`)),
  };
}

/** Null if the source is not linked. */
export async function readLinkDocuments(
  key: LinkKey,
  transaction: Transaction,
): Promise<LinkDocuments | null> {
  const references = getLinkReferences(key);
  const snapshots = await transaction.getAll(references.link, references.tokens, references.state);
  const [link, tokens, state] = snapshots.map((snapshot) => snapshot.data());
  return link ? ({ link, tokens, state } as LinkDocuments) : null;
}

export function setLinkDocuments(
  key: LinkKey,
  transaction: Transaction,
  { link, tokens, state }: LinkDocuments,
): void {
  const references = getLinkReferences(key);
  transaction.set(references.link, link);
  transaction.set(references.tokens, tokens);
  transaction.set(references.state, state);
}

export function updateLinkDocuments(
  key: LinkKey,
  transaction: Transaction,
  changes: LinkChanges,
): void {
  const references = getLinkReferences(key);
  if (changes.link) transaction.update(references.link, changes.link);
  if (changes.tokens) transaction.update(references.tokens, changes.tokens);
  if (changes.state) transaction.update(references.state, changes.state);
}
