import { hasErrorCode } from '@tornante/core/api/AppError';
import { addSeconds } from 'date-fns/addSeconds';
import * as logger from 'firebase-functions/logger';

import { readUser } from '../../common/users';
import { finishHistoryImport } from '../../history/historyVersion';
import { createSourceClient } from '../clients/createSourceClient';
import { SourceError } from '../clients/SourceError';
import type { LinkChanges, LinkKey } from '../sourceDocuments';
import { importPages } from './importPages';
import { acquireLease, LeaseLostError, saveChanges, type SyncLease } from './syncLease';
import { buildCompletionChanges, buildFailureChanges } from './syncOutcomes';
import { DUE_IMMEDIATELY, enqueueSync } from './syncQueue';

/** After this long a task hands over to the next. The rest of its timeout covers a slow batch. */
const WORK_DURATION_SEC = 240;

/** The changes that end the attempt, or null if the run needs another task. */
async function attemptSync(lease: SyncLease, deadline: Date): Promise<LinkChanges | null> {
  try {
    const isComplete = await importPages(lease, createSourceClient(lease.key.provider), deadline);
    return isComplete ? buildCompletionChanges(lease.state, lease.run, new Date()) : null;
  } catch (error) {
    if (error instanceof LeaseLostError || hasErrorCode(error, 'profileMissing')) throw error;
    if (error instanceof SourceError) logger.warn(`The sync stopped: ${error.message}`, lease.key);
    else logger.error('The sync failed', error, lease.key);
    return buildFailureChanges(lease.state, error, new Date());
  }
}

function releaseLease(lease: SyncLease, { link, state }: LinkChanges): Promise<void> {
  return saveChanges(lease, { link, state: { ...state, leaseId: null } });
}

/** Syncs the link if it is due at `now`. */
export async function runSync(
  key: LinkKey,
  now: Date,
  workDurationSec = WORK_DURATION_SEC,
): Promise<void> {
  const user = await readUser(key.uid);
  const lease = user && (await acquireLease(user, key.provider, now));
  if (!lease) return;
  try {
    const finalChanges = await attemptSync(lease, addSeconds(new Date(), workDurationSec));
    if (finalChanges) {
      // Also before a pause, which can last a day: what has arrived gets its scores and medals.
      await finishHistoryImport(user);
      await releaseLease(lease, finalChanges);
    } else {
      await releaseLease(lease, { link: { nextSyncAt: DUE_IMMEDIATELY } });
      await enqueueSync(key);
    }
  } catch (error) {
    if (!(error instanceof LeaseLostError)) throw error;
    await finishHistoryImport(user);
  }
}
