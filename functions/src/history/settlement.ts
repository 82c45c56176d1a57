import { computeBests } from '@tornante/core/history/bests';
import { computeMedals, type Medal } from '@tornante/core/history/medal';
import { areScoresEqual, computeScores } from '@tornante/core/history/score';
import {
  encodeYearSummary,
  getYear,
  type StoredSummaryRow,
} from '@tornante/core/history/yearSummary';
import { getUserDocumentPath } from '@tornante/core/paths';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';
import { readAchievements, writeAchievements } from './achievements';
import { readHistoryVersion, writeHistoryStatus } from './historyVersion';
import type { HistorySnapshot } from './summaryRows';

/** Runs `write` unless a newer history version exists, whose own recompute then takes over. */
function runIfLatestVersion(
  user: UserIdentity,
  version: number,
  write: (transaction: Transaction) => Promise<void> | void,
): Promise<void> {
  return runUserTransaction(user, async (transaction) => {
    const latestVersion = await readHistoryVersion(user.authSubject, transaction);
    if (latestVersion === version) await write(transaction);
  });
}

/**
 * One transaction per changed year, which keeps each within Firestore's size limit and each
 * summary's `storedScore` values equal to those of its activities.
 */
async function settleScores(
  user: UserIdentity,
  version: number,
  { rows, historyVersion }: HistorySnapshot,
  medals: Medal[],
): Promise<void> {
  const uid = user.authSubject;
  const scores = computeScores(rows, medals);
  const changedRows = rows.flatMap((row, index) =>
    areScoresEqual(row.storedScore, scores[index]) ? [] : [{ ...row, storedScore: scores[index] }],
  );
  const years = [...new Set(changedRows.map((row) => getYear(row.localDate)))];

  for (const year of years.reverse()) {
    const isInYear = (row: StoredSummaryRow) => getYear(row.localDate) === year;
    const yearRows = rows.flatMap((row, index) =>
      isInYear(row) ? [{ ...row, storedScore: scores[index] }] : [],
    );
    await runIfLatestVersion(user, version, (transaction) => {
      for (const { activityId, storedScore } of changedRows.filter(isInYear)) {
        const path = getUserDocumentPath(uid, 'activities', activityId);
        transaction.update(firestore.doc(path), { ...storedScore });
      }
      const summaryPath = getUserDocumentPath(uid, 'yearSummaries', String(year));
      transaction.set(
        firestore.doc(summaryPath),
        encodeYearSummary(year, yearRows, historyVersion),
      );
    });
  }
}

/** Brings scores, bests and medals up to `version`. `history` must be read after that version. */
export async function settleHistory(
  user: UserIdentity,
  version: number,
  history: HistorySnapshot,
): Promise<void> {
  if (history.historyVersion > version) return;
  const uid = user.authSubject;
  const medals = computeMedals(history.rows);
  await settleScores(user, version, history, medals);

  await runIfLatestVersion(user, version, async (transaction) => {
    const previous = await readAchievements(uid, transaction);
    const gauntletMedals = previous.medals.filter(
      ({ kind, activityId }) =>
        kind === 'gauntletWin' && history.rows.some((row) => row.activityId === activityId),
    );
    const next = { bests: computeBests(history.rows), medals: [...medals, ...gauntletMedals] };
    writeAchievements(transaction, uid, previous, next);
    writeHistoryStatus(transaction, uid, { settledVersion: version });
  });
}
