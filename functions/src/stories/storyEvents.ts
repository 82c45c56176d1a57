import { getGroupCollectionPath } from '@tornante/core/paths';
import { getFeedPath, type Story } from '@tornante/core/stories/story';
import type { User } from '@tornante/core/users/user';

import { deleteDocuments, readDocuments, readPages, splitListQuery } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { readUser } from '../common/users';
import { areFriends, readMembership } from '../social/access';
import { reconcileStories } from './reconcileStories';
import { getStoriesCollection, queryCopies } from './storyQueries';

/** A new friend's feed starts with this many of the author's stories. */
const BACKFILL_STORY_COUNT = 5;

/** Without a profile there is nothing to do: the erase removes every copy. */
export async function reconcileStoriesOfUid(uid: string, stories: Story[]): Promise<void> {
  const user = await readUser(uid);
  if (user) await reconcileStories(user, stories);
}

export async function handleActivitiesChange(user: User, activityIds: string[]): Promise<void> {
  const queries = splitListQuery(activityIds, (ids) =>
    getStoriesCollection(user.authSubject).where('activityId', 'in', ids),
  );
  for (const query of queries) await reconcileStories(user, await readDocuments<Story>(query));
}

export async function handleFriendshipChange(uid: string, friendUid: string): Promise<void> {
  if (await areFriends(uid, friendUid)) {
    const newestStories = getStoriesCollection(uid)
      .where('audience', '==', 'friends')
      .orderBy('createdAt', 'desc')
      .limit(BACKFILL_STORY_COUNT);
    await reconcileStoriesOfUid(uid, await readDocuments<Story>(newestStories));
  } else {
    const friendFeed = firestore.collection(getFeedPath(friendUid, null));
    await deleteDocuments(friendFeed.where('userId', '==', uid));
  }
}

async function deleteGroupStories(groupId: string, uid: string): Promise<void> {
  await deleteDocuments(getStoriesCollection(uid).where('groupId', '==', groupId));
  await deleteDocuments(firestore.collection(getFeedPath(uid, groupId)).where('userId', '==', uid));
}

export async function handleMembershipChange(groupId: string, uid: string): Promise<void> {
  if (!(await readMembership(groupId, uid))) await deleteGroupStories(groupId, uid);
}

export async function handleGroupDeletion(groupId: string): Promise<void> {
  const feed = firestore.collection(getGroupCollectionPath(groupId, 'feed'));
  const copies = await readDocuments<Pick<Story, 'userId'>>(feed.select('userId'));
  for (const uid of new Set(copies.map(({ userId }) => userId))) {
    await deleteGroupStories(groupId, uid);
  }
}

/** A copy that is deleted meanwhile fails its update, and the event's retry finishes the rest. */
export async function copyAuthorName({ authSubject, displayName }: User): Promise<void> {
  for await (const copies of readPages(queryCopies(authSubject).select('authorName'))) {
    const writer = firestore.bulkWriter();
    const updates = copies
      .filter((copy) => copy.get('authorName') !== displayName)
      .map(({ ref }) => writer.update(ref, { authorName: displayName }));
    await Promise.all([...updates, writer.close()]);
  }
  // These writes may have overwritten those of a later change of name.
  const currentUser = await readUser(authSubject);
  if (currentUser && currentUser.displayName !== displayName) await copyAuthorName(currentUser);
}

export function deleteAllCopies(uid: string): Promise<void> {
  return deleteDocuments(queryCopies(uid));
}
