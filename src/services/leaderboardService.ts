import { getGroupCollectionPath, getUserCollectionPath } from '@tornante/core/paths';
import type { LeaderboardEntry } from '@tornante/core/social/leaderboard';
import { orderBy } from 'firebase/firestore';

import { watchDocuments, type Observer, type Unsubscribe } from './listeners';

/** A group's board, or with a null `groupId` the board of the user and their friends. */
export interface LeaderboardScope {
  groupId: string | null;
}

/** One listener serves every metric and period. Tied rows stay in this order, by name. */
export function watchLeaderboard(
  uid: string,
  { groupId }: LeaderboardScope,
  observer: Observer<LeaderboardEntry[]>,
): Unsubscribe {
  const path = groupId
    ? getGroupCollectionPath(groupId, 'leaderboardRows')
    : getUserCollectionPath(uid, 'leaderboardRows');
  return watchDocuments(path, [orderBy('displayName')], observer);
}
