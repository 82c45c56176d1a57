import { randomUUID } from 'node:crypto';

import type { SourceProvider } from '@tornante/core/history/activity';
import { EMPTY_SYNC_COUNTS } from '@tornante/core/sources/sourceLink';
import type { User } from '@tornante/core/users/user';
import { addSeconds } from 'date-fns/addSeconds';

import { runUserTransaction } from '../../common/users';
import {
  readLinkDocuments,
  updateLinkDocuments,
  type LinkChanges,
  type LinkDocuments,
  type LinkKey,
  type SyncRun,
} from '../sourceDocuments';
import { isSyncDue } from './syncQueue';

export const SYNC_TASK_TIMEOUT_SEC = 540;
/** Longer than a task can live, so two tasks never hold one link's lease. */
const LEASE_DURATION_SEC = SYNC_TASK_TIMEOUT_SEC + 60;

/** The user unlinked or relinked the source while the task was running. */
export class LeaseLostError extends Error {
  override readonly name = 'LeaseLostError';
}

/** The exclusive right to sync one link. Its documents stay current as `saveChanges` writes them. */
export interface SyncLease extends LinkDocuments {
  user: User;
  key: LinkKey;
  /** The run that the lease started or resumed. */
  run: SyncRun;
}

/** Null if the link is absent or not due, which includes a lease that another task holds. */
export function acquireLease(
  user: User,
  provider: SourceProvider,
  now: Date,
): Promise<SyncLease | null> {
  const key = { uid: user.authSubject, provider };
  return runUserTransaction(user, async (transaction) => {
    const documents = await readLinkDocuments(key, transaction);
    if (!documents || !isSyncDue(documents.link, now)) return null;
    const run = documents.state.run ?? { startedAt: now.toISOString(), cursor: null };
    const changes: LinkChanges = {
      link: {
        status: 'syncing',
        nextSyncAt: addSeconds(now, LEASE_DURATION_SEC).toISOString(),
        pauseReason: null,
        counts: documents.state.run ? documents.link.counts : EMPTY_SYNC_COUNTS,
      },
      state: { leaseId: randomUUID(), run },
    };
    updateLinkDocuments(key, transaction, changes);
    applyChanges(documents, changes);
    return { ...documents, user, key, run };
  });
}

function applyChanges(documents: LinkDocuments, changes: LinkChanges): void {
  Object.assign(documents.link, changes.link);
  Object.assign(documents.tokens, changes.tokens);
  Object.assign(documents.state, changes.state);
}

/** Fails with `LeaseLostError`, and writes nothing, if the lease is no longer the stored one. */
export async function saveChanges(lease: SyncLease, changes: LinkChanges): Promise<void> {
  await runUserTransaction(lease.user, async (transaction) => {
    const stored = await readLinkDocuments(lease.key, transaction);
    if (stored?.state.leaseId !== lease.state.leaseId) {
      throw new LeaseLostError(`leaseId ${lease.state.leaseId} is no longer current`);
    }
    updateLinkDocuments(lease.key, transaction, changes);
  });
  applyChanges(lease, changes);
}
