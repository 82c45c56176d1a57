import { isDeepStrictEqual } from 'node:util';

import type { Best } from '@tornante/core/history/bests';
import { groupMedalsByActivity, type Medal } from '@tornante/core/history/medal';
import { getUserDocumentPath } from '@tornante/core/paths';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { writeHistoryStatus } from './historyVersion';

const RECENT_MEDAL_ACTIVITY_COUNT = 6;

/** A copy of the user's `bests` and `medals` in one document, so that a diff costs one read. */
export interface Achievements {
  bests: Best[];
  medals: Medal[];
}

function getAchievementsPath(uid: string): string {
  return getUserDocumentPath(uid, 'serverState', 'achievements');
}

export async function readAchievements(
  uid: string,
  transaction: Transaction,
): Promise<Achievements> {
  const stored = await readDocument<Achievements>(getAchievementsPath(uid), transaction);
  return stored ?? { bests: [], medals: [] };
}

function indexByPath(uid: string, { bests, medals }: Achievements): Map<string, Best | Medal> {
  return new Map<string, Best | Medal>([
    ...bests.map(
      (best) => [getUserDocumentPath(uid, 'bests', `${best.durationSec}`), best] as const,
    ),
    ...medals.map((medal) => [getUserDocumentPath(uid, 'medals', medal.id), medal] as const),
  ]);
}

/** Writes and deletes the documents that differ between `previous` and `next`. */
export function writeAchievements(
  transaction: Transaction,
  uid: string,
  previous: Achievements,
  next: Achievements,
): void {
  const previousByPath = indexByPath(uid, previous);
  const nextByPath = indexByPath(uid, next);
  const changedPaths = [...new Set([...previousByPath.keys(), ...nextByPath.keys()])].filter(
    (path) => !isDeepStrictEqual(previousByPath.get(path), nextByPath.get(path)),
  );
  if (changedPaths.length === 0) return;

  for (const path of changedPaths) {
    const document = nextByPath.get(path);
    if (document) transaction.set(firestore.doc(path), document);
    else transaction.delete(firestore.doc(path));
  }
  transaction.set(firestore.doc(getAchievementsPath(uid)), next);
  const recentMedals = groupMedalsByActivity(next.medals)
    .slice(0, RECENT_MEDAL_ACTIVITY_COUNT)
    .flatMap((group) => group.medals);
  writeHistoryStatus(transaction, uid, { recentMedals });
}
