import type { LeaderboardEntry } from '@tornante/core/social/leaderboard';
import type { User } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { buildLeaderboardEntry, getSharedProfilePath, type SharedProfile } from './socialDocuments';

export async function readLeaderboardEntry(
  user: User,
  transaction: Transaction,
): Promise<LeaderboardEntry> {
  const path = getSharedProfilePath(user.authSubject);
  const sharedProfile = await readDocument<SharedProfile>(path, transaction);
  return buildLeaderboardEntry(user, sharedProfile?.values);
}
