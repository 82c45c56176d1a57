import { getGroupCollectionPath, getUserCollectionPath } from '@tornante/core/paths';
import { getFeedPath, type FeedStory, type Story } from '@tornante/core/stories/story';

import type { LocalUser } from '../../../dev/backend/localUser';
import { listAsAdmin } from '../../support/testBackend';

export function listFriendFeed({ uid }: LocalUser): Promise<FeedStory[]> {
  return listAsAdmin(getFeedPath(uid, null));
}

export function listGroupFeed(groupId: string): Promise<FeedStory[]> {
  return listAsAdmin(getGroupCollectionPath(groupId, 'feed'));
}

export function listStories({ uid }: LocalUser): Promise<Story[]> {
  return listAsAdmin(getUserCollectionPath(uid, 'stories'));
}
