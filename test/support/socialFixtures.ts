// These write the server's own documents in one batch. They start no function and publish no
// event: to test a reaction to joining or leaving, call the callable.
import { randomBytes, randomUUID } from 'node:crypto';

import { getGroupPath } from '@tornante/core/paths';
import { ACCESS_CODE_LENGTH, encodeAccessCode } from '@tornante/core/social/accessCode';
import type { Friendship } from '@tornante/core/social/friendship';
import type { Group, GroupSettings } from '@tornante/core/social/group';
import type { LeaderboardEntry } from '@tornante/core/social/leaderboard';
import type { User } from '@tornante/core/users/user';
import { doc, writeBatch } from 'firebase/firestore';

import {
  buildFriendshipDocuments,
  buildGroup,
  buildInviteDocuments,
  buildLeaderboardEntry,
  buildMembershipDocuments,
  getSharedProfilePath,
  type DocumentsByPath,
  type SharedProfile,
} from '../../functions/src/social/socialDocuments';
import { getAdminFirestore, readAsAdmin } from './testBackend';

/** A `LocalUser`, or a `createPlaceholderUser` where no client has to act. */
export interface FixtureUser {
  profile: Pick<User, 'authSubject' | 'displayName'>;
}

export interface TestGroup extends Group {
  inviteCode: string;
}

/** A friend or member without an account, to fill a board or reach a limit. */
export function createPlaceholderUser(displayName = 'Placeholder'): FixtureUser {
  return { profile: { authSubject: randomUUID(), displayName } };
}

export function createTestCode(): string {
  return encodeAccessCode(randomBytes(ACCESS_CODE_LENGTH));
}

export async function writeAsAdmin(documents: DocumentsByPath): Promise<void> {
  const firestore = getAdminFirestore();
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(documents)) batch.set(doc(firestore, path), data);
  await batch.commit();
}

async function readEntry({ profile }: FixtureUser): Promise<LeaderboardEntry> {
  const sharedProfile = await readAsAdmin<SharedProfile>(getSharedProfilePath(profile.authSubject));
  return buildLeaderboardEntry(profile, sharedProfile?.values);
}

export async function createFriendship(
  requester: FixtureUser,
  recipient: FixtureUser,
  status: Friendship['status'] = 'accepted',
): Promise<void> {
  const entries = await Promise.all([readEntry(requester), readEntry(recipient)]);
  await writeAsAdmin(buildFriendshipDocuments(...entries, status));
}

/** A private ride group by default. `owner` joined first, then `members` in their order. */
export async function createTestGroup(
  owner: FixtureUser,
  members: FixtureUser[] = [],
  settings: Partial<GroupSettings> = {},
): Promise<TestGroup> {
  const entries = await Promise.all([owner, ...members].map(readEntry));
  const group: Group = {
    ...buildGroup(randomUUID(), owner.profile.authSubject, {
      name: 'Test Group',
      sport: 'ride',
      private: true,
      ...settings,
    }),
    memberCount: entries.length,
  };
  const inviteCode = createTestCode();
  const documents = buildInviteDocuments(group.id, inviteCode);
  const firstJoinMs = Date.now() - entries.length;
  entries.forEach((entry, index) => {
    const joinedAt = new Date(firstJoinMs + index).toISOString();
    Object.assign(documents, buildMembershipDocuments(group, entry, joinedAt));
  });
  await writeAsAdmin({ ...documents, [getGroupPath(group.id)]: group });
  return { ...group, inviteCode };
}
