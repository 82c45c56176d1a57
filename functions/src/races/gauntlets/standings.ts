import { isDeepStrictEqual } from 'node:util';

import {
  rankEntries,
  type Gauntlet,
  type GauntletEntry,
  type GauntletKey,
  type GauntletLeader,
} from '@tornante/core/races/gauntlet';
import { findBestEffort } from '@tornante/core/segments/matchSegment';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument, readDocuments } from '../../common/documents';
import {
  getEntriesReference,
  getGauntletKey,
  getGauntletReference,
  isDisqualified,
  type MemberAttempts,
} from './gauntletDocuments';

/** The member's fastest effort that is not disqualified, or null. */
export function buildEntry(
  { efforts, disqualifications }: MemberAttempts,
  displayName: string,
): GauntletEntry | null {
  const best = findBestEffort(
    efforts.filter((effort) => !isDisqualified(effort, disqualifications)),
  );
  if (!best) return null;
  const { groupId, ...fields } = best;
  return { ...fields, displayName };
}

/** The fastest entries of everyone but `uid`. */
async function readFastestRivals(
  key: GauntletKey,
  uid: string,
  transaction: Transaction,
): Promise<GauntletEntry[]> {
  const entries = getEntriesReference(key);
  const firstTwo = await readDocuments<GauntletEntry>(
    entries.orderBy('elapsedSec').limit(2),
    transaction,
  );
  const fastest = firstTwo.find(({ userId }) => userId !== uid);
  if (!fastest) return [];
  const tiedQuery = entries.where('elapsedSec', '==', fastest.elapsedSec);
  const tiedEntries = await readDocuments<GauntletEntry>(tiedQuery, transaction);
  return tiedEntries.filter(({ userId }) => userId !== uid);
}

function selectLeaders(entries: GauntletEntry[]): GauntletLeader[] {
  return rankEntries(entries)
    .filter(({ rank }) => rank === 1)
    .map(({ userId, displayName, activityId, elapsedSec }) => ({
      userId,
      displayName,
      activityId,
      elapsedSec,
    }));
}

/** The fields that make the next settlement check the medals of `leaders` again. */
export function markMedalsDue(
  gauntlet: Gauntlet,
  leaders: GauntletLeader[],
): Pick<Gauntlet, 'nextUpdateAt' | 'formerLeaderUids'> {
  return {
    nextUpdateAt: gauntlet.endsAt,
    formerLeaderUids: [
      ...new Set([...gauntlet.formerLeaderUids, ...leaders.map(({ userId }) => userId)]),
    ],
  };
}

/**
 * Stores or removes a member's entry, with the Gauntlet's leaders and entrant count. It reads
 * before it writes, so it must precede the transaction's other writes.
 */
export async function saveEntry(
  transaction: Transaction,
  gauntlet: Gauntlet,
  uid: string,
  entry: GauntletEntry | null,
): Promise<void> {
  const key = getGauntletKey(gauntlet);
  const reference = getEntriesReference(key).doc(uid);
  const storedEntry = await readDocument<GauntletEntry>(reference.path, transaction);
  if (isDeepStrictEqual(storedEntry, entry)) return;

  const rivals = await readFastestRivals(key, uid, transaction);
  if (entry) transaction.set(reference, entry);
  else transaction.delete(reference);
  transaction.update(getGauntletReference(key), {
    leaders: selectLeaders(entry ? [...rivals, entry] : rivals),
    entrantCount: gauntlet.entrantCount + (entry ? 1 : 0) - (storedEntry ? 1 : 0),
    ...(gauntlet.status === 'closed' && markMedalsDue(gauntlet, gauntlet.leaders)),
  } satisfies Partial<Gauntlet>);
}
