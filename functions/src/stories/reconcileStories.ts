import { isDeepStrictEqual } from 'node:util';

import { AppError } from '@tornante/core/api/AppError';
import { getDocumentPath } from '@tornante/core/paths';
import { getFeedPath, getStoryId, type FeedStory, type Story } from '@tornante/core/stories/story';
import type { QuerySnapshot, Transaction } from 'firebase-admin/firestore';

import { assertShareable, readActivity } from '../activities/activityDocuments';
import { readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';
import { listFriendUids, listGroupIds } from '../social/access';
import { readAuthorContext, readStoryCard, type AuthorContext } from './storyCards';
import { getStoriesCollection, queryCopies } from './storyQueries';

function createStory(uid: string, activityId: string, groupId: string | null, now: Date): Story {
  return {
    id: getStoryId(uid, activityId, groupId),
    userId: uid,
    activityId,
    audience: groupId === null ? 'friends' : 'group',
    groupId,
    createdAt: now.toISOString(),
  };
}

function listCopyPaths({ id, userId, groupId }: Story, friendUids: string[]): string[] {
  const readerUids = groupId === null ? [userId, ...friendUids] : [userId];
  return readerUids.map((uid) => getDocumentPath(getFeedPath(uid, groupId), id));
}

/** Makes the stored copies equal `copiesByPath`, writing only what differs. */
function writeCopies(
  transaction: Transaction,
  storedCopies: QuerySnapshot,
  copiesByPath: Map<string, FeedStory>,
): void {
  const storedByPath = new Map(storedCopies.docs.map((copy) => [copy.ref.path, copy.data()]));
  for (const path of storedByPath.keys()) {
    if (!copiesByPath.has(path)) transaction.delete(firestore.doc(path));
  }
  for (const [path, copy] of copiesByPath) {
    if (!isDeepStrictEqual(storedByPath.get(path), copy)) {
      transaction.set(firestore.doc(path), copy);
    }
  }
}

/**
 * Brings the stories of one activity, and their copies, in line with the activity and with the
 * author's friends and groups, after adding `postedStories`. All of it is one
 * transaction, so a post cannot outlive the friendship, membership or activity that it raced with.
 */
function reconcileActivity(
  user: UserIdentity,
  activityId: string,
  context: AuthorContext,
  postedStories: Story[],
): Promise<void> {
  const uid = user.authSubject;
  const storiesCollection = getStoriesCollection(uid);
  return runUserTransaction(user, async (transaction, { displayName: authorName }) => {
    const [activity, storedStories, storedCopies, joinedGroupIds, friendUids] = await Promise.all([
      readActivity(uid, activityId, transaction),
      readDocuments<Story>(storiesCollection.where('activityId', '==', activityId), transaction),
      transaction.get(queryCopies(uid).where('activityId', '==', activityId)),
      listGroupIds(uid, transaction),
      listFriendUids(uid, transaction),
    ]);
    const canPostTo = (groupId: string | null) =>
      groupId === null || joinedGroupIds.includes(groupId);
    for (const { groupId } of postedStories) {
      assertShareable(activity, activityId);
      if (!canPostTo(groupId)) {
        throw new AppError('notGroupMember', `uid ${uid} is not a member of group ${groupId}`);
      }
    }
    const card =
      activity?.isPrivate === false && (await readStoryCard(activity, context, transaction));

    const newStories = postedStories.filter(
      ({ id }) => !storedStories.some((story) => story.id === id),
    );
    for (const story of newStories) transaction.create(storiesCollection.doc(story.id), story);

    const copiesByPath = new Map<string, FeedStory>();
    for (const story of [...storedStories, ...newStories]) {
      if (card && canPostTo(story.groupId)) {
        const copy = { ...story, authorName, card };
        for (const path of listCopyPaths(story, friendUids)) copiesByPath.set(path, copy);
      } else {
        transaction.delete(storiesCollection.doc(story.id));
      }
    }
    writeCopies(transaction, storedCopies, copiesByPath);
  });
}

/** Posts to each group, and to the friends for null. A story that exists already stays as it is. */
export async function createStories(
  user: UserIdentity,
  activityId: string,
  groupIds: (string | null)[],
  now = new Date(),
): Promise<void> {
  const stories = [...new Set(groupIds)].map((groupId) =>
    createStory(user.authSubject, activityId, groupId, now),
  );
  await reconcileActivity(user, activityId, await readAuthorContext(user), stories);
}

/** Refreshes or removes everything that was posted of these stories' activities. Safe to repeat. */
export async function reconcileStories(user: UserIdentity, stories: Story[]): Promise<void> {
  if (stories.length === 0) return;
  const context = await readAuthorContext(user);
  for (const activityId of new Set(stories.map((story) => story.activityId))) {
    await reconcileActivity(user, activityId, context, []);
  }
}
