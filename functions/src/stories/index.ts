import { getUserDocumentPath } from '@tornante/core/paths';
import type { Story } from '@tornante/core/stories/story';
import { POST_STORY, PREVIEW_STORY } from '@tornante/core/stories/storyCallables';
import { onDocumentDeleted } from 'firebase-functions/firestore';

import { createUserCallable } from '../common/callables';
import { subscribeToEvent } from '../common/domainEvents';
import { STREAM_READER_OPTIONS } from '../common/runtimeOptions';
import { ignoreDeletedUser } from '../common/users';
import { createStories } from './reconcileStories';
import { previewStoryCard } from './storyCards';
import {
  copyAuthorName,
  deleteAllCopies,
  handleActivitiesChange,
  handleFriendshipChange,
  handleGroupDeletion,
  handleMembershipChange,
  reconcileStoriesOfUid,
} from './storyEvents';

subscribeToEvent('activitiesChanged', ({ user, activityIds }) =>
  handleActivitiesChange(user, activityIds),
);
subscribeToEvent('friendshipChanged', ({ uid, friendUid }) =>
  handleFriendshipChange(uid, friendUid),
);
subscribeToEvent('membershipChanged', ({ groupId, uid }) => handleMembershipChange(groupId, uid));
subscribeToEvent('groupDeleted', ({ groupId }) => handleGroupDeletion(groupId));
subscribeToEvent('displayNameChanged', ({ user }) => copyAuthorName(user));
subscribeToEvent('userErasing', ({ uid }) => deleteAllCopies(uid));

export const onStoryDeleted = onDocumentDeleted(
  {
    ...STREAM_READER_OPTIONS,
    document: getUserDocumentPath('{uid}', 'stories', '{storyId}'),
    retry: true,
  },
  ({ data }) => {
    const story = data?.data() as Story | undefined;
    return story && ignoreDeletedUser(reconcileStoriesOfUid(story.userId, [story]));
  },
);

export const previewStory = createUserCallable(
  PREVIEW_STORY,
  { ...STREAM_READER_OPTIONS, rateLimit: { maxCallCount: 300, windowSec: 3600 } },
  (user, { activityId }) => previewStoryCard(user, activityId),
);

export const postStory = createUserCallable(
  POST_STORY,
  { ...STREAM_READER_OPTIONS, rateLimit: { maxCallCount: 60, windowSec: 3600 } },
  (user, { activityId, groupIds }) => createStories(user, activityId, groupIds),
);
