// Most syncs find nothing new, so a task reads the link's documents once and takes no lease until
// it has something to protect. Each write is conditional on the document's update time: it fails
// after an unlink, a relink, an erase or another task's write, without costing a read.
import { isDeepStrictEqual } from 'node:util';

import { EMPTY_SYNC_COUNTS } from '@tornante/core/sources/sourceLink';
import type { User } from '@tornante/core/users/user';
import { addSeconds } from 'date-fns/addSeconds';
import { GrpcStatus, type DocumentData, type Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../../common/firebaseApp';
import { readUser } from '../../common/users';
import {
  getLinkReferences,
  type LinkChanges,
  type LinkDocuments,
  type LinkKey,
  type SyncRun,
} from '../sourceDocuments';
import { isSyncDue } from './syncQueue';

export const SYNC_TASK_TIMEOUT_SEC = 540;
/** Longer than a task can live, so two tasks never hold one link's lease. */
const LEASE_DURATION_SEC = SYNC_TASK_TIMEOUT_SEC + 60;

const DOCUMENT_NAMES = ['link', 'tokens', 'state'] as const;

/** Another task or the user changed the link's documents since this task read them. */
export class LinkChangedError extends Error {
  override readonly name = 'LinkChangedError';
}

interface StoredVersion {
  name: keyof LinkDocuments;
  data: DocumentData | undefined;
  updateTime: Timestamp | undefined;
}

/** One task's view of a link. Its documents stay current as `saveChanges` writes them. */
export interface SyncSession extends LinkDocuments {
  user: User;
  key: LinkKey;
  /** The run that the task started or resumed. */
  run: SyncRun;
  storedVersions: StoredVersion[];
}

/** Writes nothing. Null if the link is absent or not due, as while another task holds its lease. */
export async function openSession(key: LinkKey, now: Date): Promise<SyncSession | null> {
  const references = getLinkReferences(key);
  const [user, snapshots] = await Promise.all([
    readUser(key.uid),
    firestore.getAll(...DOCUMENT_NAMES.map((name) => references[name])),
  ]);
  if (!user || snapshots.some((snapshot) => !snapshot.exists)) return null;

  const storedVersions = snapshots.map((snapshot, index) => ({
    name: DOCUMENT_NAMES[index],
    data: snapshot.data(),
    updateTime: snapshot.updateTime,
  }));
  const [link, tokens, state] = snapshots.map((snapshot) => snapshot.data());
  const documents = { link, tokens, state } as LinkDocuments;
  if (!isSyncDue(documents.link, now)) return null;
  return {
    ...documents,
    link: {
      ...documents.link,
      status: 'syncing',
      nextSyncAt: addSeconds(now, LEASE_DURATION_SEC).toISOString(),
      pauseReason: null,
      counts: documents.state.run ? documents.link.counts : EMPTY_SYNC_COUNTS,
    },
    user,
    key,
    run: documents.state.run ?? { startedAt: now.toISOString(), cursor: null },
    storedVersions,
  };
}

function rethrowAsLinkChanged(error: { code?: number }): never {
  if (error.code === GrpcStatus.FAILED_PRECONDITION || error.code === GrpcStatus.NOT_FOUND) {
    throw new LinkChangedError(`A conditional write failed with ${GrpcStatus[error.code]}`);
  }
  throw error;
}

/** Writes the documents that differ from the stored ones: all of them, or none on a failure. */
export async function saveChanges(session: SyncSession, changes: LinkChanges): Promise<void> {
  const references = getLinkReferences(session.key);
  const documents: LinkDocuments = {
    link: { ...session.link, ...changes.link },
    tokens: { ...session.tokens, ...changes.tokens },
    state: { ...session.state, ...changes.state },
  };
  const outdatedVersions = session.storedVersions.filter(
    ({ name, data }) => !isDeepStrictEqual(data, documents[name]),
  );
  if (outdatedVersions.length === 0) return;

  const batch = firestore.batch();
  for (const { name, updateTime } of outdatedVersions) {
    batch.update(references[name], { ...documents[name] }, { lastUpdateTime: updateTime });
  }
  const results = await batch.commit().catch(rethrowAsLinkChanged);
  outdatedVersions.forEach((version, index) => {
    version.data = documents[version.name];
    version.updateTime = results[index].writeTime;
  });
  Object.assign(session, documents);
}

/** Stores the session's `nextSyncAt`, which keeps other tasks off the link. Safe to repeat. */
export function acquireLease(session: SyncSession): Promise<void> {
  return saveChanges(session, {});
}
