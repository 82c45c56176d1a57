import { isPast } from 'date-fns/isPast';
import { subDays } from 'date-fns/subDays';

import type { ActivityPage, ListedActivity, SourceClient } from '../clients/sourceClient';
import type { SyncState } from '../sourceDocuments';
import { createAccessTokenRunner } from './accessTokens';
import { importBatch } from './importBatch';
import { saveChanges, type SyncSession } from './syncSession';

/** The first batch is small, so that the newest activities appear at once. */
export const FIRST_BATCH_SIZE = 20;
export const BATCH_SIZE = 50;
/** Sources list by start time, so a later sync looks this far back for late uploads. */
const LATE_UPLOAD_DAYS = 30;

function isLastPage({ activities, nextCursor }: ActivityPage, state: SyncState): boolean {
  if (nextCursor === null) return true;
  const oldestActivity = activities.at(-1);
  if (state.syncedThrough === null || !oldestActivity) return false;
  const startsToCover = [
    subDays(state.syncedThrough, LATE_UPLOAD_DAYS).toISOString(),
    ...state.deferredActivities.map(({ startAt }) => startAt),
  ];
  return startsToCover.every((startAt) => oldestActivity.startAt < startAt);
}

function selectPendingActivities(
  { activities }: ActivityPage,
  { state, run }: SyncSession,
): ListedActivity[] {
  const excludedIds = new Set(state.processedIds);
  for (const { externalId, runStartedAt } of state.deferredActivities) {
    if (runStartedAt === run.startedAt) excludedIds.add(externalId);
  }
  return activities.filter(({ externalId }) => !excludedIds.has(externalId));
}

/** Imports from the run's cursor on, newest first. Returns whether it finished before `deadline`. */
export async function importPages(
  session: SyncSession,
  client: SourceClient,
  deadline: Date,
): Promise<boolean> {
  const runWithAccessToken = createAccessTokenRunner(session, client);
  let { cursor } = session.run;
  let batchSize = FIRST_BATCH_SIZE;
  for (;;) {
    const page = await client.listActivities(runWithAccessToken, cursor);
    const pendingActivities = selectPendingActivities(page, session);
    while (pendingActivities.length > 0) {
      await importBatch(session, pendingActivities.splice(0, batchSize));
      if (isPast(deadline)) return false;
      batchSize = BATCH_SIZE;
    }
    if (isLastPage(page, session.state)) return true;
    await saveChanges(session, { state: { run: { ...session.run, cursor } } });
    cursor = page.nextCursor;
  }
}
