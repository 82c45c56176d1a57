import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import {
  getFeedPath,
  type FeedStory,
  type Story,
  type StoryCard,
} from '@tornante/core/stories/story';
import { POST_STORY, PREVIEW_STORY } from '@tornante/core/stories/storyCallables';
import { limit, orderBy, where } from 'firebase/firestore';

import { callFunction } from './callFunction';
import { deleteDocument } from './documents';
import { watchDocuments, type Observer, type Unsubscribe } from './listeners';

export interface FeedQuery {
  /** Null for the feed of the user and their friends. */
  groupId: string | null;
  storyCount: number;
}

/** The newest stories of a feed. */
export function watchFeed(
  uid: string,
  { groupId, storyCount }: FeedQuery,
  observer: Observer<FeedStory[]>,
): Unsubscribe {
  const constraints = [orderBy('createdAt', 'desc'), limit(storyCount)];
  return watchDocuments(getFeedPath(uid, groupId), constraints, observer);
}

export function watchActivityStories(
  uid: string,
  activityId: string,
  observer: Observer<Story[]>,
): Unsubscribe {
  const constraints = [where('activityId', '==', activityId)];
  return watchDocuments(getUserCollectionPath(uid, 'stories'), constraints, observer);
}

export function fetchStoryCard(activityId: string): Promise<StoryCard> {
  return callFunction(PREVIEW_STORY, { activityId });
}

export async function postStory(activityId: string, groupIds: (string | null)[]): Promise<void> {
  await callFunction(POST_STORY, { activityId, groupIds });
}

export function deleteStoryDocument({ userId, id }: Story): Promise<void> {
  return deleteDocument(getUserDocumentPath(userId, 'stories', id));
}
