import { AppError } from '@tornante/core/api/AppError';
import type { SourceProvider } from '@tornante/core/history/activity';
import type { UserCollection } from '@tornante/core/paths';
import { EMPTY_SYNC_COUNTS, type SourceLink } from '@tornante/core/sources/sourceLink';
import type { User } from '@tornante/core/users/user';

import { processDocuments } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';
import { ENQUEUE_CONCURRENCY, enqueueTask } from '../../common/tasks';
import { runUserTransaction } from '../../common/users';
import { readLinkDocuments, updateLinkDocuments, type LinkKey } from '../sourceDocuments';

/** A `nextSyncAt` that is due whatever the clock skew between two function instances. */
export const DUE_IMMEDIATELY = new Date(0).toISOString();

export function isSyncDue({ nextSyncAt }: SourceLink, now: Date): boolean {
  return nextSyncAt !== null && nextSyncAt <= now.toISOString();
}

/** A task that finds its link not due does nothing, so extra tasks are harmless. */
export function enqueueSync(key: LinkKey): Promise<void> {
  return enqueueTask('runSourceSync', key);
}

/** Brings the next sync forward, unless one is running or is waiting for a rate limit to reset. */
export async function requestSync(user: User, provider: SourceProvider): Promise<void> {
  const key = { uid: user.authSubject, provider };
  await runUserTransaction(user, async (transaction) => {
    const documents = await readLinkDocuments(key, transaction);
    if (!documents) throw new AppError('notFound', `provider ${provider} is not linked`);
    const { link, state } = documents;
    const isQueuedOrRunning = link.status === 'syncing' && link.pauseReason === null;
    if (isQueuedOrRunning || link.status === 'revoked' || link.pauseReason === 'rateLimited')
      return;
    const counts = state.run ? link.counts : EMPTY_SYNC_COUNTS;
    updateLinkDocuments(key, transaction, {
      link: { status: 'syncing', nextSyncAt: DUE_IMMEDIATELY, pauseReason: null, counts },
    });
  });
  await enqueueSync(key);
}

/** Queues the hourly syncs, the paused ones whose time has come, and those whose task crashed. */
export function enqueueDueSyncs(now: Date): Promise<void> {
  const query = firestore
    .collectionGroup('sourceLinks' satisfies UserCollection)
    .where('nextSyncAt', '<=', now.toISOString());
  return processDocuments(query, ENQUEUE_CONCURRENCY, (document) => {
    const { userId, provider } = document.data() as SourceLink;
    return enqueueSync({ uid: userId, provider });
  });
}
