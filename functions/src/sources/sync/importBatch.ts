import type { Recording } from '@tornante/core/imports/recording';
import type { SyncCounts } from '@tornante/core/sources/sourceLink';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { storeRecordings } from '../../activities/storeRecordings';
import type { ListedActivity } from '../clients/sourceClient';
import { isSourceError } from '../clients/SourceError';
import { saveChanges, type SyncSession } from './syncSession';

export const DOWNLOAD_CONCURRENCY = 5;
/** An activity whose download fails is taken for an outage this many times, and then deferred. */
const MAX_OUTAGE_ATTEMPT_COUNT = 2;

interface Downloads {
  completed: { activity: ListedActivity; recordings: Recording[] }[];
  unreadable: ListedActivity[];
  deferred: ListedActivity[];
  /** The failure that stopped the downloads early, if any. */
  interruption: unknown;
}

const COUNT_BY_OUTCOME = {
  created: 'importedCount',
  replaced: 'skippedCount',
  duplicate: 'skippedCount',
  deleted: 'skippedCount',
  rejected: 'failedCount',
} as const satisfies Record<string, keyof SyncCounts>;

function isDeferrable(
  { state }: SyncSession,
  { externalId }: ListedActivity,
  error: unknown,
): boolean {
  if (isSourceError(error, 'rateLimited', 'grantRejected')) return false;
  return (
    state.failureCount >= MAX_OUTAGE_ATTEMPT_COUNT ||
    state.deferredActivities.some((deferred) => deferred.externalId === externalId)
  );
}

async function downloadActivities(
  session: SyncSession,
  activities: ListedActivity[],
): Promise<Downloads> {
  const downloads: Downloads = { completed: [], unreadable: [], deferred: [], interruption: null };

  async function downloadActivity(activity: ListedActivity): Promise<void> {
    if (downloads.interruption) return;
    try {
      downloads.completed.push({ activity, recordings: await activity.fetchRecordings() });
    } catch (error) {
      logger.warn(`Downloading externalId ${activity.externalId} failed: ${error}`, session.key);
      if (isSourceError(error, 'unreadable', 'notFound')) {
        downloads.unreadable.push(activity);
      } else if (isDeferrable(session, activity, error)) {
        downloads.deferred.push(activity);
      } else {
        downloads.interruption ??= error;
      }
    }
  }

  await pMap(activities, downloadActivity, { concurrency: DOWNLOAD_CONCURRENCY });
  return downloads;
}

async function storeDownloads(
  { user, key }: SyncSession,
  completed: Downloads['completed'],
): Promise<(keyof SyncCounts)[]> {
  const items = completed.flatMap(({ activity: { externalId, isPrivate }, recordings }) =>
    recordings.map((recording, index) => ({
      recording,
      // A multisport file holds several activities under one id.
      source: {
        provider: key.provider,
        externalId: index === 0 ? externalId : `${externalId}-${index}`,
        isPrivate,
      },
    })),
  );
  if (items.length === 0) return [];
  const results = await storeRecordings(user, items, { isHistoryImport: true });
  return results.map(({ outcome }) => COUNT_BY_OUTCOME[outcome]);
}

/**
 * Downloads and stores `activities`, then records them as processed. If a rate limit or an outage
 * interrupts the downloads, it keeps those that arrived and then fails with that error.
 */
export async function importBatch(
  session: SyncSession,
  activities: ListedActivity[],
): Promise<void> {
  // This write also acquires the lease.
  await saveChanges(session, { state: { run: session.state.run ?? session.run } });
  const { link, state, run } = session;
  const getId = ({ externalId }: ListedActivity) => externalId;
  const { completed, unreadable, deferred, interruption } = await downloadActivities(
    session,
    activities,
  );

  const counts = { ...link.counts };
  for (const countName of await storeDownloads(session, completed)) counts[countName] += 1;
  counts.skippedCount += completed.filter(({ recordings }) => recordings.length === 0).length;
  counts.failedCount += unreadable.length + deferred.length;

  const finishedActivities = [...completed.map(({ activity }) => activity), ...unreadable];
  const deferredIds = deferred.map(getId);
  await saveChanges(session, {
    link: { counts },
    state: {
      failureCount: interruption ? state.failureCount : 0,
      processedIds: [...state.processedIds, ...finishedActivities.map(getId)],
      deferredActivities: [
        ...state.deferredActivities.filter(({ externalId }) => !deferredIds.includes(externalId)),
        ...deferred.map(({ externalId, startAt }) => ({
          externalId,
          startAt,
          runStartedAt: run.startedAt,
        })),
      ],
    },
  });
  if (interruption) throw interruption;
}
