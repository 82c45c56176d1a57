import { hasErrorCode } from '@tornante/core/api/AppError';
import { addSeconds } from 'date-fns/addSeconds';
import * as logger from 'firebase-functions/logger';

import { finishHistoryImport } from '../../history/historyVersion';
import { createSourceClient } from '../clients/createSourceClient';
import { SourceError } from '../clients/SourceError';
import type { LinkChanges, LinkKey } from '../sourceDocuments';
import { importPages } from './importPages';
import { buildCompletionChanges, buildFailureChanges } from './syncOutcomes';
import { DUE_IMMEDIATELY, enqueueSync } from './syncQueue';
import { LinkChangedError, openSession, saveChanges, type SyncSession } from './syncSession';

/** After this long a task hands over to the next. The rest of its timeout covers a slow batch. */
const WORK_DURATION_SEC = 240;

/** The changes that end the attempt, or null if the run needs another task. */
async function attemptSync(session: SyncSession, deadline: Date): Promise<LinkChanges | null> {
  const { key } = session;
  try {
    const isComplete = await importPages(session, createSourceClient(key.provider), deadline);
    return isComplete ? buildCompletionChanges(session.state, session.run, new Date()) : null;
  } catch (error) {
    if (error instanceof LinkChangedError || hasErrorCode(error, 'profileMissing')) throw error;
    if (error instanceof SourceError) logger.warn(`The sync stopped: ${error.message}`, key);
    else logger.error('The sync failed', error, key);
    return buildFailureChanges(session.state, error, new Date());
  }
}

/** Gives the run's activities their scores and medals. A run that is not stored has none. */
async function settleImports({ user, state }: SyncSession): Promise<void> {
  if (state.run) await finishHistoryImport(user);
}

/** Syncs the link if it is due at `now`. */
export async function runSync(
  key: LinkKey,
  now: Date,
  workDurationSec = WORK_DURATION_SEC,
): Promise<void> {
  const session = await openSession(key, now);
  if (!session) return;
  try {
    const finalChanges = await attemptSync(session, addSeconds(new Date(), workDurationSec));
    if (finalChanges) {
      // Also before a pause, which can last a day.
      await settleImports(session);
      await saveChanges(session, finalChanges);
    } else {
      await saveChanges(session, { link: { nextSyncAt: DUE_IMMEDIATELY } });
      await enqueueSync(key);
    }
  } catch (error) {
    if (!(error instanceof LinkChangedError)) throw error;
    await settleImports(session);
  }
}
