import type { FeedStory, Story, StoryCard } from '@tornante/core/stories/story';

import {
  deleteStoryDocument,
  fetchStoryCard,
  watchActivityStories,
  watchFeed,
  type FeedQuery,
} from '../services/storyService';
import { createAccountScopedStore } from './accountStore';
import { observeAsMember } from './groupStore';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

export { postStory } from '../services/storyService';

/** One listener covers all loaded pages, so a story that is withdrawn leaves every one of them. */
export const feedStore = createLiveResourceStore<FeedStory[], FeedQuery>({
  name: 'feed',
  retention: 'evictable',
  subscribe: (uid, query, observer) =>
    watchFeed(uid, query, observeAsMember(query.groupId, observer)),
});

/** By activity id: the card as others would see it. */
export const storyCardStore = createResourceStore<StoryCard, string>({
  name: 'storyCard',
  retention: 'none',
  load: (_uid, activityId) => fetchStoryCard(activityId),
});

/** By activity id: where the user has posted it. */
export const activityStoriesStore = createLiveResourceStore<Story[], string>({
  name: 'activityStories',
  retention: 'none',
  subscribe: watchActivityStories,
});

/** Feeds hide these at once; the server removes their copies a moment later. */
export const deletedStoriesStore = createAccountScopedStore<{ stories: Story[] }>(() => ({
  stories: [],
}));

export async function deleteStory(story: Story): Promise<void> {
  await deleteStoryDocument(story);
  deletedStoriesStore.setState(({ stories }) => ({ stories: [...stories, story] }));
}

/** Posting again after a deletion reuses the id, so the time tells the two apart. */
export function isSameStory(a: Story, b: Story): boolean {
  return a.id === b.id && a.createdAt === b.createdAt;
}
