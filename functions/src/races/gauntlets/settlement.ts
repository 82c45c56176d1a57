import { isDeepStrictEqual } from 'node:util';

import type { GroupCollection } from '@tornante/core/paths';
import {
  getGauntletStatus,
  type Gauntlet,
  type GauntletKey,
  type GauntletWindow,
} from '@tornante/core/races/gauntlet';

import { CONTENDED_TRANSACTION_OPTIONS, processDocuments } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';
import { ignoreDeletedUser, readUser } from '../../common/users';
import { setGauntletWinMedal } from '../../history/gauntletMedal';
import { getGauntletKey, getGauntletReference, readGauntlet } from './gauntletDocuments';
import { markMedalsDue } from './standings';

const SETTLE_CONCURRENCY = 20;

/** The stored status at `now`, and when it next changes. */
export function getSchedule(
  window: GauntletWindow,
  now: Date,
): Pick<Gauntlet, 'status' | 'nextUpdateAt'> {
  const status = getGauntletStatus(window, now);
  const nextUpdateAt = { upcoming: window.startsAt, open: window.endsAt, closed: null }[status];
  return { status, nextUpdateAt };
}

async function updateMedals({
  id,
  groupId,
  name,
  leaders,
  formerLeaderUids,
}: Gauntlet): Promise<void> {
  for (const uid of new Set([...formerLeaderUids, ...leaders.map(({ userId }) => userId)])) {
    const user = await readUser(uid);
    if (!user) continue;
    const leader = leaders.find(({ userId }) => userId === uid);
    const win = leader
      ? {
          groupId,
          gauntletName: name,
          activityId: leader.activityId,
          elapsedSec: leader.elapsedSec,
        }
      : null;
    await ignoreDeletedUser(setGauntletWinMedal(user, id, win));
  }
}

/** Brings the stored status and, after the close, the win medals up to date. Safe to repeat. */
export async function settleGauntlet(key: GauntletKey, now: Date): Promise<void> {
  const gauntlet = await readGauntlet(key);
  if (!gauntlet?.nextUpdateAt || gauntlet.nextUpdateAt > now.toISOString()) return;
  const schedule = getSchedule(gauntlet, now);
  const isClosed = schedule.status === 'closed';
  if (isClosed) await updateMedals(gauntlet);

  const hasLeadChanged = await firestore.runTransaction(async (transaction) => {
    const current = await readGauntlet(key, transaction);
    // An erase that has moved `endsAt` meanwhile settles the Gauntlet itself.
    if (current?.endsAt !== gauntlet.endsAt) return false;
    const isOutdated = isClosed && !isDeepStrictEqual(current.leaders, gauntlet.leaders);
    transaction.update(getGauntletReference(key), {
      ...schedule,
      ...(isOutdated ? markMedalsDue(current, gauntlet.leaders) : { formerLeaderUids: [] }),
    } satisfies Partial<Gauntlet>);
    return isOutdated;
  }, CONTENDED_TRANSACTION_OPTIONS);
  // The medals that were just written belong to earlier leaders.
  if (hasLeadChanged) await settleGauntlet(key, now);
}

export function settleDueGauntlets(now: Date): Promise<void> {
  const query = firestore
    .collectionGroup('gauntlets' satisfies GroupCollection)
    .where('nextUpdateAt', '<=', now.toISOString());
  return processDocuments(query, SETTLE_CONCURRENCY, (gauntlet) =>
    settleGauntlet(getGauntletKey(gauntlet.data() as Gauntlet), now),
  );
}
