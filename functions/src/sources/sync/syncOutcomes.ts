import { getLocalDate } from '@tornante/core/time/localDate';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { isSourceError } from '../clients/SourceError';
import type { LinkChanges, SyncRun, SyncState } from '../sourceDocuments';

const SYNC_INTERVAL_HOURS = 1;
/** The pauses after consecutive failures. Past the last, the status is `error`, retried hourly. */
const RETRY_DELAYS_MIN = [5, 10, 20, 40];

function computeNextRegularSync(now: Date): string {
  return addHours(now, SYNC_INTERVAL_HOURS).toISOString();
}

export function buildCompletionChanges(state: SyncState, run: SyncRun, now: Date): LinkChanges {
  return {
    link: {
      status: 'linked',
      lastSyncAt: now.toISOString(),
      nextSyncAt: computeNextRegularSync(now),
    },
    state: {
      run: null,
      syncedThrough: getLocalDate(new Date(run.startedAt), 0),
      failureCount: 0,
      // The others have since been imported, or deleted at the source.
      deferredActivities: state.deferredActivities.filter(
        ({ runStartedAt }) => runStartedAt === run.startedAt,
      ),
    },
  };
}

/** Only a refused refresh token revokes the link. The run stays stored in every case. */
export function buildFailureChanges(state: SyncState, error: unknown, now: Date): LinkChanges {
  if (isSourceError(error, 'grantRejected')) {
    return { link: { status: 'revoked', nextSyncAt: null } };
  }
  if (isSourceError(error, 'rateLimited') && error.retryAt) {
    return { link: { pauseReason: 'rateLimited', nextSyncAt: error.retryAt.toISOString() } };
  }
  const delayMin = RETRY_DELAYS_MIN.at(state.failureCount);
  return {
    link:
      delayMin === undefined
        ? { status: 'error', nextSyncAt: computeNextRegularSync(now) }
        : { pauseReason: 'unavailable', nextSyncAt: addMinutes(now, delayMin).toISOString() },
    state: { failureCount: state.failureCount + 1 },
  };
}
